import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, formatStamp, localDate, parseStamp, weekdayOf } from './local-time';

test('every timestamp carries its offset, and is read without the device’s zone', () => {
  const time = parseStamp('2027-01-14T23:30:00-09:00');
  expect(time).toEqual({ ms: Date.UTC(2027, 0, 15, 8, 30), offsetMin: -540 });
  expect(localDate(time)).toBe('2027-01-14');
});

test('a stamp survives writing and reading, at every quarter-hour offset', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2 ** 31 - 1 }),
      fc.integer({ min: -48, max: 56 }),
      (seconds, quarters) => {
        const time = { ms: seconds * 1000, offsetMin: quarters * 15 };
        expect(parseStamp(formatStamp(time))).toEqual(time);
      },
    ),
  );
});

test('dates count across months and leap days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(weekdayOf('2027-01-07')).toBe(4);
});
