import type { SavedPlace } from '@windchill/core/places/place';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { shallow } from 'zustand/shallow';

import { ChosenAtContext } from './chosen-at';
import { useListMeasures } from './list-measures';
import { mildestFirst } from './mildest-first';
import { PlaceRow } from './place-row';
import { useDrag } from './use-drag';
import type { RowActions } from './use-row-actions';
import { savedText } from '../../i18n/catalogues/saved';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useStore } from '../../state/store-context';
import { useNow } from '../../state/use-now';
import { useOnline } from '../../state/use-online';
import { useUserData } from '../../state/user/use-user-data';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { TimeControl } from '../../weather/time-control/time-control';

/** As many as fill a phone's screen. */
const FIRST_ROWS = 6;
/** Kept for each row that is not drawn yet, or a long list would seem to end after the first few. */
const LEAST_ROW_HEIGHT = 92;

function ListHead(): ReactNode {
  const { offline } = useText(savedText);
  const online = useOnline();
  return (
    <>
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

function Rows({ shown, sorted, actions }: PlaceListProps & { shown: SavedPlace[] }): ReactNode {
  const { places } = useStore();
  const measures = useListMeasures();
  const dragging = useDrag((from, to) => shown[from] && places.move(shown[from].id, to));
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...measures}
        {...dragging}
        testID="saved-list"
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <PlaceRow place={item} held={isActive} onGrab={sorted ? undefined : drag} actions={actions} />
        )}
        ListHeaderComponent={ListHead}
        ListHeaderComponentStyle={styles.head}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={2}
        containerStyle={styles.list}
        contentContainerStyle={[styles.content, { minHeight: shown.length * LEAST_ROW_HEIGHT }]}
      />
    </GestureHandlerRootView>
  );
}

const SteadyRows = memo(
  Rows,
  (a, b) => shallow(a.shown, b.shown) && a.sorted === b.sorted && a.actions === b.actions,
);

export function PlaceList(props: PlaceListProps): ReactNode {
  const saved = useUserData((data) => data.saved);
  const nowMs = useNow();
  const chosenMs = use(ChosenAtContext)?.ms ?? null;
  const forecasts = useCachedForecasts(props.sorted ? saved : []).map(({ forecast }) => forecast);
  const shown = props.sorted
    ? mildestFirst(forecasts, nowMs, chosenMs).flatMap((index) => saved[index] ?? [])
    : saved;
  return <SteadyRows {...props} shown={shown} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.l },
  head: { gap: space.m, marginBottom: space.m },
  control: { padding: space.m },
});
