import { DEFAULT_TILES_URL } from '@windchill/core/places/tiles';
import { Platform } from 'react-native';

type MapSource =
  { kind: 'apple' } | { kind: 'outline' } | { kind: 'tiles'; host: string; openFreeMap: boolean };

/** Whose map this build draws, and so who is asked for it. */
export function mapSource(): MapSource {
  const url = process.env.EXPO_PUBLIC_TILES_URL ?? DEFAULT_TILES_URL;
  if (Platform.OS === 'ios') return { kind: 'apple' };
  if (url === '') return { kind: 'outline' };
  return { kind: 'tiles', host: new URL(url).host, openFreeMap: url.startsWith(DEFAULT_TILES_URL) };
}
