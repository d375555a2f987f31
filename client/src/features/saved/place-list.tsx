import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useListMeasures } from './list-measures';
import { PlaceRow } from './place-row';
import { useDrag } from './use-drag';
import type { RowActions } from './use-row-actions';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { space } from '../../ui/tokens';

/** As many as fill a phone's screen. */
export const FIRST_ROWS = 8;
/** Kept for each row that is not drawn yet, or a long list would seem to end after the first few. */
const LEAST_ROW_HEIGHT = 92;

export function PlaceList({ Header, actions }: { Header: ComponentType; actions: RowActions }): ReactNode {
  const { places } = useStore();
  const saved = useUserData((data) => data.saved);
  const measures = useListMeasures();
  const dragging = useDrag((from, to) => saved[from] && places.move(saved[from].id, to));
  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        {...measures}
        {...dragging}
        testID="saved-list"
        data={saved}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <PlaceRow place={item} held={isActive} onGrab={drag} actions={actions} />
        )}
        ListHeaderComponent={Header}
        ListHeaderComponentStyle={styles.header}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={2}
        containerStyle={styles.list}
        contentContainerStyle={[styles.content, { minHeight: saved.length * LEAST_ROW_HEIGHT }]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.l, paddingTop: space.l },
  header: { marginBottom: space.m },
});
