import { fileURLToPath } from 'node:url';

import { buildLiveApp } from './live-app';
import { serve } from './serve';

await serve(process.env, (config, log) =>
  buildLiveApp({
    config,
    log,
    now: Date.now,
    webRoot: fileURLToPath(new URL('web', import.meta.url)),
    // The build replaces this expression with the value that the web app was built with.
    tilesUrl: process.env.EXPO_PUBLIC_TILES_URL,
  }),
);
