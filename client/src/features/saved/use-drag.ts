import type { SavedPlace } from '@windchill/core/places/place';
import { useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useSharedValue } from 'react-native-reanimated';

import { lightTap } from '../../ui/haptics';

type ListProps = DraggableFlatListProps<SavedPlace>;
type ListValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

/** The list's pan gesture covers all of it, and would contest every scroll unless out of reach until a row is held. */
const OUT_OF_REACH = 100_000;
/** Screens of rows to draw. At the top, where the slider is, only enough for the Tab key to start a scroll. */
const WINDOW = { atTop: 1.1, scrolled: 2 };

/** The props that make the draggable list behave when it is longer than the screen. */
export function useDrag(onMove: (from: number, to: number) => void): Partial<ListProps> {
  const [holding, setHolding] = useState(false);
  const [atTop, setAtTop] = useState(true);
  const [halfScreensCarried, setHalfScreensCarried] = useState(0);
  const list = useRef<ListValues>(null);
  const outerScrollOffset = useSharedValue(0);

  return {
    outerScrollOffset,
    activationDistance: holding ? 1 : OUT_OF_REACH,
    // Few rows make picking one up quick, but one whose own place is no longer drawn would vanish from the hand.
    windowSize: (atTop ? WINDOW.atTop : WINDOW.scrolled) + halfScreensCarried,
    onAnimValInit: (values) => {
      list.current = values;
    },
    onDragBegin: () => {
      // For one frame the list counts all scrolling since the last drag as this one's, and lurches. This cancels it.
      outerScrollOffset.set(-(list.current?.scrollOffset.get() ?? 0));
      lightTap();
      setHolding(true);
    },
    // Not reset at the drop: rows put away before they are measured again would make the list jump.
    // The list also keeps calling the first function that it was given, so this one cannot read `holding`.
    onScrollOffsetChange: (offset) => {
      setAtTop(offset <= 0);
      if (!list.current || list.current.activeIndexAnim.get() < 0) return setHalfScreensCarried(0);
      const screens =
        Math.abs(offset + outerScrollOffset.get()) / Math.max(1, list.current.containerSize.get());
      setHalfScreensCarried((most) => Math.max(most, Math.ceil(2 * screens)));
    },
    onDragEnd: ({ from, to }) => {
      setHolding(false);
      // The list forgets a drag only when the order changes.
      if (from === to) list.current?.activeIndexAnim.set(-1);
      else onMove(from, to);
    },
  };
}
