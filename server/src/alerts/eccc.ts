import type { Alert } from '@windchill/core/forecast/alerts';
import * as v from 'valibot';

import { type AlertAgency, type AlertRequest, DEADLINE_MS, EventEndSchema, isColdEvent } from './agency';
import { countryReach } from './country-reach';
import { roundingBox } from './rounding-box';
import { ifReadable } from '../upstream/if-readable';
import { bodyOf, get, InstantSchema } from '../upstream/request';

const CREDITS = {
  en: {
    issuer: 'Environment and Climate Change Canada',
    attribution: {
      text: 'Data Source: Environment and Climate Change Canada',
      url: 'https://weather.gc.ca/',
    },
  },
  fr: {
    issuer: 'Environnement et Changement climatique Canada',
    attribution: {
      text: 'Source des données : Environnement et Changement climatique Canada',
      url: 'https://meteo.gc.ca/',
    },
  },
};

const MessageSchema = v.object({
  alert_name_en: v.string(),
  alert_name_fr: ifReadable(v.string()),
  alert_text_en: ifReadable(v.string()),
  alert_text_fr: ifReadable(v.string()),
  risk_colour_en: ifReadable(v.string()),
  risk_colour_fr: ifReadable(v.string()),
  publication_datetime: ifReadable(InstantSchema),
  validity_datetime: ifReadable(InstantSchema),
  event_end_datetime: EventEndSchema,
  expiration_datetime: ifReadable(InstantSchema),
});

const FeatureSchema = v.object({ id: v.string(), properties: MessageSchema });

const NoWarningSchema = v.object({
  properties: v.union([
    v.object({ status_en: v.pipe(v.string(), v.regex(/^(?:ended|cancel)/i)) }),
    v.object({ alert_name_en: v.pipe(v.string(), v.regex(/\btest\b/i)) }),
  ]),
});

const BodySchema = v.object({ features: v.array(v.unknown()), numberMatched: ifReadable(v.number()) });

/** Most alerts are yellow, so its warnings are set above its advisories and watches. */
function severityOf(message: v.InferOutput<typeof MessageSchema>): Alert['severity'] {
  const colour = message.risk_colour_en?.toLowerCase();
  if (colour === 'red') return 'extreme';
  if (colour === 'orange') return 'severe';
  return /\bwarning\b/i.test(message.alert_name_en) ? 'moderate' : 'minor';
}

/** Null where it lacks a name or any time of issue, or where there is no telling whether it has ended. */
function readAlert(feature: unknown, { lang, nowMs, stamp }: AlertRequest): Alert | null {
  const read = v.safeParse(FeatureSchema, feature);
  if (!read.success) return null;
  const { id, properties: message } = read.output;
  const { validity_datetime: startsMs, event_end_datetime: endsMs } = message;
  const issuedMs = message.publication_datetime ?? startsMs;
  const expiresMs = message.expiration_datetime ?? endsMs;
  const endIsKnown = message.expiration_datetime !== undefined && endsMs !== undefined;
  if (!issuedMs || !expiresMs || (expiresMs <= nowMs && !endIsKnown)) return null;
  return {
    id,
    event: message[`alert_name_${lang}`] || message.alert_name_en,
    level: message[`risk_colour_${lang}`] || undefined,
    severity: severityOf(message),
    cold: isColdEvent(message.alert_name_en),
    text: message[`alert_text_${lang}`] || message.alert_text_en || '',
    issuedAt: stamp(issuedMs),
    startsAt: startsMs ? stamp(startsMs) : undefined,
    endsAt: endsMs ? stamp(endsMs) : undefined,
    // A continued warning stays listed after the end that it gives.
    endIsEstimate: true,
    expiresAt: stamp(expiresMs),
    ...CREDITS[lang],
  };
}

export function createEccc(origin: string, userAgent: string): AlertAgency {
  return {
    name: 'eccc',
    limits: { inFlight: 16, queued: 500, deadlineMs: DEADLINE_MS },
    reach: (point) => countryReach('CA', point),
    async fetchAlerts(request, signal) {
      const { west, south, east, north } = roundingBox(request.point);
      const url = new URL(
        `/collections/weather-alerts/items?f=json&bbox=${west},${south},${east},${north}`,
        origin,
      );
      const response = await get(url, { 'user-agent': userAgent }, signal);
      const { features, numberMatched = 0 } = bodyOf(response, BodySchema);
      const alerts = features
        .filter((feature) => !v.is(NoWarningSchema, feature))
        .map((feature) => readAlert(feature, request));
      return {
        alerts: alerts.filter((alert) => alert !== null),
        incomplete: alerts.includes(null) || numberMatched > features.length,
      };
    },
  };
}
