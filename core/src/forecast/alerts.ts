import * as v from 'valibot';

import { HOUR_MS } from './local-time';
import { AttributionSchema, StampSchema } from './schema';

/** The Common Alerting Protocol's grades, mildest first. */
export const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;

const AlertSchema = v.object({
  id: v.string(),
  /** The agency's own name for the event, such as "Extreme Cold Warning". */
  event: v.string(),
  /** The agency's own grade, where the event's name lacks it, such as Canada's "yellow". */
  level: v.optional(v.string()),
  severity: v.optional(v.picklist(SEVERITIES)),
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
  /** The alert outlasts `endsAt` for as long as its message has not expired. */
  endIsEstimate: v.optional(v.boolean()),
  /** When the message expires, which can be long before the event ends. */
  expiresAt: StampSchema,
  attribution: AttributionSchema,
});

/** The answer of `GET /alerts`. Where `covered` is false, an empty list says nothing about the weather. */
export const AlertReportSchema = v.object({
  covered: v.boolean(),
  checkedAt: StampSchema,
  alerts: v.array(AlertSchema),
  /** Part of the check failed, so there may be more. */
  incomplete: v.optional(v.boolean()),
});

export type Alert = v.InferOutput<typeof AlertSchema>;
export type AlertReport = v.InferOutput<typeof AlertReportSchema>;

function endMs({ endsAt, endIsEstimate, expiresAt }: Alert): number {
  return Math.max(Date.parse(endsAt ?? expiresAt), endIsEstimate ? Date.parse(expiresAt) : 0);
}

/** When what is left of it begins. */
function startMs({ startsAt }: Alert, nowMs: number): number {
  return startsAt ? Math.max(nowMs, Date.parse(startsAt)) : nowMs;
}

export function hasStarted(alert: Alert, nowMs: number): boolean {
  return startMs(alert, nowMs) === nowMs;
}

export function overlap(a: Alert, b: Alert, nowMs: number): boolean {
  return startMs(a, nowMs) < endMs(b) && startMs(b, nowMs) < endMs(a);
}

/** An alert may have been issued since an older check. */
const CHECK_HOLDS_MS = HOUR_MS;

export function isRecent({ checkedAt }: AlertReport, nowMs: number): boolean {
  return nowMs < Date.parse(checkedAt) + CHECK_HOLDS_MS;
}

/** When a report is no longer worth keeping: its alerts have ended, and it is not recent. */
export function reportEndMs({ checkedAt, alerts }: AlertReport): number {
  return Math.max(Date.parse(checkedAt) + CHECK_HOLDS_MS, ...alerts.map(endMs));
}

/** "No alerts" may be said only where an agency covers the place and has lately said so. */
export function isAllClear(report: AlertReport, nowMs: number): boolean {
  const { covered, incomplete, alerts } = report;
  return covered && !incomplete && isRecent(report, nowMs) && alerts.length === 0;
}

/** Grades an alert that the agency has not, on the same scale, and settles ties. */
function gradeByName({ event }: Alert): number {
  if (/\b(?:warning|avertissement)\b/i.test(event)) return SEVERITIES.indexOf('severe');
  return SEVERITIES.indexOf(/\b(?:watch|advisory|veille|avis)\b/i.test(event) ? 'moderate' : 'minor');
}

function grade(alert: Alert): number {
  return alert.severity ? SEVERITIES.indexOf(alert.severity) : gradeByName(alert);
}

/**
 * The alerts that have not ended: in force before future, then by severity, then cold first, then soonest, newest and
 * longest first. An estimated end that has passed is left out.
 */
export function activeAlerts(alerts: readonly Alert[], nowMs: number): Alert[] {
  return alerts
    .filter((alert) => endMs(alert) > nowMs)
    .map((alert) =>
      alert.endsAt && Date.parse(alert.endsAt) <= nowMs ? { ...alert, endsAt: undefined } : alert,
    )
    .sort(
      (a, b) =>
        Number(hasStarted(b, nowMs)) - Number(hasStarted(a, nowMs)) ||
        grade(b) - grade(a) ||
        Number(b.cold) - Number(a.cold) ||
        gradeByName(b) - gradeByName(a) ||
        startMs(a, nowMs) - startMs(b, nowMs) ||
        Date.parse(b.issuedAt) - Date.parse(a.issuedAt) ||
        endMs(b) - endMs(a),
    );
}

/** When `activeAlerts` may next give another list. */
export function nextChangeMs(alerts: readonly Alert[], nowMs: number): number {
  const stamps = alerts.flatMap(({ startsAt, endsAt, expiresAt }) => [startsAt, endsAt, expiresAt]);
  return Math.min(...stamps.flatMap((stamp) => (stamp ? Date.parse(stamp) : [])).filter((ms) => ms > nowMs));
}
