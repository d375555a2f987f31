import { summariseSky } from '@windchill/core/forecast/sky';
import { expect, test } from 'vitest';

import { readingBody, sharedText } from './shared-text';
import { describeSkyAhead, skyLine } from './sky';
import { widgetTimeline } from './widget-timeline';
import { makeForecast, NOW_MS, WINNIPEG } from '../../../../test/forecasts';
import { FRENCH, IMPERIAL, METRIC } from '../../../../test/formats';
import { CLEAR, RAIN, SNOW, startingWith, viewOfScene } from '../../../../test/scenes';

const snowing = startingWith([SNOW, SNOW, { ...SNOW, windKmh: 45 }]);

test.each([
  ['Snow until 21:00, 3 cm', snowing],
  ['Snow until 21:00, 2 cm', startingWith([SNOW, CLEAR, SNOW, CLEAR, CLEAR, SNOW])],
  ['Snow and rain until 20:00, 2 mm, 1 cm of snow', startingWith([SNOW, RAIN])],
  [
    'Rain and snow until 22:00, 4 mm, 2 cm of snow',
    startingWith([RAIN, { ...RAIN, sky: 'sleet' }, SNOW, SNOW]),
  ],
  ['Snow until 19:00 or later, 1+ cm', startingWith([SNOW], {})],
  ['Snow until 19:00 or later, 1+ cm', startingWith([SNOW, null])],
  ['Thunderstorm. Rain until 19:00, 2 mm', startingWith([{ ...RAIN, sky: 'thunder' }])],
  ['Clear. Rain from 20:00', startingWith([CLEAR, CLEAR, RAIN])],
  ['Rain from 19:00', startingWith([{}, RAIN])],
  ['Clear', startingWith(Array(25).fill(CLEAR), SNOW)],
  [undefined, {}],
])('the main card says %s', (sentence, scene) => {
  expect(describeSkyAhead(viewOfScene(scene), METRIC)?.sentence).toBe(sentence);
});

test('amounts are in inches with °F, and a trace is never zero', () => {
  expect(describeSkyAhead(viewOfScene(snowing), IMPERIAL)?.detail).toBe('until 21:00, 1.2 in');
  expect([
    IMPERIAL.water(6),
    IMPERIAL.water(0.1),
    IMPERIAL.snow(0.07),
    FRENCH.snow(0.04),
    FRENCH.water(1.25),
  ]).toEqual(['0.24 in', '<0.01 in', '<0.1 in', '<0,1 cm', '1,3 mm']);
});

test.each([
  ['1 cm of snow, 4 mm of rain, 90% chance', 'snow', [SNOW, RAIN, RAIN, CLEAR]],
  ['2 mm of snow, as water', 'snow', [{ sky: 'snow', precipMm: 2 }]],
  ['at least 1 cm of snow, 80% chance', 'snow', [SNOW, null]],
  [
    'Partly cloudy, 30% chance of precipitation',
    'partlyCloudy',
    [CLEAR, { ...CLEAR, sky: 'cloudy', precipChance: 30 }],
  ],
  ['', undefined, [CLEAR, {}]],
  ['', undefined, [{}, {}]],
] as const)('some hours sum up as "%s", and are never dry where one is unknown', (line, sky, hours) => {
  const { timeline } = viewOfScene(startingWith([...hours]));
  const summary = summariseSky(timeline.slice(0, hours.length).map(({ hour }) => hour));
  expect([skyLine(summary, METRIC), summary.sky]).toEqual([line, sky]);
});

test('the shared text has the sky and the hazards, with their dates', () => {
  const view = viewOfScene(snowing);
  expect(view.headline && sharedText(WINNIPEG, view, METRIC, readingBody(view, view.headline))).toContain(
    '\nSnow until Thu 7 Jan 21:00, 3 cm\nBlowing snow Thu 7 Jan 20:00–21:00\n',
  );
});

test('a widget has each hour’s sky, by day or night, and none where it is unknown', () => {
  const first = (scene = {}) =>
    widgetTimeline({ place: WINNIPEG, forecast: makeForecast(scene) }, METRIC, NOW_MS)[0].snapshot;
  expect(first(snowing)).toMatchObject({
    sky: { key: 'snow' },
    hours: { 2: { sky: { key: 'clear', night: true } } },
  });
  expect(first(snowing).spoken.small).toContain('1 cm of snow');
  expect(JSON.stringify(first())).not.toContain('sky');
});
