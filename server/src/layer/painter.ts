import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Tile } from '@windchill/core/layer/tile';
import { bulkhead } from 'cockatiel';

import type { PackedGrid } from './grid';
import type { Step, StepMessages } from './model';
import type { Job, DecodedStep } from './painter-thread';

export interface Painter {
  read(step: Step, messages: StepMessages): Promise<DecodedStep>;
  draw(step: Step, packed: PackedGrid, tile: Tile): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** It lies beside this module, both in the source and in the build. */
const SCRIPT = new URL(`painter-thread${extname(import.meta.url)}`, import.meta.url);

/** Gives one job at a time to a thread, which starts with the first job, and again after a fault. */
export function createPainter(): Painter {
  const line = bulkhead(1, Infinity);
  let thread: Worker | undefined;
  let closed = false;

  function start(): Worker {
    const limits = { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 64 };
    return new Worker(SCRIPT, { resourceLimits: limits }).on('error', () => (thread = undefined));
  }

  function ask<Result>(job: Job): Promise<Result> {
    return line.execute(async () => {
      if (closed) throw new Error('The server has stopped.');
      thread ??= start();
      thread.postMessage(job);
      const [result] = await once(thread, 'message');
      return result;
    });
  }

  return {
    read: (step, messages) => ask({ kind: 'read', step, messages }),
    draw: (step, packed, tile) => ask({ kind: 'draw', step, packed, tile }),
    async close() {
      closed = true;
      await line.execute(() => thread?.terminate());
    },
  };
}
