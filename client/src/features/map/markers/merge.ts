import type { Coordinates } from '@windchill/core/places/place';

import { positionOf, type Size } from '../camera';

const NO_VIEW = { width: 0, height: 0 };

/**
 * Groups the markers that would overlap. A group stands where its first member does, which is its worst, so no
 * group overlaps another. A marker without a rank has no weather, and comes last.
 */
export function mergeMarkers<Marker extends { place: Coordinates; rankC?: number }>(
  markers: readonly Marker[],
  zoom: number,
  { width, height }: Size,
): [Marker, ...Marker[]][] {
  const rankOf = ({ rankC }: Marker): number => rankC ?? Number.MAX_VALUE;
  const groups: [Marker, ...Marker[]][] = [];
  for (const marker of [...markers].sort((a, b) => rankOf(a) - rankOf(b))) {
    const overlapped = groups.find(([worst]) => {
      const { left, bottom } = positionOf(marker.place, { ...worst.place, zoom }, NO_VIEW);
      return Math.abs(left) < width && Math.abs(bottom) < height;
    });
    if (overlapped) overlapped.push(marker);
    else groups.push([marker]);
  }
  return groups;
}
