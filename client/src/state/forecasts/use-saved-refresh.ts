import { focusManager, onlineManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import type { SavedPlace } from '@windchill/core/places/place';
import { languageOf } from '@windchill/core/user/settings';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

import { ALERTS } from './resources';
import type { Store } from '../store';
import { useStore } from '../store-context';
import { useUserData } from '../user/use-user-data';

const AT_A_TIME = 3;
const CHECK_EVERY_MS = 5 * MINUTE_MS;

/** Goes through the saved places, and fetches the stale ones that are still `wanted` when their turn comes. */
type Round = (wanted: () => boolean) => Promise<unknown>;

function createRound({ user, weather, ports }: Store): Round {
  function inTurns(refresh: (place: SavedPlace) => Promise<unknown>): Round {
    const limit = pLimit(AT_A_TIME);
    return (wanted) =>
      limit.map(user.current().data.saved, async (place) => {
        if (!wanted() || !user.current().data.saved.some(({ id }) => id === place.id)) return;
        // A failure stays on the place's query, where the screen reads it.
        await refresh(place).catch(() => undefined);
      });
  }
  // Two queues, so that an agency that hangs holds up no forecast.
  const forecasts = inTurns((place) =>
    weather.freshForecast(place, { background: !focusManager.isFocused() }),
  );
  const alerts = inTurns((place) =>
    weather.fresh(ALERTS, {
      ...place,
      language: languageOf(user.current().data.settings.language, ports.device.locale()),
    }),
  );
  return (wanted) => Promise.all([forecasts(wanted), alerts(() => wanted() && focusManager.isFocused())]);
}

export interface SavedRefresh {
  status: 'idle' | 'refreshing' | 'done';
  /** Goes on to the end even if the person looks away. */
  refreshAll(): void;
  dismiss(): void;
}

/** Keeps the saved places' forecasts and alerts fresh while they are in sight and the app is in the foreground. */
export function useSavedRefresh(inSight: boolean): SavedRefresh {
  const store = useStore();
  const [round] = useState(() => createRound(store));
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
