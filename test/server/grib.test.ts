import { decodeField } from '@windchill/server/layer/grib/message';
import { GribRefusal } from '@windchill/server/layer/grib/refusal';
import { readGrid } from '@windchill/server/layer/grid';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { steadyWeather } from './gfs-files';
import { writeField } from '../../dev/grib-writer';

const STEP = { runMs: Date.parse('2027-01-14T06:00Z'), stepHours: 9 };
const SHAPE = { ...STEP, parameter: '0.2.2', heightM: 10, columns: 12, rows: 7 };
const POINTS = { minLength: 12 * 7, maxLength: 12 * 7 };
const weather = (columns: number) =>
  steadyWeather(
    ({ lat, lon }) => ({ tempC: 20 - Math.abs(lat) + lon / 30, windKmh: 20 + lon / 11 }),
    columns,
  );
const MESSAGES = weather(24)(STEP);

function changed(message: Uint8Array, changes: [offset: number, byte: number][]): Buffer {
  const copy = Buffer.from(message);
  for (const [offset, byte] of changes) copy[offset] = byte;
  return copy;
}

test.each([1, 2] as const)('differences of order %i decode to the values that were written', (order) => {
  const hundredths = fc.oneof(fc.integer({ min: -9000, max: 9000 }), fc.constant(0));
  fc.assert(
    fc.property(fc.array(hundredths, POINTS), (wholes) => {
      const field = { ...SHAPE, values: Float64Array.from(wholes, (whole) => whole / 100) };
      const { values, ...shape } = decodeField(writeField(field, order));
      expect(shape).toEqual(SHAPE);
      expect(Array.from(values, (value) => Math.round(100 * value) + 0)).toEqual(wholes);
    }),
    { examples: [[Array(POINTS.minLength).fill(-512)]] },
  );
});

test('a message cut anywhere is refused, even with its lengths mended', () => {
  const whole = Buffer.from(MESSAGES.temp);
  const dataAt = 198;
  for (let length = 0; length < whole.length; length++) {
    expect(() => decodeField(whole.subarray(0, length))).toThrow(GribRefusal);
    if (length < 20) continue;
    const mended = Buffer.concat([whole.subarray(0, length - 4), Buffer.from('7777')]);
    mended.writeUInt32BE(length, 12);
    if (length > dataAt + 8) mended.writeUInt32BE(length - dataAt - 4, dataAt);
    expect(() => decodeField(mended)).toThrow(GribRefusal);
  }
});

test('a mutated message is refused, or gives a grid of the same size that holds possible weather', () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0x80, 0xff));
  const change = fc.tuple(fc.nat(MESSAGES.temp.length - 1), byte);
  const room = readGrid(MESSAGES, STEP).temps.buffer;
  const outcomes = { read: 0, refused: 0 };
  fc.assert(
    fc.property(fc.array(change, { minLength: 1, maxLength: 4 }), (changes) => {
      // Impossible weather, so that what the last run left there cannot pass for this one's.
      new Int16Array(room, 0, 24 * 13).fill(9999);
      try {
        const { temps } = readGrid({ ...MESSAGES, temp: changed(MESSAGES.temp, changes) }, STEP, room);
        outcomes.read += 1;
        return temps.length === 24 * 13 && temps.every((tenths) => tenths > -1040 && tenths < 680);
      } catch (error) {
        outcomes.refused += 1;
        return error instanceof GribRefusal;
      }
    }),
    { numRuns: 10_000 },
  );
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(500);
});

test.each<[string, number, number]>([
  ['edition 1', 7, 1],
  ['a run a day older', 31, 13],
  ['two thousand million columns', 67, 0x7f],
  ['another projection', 50, 30],
  ['a grid that starts elsewhere', 87, 0x0a],
  ['rows from the south', 108, 64],
  ['the dew point', 119, 6],
  ['a step in minutes', 126, 0],
  ['another step', 130, 12],
  ['a pressure level', 131, 100],
  ['another height', 136, 80],
  ['JPEG 2000 packing', 153, 40],
  ['a tenth of the values', 161, 3],
  ['missing values', 165, 1],
  ['two thousand million groups', 174, 0x7f],
  ['a last group of two thousand million values', 185, 0x7f],
  ['a bitmap', 197, 0],
])('a message with %s is refused', (_, offset, byte) => {
  const temp = changed(MESSAGES.temp, [[offset, byte]]);
  expect(() => readGrid({ ...MESSAGES, temp }, STEP)).toThrow(GribRefusal);
});

test('wind on another grid than the temperature is refused', () => {
  expect(() => readGrid({ ...weather(36)(STEP), temp: MESSAGES.temp }, STEP)).toThrow('one grid for all');
});
