import { MAX_TILE_ZOOM, TILE_PIXELS } from '@windchill/core/layer/tile';
import type { MultiPolygon } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { GAP_COLOR, type Picture } from './contract';
import { OVER } from './style';

export const GAPS = 'gaps';
export const GAPS_PAINT = { 'fill-color': GAP_COLOR, 'fill-antialias': false };
export const FRAME_SOURCE = { tileSize: TILE_PIXELS, maxzoom: MAX_TILE_ZOOM };
/** A tile that fades in would pass through the colours of milder weather. */
export const FRAME_PAINT = { 'raster-fade-duration': 0 };

export function gapsShape(gaps: Picture['gaps']): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: gaps.map((ring) => [ring.map(({ lat, lon }) => [lon, lat])]) };
}

/** For a browser, where MapLibre applies only what differs between two styles. */
export function withPicture(
  style: StyleSpecification,
  { frames, gaps }: Pick<Picture, 'frames' | 'gaps'>,
): StyleSpecification {
  const sources = { ...style.sources };
  sources[GAPS] = { type: 'geojson', data: gapsShape(gaps) };
  for (const { id, tiles } of frames) sources[id] = { type: 'raster', tiles: [tiles], ...FRAME_SOURCE };
  const below: Record<string, LayerSpecification[]> = {
    [OVER.gaps]: [{ id: GAPS, type: 'fill', source: GAPS, paint: GAPS_PAINT }],
    [OVER.frames]: frames.map(({ id }) => ({ id, type: 'raster', source: id, paint: FRAME_PAINT })),
  };
  return { ...style, sources, layers: style.layers.flatMap((layer) => [...(below[layer.id] ?? []), layer]) };
}
