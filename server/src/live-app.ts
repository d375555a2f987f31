import type { FastifyInstance } from 'fastify';

import { createEccc } from './alerts/eccc';
import { createNws } from './alerts/nws';
import { type AppSettings, buildApp } from './app';
import { connectSharedCache } from './cache/shared-cache';
import { dailyLimitOf } from './config';
import { createGfs } from './layer/gfs';
import { createAirports } from './observations/airports';
import { createMetarFiles } from './observations/metar-files';
import { userAgentFor } from './upstream/request';
import { createMetNorway } from './weather/met-norway';
import { createOpenMeteo } from './weather/open-meteo';

/** The app with the real providers and Redis, at the addresses in the settings. */
export async function buildLiveApp(settings: AppSettings): Promise<FastifyInstance> {
  const { config, log, now } = settings;
  const shared = config.REDIS_URL ? await connectSharedCache(config.REDIS_URL, log) : undefined;
  if (shared && !config.RATE_LIMIT_SECRET && dailyLimitOf(config) > 0)
    log.warn('Each server counts RATE_LIMIT_PER_DAY alone. Give all the same RATE_LIMIT_SECRET to share it.');
  const userAgent = userAgentFor(config.CONTACT);

  const weatherProviders = [
    createOpenMeteo({
      origin: config.OPEN_METEO_URL,
      apiKey: config.OPEN_METEO_API_KEY,
      freeQuota: config.OPEN_METEO_FREE_QUOTA,
      userAgent,
      now,
    }),
  ];
  if (config.CONTACT) {
    weatherProviders.push(createMetNorway({ origin: config.MET_NORWAY_URL, userAgent, now, shared, log }));
  } else {
    log.warn('MET Norway is off, so forecasts have no second provider. Set CONTACT to turn it on.');
  }
  const alertAgencies = [
    createNws({ origin: config.NWS_URL, userAgent, now, shared }),
    createEccc(config.ECCC_URL, userAgent),
  ];
  const gridModel = createGfs(config.GFS_URL, userAgent);
  const stations = createAirports(createMetarFiles(config.METAR_URL, userAgent), now, log);

  const app = await buildApp({ ...settings, weatherProviders, alertAgencies, stations, gridModel, shared });
  return app.addHook('onClose', async () => shared?.close());
}
