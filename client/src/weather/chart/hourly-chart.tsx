import type { Hour, Slot } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Axes } from './axes';
import { geometryOf, runsOf } from './geometry';
import { Lines } from './lines';
import { Backdrop, Dot, LoneHours } from './marks';
import { Scrubber } from './scrubber';
import { AXIS_WIDTH, CHART_HEIGHT, PLOT_HEIGHT } from './size';
import { chartText } from '../../i18n/catalogues/chart';
import { weatherText } from '../../i18n/catalogues/weather';
import type { Format } from '../../i18n/format/format';
import { useColors, useFormat, useScheme } from '../../ui/preferences';
import { space, swatchOf } from '../../ui/tokens';

export interface HourlyChartProps {
  /** Consecutive real hours, at least one of them known. */
  slots: readonly Slot[];
  now: LocalTime;
  coldest: Hour | null;
  /** Underlines the hours that it holds for, and names them in the readout. */
  mark?: { label: string; holdsFor(hour: Hour): boolean };
}

function summaryOf(slots: readonly Slot[], now: LocalTime, format: Format): string {
  const text = chartText[format.language];
  const names = weatherText[format.language];
  const hours = slots.flatMap(({ hour }) => hour ?? []);
  const range = (name: string, valuesC: number[]): string | false =>
    valuesC.length > 0 &&
    text.range(name, format.temp(Math.min(...valuesC)), format.temp(Math.max(...valuesC)));
  const windChillsC = hours.filter(({ kind }) => kind === 'windChill').map(({ valueC }) => valueC);
  const tempsC = hours.map(({ tempC }) => tempC);
  return format.aloud(
    text.hourly(format.moment(slots[0]?.at ?? now, now), format.moment(slots.at(-1)?.at ?? now, now)),
    range(names.windChill, windChillsC),
    range(names.air, tempsC),
  );
}

/** Wind chill and air by the hour. A calm, warm or missing hour is a gap, never a value. */
export function HourlyChart({ slots, now, coldest, mark }: HourlyChartProps): ReactNode {
  const format = useFormat();
  const colors = useColors();
  const scheme = useScheme();
  const [width, setWidth] = useState(0);

  const geometry = geometryOf(slots, format.tempUnit, width, PLOT_HEIGHT);
  const coldestIndex = slots.findIndex(({ at }) => at.ms === coldest?.at.ms);
  const bandColor =
    coldest?.category && coldest.category !== 'low' ? swatchOf(coldest.category, scheme).fill : colors.accent;
  const noteOf = ({ hour }: Slot): string | undefined =>
    hour && mark?.holdsFor(hour) ? mark.label : undefined;

  return (
    <GestureHandlerRootView style={styles.chart}>
      {/* A screen that is covered by another measures zero, and keeps what it had. */}
      <View
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <Backdrop
              geometry={geometry}
              band={coldestIndex < 0 ? undefined : { index: coldestIndex, color: bandColor }}
              marked={runsOf(slots.map((slot) => (noteOf(slot) ? 1 : null)))}
            />
            <Axes geometry={geometry} slots={slots} now={now} />
            {slots.length > 1 && <Lines geometry={geometry} />}
            <LoneHours geometry={geometry} />
            <Dot
              geometry={geometry}
              series={coldest?.kind === 'windChill' ? 'windChill' : 'air'}
              index={coldestIndex}
              ring
            />
          </View>
        )}
        <Scrubber
          geometry={geometry}
          slots={slots}
          now={now}
          summary={summaryOf(slots, now, format)}
          noteOf={noteOf}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, paddingLeft: AXIS_WIDTH, paddingRight: space.xs },
  plot: { height: PLOT_HEIGHT },
  drawing: { flex: 1, pointerEvents: 'none' },
});
