import type { Settings } from './settings';
import {
  type Coordinates,
  isSamePlace,
  MAX_SAVED_PLACES,
  type Place,
  type SavedPlace,
} from '../places/place';
import { MILDEST_HOUR, type PlanChoices } from '../plan/choices';

/** Everything a person has chosen. Unlike a forecast, none of it can be fetched again. */
export interface UserData extends PlanChoices {
  settings: Settings;
  saved: SavedPlace[];
  lastViewed: Place | null;
}

export function emptyUserData(settings: Settings): UserData {
  return { settings, saved: [], lastViewed: null, limit: null, routines: [], windowSearch: MILDEST_HOUR };
}

export function isAt(place: Coordinates, point: Coordinates): boolean {
  return place.lat === point.lat && place.lon === point.lon;
}

/** The last viewed place, under its saved name if it has one. */
export function viewedPlace({ saved, lastViewed }: UserData): Place | null {
  return lastViewed && (saved.find((place) => isAt(place, lastViewed)) ?? lastViewed);
}

function isWidgetSource({ widgetSource }: Settings, id: string): boolean {
  return widgetSource.type === 'saved' && widgetSource.placeId === id;
}

export function widgetPlace(data: UserData): Place | null {
  return data.saved.find(({ id }) => isWidgetSource(data.settings, id)) ?? viewedPlace(data);
}

export type SaveRefusal = 'duplicate' | 'full';

export function saveRefusal(saved: readonly SavedPlace[], point: Coordinates): SaveRefusal | null {
  if (saved.some((place) => isSamePlace(place, point))) return 'duplicate';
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
