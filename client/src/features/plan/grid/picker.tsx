import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { type Cell, cellAfter, cellNear, COLUMNS, type Move, MOVES } from './cells';
import { boxOf, HEADROOM, ROW_HEIGHT } from './shapes';
import { dayText } from '../../../i18n/catalogues/day';
import { useColors, useText } from '../../../ui/preferences';

interface PickerProps {
  cells: readonly Cell[];
  chosen: Cell;
  onChoose: (cell: Cell) => void;
  width: number;
  summary: string;
  /** The chosen cell as a statement. */
  says: string;
}

const ACTION_MOVES: Record<string, Move> = {
  increment: 'ArrowRight',
  decrement: 'ArrowLeft',
  nextDay: 'ArrowDown',
  previousDay: 'ArrowUp',
};
const RING = 3;
/** Inline, to outrank the page's inset focus ring, which would hide the first and last hours. */
const FOCUS_OUTSIDE = { outlineOffset: 2, boxShadow: 'none' };

/** Lies over the picture, and chooses a cell by finger, pointer, arrow keys or a screen reader's actions. */
export function Picker({ cells, chosen, onChoose, width, summary, says }: PickerProps): ReactNode {
  const colors = useColors();
  const text = useText(dayText);
  const box = boxOf(chosen, width);

  const step = (move: Move | undefined): void => onChoose((move && cellAfter(cells, chosen, move)) ?? chosen);
  function choose(x: number, y: number): void {
    const row = Math.max(0, Math.floor((y - HEADROOM) / ROW_HEIGHT));
    onChoose(cellNear(cells, row, (x / width) * COLUMNS) ?? chosen);
  }

  // A drag keeps to the day that it began on.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x, y, translationY }) => choose(x, y - translationY));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => choose(x, y));
  const keys = Platform.OS === 'web' && {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      const move = MOVES.find((key) => key === event.key);
      if (!move) return;
      event.preventDefault();
      step(move);
    },
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View
        style={[
          styles.ring,
          {
            left: box.x - RING,
            top: box.y - RING,
            width: box.width + 2 * RING,
            height: box.height + 2 * RING,
          },
          { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.card}, 0 0 0 1px ${colors.card}` },
        ]}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          {...keys}
          testID="plan-grid"
          accessible
          focusable
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={cells.length - 1}
          aria-valuenow={cells.indexOf(chosen)}
          aria-valuetext={says}
          accessibilityActions={[
            { name: 'increment' },
            { name: 'decrement' },
            { name: 'nextDay', label: text.followingDay },
            { name: 'previousDay', label: text.previousDay },
          ]}
          onAccessibilityAction={({ nativeEvent }) => step(ACTION_MOVES[nativeEvent.actionName])}
          style={[StyleSheet.absoluteFill, Platform.OS === 'web' && FOCUS_OUTSIDE]}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', borderWidth: 2, borderRadius: 4 } });
