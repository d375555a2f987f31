import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

import { toKmh } from '@windchill/core/exposure/units';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';

import { decodeField, type Field, MAX_POINTS } from './grib/message';
import { insist } from './grib/refusal';
import type { Quantity, Step, StepMessages } from './model';

/** Air and wind over the globe, laid out as a `Field` is, in tenths of a °C and of a km/h. */
export interface Grid {
  columns: number;
  rows: number;
  temps: Int16Array;
  winds: Int16Array;
}

/** A sixth of a grid's size, so that every frame of a run stays in memory and is downloaded only once. */
export interface PackedGrid {
  columns: number;
  rows: number;
  bytes: Uint8Array;
}

const FREEZING_K = 273.15;

// GRIB has no checksum, but damage to differences piles up, and soon passes any weather on record.
const EXPECTED: Record<Quantity, { parameter: string; heightM: number; least: number; most: number }> = {
  temp: { parameter: '0.0.0', heightM: 2, least: 170, most: 340 },
  eastward: { parameter: '0.2.2', heightM: 10, least: -120, most: 120 },
  northward: { parameter: '0.2.3', heightM: 10, least: -120, most: 120 },
};

// Used again for every step: made anew, they left 50 MB waiting for the garbage collector.
const fieldRoom = new Float64Array(MAX_POINTS);
const planesRoom = new Uint8Array(fieldRoom.buffer);

function isWithin(values: Float64Array, least: number, most: number): boolean {
  for (let at = 0; at < values.length; at++) {
    const value = values[at] ?? NaN;
    if (!(value >= least && value <= most)) return false;
  }
  return true;
}

function readQuantity(messages: StepMessages, quantity: Quantity, step: Step): Field {
  const field = decodeField(messages[quantity], fieldRoom);
  const { parameter, heightM, least, most } = EXPECTED[quantity];
  insist(field.parameter === parameter && field.heightM === heightM, 'the quantity that was asked for');
  insist(field.runMs === step.runMs && field.stepHours === step.stepHours, 'the time that was asked for');
  insist(isWithin(field.values, least, most), 'values that weather can have');
  return field;
}

/** Memory for the largest grid, which another can take over. */
function gridRoom(): ArrayBufferLike {
  return new ArrayBuffer(4 * MAX_POINTS);
}

function gridIn(room: ArrayBufferLike, columns: number, rows: number): Grid {
  const count = columns * rows;
  return {
    columns,
    rows,
    temps: new Int16Array(room, 0, count),
    winds: new Int16Array(room, 2 * count, count),
  };
}

function roundInto(wholes: Int16Array, values: Float64Array, zero: number, perUnit: number): void {
  for (let at = 0; at < wholes.length; at++)
    wholes[at] = Math.floor(perUnit * ((values[at] ?? 0) - zero) + 0.5);
}

/** Wind becomes a speed here: between opposed winds, interpolated components would invent a calm. */
export function readGrid(messages: StepMessages, step: Step, room = gridRoom()): Grid {
  const { columns, rows, values: kelvins } = readQuantity(messages, 'temp', step);
  function readWind(quantity: Quantity): Float64Array {
    const field = readQuantity(messages, quantity, step);
    insist(field.columns === columns, 'one grid for all');
    return field.values;
  }
  const { temps, winds } = gridIn(room, columns, rows);
  roundInto(temps, kelvins, FREEZING_K, 10);
  roundInto(winds, readWind('eastward'), 0, 100);
  const northward = readWind('northward');

  const tenthsPerMs = toKmh(10, 'ms');
  for (let at = 0; at < winds.length; at++) {
    const east = (winds[at] ?? 0) / 100;
    const north = northward[at] ?? 0;
    winds[at] = Math.floor(tenthsPerMs * Math.sqrt(east * east + north * north) + 0.5);
  }
  return { columns, rows, temps, winds };
}

/** 1 for each point that is a corner of a cell in which something may be cold. No other point shows. */
function nearCold({ columns, temps }: Grid): Uint8Array {
  const marks = new Uint8Array(temps.length);
  for (let at = 0; at < temps.length; at++) {
    if ((temps[at] ?? 0) > 10 * MAX_TEMP_C) continue;
    const column = at % columns;
    const west = column === 0 ? columns - 1 : -1;
    const east = column === columns - 1 ? 1 - columns : 1;
    const end = Math.min(at + columns, temps.length - 1);
    for (let near = at < columns ? at : at - columns; near <= end; near += columns) {
      marks[near + west] = marks[near] = marks[near + east] = 1;
    }
  }
  return marks;
}

/** Deflates each point's difference from the last. Where all around is warm, a point repeats a warm one. */
export function packGrid(grid: Grid): PackedGrid {
  const { columns, rows, temps, winds } = grid;
  const count = temps.length;
  const matters = nearCold(grid);
  // Low and high bytes lie apart, and the bias leaves nearly every high byte 0.
  const planes = planesRoom.subarray(0, 4 * count);
  [temps, winds].forEach((values, plane) => {
    let last = 0;
    for (let at = 0; at < count; at++) {
      const value = matters[at] || at % columns === 0 ? (values[at] ?? 0) : last;
      const biased = value - last + 128;
      planes[2 * plane * count + at] = biased;
      planes[(2 * plane + 1) * count + at] = biased >> 8;
      last = value;
    }
  });
  return { columns, rows, bytes: deflateRawSync(planes, { strategy: constants.Z_RLE }) };
}

export function unpackGrid({ columns, rows, bytes }: PackedGrid, room = gridRoom()): Grid {
  const grid = gridIn(room, columns, rows);
  const count = columns * rows;
  const planes = inflateRawSync(bytes, { chunkSize: 4 * count + 64 });
  [grid.temps, grid.winds].forEach((values, plane) => {
    const lows = planes.subarray(2 * plane * count);
    const highs = lows.subarray(count);
    for (let at = 0, last = 0; at < count; at++) {
      values[at] = last = (last + (lows[at] ?? 0) + ((highs[at] ?? 0) << 8) - 128) & 0xffff;
    }
  });
  return grid;
}
