import './libraries';

import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import type { Place } from '@windchill/core/places/place';
import type { UserData } from '@windchill/core/user/user-data';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { Ports } from '../../client/src/ports';
import { createStore } from '../../client/src/state/store';
import { StoreProvider } from '../../client/src/state/store-context';
import { NOW_MS } from '../forecasts';
import { createStandIns, type World } from '../stand-ins/ports';

/** Lets this much time pass on the fake clock after an event, with everything that they set off. */
export async function pass(ms = 0, event?: () => unknown) {
  act(() => void event?.());
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // React draws between acts, and each drawing can start another query.
  for (let turn = 0; turn < 8; turn++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export interface Start extends World {
  url?: string;
  nowMs?: number;
  /** Written to the disk before the app starts. */
  stored?: Partial<UserData>;
  /** Ports to use in place of the stand-ins. */
  ports?: Partial<Ports>;
}

/** Starts the whole app, with its real routes, store and SQL. A second call is a restart. */
export async function startApp({ url = '/', nowMs = NOW_MS, stored, ports, ...world }: Start = {}) {
  await cleanupAsync();
  jest.useFakeTimers({ now: nowMs });
  const standIns = createStandIns(world);
  if (stored) await standIns.ports.storage.write(stored);
  const store = createStore({ ...standIns.ports, ...ports });
  const { getPathname } = renderRouter('client/src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  await pass();
  return { ...standIns, store, pathname: getPathname };
}

/** On iOS a tab is a button that says what it is, such as "Map, tab, 3 of 5". */
export function tab(name: string | RegExp) {
  return Platform.OS === 'ios'
    ? screen.getByRole('button', { name: new RegExp(`^${name}, (tab|onglet), \\d`) })
    : screen.getByRole('tab', { name });
}

/** The one button of this name that is not a tab. */
export function button(name: string | RegExp) {
  const found = screen
    .getAllByRole('button', { name })
    .filter(({ props }) => !/, (tab|onglet), /.test(props.accessibilityLabel));
  expect(found.length).toBe(1);
  return found[0];
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press({ tab, button }[role]?.(name) ?? screen.getByRole(role, { name }));
  await pass();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

/** The places as stored rows, each with its name as its id. */
export function savedPlaces(...places: Place[]) {
  return places.map((place) => ({ ...place, id: place.name, createdAt: new Date(NOW_MS).toISOString() }));
}
