import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { type Budget, QuotaHealthSchema } from './budget/budget';
import { RefusalCountsSchema, type Refusals } from './budget/refusals';
import type { SharedCache } from './cache/shared-cache';
import { type Guarded, type Upstream, UpstreamHealthSchema } from './upstream/guard';

export const HealthSchema = v.object({
  status: v.literal('ok'),
  redis: v.picklist(['off', 'connected', 'disconnected']),
  providers: v.array(UpstreamHealthSchema),
  budget: v.pipe(v.array(QuotaHealthSchema), v.description('One entry for each provider that has a quota.')),
  refusals: RefusalCountsSchema,
});

interface HealthParts {
  shared?: SharedCache;
  budget: Budget;
  refusals: Refusals;
}

/** Always 200: a server whose providers are down still has a cache, and must stay in its load balancer. */
export function addHealthRoute(
  app: FastifyInstance,
  upstreams: readonly Guarded<Upstream>[],
  { shared, budget, refusals }: HealthParts,
): void {
  app.get('/health', async (_request, reply): Promise<v.InferOutput<typeof HealthSchema>> => {
    reply.header('cache-control', 'no-store');
    const quotas = upstreams.flatMap(({ service }) => service.quota?.() ?? []);
    return {
      status: 'ok',
      redis: shared?.state() ?? 'off',
      providers: upstreams.map(({ health }) => health()),
      budget: await Promise.all(quotas.map(budget.health)),
      refusals: refusals.counts,
    };
  });
}
