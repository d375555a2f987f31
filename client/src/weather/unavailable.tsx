import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { commonText } from '../i18n/catalogues/common';
import { placeText } from '../i18n/catalogues/place';
import { weatherText } from '../i18n/catalogues/weather';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { goTo } from '../ui/navigation';
import { useText } from '../ui/preferences';

export function Unavailable({ offline, onRetry }: { offline: boolean; onRetry: () => void }): ReactNode {
  const text = useText(placeText);
  const common = useText(commonText);
  return (
    <EmptyState
      icon={offline ? WifiOff : CloudOff}
      title={useText(weatherText).unavailable}
      body={offline ? text.offlineBody : text.failedBody}
    >
      <Button label={common.retry} onPress={onRetry} />
      <Button kind="raised" label={common.search} onPress={() => router.navigate('/search')} />
      <Button kind="raised" label={common.calculator} onPress={() => goTo('/calculator')} />
    </EmptyState>
  );
}
