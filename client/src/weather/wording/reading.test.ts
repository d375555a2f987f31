import { assess } from '@windchill/core/exposure/exposure';
import { expect, test } from 'vitest';

import { briefAdvice, fullAdvice } from './advice';
import { describeReading, type Reading, shownValue } from './reading';
import { FRENCH, IMPERIAL, METRIC } from '../../../../test/formats';

const wet = (tempC: number): Reading => ({ ...assess(tempC, 24), hazards: ['wetCold'] });

test.each([
  ['In a wind over 50 km/h, skin can freeze sooner.', assess(-20, 80)],
  ['It will feel colder in the gusts.', { ...assess(-20, 3), gustKmh: 20 }],
  ['Wet cold', wet(8)],
])('the note "%s" is in the line and in its speech', (note, reading) => {
  const { notes, line, spoken } = describeReading(reading, METRIC);
  expect(notes).toEqual([note]);
  expect([line, spoken]).toEqual(Array(2).fill(expect.stringContaining(note)));
});

test('air just above 10 °C never reads as 10°', () => {
  expect([10.3, 10.01, 10.5].map((tempC) => shownValue(assess(tempC, 20), METRIC))).toEqual([
    '10.3°',
    '10.1°',
    '11°',
  ]);
  expect(shownValue(assess(10.2, 20), IMPERIAL)).toBe('50.4°');
});

test('signs, units and directions are spoken in words', () => {
  expect(METRIC.aloud('−33 °C · NW under 5 km/h', 'Air −20°')).toBe(
    'minus 33 degrees Celsius, northwest under 5 km/h, Air minus 20',
  );
  expect(FRENCH.aloud('Air −20° · SO 30 km/h', '50,06°N')).toBe('Air moins 20, sud-ouest 30 km/h, 50,06°N');
});

test.each([
  ['High risk: skin can freeze in 10–30 min', 'Cover all skin. Windproof layers and mitts.', assess(-20, 30)],
  ['Low risk, but wet and cold', 'Wet clothes chill fast. Wear waterproofs.', wet(4)],
  ['Wet and cold', 'Wet clothes chill fast. Wear waterproofs.', wet(9)],
])('the main card advises: %s', (title, detail, reading) => {
  expect(briefAdvice(reading, METRIC)).toEqual({ title, detail });
});

test('the clothing line looks ahead to rain, and mild dry weather has none', () => {
  expect(briefAdvice(assess(2, 24), METRIC, true)?.detail).toBe(
    'Dress warmly and stay dry. Take waterproofs for later.',
  );
  expect(briefAdvice(assess(9, 24), METRIC, true)?.title).toBe('Take waterproofs');
  expect(fullAdvice(assess(9, 24), METRIC, true).map(([topic]) => topic)).toEqual(['wet', 'children']);
  expect(briefAdvice(assess(9, 24), METRIC)).toBeNull();
});

test.each([
  [-6, [/one more layer/]],
  [-7, [/outings short.*−15 °C/, /one more layer/]],
  [-16, [/indoors.*−27 °C/, /one more layer/]],
  [-45, [/indoors/]],
])('the advice for children at %s °C and 30 km/h', (tempC, patterns) => {
  const lines = fullAdvice(assess(tempC, 30), METRIC).filter(([topic]) => topic === 'children');
  expect(lines.map(([, line]) => line)).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
});
