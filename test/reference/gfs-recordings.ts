import { readFileSync } from 'node:fs';

import { readRecording, referencePath } from './recordings';
import { gfsFiles, restamped } from '../server/gfs-files';
import type { Responder } from '../server/loopback';

/** What ecCodes reads from one message. */
interface Figures {
  discipline: number;
  parameterCategory: number;
  parameterNumber: number;
  level: number;
  stepRange: number;
  validTime: string;
  Ni: number;
  Nj: number;
  offset: number;
  totalLength: number;
  min: number;
  max: number;
  average: number;
  samples: { near: string; index: number; lat: number; lon: number; value: number }[];
}

export function readGfsRecording(name: string): (Figures & { message: Buffer })[] {
  const file = readFileSync(referencePath('recordings', 'gfs', name));
  const { fields } = readRecording<{ fields: Figures[] }>('gfs', name.replace('.grib2', '.eccodes.json'));
  return fields.map((field) => ({
    ...field,
    message: file.subarray(field.offset, field.offset + field.totalLength),
  }));
}

/** NOAA's bucket, with the grid of 15 January 2011 at every step. */
export function january2011(): Responder {
  const [temp, eastward, northward] = readGfsRecording('gfs-2011-01-15T12-2p5deg.grib2').map(
    ({ message }) => message,
  );
  if (!temp || !eastward || !northward) throw new Error('The recording lacks a message.');
  return gfsFiles((step) => restamped({ temp, eastward, northward }, step));
}
