import towns from '@windchill/gazetteer/towns.json';
import type { Feature, FeatureCollection, Geometry, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

export type Outline<Data = FeatureCollection> = Record<'land' | 'borders' | 'towns', Data>;

type Town = [name: string, lat: number, lon: number, minZoom: number];

const world = atlas as unknown as Topology<Record<'land' | 'countries', GeometryCollection>>;

/** The atlas is drawn on a sphere. On a flat map, a line that jumps from 180° to −180° crosses the world. */
function unwrapped(line: Position[]): Position[] {
  let last = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    last = lon - 360 * Math.round((lon - last) / 360);
    return [last, lat].map((degrees) => Math.round(degrees * 1000) / 1000);
  });
}

/** A ring that ends a full turn from its start is Antarctica's, and closes by way of the pole. */
function closed(ring: Position[]): Position[] {
  const [start = 0, lat = 0] = ring[0] ?? [];
  const [end = 0] = ring.at(-1) ?? [];
  return start === end ? ring : [...ring, [end, -90], [start, -90], [start, lat]];
}

function collection(features: [Geometry, Feature['properties']?][]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: features.map(([geometry, properties = {}]) => ({ type: 'Feature', geometry, properties })),
  };
}

export function buildOutline(): Outline {
  const islands = feature(world, world.objects.land).features.flatMap(
    ({ geometry }) => (geometry as MultiPolygon).coordinates,
  );
  const borders = mesh(world, world.objects.countries, (a, b) => a !== b).coordinates;
  return {
    land: collection(
      islands.map((rings) => [{ type: 'Polygon', coordinates: rings.map(unwrapped).map(closed) }]),
    ),
    borders: collection(borders.map((line) => [{ type: 'LineString', coordinates: unwrapped(line) }])),
    towns: collection(
      (towns as Town[]).map(([name, lat, lon, minZoom]) => [
        { type: 'Point', coordinates: [lon, lat] },
        { name, minZoom },
      ]),
    ),
  };
}
