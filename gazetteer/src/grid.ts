import { type Coordinates, distanceKm } from '@windchill/core/places/place';

/** Coordinates are stored as whole numbers, to about 11 m. */
export const UNITS_PER_DEGREE = 10_000;

export const KM_PER_DEGREE = distanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
export const UNITS_PER_KM = UNITS_PER_DEGREE / KM_PER_DEGREE;

/** No lake's open water is taken to reach farther from its middle. */
export const MAX_LAKE_REACH_KM = 100;

const CELL_DEG = 0.5;
const COLUMNS = 360 / CELL_DEG;

type CellRun = [first: number, last: number];

function rowOf(lat: number): number {
  return Math.floor((lat + 90) / CELL_DEG);
}

function columnOf(lon: number): number {
  return Math.floor((lon + 540) / CELL_DEG) % COLUMNS;
}

/** Cells are numbered west to east, then south to north. */
export function cellOf({ lat, lon }: Coordinates): number {
  return rowOf(lat) * COLUMNS + columnOf(lon);
}

/** How much shorter a degree of longitude is than a degree of latitude. */
export function longitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

function columnsAround({ lat, lon }: Coordinates, radiusDeg: number): CellRun[] {
  const reachDeg = radiusDeg / longitudeScale(Math.min(90, Math.abs(lat) + radiusDeg));
  if (reachDeg >= 90) return [[0, COLUMNS - 1]];
  const west = columnOf(lon - reachDeg);
  const east = columnOf(lon + reachDeg);
  if (west <= east) return [[west, east]];
  return [
    [west, COLUMNS - 1],
    [0, east],
  ];
}

/** Runs of cells that together cover a circle. */
export function cellsAround(centre: Coordinates, radiusDeg: number): CellRun[] {
  const columns = columnsAround(centre, radiusDeg);
  const runs: CellRun[] = [];
  for (let row = rowOf(centre.lat - radiusDeg); row <= rowOf(centre.lat + radiusDeg); row++) {
    for (const [west, east] of columns) runs.push([row * COLUMNS + west, row * COLUMNS + east]);
  }
  return runs;
}
