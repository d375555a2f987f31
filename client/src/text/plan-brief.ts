import type { Exposure } from '@windchill/core/exposure';
import { localDate, type LocalTime } from '@windchill/core/local-time';
import type { Limit } from '@windchill/core/plan/choices';
import type { LimitOutlook } from '@windchill/core/plan/limit';

import { catalogue } from './catalogue';
import { dotted, type Format, listed } from './format';
import { formatWords } from './format-words';
import { valueName, weatherText } from './weather';

/** The few words of planning that Place needs. The rest load with the plan. */
export const briefText = catalogue({
  en: {
    title: 'Plan around the cold',
    mildest: (time: string) => `Mildest hour: ${time}`,
    unknown: 'unknown',
    nothingCold: 'Nothing cold',
    nothingColdKnown: 'Nothing cold in the known hours',
    verdict: { past: 'Past your limit', unknown: 'Some hours unknown', notPast: 'Not past your limit' },
    limit: (value: string) => `Limit: ${value}`,
    notInForecast: 'Limit not reached in this forecast',
    notBefore: (time: string) => `Limit not reached before ${time}`,
    mayLast: 'may last longer',
    earlierUnknown: 'some earlier hours unknown',
  },
  fr: {
    title: 'Planifier selon le froid',
    mildest: (time) => `Heure la plus douce\u00a0: ${time}`,
    unknown: 'inconnue',
    nothingCold: 'Pas de froid',
    nothingColdKnown: 'Pas de froid aux heures connues',
    verdict: {
      past: 'Limite atteinte',
      unknown: 'Certaines heures inconnues',
      notPast: 'Limite non atteinte',
    },
    limit: (value) => `Limite\u00a0: ${value}`,
    notInForecast: 'Limite non atteinte dans cette prévision',
    notBefore: (time) => `Limite non atteinte avant ${time}`,
    mayLast: 'peut durer plus longtemps',
    earlierUnknown: 'certaines heures inconnues avant',
  },
});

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
