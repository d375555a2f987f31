import { fireEvent, screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';

import { many, names, openSaved, ORDER, row, swipeAway, THREE } from './helpers';
import { palettes } from '../../../client/src/ui/tokens';
import { IQALUIT, makeAlert, makeForecast, NOW_MS, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { pass, press, savedPlaces } from '../app';

const UNCHECKED = 'Official alerts could not be checked';
/** A backend that answers only when told to. */
function slowWeather() {
  const waiting: (() => void)[] = [];
  const getForecast = jest.fn(async () => {
    await new Promise<void>((resolve) => waiting.push(resolve));
    return makeForecast({ asOfMs: Date.now() });
  });
  return { getForecast, answer: () => pass(0, () => waiting.splice(0).forEach((resolve) => resolve())) };
}

describe('a row', () => {
  test('field case: above 10 °C it gives the reason, and no old wind chill is left', async () => {
    const { ports } = await openSaved({ scene: { readingAt: () => ({ tempC: 4, windKmh: 40 }) } });
    expect(row('Winnipeg')).toHaveTextContent(/Low risk.*−2°$/);
    ports.weather.getForecast.mockImplementation(async () =>
      makeForecast({ asOfMs: Date.now(), readingAt: () => ({ tempC: 15, windKmh: 20 }) }),
    );
    await pass(20 * MINUTE_MS);
    expect(row('Winnipeg')).toHaveTextContent(
      /^WinnipegManitobaWind chill not applicable: above 10 °C[^−]*Air15°$/,
    );
  });

  test('hours that are kept from another provider keep their credit', async () => {
    const { ports } = await openSaved();
    ports.weather.getForecast.mockImplementation(async () => ({
      ...makeForecast({ asOfMs: Date.now(), readingAt: (_, index) => (index < 3 ? {} : null) }),
      attribution: { text: 'Based on data from MET Norway', url: 'https://www.met.no/en' },
    }));
    await pass(20 * MINUTE_MS);
    expect(screen.getByText('Based on data from MET Norway')).toBeVisible();
    expect(screen.getByText('Weather data by Open-Meteo.com')).toBeVisible();
  });

  test('in calm air it labels the air temperature, keeps the risk and shows another zone’s offset', async () => {
    await openSaved({ scene: { current: { tempC: -45, windKmh: 3 }, offsetAt: () => 540 } });
    expect(row('Winnipeg')).toHaveTextContent(
      'WinnipegManitobaSevere risk · Wind chill not applicable: too calm · It will feel colder in the gusts.08:04 (UTC+9) · Updated just nowAir−45°',
    );
  });

  test('offline the next morning it shows that hour’s forecast, labelled, with its age in amber', async () => {
    const { disk } = await openSaved({
      scene: { readingAt: (time) => time.includes('T07') && { tempC: -28 } },
    });
    await openSaved({ disk, online: false, nowMs: NOW_MS + 13 * HOUR_MS });
    expect(row('Iqaluit')).toHaveTextContent(
      /Very high risk · NW 30 km\/h · forecast for 07:00.*−43°Official alerts could not be checked$/,
    );
    expect(within(row('Iqaluit')).getByText('Updated 13 h ago')).toHaveStyle({
      color: palettes.light.stale,
    });
    expect(screen.getByText('Offline – showing what is on this device')).toBeVisible();
  });

  test('has no number once its forecast has run out', async () => {
    const { disk } = await openSaved();
    await openSaved({ disk, online: false, nowMs: NOW_MS + 11 * DAY_MS });
    expect(row('Winnipeg')).toHaveTextContent(
      `WinnipegManitobaThis forecast has run outUpdated 11 days ago${UNCHECKED}`,
    );
  });

  test('loses its number while the screen stays open, in an hour that the forecast lacks', async () => {
    const { online } = await openSaved({ scene: { readingAt: (_, index) => (index === 1 ? null : {}) } });
    await pass(HOUR_MS, () => online.set(false));
    expect(row('Winnipeg')).toHaveTextContent(
      `WinnipegManitobaNo forecast for this hourUpdated 1 h ago${UNCHECKED}`,
    );
  });

  test('that was never fetched has no number, and gets one on reconnecting', async () => {
    const { online } = await openSaved({ online: false });
    expect(row('Winnipeg')).toHaveTextContent(`WinnipegManitobaNo forecast on this device${UNCHECKED}`);
    await pass(0, () => online.set(true));
    expect(row('Winnipeg')).toHaveTextContent(/−33°$/);
    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  test('opens its place on a tap', async () => {
    await openSaved();
    await press(/^Iqaluit,/);
    expect(screen.getByRole('heading', { name: 'Iqaluit' })).toBeVisible();
  });
});

describe('comparing', () => {
  const SATURDAY_AT_6 = '2027-01-09T06:00:00-05:00';
  const slider = () => screen.getByLabelText('Time');
  const step = (actionName: string, times = 1) =>
    Array.from({ length: times }).forEach(() =>
      fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } }),
    );

  test('offline, rows follow the chosen hour, and “Mildest first” leaves the stored order alone', async () => {
    // Now Winnipeg is the mildest. On Saturday at 06:00 it is the coldest, and Iqaluit lacks that hour.
    const getForecast = async (lat: number) =>
      makeForecast({
        current: { tempC: lat === WINNIPEG.lat ? -10 : -20, windKmh: 30 },
        readingAt: (time) =>
          time === SATURDAY_AT_6 &&
          (lat === IQALUIT.lat ? null : { tempC: lat === WINNIPEG.lat ? -30 : -5, sky: 'snow' }),
      });
    const { disk } = await openSaved({
      stored: { saved: THREE, limit: { measure: 'windChill', valueC: -40 } },
      ports: { weather: { getForecast } },
    });
    const { store } = await openSaved({ disk, online: false });
    await press('Sat', 'radio');
    step('decrement', 11);
    await press('One hour earlier');
    await press('Mildest first');
    expect(screen.getByText('Sat 06:00, Winnipeg time · mildest first')).toBeVisible();
    expect(names()).toEqual(['Yellowknife', 'Winnipeg', 'Iqaluit']);
    expect(row('Winnipeg')).toHaveAccessibleName(
      /wind chill minus 46, very high risk, Past your limit, .*Snow/,
    );
    expect(row('Yellowknife')).not.toHaveAccessibleName(/limit/);
    expect(row('Iqaluit')).toHaveTextContent(/No forecast for this hour[^°]*$/);
    const cells = within(row('Winnipeg')).getByTestId('strip-veryHigh', { includeHiddenElements: true });
    expect(cells.props.d.match(/M\d+/g)).toEqual([`M${6 * 12}`]);
    expect(screen.queryByTestId('drag-handle')).toBeNull();
    expect(store.user.current().data.saved.map(({ name }) => name)).toEqual(ORDER);
    await press('Options for Winnipeg');
    expect(screen.queryByText(/^Move|Position/)).toBeNull();
    await press('Close');
    await press('My own order');
    expect(names()).toEqual(ORDER);
  });

  test('a swipe deletes the place that it began on, also if the order changes under it', async () => {
    const getForecast = async (lat: number) =>
      makeForecast({ current: { tempC: lat === IQALUIT.lat ? -21 : -30, windKmh: 30 } });
    await openSaved({ ports: { weather: { getForecast } } });
    await pass(0, () => fireEvent(row('Winnipeg'), 'swipeableOpenStartDrag'));
    await press('Mildest first');
    expect(names()[0]).toBe('Iqaluit');
    await swipeAway('Iqaluit');
    expect(names()).toEqual(['Iqaluit', 'Yellowknife']);
  });

  test('a chosen time returns to now after a long absence, when it arrives, and after a restart', async () => {
    const { disk, foreground } = await openSaved({ stored: { saved: savedPlaces(WINNIPEG) } });
    const away = async (ms: number) => {
      await pass(0, () => foreground.set(false));
      jest.setSystemTime(Date.now() + ms);
      await pass(0, () => foreground.set(true));
    };
    await press('Sat', 'radio');
    await away(5 * MINUTE_MS);
    expect(slider()).toHaveAccessibilityValue({ text: 'Sat 18:00, Winnipeg time' });
    await away(45 * MINUTE_MS);
    expect(slider()).toHaveAccessibilityValue({ text: 'Now' });
    await press('One hour later');
    expect(slider()).toHaveAccessibilityValue({ text: '19:00, Winnipeg time' });
    await away(7 * MINUTE_MS);
    expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
    await press('Sat', 'radio');
    await openSaved({ disk });
    expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
  });

  test('a row has its place’s alert, or says that the check failed', async () => {
    const checkedAt = makeForecast().asOf;
    const getAlerts = async (lat: number) =>
      lat === IQALUIT.lat
        ? Promise.reject(new Error('502'))
        : { covered: true, checkedAt, alerts: lat === WINNIPEG.lat ? [makeAlert()] : [] };
    await openSaved({ ports: { alerts: { getAlerts } } });
    expect(row('Winnipeg')).toHaveTextContent(/Extreme Cold Warning until /);
    expect(row('Yellowknife')).toHaveTextContent(/−33°$/);
    expect(row('Iqaluit')).toHaveAccessibleName(/alerts could not be checked/i);
  });
});

describe('refreshing', () => {
  test('a hanging backend hides no cached row', async () => {
    const { disk } = await openSaved({ stored: { saved: many(5) } });
    await openSaved({ disk, nowMs: NOW_MS + 20 * MINUTE_MS, ports: { weather: slowWeather() } });
    expect(row('Hut 4')).toHaveTextContent(/Updated 20 min ago−33°$/);
  });

  test('stale rows refresh three at a time, only while the tab is in sight and the app in the foreground', async () => {
    const weather = slowWeather();
    const { foreground } = await openSaved({ stored: { saved: many(12) }, ports: { weather } });
    expect(weather.getForecast).toHaveBeenCalledTimes(3);
    await weather.answer();
    expect(weather.getForecast).toHaveBeenCalledTimes(6);

    await press('Settings');
    await weather.answer();
    expect(weather.getForecast).toHaveBeenCalledTimes(6);
    await press('Saved', 'tab');
    expect(weather.getForecast).toHaveBeenCalledTimes(9);

    await pass(0, () => foreground.set(false));
    await weather.answer();
    await pass(10 * MINUTE_MS);
    expect(weather.getForecast).toHaveBeenCalledTimes(9);
    await pass(0, () => foreground.set(true));
    expect(weather.getForecast).toHaveBeenCalledTimes(12);
  });

  test('“Refresh all” reuses fresh forecasts and says until when they reach', async () => {
    const { ports } = await openSaved();
    await press('Refresh all');
    expect(screen.getByText('Forecasts reach until Sat 16 Jan 23:59.')).toBeVisible();
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(3);
  });

  test('“Refresh all” counts failures and places without a forecast, and gives the earliest end', async () => {
    const { disk } = await openSaved({
      stored: { saved: savedPlaces(YELLOWKNIFE) },
      nowMs: NOW_MS - 2 * DAY_MS,
    });
    const getForecast = async (lat: number) =>
      lat === WINNIPEG.lat ? makeForecast() : Promise.reject(new Error('503'));
    await openSaved({ disk, stored: { saved: THREE }, ports: { weather: { getForecast } } });
    expect(screen.getByText('Some places could not be updated.')).toBeVisible();
    await press('Refresh all');
    expect(
      screen.getByText(
        '2 places could not be updated. 1 place has no forecast. The other forecasts reach until Thu 14 Jan 23:59.',
      ),
    ).toBeVisible();
  });

  test('deleting everything during “Refresh all” stops it, and no forecast comes back to the cache', async () => {
    const weather = slowWeather();
    const { ports } = await openSaved({ stored: { saved: many(6) }, ports: { weather } });
    await press('Refresh all');
    await press('Settings');
    await press('Delete all saved places');
    await press('Delete all');
    await weather.answer();
    expect(weather.getForecast).toHaveBeenCalledTimes(3);
    expect(await ports.storage.cache.list()).toEqual([]);
  });
});
