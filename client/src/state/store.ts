import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { languageOf, type Settings } from '@windchill/core/user/settings';
import { viewedPlace } from '@windchill/core/user/user-data';

import type { Ports } from '../ports';
import { type ChosenTime, createChosenTime } from './chosen-time';
import { type Clock, createClock } from './clock';
import { ALERTS } from './forecasts/resources';
import { createWeatherStore, type WeatherStore } from './forecasts/weather-store';
import { createLoader, type Loader } from './loader';
import { createPlaceList, type PlaceList } from './place-list';
import { createPlaceStore, type PlaceStore } from './user/place-store';
import { createUserStore, type UserStore } from './user/user-store';

/** All that the app knows and can do, without React, so that background tasks run the same code as screens. */
export interface Store {
  ports: Ports;
  /** Holds what the network sends, and nothing else. */
  client: QueryClient;
  clock: Clock;
  chosenTime: ChosenTime;
  user: UserStore;
  places: PlaceStore;
  placeList: PlaceList;
  weather: WeatherStore;
  /** The settings and the viewed place's stored weather, so that one drawing shows it all. */
  firstScreen: Loader<void>;
  changeSettings(change: Partial<Settings>): void;
  clearCache(): Promise<boolean>;
}

export function createStore(ports: Ports): Store {
  // Requests go out even when the device claims to be offline, because the claim can be wrong.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  onlineManager.setEventListener(ports.device.watchOnline);
  focusManager.setEventListener(ports.device.watchForeground);

  const user = createUserStore(ports);
  const clock = createClock(ports, user);
  const weather = createWeatherStore(client, ports, user, clock);

  async function readFirstScreen(): Promise<void> {
    const { data } = await user.load();
    const place = viewedPlace(data);
    const language = languageOf(data.settings.language, ports.device.locale());
    await Promise.all([
      clock.load(),
      place && weather.cachedForecast(place),
      place && weather.cached(ALERTS, { ...place, language }),
    ]);
  }

  return {
    ports,
    client,
    clock,
    chosenTime: createChosenTime(clock),
    user,
    places: createPlaceStore(ports, user, weather, clock),
    placeList: createPlaceList(ports),
    weather,
    firstScreen: createLoader(readFirstScreen),
    changeSettings: (change) =>
      void user.change({ settings: { ...user.current().data.settings, ...change } }),
    async clearCache() {
      const cleared = await user.change({}, { clearCache: true });
      if (cleared) weather.forget({ refetch: true });
      return cleared;
    },
  };
}
