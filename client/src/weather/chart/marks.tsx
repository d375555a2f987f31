import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Geometry, runsOf } from './geometry';
import { useColors } from '../../ui/preferences';
import { radius } from '../../ui/tokens';

interface DotProps {
  geometry: Geometry;
  series: 'air' | 'windChill';
  index: number;
  /** A ring marks an hour; a solid dot is a lone hour that no line reaches. */
  ring?: boolean;
}

export function Dot({ geometry, series, index, ring }: DotProps): ReactNode {
  const colors = useColors();
  const value = geometry[series][index];
  if (value === null || value === undefined) return null;
  const size = ring ? 13 : 6;
  return (
    <View
      style={[
        styles.dot,
        { left: geometry.x(index) - size / 2, top: geometry.y(value) - size / 2, width: size, height: size },
        { borderColor: series === 'air' ? colors.muted : colors.accent, backgroundColor: colors.card },
      ]}
    />
  );
}

export function LoneHours({ geometry }: { geometry: Geometry }): ReactNode {
  return (['air', 'windChill'] as const).flatMap((series) =>
    runsOf(geometry[series])
      .filter(({ from, to }) => from === to)
      .map(({ from }) => <Dot key={series + from} geometry={geometry} series={series} index={from} />),
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', borderWidth: 3, borderRadius: radius.round },
});
