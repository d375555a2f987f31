import { round } from '../exposure/units';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Place extends Coordinates {
  name: string;
  region?: string;
  country?: string;
  /** Unknown for a point until a forecast has told it. */
  timezone?: string;
}

export interface SavedPlace extends Place {
  id: string;
  createdAt: string;
}

/** A row of the gazetteer. */
export interface Town extends Place {
  id: number;
  countryCode: string;
  /** The nearest larger town, given only where another row has the same name, region and country. */
  near?: string;
}

export interface NearbyTown extends Town {
  distanceKm: number;
}

export const MAX_SAVED_PLACES = 50;
export const MAX_NAME_LENGTH = 60;
/** A point this close to a town takes its name. */
export const IN_TOWN_KM = 5;
/** A point farther than this from any town goes by its coordinates. */
export const NEAR_TOWN_KM = 50;

const SAME_PLACE_DEG = 0.01;
const EARTH_RADIUS_KM = 6371;

/** Brings a longitude from a map that has scrolled around the world back to ±180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Two decimals, about a kilometre: all that ever leaves the device. */
export function coarsen({ lat, lon }: Coordinates): Coordinates {
  return { lat: round(lat, 2), lon: round(wrapLongitude(lon), 2) };
}

/** Points with one key share one forecast. */
export function placeKey(point: Coordinates): string {
  const { lat, lon } = coarsen(point);
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

export function isSamePlace(a: Coordinates, b: Coordinates): boolean {
  const apartDeg = Math.max(Math.abs(a.lat - b.lat), Math.abs(wrapLongitude(a.lon - b.lon)));
  return round(apartDeg, 8) <= SAME_PLACE_DEG;
}

export function distanceKm(a: Coordinates, b: Coordinates): number {
  const rad = Math.PI / 180;
  const haversine =
    Math.sin(((b.lat - a.lat) * rad) / 2) ** 2 +
    Math.cos(a.lat * rad) * Math.cos(b.lat * rad) * Math.sin(((b.lon - a.lon) * rad) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export type NameCheck = { kind: 'ok'; name: string } | { kind: 'empty' } | { kind: 'tooLong' };

/** A name is any one line of text. Length counts code points, so that an emoji is not two characters. */
export function checkName(text: string): NameCheck {
  const name = text.replace(/[\s\0]+/g, ' ').trim();
  if (name === '') return { kind: 'empty' };
  return [...name].length > MAX_NAME_LENGTH ? { kind: 'tooLong' } : { kind: 'ok', name };
}
