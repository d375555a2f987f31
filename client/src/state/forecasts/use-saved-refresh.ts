import { focusManager, onlineManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { languageOf } from '@windchill/core/user/settings';
import pLimit, { type LimitFunction } from 'p-limit';
import { useEffect, useState } from 'react';

import { ALERTS, FORECAST, type Resource } from './resources';
import type { Store } from '../store';
import { useStore } from '../store-context';
import { useUserData } from '../user/use-user-data';

const AT_A_TIME = 3;
const CHECK_EVERY_MS = 5 * MINUTE_MS;

/** Goes through the saved places, and fetches the stale ones that are still `wanted` when their turn comes. */
type Round = (wanted: () => boolean) => Promise<unknown>;

function createRound({ user, weather, ports }: Store, withAlerts: boolean): Round {
  // Two queues, so that an agency that hangs holds up no forecast.
  const [forecasts, alerts] = [pLimit(AT_A_TIME), pLimit(AT_A_TIME)];
  return (wanted) => {
    const { saved, settings } = user.current().data;
    const language = languageOf(settings.language, ports.device.locale());
    const places = saved.map((place) => ({ ...place, language }));

    function inTurns<Data>(
      queue: LimitFunction,
      resource: Resource<Data, (typeof places)[number]>,
      may: () => boolean,
    ): Promise<unknown> {
      const stale = places.filter((place) => !weather.isFresh(resource, place));
      return queue.map(stale, async (place) => {
        if (!may() || !user.current().data.saved.some(({ id }) => id === place.id)) return;
        // A failure stays on the place's query, where the screen reads it.
        await weather
          .fresh(resource, place, { background: !focusManager.isFocused() })
          .catch(() => undefined);
      });
    }
    return Promise.all([
      inTurns(forecasts, FORECAST, wanted),
      withAlerts && inTurns(alerts, ALERTS, () => wanted() && focusManager.isFocused()),
    ]);
  };
}

export interface SavedRefresh {
  status: 'idle' | 'refreshing' | 'done';
  /** Goes on to the end even if the person looks away. */
  refreshAll(): void;
  dismiss(): void;
}

/** Keeps the saved places' forecasts and alerts fresh while they are in sight and the app is in the foreground. */
export function useSavedRefresh(inSight: boolean, { alerts = true } = {}): SavedRefresh {
  const store = useStore();
  const [round] = useState(() => createRound(store, alerts));
  const count = useUserData(({ saved }) => saved.length);
  const [status, setStatus] = useState<SavedRefresh['status']>('idle');

  useEffect(() => {
    if (!inSight || count === 0) return undefined;
    let latest = 0;
    function check(): void {
      latest += 1;
      const turn = latest;
      void round(() => turn === latest && focusManager.isFocused());
    }
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stops = [focusManager, onlineManager].map((manager) => manager.subscribe((on) => on && check()));
    return () => {
      latest += 1;
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [inSight, count, round]);

  return {
    status,
    refreshAll() {
      if (status === 'refreshing') return;
      setStatus('refreshing');
      void round(() => true).then(() => setStatus((last) => (last === 'refreshing' ? 'done' : last)));
    },
    dismiss: () => setStatus('idle'),
  };
}
