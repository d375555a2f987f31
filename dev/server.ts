import { fileURLToPath } from 'node:url';

import { buildApp } from '@windchill/server/app';
import { serve } from '@windchill/server/serve';

import { createSampleAlerts } from './sample-alerts';
import { createSampleLayer } from './sample-layer';
import { createSampleStations } from './sample-stations';
import { createSampleWeather } from './sample-weather';

// Only the address is taken from the environment. Samples cost nothing, so there is no rate limit.
const { HOST, PORT, EXPO_PUBLIC_TILES_URL } = process.env;

await serve({ HOST, PORT, RATE_LIMIT_PER_MINUTE: '0' }, (config, log) =>
  buildApp({
    config,
    log,
    now: Date.now,
    webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
    tilesUrl: EXPO_PUBLIC_TILES_URL,
    weatherProviders: [createSampleWeather(Date.now)],
    alertAgencies: [createSampleAlerts(Date.now)],
    stations: createSampleStations(Date.now),
    gridModel: createSampleLayer(),
  }),
);
