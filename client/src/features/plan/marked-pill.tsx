import type { Exposure } from '@windchill/core/exposure/exposure';
import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { Pill } from '../../weather/pill';

interface MarkedPillProps {
  /** Null where nothing is known. */
  exposure: Exposure | null;
  verdict: Verdict;
  large?: boolean;
}

/** A question mark where hours are missing, since the worst of the known ones could pass for a mild day. */
export function MarkedPill({ exposure, verdict, large }: MarkedPillProps): ReactNode {
  const colors = useColors();
  return exposure && verdict !== 'unknown' ? (
    <Pill exposure={exposure} large={large} past={verdict === 'past'} />
  ) : (
    <View style={[styles.unknown, { borderColor: colors.muted }]}>
      <Text weight="semibold" tone="muted" center>
        ?
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unknown: {
    minWidth: 52,
    minHeight: 31,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
