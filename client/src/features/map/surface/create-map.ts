import type { Map as MapLibre } from 'maplibre-gl';

import type { Engine } from './engine';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '../camera';

/** A flat map with north up. Null where the browser has no WebGL 2. */
export function createMap(engine: Engine, container: HTMLElement, start: Camera): MapLibre | null {
  try {
    const map = new engine.MapLibre({
      container,
      center: start,
      zoom: start.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // All that is needed of MapLibre's style sheet, which Metro would load before the first screen.
    Object.assign(map.getCanvasContainer().style, {
      cursor: 'grab',
      touchAction: 'none',
      userSelect: 'none',
    });
    map.getCanvas().style.position = 'absolute';
    return map;
  } catch (error) {
    if (error instanceof Error && error.name === 'GPUInitializationError') return null;
    throw error;
  }
}
