import type { LngLat, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useRef } from 'react';

import { useMapEvent } from './use-map-event';

/** As long as the phones' own maps wait for a second tap. */
const SECOND_TAP_MS = 300;
/** MapLibre waits longer, from the end of one tap to the end of the next. */
const SLOW_SECOND_TAP_MS = 600;

/** Reports a tap on the ground unless it begins a double tap, and takes it back (null) if that comes late. */
export function useSingleTap(map: MapLibre | null, onTap: (point: LngLat | null) => void): void {
  const last = useRef<{ atMs: number; timer: ReturnType<typeof setTimeout>; told?: boolean }>(undefined);
  useEffect(() => () => clearTimeout(last.current?.timer), []);

  useMapEvent(map, 'click', ({ lngLat, originalEvent: { target, detail, timeStamp } }) => {
    if (target !== map?.getCanvas() || detail > 1) return;
    clearTimeout(last.current?.timer);
    const timer = setTimeout(() => {
      last.current = { atMs: timeStamp, timer, told: true };
      onTap(lngLat);
    }, SECOND_TAP_MS);
    last.current = { atMs: timeStamp, timer };
  });

  function takeBack(): void {
    clearTimeout(last.current?.timer);
    if (last.current?.told) onTap(null);
    last.current = undefined;
  }

  useMapEvent(
    map,
    'dblclick',
    ({ originalEvent }) => originalEvent.target === map?.getCanvas() && takeBack(),
  );
  // By touch there is neither a second click nor a dblclick, only the zoom.
  useMapEvent(map, 'zoomstart', ({ originalEvent }) => {
    const sinceMs = (originalEvent?.timeStamp ?? NaN) - (last.current?.atMs ?? NaN);
    if (originalEvent?.type.startsWith('touch') && sinceMs < SLOW_SECOND_TAP_MS) takeBack();
  });
}
