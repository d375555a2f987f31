import type { AlertEvent } from '@windchill/core/forecast/alert-events';
import { type Alert, type AlertReport, hasStarted, isAllClear } from '@windchill/core/forecast/alerts';
import { placeTime } from '@windchill/core/forecast/hours';
import { parseStamp } from '@windchill/core/forecast/local-time';
import type { Forecast } from '@windchill/core/forecast/schema';

import { alertText } from '../../i18n/catalogues/alerts';
import { capitalised, dotted, type Format, listed } from '../../i18n/format/format';

/** What is known of a place's official alerts at one instant. */
export interface AlertStatus {
  /** Only `done` vouches that `events` are all that there are. */
  check: 'checking' | 'done' | 'incomplete' | 'failed' | 'notCovered';
  /** The most pressing first. */
  events: AlertEvent[];
  report: AlertReport | undefined;
  nowMs: number;
}

export interface AlertWords {
  time(stamp: string): string;
  /** "Cold warning · Yellow" */
  name(alert: Alert): string;
  /** "From 18:00, until Sat 01:00" */
  span(alert: Alert): string;
  /** The first alert in one line: "Cold warning", "until Sat 01:00" and "+1". */
  summary: { name: string; when: string | undefined; more: string | undefined; spoken: string } | undefined;
  /** Why there may be alerts that are not listed. Show it wherever alerts are shown. */
  caveat: string | undefined;
  /** Fine print. "None" is said only on an agency's recent word. */
  note: string | undefined;
}

/** Times are on the forecast's clock, whose zone is the surer one. Without it they name their offset. */
export function describeAlerts(
  { check, events, report, nowMs }: AlertStatus,
  format: Format,
  forecast?: Forecast,
): AlertWords {
  const text = alertText[format.language];

  function time(stamp: string): string {
    const at = parseStamp(stamp);
    if (forecast) return format.moment(placeTime(forecast, at.ms), placeTime(forecast, nowMs));
    return format.zoned(format.moment(at, { ...at, ms: nowMs }), at);
  }

  const name = ({ event, level }: Alert): string => dotted(capitalised(event), level && capitalised(level));

  function summarise(first: Alert, others: number): AlertWords['summary'] {
    const { startsAt, endsAt } = first;
    const when =
      startsAt && !hasStarted(first, nowMs) ? text.from(time(startsAt)) : endsAt && text.until(time(endsAt));
    return {
      name: name(first),
      when,
      more: others > 0 ? `+${others}` : undefined,
      spoken: format.aloud(name(first), when, others > 0 && text.more(others)),
    };
  }

  const [first] = events;
  const checked = report && time(report.checkedAt);
  const remarks: Record<AlertStatus['check'], { caveat?: string; note?: string }> = {
    failed: { caveat: first && checked ? text.notCheckedSince(checked) : text.failed },
    incomplete: { caveat: first ? text.incomplete : text.failed },
    checking: { note: text.checking },
    notCovered: { note: text.notCovered },
    done: { note: checked && isAllClear(report, nowMs) ? text.none(checked) : undefined },
  };
  const { caveat, note } = remarks[check];

  return {
    time,
    name,
    span: ({ startsAt, endsAt, expiresAt }) =>
      capitalised(
        listed(
          startsAt && text.from(time(startsAt)),
          endsAt ? text.until(time(endsAt)) : text.expires(time(expiresAt)),
        ),
      ),
    summary: first && summarise(first, events.length - 1),
    caveat,
    note,
  };
}
