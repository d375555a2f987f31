import * as v from 'valibot';

import { HOUR_MS } from './local-time';
import { AttributionSchema, StampSchema } from './schema';

const AlertSchema = v.object({
  id: v.string(),
  /** The agency's own name for the event, such as "Extreme Cold Warning". */
  event: v.string(),
  /** The agency's own grade, where the event's name lacks it, such as Canada's "yellow". */
  level: v.optional(v.string()),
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

function endMs({ endsAt, expiresAt }: Alert): number {
  return Date.parse(endsAt ?? expiresAt);
}

/** When a report is no longer worth keeping: its alerts have ended, and it is an hour old. */
export function reportEndMs({ checkedAt, alerts }: AlertReport): number {
  return Math.max(Date.parse(checkedAt) + HOUR_MS, ...alerts.map(endMs));
}

/** "No alerts" may be said only where an agency covers the place and has lately said so. */
export function isAllClear(report: AlertReport, nowMs: number): boolean {
  return report.covered && report.alerts.length === 0 && nowMs < reportEndMs(report);
}

/** The alerts still in force, cold ones first. */
export function activeAlerts(alerts: readonly Alert[], nowMs: number): Alert[] {
  const active = alerts.filter((alert) => endMs(alert) > nowMs);
  return [...active.filter((alert) => alert.cold), ...active.filter((alert) => !alert.cold)];
}
