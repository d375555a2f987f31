import { checkName, MAX_ELEVATION_M, MIN_ELEVATION_M, type Site } from './place';
import { readGroupedNumber, readNumber } from '../input/number-text';

type Param = string | string[] | undefined;

export type PlaceLink =
  | { kind: 'none' }
  | { kind: 'point'; point: Site; name?: string }
  | { kind: 'badCoordinates' | 'badName' | 'badElevation' };

function readWithin(param: Param, min: number, max: number, reader = readNumber): number | null {
  const read = typeof param === 'string' && param.length <= 32 ? reader(param) : null;
  return read?.kind === 'number' && read.value >= min && read.value <= max ? read.value : null;
}

/** Reads the query of `/?lat=&lon=&name=&elevation=`. */
export function readPlaceLink(params: {
  lat?: Param;
  lon?: Param;
  name?: Param;
  elevation?: Param;
}): PlaceLink {
  if (params.lat === undefined && params.lon === undefined && params.name === undefined)
    return { kind: 'none' };
  const lat = readWithin(params.lat, -90, 90);
  const lon = readWithin(params.lon, -180, 180);
  if (lat === null || lon === null) return { kind: 'badCoordinates' };
  const checked = checkName(String(params.name ?? ''));
  if (checked.kind === 'tooLong') return { kind: 'badName' };
  const elevationM = params.elevation
    ? readWithin(params.elevation, MIN_ELEVATION_M, MAX_ELEVATION_M, readGroupedNumber)
    : undefined;
  if (elevationM === null) return { kind: 'badElevation' };
  const point = elevationM === undefined ? { lat, lon } : { lat, lon, elevationM };
  return { kind: 'point', point, name: checked.kind === 'ok' ? checked.name : undefined };
}
