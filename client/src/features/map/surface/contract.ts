import type { Attribution } from '@windchill/core/forecast/schema';
import type { Coordinates } from '@windchill/core/places/place';
import type { ReactElement, ReactNode } from 'react';

import type { Camera } from '../camera';

/** A view that the map keeps centred on a point. */
export interface Mark {
  id: string;
  point: Coordinates;
  view: ReactElement;
  /** The pin, which lies over the others. */
  raised?: boolean;
}

export interface SurfaceProps {
  /** Where the map starts. It moves to each new one. */
  target: Camera;
  marks: Mark[];
  onSettle: (camera: Camera) => void;
  /** The longitude may lie beyond ±180 on a map that has scrolled around the world. */
  onPick: (point: Coordinates) => void;
  /** Draws what lies over a working map, given the credits for what that shows. */
  children: (credits: Attribution[]) => ReactNode;
}
