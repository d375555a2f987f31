import type {
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import type { Outline } from './outline';
import { palettes, type Scheme } from '../../../ui/tokens';

export const TOWN_FONT = 'system-ui';
/** The picture's parts go just below these layers: over the ground, and under every line and name. */
export const OVER = { gaps: 'over-gaps', frames: 'over-frames' };

// Grey, because a blue sea would look like the mildest category.
export const mapColors = {
  light: { sea: '#E9ECEF', land: '#F9FBFD', coast: '#B9CBDB', line: 'rgba(11, 27, 43, 0.4)' },
  dark: { sea: '#0A121C', land: '#1D2D40', coast: '#30465E', line: 'rgba(74, 98, 124, 0.9)' },
} satisfies Record<Scheme, object>;

function lineLook(scheme: Scheme): Required<Pick<LineLayerSpecification, 'type' | 'layout' | 'paint'>> {
  return {
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors[scheme].line, 'line-width': 0.7 },
  };
}

/** The halo keeps a name legible on any of the layer's colours. */
function namePaint(scheme: Scheme): SymbolLayerSpecification['paint'] {
  const { text, card } = palettes[scheme];
  return { 'text-color': text, 'text-halo-color': card, 'text-halo-width': 1.4, 'text-halo-blur': 0 };
}

function outlineLayers(scheme: Scheme): LayerSpecification[] {
  const { sea, land } = mapColors[scheme];
  const { text, card } = palettes[scheme];
  const towns = {
    source: 'towns',
    filter: ['<=', ['get', 'minZoom'], ['zoom']],
  } satisfies Partial<LayerSpecification>;
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': sea } },
    { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': land } },
    { id: 'coasts', source: 'land', ...lineLook(scheme) },
    { id: 'borders', source: 'borders', ...lineLook(scheme) },
    {
      ...towns,
      id: 'town-dots',
      type: 'circle',
      paint: {
        'circle-radius': 1.5,
        'circle-color': text,
        'circle-stroke-color': card,
        'circle-stroke-width': 1,
      },
    },
    {
      ...towns,
      id: 'town-names',
      type: 'symbol',
      layout: {
        'symbol-sort-key': ['get', 'minZoom'],
        'text-field': ['get', 'name'],
        'text-font': [TOWN_FONT],
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 0.35],
      },
      paint: namePaint(scheme),
    },
  ];
}

function tileLayers({ layers }: StyleSpecification, scheme: Scheme): LayerSpecification[] {
  return layers.flatMap((layer): LayerSpecification[] => {
    if (layer.type === 'symbol') return [{ ...layer, paint: { ...layer.paint, ...namePaint(scheme) } }];
    if (layer.type !== 'fill' || layer['source-layer'] !== 'water') return [layer];
    // The picture covers water as it does land, so shores need a line.
    return [layer, { ...layer, id: `${layer.id}-shore`, ...lineLook(scheme) }];
  });
}

function hidden(layer: LayerSpecification): LayerSpecification {
  return { ...layer, layout: { ...layer.layout, visibility: 'none' } };
}

/** The one style of Android and the web: the bundled outline, and over it whatever tiles have arrived. */
export function mapStyle(
  outline: Outline<string> | undefined,
  scheme: Scheme,
  tiles: StyleSpecification | undefined,
  hideOutline: boolean,
): StyleSpecification {
  const sources = Object.entries(outline ?? {}).map(([id, data]) => [
    id,
    { type: 'geojson', data, maxzoom: 10 },
  ]);
  const layers = [
    ...outlineLayers(scheme)
      .filter(({ type }) => outline ?? type === 'background')
      .map((layer) => (hideOutline ? hidden(layer) : layer)),
    // Their background would cover the outline, which fills in for missing tiles.
    ...(tiles ? tileLayers(tiles, scheme) : []).map((layer) =>
      layer.type === 'background' && !hideOutline ? hidden(layer) : layer,
    ),
  ];
  const isMark = ({ type }: LayerSpecification): boolean => ['line', 'circle', 'symbol'].includes(type);
  return {
    version: 8,
    ...(tiles?.glyphs && { glyphs: tiles.glyphs }),
    ...(tiles?.sprite && { sprite: tiles.sprite }),
    sources: { ...Object.fromEntries(sources), ...tiles?.sources },
    layers: [
      ...layers.filter((layer) => !isMark(layer)),
      ...Object.values(OVER).map((id) => hidden({ id, type: 'background' })),
      ...layers.filter(isMark),
    ],
  };
}
