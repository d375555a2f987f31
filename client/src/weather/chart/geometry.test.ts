import { expect, test } from 'vitest';

import { limitLabelSpot } from './geometry';

const label = { width: 120, height: 17 };
const LINE_Y = 80;

function spotBeside(windChill: number[]) {
  const x = (index: number) => index * 10;
  const geometry = { width: 230, height: 110, min: 0, max: 110, limit: LINE_Y, x, y: Number };
  const spot = limitLabelSpot({ ...geometry, air: windChill.map(() => 10), windChill }, LINE_Y, label);
  const crossed = windChill.some(
    (y, index) =>
      x(index) >= spot.left &&
      x(index) <= spot.left + label.width &&
      y > spot.top &&
      y < spot.top + label.height,
  );
  return { top: spot.top, crossed };
}

test('the limit’s label stays on its line where there is room', () => {
  expect(spotBeside(Array(24).fill(50))).toEqual({ top: LINE_Y + 2, crossed: false });
});

test('it moves clear of a curve that winds along that line', () => {
  const winding = Array.from({ length: 24 }, (_, hour) => LINE_Y + 12 * Math.sin(hour / 2));
  expect(spotBeside(winding).crossed).toBe(false);
});
