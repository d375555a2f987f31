import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  LogManager,
  Map as MapView,
  Marker,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SurfaceProps } from './contract';
import { FRAME_PAINT, FRAME_SOURCE, GAPS, GAPS_PAINT, gapsShape } from './picture-style';
import { mapStyle, OVER, TOWN_FONT } from './style';
import { isTileSource } from './tile-style';
import { useOutlineFiles } from './use-outline-files';
import { useTiles } from './use-tiles';
import { useScheme } from '../../../ui/preferences';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS } from '../camera';

/** Unlike a browser, MapLibre Native draws no text without a font file or a glyph server. */
const FONT_FACES = { [TOWN_FONT]: [{ url: 'file:///system/fonts/Roboto-Regular.ttf' }] };
/** It reports these in its log and nowhere else. */
const TILE_FAILURE = /Failed to load (?:tile|source)/;

export function Surface({ target, marks, picture, onSettle, onPick, children }: SurfaceProps): ReactNode {
  const scheme = useScheme();
  const still = useReducedMotion();
  const tiles = useTiles();
  const camera = useRef<CameraRef>(null);
  const [start] = useState(target);
  const style = mapStyle(useOutlineFiles(), scheme, tiles.style, tiles.complete);

  useEffect(() => {
    const { lat, lon, zoom } = target;
    if (target !== start) camera.current?.easeTo({ center: [lon, lat], zoom, duration: still ? 0 : MOVE_MS });
  }, [target, start, still]);

  const onFailure = useEffectEvent((message: string) => {
    const frame = picture.frames.find(({ id }) => message.includes(id));
    if (frame) picture.onFault(frame.id);
    else if (message.split(' ').some(isTileSource)) tiles.onFailure();
  });
  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const failed = TILE_FAILURE.test(message);
      if (failed) onFailure(message);
      return failed;
    });
  }, []);

  return (
    <>
      <MapView
        testID="map"
        style={StyleSheet.absoluteFill}
        mapStyle={JSON.stringify({ ...style, 'font-faces': FONT_FACES })}
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        onPress={({ nativeEvent: { lngLat } }) => onPick({ lat: lngLat[1], lon: lngLat[0] })}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
          onSettle({ lat: center[1], lon: center[0], zoom })
        }
        onDidFinishRenderingFrame={tiles.onLoading}
        onDidFinishRenderingFrameFully={tiles.onDrawn}
      >
        <Camera
          ref={camera}
          initialViewState={{ center: [start.lon, start.lat], zoom: start.zoom }}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {/* A new style reloads the map, so frames are children. The library restores only sources after that. */}
        <GeoJSONSource id={GAPS} data={gapsShape(picture.gaps)}>
          <Layer id={GAPS} type="fill" beforeId={OVER.gaps} paint={GAPS_PAINT} />
        </GeoJSONSource>
        {picture.frames.map(({ id, tiles: template }) => (
          <RasterSource key={id} id={id} tiles={[template]} {...FRAME_SOURCE}>
            <Layer id={id} type="raster" beforeId={OVER.frames} paint={FRAME_PAINT} />
          </RasterSource>
        ))}
        {marks.map(({ id, point, view, raised, onPress }) => (
          <Marker
            key={id}
            lngLat={[point.lon, point.lat]}
            style={raised && styles.raised}
            onPress={(event) => {
              // It would bubble to the map, as a press on the ground beneath.
              event.stopPropagation();
              onPress?.();
            }}
          >
            {view}
          </Marker>
        ))}
      </MapView>
      {children(tiles.credits)}
    </>
  );
}

const styles = StyleSheet.create({ raised: { zIndex: 1 } });
