import { Platform } from 'react-native';

const OPEN_FREE_MAP_HOST = 'tiles.openfreemap.org';

type MapSource =
  { kind: 'apple' } | { kind: 'outline' } | { kind: 'tiles'; host: string; openFreeMap: boolean };

/** Whose map this build draws, and so who is asked for it. */
export function mapSource(): MapSource {
  const url = process.env.EXPO_PUBLIC_TILES_URL;
  if (Platform.OS === 'ios') return { kind: 'apple' };
  if (url === '') return { kind: 'outline' };
  const host = url === undefined ? OPEN_FREE_MAP_HOST : new URL(url).host;
  return { kind: 'tiles', host, openFreeMap: host === OPEN_FREE_MAP_HOST };
}
