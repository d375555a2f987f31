import { CATEGORIES } from '@windchill/core/exposure/exposure';
import type { Slot } from '@windchill/core/forecast/hours';
import { HOUR_MS, wallClock } from '@windchill/core/forecast/local-time';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors, useScheme } from '../../ui/preferences';
import { swatchOf } from '../../ui/tokens';

const CELL = 12;
const HEIGHT = 8;
const BAR = 'm3 .5h6q2 0 2 2v3q0 2-2 2h-6q-2 0-2-2v-3q0-2 2-2z';
const DASH = 'm4 3h4v2h-4z';

interface CellsProps {
  slots: readonly Slot[];
  /** The day's hours that are over. */
  past: number;
}

/** One path a colour, since 24 views in each of 50 rows could not follow the slider. */
const Cells = memo(function Cells({ slots, past }: CellsProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const hours = [...Array<null>(past).fill(null), ...slots.map(({ hour }) => hour)];
  const pathOf = (shape: string, holds: (hour: Slot['hour']) => boolean): string =>
    hours.map((hour, index) => (holds(hour) ? `M${index * CELL} 0${shape}` : '')).join('');
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${hours.length * CELL} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path testID="strip-unknown" d={pathOf(DASH, (hour) => !hour)} fill={colors.line} />
      {[null, ...CATEGORIES].map((category) => {
        const path = pathOf(BAR, (hour) => hour?.category === category);
        const { fill, outline } = swatchOf(category, scheme);
        return (
          path !== '' && (
            <Path
              key={category}
              testID={`strip-${category}`}
              d={path}
              fill={category ? fill : outline}
              stroke={outline}
            />
          )
        );
      })}
    </Svg>
  );
});

/** A day's coming hours in their categories' colours, with the one that holds `atMs` ringed. */
export function DayStrip({ slots, atMs }: { slots: readonly Slot[]; atMs: number }): ReactNode {
  const colors = useColors();
  const [first] = slots;
  if (!first) return null;
  const past = wallClock(first.at).getUTCHours();
  const share = 100 / (past + slots.length);
  const index = past + Math.floor((atMs - first.at.ms) / HOUR_MS);
  return (
    <View aria-hidden style={styles.strip}>
      <Cells slots={slots} past={past} />
      <View
        style={[styles.ring, { left: `${index * share}%`, width: `${share}%`, borderColor: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', paddingVertical: 3 },
  ring: { position: 'absolute', top: 0, bottom: 0, borderWidth: 2, borderRadius: 5 },
});
