import { activeAlerts, type Alert, type AlertReport, hasStarted, overlap } from './alerts';

/** The newest issue of an alert. Agencies leave the earlier ones listed beside it. */
export interface AlertEvent extends Alert {
  /** Those whose words differ, newest first. */
  earlier: Alert[];
}

function eventOf(issues: [Alert, ...Alert[]]): AlertEvent {
  const [newest] = issues.sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt));
  const words = issues.map(({ text, instruction = '' }) => `${text} ${instruction}`.replace(/\s+/g, ' '));
  const differing = issues.filter((_, index) => words.indexOf(words[index] ?? '') === index);
  return { ...newest, earlier: differing.slice(1) };
}

/** An issue for later never hides one in force, or one for an earlier night. */
function isSameEvent(a: Alert, b: Alert, nowMs: number): boolean {
  const kind = (alert: Alert): string =>
    [alert.event, alert.level, alert.attribution.url, hasStarted(alert, nowMs)].join();
  return kind(a) === kind(b) && overlap(a, b, nowMs);
}

/** One entry for each event, in the order of `activeAlerts`. */
export function alertEvents(alerts: readonly Alert[], nowMs: number): AlertEvent[] {
  const events: [Alert, ...Alert[]][] = [];
  for (const alert of activeAlerts(alerts, nowMs)) {
    const issues = events.find(([first]) => isSameEvent(first, alert, nowMs));
    if (issues) issues.push(alert);
    else events.push([alert]);
  }
  return events.map(eventOf);
}

/** The report in the person's language, unless a later one in another language lists other alerts. */
export function reportToShow(
  own: AlertReport | undefined,
  others: readonly AlertReport[],
): AlertReport | undefined {
  const [latest] = [...(own ? [own] : []), ...others].sort(
    (a, b) => Date.parse(b.checkedAt) - Date.parse(a.checkedAt),
  );
  const ids = (report: AlertReport | undefined): string | undefined =>
    report?.alerts
      .map(({ id }) => id)
      .sort()
      .join();
  return ids(own) === ids(latest) ? own : latest;
}
