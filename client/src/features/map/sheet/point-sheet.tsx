import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Coordinates } from '@windchill/core/places/place';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { PointCard } from './point-card';
import { useDismissal } from './sheet-access';
import { useWide } from '../../../ui/layout';
import { useColors } from '../../../ui/preferences';
import { radius, space } from '../../../ui/tokens';
import { MOVE_MS } from '../camera';
import { CARD_WIDTH } from '../overlay';

const HANDLE_HEIGHT = 16;
const MAX_SHARE_OF_MAP = 0.7;
const MOTION = { duration: MOVE_MS };

interface PointSheetProps {
  point: Coordinates;
  mapHeight: number | undefined;
  onHeight: (height: number) => void;
  onClose: () => void;
}

/** The library's own handle and background announce themselves, in English, as sliders. */
function Handle(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.line }]} />
    </View>
  );
}

/** Shown while mounted. The map stays usable behind it. */
export function PointSheet({ point, mapHeight, onHeight, onClose }: PointSheetProps): ReactNode {
  const colors = useColors();
  const wide = useWide();
  const { left, right } = useSafeAreaInsets();
  const [risen, setRisen] = useState(false);
  const maxHeight = mapHeight && mapHeight * MAX_SHARE_OF_MAP;
  useDismissal(onClose);

  // The library reports a close only after its animation, and has none for a sheet that was dragged all the way.
  const position = useSharedValue(0);
  useAnimatedReaction(
    () => position.get() <= -1,
    (closed, wasClosed) => {
      if (risen && closed && wasClosed === false) scheduleOnRN(onClose);
    },
  );

  return (
    <View style={[styles.room, wide ? styles.aside : { left, right }]}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.sheet, { backgroundColor: colors.card }]}
        animatedIndex={position}
        animationConfigs={MOTION}
        maxDynamicContentSize={maxHeight}
        enableOverDrag={false}
        enablePanDownToClose
        onChange={(index) => setRisen(index === 0)}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            onAccessibilityEscape={onClose}
            onLayout={({ nativeEvent: { layout } }) =>
              onHeight(Math.min(layout.height + HANDLE_HEIGHT, maxHeight ?? Infinity))
            }
          >
            <PointCard key={`${point.lat},${point.lon}`} point={point} risen={risen} onClose={onClose} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', top: 0, bottom: 0, zIndex: 2, pointerEvents: 'box-none' },
  aside: { left: space.m, width: CARD_WIDTH },
  sheet: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.16)',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, marginTop: space.xs, borderRadius: radius.round },
});
