import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { parent, RECESS, subscribe, titles } from './helpers';
import { WINNIPEG } from '../../forecasts';
import { centre, pending, tap } from '../../stand-ins/native-notifications';
import { pass, press, type Start, startApp } from '../app';
import { createNotifier, startPhone } from '../phone';

async function openApp(start: Start) {
  const notifier = createNotifier();
  const app = await startApp({ ...start, ports: { notifier } });
  await pass(0, () => startPhone(app.store, notifier));
  return app;
}

describe('the routine’s screen', () => {
  async function turnOn() {
    const app = await openApp({ url: '/plan', stored: parent({ ...RECESS, notify: undefined }) });
    await press(/^Edit.*Recess/);
    await press(/^Notify me/);
    expect(centre.prompts).toBe(0);
    await press('Every time', 'radio');
    expect(centre.prompts).toBe(1);
    return app;
  }

  test('asks for permission as one is turned on, and previews exactly what is then scheduled', async () => {
    await turnOn();
    await press('30 min', 'radio');
    const preview = screen.getByLabelText(/^Next notification: Fri 09:45/);
    const shown = JSON.stringify(preview.findAllByType('Text').map(({ children }) => children));
    await press('Save');
    expect(titles()[0]).toBe('08T09:45 Recess · Past its limit of −27°');
    const { title, body } = pending()[0].content;
    expect(JSON.parse(shown).flat().slice(1)).toEqual([title, body]);
  });

  test('explains a refusal, there and on Plan, and schedules once the phone’s settings allow it', async () => {
    centre.answer = 'denied';
    const { foreground } = await turnOn();
    const refusal = () => screen.queryByText(/^Notifications are off in your phone’s settings/);
    expect(refusal()).toBeVisible();
    await press('Save');
    expect(pending()).toEqual([]);
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    centre.permission = 'granted';
    await pass(0, () => foreground.set(true));
    expect([refusal(), pending().length]).toEqual([null, 3]);

    if (Platform.OS === 'android') {
      const { channelId } = pending()[0].trigger;
      expect(centre.channels.get(channelId)?.name).toBe('My hours');
      const { NONE } = jest.requireActual('expo-notifications').AndroidImportance;
      centre.channels.set(channelId, { name: 'My hours', importance: NONE });
      await pass(0, () => foreground.set(true));
      expect(refusal()).toBeVisible();
    }
  });
});

describe('a tap opens that day at that place', () => {
  test('from a closed app, and only that once', async () => {
    const { disk } = await subscribe();
    tap(pending()[0]);
    const { pathname, store } = await openApp({ disk });
    expect(pathname()).toBe('/day/2027-01-08');
    expect(screen.getByText(/^Winnipeg/)).toBeVisible();
    expect([store.user.current().data.lastViewed?.name, centre.lastResponse]).toEqual(['Iqaluit', null]);
  });

  test('in a running app, also where the place is neither saved nor viewed any more', async () => {
    centre.permission = 'granted';
    const { pathname, store } = await openApp({
      url: '/calculator',
      stored: parent({ ...RECESS, placeId: undefined }),
    });
    const [, saturday] = pending();
    await pass(0, () => store.places.view(WINNIPEG));
    await pass(0, () => tap(saturday));
    expect(pathname()).toBe('/day/2027-01-09');
    expect(screen.getByText(/^Iqaluit/)).toBeVisible();
  });
});
