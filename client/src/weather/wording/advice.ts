import { CHILD_LIMITS_C } from '@windchill/core/exposure/children';
import { soaksClothes } from '@windchill/core/exposure/hazards';
import { isPast } from '@windchill/core/plan/limit';

import type { Summary } from './limit';
import { describeReading, type Reading } from './reading';
import { guidanceText } from '../../i18n/catalogues/guidance';
import type { AdviceTopic } from '../../i18n/en/guidance';
import type { Format } from '../../i18n/format/format';

/** "High risk: skin can freeze in 10–30 min", and what to wear. Null where it is mild and stays dry. */
export function briefAdvice(reading: Reading, format: Format, wetLater = false): Summary | null {
  const text = guidanceText[format.language];
  const { category } = reading;
  const { risk, freezing } = describeReading(reading, format);
  const wet = soaksClothes(reading);
  if (!category || !risk) {
    if (wet) return { title: text.wet.title, detail: text.wet.wear };
    return wetLater ? { title: text.wet.take, detail: text.wet.why } : null;
  }

  const title = freezing ? text.labelled(risk, freezing.toLowerCase()) : wet ? text.wet.beside(risk) : risk;
  const { wear } = text.byCategory[category];
  if (wet) return { title, detail: category === 'low' ? text.wet.wear : `${wear} ${text.wet.onTop}` };
  return { title, detail: wetLater ? `${wear} ${text.wet.later}` : wear };
}

/** All that "What to do" lists: for the category, for wet weather, and for children. */
export function fullAdvice(reading: Reading, format: Format, wetLater = false): [AdviceTopic, string][] {
  const { byCategory, wet, children } = guidanceText[format.language];
  const advice = reading.category ? [...byCategory[reading.category].advice] : [];
  if (wetLater || soaksClothes(reading)) advice.push(['wet', wet.advice]);
  if (reading.hazards?.includes('freezingRain')) advice.push(['watch', wet.ice]);
  const step = (['indoors', 'shorten'] as const).find((each) =>
    isPast({ measure: 'windChill', valueC: CHILD_LIMITS_C[each], unit: format.tempUnit }, reading),
  );
  if (step) advice.push(['children', children[step](format.tempWithUnit(CHILD_LIMITS_C[step]))]);
  if (reading.category !== 'extreme') advice.push(['children', children.dress]);
  return advice;
}
