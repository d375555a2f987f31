import type { Present } from '@windchill/core/present';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from './banner';
import { useFormat, useText } from './preferences';
import { placeText } from '../text/place';
import { weatherText } from '../text/weather';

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
