import { type Coordinates, distanceKm, wrapLongitude } from '@windchill/core/places/place';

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
export const REGION_ZOOM = 5;
/** How far from the centre a marker is still clear of a phone's edges, buttons and card. */
export const CLEAR_RADIUS = 105;

const REGION_KM = 300;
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

/** The closest zoom at which all these places stand within `radius` points of the centre, across and up. */
export function zoomHolding(centre: Coordinates, places: readonly Coordinates[], radius: number): number {
  const reaches = places.flatMap((place) =>
    Object.values(positionOf(place, { ...centre, zoom: 0 }, { width: 0, height: 0 })).map(Math.abs),
  );
  return Math.min(MAX_ZOOM, Math.log2(radius / Math.max(0, ...reaches)));
}

/** A place with the saved ones within a day's trip of it, and at least some 600 km of its surroundings. */
export function regionAround({ lat, lon }: Coordinates, saved: readonly Coordinates[]): Camera {
  const near = saved.filter((place) => distanceKm(place, { lat, lon }) <= REGION_KM);
  return { lat, lon, zoom: Math.min(REGION_ZOOM, zoomHolding({ lat, lon }, near, CLEAR_RADIUS)) };
}
