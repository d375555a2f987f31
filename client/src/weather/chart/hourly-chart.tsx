import { type Hour, knownHours, type Slot } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import { summariseSky } from '@windchill/core/forecast/sky';
import type { Coordinates } from '@windchill/core/places/place';
import type { ShownLimit } from '@windchill/core/plan/limit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Backdrop, LimitLine } from './backdrop';
import { Bars } from './bars';
import { Columns } from './columns';

import { geometryOf } from './geometry';
import { Lines } from './lines';
import { Dot, LoneHours } from './marks';
import { Scrubber } from './scrubber';
import { chartRowsOf, PLOT_HEIGHT, SIDE_ROOM } from './size';
import { chartText } from '../../i18n/catalogues/chart';
import { weatherText } from '../../i18n/catalogues/weather';
import type { Format } from '../../i18n/format/format';
import { useFormat } from '../../ui/preferences';
import { amountsLine } from '../wording/sky';

export interface HourlyChartProps {
  /** Consecutive real hours, at least one of them known. */
  slots: readonly Slot[];
  now: LocalTime;
  coldest: Hour | null;
  place: Coordinates;
  limit: ShownLimit | null;
}

function summaryOf(slots: readonly Slot[], now: LocalTime, format: Format): string {
  const text = chartText[format.language];
  const names = weatherText[format.language];
  const hours = knownHours(slots);
  const range = (name: string, valuesC: number[]): string | false =>
    valuesC.length > 0 &&
    text.range(name, format.temp(Math.min(...valuesC)), format.temp(Math.max(...valuesC)));
  const windChillsC = hours.filter(({ kind }) => kind === 'windChill').map(({ valueC }) => valueC);
  const tempsC = hours.map(({ tempC }) => tempC);
  return format.aloud(
    text.hourly(format.moment(slots[0]?.at ?? now, now), format.moment(slots.at(-1)?.at ?? now, now)),
    range(names.windChill, windChillsC),
    range(names.air, tempsC),
    amountsLine(summariseSky(slots.map(({ hour }) => hour)), format),
  );
}

/** Wind chill, air, sky and precipitation by the hour. A calm, warm or missing hour is a gap, never a value. */
export function HourlyChart({ slots, now, coldest, place, limit }: HourlyChartProps): ReactNode {
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const geometry = geometryOf(slots, format.tempUnit, width, PLOT_HEIGHT, limit?.valueC);
  const rows = chartRowsOf(slots);
  const coldestIndex = slots.findIndex(({ at }) => at.ms === coldest?.at.ms);

  return (
    <GestureHandlerRootView
      style={[styles.chart, { height: rows.total, paddingTop: rows.icons + rows.numbers }]}
    >
      {/* A screen that is covered by another measures zero, and keeps what it had. */}
      <View
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && (
          <View aria-hidden style={styles.drawing}>
            <Backdrop geometry={geometry} slots={slots} />
            <Columns geometry={geometry} rows={rows} slots={slots} place={place} now={now} />
            <Bars geometry={geometry} slots={slots} height={rows.bars} />
            {limit && <LimitLine geometry={geometry} limit={limit} />}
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
          limit={limit}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SIDE_ROOM },
  plot: { height: PLOT_HEIGHT },
  drawing: { flex: 1, pointerEvents: 'none' },
});
