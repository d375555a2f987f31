import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { searchText } from '../../i18n/catalogues/search';
import type { PlaceSearchState } from '../../state/use-place-search';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/layout';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';

/** Says why rows may be missing: the list of places is on its way, or did not come. */
export function ListStatus({ status, percent, found, update, retry }: PlaceSearchState): ReactNode {
  const colors = useColors();
  const text = useText(searchText);
  const common = useText(commonText);

  if (status === 'failed' && update) {
    const action = { label: text.update, onPress: () => void update().catch(retry) };
    return <Banner icon={CloudOff} message={text.outdated} action={action} />;
  }
  if (status === 'failed') {
    const action = { label: common.retry, onPress: retry };
    return <Banner icon={CloudOff} message={found ? text.restFailed : text.failed} action={action} />;
  }
  if (status === 'ready' || percent === undefined) return null;
  return (
    <Card>
      <Text size="secondary">{found ? text.restComing : text.preparing}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={common.loading}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.line }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
