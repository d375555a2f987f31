import type { LocalTime } from '@windchill/core/forecast/local-time';
import { summariseSky } from '@windchill/core/forecast/sky';
import type { Windows } from '@windchill/core/plan/best-windows';
import type { ShownLimit } from '@windchill/core/plan/limit';
import type { Outing } from '@windchill/core/plan/outing';
import type { PlacedSchedule } from '@windchill/core/plan/routines';
import type { Occurrence } from '@windchill/core/plan/schedule';

import { type Summary, timeRange } from './limit';
import { outingLine, outingNotes, verdictLine } from './outing';
import { describeReading } from './reading';
import { skyLine } from './sky';
import { outingText } from '../../i18n/catalogues/outing';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { dotted, type Format } from '../../i18n/format/format';

/** The words beside a pill, and what a screen reader says of both. */
export interface RowWords extends Summary {
  says: string;
}

function riskOf({ worst }: Outing, format: Format): string | undefined {
  return worst ? describeReading(worst, format).risk : undefined;
}

/** "Bus 07:30", and how far that is from its limit. Its place is named where that is not the viewed one. */
export function nextRoutineWords(
  next: Occurrence,
  schedule: PlacedSchedule,
  elsewhere: boolean,
  format: Format,
): RowWords {
  const { routine, place, now } = schedule;
  const title = next.underWay
    ? outingText[format.language].until(routine.name, format.moment(next.to, now))
    : `${routine.name} ${format.moment(next.from, now)}`;
  const where = elsewhere && place?.name;
  const verdict = verdictLine(next, schedule, format);
  return {
    title,
    detail: dotted(where, verdict || riskOf(next, format), outingNotes(next, schedule, format)),
    says: format.aloud(title, where, verdict, outingLine(next, schedule, format)),
  };
}

export function bestTimeWords(
  { best: [window], complete }: Windows,
  limit: ShownLimit | null,
  now: LocalTime,
  format: Format,
): RowWords {
  const text = outingText[format.language];
  const { verdict } = briefText[format.language];
  const unknown = complete ? '' : verdict.unknown;
  if (!window)
    return { title: text.noBestTime, detail: unknown, says: format.aloud(text.noBestTime, unknown) };
  const title = text.bestTime(timeRange(window, now, format));
  const sky = summariseSky(window.hours);
  const facts = dotted(
    window.verdict === 'past' && verdict.past,
    window.wet ? skyLine(sky, format) : !sky.partial && text.dry,
    unknown,
  );
  return {
    title,
    detail: dotted(riskOf(window, format), facts, outingNotes(window, { limit }, format)),
    says: format.aloud(title, outingLine(window, { limit }, format), facts),
  };
}
