import * as v from 'valibot';
import { expect, test } from 'vitest';

import { PlanChoicesSchema } from './choices';

const shift = { id: 'a', name: 'Shift', weekdays: [1, 2], startMin: 1320, endMin: 1800 };
const search = { aheadHours: 72, allowed: 'span', startMin: 360, endMin: 1260 };
const choices = { limit: null, routines: [shift], windowSearch: { ...search, lengthMin: 120 } };

test('choices stored by version 1.0 open whole, with the window’s length in minutes', () => {
  expect(v.parse(PlanChoicesSchema, { ...choices, windowSearch: { ...search, lengthHours: 2 } })).toEqual(
    choices,
  );
});

test('a routine keeps its own limit, place, speed and notification', () => {
  const own = {
    limit: { measure: 'air', valueC: -20 },
    placeId: 'home',
    ownSpeedKmh: 12.5,
    notify: { when: 'trouble', ahead: 'evening' },
  };
  const stored = { ...choices, routines: [{ ...shift, ...own }] };
  expect(v.parse(PlanChoicesSchema, stored)).toEqual(stored);
});

test.each([{ endMin: 600 }, { endMin: 2800 }, { startMin: -1 }, { weekdays: [7] }, { ownSpeedKmh: -5 }])(
  'a routine with %o is refused',
  (damage) =>
    expect(v.is(PlanChoicesSchema, { ...choices, routines: [{ ...shift, ...damage }] })).toBe(false),
);
