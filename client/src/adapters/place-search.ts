import { createGazetteer, type Query } from '@windchill/gazetteer/gazetteer';

import type { PlaceSearch, ProgressListener } from '../ports';

type Gazetteer = ReturnType<typeof createGazetteer>;

export function createPlaceSearch(open: (onProgress: ProgressListener) => Promise<Query>): PlaceSearch {
  let opening: Promise<Gazetteer> | undefined;
  let listener: ProgressListener | undefined;

  function ready(): Promise<Gazetteer> {
    opening ??= open((fraction) => listener?.(fraction)).then(createGazetteer, (error: unknown) => {
      opening = undefined;
      throw error;
    });
    return opening;
  }

  return {
    async prepare(onProgress) {
      listener = onProgress ?? listener;
      await ready();
    },
    search: async (text, language) => (await ready()).search(text, language),
    nearest: async (point, language) => (await ready()).nearest(point, language),
  };
}
