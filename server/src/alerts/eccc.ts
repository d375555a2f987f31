import * as v from 'valibot';

import { type AlertAgency, isColdEvent } from './agency';
import { countryReach } from './country-reach';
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
  alert_name_fr: v.nullish(v.string()),
  alert_text_en: v.nullish(v.string(), ''),
  alert_text_fr: v.nullish(v.string()),
  risk_colour_en: v.nullish(v.string()),
  risk_colour_fr: v.nullish(v.string()),
  publication_datetime: InstantSchema,
  validity_datetime: v.nullish(InstantSchema),
  event_end_datetime: v.nullish(InstantSchema),
  expiration_datetime: InstantSchema,
});

const NoWarningSchema = v.union([
  v.object({ status_en: v.pipe(v.string(), v.regex(/^(?:ended|cancel)/i)) }),
  v.object({ alert_name_en: v.pipe(v.string(), v.regex(/\btest\b/i)) }),
]);

const BodySchema = v.object({
  features: v.array(v.object({ id: v.string(), properties: v.union([NoWarningSchema, MessageSchema]) })),
});

export function createEccc(origin: string, userAgent: string): AlertAgency {
  return {
    name: 'eccc',
    limits: { inFlight: 16, queued: 200 },
    reach: (point) => countryReach('CA', point),
    async fetchAlerts({ point: { lat, lon }, lang, stamp }, signal) {
      const url = new URL(
        `/collections/weather-alerts/items?f=json&bbox=${lon},${lat},${lon},${lat}`,
        origin,
      );
      const { features } = bodyOf(await get(url, { 'user-agent': userAgent }, signal), BodySchema);

      return features
        .flatMap(({ id, properties }) => ('publication_datetime' in properties ? { id, ...properties } : []))
        .map((message) => ({
          id: message.id,
          event: message[`alert_name_${lang}`] || message.alert_name_en,
          level: message[`risk_colour_${lang}`] || undefined,
          cold: isColdEvent(message.alert_name_en),
          text: message[`alert_text_${lang}`] || message.alert_text_en,
          issuedAt: stamp(message.publication_datetime),
          startsAt: message.validity_datetime ? stamp(message.validity_datetime) : undefined,
          endsAt: message.event_end_datetime ? stamp(message.event_end_datetime) : undefined,
          expiresAt: stamp(message.expiration_datetime),
          ...CREDITS[lang],
        }));
    },
  };
}
