import { type Coordinates, distanceKm } from '@windchill/core/places/place';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { StationReport } from './network';

const indexes = new WeakMap<readonly StationReport[], KDBush>();

function indexOf(reports: readonly StationReport[]): KDBush {
  const built = indexes.get(reports);
  if (built) return built;
  const index = new KDBush(reports.length);
  for (const { lon, lat } of reports) index.add(lon, lat);
  indexes.set(reports, index.finish());
  return index;
}

/** The `count` nearest of the reports that `accepts` takes, nearest first. Each list is indexed once. */
export function nearestTo(
  point: Coordinates,
  reports: readonly StationReport[],
  count: number,
  accepts: (report: StationReport) => boolean,
): (StationReport & { distanceKm: number })[] {
  const at = (row: number): StationReport => reports[row] as StationReport;
  return around(indexOf(reports), point.lon, point.lat, count, Infinity, (row) => accepts(at(row)))
    .map(at)
    .map((report) => ({ ...report, distanceKm: distanceKm(point, report) }));
}
