import { expect, test } from 'vitest';

import { readSearchText } from './search-text';

test('field case: a pasted map link gives its pin, not the centre of its view', () => {
  const link =
    'https://www.google.com/maps/place/Rogers+Pass/@51.31,-117.55,13z/data=!3m1!4b1!4m6!3m5!8m2!3d51.30117!4d-117.52!16s%2Fm';
  expect(readSearchText(link)).toEqual({ kind: 'point', point: { lat: 51.30117, lon: -117.52 } });
});

test.each([
  'https://www.google.ca/maps/@51.3,-117.52,13z',
  'google.com/maps/@51.3,-117.52,2500m/data=!3m1!1e3',
  'https://www.google.com/maps/place/B/@1,2,9z/data=!1m7!8m2!3d49.9!4d-97.1!3m5!8m2!3d51.3!4d-117.52',
  'https://www.google.com/maps/dir/A/B/@50,-110,6z/data=!1m5!2m2!1d-97.1!2d49.9!1m5!2m2!1d-117.52!2d51.3',
  'https://www.google.com/maps/search/?api=1&query=51.3%2C-117.52',
  'https://www.google.com/maps/search/51.3,+-117.52?entry=tts',
  `https://www.google.com/maps/place/51%C2%B018'00.0%22N+117%C2%B031'12.0%22W/@51,-117,9z`,
  'https://maps.google.com/?ll=50,-110&q=loc:51.3,-117.52(Pass)',
  'Rogers Pass\nhttps://maps.apple.com/?address=BC&ll=51.3,-117.52&q=Rogers%20Pass',
  'https://maps.apple.com/place?coordinate=51.3,-117.52&name=100%',
  'https://www.openstreetmap.org/?mlon=-117.52&mlat=51.3#map=9/51/-117',
  'https://www.openstreetmap.org/node/1#map=15/51.3/-117.52&layers=C',
  'https://www.bing.com/maps?cp=51.3%7E-117.52&lvl=11',
  'https://www.bing.com/maps?cp=50~-110&sp=point.51.3_-117.52_Pass',
  'https://caltopo.com/map.html#ll=51.3,-117.52&z=14',
  'https://waze.com/ul?ll=51.3%2C-117.52&navigate=yes',
  'https://www.windy.com/-Temperature-temp?temp,2027010800,51.300,-117.520,8',
  'https://yandex.com/maps/?ll=-117.52%2C51.3&z=9',
  'windchill://?lat=51.3&lon=-117.52&name=%E0',
  '51.3, -117.52.',
  '51.3, -117.52, 1330',
  '51.3,-117.52,1330.5',
  '51.3 -117.52 1,330 m',
  '51.3°N 117.52°W (4,360 ft)',
  `51°18'00"N 117°31'12"W, elev. 1330m`,
])('%j is 51.3°N 117.52°W', (text) => {
  expect(readSearchText(text)).toEqual({
    kind: 'point',
    point: { lat: expect.closeTo(51.3, 6), lon: expect.closeTo(-117.52, 6) },
  });
});

test.each([
  ['https://maps.app.goo.gl/Xy12', { kind: 'shortened' }],
  ['Look: goo.gl/maps/Xy12', { kind: 'shortened' }],
  ['https://maps.apple/p/Xy12', { kind: 'shortened' }],
  ['https://www.openstreetmap.org/node/1', { kind: 'noPosition' }],
  ['https://www.google.com/maps/@151.3,-117.52,13z', { kind: 'outOfRange' }],
  ['https://maps.google.com/?q=Flin+Flon%2C+MB', { kind: 'name', name: 'Flin Flon, MB' }],
  ['St.Anton/St.Christoph', { kind: 'name', name: 'St.Anton/St.Christoph' }],
  ['w ', { kind: 'none' }],
])('%j is %j', (text, read) => {
  expect(readSearchText(text)).toEqual(read);
});
