import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { usePageTitle } from '../../ui/page-title';
import { useText } from '../../ui/preferences';

export function NotFoundScreen(): ReactNode {
  const { notFound } = useText(shellText);
  usePageTitle(notFound.title);
  return (
    <MessageScreen icon={Unlink} {...notFound}>
      <Button label={useText(commonText).goToStart} onPress={() => goTo('/')} />
    </MessageScreen>
  );
}
