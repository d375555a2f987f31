import { type Coordinates, type Place } from '@windchill/core/places/place';
import { savedAt } from '@windchill/core/user/user-data';
import { useState } from 'react';

import { mapText } from '../../../i18n/catalogues/map';
import { dotted } from '../../../i18n/format/format';
import { createLoader, useLoader } from '../../../state/loader';
import { useStore } from '../../../state/store-context';
import { useUserData } from '../../../state/user/use-user-data';
import { useFormat, useText } from '../../../ui/preferences';

interface PointName {
  place: Place;
  /** "Nunavut, Canada · 3 km away" */
  whereabouts: string;
}

/** For one point: another needs a new component. */
export function usePointName(point: Coordinates): PointName {
  const { ports } = useStore();
  const format = useFormat();
  const text = useText(mapText);
  const saved = useUserData((data) => savedAt(data.saved, point));
  const [loader] = useState(() =>
    createLoader(async () => (saved ? null : ports.places.nearest(point, format.language))),
  );
  const nearest = useLoader(loader);
  const town = nearest.status === 'loaded' ? nearest.value : null;
  const isLoading = !saved && (nearest.status === 'idle' || nearest.status === 'loading');

  const place = saved ?? format.namePoint(point, town);
  const away = town && town.distanceKm >= 1 && format.distance(town.distanceKm);
  return {
    place,
    whereabouts: isLoading ? text.naming : dotted(format.area(place), away && text.away(away)),
  };
}
