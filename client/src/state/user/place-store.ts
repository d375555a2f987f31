import type { QueryClient } from '@tanstack/react-query';
import type { Coordinates, NearbyTown, Place } from '@windchill/core/places/place';
import { languageOf } from '@windchill/core/user/settings';
import {
  isAt,
  type SaveRefusal,
  saveRefusal,
  type UserData,
  withoutPlace,
  withPlaceBack,
  withPlaceMoved,
} from '@windchill/core/user/user-data';

import type { UserStore } from './user-store';
import type { Ports } from '../../ports';
import { ANSWERS } from '../forecasts/answer-cache';

/** Puts a point into words, given the town nearest to it. */
export type PointNamer = (point: Coordinates, town: NearbyTown | null) => Place;

export type SaveOutcome = 'saved' | 'notStored' | SaveRefusal;

export interface PlaceStore {
  view(place: Place): void;
  /** Opens a point at once under its coordinates, and names it when the gazetteer has answered. */
  viewPoint(point: Coordinates, namer: PointNamer): void;
  /** Grows with every place opened, so that slow work can tell whether it was overtaken. */
  viewCount(): number;
  /** Null also where the gazetteer cannot be had: coordinates then serve as the name. */
  nearestTown(point: Coordinates): Promise<NearbyTown | null>;
  save(place: Place): Promise<SaveOutcome>;
  /** Saves a point at once, and names it like `viewPoint`. */
  savePoint(point: Coordinates, namer: PointNamer): Promise<SaveOutcome>;
  /** Gives the function that undoes it. */
  remove(id: string): () => Promise<SaveOutcome>;
  rename(id: string, name: string): Promise<boolean>;
  move(id: string, toIndex: number): void;
  /** Also forgets the last viewed place and the cache, which leaves the widget with no place. */
  removeAll(): Promise<boolean>;
}

export function createPlaceStore(client: QueryClient, ports: Ports, user: UserStore): PlaceStore {
  const data = (): UserData => user.current().data;
  let viewCount = 0;

  function view({ name, region, country, lat, lon, timezone }: Place): void {
    viewCount += 1;
    void user.change({ lastViewed: { name, region, country, lat, lon, timezone } });
  }

  function nearestTown(point: Coordinates): Promise<NearbyTown | null> {
    return ports.places
      .nearest(point, languageOf(data().settings.language, ports.device.locale()))
      .catch(() => null);
  }

  async function add(point: Coordinates, change: () => Partial<UserData>): Promise<SaveOutcome> {
    if (user.current().status !== 'ready') return 'notStored';
    return saveRefusal(data().saved, point) ?? ((await user.change(change())) ? 'saved' : 'notStored');
  }

  function save({ name, region, country, lat, lon, timezone }: Place): Promise<SaveOutcome> {
    const createdAt = new Date().toISOString();
    return add({ lat, lon }, () => ({
      saved: [...data().saved, { id: ports.newId(), name, region, country, lat, lon, timezone, createdAt }],
    }));
  }

  /** Gives the point under its coordinates, and renames it wherever it stands when the gazetteer has answered. */
  function namedLater(point: Coordinates, namer: PointNamer): Place {
    const bare = namer(point, null);
    void nearestTown(point).then((town) => {
      const { saved, lastViewed } = data();
      const named = <T extends Place>(place: T): T =>
        isAt(place, bare) && place.name === bare.name ? { ...place, ...namer(point, town) } : place;
      if (town) void user.change({ saved: saved.map(named), lastViewed: lastViewed && named(lastViewed) });
    });
    return bare;
  }

  return {
    view,
    viewPoint: (point, namer) => view(namedLater(point, namer)),
    viewCount: () => viewCount,
    nearestTown,
    save,
    savePoint: (point, namer) => save(namedLater(point, namer)),
    remove(id) {
      const before = data();
      const place = before.saved.find((each) => each.id === id);
      void user.change(withoutPlace(before, id));
      return async () => (place ? add(place, () => withPlaceBack(data(), before, place)) : 'notStored');
    },
    rename: (id, name) =>
      user.change({ saved: data().saved.map((place) => (place.id === id ? { ...place, name } : place)) }),
    move: (id, toIndex) => void user.change(withPlaceMoved(data(), id, toIndex)),
    removeAll() {
      const settings = { ...data().settings, widgetSource: { type: 'last' } as const };
      const removal = user.change({ saved: [], lastViewed: null, settings }, { clearCache: true });
      client.removeQueries({ queryKey: [ANSWERS] });
      return removal;
    },
  };
}
