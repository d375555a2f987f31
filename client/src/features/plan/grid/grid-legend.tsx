import { CATEGORIES } from '@windchill/core/exposure/exposure';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { Cell } from './cells';
import { caret, cross, paintOf } from './shapes';
import { planText } from '../../../i18n/catalogues/plan';
import { weatherText } from '../../../i18n/catalogues/weather';
import { Row } from '../../../ui/layout';
import { useColors, useScheme, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { LimitKey } from '../../../weather/limit-mark';

const SAMPLE = { x: 0, y: 0, width: 10, height: 12 };

function entry(label: string, sample: ReactNode): ReactNode {
  return (
    <View key={label} style={styles.entry}>
      {sample}
      <Text size="fine" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function block(look: ViewStyle): ReactNode {
  return <View style={[styles.block, look]} />;
}

function glyph(path: PathProps): ReactNode {
  return (
    <Svg width={SAMPLE.width} height={SAMPLE.height}>
      <Path {...path} />
    </Svg>
  );
}

/** Names every colour and mark that the picture holds. */
export function GridLegend({ cells, anyPast }: { cells: readonly Cell[]; anyPast: boolean }): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const text = useText(planText);
  const names = useText(weatherText).category;
  const drawn = new Set(cells.map(({ slot }) => slot.hour?.category));
  return (
    <View aria-hidden testID="grid-legend" style={styles.legend}>
      <Row wrap gap="m">
        {[null, ...CATEGORIES].map((category) => {
          const { fill, stroke } = paintOf(category, scheme);
          const sample = block({ backgroundColor: fill, borderColor: stroke, borderWidth: 1 });
          return drawn.has(category) && entry(category ? names[category] : text.noRisk, sample);
        })}
      </Row>
      <Row wrap gap="m">
        {entry(text.light.day, block({ backgroundColor: colors.muted, width: 7, height: 16 }))}
        {entry(text.light.night, block({ backgroundColor: colors.muted, width: 7, height: 8 }))}
        {entry(text.now, glyph({ d: caret({ ...SAMPLE, y: SAMPLE.height }), fill: colors.text }))}
        {anyPast && <LimitKey />}
        {drawn.has(undefined) && entry(text.unknown, glyph({ d: cross(SAMPLE), stroke: colors.muted }))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.s },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  block: { width: 12, height: 12, borderRadius: 2 },
});
