import type { LocalTime } from '@windchill/core/forecast/local-time';
import { hasKnownEnd, nextPrecipOf } from '@windchill/core/forecast/sky';
import { hazardsAhead, type HazardSpells, joinSpells, type Spell } from '@windchill/core/forecast/spells';
import type { View } from '@windchill/core/forecast/view';

import { timeRange } from './limit';
import { untilLine } from './sky';
import { skyText } from '../../i18n/catalogues/sky';
import { type Format, listed } from '../../i18n/format/format';

/** Showers can make a dozen spells a day. More than this are told as one. */
const MOST_LISTED = 2;

function line({ hazard, spells }: HazardSpells, when: (spell: Spell) => string, format: Format): string {
  const text = skyText[format.language];
  const times =
    spells.length > MOST_LISTED ? text.atTimes(when(spells.reduce(joinSpells))) : listed(...spells.map(when));
  return `${text.hazard[hazard]} ${times}`;
}

/** "Freezing rain until 10:00" as the sky, or "Rain until 15:00" beside "wet and cold", has said it all. */
function isToldBySky({ hazard, spells }: HazardSpells, view: View): boolean {
  const falling = nextPrecipOf(view);
  const { from, to } = spells.reduce(joinSpells);
  if (!falling || from.ms > view.now.ms || to.ms > falling.to.ms) return false;
  return hazard === 'wetCold' || falling.types.every((type) => type === hazard);
}

/** What starts within 24 hours and the sky's sentence leaves out: "Blowing snow 09:00–17:00". */
export function hazardLinesAhead(view: View, format: Format, now: LocalTime = view.now): string[] {
  function when(spell: Spell): string {
    if (spell.from.ms <= view.now.ms) return untilLine(spell, now, format);
    return hasKnownEnd(spell)
      ? timeRange(spell, now, format)
      : skyText[format.language].from(format.moment(spell.from, now));
  }
  return hazardsAhead(view)
    .filter((each) => !isToldBySky(each, view))
    .map((each) => line(each, when, format));
}

/** A hazard's times within one day, whose name it leaves out. */
export function dayHazardLine(hazard: HazardSpells, format: Format): string {
  const when = ({ from, to, hours }: Spell): string =>
    hours.length > 1 && format.time(from) === format.time(to)
      ? skyText[format.language].allDay
      : `${format.time(from)}–${format.time(to)}`;
  return line(hazard, when, format);
}
