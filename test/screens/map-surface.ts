import { fireEvent, screen } from '@testing-library/react-native';
import type { Coordinates } from '@windchill/core/places/place';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { pass } from './app';
import { zoomShowing } from '../../client/src/features/map/camera';
import { nativeMaps } from '../stand-ins/native-maps';

const SIZE = { x: 0, y: 0, width: 390, height: 780 };
const ios = Platform.OS === 'ios';
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
// The test renderer gives views no handles, by which the libraries address the camera and the sheet.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

/** Sends the map an event as its native view does. */
export async function emit(name: string, nativeEvent: object | null = null) {
  fireEvent(screen.getByTestId('map'), name, { nativeEvent, persist: jest.fn() });
  await pass();
}

/** Both libraries draw their markers only once the native view exists. */
export async function layOut() {
  fireEvent(screen.getByTestId(ios ? 'map' : 'map-view'), 'layout', { nativeEvent: { layout: SIZE } });
  await emit('mapReady');
}

export function tap({ lat, lon }: Coordinates) {
  return emit('press', ios ? { coordinate: { latitude: lat, longitude: lon } } : { lngLat: [lon, lat] });
}

export function dragTo({ lat, lon }: Coordinates) {
  return ios
    ? emit('regionChangeComplete', { region: { latitude: lat, longitude: lon, longitudeDelta: 8.569336 } })
    : emit('regionDidChange', { center: [lon, lat], zoom: 5 });
}

export function startingPoint(): Coordinates {
  const map = screen.getByTestId('map');
  if (ios) return { lat: map.props.initialRegion.latitude, lon: map.props.initialRegion.longitude };
  const [lon, lat] = map.find((node: typeof map) => node.props.initialViewState).props.initialViewState
    .center;
  return { lat, lon };
}

/** Where the app has told the native view to go, in order. */
export function moves() {
  return ios
    ? animateToRegion.mock.calls.map(([{ latitude, longitude, longitudeDelta }]) => ({
        lat: latitude,
        lon: longitude,
        zoom: Number(zoomShowing(longitudeDelta, SIZE.width).toFixed(3)),
      }))
    : nativeMaps.MLRNCameraModule.setStop.mock.calls.map(([, { center, zoom }]) => ({
        lat: center[1],
        lon: center[0],
        zoom,
      }));
}

/** The values that the map's native children have for a prop. */
function nativeProps(name: string) {
  const map = screen.getByTestId('map');
  return map
    .findAll(({ type, props }: typeof map) => typeof type === 'string' && name in props)
    .map(({ props }: typeof map) => props[name]);
}

/** The tiles of the layer's frames, lowest first. */
export function drawnFrames(): string[] {
  return nativeProps(ios ? 'urlTemplate' : 'tiles').flat();
}

/** Of each frame on Apple's map. MapLibre's have none. */
export function frameOpacities(): number[] {
  return nativeProps('opacity');
}

export function drawnGaps(): number {
  return (ios ? nativeProps('coordinates') : JSON.parse(nativeProps('data')[0]).coordinates).length;
}
