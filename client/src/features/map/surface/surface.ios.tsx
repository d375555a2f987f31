import { MAX_TILE_ZOOM } from '@windchill/core/layer/tile';
import { wrapLongitude } from '@windchill/core/places/place';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, Polygon, type Region, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { GAP_COLOR, PICTURE_OPACITY, type SurfaceProps } from './contract';
import { useScheme } from '../../../ui/preferences';
import { type Camera, degreesAcross, MOVE_MS, zoomShowing } from '../camera';

/** The library enlarges a tile at most 256 times, and from any closer would draw no colour. */
const CLOSEST_LEVEL = MAX_TILE_ZOOM + 6;
const GAP_FILL = GAP_COLOR + Math.round(255 * PICTURE_OPACITY).toString(16);

/** MapKit shows at least the region asked for, so with next to no height its width sets the zoom. */
function regionOf({ lat, lon, zoom }: Camera, width: number): Region {
  const longitudeDelta = Math.min(360, degreesAcross(width, zoom));
  return {
    latitude: lat,
    longitude: wrapLongitude(lon),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

export function Surface({ target, marks, picture, onSettle, onPick, children }: SurfaceProps): ReactNode {
  const scheme = useScheme();
  const still = useReducedMotion();
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [start] = useState({ target, region: regionOf(target, width) });

  const move = useEffectEvent(() =>
    map.current?.animateToRegion(regionOf(target, width), still ? 0 : MOVE_MS),
  );
  useEffect(() => {
    if (target !== start.target) move();
  }, [target, start]);

  return (
    <>
      <MapView
        ref={map}
        testID="map"
        style={StyleSheet.absoluteFill}
        initialRegion={start.region}
        userInterfaceStyle={scheme}
        mapType="mutedStandard"
        // Not its successor, `cameraZoomRange`, whose native setter is handed the wrong type in 1.27.
        maxZoomLevel={CLOSEST_LEVEL}
        rotateEnabled={false}
        pitchEnabled={false}
        showsPointsOfInterests={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPick({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
        onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
          onSettle({ lat: latitude, lon: longitude, zoom: zoomShowing(longitudeDelta, width) })
        }
      >
        {picture.frames.map(({ id, tiles }) => (
          <UrlTile key={id} urlTemplate={tiles} maximumNativeZ={MAX_TILE_ZOOM} opacity={PICTURE_OPACITY} />
        ))}
        {picture.gaps.map((ring) => (
          <Polygon
            key={JSON.stringify(ring)}
            coordinates={ring.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
            fillColor={GAP_FILL}
            strokeColor={GAP_COLOR}
          />
        ))}
        {marks.map(({ id, point, view, raised, onPress }) => (
          <Marker
            key={id}
            coordinate={{ latitude: point.lat, longitude: point.lon }}
            zIndex={raised ? 1 : 0}
            stopPropagation
            onPress={onPress}
          >
            {view}
          </Marker>
        ))}
      </MapView>
      {children([])}
    </>
  );
}
