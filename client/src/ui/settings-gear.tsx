import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from './button';
import { goTo } from './navigation';
import { useText } from './preferences';
import { commonText } from '../i18n/catalogues/common';

/** Every tab has one. `Header` brings it, so only a tab without a header places it. */
export function SettingsGear({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { settings } = useText(commonText);
  return <IconButton label={settings} icon={Settings} onPress={() => goTo('/settings')} style={style} />;
}
