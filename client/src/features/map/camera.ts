import { type Coordinates, wrapLongitude } from '@windchill/core/places/place';

/** The centre of the view. At zoom 0 the world is 512 points wide, and each step doubles it. */
export interface Camera extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 0;
/** A forecast covers about a kilometre, so streets are as close as is useful. */
export const MAX_ZOOM = 15;
export const MOVE_MS = 300;

const WORLD_POINTS = 512;
const RADIAN = 180 / Math.PI;

export function degreesAcross(width: number, zoom: number): number {
  return (360 * width) / (WORLD_POINTS * 2 ** zoom);
}

export function zoomShowing(degrees: number, width: number): number {
  return Math.log2(degreesAcross(width, 0) / degrees);
}

export function zoomed(camera: Camera, steps: number): Camera {
  return { ...camera, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + steps)) };
}

/** Points north of the equator, in Web Mercator. */
function northing(lat: number, zoom: number): number {
  return (Math.asinh(Math.tan(lat / RADIAN)) * RADIAN) / degreesAcross(1, zoom);
}

/** Where a point stands in a view, in points from its lower left corner. */
export function positionOf(
  { lat, lon }: Coordinates,
  camera: Camera,
  view: Size,
): { left: number; bottom: number } {
  return {
    left: view.width / 2 + wrapLongitude(lon - camera.lon) / degreesAcross(1, camera.zoom),
    bottom: view.height / 2 + northing(lat, camera.zoom) - northing(camera.lat, camera.zoom),
  };
}

/** The view in which what was the centre stands this many points higher. */
export function lifted(camera: Camera, points: number): Camera {
  const degrees = degreesAcross(northing(camera.lat, camera.zoom) - points, camera.zoom);
  return { ...camera, lat: Math.atan(Math.sinh(degrees / RADIAN)) * RADIAN };
}
