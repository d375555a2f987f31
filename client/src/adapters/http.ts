import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { Platform } from 'react-native';

import { BusyError, UnreachableError } from '../ports';

const TIMEOUT_MS = 10_000;
const BUSY_STATUSES = [429, 503];
/** So that one wrong header cannot freeze a place's weather. */
const LONGEST_WAIT_MS = HOUR_MS;

// The system's HTTP cache would keep coordinates after "Clear cache". Expo's fetch ignores `cache`, so a phone sends
// the header: Android obeys it, and iOS obeys the backend's echo of it.
const UNCACHED: RequestInit =
  Platform.OS === 'web' ? { cache: 'no-store' } : { headers: { 'Cache-Control': 'no-store' } };

export interface JsonResponse {
  body: unknown;
  /** The backend's time, where the response proves it. */
  serverMs: number | undefined;
}

function serverTimeMs(headers: Headers): number | undefined {
  const serverMs = Date.parse(headers.get('date') ?? '') + Number(headers.get('age')) * 1_000;
  // A CDN may answer without the echo. What iOS then keeps comes back with its old date for as long as it is fresh.
  const keptMs =
    Platform.OS !== 'web'
      ? Number(/max-age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1]) * 1_000
      : NaN;
  const mayBeOwnCopy = Date.now() - serverMs > TIMEOUT_MS && Date.now() - serverMs <= keptMs;
  return Number.isNaN(serverMs) || mayBeOwnCopy ? undefined : serverMs;
}

/** `Retry-After` is a number of seconds, or a date on the backend's clock. */
function retryAtMs(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(value)
    ? Number(value) * 1_000
    : Date.parse(value) - (serverTimeMs(headers) ?? Date.now());
  return waitMs > 0 ? Date.now() + Math.min(waitMs, LONGEST_WAIT_MS) : undefined;
}

export function withinDeadline<Result>(read: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const request = new AbortController();
    // Aborting is not enough: on iOS, Expo's fetch never settles a body after an error or an abort (expo/expo 50213).
    const deadline = setTimeout(() => {
      reject(new Error('The backend took too long'));
      request.abort();
    }, TIMEOUT_MS);
    void read(request.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });
}

/** Gives the function that fetches JSON within a deadline, and leaves a busy address alone for as long as it asks. */
export function createJsonClient(send: typeof fetch): (url: string) => Promise<JsonResponse> {
  // By address, because a backend that refuses one place still serves those in its cache.
  const refusals = new Map<string, { sinceMs: number; error: BusyError }>();

  async function read(url: string, signal: AbortSignal): Promise<JsonResponse> {
    const sentMs = Date.now();
    const response = await send(url, { signal, credentials: 'omit', ...UNCACHED }).catch((cause: unknown) => {
      throw new UnreachableError('The backend is out of reach', { cause });
    });
    if (BUSY_STATUSES.includes(response.status)) {
      const error = new BusyError(retryAtMs(response.headers));
      refusals.set(url, { sinceMs: Date.now(), error });
      throw error;
    }
    if (!response.ok) throw new Error(`The backend answered ${response.status}`);
    const body: unknown = await response.json();
    // An app that was suspended meanwhile gets an old response, whose date says nothing of the clock.
    const prompt = Math.abs(Date.now() - sentMs) <= TIMEOUT_MS;
    return { body, serverMs: prompt ? serverTimeMs(response.headers) : undefined };
  }

  return async (url) => {
    const refusal = refusals.get(url);
    if (refusal && refusal.sinceMs <= Date.now() && Date.now() < (refusal.error.retryAtMs ?? 0))
      throw refusal.error;
    refusals.delete(url);
    return withinDeadline((signal) => read(url, signal));
  };
}
