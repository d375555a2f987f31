import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { notifyText } from '../../../i18n/catalogues/notify';
import { type NotifyPermission, useNotifyAccess } from '../../../state/use-notify-access';
import { useUserData } from '../../../state/user/use-user-data';
import { Banner } from '../../../ui/banner';
import { useText } from '../../../ui/preferences';

export function AccessBanner({ access, request }: NotifyPermission): ReactNode {
  const text = useText(notifyText);
  if (access !== 'askable' && access !== 'refused') return null;
  const { message, action } = text.access[access];
  const onPress = access === 'askable' ? request : () => void Linking.openSettings();
  return <Banner icon={BellOff} message={message} action={{ label: action, onPress }} />;
}

function CheckedBanner(): ReactNode {
  return <AccessBanner {...useNotifyAccess()} />;
}

/** Permission can be taken back, and a backup brings routines without it. Their silence must not pass for safe. */
export function SilencedBanner(): ReactNode {
  const wanted = useUserData(({ routines }) => routines.some(({ notify }) => notify));
  return wanted && <CheckedBanner />;
}
