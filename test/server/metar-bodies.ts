import { gzipSync } from 'node:zlib';

import { type Responder, text } from './loopback';

const WINNIPEG_AIRPORT = {
  raw_text: '"METAR CYWG 141200Z 32015G22KT RMK ""ICE"", DRIFTING"',
  station_id: 'CYWG',
  observation_time: '2027-01-14T12:00:00.000Z',
  latitude: 49.91,
  longitude: -97.24,
  temp_c: -22,
  wind_dir_degrees: 320,
  wind_speed_kt: 15,
  wind_gust_kt: 22,
  maintenance_indicator_on: 'TRUE',
  elevation_m: 238,
};

export function metarCsv(...changes: object[]) {
  const rows = changes.map((change) => Object.values({ ...WINNIPEG_AIRPORT, ...change }));
  return [Object.keys(WINNIPEG_AIRPORT), ...rows].join('\n');
}

/** As many stations as the real file has, spread evenly over the globe. */
export function worldOfStations(change: object = {}) {
  return Array.from({ length: 5000 }, (_, row) => ({
    station_id: `S${row}`,
    latitude: ((Math.asin((row + 0.5) / 2500 - 1) * 180) / Math.PI).toFixed(4),
    longitude: (((row * 137.50776) % 360) - 180).toFixed(4),
    ...change,
  }));
}

export function gzipped(content: string): Responder {
  return text(gzipSync(content));
}

/** Answers for the file of reports and for the list of names. */
export function metarFiles(
  reports = gzipped(metarCsv({})),
  names = gzipped(
    JSON.stringify([
      { icaoId: null, site: 'A buoy' },
      { icaoId: 'CYWG', site: 'Winnipeg Intl Arpt ' },
      { icaoId: 'CMIL', site: 'MIL' },
    ]),
  ),
): Responder {
  return (response, call) => (call.url.pathname.endsWith('.csv.gz') ? reports : names)(response, call);
}
