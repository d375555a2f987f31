import type { Gazetteer, Query } from '@windchill/gazetteer/gazetteer';

import type { PlaceSearch, ProgressListener } from '../ports';

export interface GazetteerFiles {
  openWhole(onProgress: ProgressListener): Promise<Query>;
  /** Only where the whole file has to be downloaded. */
  largeTowns?: { prefetch(): Promise<unknown>; open(): Promise<Query> };
}

/** Shares one attempt among its callers, and makes another after a failure. */
export function sharedAttempt<Value>(attempt: () => Promise<Value>): () => Promise<Value> {
  let current: Promise<Value> | undefined;
  return () =>
    (current ??= attempt().catch((error: unknown) => {
      current = undefined;
      throw error;
    }));
}

const loadCode = sharedAttempt(() => import('@windchill/gazetteer/gazetteer'));

async function gazetteerOf(opening: Promise<Query>): Promise<Gazetteer> {
  const [{ createGazetteer }, query] = await Promise.all([loadCode(), opening]);
  return createGazetteer(query);
}

export function createPlaceSearch({ openWhole, largeTowns }: GazetteerFiles): PlaceSearch {
  let listener: ProgressListener | undefined;
  let progress: number | undefined;
  const whole = sharedAttempt(() =>
    gazetteerOf(
      openWhole((fraction) => {
        progress = fraction;
        listener?.(fraction);
      }),
    ).finally(() => (progress = undefined)),
  );
  const large = largeTowns ? sharedAttempt(() => gazetteerOf(largeTowns.open())) : whole;

  return {
    async prefetch() {
      if (largeTowns) await Promise.allSettled([loadCode(), largeTowns.prefetch()]);
    },
    async prepare(onProgress) {
      listener = onProgress ?? listener;
      if (progress !== undefined) onProgress?.(progress);
      await whole();
    },
    search: async (...asked) => (await whole()).search(...asked),
    searchLargeTowns: async (...asked) => (await large()).search(...asked),
    nearest: async (...asked) => (await whole()).nearest(...asked),
  };
}
