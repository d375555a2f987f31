import type { Site } from '@windchill/core/places/place';
import { ConstantBackoff, handleWhenResult, retry } from 'cockatiel';

import { FREE_QUOTA, isCrowded, reportedUse, showsQuota, throwIfThrottled } from './open-meteo-quota';
import { CURRENT_VARIABLES, HOURLY_VARIABLES, PAST_DAYS, readOpenMeteoSeries } from './open-meteo-series';
import type { WeatherProvider } from './provider';
import type { Clock } from '../clock';
import { get, type UpstreamResponse } from '../upstream/request';
import { zoneAt } from '../zones';

interface OpenMeteoSettings {
  origin?: string;
  apiKey?: string;
  /** Whether to keep to the free quota. By default only without a key, and where the host has that quota. */
  freeQuota?: boolean;
  userAgent: string;
  now: Clock;
}

// The free host runs one request per address and queues four; a sixth gets 429. We queue a minute's quota.
const FREE = { origin: 'https://api.open-meteo.com', limits: { inFlight: 4, queued: 500 } };
const PAID = { origin: 'https://customer-api.open-meteo.com', limits: { inFlight: 32, queued: 500 } };

/** Ten variables count as one call, for up to fourteen days. */
const CALL_WEIGHT = (CURRENT_VARIABLES.length + HOURLY_VARIABLES.length) / 10;

const whileCrowded = retry(
  handleWhenResult((response) => isCrowded(response as UpstreamResponse)),
  { maxAttempts: 4, backoff: new ConstantBackoff(400) },
);

function queryFor({ lat, lon, elevationM }: Site): Record<string, string> {
  return {
    latitude: String(lat),
    longitude: String(lon),
    ...(elevationM !== undefined && { elevation: String(elevationM) }),
    current: CURRENT_VARIABLES.join(),
    hourly: HOURLY_VARIABLES.join(),
    // Its local labels keep one offset across a clock change; epoch seconds are true.
    timeformat: 'unixtime',
    // Its days are not the place's, so ten true ones are cut from twelve.
    past_days: String(PAST_DAYS),
    forecast_days: '11',
  };
}

export function createOpenMeteo(settings: OpenMeteoSettings): WeatherProvider {
  const { apiKey, freeQuota, userAgent, now } = settings;
  const plan = apiKey ? PAID : FREE;
  const origin = new URL(settings.origin ?? plan.origin);
  // Another origin may still be a proxy to the free host, which its first answer shows.
  let hostHasQuota = origin.hostname.endsWith('.open-meteo.com');

  return {
    name: FREE_QUOTA.provider,
    limits: freeQuota === false ? PAID.limits : plan.limits,
    quota: () => ((freeQuota ?? (hostHasQuota && !apiKey)) ? FREE_QUOTA : undefined),
    allowsBackground: true,
    async fetchSeries(site, signal, meter) {
      async function ask(zone?: { timezone: string }): Promise<UpstreamResponse> {
        await meter?.spend(CALL_WEIGHT);
        const query = new URLSearchParams({ ...queryFor(site), ...zone, ...(apiKey && { apikey: apiKey }) });
        const url = new URL(`/v1/forecast?${query}`, origin);
        const response = await whileCrowded.execute(() => get(url, { 'user-agent': userAgent }, signal));
        hostHasQuota ||= showsQuota(response);
        const use = reportedUse(response);
        if (use) meter?.correct(use);
        throwIfThrottled(response, now());
        return response;
      }

      const response = await ask({ timezone: 'auto' });
      if (response.status === 400 && response.text.includes('Invalid timezone')) {
        return { ...readOpenMeteoSeries(await ask(), site, now()), timezone: zoneAt(site) };
      }
      return readOpenMeteoSeries(response, site, now());
    },
  };
}
