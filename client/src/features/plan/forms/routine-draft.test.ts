import { TEMPLATE_ROUTINES, TEMPLATES } from '@windchill/core/plan/presets';
import { expect, test } from 'vitest';

import { newDraft, readRoutine, routineDraftOf } from './routine-draft';
import { createFormat } from '../../../i18n/format/format';

const american = createFormat({ tempUnit: 'F', windUnit: 'mph', clock: '12h' }, 'en');
const french = createFormat({ tempUnit: 'C', windUnit: 'ms', clock: '24h' }, 'fr');

test.each(TEMPLATES)('the template %s can be saved as it is, in any units and language', (template) => {
  for (const format of [american, french])
    expect(readRoutine('a', newDraft(template, format))).toMatchObject(TEMPLATE_ROUTINES[template]);
});

test('a change of template leaves nothing of the last one, but keeps the place', () => {
  const draft = {
    ...newDraft('recess', french),
    ...newDraft('run', french),
    placeId: 'home',
    ...newDraft('shift', french),
  };
  expect(readRoutine('a', draft)).toEqual({
    ...TEMPLATE_ROUTINES.shift,
    id: 'a',
    name: 'Quart de travail',
    placeId: 'home',
  });
});

test('opening a routine in other units and saving it changes nothing, and a bad speed or limit is refused', () => {
  const routine = {
    ...TEMPLATE_ROUTINES.recess,
    id: 'a',
    name: 'Ride',
    ownSpeedKmh: 20,
    notify: { when: 'always', ahead: 30 } as const,
  };
  const draft = routineDraftOf(routine, american);
  expect(readRoutine('a', draft)).toEqual(routine);
  expect(readRoutine('a', { ...draft, speed: { text: 'fast', unit: 'mph' } })).toBeNull();
  expect(
    readRoutine('a', { ...draft, limit: { measure: 'air', typed: { text: '-', unit: 'F' } } }),
  ).toBeNull();
});
