import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Notice } from '@windchill/core/plan/notices';

import { outingLine, verdictLine } from './outing';
import { noticeText } from '../../i18n/catalogues/notice';
import { skyText } from '../../i18n/catalogues/sky';
import { dotted, type Format, listed } from '../../i18n/format/format';

/** It may be read days after it is written, so no time in it is relative. */
export function noticeMessage(
  { place, schedule, span: { from, to }, outing, update }: Notice,
  format: Format,
): { title: string; body: string } {
  const text = noticeText[format.language];
  const { name } = schedule.routine;
  const stamp = (at: LocalTime, end = ''): string => format.zoned(format.weekdayTime(at) + end, at);
  const setting = dotted(place.name, stamp(from, to.ms > from.ms ? `–${format.time(to)}` : ''));
  if (!outing) return { title: dotted(name, text.noForecast), body: `${setting}\n${text.noForecastBody}` };

  const [hazard] = outing.hazards;
  const verdict = verdictLine(outing, schedule, format);
  // A glance takes in only the title, which must not sound fine in freezing rain.
  const lead = hazard && outing.verdict !== 'past' ? skyText[format.language].hazard[hazard] : verdict;
  const sources = outing.sources.map(({ asOf, attribution }) =>
    dotted(text.forecastOf(stamp(asOf)), attribution.text),
  );
  return {
    title: dotted(listed(name, update && text.updated), lead),
    body: [
      dotted(outingLine(outing, schedule, format), lead !== verdict && verdict),
      setting,
      ...sources,
    ].join('\n'),
  };
}
