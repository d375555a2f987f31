import type { Attribution } from '@windchill/core/forecast/schema';
import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect } from 'react';

import type { Outline } from './outline';
import { mapStyle } from './style';
import { isTileSource } from './tile-style';
import { useMapEvent } from './use-map-event';
import { useTiles } from './use-tiles';
import { useScheme } from '../../../ui/preferences';

/** Keeps a browser's map in step with the theme and the tile server, and gives the credits that are due. */
export function useCanvasStyle(map: MapLibre | null, outline: Outline<string>): Attribution[] {
  const scheme = useScheme();
  const { style, complete, credits, onLoading, onDrawn, onFailure } = useTiles();

  useEffect(() => {
    // Without a glyph server the browser draws all names itself, so none waits for the network.
    const tiles = style && { ...style, glyphs: undefined };
    map?.setStyle(mapStyle(outline, scheme, tiles, complete));
  }, [map, outline, scheme, style, complete]);

  useMapEvent(map, 'sourcedataloading', onLoading);
  useMapEvent(map, 'error', (event) =>
    'sourceId' in event && isTileSource(event.sourceId) ? onFailure() : console.warn(event.error),
  );
  useMapEvent(map, 'idle', ({ target }) => {
    // MapLibre takes a 404 for an empty tile, so a quiet map is not yet proof of tiles.
    if (complete || (style && target.queryRenderedFeatures().some(({ source }) => isTileSource(source)))) {
      onDrawn();
    }
  });

  return credits;
}
