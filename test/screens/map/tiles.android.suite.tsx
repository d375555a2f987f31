import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { Asset } from 'expo-asset';
import type { StyleSpecification } from 'maplibre-gl';

import { openMap } from './helpers';
import { nativeMaps } from '../../stand-ins/native-maps';
import { pass } from '../app';
import { emit } from '../map-surface';

describe('tiles', () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  const mapStyle = () => JSON.parse(screen.getByTestId('map').props.mapStyle);
  const sources = () => Object.keys(mapStyle().sources);
  const shownLayers = () =>
    (mapStyle() as StyleSpecification).layers
      .filter(({ layout }) => layout?.visibility !== 'none')
      .map(({ id }) => id);
  function outlineShown() {
    const drawn = shownLayers().includes('coasts');
    expect(screen.queryByRole('link', { name: 'Natural Earth' }) !== null).toBe(drawn);
    return drawn;
  }
  const files = ['land', 'borders', 'towns'].map((name) => ({ localUri: `file:///${name}` }) as Asset);
  jest.spyOn(Asset, 'loadAsync').mockResolvedValue(files);
  const style = { version: 8, sources: { planet: { type: 'vector' } }, layers: [] };

  beforeEach(() => fetch.mockResolvedValue({ json: async () => style } as Response));
  afterEach(() => (process.env.EXPO_PUBLIC_TILES_URL = ''));

  test('switched off, they are never asked for, and the outline is the map', async () => {
    await openMap();
    expect(sources()).toEqual(['land', 'borders', 'towns']);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('the outline is read from files, and the layer lies over the ground and under lines and names', async () => {
    await openMap();
    expect(mapStyle().sources.land.data).toBe('file:///land');
    expect(shownLayers()).toEqual(['sea', 'land', 'coasts', 'borders', 'town-dots', 'town-names']);
    const ids = mapStyle().layers.map(({ id }: { id: string }) => id);
    const { beforeId } = screen.UNSAFE_getAllByProps({ type: 'raster' })[0].props;
    expect(ids.indexOf(beforeId)).toBeGreaterThan(ids.indexOf('land'));
    expect(ids.indexOf(beforeId)).toBeLessThan(ids.indexOf('coasts'));
  });

  test("a tile of the layer that only the map's own request lost is said too", async () => {
    await openMap();
    const { id } = screen.UNSAFE_getAllByProps({ type: 'raster' })[0].props;
    const log = nativeMaps.MLRNLogModule.onLog.mock.lastCall?.[0];
    act(() => log?.({ level: 'error', message: `Failed to load tile 4/3/5=>4 for source ${id}: 503` }));
    expect(screen.getByText(/^Some colours are missing/)).toBeVisible();
  });

  test('hide the outline only while they arrive, and are asked for again after a failure', async () => {
    process.env.EXPO_PUBLIC_TILES_URL = 'https://tiles.test';
    await openMap();
    expect(fetch).toHaveBeenCalledWith('https://tiles.test/styles/positron', expect.anything());
    expect(outlineShown()).toBe(true);
    await emit('didFinishRenderingFrameFully');
    expect(outlineShown()).toBe(false);
    await emit('didFinishRenderingFrame');
    await pass(3_000);
    expect(outlineShown()).toBe(true);

    const failed = sources().at(-1);
    const log = nativeMaps.MLRNLogModule.onLog.mock.lastCall?.[0];
    act(() => log?.({ level: 'error', message: `Failed to load tile 4/3/5=>4 for source ${failed}: 503` }));
    await emit('didFinishRenderingFrameFully');
    expect(outlineShown()).toBe(true);
    await pass(MINUTE_MS);
    expect(sources()).not.toContain(failed);
    await emit('didFinishRenderingFrameFully');
    expect(outlineShown()).toBe(false);
  });
});
