import type { Backup } from './backup';
import type { Settings } from './settings';
import { savedAt, type UserData } from './user-data';
import { MAX_SAVED_PLACES, type SavedPlace } from '../places/place';
import { plainPlace } from '../places/place-schema';
import { type Limit, MAX_ROUTINES, type Routine } from '../plan/choices';

/** What becomes of a backup's places, or of its routines. */
export interface Sorted<Item> {
  added: Item[];
  /** The device has these, perhaps changed since, and keeps its own. */
  present: Item[];
  noRoom: Item[];
}

export interface Merge {
  places: Sorted<SavedPlace>;
  routines: Sorted<Routine>;
  /** The backup's limit, where the device has none. */
  limit: Limit | null;
  /** Only adds. */
  additions: Partial<UserData>;
  /** These would replace the device's own, so the person chooses. Null where they are the same. */
  preferences: Pick<UserData, 'settings' | 'windowSearch'> | null;
}

interface Shelf<Item> {
  held: readonly Item[];
  room: number;
  twinOf(item: Item, held: readonly Item[]): Item | undefined;
}

/** Also gives the id that each item has on the device afterwards. */
function sortOut<Item extends { id: string }>(
  items: readonly Item[],
  { held, room, twinOf }: Shelf<Item>,
  newId: () => string,
): [Sorted<Item>, Map<string, string>] {
  const sorted: Sorted<Item> = { added: [], present: [], noRoom: [] };
  const ids = new Map<string, string>();
  const all = [...held];
  for (const item of items) {
    let kept = twinOf(item, all);
    if (kept) sorted.present.push(item);
    else if (all.length >= room) sorted.noRoom.push(item);
    else {
      kept = all.some(({ id }) => id === item.id) ? { ...item, id: newId() } : item;
      sorted.added.push(kept);
      all.push(kept);
    }
    if (kept && !ids.has(item.id)) ids.set(item.id, kept.id);
  }
  return [sorted, ids];
}

function isSameRoutine(a: Routine, b: Routine): boolean {
  const essence = ({ name, weekdays, startMin, endMin, placeId }: Routine): string =>
    JSON.stringify([name, [...weekdays].sort(), startMin, endMin, placeId]);
  return a.id === b.id || essence(a) === essence(b);
}

function differ<Fields extends object>(a: Fields, b: Fields): boolean {
  return (Object.keys(a) as (keyof Fields)[]).some(
    (key) => JSON.stringify(a[key]) !== JSON.stringify(b[key]),
  );
}

/** Adds what the device lacks. Nothing on it is deleted or changed, and importing twice adds nothing more. */
export function mergeBackup(data: UserData, backup: Backup, newId: () => string): Merge {
  const [places, placeIds] = sortOut<SavedPlace>(
    backup.places,
    { held: data.saved, room: MAX_SAVED_PLACES, twinOf: (place, held) => savedAt(held, place) },
    newId,
  );
  const [routines] = sortOut<Routine>(
    backup.routines.map((routine) =>
      routine.placeId ? { ...routine, placeId: placeIds.get(routine.placeId) ?? routine.placeId } : routine,
    ),
    {
      held: data.routines,
      room: MAX_ROUTINES,
      twinOf: (routine, held) => held.find((each) => isSameRoutine(each, routine)),
    },
    newId,
  );

  const source = backup.settings.widgetSource;
  const placeId = source.type === 'saved' && placeIds.get(source.placeId);
  const settings: Settings = {
    ...backup.settings,
    widgetSource: placeId ? { type: 'saved', placeId } : { type: 'last' },
  };
  const { windowSearch } = backup;
  const [first] = places.added;
  return {
    places,
    routines,
    limit: data.limit ? null : backup.limit,
    additions: {
      saved: [...data.saved, ...places.added],
      routines: [...data.routines, ...routines.added],
      limit: data.limit ?? backup.limit,
      // Plan and the widget need a viewed place.
      ...(!data.lastViewed && first && { lastViewed: plainPlace(first) }),
    },
    preferences:
      differ(settings, data.settings) || differ(windowSearch, data.windowSearch)
        ? { settings, windowSearch }
        : null,
  };
}
