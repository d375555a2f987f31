import type { Attribution } from '@windchill/core/forecast/schema';
import type { Coordinates } from '@windchill/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Camera } from '../camera';

/** A view that the map keeps centred on a point. */
export interface Mark {
  id: string;
  point: Coordinates;
  view: ReactElement;
  /** The pin, which lies over the others. */
  raised?: boolean;
  onPress?: () => void;
}

export interface PictureFrame {
  /** Another id has the map ask for its tiles again. */
  id: string;
  /** An address with `{z}`, `{x}` and `{y}`. */
  tiles: string;
}

/** The wind chill layer, as a map draws it. */
export interface Picture {
  /** Lowest first. The frame before stays beneath a new one until that has come, so the map is never blank. */
  frames: PictureFrame[];
  /** Closed rings around the tiles that could not be loaded, or are long in coming. */
  gaps: Coordinates[][];
  /** For a map that can tell that a tile of this frame failed. */
  onFault: (id: string) => void;
}

/** Neither the ground, which means mild, nor a category's colour. */
export const GAP_COLOR = '#8C8C8C';

/** react-native-maps can only draw over Apple's labels, so there they have to show through. */
export const PICTURE_OPACITY = Platform.OS === 'ios' ? 0.5 : 1;

export interface SurfaceProps {
  /** Where the map starts. It moves to each new one. */
  target: Camera;
  marks: Mark[];
  picture: Picture;
  onSettle: (camera: Camera) => void;
  /** The longitude may lie beyond ±180 on a map that has scrolled around the world. Null takes the pick back. */
  onPick: (point: Coordinates | null) => void;
  /** Draws what lies over a working map, given the credits for what that shows. */
  children: (credits: Attribution[]) => ReactNode;
}
