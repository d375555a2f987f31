import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { weatherText } from '../../i18n/catalogues/weather';
import type { Trouble } from '../../state/forecasts/trouble';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { useText } from '../../ui/preferences';

export function Unavailable({ trouble, onRetry }: { trouble: Trouble; onRetry: () => void }): ReactNode {
  const text = useText(placeText);
  const common = useText(commonText);
  return (
    <EmptyState
      icon={trouble === 'offline' ? WifiOff : CloudOff}
      title={useText(weatherText)[trouble === 'busy' ? 'busy' : 'unavailable']}
      body={text[`${trouble}Body`]}
    >
      <Button label={common.retry} onPress={onRetry} />
      <Button kind="raised" label={common.search} onPress={() => router.navigate('/search')} />
      <Button kind="raised" label={common.calculator} onPress={() => goTo('/calculator')} />
    </EmptyState>
  );
}

export function RunOut({ onRetry }: { onRetry: () => void }): ReactNode {
  const { retry, calculator } = useText(commonText);
  return (
    <EmptyState icon={ClockAlert} title={useText(weatherText).runOut} body={useText(placeText).runOutBody}>
      <Button label={retry} onPress={onRetry} />
      <Button kind="raised" label={calculator} onPress={() => goTo('/calculator')} />
    </EmptyState>
  );
}
