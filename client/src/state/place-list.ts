import { createStore, type StoreApi } from 'zustand';

import { createLoader, type Loader } from './loader';
import { NotLoadedError, OutdatedError, type Ports } from '../ports';

export interface ListDownload {
  /** Unknown where the list is on the device, and only has to be opened. */
  percent?: number;
  /** Given where the server's list needs a newer app. */
  update?: OutdatedError['update'];
  /** SQLite's code did not arrive, which only opening the storage again can mend. */
  lacksCode?: boolean;
}

/** The whole gazetteer, which a browser has to download once. */
export interface PlaceList extends Loader<void> {
  download: StoreApi<ListDownload>;
}

export function createPlaceList({ places }: Ports): PlaceList {
  const download = createStore<ListDownload>(() => ({}));
  async function prepare(): Promise<void> {
    try {
      await places.prepare((fraction) => download.setState({ percent: Math.floor(fraction * 100) }));
    } catch (error) {
      download.setState({
        update: error instanceof OutdatedError ? error.update : undefined,
        lacksCode: error instanceof NotLoadedError,
      });
      throw error;
    }
  }
  return { ...createLoader(prepare), download };
}
