import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import * as v from 'valibot';

import type { Clock } from '../clock';
import { UpstreamFailure } from '../upstream/failure';
import { bodyOf, get, type UpstreamResponse } from '../upstream/request';
import { isKnownZone, zoneAt } from '../zones';
import type { WeatherProvider } from './provider';
import { checkSeries, type Sample, sampleOf } from './series';

interface OpenMeteoSettings {
  origin?: string;
  apiKey?: string;
  userAgent: string;
  now: Clock;
}

// The free host runs one request per address and queues four; a sixth gets 429.
const FREE = { origin: 'https://api.open-meteo.com', limits: { inFlight: 4, queued: 200 } };
const PAID = { origin: 'https://customer-api.open-meteo.com', limits: { inFlight: 32, queued: 400 } };

const ATTRIBUTION = { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' };

/** Asked for twice, as current and hourly. Up to ten variables and fourteen days count as one call. */
const VARIABLES = ['temperature_2m', 'wind_speed_10m', 'wind_gusts_10m', 'wind_direction_10m'] as const;

const QUOTA_PERIODS = [
  { word: 'Minutely', lengthMs: MINUTE_MS },
  { word: 'Hourly', lengthMs: HOUR_MS },
  { word: 'Daily', lengthMs: DAY_MS },
];

const value = v.nullish(v.number());
const column = v.array(value);
const units = v.optional(
  v.object({
    temperature_2m: v.optional(v.literal('°C')),
    wind_speed_10m: v.optional(v.literal('km/h')),
  }),
);

const BodySchema = v.object({
  timezone: v.string(),
  elevation: value,
  current_units: units,
  hourly_units: units,
  current: v.nullish(v.object({ time: v.number(), ...v.entriesFromList(VARIABLES, value) })),
  hourly: v.pipe(
    v.object({
      time: v.array(v.number()),
      temperature_2m: column,
      wind_speed_10m: column,
      wind_gusts_10m: v.optional(column),
      wind_direction_10m: v.optional(column),
    }),
    v.check((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
  ),
});

function toSample(
  timeS: number,
  valueOf: (variable: (typeof VARIABLES)[number]) => number | null | undefined,
): Sample | undefined {
  return sampleOf(timeS * 1000, {
    tempC: valueOf('temperature_2m'),
    windKmh: valueOf('wind_speed_10m'),
    gustKmh: valueOf('wind_gusts_10m'),
    windDirDeg: valueOf('wind_direction_10m'),
  });
}

/** Quotas clear at UTC boundaries, and a 429 says which one ran out in place of a Retry-After. */
function throwIfThrottled({ status, text }: UpstreamResponse, nowMs: number): void {
  if (status !== 429) return;
  const quota = QUOTA_PERIODS.find(({ word }) => text.includes(word));
  if (quota) throw new UpstreamFailure('throttled', status, quota.lengthMs - (nowMs % quota.lengthMs));
  if (text.includes('concurrent')) throw new UpstreamFailure('throttled', status);
}

export function createOpenMeteo({ origin, apiKey, userAgent, now }: OpenMeteoSettings): WeatherProvider {
  const plan = apiKey ? PAID : FREE;

  function ask({ lat, lon }: Coordinates, withZone: boolean, signal: AbortSignal): Promise<UpstreamResponse> {
    const query = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      current: VARIABLES.join(),
      hourly: VARIABLES.join(),
      // Its local labels keep one offset across a clock change; epoch seconds are true.
      timeformat: 'unixtime',
      // Its days are not the place's, so ten true ones are cut from twelve.
      past_days: '1',
      forecast_days: '11',
      ...(withZone && { timezone: 'auto' }),
      ...(apiKey && { apikey: apiKey }),
    });
    return get(new URL(`/v1/forecast?${query}`, origin ?? plan.origin), { 'user-agent': userAgent }, signal);
  }

  return {
    name: 'open-meteo',
    limits: plan.limits,
    allowsBackground: true,
    async fetchSeries(point, signal) {
      const first = await ask(point, true, signal);
      const zoneFailed = first.status === 400 && first.text.includes('Invalid timezone');
      const response = zoneFailed ? await ask(point, false, signal) : first;
      throwIfThrottled(response, now());

      const { timezone, elevation, current, hourly } = bodyOf(response, BodySchema);
      return checkSeries({
        timezone: !zoneFailed && isKnownZone(timezone) ? timezone : zoneAt(point),
        asOfMs: now(),
        elevationM: elevation ?? undefined,
        current: current ? toSample(current.time, (variable) => current[variable]) : undefined,
        hours: hourly.time.flatMap(
          (timeS, row) => toSample(timeS, (variable) => hourly[variable]?.[row]) ?? [],
        ),
        sparse: [],
        attribution: ATTRIBUTION,
      });
    },
  };
}
