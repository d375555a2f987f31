import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { View } from '@windchill/core/forecast/view';
import type { Plan } from '@windchill/core/plan/plan';
import type { PlacedSchedule } from '@windchill/core/plan/routines';

import { occurrenceWords, routineLine, weekdaysLine } from './routines/words';
import { noWindowWords, searchLine, windowWords } from './window-words';
import { dayLines } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { dotted, type Format } from '../../i18n/format/format';
import { limitName, limitSummary, type Summary } from '../../weather/wording/limit';
import { provenanceLines, type ShareBody } from '../../weather/wording/shared-text';

function line({ title, detail }: Summary): string {
  return dotted(title, detail);
}

function limitLines(plan: Plan, format: Format): string[] {
  const { limit, limitOutlook, now } = plan;
  if (!limit || !limitOutlook) return [];
  const { labelled, myLimit } = planText[format.language];
  return [
    labelled(myLimit, limitName(limit, format)),
    line(limitSummary(limit, limitOutlook, now, format)),
    ...dayLines(plan, format),
  ];
}

/** One at another place brings that place's zone, data time and credit. */
function routineLines(schedule: PlacedSchedule, viewed: View, format: Format): string[] {
  const { routine, occurrences, view } = schedule;
  return [
    `${routine.name} (${dotted(routineLine(schedule, format), weekdaysLine(routine, format))})`,
    ...occurrences.map((each) => line(occurrenceWords(each, schedule, format))),
    ...(view && view.forecast !== viewed.forecast ? provenanceLines(view, format) : []),
  ];
}

function windowLines(plan: Plan, now: LocalTime, format: Format): string[] {
  const text = planText[format.language];
  const { best, complete } = plan.windows;
  const offered = best.map((window, index) => {
    const { title, full } = windowWords(window, { ...plan, now }, format);
    return `${index + 1}. ${dotted(title, full)}`;
  });
  return [
    `${text.bestWindow} (${searchLine(plan.windowSearch, format)})`,
    ...(offered.length > 0 ? offered : [line(noWindowWords(plan, format))]),
    complete ? '' : text.gapsLeftOut,
  ];
}

export function planBody(plan: Plan, schedules: readonly PlacedSchedule[], viewed: View): ShareBody {
  return (now, format) =>
    [
      limitLines({ ...plan, now }, format),
      ...schedules.map((schedule) => routineLines({ ...schedule, now }, viewed, format)),
      windowLines(plan, now, format),
      [plan, ...schedules].some(({ limit }) => limit) ? [briefText[format.language].note] : [],
    ]
      .map((lines) => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n');
}
