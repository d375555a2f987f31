import type { Plan } from '@windchill/core/plan/plan';

import { dayLines, noWindowAnswer, occurrenceAnswer, routineLine, searchLine, windowAnswer } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { dotted } from '../../i18n/format/format';
import { type Summary, limitSummary } from '../../weather/wording/limit';
import type { ShareBody } from '../../weather/wording/shared-text';

function line({ title, detail }: Summary): string {
  return dotted(title, detail);
}

export function planBody({ limit, limitOutlook, days, schedules, windows, windowSearch }: Plan): ShareBody {
  return (now, format) => {
    const text = planText[format.language];
    const noWindow = noWindowAnswer(windows, windowSearch, format);
    const sections = [
      limit &&
        limitOutlook && [
          line(limitSummary(limit, limitOutlook, now, format)),
          ...dayLines(days, now, format),
        ],
      ...schedules.map(({ routine, occurrences }) => [
        `${routine.name} (${routineLine(routine, format)})`,
        ...occurrences.map((each) => line(occurrenceAnswer(each, limit, now, format))),
      ]),
      [
        `${text.bestWindow} (${searchLine(windowSearch, format)})`,
        ...(noWindow
          ? [line(noWindow)]
          : windows.best.map(
              (each, index) => `${index + 1}. ${line(windowAnswer(each, limit, now, format))}`,
            )),
        ...(windows.complete ? [] : [text.gapsLeftOut]),
      ],
      limit && [briefText[format.language].note],
    ];
    return sections.flatMap((lines) => lines?.join('\n') ?? []).join('\n\n');
  };
}
