import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { PlanDay } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMNS } from './cells';
import { HEADROOM, ROW_HEIGHT } from './shapes';
import { useFormat } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { LABEL_SCALE } from '../../../weather/chart/size';

const AXIS_HEIGHT = 16;

/** Each label starts where its hour does. */
export function HourAxis({ width }: { width: number }): ReactNode {
  const format = useFormat();
  const roomy = width / 4 >= format.timeOfDay(0).length * 7.5;
  return (
    <View aria-hidden style={{ height: AXIS_HEIGHT }}>
      {(roomy ? [0, 6, 12, 18] : [0, 12]).map((hour) => (
        <Text
          key={hour}
          size={11}
          tone="muted"
          maxFontSizeMultiplier={LABEL_SCALE}
          style={[styles.label, { left: `${(hour / COLUMNS) * 100}%` }]}
        >
          {format.timeOfDay(hour * 60)}
        </Text>
      ))}
    </View>
  );
}

export function DayAxis({ days, now }: { days: readonly PlanDay[]; now: LocalTime }): ReactNode {
  const format = useFormat();
  return days.map(({ date }, row) => (
    <Text
      key={date}
      aria-hidden
      size="fine"
      weight="semibold"
      maxFontSizeMultiplier={LABEL_SCALE}
      style={[styles.label, { left: 0, top: AXIS_HEIGHT + HEADROOM + row * ROW_HEIGHT + 9 }]}
    >
      {format.day(date, now)}
    </Text>
  ));
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
