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

export type DecodedStep = PackedGrid | { refusal: string };

/** 4 MB each. */
const unpacked = new LRUCache<string, Grid>({ max: 3 });

/** A new grid takes the memory of the one that it displaces, which the garbage collector would be slow to free. */
function hold(step: Step, make: (room?: ArrayBufferLike) => Grid): Grid {
  const grid = make(unpacked.size === unpacked.max ? unpacked.pop()?.temps.buffer : undefined);
  unpacked.set(stepName(step), grid);
  return grid;
}

function draw(step: Step, packed: PackedGrid, tile: Tile): Uint8Array {
  return drawTile(unpacked.get(stepName(step)) ?? hold(step, (room) => unpackGrid(packed, room)), tile);
}

function read(step: Step, messages: StepMessages): DecodedStep {
  try {
    const packed = packGrid(hold(step, (room) => readGrid(messages, step, room)));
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
    job.kind === 'read' ? read(job.step, job.messages) : draw(job.step, job.packed, job.tile),
  );
});
