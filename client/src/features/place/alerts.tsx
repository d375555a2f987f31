import { activeAlerts, type Alert, type AlertReport, isAllClear } from '@windchill/core/forecast/alerts';
import { placeTime } from '@windchill/core/forecast/hours';
import { parseStamp } from '@windchill/core/forecast/local-time';
import type { Forecast } from '@windchill/core/forecast/schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { alertText } from '../../i18n/catalogues/alerts';
import { capitalised, dotted, type Format } from '../../i18n/format/format';
import type { AlertsState } from '../../state/forecasts/use-forecast';
import { Icon } from '../../ui/icon';
import { Card, Fill, Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** On the forecast's clock, whose zone is the surer one. Without a forecast, no header says whose time it is. */
function alertTime(stamp: string, forecast: Forecast | undefined, nowMs: number, format: Format): string {
  const at = parseStamp(stamp);
  if (forecast) return format.moment(placeTime(forecast, at.ms), placeTime(forecast, nowMs));
  return format.zoned(format.moment(at, { ...at, ms: nowMs }), at);
}

/** What is known about official alerts. "None" is said only on an agency's recent word. */
export function alertStatus(
  { report, failed, fetching }: AlertsState,
  forecast: Forecast | undefined,
  nowMs: number,
  format: Format,
): string | undefined {
  const text = alertText[format.language];
  if (report && !report.covered) return text.notCovered;
  if (failed) return text.failed;
  if (report && activeAlerts(report.alerts, nowMs).length > 0) return undefined;
  if (report && isAllClear(report, nowMs))
    return text.none(alertTime(report.checkedAt, forecast, nowMs, format));
  return fetching || !report ? text.checking : text.failed;
}

interface AlertCardProps {
  alert: Alert;
  checkedAt: string;
  nowMs: number;
  when: (stamp: string) => string;
}

function AlertCard({ alert, checkedAt, nowMs, when }: AlertCardProps): ReactNode {
  const colors = useColors();
  const text = useText(alertText);
  const [open, setOpen] = useState(false);
  const times = dotted(
    alert.startsAt && (open || Date.parse(alert.startsAt) > nowMs) && text.from(when(alert.startsAt)),
    alert.endsAt ? text.until(when(alert.endsAt)) : text.expires(when(alert.expiresAt)),
    text.checked(when(checkedAt)),
  );
  return (
    <Card style={[styles.alert, { borderColor: colors.danger }]}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <Icon of={TriangleAlert} tone="danger" />
        <Fill>
          <Text weight="bold">
            {dotted(capitalised(alert.event), alert.level && capitalised(alert.level))}
          </Text>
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
  forecast: Forecast | undefined;
  nowMs: number;
}

export function AlertCards({ report, forecast, nowMs }: AlertCardsProps): ReactNode {
  const format = useFormat();
  const when = (stamp: string): string => alertTime(stamp, forecast, nowMs, format);
  return (
    report &&
    activeAlerts(report.alerts, nowMs).map((alert) => (
      <AlertCard key={alert.id} alert={alert} checkedAt={report.checkedAt} nowMs={nowMs} when={when} />
    ))
  );
}

const styles = StyleSheet.create({
  alert: { borderWidth: 1.5, paddingVertical: 10 },
  summary: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m },
});
