import { hazardSpellsOf } from '@windchill/core/forecast/spells';
import { expect, test } from 'vitest';

import { dayHazardLine, hazardLinesAhead } from './hazards';
import { METRIC } from '../../../../test/formats';
import { CLEAR, RAIN, SNOW, startingWith, viewOfScene } from '../../../../test/scenes';

const BLOWING = { ...SNOW, windKmh: 45 };
const ICE = { ...RAIN, sky: 'freezingRain', tempC: -1 } as const;
const showers = startingWith([CLEAR, RAIN, CLEAR, RAIN, CLEAR, RAIN]);

test.each([
  ['outlasts the chart', ['Blowing snow 19:00–Sat 01:00'], startingWith([CLEAR, ...Array(30).fill(BLOWING)])],
  ['is under way', ['Blowing snow until Sat 00:00'], startingWith(Array(30).fill(BLOWING))],
  ['has no known end', ['Blowing snow from 19:00'], startingWith([CLEAR, BLOWING], {})],
  ['comes twice', ['Wet cold until 19:00, 21:00–22:00'], startingWith([RAIN, CLEAR, CLEAR, RAIN])],
  ['comes in showers', ['Wet cold at times 19:00–Fri 00:00'], showers],
  ['turns to snow', ['Freezing rain until 19:00'], startingWith([ICE, SNOW])],
  ['is the sky’s own sentence', [], startingWith([ICE, ICE])],
  ['lies within the rain that is falling', [], startingWith([RAIN, CLEAR, RAIN])],
  ['starts after 24 hours', [], startingWith(Array(25).fill(CLEAR), BLOWING)],
])('a hazard that %s gets the lines %j', (_, lines, scene) => {
  expect(hazardLinesAhead(viewOfScene(scene), METRIC)).toEqual(lines);
});

test('a day of showers gets one span', () => {
  const [today] = viewOfScene(showers).days;
  expect(hazardSpellsOf(today.slots).map((each) => dayHazardLine(each, METRIC))).toEqual([
    'Wet cold at times 19:00–00:00',
  ]);
});
