import { wrapLongitude } from '@windchill/core/places/place';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { SurfaceProps } from './contract';
import { useScheme } from '../../../ui/preferences';
import { type Camera, degreesAcross, MOVE_MS, zoomShowing } from '../camera';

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

export function Surface({ target, marks, onSettle, onPick, children }: SurfaceProps): ReactNode {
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
        {marks.map(({ id, point, view, raised }) => (
          <Marker
            key={id}
            coordinate={{ latitude: point.lat, longitude: point.lon }}
            zIndex={raised ? 1 : 0}
            stopPropagation
            onPress={() => onPick(point)}
          >
            {view}
          </Marker>
        ))}
      </MapView>
      {children([])}
    </>
  );
}
