import { readFileSync } from 'node:fs';

import { readBackup, writeBackup } from '@windchill/core/user/backup';

import { settle, startStore } from './start-store';
import { pointWords } from '../../client/src/i18n/format/point-words';
import { ALERTS } from '../../client/src/state/forecasts/resources';
import { IQALUIT, makeForecast } from '../forecasts';
import { createDisk } from '../stand-ins/sqlite';

const released = (script = '') => createDisk(readFileSync('test/client/released-1.0.0.sql', 'utf8') + script);
const PLACE_COLUMNS = ['name', 'region', 'country', 'lat', 'lon', 'timezone'] as const;

test('field case: an update keeps every place, setting and plan choice that release 1.0.0 stored', async () => {
  const disk = released();
  const rows = await disk.sql(
    `select id, created_at, ${PLACE_COLUMNS} from saved_places order by sort_index`,
    [],
  );
  const { status, data } = await startStore({ disk, online: false });
  expect(status).toBe('ready');
  expect(
    data.saved.map((place) => [
      place.id,
      place.createdAt,
      ...PLACE_COLUMNS.map((name) => place[name] ?? null),
    ]),
  ).toEqual(rows);
  expect({ ...data, saved: data.saved.map(({ name }) => name) }).toEqual({
    saved: [
      'Mum’s "house" 🏠',
      'Whistler',
      'Near Roblin',
      '75.12°N 40.50°W',
      "Near Dad's ice hut",
      'Près de Yellowknife',
    ],
    lastViewed: {
      name: 'Iqaluit',
      region: 'Nunavut',
      country: 'Canada',
      lat: 63.747,
      lon: -68.5173,
      timezone: 'America/Iqaluit',
    },
    recent: [],
    settings: {
      tempUnit: 'F',
      windUnit: 'kn',
      appearance: 'dark',
      clock: '12h',
      language: 'en',
      widgetSource: { type: 'saved', placeId: data.saved[1].id },
    },
    limit: { measure: 'air', valueC: -27.22222222222222 },
    routines: [
      {
        id: '310ccb8f-4625-495d-a0c4-eeabe1b10596',
        name: 'School run',
        weekdays: [1, 2, 3, 4, 5],
        startMin: 495,
        endMin: 495,
      },
      {
        id: 'add8919f-411e-4f21-8f81-5961c78d7d5f',
        name: 'Night shift',
        weekdays: [0, 6],
        startMin: 1320,
        endMin: 1800,
      },
    ],
    windowSearch: { lengthMin: 180, aheadHours: 72, allowed: 'daylight', startMin: 540, endMin: 1020 },
  });
});

test('its forecasts and alerts show offline, and are reused while fresh', async () => {
  const { store, data, ports } = await startStore({ disk: released(), online: false });
  await expect(store.weather.freshForecast(IQALUIT)).resolves.toEqual(
    makeForecast({ readingAt: (time) => time.includes('T07') && { tempC: -31.5 } }),
  );
  expect((await store.weather.cachedForecast(data.saved[1]))?.hourly.map(({ tempC }) => tempC)).toEqual(
    Array(6).fill(-8.5),
  );
  for (const [language, event] of [
    ['en', 'Extreme Cold Warning'],
    ['fr', 'Avertissement de froid extrême'],
  ] as const) {
    await expect(store.weather.cached(ALERTS, { ...IQALUIT, language })).resolves.toMatchObject({
      alerts: [{ event }],
    });
  }
  expect(ports.weather.getForecast).not.toHaveBeenCalled();
});

test('its typed names stay as they are, while its other names follow the language', async () => {
  const { store, disk } = await startStore({ disk: released() });
  const namesIn = async (language: 'en' | 'fr') => {
    store.changeSettings({ language });
    await store.places.relabel(pointWords);
    await settle();
    return (await startStore({ disk })).data.saved.map(({ name }) => name);
  };
  const typed = ['Mum’s "house" 🏠', "Near Dad's ice hut"];
  expect(await namesIn('en')).toEqual(
    expect.arrayContaining([...typed, '75.12°N 40.50°W', 'Near Yellowknife']),
  );
  expect(await namesIn('fr')).toEqual(
    expect.arrayContaining([...typed, '75,12°N 40,50°O', 'Près de Yellowknife']),
  );
});

test('an update on a full disk erases nothing, and goes through once there is room', async () => {
  const disk = released();
  disk.failing = /ALTER TABLE `saved_places`/;
  const { status, store } = await startStore({ disk });
  expect(status).toBe('unreadable');
  disk.failing = null;
  expect((await store.user.reload()).data.saved).toHaveLength(6);
});

test('someone who never changed a setting keeps that release’s defaults, and a new user keeps today’s', async () => {
  const locale = { regionCode: 'US', languageCodes: ['en'], tempUnit: 'C' as const };
  const updated = await startStore({ disk: released('DELETE FROM settings'), locale });
  expect(updated.data.settings).toMatchObject({ tempUnit: 'F', clock: '24h' });

  const { store, disk } = await startStore({ locale });
  await store.places.save(IQALUIT);
  expect((await startStore({ disk, locale })).data.settings).toMatchObject({ tempUnit: 'C', clock: '12h' });
});

test('all of it goes into a backup and comes out again', async () => {
  const { data } = await startStore({ disk: released() });
  const { saved: places, routines, limit, windowSearch, settings } = data;
  expect(readBackup(writeBackup(data))).toEqual({
    kind: 'backup',
    backup: { places, routines, limit, windowSearch, settings },
  });
});
