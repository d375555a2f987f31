import { alertEvents, reportToShow } from '@windchill/core/forecast/alert-events';
import { isRecent } from '@windchill/core/forecast/alerts';
import type { Coordinates } from '@windchill/core/places/place';

import type { AlertStatus } from './wording/alerts';
import { ALERTS } from '../state/forecasts/resources';
import { useOtherLanguageAlerts } from '../state/forecasts/use-other-language-alerts';
import { useResource } from '../state/forecasts/use-resource';
import { useNow } from '../state/use-now';
import { useLanguage } from '../ui/preferences';

export interface Alerts extends AlertStatus {
  fetching: boolean;
  refresh(): void;
}

/** A place's official alerts, kept fresh while on screen. With `fetch: false`, only what the device has. */
export function useAlerts({ lat, lon }: Coordinates, options?: { fetch: boolean }): Alerts {
  const nowMs = useNow();
  const language = useLanguage();
  const { data, failed, fetching, refresh } = useResource(ALERTS, { lat, lon, language }, options);
  const report = reportToShow(data, useOtherLanguageAlerts({ lat, lon }, language));

  function check(): AlertStatus['check'] {
    if (report && !report.covered) return 'notCovered';
    if (failed) return 'failed';
    if (!report) return 'checking';
    if (!isRecent(report, nowMs)) return fetching ? 'checking' : 'failed';
    return report.incomplete ? 'incomplete' : 'done';
  }

  return {
    check: check(),
    events: alertEvents(report?.alerts ?? [], nowMs),
    report,
    nowMs,
    fetching,
    refresh: () => void refresh(),
  };
}
