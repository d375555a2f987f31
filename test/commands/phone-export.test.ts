import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { BACKEND, PRODUCTION, runNode, scratchFolder } from './phone-project';
import { createFormat } from '../../client/src/i18n/format/format';
import { widgetTimeline } from '../../client/src/weather/wording/widget-timeline';
import { widgetColors } from '../../client/src/widgets/colors';
import { CLIENT, EXPO_CLI } from '../../scripts/expo';
import { makeForecast, NOW_MS, WINNIPEG } from '../forecasts';
import { FAMILIES, loadRuntime, render } from '../screens/widget-runtime';

const HERMES_MAGIC = 'c61fbc03c103191f';
// Hermes ships no compiler for Linux on Arm.
const compiles = !(process.platform === 'linux' && process.arch === 'arm64');

const output = await scratchFolder();
const read = (path: string) => readFileSync(join(output, path));
const readJson = (path: string) => JSON.parse(String(read(path)));

beforeAll(async () => {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', output];
  await runNode([EXPO_CLI, 'export', ...options, ...(compiles ? [] : ['--no-bytecode'])], CLIENT, PRODUCTION);
});

describe.each([
  ['ios', /node_modules\/(react-native-android-widget|@maplibre\/maplibre-react-native|maplibre-gl)\//],
  ['android', /node_modules\/(expo-widgets|react-native-maps|maplibre-gl)\//],
])('the %s export', (platform, unlinked) => {
  const files = () => readJson('metadata.json').fileMetadata[platform];
  const sources = (): string[] => readJson(`${files().bundle}.map`).sources;

  test.runIf(compiles)('compiles to Hermes bytecode', () => {
    expect(read(files().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds its widgets, the backend’s address and the gazetteer', () => {
    expect(sources()).toContain(`/client/src/widgets/${platform}-layout.tsx`);
    expect(read(files().bundle).includes(BACKEND)).toBe(true);
    expect(files().assets).toContainEqual(expect.objectContaining({ ext: 'db' }));
  });

  test('has the map’s outline as files on Android, and never as code', () => {
    const outline = files().assets.filter(({ ext }: { ext: string }) => ext === 'geojson');
    expect(outline).toHaveLength(platform === 'android' ? 3 : 0);
    expect(sources().filter((path) => path.includes('world-atlas'))).toEqual([]);
  });

  test('holds nothing from dev/ or test/', () => {
    const own = sources().filter((path) => path.startsWith('/') && !path.includes('/node_modules/'));
    expect(new Set(own.map((path) => path.split('/')[1]))).toEqual(new Set(['client', 'core', 'gazetteer']));
    expect(own.filter((path) => /[/.]test[/.]/.test(path))).toEqual([]);
  });

  test('imports no library whose native half this platform lacks', () => {
    expect(sources().filter((path) => unlinked.test(path))).toEqual([]);
  });
});

/** Bytecode stores its strings end to end, so the layout ends where its braces balance. */
function layoutIn(bundle: string) {
  const rest = bundle.slice(bundle.indexOf('function(props,environment){'));
  let depth = 0;
  for (const { 0: brace, index } of rest.matchAll(/[{}]/g)) {
    depth += brace === '{' ? 1 : -1;
    if (depth === 0) return rest.slice(0, index + 1);
  }
  throw new Error('The bundle holds no widget layout');
}

test.runIf(compiles)(
  'the iOS layout, as the release compiled it, needs nothing that the widget’s runtime lacks',
  () => {
    loadRuntime();
    const layout = layoutIn(read(readJson('metadata.json').fileMetadata.ios.bundle).toString('latin1'));
    const format = createFormat({ tempUnit: 'C', windUnit: 'kmh', clock: '24h' }, 'en');
    for (const { snapshot } of widgetTimeline(
      { place: WINNIPEG, forecast: makeForecast() },
      format,
      NOW_MS,
    )) {
      for (const family of FAMILIES) {
        const { texts } = render(
          layout,
          { face: snapshot, light: widgetColors(snapshot.category, 'light') },
          family,
        );
        expect(texts.join()).toContain(snapshot.kind === 'reading' ? '−33°' : 'Open the app');
      }
    }
  },
);
