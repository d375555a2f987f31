import type { DailySpan } from '@windchill/core/plan/choices';
import { DAY_MIN } from '@windchill/core/plan/daily-span';
import { type Verdict, verdictOf } from '@windchill/core/plan/limit';
import type { Plan } from '@windchill/core/plan/plan';

import { planText } from '../../i18n/catalogues/plan';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { type Format, listed } from '../../i18n/format/format';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** "08:00" or "22:00–06:00" */
export function spanLine({ startMin, endMin }: DailySpan, format: Format): string {
  const start = format.timeOfDay(startMin);
  return endMin === startMin ? start : `${start}–${format.timeOfDay(endMin)}`;
}

/** "22:00–06:00 next day" */
export function fullSpanLine(span: DailySpan, format: Format): string {
  const overnight = span.endMin > DAY_MIN || span.endMin - span.startMin === DAY_MIN;
  return spanLine(span, format) + (overnight ? ` ${planText[format.language].nextDay}` : '');
}

/** "Not past your limit: Mon 11, Tue 12", which implies that the rest are past it, unless the grid cannot show that. */
export function dayLines({ days, limit, now }: Plan, format: Format): string[] {
  const text = planText[format.language];
  const { verdict } = briefText[format.language];
  const line = (wanted: Verdict): string => {
    const names = listed(...days.map((day) => day.verdict === wanted && format.day(day.date, now)));
    return names && text.labelled(verdict[wanted], names);
  };
  const unknown = line('unknown');
  if (!limit) return unknown ? [unknown] : [];
  const pastByEstimate = days.some((day) => day.verdict === 'past' && verdictOf(day.slots, limit) !== 'past');
  if (unknown || pastByEstimate) return [line('notPast'), line('past'), unknown].filter(Boolean);
  return [line('notPast') || text.pastEveryDay];
}
