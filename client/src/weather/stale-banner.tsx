import type { Present } from '@windchill/core/forecast/present';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { placeText } from '../i18n/catalogues/place';
import { weatherText } from '../i18n/catalogues/weather';
import { Banner } from '../ui/banner';
import { useFormat, useText } from '../ui/preferences';

export function StaleBanner({ present, offline }: { present: Present; offline: boolean }): ReactNode {
  const text = useText(placeText);
  const { fromFuture } = useText(weatherText);
  const time = useFormat().moment(present.asOf, present.now);
  return (
    <>
      {offline && <Banner stale icon={WifiOff} message={text.offline(time)} />}
      {(present.fromFuture || (present.stale && !offline)) && (
        <Banner stale icon={ClockAlert} message={present.fromFuture ? fromFuture : text.outdated(time)} />
      )}
    </>
  );
}
