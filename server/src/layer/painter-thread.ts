// Decoding a step takes a quarter of a second, so all such work is done here, off the thread that answers.
import { parentPort } from 'node:worker_threads';

import type { Tile } from '@windchill/core/layer/tile';
import { LRUCache } from 'lru-cache';

import { drawTile } from './draw-tile';
import { GribRefusal } from './grib/refusal';
import { type Grid, type PackedGrid, packGrid, readGrid, unpackGrid } from './grid';
import { type Step, type StepMessages, stepName } from './model';

export type Job =
  | { kind: 'read'; step: Step; messages: StepMessages }
  | { kind: 'draw'; step: Step; packed: PackedGrid; tile: Tile };

export type Reading = PackedGrid | { refusal: string };

/** 4 MB each. */
const unpacked = new LRUCache<string, Grid, PackedGrid>({
  max: 3,
  memoMethod: (_name, _old, { context }) => unpackGrid(context),
});

function read(step: Step, messages: StepMessages): Reading {
  try {
    const packed = packGrid(readGrid(messages, step));
    // Shared, so that sending it back with each tile copies nothing.
    const bytes = new Uint8Array(new SharedArrayBuffer(packed.bytes.length));
    bytes.set(packed.bytes);
    return { ...packed, bytes };
  } catch (error) {
    if (error instanceof GribRefusal) return { refusal: error.message };
    throw error;
  }
}

parentPort?.on('message', (job: Job) => {
  parentPort?.postMessage(
    job.kind === 'read'
      ? read(job.step, job.messages)
      : drawTile(unpacked.memo(stepName(job.step), { context: job.packed }), job.tile),
  );
});
