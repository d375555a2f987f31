import type { PlaceKind } from './place-kind';
import { round } from '../exposure/units';
import type { Language } from '../languages';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** What a forecast is for. */
export interface Site extends Coordinates {
  /** Typed, or a summit's. Without it the provider takes the height of its terrain model. */
  elevationM?: number;
}

export interface Place extends Site {
  name: string;
  /** A typed name is final. Every other label follows the language. */
  nameTyped?: boolean;
  region?: string;
  country?: string;
  /** The language in which the gazetteer gave the labels. Unknown until it has. */
  labelLanguage?: Language;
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
  kind: PlaceKind;
  countryCode: string;
  /** The nearest larger town, given only where another row has the same name, region and country. */
  near?: string;
}

export interface NearbyTown extends Town {
  distanceKm: number;
}

export const MAX_SAVED_PLACES = 50;
export const MAX_NAME_LENGTH = 60;
export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 9_000;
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

/** To ten metres, as it leaves the device. */
export function coarseElevation(elevationM: number): number {
  return round(elevationM / 10) * 10;
}

export function coordinatesKey(point: Coordinates): string {
  const { lat, lon } = coarsen(point);
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

/** Sites with one key share one forecast. */
export function placeKey({ elevationM, ...point }: Site): string {
  return coordinatesKey(point) + (elevationM === undefined ? '' : `,${coarseElevation(elevationM)}m`);
}

/** The one rule for the star, the name, the map's sheet and the check for duplicates. */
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

/** They would also turn round the app's own words after the name. */
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
/** The last five are the Hangul fillers and the blank Braille pattern. */
const VISIBLE = /[^\s\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]/u;

/** One line of text, or empty where there is nothing to see. */
export function cleanName(text: string): string {
  const name = text
    .replace(DIRECTION_OVERRIDES, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return VISIBLE.test(name) ? name : '';
}

/** Length counts code points, so that an emoji is not two characters. */
export function checkName(text: string): NameCheck {
  const name = cleanName(text);
  if (name === '') return { kind: 'empty' };
  return [...name].length > MAX_NAME_LENGTH ? { kind: 'tooLong' } : { kind: 'ok', name };
}

/** "Portland, Maine" where another of these places has the same name. */
export function nameAmong(places: readonly Place[], { name, region, country }: Place): string {
  const area = region ?? country;
  return area && places.filter((other) => other.name === name).length > 1 ? `${name}, ${area}` : name;
}
