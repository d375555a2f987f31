import type { Coordinates } from '@windchill/core/places/place';
import { isAt } from '@windchill/core/user/user-data';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type Camera, lifted, positionOf, type Size, zoomed } from './camera';
import { useUserData } from '../../state/user/use-user-data';
import { TARGET } from '../../ui/tokens';

const PLACE_ZOOM = 3;
const MINUTES_PER_DEGREE = 4;

interface CameraControl {
  target: Camera;
  onSettle(camera: Camera): void;
  centre(): Coordinates;
  zoomBy(steps: number): void;
  show(point: Coordinates): void;
  /** Moves the map only if the point lies under or against the sheet, in the lower left corner. */
  reveal(point: Coordinates, view: Size, sheet: Size): void;
}

/** The cold latitudes, around the longitude of the device's clock. */
function worldView(): Camera {
  return { lat: 55, lon: -new Date().getTimezoneOffset() / MINUTES_PER_DEGREE, zoom: 1.5 };
}

/** Starts at the last viewed place, and returns to it only when it has become another. */
export function useCamera(): CameraControl {
  const viewed = useUserData((data) => data.lastViewed);
  const focused = useIsFocused();
  const [target, setTarget] = useState(() =>
    viewed ? { lat: viewed.lat, lon: viewed.lon, zoom: PLACE_ZOOM } : worldView(),
  );
  const current = useRef(target);
  const followed = useRef(viewed);

  function moveTo(camera: Camera): void {
    current.current = camera;
    setTarget(camera);
  }

  function show({ lat, lon }: Coordinates): void {
    moveTo({ lat, lon, zoom: Math.max(current.current.zoom, PLACE_ZOOM) });
  }

  const follow = useEffectEvent(() => {
    if (viewed && !(followed.current && isAt(followed.current, viewed))) show(viewed);
    followed.current = viewed;
  });
  useEffect(() => {
    if (focused) follow();
  }, [focused]);

  return {
    target,
    show,
    onSettle(camera) {
      current.current = camera;
    },
    centre: () => current.current,
    zoomBy: (steps) => moveTo(zoomed(current.current, steps)),
    reveal(point, view, sheet) {
      const { left, bottom } = positionOf(point, current.current, view);
      if (left < sheet.width + TARGET && bottom < sheet.height + TARGET) {
        moveTo(lifted({ ...point, zoom: current.current.zoom }, (sheet.height - TARGET) / 2));
      }
    },
  };
}
