import type { Exposure } from '@windchill/core/exposure/exposure';
import type { Day } from '@windchill/core/forecast/days';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Sky } from '@windchill/core/forecast/schema';
import { summariseSky } from '@windchill/core/forecast/sky';
import { hazardSpellsOf } from '@windchill/core/forecast/spells';
import type { Verdict } from '@windchill/core/plan/limit';

import { placeText } from '../../i18n/catalogues/place';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, type Format, listed } from '../../i18n/format/format';
import { dayHazardLine } from '../../weather/wording/hazards';
import { shortAmounts, shownChance, skyLine } from '../../weather/wording/sky';

export interface DayWords {
  /** The lowest wind chill, on the colour of the day's worst hour. */
  lowest: Exposure | null;
  /** "High risk" */
  title: string;
  /** "Air −25° to −15° · 30 km/h" */
  facts: string;
  /** Calm air that the number would hide, and what the day lacks. */
  notes: string;
  sky: Sky | undefined;
  amounts: string[];
  chance: string | undefined;
  spoken: string;
}

export function describeDay(
  day: Day,
  now: LocalTime,
  verdict: Verdict | undefined,
  format: Format,
): DayWords {
  const text = placeText[format.language];
  const words = weatherText[format.language];
  const {
    category,
    coldest: { windChill, calm },
  } = day;
  const lowest = windChill ?? calm;
  const summary = summariseSky(day.slots.map(({ hour }) => hour));
  const air = [format.temp(day.tempMinC), format.temp(day.tempMaxC)] as const;
  const wind = format.wind({ windKmh: day.windMaxKmh });
  const inCalm = calm && text.calmDay(format.temp(calm.tempC));
  const lack = dotted(
    !day.complete && (day.readings.length > 0 ? text.lacksHours : text.noHours),
    day.sources.some(({ kept }) => kept) && text.earlierForecast,
  );
  return {
    lowest: lowest && { ...lowest, category },
    title: category ? words.risk[category] : lowest ? text.aboveFreezing : text.noWindChillDay,
    facts: dotted(air[0] === air[1] ? `${words.air} ${air[0]}` : text.airSpan(...air), wind),
    notes: dotted(windChill && inCalm, lack),
    sky: summary.sky,
    amounts: shortAmounts(summary, format),
    chance: shownChance(summary, format),
    spoken: format.aloud(
      format.longDay(day.date, now),
      listed(
        windChill ? `${words.windChill} ${format.temp(windChill.valueC)}` : text.noWindChill,
        inCalm,
        category && words.risk[category],
        day.estimated && text.estimated,
      ).toLowerCase(),
      text.airRange(...air),
      text.windUpTo(wind),
      skyLine(summary, format),
      ...hazardSpellsOf(day.slots).map((each) => dayHazardLine(each, format)),
      lack,
      verdict && briefText[format.language].verdict[verdict].toLowerCase(),
    ),
  };
}
