import { defaultSettings, regionalSettings } from '@windchill/core/user/settings';
import { emptyUserData, type UserData } from '@windchill/core/user/user-data';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NotLoadedError, OpenElsewhereError, type Ports } from '../../ports';

export interface UserState {
  /** `detached`: the person goes on without their unreadable data, which is left untouched. */
  status: 'loading' | 'ready' | 'elsewhere' | 'notLoaded' | 'unreadable' | 'detached';
  data: UserData;
}

interface ChangeOptions {
  clearCache?: boolean;
  /** The app worked it out and can do so again, so it stands even if it cannot be stored. */
  derived?: boolean;
}

export interface UserStore {
  state: Omit<StoreApi<UserState>, 'setState'>;
  current(): UserState;
  subscribe: StoreApi<UserState>['subscribe'];
  /** Reads the stored data once. Never rejects. */
  load(): Promise<UserState>;
  /** Tries again to read what was out of reach. */
  reload(): Promise<UserState>;
  /** Shows the change at once, and takes it back if it cannot be stored. Resolves to whether it stands. */
  change(change: Partial<UserData>, options?: ChangeOptions): Promise<boolean>;
  detach(): void;
  /** Erases data that cannot be read. Resolves to whether storage then works. */
  startOver(): Promise<boolean>;
  reportWriteFailure(): void;
  onWriteFailure(listener: () => void): () => void;
}

function statusAfter(error: unknown): UserState['status'] {
  if (error instanceof NotLoadedError) return 'notLoaded';
  return error instanceof OpenElsewhereError ? 'elsewhere' : 'unreadable';
}

export function createUserStore({ storage, device }: Ports): UserStore {
  const blank = emptyUserData(defaultSettings(device.locale()));
  const state = createStore<UserState>(() => ({ status: 'loading', data: blank }));
  const { getState: current, setState: show } = state;
  const failureListeners = new Set<() => void>();
  let settled = blank;
  let hasSettings = false;
  let pendingWrites = 0;
  let reading: Promise<void> | undefined;

  async function read(): Promise<void> {
    try {
      const stored = await storage.read((error) => show({ status: statusAfter(error) }));
      hasSettings = stored.settings !== undefined;
      // Release 1.0.0 stored no settings until one was changed, and its users keep the defaults that they had.
      const used = stored.lastViewed || stored.saved?.length;
      settled = { ...blank, ...(used && { settings: regionalSettings(device.locale()) }), ...stored };
      show({ status: 'ready', data: settled });
    } catch (error) {
      show({ status: statusAfter(error), data: blank });
    }
  }

  function reload(): Promise<UserState> {
    reading ??= read().finally(() => (reading = undefined));
    return reading.then(current);
  }

  const reportWriteFailure = (): void => failureListeners.forEach((listener) => listener());

  return {
    state,
    current,
    subscribe: state.subscribe,
    load: async () => (current().status === 'loading' ? reload() : current()),
    reload,
    async change(change, options) {
      if (current().status === 'loading') await reload();
      show({ data: { ...current().data, ...change } });
      if (current().status !== 'ready') return true;
      pendingWrites += 1;
      try {
        await storage.write(hasSettings ? change : { settings: current().data.settings, ...change }, options);
        hasSettings = true;
        settled = { ...settled, ...change };
        return true;
      } catch {
        if (options?.derived) {
          settled = { ...settled, ...change };
          return true;
        }
        // A full disk must not keep anyone from looking at a place.
        if (change.lastViewed && !change.saved) settled = { ...settled, lastViewed: change.lastViewed };
        reportWriteFailure();
        return false;
      } finally {
        pendingWrites -= 1;
        if (pendingWrites === 0) show({ data: settled });
      }
    },
    detach: () => show({ status: 'detached' }),
    startOver: () =>
      storage
        .erase()
        .then(reload)
        .then(
          ({ status }) => status === 'ready',
          () => false,
        ),
    reportWriteFailure,
    onWriteFailure(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
  };
}
