import type { Exposure } from '@windchill/core/exposure/exposure';
import { localDate, type LocalTime } from '@windchill/core/forecast/local-time';
import type { Limit } from '@windchill/core/plan/choices';
import type { LimitOutlook } from '@windchill/core/plan/limit';

import { valueName } from './reading';
import { formatWords } from '../../i18n/catalogues/format-words';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, type Format, listed } from '../../i18n/format/format';

/** An answer to read at a glance, and what qualifies it. */
export interface Answer {
  title: string;
  detail: string;
}

/** Lines written for the eye, as one statement for the ear. Screen readers skip a minus sign. */
export function aloud({ language }: Format, ...parts: Parameters<typeof listed>): string {
  return listed(...parts)
    .replace(/ ?\u2212/g, ` ${formatWords[language].minus} `)
    .replace(/°(?![CF])/g, '')
    .replaceAll(' · ', ', ');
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

/** "Wind chill −26° · Moderate risk" */
export function exposureLine(exposure: Exposure, format: Format): string {
  const { lightWind, risk } = weatherText[format.language];
  return dotted(
    `${valueName(exposure, format)} ${format.temp(exposure.valueC)}`,
    exposure.kind === 'tooCalm' && lightWind,
    exposure.category && risk[exposure.category],
  );
}

/** "wind chill −27 °C" */
export function limitName({ measure, valueC }: Limit, format: Format): string {
  const name = weatherText[format.language][measure === 'air' ? 'airTemperature' : 'windChill'];
  return `${name.toLowerCase()} ${format.tempWithUnit(valueC)}`;
}

export function limitAnswer(
  limit: Limit,
  { next, firstUnknown }: LimitOutlook,
  now: LocalTime,
  format: Format,
): Answer {
  const text = briefText[format.language];
  const name = text.limit(limitName(limit, format));
  if (!next) {
    if (!firstUnknown) return { title: text.notInForecast, detail: name };
    if (firstUnknown.ms <= now.ms) return { title: text.verdict.unknown, detail: name };
    return {
      title: text.notBefore(format.moment(firstUnknown, now)),
      detail: dotted(name, text.verdict.unknown),
    };
  }
  return {
    title: `${text.verdict.past} ${timeRange(next, now, format)}`,
    detail: dotted(
      name,
      next.byLightWind && weatherText[format.language].lightWind,
      next.openEnded && text.mayLast,
      firstUnknown && text.earlierUnknown,
    ),
  };
}
