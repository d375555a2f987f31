import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Queue } from './storage';

/** A phone runs one copy of the app, which has its files to itself. */
export function openAsOnlyUser<T>(open: () => Promise<T>, _queue: Queue): Promise<T> {
  return open();
}

export async function eraseAsOnlyUser(file: string, opened: SQLiteDatabase | undefined): Promise<void> {
  await opened?.closeAsync();
  await deleteDatabaseAsync(file);
}
