import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/preferences';

const WIDTH = 30;
const HEIGHT = 38;
const DROP = 'M15 37C9 31 2 23 2 15a13 13 0 0 1 26 0c0 8-7 16-13 22z';

/** Twice as tall as its drawing, so that its centre is its tip. */
export function Pin(): ReactNode {
  const { text, card } = useColors();
  return (
    <View aria-hidden testID="pin" style={styles.inert}>
      <Svg width={WIDTH} height={2 * HEIGHT}>
        <Path d={DROP} fill={text} stroke={card} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={WIDTH / 2} cy={WIDTH / 2} r={4.5} fill={card} />
      </Svg>
    </View>
  );
}

/** Marks the centre for someone who moves the map by keyboard. */
export function Crosshair(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert, styles.centred]}>
      <Icon of={CrosshairIcon} size={32} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
