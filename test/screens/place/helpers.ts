import { screen } from '@testing-library/react-native';

import { type Scene, WINNIPEG } from '../../forecasts';
import { type Start, startApp } from '../app';

export const headline = () => screen.queryByTestId('headline');
export const openPlace = (scene: Scene = {}, start: Start = {}) =>
  startApp({ stored: { lastViewed: WINNIPEG }, scene, ...start });
export const shows = (...texts: (string | RegExp)[]) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeVisible());
