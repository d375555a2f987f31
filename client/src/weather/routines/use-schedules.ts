import { viewOf, type View } from '@windchill/core/forecast/view';
import { type PlacedSchedule, schedulesOf } from '@windchill/core/plan/routines';

import { deviceTime } from '../../i18n/format/time-format';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/user/use-user-data';
import { useFormat } from '../../ui/preferences';

/** The person's routines, given the viewed place's forecast. Those of their own places are kept fresh too. */
export function useSchedules(view: View | undefined): PlacedSchedule[] {
  const nowMs = useNow();
  const data = useUserData(({ routines, saved, limit }) => ({ routines, saved, limit }));
  const { tempUnit } = useFormat();
  const places = data.saved.filter(({ id }) => data.routines.some(({ placeId }) => placeId === id));
  const forecasts = useCachedForecasts(places, { fetch: true });
  return schedulesOf({ ...data, settings: { tempUnit } }, view ?? { now: deviceTime(nowMs) }, (place) => {
    const forecast = forecasts[places.indexOf(place)]?.forecast;
    return forecast ? viewOf(forecast, nowMs) : null;
  });
}
