import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

import { RateLimitError } from './errors';
import type { Refusals } from '../budget/refusals';

export interface Client {
  address: string;
  /** Counts one request that starts a provider call, and throws once there were too many in a minute. */
  charge: () => Promise<void>;
}

/** Some gateways forward the client's port too, which changes with every connection. */
function addressOf({ ip }: FastifyRequest): string {
  return normalizeIP(ip.replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2'));
}

/** Counts minutes in this process and never in Redis, so that client addresses stay in memory. 0 is no limit. */
export async function limitClients(
  app: FastifyInstance,
  perMinute: number,
  refusals: Refusals,
): Promise<(request: FastifyRequest) => Client> {
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: 60_000,
    // By endpoint, so that a crowd that keeps asking a busy agency for alerts still gets its forecasts.
    keyGenerator: (request) => `${request.routeOptions.url} ${addressOf(request)}`,
    cache: 50_000,
    allowList: () => perMinute === 0,
  });
  const count = app.createRateLimit();
  return (request) => {
    const address = addressOf(request);
    return {
      address,
      async charge() {
        const limit = await count(request);
        if (limit.isAllowed || !limit.isExceeded) return;
        refusals.note('addressPerMinute');
        throw new RateLimitError('minute', limit.ttl);
      },
    };
  };
}

/** For a server without TRUST_PROXY: a check of each request, which warns at the first that was forwarded. */
export function watchForProxy(log: Logger): (request: FastifyRequest) => void {
  let warned = false;
  return ({ raw: { headers } }) => {
    if (warned || !(headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'])) return;
    warned = true;
    log.warn(
      'A request was forwarded, but TRUST_PROXY is off. Everyone behind that proxy shares the limits of one address.',
    );
  };
}
