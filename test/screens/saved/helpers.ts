import { fireEvent, screen } from '@testing-library/react-native';

import { IQALUIT, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { pass, savedPlaces, type Start, startApp } from '../app';

export const THREE = savedPlaces(WINNIPEG, YELLOWKNIFE, IQALUIT);
export const ORDER = ['Winnipeg', 'Yellowknife', 'Iqaluit'];
export const many = (length: number) =>
  savedPlaces(...Array.from({ length }, (_, index) => ({ name: `Hut ${index}`, lat: index, lon: 10 })));
export const row = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name},`) });
export const names = () => screen.queryAllByTestId('saved-name').map(({ props }) => props.children);
export const openSaved = (start: Start = {}) =>
  startApp({ url: '/saved', stored: start.disk ? undefined : { saved: THREE }, ...start });
export const swipeAway = (name: string) => pass(0, () => fireEvent(row(name), 'swipeableWillOpen'));
