import type { Hour } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import {
  type Amount,
  hasKnownEnd,
  nextPrecipOf,
  skyOf,
  type SkySummary,
  summariseSky,
} from '@windchill/core/forecast/sky';
import type { Spell } from '@windchill/core/forecast/spells';
import type { View } from '@windchill/core/forecast/view';
import type { Summary } from './limit';

import { skyText } from '../../i18n/catalogues/sky';
import { capitalised, type Format, listed } from '../../i18n/format/format';

/** Under a dry sky, a smaller chance is not worth a line. */
const NOTABLE_CHANCE = 20;

function measure({ unit, value }: Omit<Amount, 'type'>, format: Format): string {
  return unit === 'cm' ? format.snow(value) : format.water(value);
}

/** "3 cm", or with hours missing "3+ cm". Beside rain the snow is named, since both may be in inches. */
export function shortAmounts({ amounts, partial }: SkySummary, format: Format): string[] {
  const text = skyText[format.language];
  const sizes = (['mm', 'cm'] as const).flatMap((unit) => {
    const value = amounts.reduce((sum, amount) => sum + (amount.unit === unit ? amount.value : 0), 0);
    const size = measure({ unit, value }, format);
    return value > 0 ? (partial ? size.replace(/^[\d.,]+/, '$&+') : size) : [];
  });
  const [water, snow] = sizes;
  return water && snow ? [water, text.amountOf(snow, text.sky.snow.toLowerCase())] : sizes;
}

/** "3 cm of snow, 6 mm of rain" */
export function amountsLine({ amounts, partial }: SkySummary, format: Format): string {
  const text = skyText[format.language];
  const line = listed(
    ...amounts.map((amount) => {
      const melted = amount.type === 'snow' && amount.unit === 'mm';
      return text.amountOf(
        measure(amount, format),
        melted ? text.meltedSnow : text.sky[amount.type].toLowerCase(),
      );
    }),
  );
  return line && partial ? text.atLeast(line) : line;
}

/** "80%" */
export function shownChance({ amounts, precipChance }: SkySummary, format: Format): string | undefined {
  if (!precipChance || (amounts.length === 0 && precipChance < NOTABLE_CHANCE)) return undefined;
  return skyText[format.language].percent(format.number(precipChance));
}

/** "3 cm of snow, 80% chance", or "Cloudy". Empty where nothing is known. */
export function skyLine(summary: SkySummary, format: Format): string {
  const text = skyText[format.language];
  const { sky, amounts } = summary;
  const chance = shownChance(summary, format);
  return listed(
    sky && !amounts.some(({ type }) => type === sky) && text.sky[sky],
    amountsLine(summary, format),
    chance && (amounts.length > 0 ? text.chance : text.precipChance)(chance),
  );
}

export function hourSkyLine(hour: Hour, format: Format): string {
  return skyLine(summariseSky([hour]), format);
}

export function untilLine(spell: Spell, now: LocalTime, format: Format): string {
  return skyText[format.language][hasKnownEnd(spell) ? 'until' : 'untilAtLeast'](
    format.moment(spell.to, now),
  );
}

export interface SkyAhead extends Summary {
  /** Both as one: "Snow until 11:00, 3 cm" or "Cloudy. Rain from 15:00". */
  sentence: string;
}

/** The sky now, and when rain or snow next starts or stops. Null where nothing is known. */
export function describeSkyAhead(view: View, format: Format, now = view.now): SkyAhead | null {
  const text = skyText[format.language];
  const sky = view.headline && skyOf(view.headline.hour);
  const spell = nextPrecipOf(view);
  const joined = (title: string, joint: string, detail: string): SkyAhead => ({
    title,
    detail,
    sentence: title + joint + detail,
  });
  if (!spell) return sky ? joined(text.sky[sky], '', '') : null;

  const names = capitalised(spell.types.map((type) => text.sky[type].toLowerCase()).join(` ${text.and} `));
  if (spell.from.ms > view.now.ms) {
    const from = text.from(format.moment(spell.from, now));
    return sky ? joined(text.sky[sky], '. ', `${names} ${from}`) : joined(names, ' ', from);
  }
  const summary = summariseSky(hasKnownEnd(spell) ? spell.hours : [...spell.hours, null]);
  const detail = listed(untilLine(spell, now, format), ...shortAmounts(summary, format));
  return sky === 'thunder' ? joined(text.sky[sky], '. ', `${names} ${detail}`) : joined(names, ' ', detail);
}
