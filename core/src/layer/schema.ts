import * as v from 'valibot';

import { AttributionSchema, StampSchema } from '../forecast/schema';

const FrameSchema = v.object({
  time: StampSchema,
  /** A path on the same server, so that an answer cannot send the app to another. */
  tiles: v.pipe(v.string(), v.regex(/^(?:\/[\w-]+)+\/\{z\}\/\{x\}\/\{y\}\.png$/)),
});

/** The answer of `GET /layer`. `asOf` is the start of the model's run. */
export const LayerSchema = v.object({
  asOf: StampSchema,
  attribution: AttributionSchema,
  frames: v.array(FrameSchema),
});

export type Frame = v.InferOutput<typeof FrameSchema>;
export type Layer = v.InferOutput<typeof LayerSchema>;

export const FRAME_HOURS = 3;
