import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { Coordinates } from '@windchill/core/places/place';

import { findRegion } from '../regions';

export interface DataRow extends Coordinates {
  name: string;
  kind: string;
  elevationM?: number;
  countryCode: string;
  regionCode?: string;
  otherNames: string[];
  /** Means something else in each file: see data/README.md. */
  weight: number;
}

export function readDataFile(file: string): DataRow[] {
  const text = gunzipSync(readFileSync(new URL(`../../data/${file}.tsv.gz`, import.meta.url))).toString();
  const [, ...lines] = text.trimEnd().split('\n');
  return lines.map((line) => {
    const [name = '', kind = '', lat, lon, elevationM, countryCode = '', region = '', otherNames, weight] =
      line.split('\t');
    return {
      name,
      kind,
      lat: Number(lat),
      lon: Number(lon),
      elevationM: elevationM ? Number(elevationM) : undefined,
      countryCode,
      regionCode: findRegion(countryCode, region),
      otherNames: otherNames ? otherNames.split('|') : [],
      weight: Number(weight),
    };
  });
}
