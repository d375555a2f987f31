import type { Forecast } from '@windchill/core/forecast/schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertList } from './alert-list';
import { alertText } from '../../../i18n/catalogues/alerts';
import { listed } from '../../../i18n/format/format';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { StatementButton } from '../../../ui/statement-button';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { radius, space, TARGET } from '../../../ui/tokens';
import type { Alerts } from '../../../weather/use-alerts';
import { type AlertWords, describeAlerts } from '../../../weather/wording/alerts';

interface SummaryProps {
  alerts: Alerts;
  words: AlertWords;
  summary: NonNullable<AlertWords['summary']>;
}

function Summary({ alerts, words, summary }: SummaryProps): ReactNode {
  const scale = useTextScale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <StatementButton
        says={listed(summary.spoken, words.caveat)}
        onPress={() => setOpen(true)}
        style={[styles.line, styles.summary, { flexBasis: 150 * scale }]}
      >
        <Icon of={TriangleAlert} size={19} tone="danger" />
        <View style={[styles.words, { flexBasis: 110 * scale }]}>
          <Row wrap gap="xs" style={styles.title}>
            <Text weight="semibold">{summary.name}</Text>
            {summary.when && (
              <Text size="secondary" tone="muted">
                {summary.when}
              </Text>
            )}
          </Row>
          {words.caveat && (
            <Text size="fine" tone="stale">
              {words.caveat}
            </Text>
          )}
        </View>
        {summary.more && (
          <Text size="secondary" weight="semibold" tone="muted">
            {summary.more}
          </Text>
        )}
        <Icon of={ChevronRight} size={18} tone="muted" />
      </StatementButton>
      {open && <AlertList alerts={alerts} words={words} onClose={() => setOpen(false)} />}
    </>
  );
}

/** One row for all of a place's alerts, or for a check that failed. */
export function AlertRow({
  alerts,
  forecast,
}: {
  alerts: Alerts;
  forecast: Forecast | undefined;
}): ReactNode {
  const colors = useColors();
  const text = useText(alertText);
  const words = describeAlerts(alerts, useFormat(), forecast);
  const { check, fetching } = alerts;
  const { summary, caveat } = words;

  // A failure keeps its row while it is tried again, so that the screen does not jump.
  const [failed, setFailed] = useState(false);
  if (check !== 'checking' && failed !== (check === 'failed')) setFailed(!failed);
  if (!summary && !caveat && !failed) return null;

  const status = (!fetching && caveat) || text.checking;
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: summary ? colors.danger : colors.stale },
      ]}
    >
      {summary ? (
        <Summary alerts={alerts} words={words} summary={summary} />
      ) : (
        <Statement says={status} style={[styles.line, styles.status]}>
          <Icon of={TriangleAlert} size={19} tone="stale" />
          <Text size="secondary" weight="semibold">
            {status}
          </Text>
        </Statement>
      )}
      {failed && (
        <IconButton
          label={text.retry}
          icon={fetching ? Ellipsis : RefreshCw}
          tone="accent"
          onPress={alerts.refresh}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  summary: { justifyContent: 'flex-end' },
  status: { flexBasis: 0, flexWrap: 'nowrap' },
  words: { flexGrow: 1, flexShrink: 1 },
  title: { alignItems: 'baseline', rowGap: 0 },
  retry: { backgroundColor: 'transparent' },
});
