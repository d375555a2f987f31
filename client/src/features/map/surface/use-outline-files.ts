import { useAssets } from 'expo-asset';

import type { Outline } from './outline';
import bordersFile from '../../../../generated/borders.geojson';
import landFile from '../../../../generated/land.geojson';
import townsFile from '../../../../generated/towns.geojson';

/** The outline's addresses on a phone, so that MapLibre reads the data itself. None until they are unpacked. */
export function useOutlineFiles(): Outline<string> | undefined {
  const [assets] = useAssets([landFile, bordersFile, townsFile]);
  const [land, borders, towns] = assets?.map(({ localUri }) => localUri) ?? [];
  return land && borders && towns ? { land, borders, towns } : undefined;
}
