import type { Settings } from './settings';
import {
  type Coordinates,
  distanceKm,
  isSamePlace,
  MAX_SAVED_PLACES,
  type Place,
  type SavedPlace,
} from '../places/place';
import { MILDEST_HOUR, type PlanChoices } from '../plan/choices';

const MAX_RECENT_PLACES = 8;

/** Everything a person has chosen. Unlike a forecast, none of it can be fetched again. */
export interface UserData extends PlanChoices {
  settings: Settings;
  saved: SavedPlace[];
  lastViewed: Place | null;
  /** The places viewed lately, newest first. */
  recent: Place[];
}

export function emptyUserData(settings: Settings): UserData {
  return {
    settings,
    saved: [],
    lastViewed: null,
    recent: [],
    limit: null,
    routines: [],
    windowSearch: MILDEST_HOUR,
  };
}

/** How many things the person has kept on purpose. */
export function ownItemCount({ saved, routines, limit }: UserData): number {
  return saved.length + routines.length + (limit ? 1 : 0);
}

export function isAt(place: Coordinates, point: Coordinates): boolean {
  return place.lat === point.lat && place.lon === point.lon;
}

/** The saved place that a point counts as. Between two, it is the nearer. */
export function savedAt(saved: readonly SavedPlace[], point: Coordinates): SavedPlace | undefined {
  return saved
    .filter((place) => isSamePlace(place, point))
    .sort((a, b) => distanceKm(a, point) - distanceKm(b, point))[0];
}

/** The saved place that it counts as, or itself. Its own height stands: a summit is colder than the hut below it. */
export function asSaved(saved: readonly SavedPlace[], place: Place): Place {
  const known = savedAt(saved, place) ?? place;
  const { elevationM = known.elevationM } = place;
  return elevationM === known.elevationM ? known : { ...known, elevationM };
}

export function viewedPlace({ saved, lastViewed }: UserData): Place | null {
  return lastViewed && asSaved(saved, lastViewed);
}

export function withViewed({ recent }: UserData, place: Place): Partial<UserData> {
  const earlier = recent.filter((each) => !isSamePlace(each, place));
  return { lastViewed: place, recent: [place, ...earlier].slice(0, MAX_RECENT_PLACES) };
}

/** A summit that was saved from the map has its name but no height, and would read milder in Saved than from Search. */
export function withListedHeight(
  { saved }: UserData,
  { name, elevationM, ...point }: Place,
): Partial<UserData> {
  const known = savedAt(saved, point);
  if (elevationM === undefined || known?.name !== name || known.elevationM !== undefined) return {};
  return { saved: saved.map((place) => (place === known ? { ...place, elevationM } : place)) };
}

/** Sets or clears a place's height wherever that place is kept. */
export function withElevation(
  { saved, recent, lastViewed }: UserData,
  point: Coordinates,
  elevationM: number | undefined,
): Partial<UserData> {
  const known = savedAt(saved, point);
  const viewed = (place: Place): Place => (isSamePlace(place, point) ? { ...place, elevationM } : place);
  return {
    saved: saved.map((place) => (place === known ? { ...place, elevationM } : place)),
    recent: recent.map(viewed),
    lastViewed: lastViewed && viewed(lastViewed),
  };
}

function isWidgetSource({ widgetSource }: Settings, id: string): boolean {
  return widgetSource.type === 'saved' && widgetSource.placeId === id;
}

export function widgetPlace(data: UserData): Place | null {
  return data.saved.find(({ id }) => isWidgetSource(data.settings, id)) ?? viewedPlace(data);
}

export type SaveRefusal = 'duplicate' | 'full';

export function saveRefusal(saved: readonly SavedPlace[], point: Coordinates): SaveRefusal | null {
  if (savedAt(saved, point)) return 'duplicate';
  return saved.length >= MAX_SAVED_PLACES ? 'full' : null;
}

export function withoutPlace({ saved, settings }: UserData, id: string): Partial<UserData> {
  return {
    saved: saved.filter((place) => place.id !== id),
    ...(isWidgetSource(settings, id) && { settings: { ...settings, widgetSource: { type: 'last' } } }),
  };
}

function inserted(saved: readonly SavedPlace[], place: SavedPlace, index: number): SavedPlace[] {
  const others = saved.filter(({ id }) => id !== place.id);
  return [...others.slice(0, index), place, ...others.slice(index)];
}

/** Undoes a deletion: the place returns to its position, and to the widget if it was there. */
export function withPlaceBack(data: UserData, before: UserData, place: SavedPlace): Partial<UserData> {
  const backOnWidget =
    isWidgetSource(before.settings, place.id) && data.settings.widgetSource.type === 'last';
  return {
    saved: inserted(data.saved, place, before.saved.indexOf(place)),
    ...(backOnWidget && { settings: { ...data.settings, widgetSource: before.settings.widgetSource } }),
  };
}

export function withPlaceMoved({ saved }: UserData, id: string, toIndex: number): Partial<UserData> {
  const place = saved.find((each) => each.id === id);
  return place ? { saved: inserted(saved, place, Math.max(0, toIndex)) } : {};
}
