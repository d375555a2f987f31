import type { Language } from '@windchill/core/languages';
import { labelsIn, type LabelSources } from '@windchill/core/places/labels';
import type { Coordinates, Place } from '@windchill/core/places/place';
import { plainPlace } from '@windchill/core/places/place-schema';
import { languageOf } from '@windchill/core/user/settings';
import {
  type SaveRefusal,
  saveRefusal,
  type UserData,
  withElevation,
  withListedHeight,
  withoutPlace,
  withPlaceBack,
  withPlaceMoved,
  withViewed,
} from '@windchill/core/user/user-data';
import pLimit from 'p-limit';

import type { UserStore } from './user-store';
import type { Ports } from '../../ports';
import type { Clock } from '../clock';
import type { WeatherStore } from '../forecasts/weather-store';

export type SaveOutcome = 'saved' | 'notStored' | SaveRefusal;

export interface PlaceStore {
  /** A point need not wait for its name, here or in `save`: `relabel` adds it. */
  view(place: Place): void;
  /** Views a row of the gazetteer. */
  viewListed(place: Place): void;
  /** Grows with every place opened, so that slow work can tell whether it was overtaken. */
  viewCount(): number;
  save(place: Place): Promise<SaveOutcome>;
  /** Gives the names of the routines that were at that place, and the function that undoes it. */
  remove(id: string): { routines: string[]; undo(): Promise<SaveOutcome> };
  rename(id: string, name: string): Promise<boolean>;
  move(id: string, toIndex: number): void;
  setElevation(point: Coordinates, elevationM: number | undefined): Promise<boolean>;
  /** Names the points that go by their coordinates, and puts every label that nobody typed in the app's language. */
  relabel(words: LabelSources['words']): Promise<void>;
  clearRecent(): void;
  /** Also forgets the viewed places and the cache, which leaves the widget with no place. */
  removeAll(): Promise<boolean>;
}

export function createPlaceStore(
  ports: Ports,
  user: UserStore,
  weather: WeatherStore,
  clock: Clock,
): PlaceStore {
  const data = (): UserData => user.current().data;
  const language = (): Language => languageOf(data().settings.language, ports.device.locale());
  const inTurn = pLimit(1);
  let viewCount = 0;

  /** A place with a country and no mark has just come from the gazetteer, in the app's language. */
  function toKeep(place: Place): Place {
    return {
      ...plainPlace(place),
      labelLanguage: place.labelLanguage ?? (place.country ? language() : undefined),
    };
  }

  function view(place: Place, also?: Partial<UserData>): void {
    viewCount += 1;
    void user.change({ ...withViewed(data(), toKeep(place)), ...also });
  }

  async function add(point: Coordinates, change: () => Partial<UserData>): Promise<SaveOutcome> {
    if (user.current().status !== 'ready') return 'notStored';
    return saveRefusal(data().saved, point) ?? ((await user.change(change())) ? 'saved' : 'notStored');
  }

  function save(place: Place): Promise<SaveOutcome> {
    const createdAt = new Date(clock.now()).toISOString();
    return add(place, () => ({
      saved: [...data().saved, { id: ports.newId(), ...toKeep(place), createdAt }],
    }));
  }

  async function relabel(words: LabelSources['words']): Promise<void> {
    const wanted = language();
    const relabelled = new Map<Place, Partial<Place>>();
    for (const place of new Set([data().lastViewed, ...data().saved, ...data().recent])) {
      if (!place || place.labelLanguage === wanted) continue;
      const labels = await labelsIn(place, wanted, { ...ports.places, words });
      if (labels.labelLanguage || labels.name !== place.name) relabelled.set(place, labels);
    }
    // By identity: a place that was changed meanwhile waits for the next turn.
    const { saved, recent, lastViewed } = data();
    const fresh = <T extends Place>(place: T): T =>
      relabelled.has(place) ? { ...place, ...relabelled.get(place) } : place;
    const change = {
      ...(saved.some((place) => relabelled.has(place)) && { saved: saved.map(fresh) }),
      ...(recent.some((place) => relabelled.has(place)) && { recent: recent.map(fresh) }),
      ...(lastViewed && relabelled.has(lastViewed) && { lastViewed: fresh(lastViewed) }),
    };
    if (Object.keys(change).length > 0) await user.change(change, { derived: true });
  }

  return {
    view: (place) => view(place),
    viewListed: (place) => view(place, withListedHeight(data(), place)),
    viewCount: () => viewCount,
    save,
    remove(id) {
      const before = data();
      const place = before.saved.find((each) => each.id === id);
      void user.change(withoutPlace(before, id));
      return {
        routines: before.routines.filter(({ placeId }) => placeId === id).map(({ name }) => name),
        undo: async () => (place ? add(place, () => withPlaceBack(data(), before, place)) : 'notStored'),
      };
    },
    rename: (id, name) =>
      user.change({
        saved: data().saved.map((place) =>
          place.id === id && place.name !== name ? { ...place, name, nameTyped: true } : place,
        ),
      }),
    move: (id, toIndex) => void user.change(withPlaceMoved(data(), id, toIndex)),
    setElevation: (point, elevationM) => user.change(withElevation(data(), point, elevationM)),
    relabel: (words) => inTurn(relabel, words),
    clearRecent: () => void user.change({ recent: [] }),
    removeAll() {
      const settings = { ...data().settings, widgetSource: { type: 'last' } as const };
      // Left on, they would start again for whichever place is opened next.
      const routines = data().routines.map(({ notify: _, ...routine }) => routine);
      const removal = user.change(
        { saved: [], lastViewed: null, recent: [], settings, routines },
        { clearCache: true },
      );
      weather.forget();
      ports.files.discardCopies();
      return removal;
    },
  };
}
