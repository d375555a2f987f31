import { DAY_MS, localDate, type LocalTime, weekdayOf } from '@windchill/core/forecast/local-time';
import type { Routine } from '@windchill/core/plan/choices';
import type { PlacedSchedule } from '@windchill/core/plan/routines';
import type { Occurrence } from '@windchill/core/plan/schedule';

import { formatWords } from '../../../i18n/catalogues/format-words';
import { planText } from '../../../i18n/catalogues/plan';
import { capitalised, dotted, type Format, listed } from '../../../i18n/format/format';
import { shortLimitName, type Summary } from '../../../weather/wording/limit';
import { headwindLabel, outingLine, verdictLine } from '../../../weather/wording/outing';
import { spanLine, WEEK_FROM_MONDAY } from '../wording';

/** "Mon–Fri" */
export function weekdaysLine({ weekdays }: Routine, { language }: Format): string {
  const days = WEEK_FROM_MONDAY.filter((day) => weekdays.includes(day));
  if (days.length === 7) return planText[language].everyDay;
  const names = days.map((day) => formatWords[language].shortWeekdays[day]);
  const unbroken = days.length > 2 && WEEK_FROM_MONDAY.join().includes(days.join());
  return unbroken ? `${names[0]}–${names.at(-1)}` : listed(...names);
}

/** "Selkirk · 07:30 · limit −45°": its time, and whatever it has of its own. */
export function routineLine({ routine, place }: PlacedSchedule, format: Format): string {
  return dotted(
    place?.name,
    spanLine(routine, format),
    routine.limit && shortLimitName(routine.limit, format),
    headwindLabel(routine, format),
    !place && routine.placeId !== undefined && planText[format.language].placeDeleted,
  );
}

/** "Today", then "Fri", and with its number where a weekday alone could mean two days. */
export function columnName(date: string, now: LocalTime, format: Format): string {
  const ahead = (Date.parse(date) - Date.parse(localDate(now))) / DAY_MS;
  return (
    (ahead > 0 && ahead < 7 && formatWords[format.language].shortWeekdays[weekdayOf(date)]) ||
    format.day(date, now)
  );
}

/** "Friday 8 January, worst at 04:00", with the verdict and the reading. The time is that of the cell's number. */
export function occurrenceWords(occurrence: Occurrence, schedule: PlacedSchedule, format: Format): Summary {
  const text = planText[format.language];
  const { date, from, to, deciding, underWay } = occurrence;
  return {
    title: listed(
      capitalised(format.longDay(date, schedule.now)),
      underWay && text.underWay,
      deciding && (to.ms > from.ms ? text.worstAt(format.moment(deciding.at, from)) : format.time(from)),
    ),
    detail: dotted(verdictLine(occurrence, schedule, format), outingLine(occurrence, schedule, format)),
  };
}
