import type { Town } from '@windchill/core/places/place';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { formatWords } from '../../i18n/catalogues/format-words';
import { searchText } from '../../i18n/catalogues/search';
import { dotted } from '../../i18n/format/format';
import type { SearchState } from '../../state/use-place-search';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list';
import { goTo } from '../../ui/navigation';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';

export function Results({
  search,
  onOpen,
}: {
  search: SearchState;
  onOpen: (town: Town) => void;
}): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(searchText);
  const common = useText(commonText);
  const { near } = useText(formatWords);

  if (search.kind === 'idle') return null;
  if (search.kind === 'preparing') {
    return (
      <Card>
        <Text>{text.preparing}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={common.loading}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={search.percent}
          style={[styles.bar, { backgroundColor: colors.line }]}
        >
          <View style={[styles.bar, { width: `${search.percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </Card>
    );
  }
  if (search.kind === 'failed') {
    return (
      <EmptyState icon={CloudOff} title={text.failed} body={text.failedBody}>
        <Button label={common.retry} onPress={search.retry} />
      </EmptyState>
    );
  }
  if (search.towns.length === 0) {
    return (
      <EmptyState icon={SearchX} title={text.none} body={text.noneBody}>
        <Button kind="raised" label={common.map} onPress={() => goTo('/map')} />
      </EmptyState>
    );
  }
  return (
    <ListCard>
      {search.towns.map((town) => (
        <ListRow
          key={town.id}
          title={town.name}
          detail={dotted(format.area(town), town.near && near(town.near))}
          onPress={() => onOpen(town)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
