import type { Attribution } from '@windchill/core/forecast/schema';
import type { Map as MapLibre, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Picture } from './contract';
import type { Outline } from './outline';
import { withPicture } from './picture-style';
import { mapStyle } from './style';
import { isTileSource } from './tile-style';
import { useMapEvent } from './use-map-event';
import { useTiles } from './use-tiles';
import { useScheme } from '../../../ui/preferences';

/** Keeps a browser's map in step with the theme, the layer and the tile server, and gives the credits that are due. */
export function useCanvasStyle(
  map: MapLibre | null,
  outline: Outline<string>,
  picture: Picture,
): Attribution[] {
  const scheme = useScheme();
  const { style, complete, credits, onLoading, onDrawn, onFailure } = useTiles();

  // MapLibre can compare a style only with one that has loaded, and otherwise starts over.
  const [loaded, setLoaded] = useState(false);
  useMapEvent(map, 'style.load', () => setLoaded(true));
  const draw = useEffectEvent((base: StyleSpecification) => {
    if (loaded || !map?.style) map?.setStyle(withPicture(base, picture));
  });
  const pictured = JSON.stringify(picture);
  useEffect(() => {
    // Without a glyph server the browser draws all names itself, so none waits for the network.
    const tiles = style && { ...style, glyphs: undefined };
    draw(mapStyle(outline, scheme, tiles, complete));
  }, [map, outline, scheme, style, complete, pictured, loaded]);

  useMapEvent(map, 'sourcedataloading', onLoading);
  useMapEvent(map, 'error', (event) => {
    const sourceId = 'sourceId' in event ? String(event.sourceId) : '';
    if (isTileSource(sourceId)) onFailure();
    else if (picture.frames.some(({ id }) => id === sourceId)) picture.onFault(sourceId);
    else console.warn(event.error);
  });
  useMapEvent(map, 'idle', ({ target }) => {
    // MapLibre takes a 404 for an empty tile, so a quiet map is not yet proof of tiles.
    if (complete || (style && target.queryRenderedFeatures().some(({ source }) => isTileSource(source)))) {
      onDrawn();
    }
  });

  return credits;
}
