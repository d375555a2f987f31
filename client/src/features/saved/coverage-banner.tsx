import { coverageOf } from '@windchill/core/forecast/coverage';
import type { StoredForecast } from '@windchill/core/forecast/merge';
import { viewOf } from '@windchill/core/forecast/view';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { useNow } from '../../state/use-now';
import { Banner } from '../../ui/banner';
import { useFormat, useText } from '../../ui/preferences';

interface CoverageBannerProps {
  forecasts: (StoredForecast | undefined)[];
  /** How many places' last fetch failed. */
  failed: number;
  onClose: () => void;
}

/** The outcome of "Refresh all". It is read from the cache, so it stays true as places come and go. */
export function CoverageBanner({ forecasts, failed, onClose }: CoverageBannerProps): ReactNode {
  const format = useFormat();
  const text = useText(savedText);
  const { close } = useText(commonText);
  const nowMs = useNow();

  const { until, estimated, lacking } = coverageOf(
    forecasts.map((forecast) => forecast && viewOf(forecast, nowMs)),
  );
  const end = until && format.zoned(format.moment(until, { ...until, ms: nowMs }), until);
  const sentences = [
    failed > 0 && text.failed(failed),
    lacking > 0 && text.lacking(lacking),
    estimated > 0 && text.estimated(estimated),
    end && (lacking + estimated > 0 ? text.othersReach(end) : text.reach(end)),
  ];
  const short = failed + lacking + estimated > 0;
  return (
    <Banner
      stale={short}
      icon={short ? ClockAlert : CalendarCheck}
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: close, onPress: onClose }}
    />
  );
}
