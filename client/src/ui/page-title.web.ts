import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useText } from './preferences';
import { commonText } from '../i18n/catalogues/common';
import { dotted } from '../i18n/format/format';

export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  const { appName } = useText(commonText);
  useEffect(() => {
    if (focused) document.title = dotted(title, appName);
  }, [focused, title, appName]);
}
