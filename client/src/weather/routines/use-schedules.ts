import { viewOf, type View } from '@windchill/core/forecast/view';
import { ownPlace } from '@windchill/core/plan/routine-place';
import { type PlacedSchedule, schedulesOf } from '@windchill/core/plan/routines';

import { deviceTime } from '../../i18n/format/time-format';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/user/use-user-data';
import { useFormat } from '../../ui/preferences';

/** The person's routines, given the viewed place's forecast. Those of their own places are kept fresh too. */
export function useSchedules(view: View | undefined): PlacedSchedule[] {
  const nowMs = useNow();
  const { routines, limit } = useUserData((data) => ({ routines: data.routines, limit: data.limit }));
  // Only these, so that saving or moving another place plans nothing anew.
  const places = useUserData((data) => [
    ...new Set(data.routines.flatMap((routine) => ownPlace(routine, data.saved) ?? [])),
  ]);
  const { tempUnit } = useFormat();
  const forecasts = useCachedForecasts(places, { fetch: true });
  const choices = { routines, saved: places, limit, settings: { tempUnit } };
  return schedulesOf(choices, view ?? { now: deviceTime(nowMs) }, (place) => {
    const forecast = forecasts[places.indexOf(place)]?.forecast;
    return forecast ? viewOf(forecast, nowMs) : null;
  });
}
