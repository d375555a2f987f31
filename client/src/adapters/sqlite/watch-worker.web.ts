import { NotLoadedError } from '../../ports';

/**
 * Runs `open`, and rejects if the script of the next worker to start cannot be downloaded. expo-sqlite neither listens
 * for that nor hands its worker out, so it would wait for ever. A deadline could not tell it from a slow link.
 */
export function watchingWorker<T>(open: () => Promise<T>): Promise<T> {
  const original = Worker;
  const restore = (): void => void (globalThis.Worker = original);
  return new Promise<T>((resolve, reject) => {
    globalThis.Worker = new Proxy(original, {
      construct(_, args: ConstructorParameters<typeof Worker>) {
        restore();
        const worker = new original(...args);
        // An error with a message comes from a script that did arrive.
        worker.addEventListener('error', ({ message }) => message || reject(new NotLoadedError()));
        return worker;
      },
    });
    open().then(resolve, reject);
  }).finally(restore);
}
