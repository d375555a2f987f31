import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Outline } from './outline';
import { palettes, type Scheme } from '../../../ui/tokens';

/** The tiles' own background. Opaque, it hides the outline; clear, it lets that fill in for missing tiles. */
export const GROUND_LAYER = 'ground';
export const TOWN_FONT = 'system-ui';

export const mapColors = {
  light: { sea: '#D5E3EE', land: '#F9FBFD', coast: '#B9CBDB', border: '#B3C3D4' },
  dark: { sea: '#0A121C', land: '#1D2D40', coast: '#30465E', border: '#435B75' },
} satisfies Record<Scheme, object>;

function outlineLayers(scheme: Scheme): LayerSpecification[] {
  const { sea, land, coast, border } = mapColors[scheme];
  const { muted } = palettes[scheme];
  const line = (source: keyof Outline, color: string, width: number): LayerSpecification => ({
    id: `${source}-line`,
    type: 'line',
    source,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  });
  const towns = {
    source: 'towns',
    filter: ['<=', ['get', 'minZoom'], ['zoom']],
  } satisfies Partial<LayerSpecification>;
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': sea } },
    // Under the land, which hides the seam where Antarctica's ends meet.
    line('land', coast, 1.6),
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': land } },
    line('borders', border, 0.8),
    { ...towns, id: 'town-dots', type: 'circle', paint: { 'circle-radius': 1.75, 'circle-color': muted } },
    {
      ...towns,
      id: 'town-names',
      type: 'symbol',
      layout: {
        'symbol-sort-key': ['get', 'minZoom'],
        'text-field': ['get', 'name'],
        'text-font': [TOWN_FONT],
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.35],
      },
      paint: { 'text-color': muted, 'text-halo-color': land, 'text-halo-width': 1 },
    },
  ];
}

/** The one style of Android and the web: the bundled outline, and over it whatever tiles have arrived. */
export function mapStyle(
  outline: Outline | Outline<string>,
  scheme: Scheme,
  tiles: StyleSpecification | undefined,
  hideOutline = false,
): StyleSpecification {
  const sources = Object.entries(outline).map(([id, data]) => [id, { type: 'geojson', data, maxzoom: 10 }]);
  const layers = tiles?.layers ?? [];
  const ground = layers.find((layer) => layer.type === 'background');
  return {
    version: 8,
    ...(tiles?.glyphs && { glyphs: tiles.glyphs }),
    ...(tiles?.sprite && { sprite: tiles.sprite }),
    sources: { ...Object.fromEntries(sources), ...tiles?.sources },
    layers: [
      ...outlineLayers(scheme),
      {
        id: GROUND_LAYER,
        type: 'background',
        paint: { ...ground?.paint, 'background-opacity': hideOutline ? 1 : 0 },
      },
      ...layers.filter((layer) => layer.type !== 'background'),
    ],
  };
}
