import { weekdayOf } from '@windchill/core/forecast/local-time';
import { nearestStop } from '@windchill/core/forecast/time-stops';
import { type ReactNode, useEffect, useRef } from 'react';
import { type LayoutRectangle, Platform, ScrollView, StyleSheet, View } from 'react-native';

import type { TimeChoice } from './use-chosen-time';
import { formatWords } from '../../i18n/catalogues/format-words';
import { timeControlText } from '../../i18n/catalogues/time-control';
import { arrowKeys } from '../../ui/arrow-keys';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const WEEK = 7;

interface DayChipsProps extends Pick<TimeChoice, 'stops' | 'choose'> {
  /** A date, or null for now. */
  chosen: string | null;
}

/** Now, then each day. A day keeps the chosen hour. */
export function DayChips({ stops, chosen, choose }: DayChipsProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(timeControlText);
  const { shortWeekdays } = useText(formatWords);
  const scroller = useRef<ScrollView>(null);
  const layout = useRef({ scrolled: 0, width: 0, chips: new Map<string | null, LayoutRectangle>() });

  const [first] = stops;
  const dates = [null, ...new Set(stops.slice(1).map(({ date }) => date))];

  function nameOf(date: string | null, position: number): string | undefined {
    if (date === null) return text.now;
    return date === first.date || position >= WEEK
      ? format.day(date, first.at)
      : shortWeekdays[weekdayOf(date)];
  }

  function showChosen(): void {
    const { scrolled, width, chips } = layout.current;
    const chip = chips.get(chosen);
    if (chip && width > 0 && (chip.x < scrolled || chip.x + chip.width > scrolled + width))
      scroller.current?.scrollTo({ x: Math.max(0, chip.x - (width - chip.width) / 2), animated: false });
  }
  useEffect(showChosen, [chosen]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        layout.current.scrolled = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => {
        layout.current.width = nativeEvent.layout.width;
        showChosen();
      }}
      contentContainerStyle={styles.grow}
    >
      <View role="radiogroup" aria-label={text.day} {...arrowKeys} style={[styles.grow, styles.chips]}>
        {dates.map((date, position) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === chosen}
            // One stop for the Tab key, not eleven. Arrows reach the others.
            tabIndex={Platform.OS === 'web' && date !== chosen ? -1 : 0}
            onLayout={({ nativeEvent }) => {
              layout.current.chips.set(date, nativeEvent.layout);
              showChosen();
            }}
            onPress={() =>
              choose(({ hourOfDay }) =>
                date === null ? 0 : Math.max(1, nearestStop(stops, date, hourOfDay)),
              )
            }
            style={[styles.chip, { backgroundColor: date === chosen ? colors.accent : colors.background }]}
          >
            <Text size={14} weight="semibold" tone={date === chosen ? 'onAccent' : 'text'} center>
              {nameOf(date, position)}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  chips: { flexDirection: 'row', gap: 6 },
  chip: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: 52,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});
