import { isSamePlace, type Place } from '@windchill/core/places/place';
import { asSaved, savedAt } from '@windchill/core/user/user-data';
import History from 'lucide-react-native/icons/history';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchText } from '../../i18n/catalogues/search';
import { dotted } from '../../i18n/format/format';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list';
import { LowPriority } from '../../ui/low-priority';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/tokens';

interface GroupProps {
  title: string;
  places: Place[];
  action?: ReactNode;
  onOpen: (place: Place) => void;
}

function Group({ title, places, action, onOpen }: GroupProps): ReactNode {
  const format = useFormat();
  const saved = useUserData((data) => data.saved);
  if (places.length === 0) return null;
  return (
    <View>
      <Row spread wrap style={styles.heading}>
        <Text heading={2} size={16} weight="semibold">
          {title}
        </Text>
        {action}
      </Row>
      <ListCard>
        {places.map((place) => (
          <ListRow
            key={`${place.lat},${place.lon}`}
            icon={savedAt(saved, place) ? Star : History}
            iconTone="muted"
            title={place.name}
            detail={dotted(
              place.elevationM !== undefined && format.height(place.elevationM),
              format.area(place),
            )}
            onPress={() => onOpen(place)}
          />
        ))}
      </ListCard>
    </View>
  );
}

/** What an empty field offers. Each place stands once, under its saved name if it has one. */
export function KnownPlaces({ onOpen }: Pick<GroupProps, 'onOpen'>): ReactNode {
  const { places } = useStore();
  const text = useText(searchText);
  const saved = useUserData((data) => data.saved);
  const recent = useUserData((data) => data.recent)
    .map((place) => asSaved(saved, place))
    .filter((place, index, all) => all.findIndex((other) => isSamePlace(other, place)) === index);
  const others = saved.filter((place) => !recent.some((other) => isSamePlace(other, place)));
  const clear = <Button kind="plain" label={text.clearRecent} onPress={places.clearRecent} />;
  return (
    <>
      <Group title={text.recent} places={recent} action={clear} onOpen={onOpen} />
      <LowPriority>
        <Group title={text.saved} places={others} onOpen={onOpen} />
      </LowPriority>
    </>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TARGET, paddingHorizontal: space.xs } });
