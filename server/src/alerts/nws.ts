import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';

import { type AgencyAlerts, type AlertAgency, type AlertRequest, DEADLINE_MS } from './agency';
import { countryReach } from './country-reach';
import { NwsBodySchema, readNwsFeatures } from './nws-messages';
import { roundingBox } from './rounding-box';
import { isNearUsShore } from './us-shore';
import type { StoreParts } from '../cache/store';
import { createPace } from '../upstream/pace';
import { bodyOf, get, type UpstreamResponse } from '../upstream/request';

interface NwsSettings extends StoreParts {
  origin: string;
  userAgent: string;
}

// The service blocks a caller for a few seconds, at a rate that it does not publish.
const GAP_MS = 100;
const GAP_AFTER_BLOCK_MS = 600;
const WARY_FOR_MS = MINUTE_MS;

function isBlock({ status, headers }: UpstreamResponse): boolean {
  return status === 403 || (status === 429 && !headers.has('retry-after'));
}

function cornersOf(point: Coordinates): Coordinates[] {
  const { west, south, east, north } = roundingBox(point);
  return [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
}

export function createNws({ origin, userAgent, now, shared }: NwsSettings): AlertAgency {
  const awaitTurn = createPace('nws', GAP_MS, shared);
  const awaitSlowTurn = createPace('nws-after-block', GAP_AFTER_BLOCK_MS, shared);
  let waryUntilMs = 0;

  async function send(url: URL, signal: AbortSignal): Promise<UpstreamResponse> {
    await awaitTurn(signal);
    if (now() < waryUntilMs) await awaitSlowTurn(signal);
    return get(url, { 'user-agent': userAgent, accept: 'application/geo+json' }, signal);
  }

  async function askAt(request: AlertRequest, signal: AbortSignal): Promise<AgencyAlerts | null> {
    const url = new URL(`/alerts/active?point=${request.point.lat},${request.point.lon}`, origin);
    let response = await send(url, signal);
    if (isBlock(response)) {
      waryUntilMs = now() + WARY_FOR_MS;
      // A turn is left unused, so that the block has time to lift.
      await awaitSlowTurn(signal);
      response = await send(url, signal);
    }
    if (response.status === 400 && response.text.includes('out of bounds')) return null;
    return readNwsFeatures(bodyOf(response, NwsBodySchema).features, request);
  }

  return {
    name: 'nws',
    // Few, so that a crowd waits in the guard's queue, where a delay is not blamed on the service.
    limits: { inFlight: 4, queued: 200, deadlineMs: DEADLINE_MS },
    reach: (point) => countryReach('US', point),
    async fetchAlerts(request, signal) {
      const own = await askAt(request, signal);
      if (!own || !isNearUsShore(request.point)) return own;

      // Rounding can move a town onto the water, where only marine alerts apply. A corner is then still on land.
      const corners = await Promise.allSettled(
        cornersOf(request.point).map((point) => askAt({ ...request, point }, signal)),
      );
      const answers = [
        own,
        ...corners.flatMap((corner) => (corner.status === 'fulfilled' && corner.value) || []),
      ];
      const byId = new Map(answers.flatMap(({ alerts }) => alerts).map((alert) => [alert.id, alert]));
      const failed = corners.find((corner) => corner.status === 'rejected');
      if (failed && byId.size === 0) throw failed.reason;
      return {
        alerts: [...byId.values()],
        incomplete: failed !== undefined || answers.some(({ incomplete }) => incomplete),
      };
    },
  };
}
