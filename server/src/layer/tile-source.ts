import type { Tile } from '@windchill/core/layer/tile';
import { bulkhead, BulkheadRejectedError } from 'cockatiel';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';

import type { PackedGrid } from './grid';
import { type GridModel, type Step, stepName } from './model';
import type { Painter } from './painter';
import type { Clock } from '../clock';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import type { Guarded } from '../upstream/guard';

/** Room for every frame of a run. */
const STEPS_BYTES = 72_000_000;
const TILES_BYTES = 4_000_000;
/** What an entry costs beside its bytes. */
const ENTRY_BYTES = 500;
/** Two seconds of drawing. */
const TILES_WAITING = 512;
/** So that the tiles of one screen do not each download a bad step again. */
const KEEP_FAILURE_MS = 10_000;

type Remember<Value> = (key: string, make: () => Promise<Value>) => Promise<Value>;

/** Makes each value once for all who ask, and keeps the latest that fit. */
function remembering<Value extends object>(
  bytes: number,
  bytesOf: (value: Value) => number,
): Remember<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    maxSize: bytes,
    sizeCalculation: (value) => bytesOf(value) + ENTRY_BYTES,
    fetchMethod: (_key, _old, { context: make }) => make(),
    ignoreFetchAbort: true,
  });
  return (key, make) => cache.forceFetch(key, { context: make });
}

/** Gives tiles as PNG. A step is downloaded when its first tile is asked for. */
export function createTileSource(
  model: Guarded<GridModel>,
  painter: Painter,
  { now, log, onBadRun }: { now: Clock; log: Logger; onBadRun: (runMs: number) => Promise<void> },
): (step: Step, tile: Tile) => Promise<Uint8Array> {
  const steps = remembering<PackedGrid>(STEPS_BYTES, ({ bytes }) => bytes.length);
  const tiles = remembering<Uint8Array>(TILES_BYTES, (png) => png.buffer.byteLength);
  const failures = new LRUCache<string, { failure: UpstreamFailure; untilMs: number }>({ max: 300 });
  const waiting = bulkhead(TILES_WAITING, 0);

  async function download(step: Step): Promise<PackedGrid> {
    const name = stepName(step);
    const failed = failures.get(name);
    if (failed && now() < failed.untilMs) throw failed.failure;

    const result = await model.run(
      async (signal) => {
        const reading = await painter.read(step, await model.service.fetchStep(step, signal));
        if (!('refusal' in reading)) return reading;
        log.warn({ provider: model.service.name, step: name, ...reading }, 'A grid was refused');
        throw new UpstreamFailure('malformed');
      },
      { subject: name },
    );
    if (!(result instanceof UpstreamFailure)) return result;
    if (result.kind !== 'queue_full')
      failures.set(name, { failure: result, untilMs: now() + KEEP_FAILURE_MS });
    if (result.kind === 'malformed' || result.kind === 'no_data') await onBadRun(step.runMs);
    throw result;
  }

  async function draw(step: Step, tile: Tile): Promise<Uint8Array> {
    return painter.draw(step, await steps(stepName(step), () => download(step)), tile);
  }

  return (step, tile) =>
    tiles([stepName(step), tile.z, tile.x, tile.y].join('/'), () =>
      waiting.execute(() => draw(step, tile)),
    ).catch((error: unknown) => {
      const failure = error instanceof BulkheadRejectedError ? new UpstreamFailure('queue_full') : error;
      throw failure instanceof UpstreamFailure ? explainFailures([failure]) : failure;
    });
}
