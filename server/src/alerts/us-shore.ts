import type { Coordinates } from '@windchill/core/places/place';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/nation-10m.json';
import whichPolygon from 'which-polygon';

/** The Census Bureau's outline, which follows the shores of the seas and the Great Lakes. */
const outline = atlas as unknown as Topology<{ nation: GeometryCollection }>;
const landAt = whichPolygon(feature(outline, outline.objects.nation));

/** About 5 km each way, since the outline is simplified. */
const STEPS_DEG = [-0.06, -0.04, -0.02, 0, 0.02, 0.04, 0.06];

/** Also true off the outline, which lacks the smallest islands. */
export function isNearUsShore({ lat, lon }: Coordinates): boolean {
  return STEPS_DEG.some((north) => STEPS_DEG.some((east) => !landAt([lon + east, lat + north])));
}
