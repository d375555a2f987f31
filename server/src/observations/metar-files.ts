import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { round, toKmh } from '@windchill/core/exposure/units';
import { StationSchema } from '@windchill/core/forecast/observations';
import Papa from 'papaparse';
import * as v from 'valibot';

import type { StationReport } from './network';
import { UpstreamFailure } from '../upstream/failure';
import { ifReadable } from '../upstream/if-readable';
import { failureOf, get, InstantSchema } from '../upstream/request';

/** The Aviation Weather Center's two files for the whole world. No request holds a coordinate. */
export interface MetarFiles {
  fetchReports: (signal: AbortSignal) => Promise<StationReport[]>;
  fetchNames: (signal: AbortSignal) => Promise<Map<string, string>>;
}

/** The reports unpack to 1 MB, and the names to 2 MB. */
const MAX_UNPACKED_BYTES = 8_000_000;

// Number() alone would take an empty cell for 0.
const NumberCell = v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number));
const KnotsCell = v.pipe(
  NumberCell,
  v.transform((knots) => round(toKmh(knots, 'kn'), 1)),
  StationSchema.entries.windKmh,
);

function cellWithin(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(NumberCell, v.minValue(min), v.maxValue(max));
}

/** The bounds also rule out an unknown position, written −99.99, and an unknown height, 9999. */
const RowSchema = v.object({
  station_id: v.pipe(v.string(), v.nonEmpty()),
  observation_time: InstantSchema,
  latitude: cellWithin(-90, 90),
  longitude: cellWithin(-180, 180),
  elevation_m: cellWithin(-500, 9000),
  temp_c: v.pipe(NumberCell, StationSchema.entries.tempC),
  wind_speed_kt: KnotsCell,
  wind_gust_kt: ifReadable(KnotsCell),
  // 0 is calm or variable. North is 360.
  wind_dir_degrees: ifReadable(cellWithin(1, 360)),
});

const SiteSchema = v.object({
  icaoId: v.string(),
  site: v.pipe(v.string(), v.trim(), v.notValues(['', 'MIL', 'UNK'])),
});
const NamesSchema = v.pipe(v.string(), v.parseJson(), v.array(ifReadable(SiteSchema)));

function readRow(cells: Record<string, string | undefined>): StationReport | null {
  const read = v.safeParse(RowSchema, cells, { abortEarly: true });
  if (!read.success) return null;
  const row = read.output;
  return {
    id: row.station_id,
    ms: row.observation_time,
    lat: row.latitude,
    lon: row.longitude,
    elevationM: row.elevation_m,
    tempC: row.temp_c,
    windKmh: row.wind_speed_kt,
    gustKmh: row.wind_gust_kt,
    windDirDeg: row.wind_dir_degrees,
  };
}

function readReports(csv: string): StationReport[] {
  // Not by Papa's `header` option, which warns on the console about the file's repeated column names.
  const lines = Papa.parse<string[]>(csv, { delimiter: ',', skipEmptyLines: true }).data;
  // The service has also written this file with lines of status above the header.
  const [header = [], ...rows] = lines.slice(lines.findIndex((cells) => cells.includes('station_id')));
  const columns = Object.keys(RowSchema.entries).map((name) => [name, header.indexOf(name)] as const);
  const reports = rows
    .filter((row) => row.length === header.length)
    .flatMap((row) => readRow(Object.fromEntries(columns.map(([name, index]) => [name, row[index]]))) ?? []);
  const cut = (rows.at(-1)?.length ?? 0) < header.length;
  if (cut || reports.length === 0) throw new UpstreamFailure('malformed');
  return reports;
}

function readNames(json: string): Map<string, string> {
  const sites = v.parse(v.fallback(NamesSchema, []), json).filter((site) => site !== undefined);
  if (sites.length === 0) throw new UpstreamFailure('malformed');
  return new Map(sites.map(({ icaoId, site }) => [icaoId, site]));
}

export function createMetarFiles(origin: string, userAgent: string): MetarFiles {
  async function download(file: string, signal: AbortSignal): Promise<string> {
    const response = await get(new URL(`/data/cache/${file}`, origin), { 'user-agent': userAgent }, signal);
    if (response.status !== 200) throw failureOf(response);
    return promisify(gunzip)(response.bytes, { maxOutputLength: MAX_UNPACKED_BYTES }).then(String, () => {
      throw new UpstreamFailure('malformed', response.status);
    });
  }
  return {
    fetchReports: async (signal) => readReports(await download('metars.cache.csv.gz', signal)),
    fetchNames: async (signal) => readNames(await download('stations.cache.json.gz', signal)),
  };
}
