import type { Plan } from '@windchill/core/plan/plan';

import type { ShareBody } from './share-message';
import { dayLines, noWindowAnswer, occurrenceAnswer, routineLine, searchLine, windowAnswer } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { dotted } from '../../i18n/format/format';
import { type Answer, limitAnswer } from '../../weather/wording/limit';

function line({ title, detail }: Answer): string {
  return dotted(title, detail);
}

export function planBody({ limit, limitOutlook, days, schedules, windows, windowSearch }: Plan): ShareBody {
  return (now, format) => {
    const text = planText[format.language];
    const noWindow = noWindowAnswer(windows, windowSearch, format);
    const sections = [
      limit &&
        limitOutlook && [line(limitAnswer(limit, limitOutlook, now, format)), ...dayLines(days, now, format)],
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
      limit && [text.note],
    ];
    return sections.flatMap((lines) => lines?.join('\n') ?? []).join('\n\n');
  };
}
