import { DAY_MS, formatStamp, HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { type Attribution, FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { FRAME_HOURS, type Layer } from '@windchill/core/layer/schema';
import { MAX_TILE_ZOOM } from '@windchill/core/layer/tile';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import * as v from 'valibot';

import { type GridModel, runName, stepName } from './model';
import { createPainter } from './painter';
import { followRuns, LAST_STEP_HOURS, RUN_EVERY_MS } from './runs';
import { createTileSource } from './tile-source';
import type { Clock } from '../clock';
import { ApiError } from '../http/errors';
import { acceptedEncoding, prepareResponse, sendResponse } from '../http/prepared-response';
import { parseQuery } from '../http/query';
import type { Guarded } from '../upstream/guard';

/** Tiles are kept for good by all who hold them: raise the number whenever they would be drawn otherwise. */
export const TILES_PATH = '/layer/v1';
const FRAME_MS = FRAME_HOURS * HOUR_MS;
const LIST_VALID_MS = 5 * MINUTE_MS;

function whole(description: string): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    // One spelling for each tile, or a CDN would keep many.
    v.regex(/^(?:0|[1-9]\d{0,9})$/, 'must be a whole number'),
    v.transform(Number),
    v.number(),
    v.integer(),
    v.description(description),
  );
}

export const TileAddressSchema = v.object({
  run: whole("The run's date and hour in UTC, such as 2027011406."),
  step: whole('Hours after the start of the run.'),
  z: whole(`Zoom, from 0 to ${MAX_TILE_ZOOM}.`),
  x: whole('Column, from 180°W.'),
  y: whole('Row, from the north.'),
});

function noSuchFrame(): ApiError {
  return new ApiError(404, 'not_found', 'There is no such frame. GET /layer lists them.');
}

/** From the last frame before now, for ten days. */
function describeLayer(runMs: number, nowMs: number, attribution: Attribution): Layer {
  const stamp = (ms: number): string => formatStamp({ ms, offsetMin: 0 });
  const frames = [];
  for (let stepHours = 0; stepHours <= LAST_STEP_HOURS; stepHours += FRAME_HOURS) {
    const ms = runMs + stepHours * HOUR_MS;
    if (ms <= nowMs - FRAME_MS || ms > nowMs + FORECAST_DAYS * DAY_MS) continue;
    frames.push({
      time: stamp(ms),
      tiles: `${TILES_PATH}/${stepName({ runMs, stepHours })}/{z}/{x}/{y}.png`,
    });
  }
  return { asOf: stamp(runMs), attribution, frames };
}

export function addLayerRoutes(
  app: FastifyInstance,
  model: Guarded<GridModel>,
  { now, log }: { now: Clock; log: Logger },
): void {
  const painter = createPainter();
  const runs = followRuns(model, now);
  const tileAt = createTileSource(model, painter, { now, log, onBadRun: runs.passOver });
  app.addHook('onClose', () => painter.close());

  app.get('/layer', async (request, reply) => {
    const layer = describeLayer(await runs.newestMs(), now(), model.service.attribution);
    sendResponse(reply, prepareResponse(layer, acceptedEncoding(request), now() + LIST_VALID_MS), now());
    return reply;
  });

  app.get(`${TILES_PATH}/:run/:step/:z/:x/:y.png`, async (request, reply) => {
    const { run, step: stepHours, ...tile } = parseQuery(TileAddressSchema, request.params);
    if (tile.z > MAX_TILE_ZOOM || Math.max(tile.x, tile.y) >= 2 ** tile.z) {
      throw new ApiError(404, 'not_found', `There is no such tile. Zoom runs from 0 to ${MAX_TILE_ZOOM}.`);
    }
    if (stepHours % FRAME_HOURS !== 0 || stepHours > LAST_STEP_HOURS) throw noSuchFrame();
    // A client may still hold the list of the run before, or have the next one's from another server.
    const newestMs = await runs.newestMs();
    const runMs = [-1, 0, 1]
      .map((away) => newestMs + away * RUN_EVERY_MS)
      .find((ms) => ms <= now() && runName(ms) === String(run));
    if (runMs === undefined) throw noSuchFrame();
    const png = await tileAt({ runMs, stepHours }, tile);
    return reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable').send(png);
  });
}
