import * as v from 'valibot';

import { type AlertAgency, isColdEvent } from './agency';
import { countryReach } from './country-reach';
import { bodyOf, get, InstantSchema } from '../upstream/request';

const AGENCY = 'US National Weather Service';
const ATTRIBUTION = { text: AGENCY, url: 'https://www.weather.gov/' };

const MessageSchema = v.object({
  id: v.string(),
  status: v.literal('Actual'),
  event: v.string(),
  senderName: v.nullish(v.string(), AGENCY),
  headline: v.nullish(v.string()),
  description: v.nullish(v.string(), ''),
  instruction: v.nullish(v.string()),
  sent: InstantSchema,
  onset: v.nullish(InstantSchema),
  ends: v.nullish(InstantSchema),
  expires: InstantSchema,
});

/** The Common Alerting Protocol's kinds of message that warn of nothing. */
const NoWarningSchema = v.union([
  v.object({ status: v.picklist(['Test', 'Exercise', 'System', 'Draft']) }),
  v.object({ messageType: v.picklist(['Cancel', 'Ack', 'Error']) }),
]);

const BodySchema = v.object({
  features: v.array(v.object({ properties: v.union([NoWarningSchema, MessageSchema]) })),
});

export function createNws(origin: string, userAgent: string): AlertAgency {
  return {
    name: 'nws',
    limits: { inFlight: 16, queued: 200 },
    reach: (point) => countryReach('US', point),
    async fetchAlerts({ point, stamp }, signal) {
      const url = new URL(`/alerts/active?point=${point.lat},${point.lon}`, origin);
      const response = await get(url, { 'user-agent': userAgent, accept: 'application/geo+json' }, signal);
      if (response.status === 400 && response.text.includes('out of bounds')) return null;

      return bodyOf(response, BodySchema)
        .features.flatMap(({ properties }) => ('event' in properties ? properties : []))
        .map((message) => ({
          id: message.id,
          event: message.event,
          issuer: message.senderName,
          cold: isColdEvent(message.event),
          headline: message.headline ?? undefined,
          text: message.description,
          instruction: message.instruction ?? undefined,
          issuedAt: stamp(message.sent),
          startsAt: message.onset ? stamp(message.onset) : undefined,
          endsAt: message.ends ? stamp(message.ends) : undefined,
          expiresAt: stamp(message.expires),
          attribution: ATTRIBUTION,
        }));
    },
  };
}
