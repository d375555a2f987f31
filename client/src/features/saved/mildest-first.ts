import { mildestShownFirst } from '@windchill/core/exposure/exposure';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import { hourAt, viewOf } from '@windchill/core/forecast/view';

import { chosenHour } from '../../weather/wording/glance';
import { isNotablyColder } from '../../weather/wording/hour-under-way';

/** The forecasts' positions, mildest first. One with no number goes last: unknown is not mild. */
export function mildestFirst(
  forecasts: readonly (StoredForecast | undefined)[],
  nowMs: number,
  chosenMs: number | null,
): number[] {
  return forecasts
    .map((forecast, index) => {
      const view = forecast && viewOf(forecast, nowMs);
      // A row that warns of a colder forecast for this hour is ranked by that.
      const warns = chosenMs === null && view?.headline && isNotablyColder(view.headline, null);
      const hour = view && (warns ? hourAt(view, nowMs) : chosenHour(view, chosenMs));
      return { index, shown: hour?.colderEstimate ?? hour };
    })
    .sort(({ shown: a }, { shown: b }) => (a && b ? mildestShownFirst(a, b) : Number(!a) - Number(!b)))
    .map(({ index }) => index);
}
