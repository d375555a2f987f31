import { placeKey } from '@windchill/core/places/place';
import { useEffect } from 'react';

import { useStore } from '../../state/store-context';
import { openHour } from '../../weather/open-hour';

/** Opens a notification's day at the place that it told of, whatever has been viewed or deleted since. */
export function NotificationTaps(): null {
  const { ports, places, user } = useStore();
  useEffect(
    () =>
      ports.notifier?.watchTaps(({ place, at }) => {
        const saved = user.current().data.saved.find((each) => placeKey(each) === placeKey(place));
        if (!saved) places.view(place);
        openHour(at, saved);
      }),
    [ports, places, user],
  );
  return null;
}
