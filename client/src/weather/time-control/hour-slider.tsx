import { nearestStop } from '@windchill/core/forecast/time-stops';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import type { TimeChoice } from './use-chosen-time';
import { timeControlText } from '../../i18n/catalogues/time-control';
import { adjustable } from '../../ui/adjustable';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';

const THUMB = 22;
const TICK_WIDTH = 60;
const CHARACTER_WIDTH = 7;

const across = (hourOfDay: number): `${number}%` => `${(hourOfDay / 24) * 100}%`;

function Ticks({ width }: { width: number }): ReactNode {
  const format = useFormat();
  const crowded = format.hourOfDay(12).length * CHARACTER_WIDTH > width / 4;
  return (crowded ? [0, 12, 24] : [0, 6, 12, 18, 24]).map((hour) => (
    <Text
      key={hour}
      size={11}
      tone="muted"
      center
      maxFontSizeMultiplier={1}
      style={[styles.tick, { left: across(hour) }]}
    >
      {format.hourOfDay(hour)}
    </Text>
  ));
}

function dragOrTap(follow: (finger: { x: number }) => void): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(follow)
    .onUpdate(follow);
  // A gloved finger stays down for longer than the library's half second.
  const tap = Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDeltaY(12).onStart(follow);
  return Gesture.Race(drag, tap);
}

/** A finger moves within the chosen day. Keys and screen readers go on into the next. */
export function HourSlider({ stops, index, label, choose }: TimeChoice): ReactNode {
  const colors = useColors();
  const text = useText(timeControlText);
  const [width, setWidth] = useState(1);
  const { hourOfDay } = stops[index] ?? stops[0];

  const gesture = useMemo(
    () =>
      dragOrTap(({ x }) =>
        choose(({ date }) => nearestStop(stops, date, ((x - space.l) / Math.max(1, width)) * 24)),
      ),
    [stops, width, choose],
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...adjustable({
            label: text.time,
            index,
            last: stops.length - 1,
            spoken: label,
            onChange: (to) => choose(() => to),
          })}
          style={styles.slider}
        >
          <View
            aria-hidden
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.scale}
          >
            <View style={[styles.track, { backgroundColor: colors.line }]} />
            <View style={[styles.thumb, { left: across(hourOfDay), backgroundColor: colors.accent }]} />
            <Ticks width={width} />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET, paddingHorizontal: space.l, borderRadius: radius.pill },
  scale: { flex: 1, pointerEvents: 'none' },
  track: { height: 6, marginTop: 12, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    top: 4,
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.round,
  },
  tick: { position: 'absolute', bottom: 0, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
