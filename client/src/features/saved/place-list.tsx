import type { SavedPlace } from '@windchill/core/places/place';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { type FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';

import { useListMeasures } from './list-measures';
import { Order } from './order';
import { PlaceRow } from './place-row';
import { useDrag } from './use-drag';
import type { RowActions } from './use-row-actions';
import { savedText } from '../../i18n/catalogues/saved';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useStore } from '../../state/store-context';
import { useOnline } from '../../state/use-online';
import { useUserData } from '../../state/user/use-user-data';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { ClockBanner } from '../../weather/gate/banners';
import { TimeControl } from '../../weather/time-control/time-control';

/** As many as fill a phone's screen. */
const FIRST_ROWS = 5;
/** Kept for each row that is not drawn yet, or a long list would seem to end after the first few. */
const LEAST_ROW_HEIGHT = 92;

function ListHead(): ReactNode {
  const { offline } = useText(savedText);
  const online = useOnline();
  return (
    <>
      <ClockBanner />
      {!online && <Banner stale icon={WifiOff} message={offline} />}
      <Card style={styles.control}>
        <TimeControl />
      </Card>
    </>
  );
}

interface PlaceListProps {
  /** Mildest first, which leaves the stored order alone. */
  sorted: boolean;
  actions: RowActions;
}

function Rows({ saved, sorted, actions }: PlaceListProps & { saved: SavedPlace[] }): ReactNode {
  const { places } = useStore();
  const measures = useListMeasures();
  const dragging = useDrag((from, to) => saved[from] && places.move(saved[from].id, to));
  const list = useRef<FlatList<SavedPlace>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sorted]);
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...measures}
        {...dragging}
        ref={list}
        testID="saved-list"
        data={saved}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <PlaceRow stored={item} held={isActive} onGrab={sorted ? undefined : drag} actions={actions} />
        )}
        ListHeaderComponent={ListHead}
        ListHeaderComponentStyle={styles.head}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={2}
        containerStyle={styles.list}
        contentContainerStyle={[styles.content, { minHeight: saved.length * LEAST_ROW_HEIGHT }]}
      />
    </GestureHandlerRootView>
  );
}

export function PlaceList(props: PlaceListProps): ReactNode {
  const saved = useUserData((data) => data.saved);
  return (
    <Order
      saved={saved}
      rankBy={useCachedForecasts(props.sorted ? saved : [])}
      onChange={props.actions.setShownOrder}
    >
      <Rows {...props} saved={saved} />
    </Order>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.l },
  head: { gap: space.m, marginBottom: space.m },
  control: { padding: space.m },
});
