import type { SavedPlace } from '@windchill/core/places/place';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useShownPlace } from './order';
import { PlaceSummary } from './place-summary';
import type { RowActions } from './use-row-actions';
import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { useDistinctName } from '../../state/user/use-user-data';
import { Icon } from '../../ui/icon';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const SWIPE_TO_DELETE = 110;

interface PlaceRowProps {
  /** The place at this position in the person's own order. */
  stored: SavedPlace;
  /** It is being dragged. */
  held: boolean;
  /** Without it there is no handle. */
  onGrab?: () => void;
  actions: RowActions;
}

function DeleteGround(): ReactNode {
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: useColors().danger }]}>
      <Text weight="semibold" tone="onAccent">
        {useText(commonText).delete}
      </Text>
    </View>
  );
}

interface ContentProps extends Pick<PlaceRowProps, 'stored' | 'actions'> {
  shownRef: Ref<SavedPlace>;
  onPress: (action: () => void) => void;
  onLongPress: (place: SavedPlace) => void;
}

/** Apart from the swipe, which is costly to draw again when the row shows another place. */
function Content({ stored, shownRef, actions, onPress, onLongPress }: ContentProps): ReactNode {
  const text = useText(savedText);
  const place = useShownPlace(stored);
  const name = useDistinctName(place);
  useImperativeHandle(shownRef, () => place, [place]);
  return (
    <>
      <PlaceSummary
        place={place}
        onPress={() => onPress(() => actions.open(place))}
        onLongPress={() => onLongPress(place)}
      />
      <Touchable
        ref={(view) => actions.setAnchor(place.id, view)}
        aria-label={text.options(name)}
        aria-haspopup="dialog"
        onPress={() => onPress(() => actions.edit(place, 'menu'))}
        style={styles.menu}
      >
        <Icon of={EllipsisVertical} tone="muted" />
      </Touchable>
    </>
  );
}

/** The handle drags, a swipe deletes, a long press renames and a tap opens. */
export function PlaceRow({ stored, held, onGrab, actions }: PlaceRowProps): ReactNode {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const gesture = useRef<'swipe' | 'longPress' | null>(null);
  const shown = useRef<SavedPlace>(null);
  // Mildest first, a new forecast can give the row another place in the middle of a swipe.
  const swiped = useRef<SavedPlace>(null);

  /** A swipe with a mouse ends in a click on whatever it began on. */
  function unlessSwiped(action: () => void): void {
    if (gesture.current !== 'swipe') action();
    gesture.current = null;
  }

  /** A browser clicks whatever lies under a lifted finger, which after a long press is the dialog. */
  function endTouch(event: GestureResponderEvent): void {
    if (gesture.current && event.cancelable) event.preventDefault();
    gesture.current = null;
  }

  function rename(place: SavedPlace): void {
    gesture.current = 'longPress';
    actions.edit(place, 'rename');
  }

  function swipeAway(): void {
    const place = swiped.current ?? shown.current;
    if (place) actions.remove(place);
    // The row stays if the deletion cannot be stored, or if it now shows another place.
    swipeable.current?.close();
    // Snaps it back, but alone would leave the red ground drawn.
    swipeable.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!held}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={() => <DeleteGround />}
      onSwipeableOpenStartDrag={() => {
        gesture.current = 'swipe';
        swiped.current = shown.current;
      }}
      onSwipeableWillOpen={swipeAway}
      containerStyle={[styles.slot, held && styles.lifted]}
    >
      <View
        testID="saved-row"
        onStartShouldSetResponderCapture={() => {
          gesture.current = null;
          return false;
        }}
        onTouchEnd={endTouch}
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: held ? colors.accent : colors.card },
        ]}
      >
        {onGrab ? (
          <View
            testID="drag-handle"
            onStartShouldSetResponder={() => true}
            onResponderGrant={onGrab}
            style={styles.handle}
          >
            <Icon of={GripVertical} size={18} tone="muted" />
          </View>
        ) : (
          <View style={styles.margin} />
        )}
        <Content
          stored={stored}
          shownRef={shown}
          actions={actions}
          onPress={unlessSwiped}
          onLongPress={rename}
        />
      </View>
    </Swipeable>
  );
}

const side = { width: TARGET, alignItems: 'center', justifyContent: 'center' } as const;
/** Keeps a browser from scrolling when a finger pulls the handle. */
const grip = Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } });

const styles = StyleSheet.create({
  slot: { marginBottom: space.m, borderRadius: radius.card },
  lifted: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.2)' },
  card: { flexDirection: 'row', borderRadius: radius.card, borderWidth: 1 },
  // Both reach a little over the summary, which leaves it more room than two whole targets would.
  handle: { ...side, ...grip, paddingRight: 10, marginRight: -10, zIndex: 1 },
  margin: { width: space.l },
  menu: { ...side, paddingLeft: 10, marginLeft: -10, borderRadius: radius.card },
  ground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
  },
});
