import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { View } from '@windchill/core/forecast/view';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/catalogues/common';

import { placeText } from '../../i18n/catalogues/place';
import { weatherText } from '../../i18n/catalogues/weather';
import type { Format } from '../../i18n/format/format';
import type { Trouble } from '../../state/forecasts/trouble';
import { useClockErrorMs, useIsClockConfirmed } from '../../state/use-now';
import { useOnline } from '../../state/use-online';
import { Banner } from '../../ui/banner';
import { goTo } from '../../ui/navigation';
import { useFormat, useText } from '../../ui/preferences';

export function ClockBanner(): ReactNode {
  const format = useFormat();
  const { clockFast, clockSlow, clockUnconfirmed } = useText(weatherText);
  const confirmed = useIsClockConfirmed();
  const errorMin = Math.round(useClockErrorMs() / MINUTE_MS);
  if (errorMin === 0) return null;
  const error = format.duration(Math.abs(errorMin) * MINUTE_MS);
  const message = errorMin > 0 ? clockFast(error) : clockSlow(error);
  return (
    <Banner
      stale={!confirmed}
      icon={ClockAlert}
      message={confirmed ? message : `${message} ${clockUnconfirmed}`}
    />
  );
}

export function StaleBanner({ view, offline }: { view: View; offline: boolean }): ReactNode {
  const text = useText(placeText);
  const time = useFormat().moment(view.source.asOf, view.now);
  return (
    <>
      {offline && <Banner stale icon={WifiOff} message={text.offline(time)} />}
      {view.stale && !offline && <Banner stale icon={ClockAlert} message={text.outdated(time)} />}
    </>
  );
}

/** Across a change of the clocks, `moment` has already given the offset. */
function zonedDataTime({ source: { asOf }, now }: View, format: Format): string {
  const time = format.moment(asOf, now);
  return asOf.offsetMin === now.offsetMin ? format.zoned(time, asOf) : time;
}

interface TroubleBannerProps {
  trouble: Trouble;
  view: View | undefined;
  onRetry: () => void;
}

export function TroubleBanner({ trouble, view, onRetry }: TroubleBannerProps): ReactNode {
  const format = useFormat();
  const { retry, calculator } = useText(commonText);
  const text = useText(placeText);
  const { noConnection, busy, unavailable } = useText(weatherText);
  const online = useOnline();
  const messages = view
    ? {
        offline: text.offline(zonedDataTime(view, format)),
        busy: text.refreshBusy,
        failed: text.refreshFailed,
      }
    : { offline: noConnection, busy, failed: unavailable };
  return (
    <Banner
      stale={trouble === 'offline' || view?.stale}
      icon={trouble === 'offline' ? WifiOff : CloudOff}
      message={messages[trouble]}
      action={
        online
          ? { label: retry, onPress: onRetry }
          : { label: calculator, onPress: () => goTo('/calculator') }
      }
    />
  );
}
