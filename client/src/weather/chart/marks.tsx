import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Rect } from 'react-native-svg';

import { type Geometry, type Run, runsOf, type Series } from './geometry';
import { useColors } from '../../ui/preferences';
import { radius } from '../../ui/tokens';

interface BackdropProps {
  geometry: Geometry;
  band?: { index: number; color: string };
  /** Hours to underline. */
  marked: Run[];
}

/** What lies behind the lines: the grid, the coldest period, and the gap between air and wind chill. */
export function Backdrop({ geometry, band, marked }: BackdropProps): ReactNode {
  const colors = useColors();
  const { width, height, air, windChill, ticks, x, y } = geometry;
  const edge = (series: Series, { from, to }: Run): string[] =>
    series.slice(from, to + 1).map((value, index) => `${x(from + index)},${y(value ?? 0)}`);
  const span = (from: number, to: number): { x: number; width: number } => {
    const left = Math.max(0, x(from));
    return { x: left, width: Math.min(width, x(to)) - left };
  };
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {ticks.map((tick) => (
        <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
      ))}
      {band && (
        <Rect
          {...span(band.index - 1.5, band.index + 1.5)}
          height={height}
          rx={6}
          fill={band.color}
          opacity={0.2}
        />
      )}
      {runsOf(windChill).map((run) => (
        <Polygon
          key={run.from}
          points={[...edge(air, run), ...edge(windChill, run).reverse()].join(' ')}
          fill={colors.accent}
          opacity={0.09}
        />
      ))}
      {marked.map(({ from, to }) => (
        <Rect
          key={from}
          testID="marked-hours"
          {...span(from - 0.5, to + 0.5)}
          y={height - 4}
          height={4}
          rx={2}
          fill={colors.text}
        />
      ))}
    </Svg>
  );
}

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
