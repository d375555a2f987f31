import { useQuery } from '@tanstack/react-query';
import type { UserData } from '@windchill/core/user/user-data';

import { useStore } from '../store-context';
import type { UserState } from './user-store';

/** A part of what the person has stored. Screens are drawn only once that has loaded. */
export function useUserData<T>(select: (data: UserData) => T): T {
  const { user } = useStore();
  return useQuery({ ...user.query, initialData: user.current, select: ({ data }) => select(data) }).data as T;
}

/** Undefined while loading. */
export function useStorageStatus(): UserState['status'] | undefined {
  return useQuery({ ...useStore().user.query, select: ({ status }) => status }).data;
}
