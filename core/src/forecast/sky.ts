import type { Hour } from './hours';
import { DAY_MS, HOUR_MS } from './local-time';
import type { Sky } from './schema';
import { joinSpells, type Spell, spellsOf } from './spells';
import type { View } from './view';
import { type PrecipType, precipTypeOf } from '../exposure/hazards';

const MOST_SIGNIFICANT_FIRST: Sky[] = ['freezingRain', 'thunder', 'snow', 'sleet', 'rain', 'fog'];
const CLEAREST_FIRST: Sky[] = ['clear', 'partlyCloudy', 'cloudy'];

export interface Amount {
  type: PrecipType;
  /** Snow's depth where the provider gives it, and otherwise water. */
  unit: 'cm' | 'mm';
  value: number;
}

export interface SkySummary {
  /** The most significant weather. A dry sky is given only where every hour's is known. */
  sky: Sky | undefined;
  amounts: Amount[];
  /** The highest of any hour, in percent. */
  precipChance: number | undefined;
  /** Some hours are unknown, so more may fall. */
  partial: boolean;
}

/** An hour with an amount never shows a dry sky. */
export function skyOf(hour: Hour): Sky | undefined {
  return hour.sky === 'thunder' ? hour.sky : (precipTypeOf(hour) ?? hour.sky);
}

function amountsOf(hours: readonly Hour[]): Amount[] {
  const amounts: Amount[] = [];
  for (const hour of hours) {
    const type = precipTypeOf(hour);
    const unit = type === 'snow' && hour.snowCm ? 'cm' : 'mm';
    const value = unit === 'cm' ? hour.snowCm : hour.precipMm;
    if (!type || !value) continue;
    const same = amounts.find((amount) => amount.type === type && amount.unit === unit);
    if (same) same.value += value;
    else amounts.push({ type, unit, value });
  }
  return amounts;
}

export function summariseSky(hours: readonly (Hour | null)[]): SkySummary {
  const known = hours.filter((hour) => hour !== null);
  const skies = known.map(skyOf).filter((sky) => sky !== undefined);
  const cloud = skies.reduce((sum, sky) => sum + CLEAREST_FIRST.indexOf(sky), 0) / skies.length;
  const drySky = skies.length === hours.length ? CLEAREST_FIRST[Math.round(cloud)] : undefined;
  const chances = known.flatMap(({ precipChance }) => precipChance ?? []);
  return {
    sky: MOST_SIGNIFICANT_FIRST.find((sky) => skies.includes(sky)) ?? drySky,
    amounts: amountsOf(known),
    precipChance: chances.length > 0 ? Math.max(...chances) : undefined,
    partial: hours.some((hour) => (hour?.precipMm ?? hour?.snowCm ?? hour?.sky) === undefined),
  };
}

/** Only a known sky can end a spell. */
export function hasKnownEnd({ after }: Spell): boolean {
  return !summariseSky([after]).partial;
}

export interface PrecipSpell extends Spell {
  /** What falls first, and of any others the one that lasts longest. */
  types: PrecipType[];
}

/** The rain or snow that is falling, or else the first to start within 24 hours. One dry hour does not end it. */
export function nextPrecipOf({ timeline, now }: View): PrecipSpell | null {
  const [first, ...later] = spellsOf(timeline, (hour) => precipTypeOf(hour) !== null);
  if (!first || first.from.ms >= now.ms + DAY_MS) return null;
  let spell = first;
  for (const next of later) {
    if (next.from.ms - spell.to.ms > HOUR_MS || !hasKnownEnd(spell)) break;
    spell = joinSpells(spell, next);
  }
  const hourly = spell.hours.flatMap((hour) => precipTypeOf(hour) ?? []);
  const hoursOf = (type: PrecipType): number => hourly.filter((each) => each === type).length;
  const others = [...new Set(hourly)].slice(1).sort((a, b) => hoursOf(b) - hoursOf(a));
  return { ...spell, types: [...hourly.slice(0, 1), ...others.slice(0, 1)] };
}
