import type { Hour, Slot } from './hours';
import { DAY_MS, HOUR_MS, type LocalTime } from './local-time';
import type { View } from './view';
import { type Hazard, HAZARDS } from '../exposure/hazards';

/** Unbroken hours that have something in common. */
export interface Spell {
  from: LocalTime;
  to: LocalTime;
  hours: Hour[];
  /** The hour that ends it. Where that is unknown, the spell may last longer. */
  after: Hour | null;
}

export function spellsOf(slots: readonly Slot[], holds: (hour: Hour) => boolean): Spell[] {
  const spells: Spell[] = [];
  let open: Spell | null = null;
  for (const { at, hour } of slots) {
    if (hour && holds(hour)) {
      if (!open) spells.push((open = { from: at, to: at, hours: [], after: null }));
      open.hours.push(hour);
      open.to = { ...at, ms: at.ms + HOUR_MS };
    } else if (open) {
      Object.assign(open, { to: at, after: hour });
      open = null;
    }
  }
  return spells;
}

/** As one, over whatever lies between them. */
export function joinSpells(earlier: Spell, later: Spell): Spell {
  return { ...later, from: earlier.from, hours: [...earlier.hours, ...later.hours] };
}

export interface HazardSpells {
  hazard: Hazard;
  spells: Spell[];
}

/** Each hazard that these hours hold, gravest first, with its times. */
export function hazardSpellsOf(slots: readonly Slot[], startBeforeMs = Infinity): HazardSpells[] {
  return HAZARDS.map((hazard) => ({
    hazard,
    spells: spellsOf(slots, ({ hazards }) => hazards.includes(hazard)).filter(
      ({ from }) => from.ms < startBeforeMs,
    ),
  })).filter(({ spells }) => spells.length > 0);
}

/** The hazards that start within 24 hours, each to its true end. */
export function hazardsAhead({ timeline, now }: View): HazardSpells[] {
  return hazardSpellsOf(timeline, now.ms + DAY_MS);
}
