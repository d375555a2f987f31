import { placeTime } from '@windchill/core/forecast/hours';
import { type TimeStop, timeStops } from '@windchill/core/forecast/time-stops';
import { nameAmong } from '@windchill/core/places/place';
import { viewedPlace } from '@windchill/core/user/user-data';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { timeControlText } from '../../i18n/catalogues/time-control';
import { deviceTime } from '../../i18n/format/time-format';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useStore } from '../../state/store-context';
import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/user/use-user-data';
import { useFormat, useText } from '../../ui/preferences';

const ignoreChanges = () => (): void => undefined;

const upcoming = (ms: number | null, nowMs: number): number | null => (ms !== null && ms > nowMs ? ms : null);

/** The chosen instant, or null for now, which it becomes when it arrives. A screen out of sight does not follow. */
export function useChosenMs(): number | null {
  const { subscribe, getState } = useStore().chosenTime;
  const chosenMs = useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, getState);
  return upcoming(chosenMs, useNow());
}

/** After a change of clock the choice can lie between two stops, or past the last. It is still not now. */
function indexOf(stops: TimeStop[], chosenMs: number | null): number {
  if (chosenMs === null) return 0;
  const index = stops.findLastIndex(({ at }) => at.ms <= chosenMs);
  return Math.max(1, index);
}

export interface TimeChoice {
  /** The first stands for now. */
  stops: [TimeStop, ...TimeStop[]];
  index: number;
  /** On that clock. Null for now. */
  at: TimeStop['at'] | null;
  /** "Now", or "Sat 06:00, Winnipeg time". */
  label: string;
  /** Goes to the stop that `pick` finds from the chosen one, and gives its index. It stays the same from step to step. */
  choose(pick: (stop: TimeStop, index: number) => number): number;
}

/** The clock is the viewed place's, whose forecast knows its zone rules. Without one it is the device's. */
export function useTimeChoice(): TimeChoice {
  const { chosenTime } = useStore();
  const format = useFormat();
  const text = useText(timeControlText);
  const nowMs = useNow();
  const chosenMs = useChosenMs();
  const place = useUserData((data) => viewedPlace(data) ?? data.saved[0] ?? null);
  const name = useUserData(({ saved }) => place && nameAmong(saved, place));
  const forecast = useCachedForecasts(place ? [place] : [])[0]?.forecast;

  const [stops, clockAt] = useMemo(() => {
    const onClock = (ms: number): TimeStop['at'] => (forecast ? placeTime(forecast, ms) : deviceTime(ms));
    return [timeStops(nowMs, onClock), onClock] as const;
  }, [forecast, nowMs]);

  function labelOf(ms: number): string {
    const time = format.moment(clockAt(ms), stops[0].at);
    return name && forecast ? text.onPlaceClock(time, name) : text.onDeviceClock(time);
  }

  const choose = useCallback<TimeChoice['choose']>(
    (pick) => {
      const from = indexOf(stops, upcoming(chosenTime.getState(), nowMs));
      const to = Math.max(0, Math.min(stops.length - 1, pick(stops[from] ?? stops[0], from)));
      chosenTime.setState(to > 0 ? (stops[to]?.at.ms ?? null) : null);
      return to;
    },
    [stops, chosenTime, nowMs],
  );

  return {
    stops,
    at: chosenMs === null ? null : clockAt(chosenMs),
    index: indexOf(stops, chosenMs),
    label: chosenMs === null ? text.now : labelOf(chosenMs),
    choose,
  };
}
