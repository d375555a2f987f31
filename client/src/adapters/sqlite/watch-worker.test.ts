import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { watchingWorker } from './watch-worker.web';
import { NotLoadedError } from '../../ports';

class SilentWorker extends EventTarget {}

beforeEach(() => void vi.stubGlobal('Worker', SilentWorker));
afterEach(() => void vi.unstubAllGlobals());

/** Like expo-sqlite, starts its worker after a pause and then hears only messages. */
function openHearing(...events: Event[]): Promise<string> {
  return watchingWorker(async () => {
    await Promise.resolve();
    const worker = new Worker('worker.js');
    expect(Worker).toBe(SilentWorker);
    setTimeout(() => events.forEach((event) => worker.dispatchEvent(event)));
    return new Promise((resolve) => worker.addEventListener('message', () => resolve('opened')));
  });
}

test("storage whose worker's script fails to download counts as not loaded", async () => {
  await expect(openHearing(new Event('error'))).rejects.toThrow(NotLoadedError);
});

test('an error in a script that did arrive leaves the opening to go on', async () => {
  const thrown = Object.assign(new Event('error'), { message: 'Uncaught TypeError' });
  await expect(openHearing(thrown, new Event('message'))).resolves.toBe('opened');
});

test('a failure before any worker starts is passed on, and later workers are left alone', async () => {
  await expect(watchingWorker(() => Promise.reject(new Error('No storage')))).rejects.toThrow('No storage');
  expect(Worker).toBe(SilentWorker);
});
