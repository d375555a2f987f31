import { readSigned } from './bits';
import { unpackValues } from './packing';
import { insist } from './refusal';

// The part of GRIB edition 2 (WMO Manual on Codes, FM 92) that GFS uses. All else is refused.

/** One quantity over the globe, in rows from 90°N to 90°S, each eastward from 0°. */
export interface Field {
  /** Discipline, category and number: `0.0.0` is temperature. */
  parameter: string;
  /** Above the ground. */
  heightM: number;
  runMs: number;
  stepHours: number;
  columns: number;
  rows: number;
  values: Float64Array;
}

type Sections = Record<'identification' | 'grid' | 'product' | 'packing' | 'bitmap' | 'data', Buffer>;

/** A quarter of a degree. */
const MAX_COLUMNS = 1440;
export const MAX_POINTS = MAX_COLUMNS * (MAX_COLUMNS / 2 + 1);
const DEGREE = 1_000_000;
const HOURS = 1;
const ABOVE_GROUND = 103;
const NO_BITMAP = 255;

function splitSections(message: Buffer): Sections {
  const text = (start: number, end?: number): string => message.toString('latin1', start, end);
  insist(message.length >= 20 && text(0, 4) === 'GRIB' && message[7] === 2, 'GRIB edition 2');
  insist(message.readBigUInt64BE(8) === BigInt(message.length), 'one whole message');

  let offset = 16;
  function next(number: number, leastLength: number): Buffer {
    insist(message[offset + 4] === number, `section ${number}`);
    const length = message.readUInt32BE(offset);
    insist(length >= leastLength && offset + length <= message.length, `the whole of section ${number}`);
    offset += length;
    return message.subarray(offset - length, offset);
  }
  const sections = {
    identification: next(1, 21),
    grid: next(3, 72),
    product: next(4, 34),
    packing: next(5, 11),
    bitmap: next(6, 6),
    data: next(7, 5),
  };
  insist(offset + 4 === message.length && text(offset) === '7777', 'the end of the message');
  return sections;
}

function readRunMs(identification: Buffer): number {
  const [month = 0, ...dayToSecond] = identification.subarray(14, 19);
  return Date.UTC(identification.readUInt16BE(12), month - 1, ...dayToSecond);
}

function readGrid(grid: Buffer): Pick<Field, 'columns' | 'rows'> {
  insist(grid.readUInt16BE(12) === 0 && grid[71] === 0, 'grid template 3.0, scanned east and then south');
  const columns = grid.readUInt32BE(30);
  const rows = grid.readUInt32BE(34);
  insist(columns >= 4 && columns <= MAX_COLUMNS, 'a grid of at most a quarter degree');
  insist(rows === columns / 2 + 1 && grid.readUInt32BE(6) === columns * rows, 'square cells');

  const spacing = (360 * DEGREE) / columns;
  const corners = [46, 50, 55, 59].map((offset) => readSigned(grid, offset, 4));
  const globe = [90 * DEGREE, 0, -90 * DEGREE, Math.round(360 * DEGREE - spacing)];
  insist(corners.join() === globe.join(), 'the whole globe, from 90°N and 0°E');
  return { columns, rows };
}

/** The values are written into `room`. Bytes that are no such message throw a `GribRefusal`, and nothing else. */
export function decodeField(bytes: Uint8Array, room = new Float64Array(MAX_POINTS)): Field {
  const message = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { identification, grid, product, packing, bitmap, data } = splitSections(message);
  insist(product.readUInt16BE(7) === 0 && product[17] === HOURS, 'product template 4.0, in hours');
  insist(product[22] === ABOVE_GROUND, 'a height above the ground');
  insist(bitmap[5] === NO_BITMAP, 'no bitmap');
  const { columns, rows } = readGrid(grid);
  const values = room.subarray(0, columns * rows);
  unpackValues(packing, data, values);
  return {
    parameter: [message[6], product[9], product[10]].join('.'),
    heightM: product.readUInt32BE(24) / 10 ** readSigned(product, 23, 1),
    runMs: readRunMs(identification),
    stepHours: product.readUInt32BE(18),
    columns,
    rows,
    values,
  };
}
