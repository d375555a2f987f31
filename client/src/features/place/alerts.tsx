import { activeAlerts, type Alert, type AlertReport, isAllClear } from '@windchill/core/alerts';
import { type LocalTime, parseStamp } from '@windchill/core/local-time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AlertsState } from '../../state/use-weather';
import { alertText } from '../../text/alerts';
import { dotted, type Format } from '../../text/format';
import { Icon } from '../../ui/icon';
import { Card, Fill, Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** What is known about official alerts. "None" is said only on an agency's recent word. */
export function alertStatus(
  { report, failed, fetching }: AlertsState,
  now: LocalTime,
  format: Format,
): string | undefined {
  const text = alertText[format.language];
  if (report && !report.covered) return text.notCovered;
  if (failed) return text.failed;
  if (report && activeAlerts(report.alerts, now.ms).length > 0) return undefined;
  if (report && isAllClear(report, now.ms))
    return text.none(format.moment(parseStamp(report.checkedAt), now));
  return fetching || !report ? text.checking : text.failed;
}

function AlertCard({
  alert,
  checkedAt,
  now,
}: {
  alert: Alert;
  checkedAt: string;
  now: LocalTime;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(alertText);
  const [open, setOpen] = useState(false);
  const when = (stamp: string): string => format.moment(parseStamp(stamp), now);
  const times = dotted(
    alert.startsAt && (open || Date.parse(alert.startsAt) > now.ms) && text.from(when(alert.startsAt)),
    alert.endsAt ? text.until(when(alert.endsAt)) : text.expires(when(alert.expiresAt)),
    text.checked(when(checkedAt)),
  );
  return (
    <Card style={[styles.alert, { borderColor: colors.danger }]}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <Icon of={TriangleAlert} tone="danger" />
        <Fill>
          <Text weight="bold">{alert.event.charAt(0).toUpperCase() + alert.event.slice(1)}</Text>
          <Text size="fine" tone="muted">
            {alert.issuer}
          </Text>
          <Text size="fine" tone="muted">
            {times}
          </Text>
        </Fill>
        <Icon of={open ? ChevronDown : ChevronRight} tone="muted" />
      </Touchable>
      {open && (
        <>
          {[alert.headline, alert.text, alert.instruction].filter(Boolean).map((words, index) => (
            <Text key={index} selectable>
              {words}
            </Text>
          ))}
          <Row wrap>
            <Text size="fine" tone="muted">
              {text.issued(when(alert.issuedAt))}
            </Text>
            <ExternalLink {...alert.attribution} />
          </Row>
        </>
      )}
    </Card>
  );
}

interface AlertCardsProps {
  report: AlertReport | undefined;
  nowMs: number;
  /** The place's clock, where a forecast has told it. */
  now: LocalTime | undefined;
}

export function AlertCards({ report, nowMs, now }: AlertCardsProps): ReactNode {
  if (!report) return null;
  const clock = now ?? { ...parseStamp(report.checkedAt), ms: nowMs };
  return activeAlerts(report.alerts, nowMs).map((alert) => (
    <AlertCard key={alert.id} alert={alert} checkedAt={report.checkedAt} now={clock} />
  ));
}

const styles = StyleSheet.create({
  alert: { borderWidth: 1.5, paddingVertical: 10 },
  summary: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
});
