import type { Queue } from './storage';
import { watchingWorker } from './watch-worker.web';
import { NotLoadedError, OpenElsewhereError } from '../../ports';

const NAME = 'stored-data';
const HANDED_OVER = 'handed-over';
const ERASE = 'erase';
const RELOADS = 'reloads';
const MAX_RELOADS = 6;
const BACK_OFF_MS = 500;
const WAIT_MS = 8_000;
const ASK_EVERY_MS = 250;

const untilUnload = new Promise<never>(() => undefined);
let tried = false;
let erased = false;

/** SQLite's worker holds its files for as long as the page lives, so only a reload lets go or tries again. */
function reloadWith(key: string, value: string): Promise<never> {
  sessionStorage.setItem(key, value);
  location.reload();
  return untilUnload;
}

function takeNote(key: string): string | null {
  const value = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return value;
}

async function takeOver(queue: Queue): Promise<void> {
  const tabs = new BroadcastChannel(NAME);
  // Asked again and again, because the holder may itself be only just starting.
  const asking = setInterval(() => tabs.postMessage('hand over'), ASK_EVERY_MS);
  tabs.postMessage('hand over');
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(NAME, { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return untilUnload;
      })
      .catch(() => reject(new OpenElsewhereError()));
  }).finally(() => clearInterval(asking));
  tabs.onmessage = async () => {
    const { pending } = await navigator.locks.query();
    if (pending?.some(({ name }) => name === NAME)) await queue(() => reloadWith(HANDED_OVER, 'yes'));
  };
}

/** Only SQLite uses this file system. All of it goes, because its pool of files may be what is broken. */
async function removeFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
  erased = true;
}

/** The next page does it, before SQLite's worker has the files. Twice in a row would not help, and could loop. */
export async function eraseAsOnlyUser(): Promise<void> {
  if (erased) throw new Error('Storage fails even when it is empty');
  await reloadWith(ERASE, 'yes');
}

/** One tab at a time can open a database. The newest takes over, and the one before it steps aside. */
export async function openAsOnlyUser<T>(open: () => Promise<T>, queue: Queue): Promise<T> {
  // A fresh page also picks up any release that the other tab has moved to.
  if (tried) return reloadWith(RELOADS, '0');
  tried = true;
  if (takeNote(HANDED_OVER)) throw new OpenElsewhereError();
  const erasing = takeNote(ERASE);
  await takeOver(queue);
  const reloads = Number(takeNote(RELOADS));
  try {
    if (erasing) await removeFiles();
    return await watchingWorker(open);
  } catch (error) {
    if (/wasm|WebAssembly/.test(String(error))) throw new NotLoadedError();
    // A closed page's worker can outlive its lock by seconds, if it was busy.
    if (!String(error).includes('NoModificationAllowedError') || reloads >= MAX_RELOADS) throw error;
    await new Promise((resolve) => setTimeout(resolve, reloads * BACK_OFF_MS));
    if (erasing) sessionStorage.setItem(ERASE, erasing);
    return reloadWith(RELOADS, String(reloads + 1));
  }
}
