import {
  Camera,
  type CameraRef,
  Layer,
  LogManager,
  Map as MapView,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SurfaceProps } from './contract';
import { buildOutline } from './outline';
import { GROUND_LAYER, mapStyle, TOWN_FONT } from './style';
import { useTiles } from './use-tiles';
import { useScheme } from '../../../ui/preferences';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS } from '../camera';

/** Unlike a browser, MapLibre Native draws no text without a font file or a glyph server. */
const FONT_FACES = { [TOWN_FONT]: [{ url: 'file:///system/fonts/Roboto-Regular.ttf' }] };
/** It reports these in its log and nowhere else. */
const TILE_FAILURE = /Failed to load (?:tile|source)/;

export function Surface({ target, marks, onSettle, onPick, children }: SurfaceProps): ReactNode {
  const scheme = useScheme();
  const still = useReducedMotion();
  const tiles = useTiles();
  const camera = useRef<CameraRef>(null);
  const [start] = useState(target);
  const [outline] = useState(buildOutline);
  // Given an object, the library would serialise the whole outline at every render.
  const style = useMemo(
    () => JSON.stringify({ ...mapStyle(outline, scheme, tiles.style), 'font-faces': FONT_FACES }),
    [outline, scheme, tiles.style],
  );

  useEffect(() => {
    const { lat, lon, zoom } = target;
    if (target !== start) camera.current?.easeTo({ center: [lon, lat], zoom, duration: still ? 0 : MOVE_MS });
  }, [target, start, still]);

  const onFailure = useEffectEvent(() => tiles.onFailure());
  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const failed = TILE_FAILURE.test(message);
      if (failed) onFailure();
      return failed;
    });
  }, []);

  return (
    <>
      <MapView
        testID="map"
        style={StyleSheet.absoluteFill}
        mapStyle={style}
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
        <Layer id={GROUND_LAYER} type="background" paint={{ 'background-opacity': tiles.complete ? 1 : 0 }} />
        {marks.map(({ id, point, view, raised }) => (
          <Marker
            key={id}
            lngLat={[point.lon, point.lat]}
            style={raised && styles.raised}
            onPress={(event) => {
              // It would bubble to the map, as a press on the ground beneath.
              event.stopPropagation();
              onPick(point);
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
