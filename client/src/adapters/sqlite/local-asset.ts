import type { ProgressListener } from '../../ports';

/** On a phone an asset is part of the installed app, so there is nothing to download. */
export function withLocalAsset(
  asset: number,
  _onProgress: ProgressListener,
  read: (asset: number) => Promise<void>,
): Promise<void> {
  return read(asset);
}
