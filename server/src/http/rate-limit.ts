import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './errors';

export interface Client {
  address: string;
  /** Counts one request that starts a provider call, and throws once there were too many. */
  charge: () => Promise<void>;
}

export class RateLimitError extends ApiError {
  constructor(retryAfterS: number) {
    super(429, 'rate_limited', 'Too many new places in one minute.', retryAfterS);
  }
}

/** Counts in this process and never in Redis, so that client addresses stay in memory. 0 is no limit. */
export async function limitClients(
  app: FastifyInstance,
  perMinute: number,
): Promise<(request: FastifyRequest) => Client> {
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: 60_000,
    // Some gateways forward the client's port too, which changes with every connection.
    keyGenerator: ({ ip }) => normalizeIP(ip.replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2')),
    cache: 50_000,
    allowList: () => perMinute === 0,
  });
  const count = app.createRateLimit();
  return (request) => ({
    address: request.ip,
    async charge() {
      const limit = await count(request);
      if (!limit.isAllowed && limit.isExceeded) throw new RateLimitError(limit.ttlInSeconds);
    },
  });
}
