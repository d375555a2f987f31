import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { placeKey } from '@windchill/core/places/place';
import * as v from 'valibot';

import { readMetNorwaySeries } from './met-norway-series';
import type { WeatherProvider } from './provider';
import { checkSeries, SeriesSchema } from './series';
import { createStore, type StoreParts } from '../cache/store';
import { createPace } from '../upstream/pace';
import { get } from '../upstream/request';

interface MetNorwaySettings extends StoreParts {
  origin: string;
  /** Must name a contact, or MET Norway refuses. */
  userAgent: string;
}

const NAME = 'met-norway';
/** Its terms allow under 20 requests a second from the whole application. */
const CALL_GAP_MS = 60;

export function createMetNorway(settings: MetNorwaySettings): WeatherProvider {
  const { origin, userAgent, now, shared } = settings;
  const waitForTurn = createPace(NAME, CALL_GAP_MS, shared);
  // Apart from the forecast cache, where another provider's answer would erase Expires and Last-Modified.
  const answers = createStore(settings, {
    name: NAME,
    schema: v.object({ series: SeriesSchema, lastModified: v.nullish(v.string()) }),
    keepMs: 3 * HOUR_MS,
    maxBytes: 16_000_000,
  });

  return {
    name: NAME,
    limits: { inFlight: 8, queued: 36 },
    allowsBackground: false,
    async unexpiredSeries(point) {
      const kept = await answers.get(placeKey(point));
      return kept && kept.freshUntilMs > now() ? kept.value.series : undefined;
    },
    async fetchSeries(point, signal) {
      const earlier = (await answers.get(placeKey(point)))?.value;
      const since = earlier?.lastModified;
      await waitForTurn(signal);
      const response = await get(
        new URL(`/weatherapi/locationforecast/2.0/complete?lat=${point.lat}&lon=${point.lon}`, origin),
        { 'user-agent': userAgent, ...(since && { 'if-modified-since': since }) },
        signal,
      );

      const answer =
        earlier && response.status === 304
          ? {
              series: checkSeries({ ...earlier.series, asOfMs: now(), current: undefined }),
              lastModified: since,
            }
          : {
              series: readMetNorwaySeries(response, point, now()),
              lastModified: response.headers.get('last-modified'),
            };
      const expiresMs = Date.parse(response.headers.get('expires') ?? '') || now();
      answers.set(placeKey(point), { value: answer, freshUntilMs: expiresMs });
      return answer.series;
    },
  };
}
