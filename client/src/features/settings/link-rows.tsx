import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { PAGES } from './pages';
import { settingsText } from '../../i18n/catalogues/settings';
import { useUserData } from '../../state/user/use-user-data';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list';
import { useText } from '../../ui/preferences';

const chevron = <Icon of={ChevronRight} size={18} tone="muted" />;

export function WidgetRow(): ReactNode {
  const text = useText(settingsText);
  const source = useUserData(({ saved, settings: { widgetSource } }) =>
    saved.find(({ id }) => widgetSource.type === 'saved' && id === widgetSource.placeId),
  );
  return (
    <ListCard>
      <ListRow
        icon={LayoutGrid}
        title={text.widget}
        detail={source?.name ?? text.lastViewed}
        after={chevron}
        onPress={() => router.navigate('/settings/widget')}
      />
    </ListCard>
  );
}

export function PageRows(): ReactNode {
  const { pages } = useText(settingsText);
  return (
    <ListCard>
      {PAGES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={pages[name]}
          after={chevron}
          onPress={() => router.navigate(`/settings/${name}`)}
        />
      ))}
    </ListCard>
  );
}
