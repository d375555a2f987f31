import type { QueryClient } from '@tanstack/react-query';
import { defaultSettings } from '@windchill/core/user/settings';
import { emptyUserData, type UserData } from '@windchill/core/user/user-data';

import { OpenElsewhereError, type Ports } from '../../ports';

export interface UserState {
  /** `detached`: the person goes on without their unreadable data, which is left untouched. */
  status: 'ready' | 'elsewhere' | 'unreadable' | 'detached';
  data: UserData;
}

export interface UserStore {
  query: { queryKey: string[]; queryFn: () => Promise<UserState>; staleTime: number };
  load(): Promise<UserState>;
  current(): UserState;
  /** Shows the change at once, and takes it back if it cannot be stored. Resolves to whether it stands. */
  change(change: Partial<UserData>, options?: { clearCache?: boolean }): Promise<boolean>;
  detach(): void;
  reportWriteFailure(): void;
  onWriteFailure(listener: () => void): () => void;
}

export function createUserStore(client: QueryClient, { storage, device }: Ports): UserStore {
  const blank = emptyUserData(defaultSettings(device.locale()));
  const failureListeners = new Set<() => void>();
  let settled = blank;
  let pendingWrites = 0;

  async function read(): Promise<UserState> {
    try {
      settled = { ...blank, ...(await storage.read()) };
      return { status: 'ready', data: settled };
    } catch (error) {
      return { status: error instanceof OpenElsewhereError ? 'elsewhere' : 'unreadable', data: blank };
    }
  }

  const query = { queryKey: ['user'], queryFn: read, staleTime: Infinity };
  const current = (): UserState =>
    client.getQueryData(query.queryKey) ?? { status: 'unreadable', data: blank };
  const show = (state: Partial<UserState>): void => {
    client.setQueryData(query.queryKey, { ...current(), ...state });
  };

  const reportWriteFailure = (): void => failureListeners.forEach((listener) => listener());

  return {
    query,
    current,
    load: () => client.fetchQuery(query),
    async change(change, options) {
      show({ data: { ...current().data, ...change } });
      if (current().status !== 'ready') return true;
      pendingWrites += 1;
      try {
        await storage.write(change, options);
        settled = { ...settled, ...change };
        return true;
      } catch {
        // A full disk must not keep anyone from looking at a place.
        if (change.lastViewed) settled = { ...settled, lastViewed: change.lastViewed };
        reportWriteFailure();
        return false;
      } finally {
        pendingWrites -= 1;
        if (pendingWrites === 0) show({ data: settled });
      }
    },
    detach: () => show({ status: 'detached' }),
    reportWriteFailure,
    onWriteFailure(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
  };
}
