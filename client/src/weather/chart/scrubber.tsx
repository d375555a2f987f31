import type { Slot } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Geometry } from './geometry';
import { Dot } from './marks';
import { SIDE_ROOM } from './size';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, listed } from '../../i18n/format/format';
import { adjustable } from '../../ui/adjustable';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { describeReading } from '../wording/reading';
import { hourSkyLine } from '../wording/sky';

interface ScrubberProps {
  geometry: Geometry;
  slots: readonly Slot[];
  now: LocalTime;
  summary: string;
  limit: ShownLimit | null;
}

/** Reads out one hour, chosen by finger, pointer, arrow keys or a screen reader's swipe. */
export function Scrubber({ geometry, slots, now, summary, limit }: ScrubberProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(weatherText);
  const [chosen, setChosen] = useState<number | null>(null);

  const last = slots.length - 1;
  const indexAt = (x: number): number => Math.max(0, Math.min(last, Math.round((x / geometry.width) * last)));
  const follow = ({ x }: { x: number }): void => setChosen(indexAt(x));
  const clear = (): void => setChosen(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(clear);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => setChosen((index) => (index === indexAt(x) ? null : indexAt(x))));

  const index = Math.min(chosen ?? 0, last);
  const slot = slots[index];
  if (!slot) return null;
  const { at, hour } = slot;
  const words = hour && describeReading(hour, format);
  const sky = hour && hourSkyLine(hour, format);
  const past = hour && limit && isPast(limit, hour) && briefText[format.language].verdict.past;
  const clocksChange =
    slots.some((each) => each.at.offsetMin !== now.offsetMin) && at.offsetMin === now.offsetMin;
  const time = format.moment(at, now) + (clocksChange ? ` (${format.offset(at)})` : '');

  const browserProps = Platform.OS === 'web' && {
    onBlur: clear,
    onPointerLeave: ({ nativeEvent }: { nativeEvent: { pointerType: string } }) =>
      nativeEvent.pointerType === 'mouse' && clear(),
    onPointerMove: ({ nativeEvent }: { nativeEvent: { pointerType: string; offsetX: number } }) =>
      nativeEvent.pointerType === 'mouse' && follow({ x: nativeEvent.offsetX }),
    onKeyUp: ({ key }: { key: string }) => key === 'Escape' && clear(),
  };

  return (
    <>
      {chosen !== null && (
        <View aria-hidden style={styles.overlay}>
          <View style={[styles.cursor, { left: geometry.x(index), backgroundColor: colors.muted }]} />
          <Dot geometry={geometry} series="air" index={index} ring />
          <Dot geometry={geometry} series="windChill" index={index} ring />
          <View testID="chart-readout" style={[styles.readout, { backgroundColor: colors.text }]}>
            <Text size="secondary" weight="semibold" tone="card">
              {dotted(time, words ? words.line : text.noForecastThisHour)}
            </Text>
            {words && (
              <Text size="fine" tone="card">
                {dotted(words.conditions, sky, past)}
              </Text>
            )}
          </View>
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          {...browserProps}
          {...adjustable({
            label: summary,
            index,
            last,
            spoken: listed(time, words ? words.spoken : text.noForecastThisHour, past, sky),
            onChange: setChosen,
          })}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  readout: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: space.xs,
    left: -SIDE_ROOM - space.s,
    right: -SIDE_ROOM - space.s,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
