import type { Coordinates } from '@windchill/core/places/place';
import { isAt } from '@windchill/core/user/user-data';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  type Camera,
  CLEAR_RADIUS,
  lifted,
  MAX_ZOOM,
  positionOf,
  REGION_ZOOM,
  regionAround,
  type Size,
  zoomed,
  zoomHolding,
} from './camera';
import { useUserData } from '../../state/user/use-user-data';
import { useTextScale } from '../../ui/text-scale';
import { TARGET } from '../../ui/tokens';

const MINUTES_PER_DEGREE = 4;

interface CameraControl {
  target: Camera;
  /** Where the map last came to rest. */
  settled: Camera;
  onSettle(camera: Camera): void;
  centre(): Coordinates;
  zoomBy(steps: number): void;
  show(point: Coordinates): void;
  /** Closes in on a place to set it apart from the others. False where no zoom can. */
  spread(place: Coordinates, others: Coordinates[]): boolean;
  /** Moves the map only if the pin, or else the place that it opened on, lies under what covers its lower left. */
  reveal(pin: Coordinates | null, view: Size, cover: Size): void;
}

/** The cold latitudes, around the longitude of the device's clock. */
function worldView(): Camera {
  return { lat: 55, lon: -new Date().getTimezoneOffset() / MINUTES_PER_DEGREE, zoom: 1.5 };
}

/** Starts on the region of the last viewed place, and returns to it only when it has become another. */
export function useCamera(): CameraControl {
  const viewed = useUserData((data) => data.lastViewed);
  const scale = useTextScale();
  const focused = useIsFocused();
  const saved = useUserData((data) => data.saved);
  const home = viewed ?? saved[0];
  const [target, setTarget] = useState(() => (home ? regionAround(home, saved) : worldView()));
  const [settled, setSettled] = useState(target);
  const current = useRef(target);
  const opened = useRef(false);
  const followed = useRef(viewed);

  function moveTo(camera: Camera): void {
    current.current = camera;
    setTarget(camera);
  }

  function show({ lat, lon }: Coordinates): void {
    moveTo({ lat, lon, zoom: Math.max(current.current.zoom, REGION_ZOOM) });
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
    settled,
    show,
    spread({ lat, lon }, others) {
      const zoom = zoomHolding({ lat, lon }, others, CLEAR_RADIUS * scale);
      const helps = zoom < MAX_ZOOM && zoom > current.current.zoom;
      if (helps) moveTo({ lat, lon, zoom });
      return helps;
    },
    onSettle(camera) {
      current.current = camera;
      setSettled(camera);
    },
    centre: () => current.current,
    zoomBy: (steps) => moveTo(zoomed(current.current, steps)),
    reveal(pin, view, cover) {
      const point = pin ?? (opened.current ? null : home);
      opened.current = true;
      if (!point) return;
      const { left, bottom } = positionOf(point, current.current, view);
      if (left < cover.width + TARGET && bottom < cover.height + TARGET / 2) {
        moveTo(
          lifted({ lat: point.lat, lon: point.lon, zoom: current.current.zoom }, cover.height / 2 - TARGET),
        );
      }
    },
  };
}
