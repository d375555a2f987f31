import { screen, within } from '@testing-library/react-native';

import { pass, type Start, startApp } from '../app';
import { layOut } from '../map-surface';

export const ARCTIC = { lat: 80.5, lon: -100.25 };
export const IN_WINNIPEG = { lat: 49.91, lon: -97.147 };
export const sheet = () => within(screen.getByTestId('sheet'));
export const title = (name: string) => sheet().getByRole('heading', { name });
export const marker = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name},`) });

export async function openMap(start: Start = {}) {
  const app = await startApp({ url: '/map', ...start });
  await layOut();
  return app;
}

export function later<Value>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((settle) => (resolve = settle));
  return {
    promise,
    async arrive(value: Value) {
      resolve(value);
      await pass();
    },
  };
}
