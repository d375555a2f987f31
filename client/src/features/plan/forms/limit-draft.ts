import { shownTemp, type TempUnit } from '@windchill/core/exposure/units';
import { readQuantity, TEMPERATURE, type Typed } from '@windchill/core/input/quantity';
import type { Limit } from '@windchill/core/plan/choices';

import type { Format } from '../../../i18n/format/format';

export interface LimitDraft {
  measure: Limit['measure'];
  typed: Typed<TempUnit>;
  /** Stands until the number is edited, so that −27 °C is still that after showing as −17 °F. */
  exactC?: number;
}

export function limitDraftOf(
  limit: Limit | null | undefined,
  { number, tempUnit: unit }: Format,
): LimitDraft {
  const text = limit ? number(shownTemp(limit.valueC, unit)) : '';
  return { measure: limit?.measure ?? 'windChill', typed: { text, unit }, exactC: limit?.valueC };
}

export function readLimit({ measure, typed, exactC }: LimitDraft): Limit | null {
  const read = readQuantity(TEMPERATURE, typed);
  return read.kind === 'value' ? { measure, valueC: exactC ?? read.metric } : null;
}
