import type { UserData } from '@windchill/core/user/user-data';

import type { Storage } from '../../ports';

const UNWRITTEN = 'unwritten';

const unwritten = (): Partial<UserData> | null => JSON.parse(localStorage.getItem(UNWRITTEN) ?? 'null');
const dropUnwritten = (): void => localStorage.removeItem(UNWRITTEN);

async function hasNoFiles(): Promise<boolean | undefined> {
  return (await (await navigator.storage.getDirectory()).keys().next()).done;
}

/**
 * SQLite takes seconds to arrive on a weak signal, and a first visit has nothing to read, so it is answered at once.
 * Until the database has them, changes are also kept in `localStorage`, where the next page finds them.
 */
export function withHeadStart(storage: Storage, isFirstVisit: boolean): Storage {
  let mayBeNew = isFirstVisit;
  /** Only while a new database is on its way. */
  let opening: Promise<unknown> | undefined;
  let earlyWrites = 0;

  async function readWithUnwritten(): Promise<Partial<UserData>> {
    const stored = await storage.read();
    const change = unwritten();
    if (!change) return stored;
    await storage.write(change).finally(dropUnwritten);
    return storage.read();
  }

  const onceOpen = (write: () => Promise<void>): Promise<void> => opening?.then(write) ?? write();

  const { cache, deviceState } = storage;
  return {
    async read(onLateFailure) {
      const isNew = mayBeNew && (await hasNoFiles());
      mayBeNew = false;
      if (!isNew) return readWithUnwritten();
      opening = storage.read();
      void opening.catch(onLateFailure).finally(() => (opening = undefined));
      return {};
    },
    async write(change, options) {
      if (!opening) return storage.write(change, options);
      localStorage.setItem(UNWRITTEN, JSON.stringify({ ...unwritten(), ...change }));
      const turn = (earlyWrites += 1);
      await onceOpen(() =>
        storage.write(change, options).finally(() => turn === earlyWrites && dropUnwritten()),
      );
    },
    async erase() {
      dropUnwritten();
      await storage.erase();
    },
    deviceState: {
      get: async (name) => (opening ? undefined : deviceState.get(name)),
      set: (name, value) => onceOpen(() => deviceState.set(name, value)),
    },
    cache: {
      getItem: async (key) => (opening ? undefined : cache.getItem(key)),
      list: async () => (opening ? [] : cache.list()),
      setItem: (key, response) => onceOpen(() => cache.setItem(key, response)),
      removeItem: (key) => onceOpen(() => cache.removeItem(key)),
    },
  };
}
