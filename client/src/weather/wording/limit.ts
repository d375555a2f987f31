import { localDate, type LocalTime } from '@windchill/core/forecast/local-time';
import type { Limit } from '@windchill/core/plan/choices';
import type { LimitOutlook } from '@windchill/core/plan/limit';

import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { capitalised, dotted, type Format } from '../../i18n/format/format';

/** A result to read at a glance, and what qualifies it. */
export interface Summary {
  title: string;
  detail: string;
}

/** "Fri 03:00–10:00", or "Fri 22:00–Sat 06:00" */
export function timeRange(
  { from, to }: { from: LocalTime; to: LocalTime },
  now: LocalTime,
  format: Format,
): string {
  const sameDay = localDate(from) === localDate(to);
  return `${format.moment(from, now)}–${format.moment(to, sameDay ? from : now)}`;
}

/** "wind chill −27 °C" */
export function limitName({ measure, valueC }: Limit, format: Format): string {
  const name = weatherText[format.language][measure === 'air' ? 'airTemperature' : 'windChill'];
  return `${name.toLowerCase()} ${format.tempWithUnit(valueC)}`;
}

/** "limit −27°" or "air limit −20°" */
export function shortLimitName({ measure, valueC }: Limit, format: Format): string {
  return briefText[format.language].shortLimit[measure](format.temp(valueC));
}

export function limitSummary(
  limit: Limit,
  { next, again, firstUnknown }: LimitOutlook,
  now: LocalTime,
  format: Format,
): Summary {
  const text = briefText[format.language];
  const name = capitalised(shortLimitName(limit, format));
  if (!next) {
    if (!firstUnknown) return { title: text.notInForecast, detail: name };
    if (firstUnknown.ms <= now.ms) return { title: text.verdict.unknown, detail: name };
    return {
      title: text.notBefore(format.moment(firstUnknown, now)),
      detail: dotted(name, text.verdict.unknown),
    };
  }
  return {
    title:
      next.from.ms <= now.ms
        ? text.pastUntil(format.moment(next.to, now))
        : `${text.verdict.past} ${timeRange(next, now, format)}`,
    detail: dotted(
      name,
      next.byLightWind && weatherText[format.language].lightWind,
      next.openEnded && text.mayLast,
      again && text.again(format.moment(again, now)),
      firstUnknown && text.earlierUnknown,
    ),
  };
}
