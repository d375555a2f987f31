import type { StoredForecast } from '@windchill/core/forecast/merge';
import { viewOf } from '@windchill/core/forecast/view';

import { chosenHour } from '../../weather/wording/glance';

/** The forecasts' positions, mildest first. One with no number goes last: unknown is not mild. */
export function mildestFirst(
  forecasts: readonly (StoredForecast | undefined)[],
  nowMs: number,
  chosenMs: number | null,
): number[] {
  return forecasts
    .map((forecast, index) => {
      const hour = forecast && chosenHour(viewOf(forecast, nowMs), chosenMs);
      return { index, rankC: hour?.rankC ?? -Number.MAX_VALUE };
    })
    .sort((a, b) => b.rankC - a.rankC)
    .map(({ index }) => index);
}
