import { round } from '@windchill/core/exposure/units';

import type { Entry } from './entry';
import { groupBy } from './group-by';
import { cellOf } from '../src/grid';

export type MapLabel = [name: string, lat: number, lon: number, minZoom: number];

const LABEL_COUNT = 1500;
const LABEL_WIDTH_PX = 90;
const LABEL_HEIGHT_PX = 28;
const WORLD_PX = 512;
const MERCATOR_LIMIT_DEG = 85;
/** More than enough labels fit by this zoom. */
const LAST_ZOOM = 4.5;
const CAPITAL_FACTOR = 3;

interface Label {
  name: string;
  lat: number;
  lon: number;
  /** Pixels at zoom 0. */
  x: number;
  y: number;
  minZoom: number;
}

function importance({ population, role }: Entry): number {
  return role === 'capital' ? population * CAPITAL_FACTOR : population;
}

function project(entry: Entry): Label {
  const lat = round(entry.lat, 2);
  const lon = round(entry.lon, 2);
  const y = (Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * WORLD_PX;
  return { name: entry.name, lat, lon, x: (lon / 360) * WORLD_PX, y, minZoom: 0 };
}

/** The zoom, rounded up to a tenth, from which two labels no longer overlap. */
function partingZoom(a: Label, b: Label): number {
  const acrossPx = Math.min(Math.abs(a.x - b.x), WORLD_PX - Math.abs(a.x - b.x));
  const scale = Math.min(LABEL_WIDTH_PX / acrossPx, LABEL_HEIGHT_PX / Math.abs(a.y - b.y));
  return scale <= 1 ? 0 : Math.ceil(Math.log2(scale) * 10) / 10;
}

/** The labels that fit first as a map zooms in, so an Arctic hamlet comes before a large suburb. */
export function chooseMapLabels(entries: Entry[]): MapLabel[] {
  const ranked = entries
    .filter(({ lat, role }) => Math.abs(lat) <= MERCATOR_LIMIT_DEG && role !== 'neighbourhood')
    .sort((a, b) => importance(b) - importance(a));
  const labels: Label[] = [];
  for (const [foremost] of groupBy(ranked, cellOf).values()) {
    const label = project(foremost);
    for (const other of labels) {
      const zoom = partingZoom(label, other);
      if (zoom > other.minZoom) label.minZoom = Math.max(label.minZoom, zoom);
      if (label.minZoom > LAST_ZOOM) break;
    }
    if (label.minZoom <= LAST_ZOOM) labels.push(label);
  }
  return labels
    .sort((a, b) => a.minZoom - b.minZoom)
    .slice(0, LABEL_COUNT)
    .map(({ name, lat, lon, minZoom }) => [name, lat, lon, minZoom]);
}
