import { checkName, type Coordinates } from './place';
import { readNumber } from '../input/number-text';

type Param = string | string[] | undefined;

export type PlaceLink =
  | { kind: 'none' }
  | { kind: 'point'; point: Coordinates; name?: string }
  | { kind: 'badCoordinates' | 'badName' };

function readDegrees(param: Param, limit: number): number | null {
  const read = typeof param === 'string' && param.length <= 32 ? readNumber(param) : null;
  return read?.kind === 'number' && Math.abs(read.value) <= limit ? read.value : null;
}

/** Reads the query of `/?lat=&lon=&name=`. */
export function readPlaceLink(params: { lat?: Param; lon?: Param; name?: Param }): PlaceLink {
  if (params.lat === undefined && params.lon === undefined && params.name === undefined)
    return { kind: 'none' };
  const lat = readDegrees(params.lat, 90);
  const lon = readDegrees(params.lon, 180);
  if (lat === null || lon === null) return { kind: 'badCoordinates' };
  const checked = checkName(String(params.name ?? ''));
  if (checked.kind === 'tooLong') return { kind: 'badName' };
  return { kind: 'point', point: { lat, lon }, name: checked.kind === 'ok' ? checked.name : undefined };
}
