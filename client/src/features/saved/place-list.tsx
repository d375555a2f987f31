import type { SavedPlace } from '@windchill/core/place';
import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useListMeasures } from './list-measures';
import { PlaceRow } from './place-row';
import type { RowActions } from './use-row-actions';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/use-user-data';
import { lightTap } from '../../ui/haptics';
import { space } from '../../ui/tokens';

/** As many as fill a phone's screen. */
export const FIRST_ROWS = 8;
/** The list's pan gesture covers all of it, and would contest every scroll unless out of reach until a row is held. */
const ACTIVATION_DISTANCE = { holding: 1, otherwise: 100_000 };

export function PlaceList({ Header, actions }: { Header: ComponentType; actions: RowActions }): ReactNode {
  const { places } = useStore();
  const saved = useUserData((data) => data.saved);
  const measures = useListMeasures();
  const [holding, setHolding] = useState(false);
  // The list forgets a drag only when its keys change, so a row that is put back where it was takes a new key.
  const [putBack, setPutBack] = useState({ id: '', times: 0 });
  const rows = saved.map((place): SavedPlace & { key?: string } =>
    place.id === putBack.id ? { ...place, key: `${place.id} ${putBack.times}` } : place,
  );

  function pickUp(): void {
    lightTap();
    setHolding(true);
  }

  function drop({ from, to }: DragEndParams<SavedPlace>): void {
    const id = saved[from]?.id;
    setHolding(false);
    if (id === undefined) return;
    if (from === to) setPutBack(({ times }) => ({ id, times: times + 1 }));
    else places.move(id, to);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...measures}
        testID="saved-list"
        data={rows}
        keyExtractor={({ key, id }) => key ?? id}
        renderItem={({ item, drag, isActive }) => (
          <PlaceRow place={item} held={isActive} onGrab={drag} actions={actions} />
        )}
        ListHeaderComponent={Header}
        ListHeaderComponentStyle={styles.header}
        activationDistance={ACTIVATION_DISTANCE[holding ? 'holding' : 'otherwise']}
        onDragBegin={pickUp}
        onDragEnd={drop}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={2}
        windowSize={2}
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.l, paddingTop: space.l },
  header: { marginBottom: space.m },
});
