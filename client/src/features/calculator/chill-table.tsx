import { assess, type Exposure } from '@windchill/core/exposure/exposure';
import { type TempUnit, toCelsius, toKmh, type WindUnit } from '@windchill/core/exposure/units';
import type { Typed } from '@windchill/core/input/quantity';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculatorText } from '../../i18n/catalogues/calculator';
import { Card } from '../../ui/layout';
import { useColors, useFormat, useScheme, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space, swatchOf, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { describeReading } from '../../weather/wording/reading';

const COLUMNS: Record<TempUnit, number[]> = { C: [0, -10, -20, -30, -40], F: [30, 15, 0, -20, -40] };
const ROWS: Record<WindUnit, number[]> = {
  kmh: [10, 20, 30, 40, 60],
  mph: [5, 10, 15, 25, 40],
  ms: [3, 5, 8, 12, 17],
  kn: [5, 10, 15, 20, 30],
};
/** Five columns must fit 320 points. The result above grows fully. */
const MAX_SCALE = 1.1;

type OnChoose = (degrees: Typed<TempUnit>, windSpeed: Typed<WindUnit>) => void;

interface CellProps {
  degrees: number;
  speed: number;
  chosen: boolean;
  onChoose: OnChoose;
}

const Cell = memo(function Cell({ degrees, speed, chosen, onChoose }: CellProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(calculatorText);
  const exposure = assess(toCelsius(degrees, format.tempUnit), toKmh(speed, format.windUnit));
  const { fill, text: ink, outline } = swatchOf(exposure.category, useScheme());
  return (
    <Touchable
      aria-label={text.cell(
        format.aloud(format.temp(exposure.tempC)),
        format.speed(exposure.windKmh),
        describeReading(exposure, format).spoken,
      )}
      onPress={() =>
        onChoose(
          { text: format.number(degrees), unit: format.tempUnit },
          { text: format.number(speed), unit: format.windUnit },
        )
      }
      style={[styles.target, chosen && { borderColor: colors.text }]}
    >
      <View style={[styles.cell, { backgroundColor: fill, borderColor: chosen ? colors.card : outline }]}>
        <Text size={14} weight="semibold" color={ink} maxFontSizeMultiplier={MAX_SCALE} style={styles.value}>
          {format.temp(exposure.valueC)}
        </Text>
      </View>
    </Touchable>
  );
});

export function ChillTable({ chosen, onChoose }: { chosen: Exposure | null; onChoose: OnChoose }): ReactNode {
  const format = useFormat();
  const { tempUnit, windUnit } = format;
  const label = (words: string, style: object): ReactNode => (
    <Text
      key={words}
      aria-hidden
      size="fine"
      tone="muted"
      center
      maxFontSizeMultiplier={MAX_SCALE}
      style={style}
    >
      {words}
    </Text>
  );
  return (
    <Card title={useText(calculatorText).chart}>
      <View style={styles.table}>
        <View style={styles.row}>
          {label(format.windSymbol, styles.speed)}
          {COLUMNS[tempUnit].map((degrees) => label(`${format.number(degrees)}°`, styles.column))}
        </View>
        {ROWS[windUnit].map((speed, row) => (
          <View key={row} style={styles.row}>
            {label(String(speed), styles.speed)}
            {COLUMNS[tempUnit].map((degrees, column) => (
              <Cell
                key={column}
                degrees={degrees}
                speed={speed}
                chosen={
                  chosen?.tempC === toCelsius(degrees, tempUnit) && chosen.windKmh === toKmh(speed, windUnit)
                }
                onChoose={onChoose}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { marginLeft: -space.s, marginRight: -space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  speed: { width: 46, flexShrink: 0 },
  column: { flex: 1 },
  target: {
    flex: 1,
    height: TARGET,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill + 3,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill + 1,
  },
  value: { flexShrink: 0, letterSpacing: -0.3 },
});
