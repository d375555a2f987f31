import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readCoordinates } from './coordinate-text';

function pointAt(lat: number, lon: number): unknown {
  return { kind: 'point', point: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) } };
}

describe('pasted coordinates', () => {
  test.each([
    '50.06, -122.96',
    '50.06,-122.96',
    ' 50.06\t-122.96\n',
    '+50.06; −122.96',
    '50.06 / –122.96',
    '50.06°, -122.96°',
    '(50.06, -122.96)',
    '[50.06, -122.96]',
    '50.06°N 122.96°W',
    '50.06° N, 122.96° W',
    '50.06° N, -122.96° W',
    '50.06n122.96w',
    'N50.06 W122.96',
    'N 50.06, W 122.96',
    '122.96°W 50.06°N',
    'W122.96 N50.06',
    `50°03'36"N 122°57'36"W`,
    `50°03'36.0"N122°57'36.0"W`,
    `50°3'36''N, 122°57'36''W`,
    '50°03′36″N 122°57′36″W',
    '50º03’36”N 122º57’36”W',
    '50°\u00a003′\u00a036″\u00a0N, 122°\u00a057′\u00a036″\u00a0O',
    `50°03'36", -122°57'36"`,
    '50 03 36 N 122 57 36 W',
    '50:03:36N 122:57:36W',
    `50°03.6'N 122°57.6'W`,
    'N 50° 03.600 W 122° 57.600',
    '50,06 -122,96',
    '50,06; -122,96',
    '50,06, -122,96',
    '50,06,-122,96',
    '50,06° N 122,96° O',
    'Lat: 50.06, Lon: -122.96',
    'latitude 50.06 longitude -122.96',
    'geo:50.06,-122.96',
    'geo:50.06,-122.96,670;u=35',
    'geo:50.06,-122.96?z=12',
    'geo:0,0?q=50.06,-122.96(Whistler)',
    '５０．０６，－１２２．９６',
  ])('%j is the point 50.06, −122.96', (text) => {
    expect(readCoordinates(text)).toEqual(pointAt(50.06, -122.96));
  });

  test.each([
    ['77.85S 166.67E', -77.85, 166.67],
    ['50 10', 50, 10],
    ['50,10', 50, 10],
    ['-90, 180', -90, 180],
    [`-0°30', -0°30'`, -0.5, -0.5],
  ])('%j is the point %d, %d', (text, lat, lon) => {
    expect(readCoordinates(text)).toEqual(pointAt(lat, lon));
  });

  test('zero has no sign', () => {
    expect(readCoordinates('0°S 0°W')).toEqual({ kind: 'point', point: { lat: 0, lon: 0 } });
  });

  test.each(['90.01, 0', '0, -180.5', '-122.96, 50.06', `50°60'N 10°00'E`, `50°03'61"N 10°0'0"E`])(
    '%j is out of range',
    (text) => {
      expect(readCoordinates(text)).toEqual({ kind: 'outOfRange' });
    },
  );

  test.each([
    '',
    'Winnipeg',
    '100 Mile House',
    'Paris 16',
    '50.06',
    '50.06,',
    '50.06, -',
    `50°03'`,
    '50 03 N',
    '1 2 3',
    '50,06,12',
    '50N 60N',
    '-50N 10E',
    `50.5°30'N 10°E`,
    'geo:0,0?q=Winnipeg',
    '1, '.repeat(5000),
  ])('text that is not exactly one point is none (%#)', (text) => {
    expect(readCoordinates(text)).toEqual({ kind: 'none' });
  });

  test('any point comes back from its signed and its lettered form', () => {
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        const lettered = `${Math.abs(lon)}°${lon < 0 ? 'W' : 'E'} ${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}`;
        expect(readCoordinates(`${lat}, ${lon}`)).toEqual(pointAt(lat, lon));
        expect(readCoordinates(lettered)).toEqual(pointAt(lat, lon));
      }),
    );
  });
});
