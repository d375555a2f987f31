// Loaded with --import. tsx itself serves only the main thread, and the server draws tiles in another.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) (await import('tsx/esm/api')).register();
