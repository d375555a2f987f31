import { worstOf } from '@windchill/core/exposure/exposure';
import { clocksChangeIn } from '@windchill/core/forecast/hours';
import { verdictOf } from '@windchill/core/plan/limit';
import type { Plan } from '@windchill/core/plan/plan';

import type { Cell } from './cells';
import { placeText } from '../../../i18n/catalogues/place';
import { planText } from '../../../i18n/catalogues/plan';
import { briefText } from '../../../i18n/catalogues/plan-brief';
import { weatherText } from '../../../i18n/catalogues/weather';
import { dotted, type Format } from '../../../i18n/format/format';
import type { Summary } from '../../../weather/wording/limit';
import { describeReading } from '../../../weather/wording/reading';
import { dayLines } from '../wording';

export function cellWords({ slot, date, row }: Cell, { days, limit, now }: Plan, format: Format): Summary {
  const { at, hour, light } = slot;
  const offset = clocksChangeIn(days[row]?.slots ?? []) ? ` (${format.offset(at)})` : '';
  return {
    title: `${format.day(date, now)}, ${format.time(at)}${offset}`,
    detail: dotted(
      hour ? describeReading(hour, format).line : weatherText[format.language].noForecastThisHour,
      verdictOf([slot], limit) === 'past' && briefText[format.language].verdict.past,
      planText[format.language].light[light],
    ),
  };
}

/** The picture in words: its coldest hour, the days that stay short of the limit, and what is unknown. */
export function gridSummary(plan: Plan, format: Format): string {
  const { days, now } = plan;
  const worst = worstOf(days.flatMap(({ slots }) => slots.flatMap(({ hour }) => hour ?? [])));
  return format.aloud(
    planText[format.language].gridName,
    worst &&
      placeText[format.language].coldest(format.moment(worst.at, now), describeReading(worst, format).line),
    ...dayLines(plan, format),
  );
}
