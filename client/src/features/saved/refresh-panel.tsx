import { creditsOf } from '@windchill/core/forecast/credits';
import { partsOf } from '@windchill/core/forecast/merge';
import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CoverageBanner } from './coverage-banner';
import { savedText } from '../../i18n/catalogues/saved';
import { type CachedForecast, useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useSavedRefresh } from '../../state/forecasts/use-saved-refresh';
import { useOnline } from '../../state/use-online';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { Card, Row, useWide } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { useToast } from '../../ui/toast';
import { space } from '../../ui/tokens';

/** Keeps the rows fresh and says how that went. It stays in view, so the providers' credit is beside every row. */
export function RefreshPanel(): ReactNode {
  return <Panel cached={useCachedForecasts(useUserData(({ saved }) => saved))} />;
}

/** Apart, so that a change of tab does not go through every place's query. */
function Panel({ cached }: { cached: CachedForecast[] }): ReactNode {
  const colors = useColors();
  const text = useText(savedText);
  const toast = useToast();
  const wide = useWide();
  const scale = useTextScale();
  const inSight = useIsFocused();
  const { status, refreshAll, dismiss } = useSavedRefresh(inSight);
  const forecasts = cached.map(({ forecast }) => forecast);
  const failed = cached.filter((each) => each.failed).length;
  const online = useOnline();

  const failing = failed > 0 && online;
  const reportFailure = useEffectEvent(
    () => inSight && status === 'idle' && toast({ message: text.someFailed }),
  );
  useEffect(() => {
    if (failing) reportFailure();
  }, [failing]);

  const button = (
    <Button
      kind={wide ? 'secondary' : 'plain'}
      icon={RefreshCw}
      label={status === 'refreshing' ? text.refreshing : text.refreshAll}
      onPress={refreshAll}
    />
  );

  return (
    <ScrollView
      style={
        wide ? styles.aside : [styles.foot, status === 'done' && styles.tall, { borderColor: colors.line }]
      }
    >
      {wide && (
        <Card title={text.trip}>
          <Text tone="muted">{text.tripBody}</Text>
          {button}
        </Card>
      )}
      {status === 'done' && (
        <View style={styles.outcome}>
          <CoverageBanner forecasts={forecasts} failed={failed} onClose={dismiss} />
        </View>
      )}
      <Row wrap style={styles.line}>
        <View style={[styles.credits, { flexBasis: 110 * scale }]}>
          {creditsOf(forecasts.flatMap(partsOf)).map((credit) => (
            <ExternalLink key={credit.text} {...credit} />
          ))}
        </View>
        {!wide && button}
      </Row>
    </ScrollView>
  );
}

const BELOW_HEADER = 80;

const styles = StyleSheet.create({
  // With the largest text it scrolls, and leaves the list its room.
  foot: { flexGrow: 0, maxHeight: '25%', paddingHorizontal: space.l, borderTopWidth: 1 },
  tall: { maxHeight: '50%' },
  aside: { flexGrow: 0, width: '40%', marginTop: BELOW_HEADER, paddingRight: space.l },
  outcome: { paddingTop: space.m },
  line: { rowGap: 0 },
  credits: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: space.m,
    paddingLeft: 6,
    paddingVertical: 14,
  },
});
