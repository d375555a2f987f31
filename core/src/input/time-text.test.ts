import { expect, test } from 'vitest';

import { readDailySpan, readTimeOfDay } from './time-text';

test.each([
  [480, ['8', '08', '8h', '8 h', '800', '8am', '8 a.m.', ' 8:00 ']],
  [510, ['8:30', '0830', '830', '8h30', '08\u00a0h\u00a030', '8.30', '8,30', '8 30', '８：３０']],
  [1230, ['20:30', '2030', '8.30 pm', '8:30\u00a0PM', '830p', '8 h 30 p.m.']],
  [0, ['0', '00:00', '12 am']],
  [720, ['12', '12pm']],
  [1440, ['24', '24:00']],
])('minute %i of the day is read as people type it', (minutes, texts) => {
  expect(texts.map(readTimeOfDay)).toEqual(texts.map(() => minutes));
});

test('what is not a time, or could be two, is refused', () => {
  const texts = [
    '',
    'soon',
    '25',
    '24:01',
    '8:60',
    '8:5',
    '8.5',
    '8:',
    '-8',
    '13 pm',
    '0 am',
    '12345',
    '8:30:00',
  ];
  expect(texts.filter((text) => readTimeOfDay(text) !== null)).toEqual([]);
});

test.each([
  ['7:45', '8:15', 465, 495],
  ['8', '', 480, 480],
  ['22', '6', 1320, 1800],
  ['18', '0', 1080, 1440],
  ['0', '24', 0, 1440],
  ['24', '6', 0, 360],
  ['8', '8', 480, 1920],
])('the span from "%s" to "%s" runs from minute %i to %i', (from, to, startMin, endMin) => {
  expect(readDailySpan(from, to)).toEqual({ startMin, endMin });
});
