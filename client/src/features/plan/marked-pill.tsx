import type { Exposure } from '@windchill/core/exposure';
import type { Verdict } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitMark } from '../../ui/limit-mark';
import { Pill } from '../../ui/pill';
import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';

interface MarkedPillProps {
  /** Null where nothing is known. */
  exposure: Exposure | null;
  verdict: Verdict;
  large?: boolean;
}

export function MarkedPill({ exposure, verdict, large }: MarkedPillProps): ReactNode {
  const colors = useColors();
  return exposure ? (
    <View>
      <Pill exposure={exposure} large={large} />
      <LimitMark verdict={verdict} />
    </View>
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
