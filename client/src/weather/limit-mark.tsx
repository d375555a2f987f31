import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { briefText } from '../i18n/catalogues/plan-brief';
import { Row } from '../ui/layout';
import { useColors, useText } from '../ui/preferences';
import { Text } from '../ui/text';

/** Underlines its parent as the chart does: a bar when past the limit, and dots where that is unknown. */
export function LimitMark({
  verdict,
  style = styles.under,
}: {
  verdict?: Verdict;
  style?: ViewStyle;
}): ReactNode {
  const backgroundColor = useColors().text;
  if (!verdict || verdict === 'notPast') return null;
  return (
    <View testID={`mark-${verdict}`} style={[styles.mark, style]}>
      {(verdict === 'past' ? (['100%'] as const) : [4, 4, 4]).map((width, index) => (
        <View key={index} style={{ width, height: 4, borderRadius: 2, backgroundColor }} />
      ))}
    </View>
  );
}

/** Names the marks that are in use. */
export function LimitKey({ verdicts }: { verdicts: readonly (Verdict | undefined)[] }): ReactNode {
  const names = useText(briefText).verdict;
  return (['past', 'unknown'] as const).map(
    (verdict) =>
      verdicts.includes(verdict) && (
        <Row key={verdict} aria-hidden style={styles.key}>
          <LimitMark verdict={verdict} style={styles.sample} />
          <Text size="fine" tone="muted">
            {names[verdict]}
          </Text>
        </Row>
      ),
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  under: { position: 'absolute', left: 6, right: 6, bottom: -7 },
  key: { columnGap: 6, maxWidth: '100%' },
  sample: { width: 16 },
});
