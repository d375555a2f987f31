import { MAX_NAME_LENGTH, type Place } from '../places/place';

const APP_LINK = 'windchill:///';

/** Every digit, and never an exponent, which `readPlaceLink` refuses. */
function digits(value: number): string {
  return String(value).includes('e') ? value.toFixed(29) : String(value);
}

/** What a tap opens. The coordinates are exact, so that the app recognises a saved place by them. */
export function widgetLink(place: Place | null): string {
  if (!place) return APP_LINK;
  const name = [...place.name].slice(0, MAX_NAME_LENGTH).join('');
  const query = new URLSearchParams({ lat: digits(place.lat), lon: digits(place.lon), name });
  if (place.elevationM !== undefined) query.set('elevation', digits(place.elevationM));
  return `${APP_LINK}?${query}`;
}
