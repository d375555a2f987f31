import type { Slot } from '@windchill/core/forecast/hours';
import type { Limit } from '@windchill/core/plan/choices';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { gapsOf, type Geometry, limitLabelSpot } from './geometry';
import { Label, LABEL_HEIGHT, useLabelWidth } from './label';
import { SIDE_ROOM } from './size';
import { chartText } from '../../i18n/catalogues/chart';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';

/** What lies behind the lines: each gap with its reason, and the shade between air and wind chill. */
export function Backdrop({ geometry, slots }: { geometry: Geometry; slots: readonly Slot[] }): ReactNode {
  const colors = useColors();
  const text = useText(chartText);
  const widthOf = useLabelWidth();
  const { width, height, air, windChill, x, y } = geometry;
  const shade = area<number | null>()
    .curve(curveMonotoneX)
    .defined((value) => value !== null)
    .x((_, index) => x(index))
    .y0((_, index) => y(air[index] ?? 0))
    .y1((value) => y(value ?? 0))(windChill);

  const gaps = gapsOf(slots, geometry);
  const labels: { reason: string; left: number; top: number; width: number }[] = [];
  // The widest gaps are named first, and a narrow one only where its name still has room.
  for (const gap of [...gaps].sort((a, b) => b.right - b.left - (a.right - a.left))) {
    const reason = text.gap[gap.reason];
    const left = (gap.left + gap.right - widthOf(reason)) / 2;
    const clear = labels.every(
      (other) => other.left + other.width <= left || left + widthOf(reason) <= other.left,
    );
    const airRunsLow = air.some(
      (value, index) =>
        value !== null &&
        x(index + 1) > left &&
        x(index - 1) < left + widthOf(reason) &&
        y(value) > height - 2 * LABEL_HEIGHT,
    );
    const top = airRunsLow ? 2 * LABEL_HEIGHT : height - LABEL_HEIGHT - space.s;
    if (clear) labels.push({ reason, left, top, width: widthOf(reason) });
  }

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {gaps.map(({ left, right }) => (
          <Rect key={left} x={left} width={right - left} height={height} rx={6} fill={colors.background} />
        ))}
        {shade !== null && <Path d={shade} fill={colors.accent} opacity={0.12} />}
      </Svg>
      {labels.map(({ reason, ...spot }) => (
        <Label key={spot.left} {...spot}>
          {reason}
        </Label>
      ))}
    </>
  );
}

export function LimitLine({ geometry, limit }: { geometry: Geometry; limit: Limit }): ReactNode {
  const colors = useColors();
  const label = useText(chartText).limit[limit.measure](useFormat().temp(limit.valueC));
  const width = useLabelWidth()(label);
  if (geometry.limit === null) return null;
  const top = geometry.y(geometry.limit);
  return (
    <>
      <View testID="limit-line" style={[styles.line, { top, backgroundColor: colors.text }]} />
      <Label {...limitLabelSpot(geometry, top, { width, height: LABEL_HEIGHT })} width={width} tone="text">
        {label}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: -SIDE_ROOM, right: -SIDE_ROOM, height: 1 },
});
