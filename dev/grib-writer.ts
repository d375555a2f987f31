import { fromKmh } from '@windchill/core/exposure/units';
import type { Coordinates } from '@windchill/core/places/place';
import type { Field } from '@windchill/server/layer/grib/message';
import type { Step, StepMessages } from '@windchill/server/layer/model';

export interface Air {
  tempC: number;
  windKmh: number;
}

/** A size in bytes, and a number. A negative one is written as a sign bit and its magnitude. */
type Octets = [length: number, value: number];

const DECIMALS = 2;
const GROUP_LENGTHS = [12, 30, 18, 36];
const LENGTH_STEP = 6;

function octets(...numbers: Octets[]): Buffer {
  return Buffer.concat(
    numbers.map(([length, value]) => {
      const bytes = Buffer.alloc(length);
      if (value !== 0) bytes.writeUIntBE(value < 0 ? 2 ** (8 * length - 1) - value : value, 0, length);
      return bytes;
    }),
  );
}

function section(number: number, ...parts: Uint8Array[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([octets([4, body.length + 5], [1, number]), body]);
}

function widthOf(numbers: number[]): number {
  return 32 - Math.clz32(numbers.reduce((most, number) => Math.max(most, number), 0));
}

/** Each list in the fewest bits that hold its largest number, then padding to a whole byte. */
function bits(lists: number[][]): Uint8Array {
  const bytes = [];
  let pending = 0;
  let pendingBits = 0;
  for (const numbers of lists) {
    const width = widthOf(numbers);
    for (const number of numbers) {
      pending = (pending << width) | number;
      for (pendingBits += width; pendingBits >= 8; pendingBits -= 8) bytes.push(pending >> (pendingBits - 8));
    }
  }
  if (pendingBits > 0) bytes.push(pending << (8 - pendingBits));
  return new Uint8Array(bytes);
}

/** Sections 5 to 7, in template 5.3. */
function pack(values: Float64Array, order: 1 | 2): Buffer[] {
  const wholes = values.map((value) => Math.round(value * 10 ** DECIMALS));
  const least = wholes.reduce((a, b) => Math.min(a, b));
  let differences = wholes;
  for (let round = 0; round < order; round++) {
    differences = differences.map((value, at, all) => value - (all[at - 1] ?? 0));
  }
  const leastDifference = differences.fill(0, 0, order).reduce((a, b) => Math.min(a, b));

  const bases = [];
  const groups: number[][] = [];
  for (let start = 0; start < values.length;) {
    const length = GROUP_LENGTHS[groups.length % GROUP_LENGTHS.length] ?? 1;
    const group = Array.from(differences.subarray(start, (start += length)));
    const base = Math.min(...group);
    bases.push(base - leastDifference);
    groups.push(group.map((difference) => difference - base));
  }
  const widths = groups.map(widthOf);
  const lengths = groups.map(({ length }) => Math.ceil(length / LENGTH_STEP) - 1);
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(least);
  const lead = [...wholes.subarray(0, order).map((whole) => whole - least), leastDifference];

  return [
    section(
      5,
      octets([4, values.length], [2, 3]),
      reference,
      octets([2, 0], [2, DECIMALS], [1, widthOf(bases)], [1, 0], [1, 1], [9, 0]),
      octets([4, groups.length], [1, 0], [1, widthOf(widths)], [4, LENGTH_STEP], [1, LENGTH_STEP]),
      octets([4, groups.at(-1)?.length ?? 0], [1, widthOf(lengths)], [1, order], [1, 3]),
    ),
    section(6, octets([1, 255])),
    section(
      7,
      octets(...lead.map((value): Octets => [3, value])),
      ...[bases, widths, lengths].map((table) => bits([table])),
      bits(groups),
    ),
  ];
}

/** A GRIB2 message as GFS writes it, with differences of the given order. */
export function writeField(field: Field, order: 1 | 2 = 2): Buffer {
  const { parameter, heightM, runMs, stepHours, columns, rows, values } = field;
  const [discipline = 0, category = 0, number = 0] = parameter.split('.').map(Number);
  const [year = 0, ...monthToSecond] = new Date(runMs).toISOString().split(/\D/, 6).map(Number);
  const spacing = 360e6 / columns;
  const body = Buffer.concat([
    section(
      1,
      octets([2, 7], [2, 0], [1, 2], [1, 1], [1, 1], [2, year]),
      Buffer.from([...monthToSecond, 0, 1]),
    ),
    section(
      3,
      octets([1, 0], [4, values.length], [4, 0], [1, 6], [15, 0], [4, columns], [4, rows], [8, 0]),
      octets(
        [4, 90e6],
        [4, 0],
        [1, 48],
        [4, -90e6],
        [4, 360e6 - spacing],
        [4, spacing],
        [4, spacing],
        [1, 0],
      ),
    ),
    section(
      4,
      octets([4, 0], [1, category], [1, number], [1, 2], [1, 0], [1, 96], [3, 0], [1, 1], [4, stepHours]),
      octets([1, 103], [1, 0], [4, heightM], [1, 255], [5, 0]),
    ),
    ...pack(values, order),
    Buffer.from('7777'),
  ]);
  const indicator = octets([2, 0], [1, discipline], [1, 2], [4, 0], [4, body.length + 16]);
  return Buffer.concat([Buffer.from('GRIB'), indicator, body]);
}

/** The points of a global grid with this many columns, row by row. */
export function gridRows(columns: number): Coordinates[][] {
  const cellDeg = 360 / columns;
  return Array.from({ length: columns / 2 + 1 }, (_, row) =>
    Array.from({ length: columns }, (_, column) => ({
      lat: 90 - row * cellDeg,
      lon: ((column * cellDeg + 180) % 360) - 180,
    })),
  );
}

/** The messages of a step that has this air at the points of `gridRows`. */
export function writeStep(step: Step, air: Air[][]): StepMessages {
  const points = air.flat();
  const shape = { ...step, rows: air.length, columns: points.length / air.length };
  const write = (parameter: string, heightM: number, valueOf: (point: Air) => number): Buffer =>
    writeField({ ...shape, parameter, heightM, values: new Float64Array(points.map(valueOf)) });
  return {
    temp: write('0.0.0', 2, ({ tempC }) => tempC + 273.15),
    eastward: write('0.2.2', 10, ({ windKmh }) => 0.8 * fromKmh(windKmh, 'ms')),
    northward: write('0.2.3', 10, ({ windKmh }) => -0.6 * fromKmh(windKmh, 'ms')),
  };
}
