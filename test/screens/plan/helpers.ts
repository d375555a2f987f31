import { screen } from '@testing-library/react-native';

import { COLD_WEEK } from '../../cold-week';
import { type Scene, WINNIPEG } from '../../forecasts';
import { type Start, startApp } from '../app';

export const limit = { measure: 'windChill', valueC: -27 } as const;
export const school = {
  id: 'school',
  name: 'School run',
  weekdays: [1, 2, 3, 4, 5],
  startMin: 465,
  endMin: 495,
};

export const open = (url: string, { stored, ...start }: Start = {}) =>
  startApp({ url, scene: COLD_WEEK, ...start, stored: { lastViewed: WINNIPEG, ...stored } });
export const without = (part: string): Scene => ({
  readingAt: (time) => (time.includes(part) ? null : COLD_WEEK.readingAt(time)),
});
export const sees = (text: string | RegExp) => expect(screen.getByText(text)).toBeVisible();
export const hears = (statement: string | RegExp) => expect(screen.getByLabelText(statement)).toBeVisible();
