import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { PAGES } from './pages';
import { commonText } from '../../i18n/catalogues/common';
import { settingsText } from '../../i18n/catalogues/settings';
import { shellText } from '../../i18n/catalogues/shell';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { usePageTitle } from '../../ui/page-title';
import { useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';

function UnknownPage(): ReactNode {
  const { notFound } = useText(shellText);
  usePageTitle(notFound.title);
  return (
    <MessageScreen icon={Unlink} {...notFound}>
      <Button label={useText(commonText).settings} onPress={() => goTo('/settings')} />
    </MessageScreen>
  );
}

export function SettingsPageScreen(): ReactNode {
  const { pages } = useText(settingsText);
  const params = useLocalSearchParams();
  const page = PAGES.find(({ name }) => name === params.page);
  if (!page) return <UnknownPage />;
  return (
    <Screen back columns title={pages[page.name]}>
      <page.Body />
    </Screen>
  );
}
