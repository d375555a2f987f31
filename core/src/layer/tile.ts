/** A Web Mercator tile. At zoom `z` the world is 2^z tiles across, counted from its north-west corner. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_PIXELS = 256;
/** Here a cell of the model is 45 pixels wide. Maps enlarge these tiles from there on. */
export const MAX_TILE_ZOOM = 8;

const RADIAN = 180 / Math.PI;

export function lonOfColumn(x: number, z: number): number {
  return (360 * x) / 2 ** z - 180;
}

export function latOfRow(y: number, z: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * RADIAN;
}

export function columnOfLon(lon: number, z: number): number {
  return ((lon + 180) / 360) * 2 ** z;
}

export function rowOfLat(lat: number, z: number): number {
  return ((1 - Math.asinh(Math.tan(lat / RADIAN)) / Math.PI) / 2) * 2 ** z;
}

export function tileAddress(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}
