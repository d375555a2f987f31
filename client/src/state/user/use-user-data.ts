import { nameAmong, type Place } from '@windchill/core/places/place';
import type { UserData } from '@windchill/core/user/user-data';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { shallow } from 'zustand/vanilla/shallow';

import { useStore } from '../store-context';
import type { UserState } from './user-store';

/** A part of what the person has stored. Screens are drawn only once that has loaded. */
export function useUserData<T>(select: (data: UserData) => T): T {
  return useStoreWithEqualityFn(useStore().user.state, ({ data }) => select(data), shallow);
}

export function useStorageStatus(): UserState['status'] {
  return useStoreWithEqualityFn(useStore().user.state, ({ status }) => status);
}

/** A saved place's name, with its region where it has a namesake. */
export function useDistinctName(place: Place): string {
  return useUserData(({ saved }) => nameAmong(saved, place));
}
