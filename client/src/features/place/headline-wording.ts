import { soaksClothes } from '@windchill/core/exposure/hazards';
import { knownHours } from '@windchill/core/forecast/hours';
import type { View } from '@windchill/core/forecast/view';
import { limitOutlookOf, type ShownLimit, verdictOf } from '@windchill/core/plan/limit';

import { briefText } from '../../i18n/catalogues/plan-brief';
import type { Format } from '../../i18n/format/format';
import { hazardLinesAhead } from '../../weather/wording/hazards';
import { notablyColderThisHour } from '../../weather/wording/hour-under-way';
import { limitSummary } from '../../weather/wording/limit';

/** A school day or a shift: someone who leaves now may still be away. */
const OUTING_HOURS = 9;

/** "Past your limit until 12:00", with no time where the forecast cannot tell when that ends. */
export function limitBadge(view: View, limit: ShownLimit | null, format: Format): string | undefined {
  if (!limit || verdictOf(view.timeline.slice(0, 1), limit) !== 'past') return undefined;
  const outlook = limitOutlookOf(view, limit);
  return outlook.next?.openEnded
    ? briefText[format.language].verdict.past
    : limitSummary(limit, outlook, view.now, format).title;
}

/** What the number leaves out: a colder forecast for this hour, and the hazards of the next 24. */
export function headlineRemarks(
  view: View,
  limit: ShownLimit | null,
  format: Format,
): (string | undefined)[] {
  return [notablyColderThisHour(view.headline, limit, format), ...hazardLinesAhead(view, format)];
}

export function isWetLater({ next24 }: View): boolean {
  return knownHours(next24.slice(0, OUTING_HOURS)).some(soaksClothes);
}
