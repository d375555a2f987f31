import { assess } from '@windchill/core/exposure/exposure';
import type { Alert } from '@windchill/core/forecast/alerts';
import { HOUR_MS } from '@windchill/core/forecast/local-time';
import type { AlertAgency, AlertRequest } from '@windchill/server/alerts/agency';
import { countryReach } from '@windchill/server/alerts/country-reach';
import type { Clock } from '@windchill/server/clock';

import { sampleClimate } from './sample-climate';

const ALERT_AT_C = -22;
const ISSUED_EVERY_MS = 6 * HOUR_MS;
const LASTS_HOURS = 36;

const WORDS = {
  en: {
    event: 'Sample cold warning',
    issuer: 'Sample agency',
    text: 'This is a sample, not an official alert.\n\nWhat: a period of very cold wind chills, worst overnight and in the early morning.\n\nWhen: through tomorrow.',
    instruction: 'Dress in layers, cover exposed skin and limit time outdoors.',
    attribution: { text: 'Sample alert, not an official one', url: 'https://example.org/' },
  },
  fr: {
    event: 'Exemple d’avertissement de froid',
    issuer: 'Agence fictive',
    text: 'Ceci est un exemple, et non une alerte officielle.\n\nQuoi : une période de refroidissement éolien intense, surtout la nuit et tôt le matin.\n\nQuand : jusqu’à demain.',
    instruction: 'Portez plusieurs couches, couvrez la peau exposée et limitez le temps passé dehors.',
    attribution: { text: 'Exemple d’alerte, non officielle', url: 'https://example.org/' },
  },
};

function sampleAlerts({ point, lang, stamp }: AlertRequest, nowMs: number): Alert[] {
  const issuedMs = nowMs - (nowMs % ISSUED_EVERY_MS);
  const weatherAt = sampleClimate(point);
  const hours = Array.from({ length: LASTS_HOURS }, (_, hour) => weatherAt(issuedMs + hour * HOUR_MS));
  if (hours.every(({ tempC, windKmh }) => assess(tempC, windKmh).valueC > ALERT_AT_C)) return [];
  return [
    {
      id: `sample-cold-${issuedMs}`,
      cold: true,
      issuedAt: stamp(issuedMs),
      startsAt: stamp(issuedMs),
      endsAt: stamp(issuedMs + LASTS_HOURS * HOUR_MS),
      expiresAt: stamp(issuedMs + 2 * ISSUED_EVERY_MS),
      ...WORDS[lang],
    },
  ];
}

/** Covers the same countries as the real agencies, and warns wherever the sample weather is bitter. */
export function createSampleAlerts(now: Clock): AlertAgency {
  return {
    name: 'sample-alerts',
    limits: { inFlight: 100, queued: 1000 },
    reach: (point) =>
      ['CA', 'US'].some((code) => countryReach(code, point) === 'inside') ? 'inside' : 'outside',
    fetchAlerts: async (request) => ({ alerts: sampleAlerts(request, now()), incomplete: false }),
  };
}
