import type { Slot } from '@windchill/core/forecast/hours';
import { HOUR_MS, type LocalTime, wallClock } from '@windchill/core/forecast/local-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Geometry } from './geometry';
import { AXIS_WIDTH, LABEL_SCALE } from './size';
import { chartText } from '../../i18n/catalogues/chart';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

const LABEL_WIDTH = 84;

export function Axes({
  geometry,
  slots,
  now,
}: {
  geometry: Geometry;
  slots: readonly Slot[];
  now: LocalTime;
}): ReactNode {
  const format = useFormat();
  const text = useText(chartText);
  const { x, y, ticks, width, height } = geometry;

  const room = format.timeOfDay(0).length * 7.5;
  const everyHours = x(6) >= room ? 6 : 12;
  const times = slots.flatMap(({ at }, index) => {
    if (index === 0)
      return { index, label: now.ms >= at.ms && now.ms < at.ms + HOUR_MS ? text.now : format.time(at) };
    const fits = x(index) >= room && width - x(index) >= room / 2 - 12;
    return fits && wallClock(at).getUTCHours() % everyHours === 0 ? { index, label: format.time(at) } : [];
  });
  const labels = [
    ...ticks.map((tick) => ({
      label: `${format.number(tick)}°`,
      style: [styles.degrees, { top: y(tick) - 7 }],
    })),
    ...times.map(({ index, label }) => ({
      label,
      style: [styles.time, { top: height + 7, left: x(index) - LABEL_WIDTH / 2 }],
    })),
  ];

  return labels.map(({ label, style }, index) => (
    <Text key={index} size={11} tone="muted" maxFontSizeMultiplier={LABEL_SCALE} style={style}>
      {label}
    </Text>
  ));
}

const styles = StyleSheet.create({
  degrees: { position: 'absolute', left: -AXIS_WIDTH - 12, width: AXIS_WIDTH + 8, textAlign: 'right' },
  time: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
});
