import { HOUR_MS } from '@windchill/core/forecast/local-time';
import { GRID_KM, LAYER_STALE_AFTER_MS } from '@windchill/core/layer/frames';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Legend } from './legend';
import type { LayerState } from './use-layer';
import { commonText } from '../../../i18n/catalogues/common';
import { mapLayerText } from '../../../i18n/catalogues/map-layer';
import { dotted } from '../../../i18n/format/format';
import { useNow } from '../../../state/use-now';
import { Banner } from '../../../ui/banner';
import { Row } from '../../../ui/layout';
import { ExternalLink } from '../../../ui/link';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { TimeControl } from '../../../weather/time-control/time-control';
import { useChosenMs, useTimeChoice } from '../../../weather/time-control/use-chosen-time';

/** Who made the layer and when, and which moment it shows where that is not the one chosen. */
function Source({ layer, frame }: NonNullable<LayerState['shown']>): ReactNode {
  const format = useFormat();
  const text = useText(mapLayerText);
  const { stops, index } = useTimeChoice();
  const ageMs = useNow() - Date.parse(layer.asOf);
  const frameAt = { ...(stops[index] ?? stops[0]).at, ms: Date.parse(frame.time) };
  const differs = frameAt.ms !== useChosenMs();
  const age = format.duration(Math.max(1, Math.ceil(ageMs / HOUR_MS)) * HOUR_MS);
  return (
    <Row wrap style={styles.source}>
      <ExternalLink {...layer.attribution} />
      <Text size="fine" tone={ageMs > LAYER_STALE_AFTER_MS ? 'stale' : 'muted'}>
        {dotted(format.distance(GRID_KM), text.age(age), differs && text.shownFor(format.time(frameAt)))}
      </Text>
    </Row>
  );
}

function Loading(): ReactNode {
  const text = useText(mapLayerText);
  return (
    <Row gap="xs" style={styles.source}>
      <ActivityIndicator aria-hidden size={12} color={useColors().muted} />
      <Text size="fine" tone="muted">
        {text.loading}
      </Text>
    </Row>
  );
}

interface LayerCardProps extends LayerState {
  offlineAction?: ComponentProps<typeof Banner>['action'];
}

export function LayerTrouble({ trouble, retry, offlineAction }: LayerCardProps): ReactNode {
  const text = useText(mapLayerText);
  const again = { label: useText(commonText).retry, onPress: retry };
  const actions = { offline: offlineAction, failed: again, incomplete: again, outOfReach: undefined };
  if (!trouble) return null;
  return (
    <Banner
      stale
      icon={trouble === 'offline' ? WifiOff : CloudOff}
      message={text[trouble]}
      action={actions[trouble]}
    />
  );
}

/** What the colours mean or why they are missing, and the time that the whole map shows. */
export function LayerCard(props: LayerCardProps): ReactNode {
  const { on, shown, loading, trouble } = props;
  const text = useText(mapLayerText);
  const { index, label } = useTimeChoice();

  return (
    <View style={styles.card}>
      <Row spread wrap style={styles.head}>
        <Text
          heading={2}
          size="heading"
          weight="bold"
          maxFontSizeMultiplier={1.5}
          tone={index > 0 ? 'accent' : 'text'}
        >
          {index > 0 ? text.titleAt(label) : text.titleNow}
        </Text>
        {!on && (
          <Text size="fine" tone="muted">
            {text.off}
          </Text>
        )}
        {loading ? <Loading /> : shown && <Source {...shown} />}
      </Row>
      <LayerTrouble {...props} />
      {(shown ?? (loading && !trouble)) && <Legend />}
      <TimeControl />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  head: { rowGap: 0 },
  source: { maxWidth: '100%', rowGap: 0 },
});
