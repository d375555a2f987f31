import * as v from 'valibot';

import { AttributionSchema, StampSchema } from './forecast';

const AlertSchema = v.object({
  id: v.string(),
  /** The agency's own name for the event, such as "Extreme Cold Warning". */
  event: v.string(),
  issuer: v.string(),
  cold: v.boolean(),
  headline: v.optional(v.string()),
  /** The agency's words, unaltered, as its licence demands. */
  text: v.string(),
  instruction: v.optional(v.string()),
  issuedAt: StampSchema,
  startsAt: v.optional(StampSchema),
  /** When the event ends, where the agency says. */
  endsAt: v.optional(StampSchema),
  /** When the message expires, which can be long before the event ends. */
  expiresAt: StampSchema,
  attribution: AttributionSchema,
});

/** The answer of `GET /alerts`. Where `covered` is false, an empty list says nothing about the weather. */
export const AlertReportSchema = v.object({
  covered: v.boolean(),
  checkedAt: StampSchema,
  alerts: v.array(AlertSchema),
});

export type Alert = v.InferOutput<typeof AlertSchema>;
export type AlertReport = v.InferOutput<typeof AlertReportSchema>;

/** The alerts still in force, cold ones first. */
export function activeAlerts(alerts: readonly Alert[], nowMs: number): Alert[] {
  const active = alerts.filter((alert) => Date.parse(alert.endsAt ?? alert.expiresAt) > nowMs);
  return [...active.filter((alert) => alert.cold), ...active.filter((alert) => !alert.cold)];
}
