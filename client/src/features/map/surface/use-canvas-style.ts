import type { Attribution } from '@windchill/core/forecast/schema';
import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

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

  const drawnFrames = useRef(picture.frames);
  function awaitsFrame(): boolean {
    const id = picture.frames.at(-1)?.id;
    const drawn = id !== undefined && id === drawnFrames.current[1]?.id;
    return loaded && drawn && picture.gaps.length === 0 && map?.isSourceLoaded(id) === false;
  }

  function draw(): void {
    if (!map || (map.style && !loaded)) return;
    // On a slow device the map can be seconds behind the app, so the frame beneath stays until it has caught up.
    if (!awaitsFrame()) drawnFrames.current = picture.frames;
    // Without a glyph server the browser draws all names itself, so none waits for the network.
    const base = mapStyle(outline, scheme, style && { ...style, glyphs: undefined }, complete);
    map.setStyle(withPicture(base, { ...picture, frames: drawnFrames.current }));
  }

  const redraw = useEffectEvent(draw);
  const pictured = JSON.stringify(picture);
  useEffect(() => redraw(), [map, outline, scheme, style, complete, pictured, loaded]);
  useMapEvent(
    map,
    'render',
    () => drawnFrames.current.length > picture.frames.length && !awaitsFrame() && draw(),
  );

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
