import { type Exposure, mildestShownFirst } from '@windchill/core/exposure/exposure';
import type { Coordinates } from '@windchill/core/places/place';

import { positionOf, type Size } from '../camera';

const NO_VIEW = { width: 0, height: 0 };

interface Shown {
  place: Coordinates;
  exposure?: Pick<Exposure, 'category' | 'valueC'> | null;
}

function worstFirst({ exposure: a }: Shown, { exposure: b }: Shown): number {
  return a && b ? mildestShownFirst(b, a) : Number(!a) - Number(!b);
}

/**
 * Groups the markers that would overlap. A group stands where its first member does, which is its worst, so no
 * group overlaps another. A marker without weather comes last.
 */
export function mergeMarkers<Marker extends Shown>(
  markers: readonly Marker[],
  zoom: number,
  { width, height }: Size,
): [Marker, ...Marker[]][] {
  const groups: [Marker, ...Marker[]][] = [];
  for (const marker of [...markers].sort(worstFirst)) {
    const overlapped = groups.find(([worst]) => {
      const { left, bottom } = positionOf(marker.place, { ...worst.place, zoom }, NO_VIEW);
      return Math.abs(left) < width && Math.abs(bottom) < height;
    });
    if (overlapped) overlapped.push(marker);
    else groups.push([marker]);
  }
  return groups;
}
