import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Notice } from './wording';
import { searchText } from '../../i18n/catalogues/search';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list';
import { goTo } from '../../ui/navigation';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

/** Close under the field, where the keyboard leaves it in sight. */
export function NoticeText({ title, body }: Notice): ReactNode {
  return (
    <View style={styles.notice}>
      <Text heading={2} size={16} weight="semibold">
        {title}
      </Text>
      <Text tone="muted">{body}</Text>
    </View>
  );
}

export function ChooseOnMap(): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        tone="accent"
        title={useText(searchText).chooseOnMap}
        after={<Icon of={ChevronRight} tone="muted" />}
        onPress={() => goTo('/map')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.xs, gap: 2 } });
