import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';

import { makeAlert, makeForecast, NOW_MS, WINNIPEG } from '../forecasts';
import { THREE_STATIONS } from '../stations';
import { pass, press, startApp } from './app';

const stored = { lastViewed: WINNIPEG };
const report = (change = {}) => ({ covered: true, checkedAt: makeForecast().asOf, alerts: [], ...change });
const openWith = (getAlerts) => startApp({ stored, ports: { alerts: { getAlerts } } });
const shows = (...texts: (string | RegExp)[]) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeVisible());

test('a stored warning is readable offline, after a change of language too, until its event ends', async () => {
  const { disk } = await openWith(async () => report({ alerts: [makeAlert()] }));
  const { store } = await startApp({ disk, online: false, nowMs: NOW_MS + 17 * HOUR_MS });
  await press('Extreme Cold Warning, until 12:00, Not checked since Thu 18:04');
  shows(
    'Issued Thu 15:30 · Environment and Climate Change Canada',
    'Wind chills near minus 45.',
    'Cover <all> skin.',
  );
  await press('Close');

  const { settings } = store.user.current().data;
  await pass(0, () => store.user.change({ settings: { ...settings, language: 'fr' } }));
  shows('Extreme Cold Warning', /^Aucune vérification depuis/);
  jest.setSystemTime(NOW_MS + 18 * HOUR_MS);
  await pass(1000);
  expect(screen.queryByText(/Extreme Cold Warning|Aucune alerte/)).toBeNull();
  shows('Impossible de vérifier les alertes officielles');
});

test('a failed check stands where alerts would, and keeps its row until a retry is answered', async () => {
  const getAlerts = jest.fn().mockRejectedValue(new Error('502'));
  await openWith(getAlerts);
  shows('−33°', 'Official alerts could not be checked');

  let answer;
  getAlerts.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await press('Check alerts again');
  shows('Checking official alerts…');
  expect(screen.getByLabelText('Check alerts again')).toBeVisible();
  expect(screen.queryByText(/^No official alerts/)).toBeNull();

  await pass(0, () => answer(report()));
  shows('No official alerts when checked at 18:04.');
  expect(screen.queryByLabelText('Check alerts again')).toBeNull();
});

test('where no agency covers the place, that is said, and a failure of the stations costs only their row', async () => {
  await startApp({
    stored,
    ports: {
      alerts: { getAlerts: async () => report({ covered: false }) },
      observations: { getObservations: () => Promise.reject(new Error('502')) },
    },
  });
  shows('−33°', /^This app has no source of official alerts/);
  expect(screen.queryByText(/^No official alerts|Measured|could not/)).toBeNull();
});

test('the nearest station opens the next two, and each goes when it is 90 minutes old, offline too', async () => {
  const getObservations = jest
    .fn()
    .mockResolvedValueOnce(THREE_STATIONS)
    .mockRejectedValue(new Error('offline'));
  const { online } = await startApp({
    stored,
    scene: { elevationM: 232 },
    ports: { observations: { getObservations } },
  });
  expect(getObservations.mock.calls).toEqual([[WINNIPEG.lat, WINNIPEG.lon, 232]]);
  shows('−33°', '18:00 · 7 km away · air −28°', 'Winnipeg airport measured −42° at 18:00: very high risk.');
  expect(screen.queryByText('Winnipeg/The Forks')).toBeNull();
  await press(/^Measured at Winnipeg airport, 18:00, 7.km away, wind chill minus 42, very high risk/);
  shows('Winnipeg/The Forks', 'St Andrews airport', 'NOAA Aviation Weather Center');

  jest.setSystemTime(NOW_MS + 26 * MINUTE_MS);
  await pass(1000, () => online.set(false));
  shows('Winnipeg/The Forks');
  expect(screen.queryByText('St Andrews airport')).toBeNull();
  jest.setSystemTime(NOW_MS + 86 * MINUTE_MS);
  await pass(1000);
  expect(screen.queryByText(/measured/i)).toBeNull();
});
