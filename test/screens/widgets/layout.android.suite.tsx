import { Linking } from 'react-native';

import { redirectSystemPath } from '../../../client/src/app/+native-intent';
import { launch, settle } from '../phone';
import { look, runBackgroundTask, system } from '../widget-home.android';

test('a newly added widget is drawn, though nothing else has changed', async () => {
  await launch();
  system.drawn = {};
  await runBackgroundTask('WIDGET_ADDED');
  expect(look('small').texts).toContain('−33°');
});

test('a widget gains the hours when it is widened, and loses them when it is narrowed', async () => {
  await launch();
  const [small, medium] = [look('small').texts, look('medium').texts];
  system.sizes = {
    WindChillSmall: system.sizes.WindChillMedium,
    WindChillMedium: system.sizes.WindChillSmall,
  };
  await runBackgroundTask('WIDGET_RESIZED');
  expect(medium.length - small.length).toBe(12);
  expect([look('small').texts, look('medium').texts]).toEqual([medium, small]);
});

test('drawn while the phone lies sideways, also by a new process, a widget still fits it upright', async () => {
  const { disk } = await launch();
  const { texts } = look('small');
  system.screenInfo = { screenWidthDp: 860, screenHeightDp: 400 };
  system.sizes = {
    WindChillSmall: { width: 300, height: 130 },
    WindChillMedium: { width: 620, height: 130 },
  };
  await launch({ disk, inBackground: true });
  await runBackgroundTask();
  expect(look('small').texts).toEqual(texts);
  expect([look('small'), look('medium')].map(({ nodes }) => nodes[0].props.width)).toEqual([150, 320]);
});

test('leaving the app redraws the picture for the hour that it now is', async () => {
  const { foreground } = await launch();
  jest.setSystemTime(Date.parse('2027-01-07T19:00:00-05:00'));
  foreground.set(false);
  await settle();
  expect(look('small').texts).toContain('Forecast for Thu 19:00');
});

test('removing a widget fetches nothing', async () => {
  const { ports } = await launch({ inBackground: true });
  await runBackgroundTask('WIDGET_DELETED');
  expect(ports.weather.getForecast).not.toHaveBeenCalled();
});

test('a tap still opens its place when a slow cold start makes the router give up on the link', async () => {
  const started = { path: 'windchill:///', initial: true };
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValueOnce('windchill:///?lat=1&lon=2')
    .mockResolvedValueOnce(null);
  expect(await redirectSystemPath(started)).toBe('/?lat=1&lon=2');
  expect(await redirectSystemPath(started)).toBe('/');
});
