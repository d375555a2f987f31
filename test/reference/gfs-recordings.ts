import { readFileSync } from 'node:fs';

import { readRecording, referencePath } from './recordings';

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
