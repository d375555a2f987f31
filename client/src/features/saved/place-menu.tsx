import type { SavedPlace } from '@windchill/core/places/place';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { dotted } from '../../i18n/format/format';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { space } from '../../ui/tokens';

interface PlaceMenuProps {
  place: SavedPlace;
  movable: boolean;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** All that the gestures do, for gloves, keyboards and screen readers. */
export function PlaceMenu({ place, movable, onRename, onDelete, onClose }: PlaceMenuProps): ReactNode {
  const { places } = useStore();
  const format = useFormat();
  const text = useText(savedText);
  const common = useText(commonText);
  const toast = useToast();
  const saved = useUserData((data) => data.saved);

  const index = saved.findIndex(({ id }) => id === place.id);
  const last = saved.length - 1;
  const moves = [
    index > 1 && { title: text.move.top, icon: ArrowUpToLine, to: 0 },
    index > 0 && { title: text.move.up, icon: ArrowUp, to: index - 1 },
    index < last && { title: text.move.down, icon: ArrowDown, to: index + 1 },
    index < last - 1 && { title: text.move.bottom, icon: ArrowDownToLine, to: last },
  ].filter((move) => move !== false);

  function moveTo(toIndex: number): void {
    places.move(place.id, toIndex);
    toast({ message: text.moved(place.name, toIndex + 1, saved.length) });
    onClose();
  }

  return (
    <>
      <Text size="secondary" tone="muted" style={styles.about}>
        {dotted(
          format.area(place) || format.coordinates(place),
          movable && text.position(index + 1, saved.length),
        )}
      </Text>
      <View style={styles.rows}>
        <ListRow icon={Pencil} title={text.rename} onPress={onRename} style={styles.row} />
        {movable &&
          moves.map(({ to, ...row }) => (
            <ListRow key={row.title} {...row} onPress={() => moveTo(to)} style={styles.row} />
          ))}
        <ListRow icon={Trash} tone="danger" title={common.delete} onPress={onDelete} style={styles.row} />
      </View>
      <Button kind="secondary" label={common.close} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: -space.s },
  rows: { marginHorizontal: -space.xl, marginBottom: -space.s },
  row: { paddingHorizontal: space.xl },
});
