import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { useStore } from '../../state/store-context';
import { useStorageStatus } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { useText } from '../../ui/preferences';

/** Places that could not be read must never pass for having none. */
export function NoPlaces(): ReactNode {
  const { user } = useStore();
  const text = useText(savedText);
  const common = useText(commonText);
  return useStorageStatus() === 'detached' ? (
    <EmptyState icon={Database} title={text.unreadable} body={text.unreadableBody}>
      <Button label={common.retry} onPress={() => void user.reload()} />
    </EmptyState>
  ) : (
    <EmptyState icon={Star} title={text.empty} body={text.emptyBody}>
      <Button icon={Search} label={text.findPlace} onPress={() => router.navigate('/search')} />
      <Button kind="raised" icon={MapIcon} label={common.map} onPress={() => goTo('/map')} />
    </EmptyState>
  );
}
