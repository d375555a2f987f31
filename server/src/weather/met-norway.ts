import { iso1A2Code } from '@rapideditor/country-coder';
import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { placeKey, type Site } from '@windchill/core/places/place';
import type { Logger } from 'pino';
import * as v from 'valibot';

import { readMetNorwaySeries } from './met-norway-series';
import type { WeatherProvider } from './provider';
import { LAST_GOOD_MS, SeriesSchema, throwIfOutdated } from './series';
import { createStore, type StoreParts } from '../cache/store';
import { createPace } from '../upstream/pace';
import { get } from '../upstream/request';

interface MetNorwaySettings extends StoreParts {
  origin: string;
  /** Must name a contact, or MET Norway refuses. */
  userAgent: string;
  log: Logger;
}

const NAME = 'met-norway';
/** Its terms allow under 20 requests a second from the whole application. */
const CALL_GAP_MS = 60;
/** Those that its Nordic model covers. */
const NORDIC_COUNTRIES = ['NO', 'SE', 'FI', 'AX', 'DK'];
/** Its global forecast is issued every twelve hours at worst. An older one is dated by its issue. */
const OUTDATED_AFTER_MS = 18 * HOUR_MS;

/** Its terms ask for this much caching, even where Expires comes sooner. */
function shortestReuseMs({ lat, lon }: Site): number {
  return NORDIC_COUNTRIES.includes(iso1A2Code([lon, lat], { level: 'territory' }) ?? '')
    ? 30 * MINUTE_MS
    : 3 * HOUR_MS;
}

function pathFor({ lat, lon, elevationM }: Site): string {
  const altitude = elevationM === undefined ? '' : `&altitude=${elevationM}`;
  return `/weatherapi/locationforecast/2.0/complete?lat=${lat}&lon=${lon}${altitude}`;
}

export function createMetNorway(settings: MetNorwaySettings): WeatherProvider {
  const { origin, userAgent, now, shared, log } = settings;
  const waitForTurn = createPace(NAME, CALL_GAP_MS, shared);
  // Apart from the forecast cache, where another provider's answer would erase Expires and Last-Modified.
  const answers = createStore(settings, {
    name: NAME,
    schema: v.object({
      series: SeriesSchema,
      issuedMs: v.optional(v.number()),
      lastModified: v.nullish(v.string()),
    }),
    keepMs: LAST_GOOD_MS,
    maxBytes: 16_000_000,
  });
  let deprecated = false;

  return {
    name: NAME,
    limits: { inFlight: 8, queued: 36 },
    allowsBackground: false,
    async unexpiredSeries(site) {
      const kept = await answers.get(placeKey(site));
      return kept && kept.freshUntilMs > now() ? kept.value.series : undefined;
    },
    async fetchSeries(site, signal, meter) {
      const earlier = (await answers.get(placeKey(site)))?.value;
      const since = earlier?.lastModified;
      await meter?.spend(1);
      await waitForTurn(signal);
      const response = await get(
        new URL(pathFor(site), origin),
        { 'user-agent': userAgent, ...(since && { 'if-modified-since': since }) },
        signal,
      );
      if (response.status === 203 && !deprecated) {
        deprecated = true;
        log.warn({ provider: NAME, httpStatus: 203 }, 'MET Norway has deprecated this version of its API.');
      }

      const answer =
        earlier && response.status === 304
          ? earlier
          : {
              ...readMetNorwaySeries(response, site, now()),
              lastModified: response.headers.get('last-modified'),
            };
      const { issuedMs = now() } = answer;
      const series = { ...answer.series, asOfMs: now() - issuedMs > OUTDATED_AFTER_MS ? issuedMs : now() };
      const expiresMs = Date.parse(response.headers.get('expires') ?? '') || 0;
      // An outdated answer is kept too: the terms forbid asking again any sooner.
      answers.set(placeKey(site), {
        value: { ...answer, series },
        freshUntilMs: Math.max(expiresMs, now() + shortestReuseMs(site)),
      });
      throwIfOutdated(series.asOfMs, now());
      return series;
    },
  };
}
