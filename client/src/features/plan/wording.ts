import { addDays, localDate, type LocalTime } from '@windchill/core/forecast/local-time';
import type { DailySpan, Limit, Routine, WindowSearch } from '@windchill/core/plan/choices';
import { DAY_MIN } from '@windchill/core/plan/daily-span';
import { isPast, type ShownLimit, type Verdict } from '@windchill/core/plan/limit';
import type { Occurrence } from '@windchill/core/plan/routines';
import type { Window, Windows } from '@windchill/core/plan/windows';

import { formatWords } from '../../i18n/catalogues/format-words';
import { planText } from '../../i18n/catalogues/plan';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { capitalised, dotted, type Format, listed } from '../../i18n/format/format';
import { type Summary, timeRange } from '../../weather/wording/limit';
import { describeReading } from '../../weather/wording/reading';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** "08:00", "07:45–08:15" or "22:00–06:00 next day" */
export function spanLine({ startMin, endMin }: DailySpan, format: Format): string {
  if (endMin === startMin) return format.timeOfDay(startMin);
  const range = `${format.timeOfDay(startMin)}–${format.timeOfDay(endMin)}`;
  return endMin > DAY_MIN || endMin - startMin === DAY_MIN
    ? `${range} ${planText[format.language].nextDay}`
    : range;
}

/** "07:45–08:15 · Mon–Fri" */
export function routineLine(routine: Routine, format: Format): string {
  const days = WEEK_FROM_MONDAY.filter((day) => routine.weekdays.includes(day));
  const names = days.map((day) => formatWords[format.language].shortWeekdays[day]);
  const unbroken = days.length > 2 && WEEK_FROM_MONDAY.join().includes(days.join());
  const some = unbroken ? `${names[0]}–${names.at(-1)}` : listed(...names);
  return dotted(spanLine(routine, format), days.length === 7 ? planText[format.language].everyDay : some);
}

export function horizonName(hours: number, { language }: Format): string {
  return hours > 48 ? planText[language].days(hours / 24) : planText[language].hours(hours);
}

/** "2 h · Daylight only · within 3 days" */
export function searchLine(search: WindowSearch, format: Format): string {
  const text = planText[format.language];
  return dotted(
    text.hours(search.lengthMin / 60),
    search.allowed === 'span' ? spanLine(search, format) : text.allowed[search.allowed],
    text.within(horizonName(search.aheadHours, format)),
  );
}

/** "Not past your limit: Mon 11, Tue 12", and after it the days that cannot be told. */
export function dayLines(
  days: readonly { date: string; verdict: Verdict }[],
  now: LocalTime,
  format: Format,
): string[] {
  const { labelled, noDay } = planText[format.language];
  const { verdict } = briefText[format.language];
  const named = (wanted: Verdict): string =>
    listed(...days.map((day) => day.verdict === wanted && format.day(day.date, now)));
  const unknown = named('unknown');
  return [
    labelled(verdict.notPast, named('notPast') || noDay),
    ...(unknown ? [labelled(verdict.unknown, unknown)] : []),
  ];
}

/** French weekdays have no capital of their own. */
function dayTitle(date: string, now: LocalTime, format: Format): string {
  return capitalised(format.longDay(date, now));
}

function dayName(date: string, now: LocalTime, format: Format): string {
  const { tomorrow, underWay } = planText[format.language];
  const today = localDate(now);
  if (date < today) return underWay;
  return date === addDays(today, 1) ? tomorrow : dayTitle(date, now, format);
}

/** "Tomorrow: past your limit", with its worst hour. */
export function occurrenceAnswer(
  { date, worst, lowestAirC, complete, verdict }: Occurrence,
  limit: Limit | null,
  now: LocalTime,
  format: Format,
): Summary {
  const text = planText[format.language];
  const verdicts = briefText[format.language].verdict;
  const day = dayName(date, now, format);
  if (!worst) return { title: text.labelled(day, text.unknown.toLowerCase()), detail: '' };
  return {
    title: limit || !complete ? text.labelled(day, verdicts[verdict].toLowerCase()) : day,
    detail: dotted(
      describeReading(worst, format).line,
      limit?.measure === 'air' && lowestAirC !== null && text.lowestAir(format.temp(lowestAirC)),
      verdict === 'past' && !complete && verdicts.unknown,
    ),
  };
}

/** What its number alone leaves out: "light wind", or "−2° or colder" where hours are missing. */
export function occurrenceCaption({ worst, complete }: Occurrence, format: Format): string {
  const { air, lightWind } = weatherText[format.language];
  const value = worst && `${worst.kind === 'windChill' ? '' : `${air} `}${format.temp(worst.valueC)}`;
  return listed(
    !complete && value && planText[format.language].orColder(value),
    worst?.kind === 'tooCalm' && lightWind,
  );
}

export function windowAnswer(
  window: Window,
  limit: ShownLimit | null,
  now: LocalTime,
  format: Format,
): Summary {
  const past = limit && window.hours.some((hour) => isPast(limit, hour));
  return {
    title: timeRange(window, now, format),
    detail: dotted(
      window.from.ms < now.ms && planText[format.language].underWay,
      describeReading(window.worst, format).line,
      past && briefText[format.language].verdict.past,
    ),
  };
}

/** What to say in place of windows, or null where there are some to offer. */
export function noWindowAnswer(
  windows: Windows,
  { allowed }: WindowSearch,
  { language }: Format,
): Summary | null {
  const text = planText[language];
  const { nothingCold, nothingColdKnown } = briefText[language];
  if (windows.nothingCold)
    return { title: windows.complete ? nothingCold : nothingColdKnown, detail: text.noCategory };
  if (windows.best.length > 0) return null;
  return {
    title: windows.noHours && allowed === 'daylight' ? text.noDaylight : text.noWindow,
    detail: text.noWindowBody,
  };
}
