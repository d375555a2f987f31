import type { Page } from '@playwright/test';

import { expect } from './app';

/** Overwrites the later part of each of SQLite's files, from a page that does not hold them. */
export async function damageFiles(page: Page) {
  await page.goto('/health');
  await expect(() =>
    page.evaluate(async () => {
      for await (const folder of (await navigator.storage.getDirectory()).values()) {
        for await (const entry of (folder as FileSystemDirectoryHandle).values()) {
          const file = entry as FileSystemFileHandle;
          const { size } = await file.getFile();
          const writer = await file.createWritable({ keepExistingData: true });
          await writer.write({ type: 'write', position: 4_096, data: new Uint8Array(size - 4_096).fill(7) });
          await writer.close();
        }
      }
    }),
  ).toPass();
}
