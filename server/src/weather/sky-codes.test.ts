import { expect, test } from 'vitest';

import { skyBetweenCodes, skyOfSymbol } from './sky-codes';

test.each([
  [0, 3, 'clear'],
  [45, 0, 'fog'],
  [2, 2, 'partlyCloudy'],
  [0, 71, 'snow'],
  [71, 3, 'cloudy'],
  [71, 61, 'rain'],
  [3, 51, 'rain'],
  [3, 82, 'rain'],
  [3, 86, 'snow'],
  ...[56, 57, 66, 67].map((code) => [3, code, 'freezingRain'] as const),
  [3, 95, 'thunder'],
  [undefined, 3, 'cloudy'],
  [0, undefined, undefined],
  [0, 79, undefined],
] as const)('the hour between the codes %s and %s is %s', (atStart, atEnd, sky) => {
  expect(skyBetweenCodes(atStart, atEnd)).toBe(sky);
});

test.each([
  ['clearsky_polartwilight', 'clear'],
  ['fair_night', 'clear'],
  ['partlycloudy_day', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['fog', 'fog'],
  ['lightrainshowers_day', 'rain'],
  ['heavysleet', 'sleet'],
  ['snowshowers_night', 'snow'],
  ['lightssnowshowersandthunder_day', 'thunder'],
  ['hail', undefined],
  [undefined, undefined],
])('the symbol %s is %s', (symbol, sky) => {
  expect(skyOfSymbol(symbol)).toBe(sky);
});
