import { type Alert, SEVERITIES } from '@windchill/core/forecast/alerts';
import * as v from 'valibot';

import { type AgencyAlerts, type AlertRequest, EventEndSchema, isColdEvent } from './agency';
import { ifReadable } from '../upstream/if-readable';
import { InstantSchema } from '../upstream/request';

const AGENCY = 'US National Weather Service';
const ATTRIBUTION = { text: AGENCY, url: 'https://www.weather.gov/' };

/** The earlier messages that this one replaces. */
const references = ifReadable(v.array(v.object({ identifier: v.string() })));

const MessageSchema = v.object({
  id: v.string(),
  status: v.literal('Actual'),
  event: v.string(),
  severity: ifReadable(v.pipe(v.string(), v.toLowerCase(), v.picklist(SEVERITIES))),
  senderName: ifReadable(v.string()),
  headline: ifReadable(v.string()),
  description: ifReadable(v.string()),
  instruction: ifReadable(v.string()),
  sent: ifReadable(InstantSchema),
  onset: ifReadable(InstantSchema),
  ends: EventEndSchema,
  expires: ifReadable(InstantSchema),
  references,
});

/** The Common Alerting Protocol's kinds of message that warn of nothing. */
const NoWarningSchema = v.union([
  v.object({ status: v.picklist(['Test', 'Exercise', 'System', 'Draft']) }),
  v.object({ messageType: v.picklist(['Ack', 'Error']) }),
  v.object({ messageType: v.literal('Cancel'), references }),
  // A replaced watch or a cancelled warning is still an "Alert", with its old end.
  v.object({ urgency: v.literal('Past'), references }),
]);

export const NwsBodySchema = v.object({
  features: v.array(ifReadable(v.object({ properties: v.union([NoWarningSchema, MessageSchema]) }))),
});

export type NwsFeature = v.InferOutput<typeof NwsBodySchema>['features'][number];

/** Null where it lacks any time of issue, or where there is no telling whether it has ended. */
function readAlert(
  message: v.InferOutput<typeof MessageSchema>,
  { nowMs, stamp }: AlertRequest,
): Alert | null {
  const { onset, ends, sent = onset, expires = ends } = message;
  if (!sent || !expires || (expires <= nowMs && ends === undefined)) return null;
  return {
    id: message.id,
    event: message.event,
    severity: message.severity,
    issuer: message.senderName ?? AGENCY,
    cold: isColdEvent(message.event),
    headline: message.headline,
    text: message.description ?? '',
    instruction: message.instruction,
    issuedAt: stamp(sent),
    startsAt: onset ? stamp(onset) : undefined,
    endsAt: ends ? stamp(ends) : undefined,
    expiresAt: stamp(expires),
    attribution: ATTRIBUTION,
  };
}

/** The alerts among what the service lists for one point. */
export function readNwsFeatures(features: readonly NwsFeature[], request: AlertRequest): AgencyAlerts {
  const messages = features.flatMap((feature) => feature?.properties ?? []);
  const replaced = new Set(
    messages
      .flatMap((message) => ('references' in message && message.references) || [])
      .map(({ identifier }) => identifier),
  );
  const alerts = messages
    .filter((message) => 'event' in message)
    .filter(({ id }) => !replaced.has(id))
    .map((message) => readAlert(message, request));
  return {
    alerts: alerts.filter((alert) => alert !== null),
    incomplete: messages.length < features.length || alerts.includes(null),
  };
}
