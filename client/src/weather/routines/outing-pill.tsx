import type { Limit } from '@windchill/core/plan/choices';
import type { Outing } from '@windchill/core/plan/outing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { Pill } from '../pill';

interface OutingPillProps {
  outing: Pick<Outing, 'worst' | 'deciding' | 'verdict'>;
  limit: Limit | null;
  small?: boolean;
}

/**
 * The number that the limit goes by, on the colour of the worst exposure. Where hours are missing it is a
 * question mark, since the worst of the known ones could pass for a mild day.
 */
export function OutingPill({
  outing: { worst, deciding, verdict },
  limit,
  small,
}: OutingPillProps): ReactNode {
  const colors = useColors();
  if (worst && deciding && verdict !== 'unknown') {
    const airC = limit?.measure === 'air' ? deciding.tempC : undefined;
    return <Pill exposure={worst} airC={airC} small={small} past={verdict === 'past'} />;
  }
  return (
    <View style={[styles.unknown, !small && styles.usual, { borderColor: colors.muted }]}>
      <Text weight="semibold" tone="muted" center>
        ?
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unknown: {
    minHeight: 31,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  usual: { minWidth: 54, minHeight: 35 },
});
