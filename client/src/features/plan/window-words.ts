import { localDate } from '@windchill/core/forecast/local-time';
import { summariseSky } from '@windchill/core/forecast/sky';
import type { Window } from '@windchill/core/plan/best-windows';
import type { WindowSearch } from '@windchill/core/plan/choices';
import type { Plan } from '@windchill/core/plan/plan';

import { spanLine } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { capitalised, dotted, type Format } from '../../i18n/format/format';
import { type Summary, timeRange } from '../../weather/wording/limit';
import { outingLine, outingNotes } from '../../weather/wording/outing';
import { skyLine } from '../../weather/wording/sky';

/** "90 min" or "2 h" */
export function lengthName(minutes: number, { language }: Format): string {
  return minutes % 60 === 0 ? planText[language].hours(minutes / 60) : planText[language].minutes(minutes);
}

export function horizonName(hours: number, { language }: Format): string {
  return hours > 48 ? planText[language].days(hours / 24) : planText[language].hours(hours);
}

/** "90 min · daylight only · within 3 days" */
export function searchLine(search: WindowSearch, format: Format): string {
  const text = planText[format.language];
  return dotted(
    lengthName(search.lengthMin, format),
    search.allowed === 'span' ? spanLine(search, format) : text.allowed[search.allowed].toLowerCase(),
    text.within(horizonName(search.aheadHours, format)),
  );
}

/** `detail` stands beside its pill, and `full` does without one. */
export function windowWords(
  window: Window,
  { limit, now }: Pick<Plan, 'limit' | 'now'>,
  format: Format,
): Summary & { full: string } {
  const text = planText[format.language];
  const { from, to, leeway, wet, after, hours, verdict } = window;
  const today = localDate(from) === localDate(now) ? `${format.longDay(localDate(now), now)} ` : '';
  const facts = dotted(
    wet ? skyLine(summariseSky(hours), format) : after && text.after[after === 'snow' ? 'snow' : 'rain'],
    leeway.to.ms - leeway.from.ms > to.ms - from.ms &&
      text.asGood(format.time(leeway.from), format.time(leeway.to)),
  );
  return {
    title: capitalised(today + timeRange(window, now, format)),
    detail: dotted(facts, outingNotes(window, { limit }, format)),
    full: dotted(
      outingLine(window, { limit }, format),
      verdict === 'past' && briefText[format.language].verdict.past,
      facts,
    ),
  };
}

/** What to say where there is no window to offer. */
export function noWindowWords({ windows, windowSearch }: Plan, { language }: Format): Summary {
  const text = planText[language];
  const dark = windows.noHours && windowSearch.allowed === 'daylight';
  return { title: dark ? text.noDaylight : text.noWindow, detail: text.noWindowBody };
}
