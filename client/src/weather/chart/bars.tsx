import type { Slot } from '@windchill/core/forecast/hours';
import { summariseSky } from '@windchill/core/forecast/sky';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Geometry, runsOf } from './geometry';
import { Label, LABEL_HEIGHT, useLabelWidth } from './label';
import { listed } from '../../i18n/format/format';
import { useColors, useFormat } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { amountsLine, shortAmounts } from '../wording/sky';

const TALLEST = 16;
const WIDEST = 14;
/** A bar is full at this much water an hour, or at the wettest hour's, so that a drizzle looks like one. */
const FULL_MM = 1.5;

/** Each hour's rain or snow on the chart's base line, and their sum beside the bars where that fits. */
export function Bars({
  geometry,
  slots,
  height,
}: {
  geometry: Geometry;
  slots: readonly Slot[];
  height: number;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const widthOf = useLabelWidth();
  const { x, width } = geometry;
  // A centimetre of snow is about a millimetre of water.
  const amounts = slots.map(({ hour }) => hour?.precipMm || hour?.snowCm || 0);
  const full = Math.max(FULL_MM, ...amounts);
  const barWidth = Math.min(WIDEST, x(1) - 2);

  const summary = summariseSky(slots.map(({ hour }) => hour));
  const inWords = amountsLine(summary, format);
  const sum = widthOf(inWords) <= width ? inWords : listed(...shortAmounts(summary, format));
  const free = runsOf(amounts.map((amount) => (amount > 0 ? null : amount))).find(
    ({ from, to }) => x(to + 1 - from) >= widthOf(sum),
  );

  return (
    <View style={[styles.base, { top: geometry.height, height, borderColor: colors.line }]}>
      {amounts.map(
        (amount, index) =>
          amount > 0 && (
            <View
              key={index}
              testID="precipitation-bar"
              style={[
                styles.bar,
                {
                  left: x(index) + 1,
                  width: barWidth,
                  height: Math.max(3, (TALLEST * amount) / full),
                  backgroundColor: colors.precipitation,
                },
              ]}
            />
          ),
      )}
      {sum !== '' && (
        <Label
          center={false}
          left={free ? x(free.from) + space.xs : 0}
          top={height - LABEL_HEIGHT - (free ? 0 : TALLEST)}
          width={widthOf(sum)}
        >
          {sum}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  base: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1 },
  bar: { position: 'absolute', bottom: 0, borderRadius: 2 },
});
