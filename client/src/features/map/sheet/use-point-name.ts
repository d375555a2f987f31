import { skipToken, useQuery } from '@tanstack/react-query';
import { shownSpeed } from '@windchill/core/exposure/units';
import { type Coordinates, type Place } from '@windchill/core/places/place';
import { savedAt } from '@windchill/core/user/user-data';

import { mapText } from '../../../i18n/catalogues/map';
import { dotted, type Format } from '../../../i18n/format/format';
import { useStore } from '../../../state/store-context';
import { useUserData } from '../../../state/user/use-user-data';
import { useFormat, useText } from '../../../ui/preferences';

export interface PointName {
  place: Place;
  /** False while the point goes by its coordinates. */
  named: boolean;
  /** "Nunavut, Canada · 3 km away" */
  whereabouts: string;
}

/** In miles for those who measure wind in them. Empty where it rounds to nothing. */
function distance(km: number, { windUnit }: Format): string {
  const miles = windUnit === 'mph';
  const size = shownSpeed(km, miles ? 'mph' : 'kmh');
  return size > 0 ? `${size}\u00a0${miles ? 'mi' : 'km'}` : '';
}

export function usePointName(point: Coordinates): PointName {
  const { places } = useStore();
  const format = useFormat();
  const text = useText(mapText);
  const saved = useUserData((data) => savedAt(data.saved, point));
  const { data: town, isLoading } = useQuery({
    queryKey: ['nearest-town', point.lat, point.lon, format.language],
    queryFn: saved ? skipToken : () => places.nearestTown(point),
    refetchOnReconnect: true,
    gcTime: 0,
  });

  const place = saved ?? format.namePoint(point, town ?? null);
  const away = town && distance(town.distanceKm, format);
  return {
    place,
    named: Boolean(saved ?? town),
    whereabouts: isLoading ? text.naming : dotted(format.area(place), away && text.away(away)),
  };
}
