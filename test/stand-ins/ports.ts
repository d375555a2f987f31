import { randomUUID } from 'node:crypto';

import { formatStamp } from '@windchill/core/forecast/local-time';
import { distanceKm, NEAR_TOWN_KM } from '@windchill/core/places/place';
import type { DeviceLocale } from '@windchill/core/user/settings';

import { createStorage } from '../../client/src/adapters/sqlite/storage';
import {
  type AlertSource,
  type Files,
  type LayerSource,
  type Locator,
  type ObservationSource,
  type PlaceSearch,
  UnreachableError,
  type WeatherSource,
} from '../../client/src/ports';
import { IQALUIT, makeForecast, type Scene, WINNIPEG, YELLOWKNIFE } from '../forecasts';
import { makeLayer } from '../layer';
import { makeObservations } from '../stations';
import { createDisk, type Disk } from './sqlite';

const TOWNS = [WINNIPEG, YELLOWKNIFE, IQALUIT];

function searchAmong(towns: typeof TOWNS, text: string) {
  const found = towns.filter(({ name }) =>
    name.toLowerCase().startsWith(text.toLowerCase().replace(/,.*/, '')),
  );
  return {
    rows: found.map((town) => ({ ...town, isGuess: false, isExact: town.name.length === text.length })),
  };
}

function signal(value: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  return {
    get: () => value,
    set(next: boolean) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

function spied<Port extends object>(port: Port) {
  return Object.fromEntries(
    Object.entries(port).map(([name, method]) => [name, jest.fn(method)]),
  ) as unknown as jest.Mocked<Port>;
}

export interface World {
  disk?: Disk;
  online?: boolean;
  locale?: DeviceLocale;
  /** The weather of every place. */
  scene?: Scene;
  /** How far the device's clock is ahead of the backend's. */
  clockErrorMs?: number;
  /** Launched by the system, to run a task. */
  inBackground?: boolean;
}

/** Everything outside the process. Each method of the weather, alerts, places and locator is a Jest mock. */
export function createStandIns({
  disk = createDisk(),
  online: startsOnline = true,
  locale,
  scene,
  clockErrorMs = 0,
  inBackground = false,
}: World = {}) {
  const online = signal(startsOnline);
  const foreground = signal(!inBackground);
  const serverMs = () => Date.now() - clockErrorMs;
  let tellTime: ((serverMs: number) => void) | undefined;
  async function reached<Answer>(answer: Answer) {
    if (!online.get()) throw new UnreachableError();
    tellTime?.(serverMs());
    return answer;
  }

  const ports = {
    weather: spied<WeatherSource>({
      getForecast: () => reached(makeForecast({ asOfMs: serverMs(), ...scene })),
    }),
    observations: spied<ObservationSource>({ getObservations: () => reached(makeObservations()) }),
    layer: spied<LayerSource>({
      getLayer: () => reached(makeLayer(serverMs())),
      loadTile: () => reached(undefined),
    }),
    alerts: spied<AlertSource>({
      getAlerts: () =>
        reached({ covered: true, checkedAt: formatStamp({ ms: serverMs(), offsetMin: -300 }), alerts: [] }),
    }),
    serverClock: { watchTime: (listener: (serverMs: number) => void) => void (tellTime = listener) },
    places: spied<PlaceSearch>({
      prepare: async () => undefined,
      prefetch: async () => undefined,
      search: async (text) => searchAmong(TOWNS, text),
      searchLargeTowns: async (text) => searchAmong([WINNIPEG], text),
      nearest: async (point) =>
        TOWNS.map((town) => ({ ...town, distanceKm: distanceKm(town, point) })).find(
          (town) => town.distanceKm <= NEAR_TOWN_KM,
        ) ?? null,
    }),
    files: spied<Files>({
      exportJson: async () => undefined,
      pickText: async () => ({ kind: 'cancelled' }),
      discardCopies: () => undefined,
    }),
    locator: spied<Locator>({
      requestAccess: async () => 'granted',
      getPosition: async () => ({ lat: 49.8951, lon: -97.1384 }),
    }),
    storage: createStorage({ open: async () => disk.sql, erase: disk.erase }),
    device: {
      locale: () => locale ?? { regionCode: 'CA', languageCodes: ['en'] },
      watchOnline: online.watch,
      watchForeground: foreground.watch,
    },
    newId: randomUUID,
  };
  return { ports, disk, online, foreground };
}
