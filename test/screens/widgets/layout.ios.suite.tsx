import { readdirSync, readFileSync } from 'node:fs';

import { HOUR_MS } from '@windchill/core/forecast/local-time';

import { NOW_MS } from '../../forecasts';
import { launch } from '../phone';
import { leaveUntil, lookAt, system } from '../widget-home.ios';
import { FAMILIES, render } from '../widget-runtime';

function namesInSwift(folder: string, pattern: RegExp) {
  return readdirSync(`node_modules/${folder}`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.swift'))
    .flatMap((file) => [...readFileSync(`node_modules/${folder}/${file}`, 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}

test('every entry draws in every family, with only views and modifiers that the Swift side knows', async () => {
  const views = namesInSwift('expo-widgets/ios', /case "(\w+View)":\s+render/g);
  const modifiers = ['expo-widgets/ios', '@expo/ui/ios'].flatMap((folder) =>
    namesInSwift(folder, /register\("(\w+)"/g),
  );
  await launch({ scene: { readingAt: (_, index) => [{}, { windKmh: 2 }, null, { tempC: 15 }][index % 4] } });

  for (const props of [{}, ...system.timeline.map((entry) => entry.props)]) {
    for (const family of FAMILIES) {
      const { nodes, root } = render(system.layout, props, family);
      expect(nodes.filter(({ type }) => !views.includes(type))).toEqual([]);
      const used = nodes.flatMap((node) => node.props.modifiers ?? []);
      expect(used.filter(({ $type }) => !modifiers.includes($type))).toEqual([]);
      // Without it, iOS 17 shows a request to adopt the API in place of the widget.
      expect(root.containerBackground).toMatchObject({ container: 'widget' });
    }
  }
});

test('the timeline holds only what UserDefaults can store, at whole and rising times', async () => {
  await launch({ scene: { readingAt: (_, index) => (index % 12 === 0 ? { tempC: 15 } : null) } });
  const leaves = (value: unknown): unknown[] =>
    value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];
  expect(leaves(system.timeline).filter((leaf) => leaf == null || Number.isNaN(leaf))).toEqual([]);
  const times = system.timeline.map(({ timestamp }) => timestamp);
  expect(times.length).toBeGreaterThan(48);
  expect(times).toEqual([...new Set(times.map(Math.round))].sort((a, b) => a - b));
});

test('after the 48th hour with no word from the app, no family shows a number', async () => {
  await launch();
  await leaveUntil(NOW_MS + 49 * HOUR_MS);
  for (const family of FAMILIES) expect(lookAt(family).texts.join()).toMatch(/^\D*Open the app\D*$/);
});

test('on the lock screen a number says what it is, and when it is a forecast or old', async () => {
  await launch();
  expect(lookAt('accessoryCircular').texts).toEqual(['Chill', '−33°C', 'High']);
  expect(lookAt('accessoryInline').texts).toEqual(['Chill −33°C, High']);
  expect(lookAt('accessoryRectangular').texts).toEqual([
    '−33°C',
    'Winnipeg',
    'Wind chill · High',
    'Updated Thu 18:04',
    'Weather data by Open-Meteo.com',
  ]);

  for (const [hours, caveat] of [
    [1, 'Forecast'],
    [9, '+ h old'],
  ] as const) {
    await leaveUntil(NOW_MS + hours * HOUR_MS);
    const { spoken, link } = lookAt('systemSmall');
    for (const family of FAMILIES.slice(2)) {
      expect(lookAt(family).texts.join()).toContain(caveat);
      expect(lookAt(family)).toMatchObject({ spoken, link });
    }
  }
});

test('the fill is also a plain background, for iOS 16', async () => {
  await launch();
  expect(lookAt('systemSmall').root.background).toMatchObject({ style: { color: '#2563D0' } });
});

test.each([{ widgetRenderingMode: 'accented' }, { showsContainerBackground: false }])(
  'where the system takes the fill away (%j), it also chooses the ink',
  async (environment) => {
    await launch();
    await leaveUntil(NOW_MS + 9 * HOUR_MS);
    const { nodes, texts } = lookAt('systemSmall', environment);
    expect(texts).toContain('−33°');
    expect(JSON.stringify(nodes[0])).not.toMatch(/"(foregroundStyle|background)"/);
  },
);
