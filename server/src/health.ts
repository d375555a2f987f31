import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import type { SharedCache } from './cache/shared-cache';
import { type Guarded, type Upstream, UpstreamHealthSchema } from './upstream/guard';

export const HealthSchema = v.object({
  status: v.literal('ok'),
  redis: v.picklist(['off', 'connected', 'disconnected']),
  providers: v.array(UpstreamHealthSchema),
});

/** Always 200: a server whose providers are down still has a cache, and must stay in its load balancer. */
export function addHealthRoute(
  app: FastifyInstance,
  upstreams: readonly Guarded<Upstream>[],
  shared: SharedCache | undefined,
): void {
  app.get('/health', (_request, reply): v.InferOutput<typeof HealthSchema> => {
    reply.header('cache-control', 'no-store');
    return {
      status: 'ok',
      redis: shared?.state() ?? 'off',
      providers: upstreams.map(({ health }) => health()),
    };
  });
}
