import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import type { AlertAgency } from './alerts/agency';
import { addAlertsRoute } from './alerts/route';
import { createBudget } from './budget/budget';
import { createRefusals } from './budget/refusals';
import type { SharedCache } from './cache/shared-cache';
import type { Clock } from './clock';
import { type Config, dailyLimitOf } from './config';
import { addHealthRoute } from './health';
import { createErrorHandler } from './http/errors';
import { limitClients, watchForProxy } from './http/rate-limit';
import { COMMON_HEADERS } from './http/security-headers';
import { addWebApp } from './http/web-app';
import type { GridModel } from './layer/model';
import { addLayerRoutes } from './layer/route';
import type { StationNetwork } from './observations/network';
import { addObservationsRoute } from './observations/route';
import { addOpenApiRoute } from './openapi';
import { guard } from './upstream/guard';
import type { WeatherProvider } from './weather/provider';
import { addWeatherRoute } from './weather/route';

export interface AppSettings {
  config: Config;
  log: Logger;
  now: Clock;
  /** The absolute path of the built web app. Where it does not exist, only the API answers. */
  webRoot: string;
  /** Unset for the default tile host, empty for none. */
  tilesUrl?: string;
}

interface AppParts extends AppSettings {
  /** In the order in which they are tried. */
  weatherProviders: WeatherProvider[];
  alertAgencies: AlertAgency[];
  stations: StationNetwork;
  gridModel: GridModel;
  shared?: SharedCache;
}

const RECEIVE_WITHIN_MS = 10_000;

/** Node closes only the connections that are idle when the stop begins; the rest would stay kept alive. */
function closeConnectionsOnceIdle(app: FastifyInstance): void {
  let sweep: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
}

export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { config, log, now, shared } = parts;
  const handleError = createErrorHandler(log);
  const app = fastify({
    // Fastify's own `true` believes the whole forwarded chain, whose start any client can write.
    trustProxy: config.TRUST_PROXY === true ? (_address, hop) => hop === 0 : config.TRUST_PROXY,
    requestTimeout: RECEIVE_WITHIN_MS,
    http: { headersTimeout: RECEIVE_WITHIN_MS, connectionsCheckingInterval: 1000 },
    connectionTimeout: 30_000,
    bodyLimit: 1024,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  const checkForProxy = config.TRUST_PROXY ? undefined : watchForProxy(log);
  app.addHook('onRequest', (request, reply, done) => {
    checkForProxy?.(request);
    reply.headers(COMMON_HEADERS);
    done();
  });
  closeConnectionsOnceIdle(app);

  const providers = parts.weatherProviders.map((provider) => guard(provider, log));
  const agencies = parts.alertAgencies.map((agency) => guard(agency, log));
  const gridModel = guard(parts.gridModel, log);
  const refusals = createRefusals(log, now);
  const addressLimit = { perAddress: dailyLimitOf(config), secret: config.RATE_LIMIT_SECRET };
  const budget = createBudget({ now, shared }, addressLimit, refusals);
  const clientOf = await limitClients(app, config.RATE_LIMIT_PER_MINUTE, refusals);
  const relay = { now, shared, budget, clientOf };

  addWeatherRoute(app, providers, relay);
  addAlertsRoute(app, agencies, relay);
  addObservationsRoute(app, parts.stations, relay);
  addLayerRoutes(app, gridModel, parts);
  const upstreams = [...providers, ...agencies, ...parts.stations.upstreams, gridModel];
  addHealthRoute(app, upstreams, { shared, budget, refusals });
  addOpenApiRoute(app);
  await addWebApp(app, parts.webRoot, parts.tilesUrl);
  return app;
}
