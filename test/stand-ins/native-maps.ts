import { NativeModules } from 'react-native';

const unused = [
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'GeoJSONSource',
  'VectorSource',
];

/** The native halves of the two map libraries, which their JavaScript demands on import. */
export const nativeMaps = {
  RNMapsAirModule: {},
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: jest.fn((_listener: (line: object) => void) => ({ remove: jest.fn() })) },
  ...Object.fromEntries(unused.map((name) => [`MLRN${name}Module`, {}])),
};

Object.assign(NativeModules, nativeMaps);
