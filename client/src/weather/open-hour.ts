import { localDate, type LocalTime } from '@windchill/core/forecast/local-time';
import type { SavedPlace } from '@windchill/core/places/place';
import { router } from 'expo-router';

/** Opens the day at the hour that holds this instant, at a saved place or else the viewed one. */
export function openHour(at: LocalTime, place?: SavedPlace | null): void {
  router.navigate({
    pathname: '/day/[date]',
    params: { date: localDate(at), hour: at.ms, ...(place && { place: place.id }) },
  });
}
