import { knownHours } from '@windchill/core/forecast/hours';
import { sourcesOf } from '@windchill/core/forecast/source';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { IconButton } from '../../ui/button';
import { Fill, Row } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/tokens';
import { Credit } from '../../weather/credit';

interface ProvenanceProps {
  view: ForecastView;
  refreshing: boolean;
  onRefresh: () => void;
  /** A button that loads later. Its room is kept. */
  share: ReactNode;
}

/** How old the data is and whose, right under the number. */
export function Provenance({ view, refreshing, onRefresh, share }: ProvenanceProps): ReactNode {
  const text = useText(placeText);
  return (
    <Row style={styles.provenance}>
      <Fill>
        <Credit brief view={view} sources={sourcesOf([view, ...knownHours(view.next24)])} />
      </Fill>
      <View style={styles.share}>{share}</View>
      <IconButton
        label={text.refresh}
        icon={RefreshCw}
        busy={refreshing}
        tone="muted"
        onPress={onRefresh}
        style={styles.bare}
      />
    </Row>
  );
}

export function Disclaimer({ alertStatus }: { alertStatus?: string }): ReactNode {
  const { disclaimer } = useText(commonText);
  const lines = [alertStatus, disclaimer];
  return (
    <View style={styles.print}>
      {lines.map(
        (line) =>
          line && (
            <Text key={line} size="fine" tone="muted">
              {line}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  provenance: { paddingLeft: space.xs, marginRight: -space.s, columnGap: 0, marginVertical: -space.s },
  share: { width: TARGET },
  bare: { backgroundColor: 'transparent' },
  print: { paddingHorizontal: 6, gap: space.s },
});
