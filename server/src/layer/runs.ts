import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '@windchill/core/forecast/local-time';
import { FORECAST_DAYS } from '@windchill/core/forecast/schema';

import type { GridModel } from './model';
import type { Clock } from '../clock';
import { explainFailures, UpstreamFailure } from '../upstream/failure';
import type { Guarded } from '../upstream/guard';

export const RUN_EVERY_MS = 6 * HOUR_MS;
/** A day to spare, so that an ageing run still reaches ten days ahead. Steps appear in order. */
export const LAST_STEP_HOURS = (FORECAST_DAYS + 1) * 24;

/** A run's first steps appear about 3 h 40 after its start. */
const UNPUBLISHED_MS = 3 * HOUR_MS;
const OLDEST_RUN_MS = 48 * HOUR_MS;
const LOOK_AGAIN_MS = { found: 10 * MINUTE_MS, none: 15_000 };
const WAIT_FOR_NEWER_MS = 3000;
const PASS_OVER_MS = HOUR_MS;

interface Runs {
  /** When the newest sound run began. While the model is down, the last one found stays. */
  newestMs(): Promise<number>;
  /** Puts the run before in the place of one that has a missing or damaged step, for a while. */
  passOver(runMs: number): Promise<void>;
}

export function followRuns(model: Guarded<GridModel>, now: Clock): Runs {
  let heldMs = -Infinity;
  let passed = { runMs: NaN, untilMs: -Infinity };
  let failure = new UpstreamFailure('no_data');
  let lookAgainAtMs = -Infinity;
  let looking: Promise<void> | undefined;
  const holdsRun = (): boolean => now() - heldMs <= OLDEST_RUN_MS;
  const isPassedOver = (): boolean => passed.runMs === heldMs && now() < passed.untilMs;

  function isComplete(runMs: number): Promise<boolean | UpstreamFailure> {
    return model.run((signal) => model.service.hasStep({ runMs, stepHours: LAST_STEP_HOURS }, signal));
  }

  async function look(): Promise<void> {
    const dueMs = Math.floor((now() - UNPUBLISHED_MS) / RUN_EVERY_MS) * RUN_EVERY_MS;
    for (let runMs = dueMs; runMs > heldMs && now() - runMs <= OLDEST_RUN_MS; runMs -= RUN_EVERY_MS) {
      const complete = await isComplete(runMs);
      if (complete === true) heldMs = runMs;
      if (complete instanceof UpstreamFailure) {
        failure = complete;
        if (failure.kind !== 'server_error') return;
      }
    }
  }

  async function newestMs(): Promise<number> {
    if (now() >= lookAgainAtMs) {
      looking ??= look().finally(() => {
        lookAgainAtMs = now() + LOOK_AGAIN_MS[holdsRun() ? 'found' : 'none'];
        looking = undefined;
      });
      await Promise.race([looking, ...(holdsRun() ? [sleep(WAIT_FOR_NEWER_MS, null, { ref: false })] : [])]);
    }
    if (!holdsRun()) throw explainFailures([failure]);
    return isPassedOver() ? heldMs - RUN_EVERY_MS : heldMs;
  }

  async function passOver(runMs: number): Promise<void> {
    if (runMs !== heldMs || isPassedOver()) return;
    const beforeMs = runMs - RUN_EVERY_MS;
    if ((await isComplete(beforeMs)) === true)
      passed = { runMs, untilMs: Math.min(now() + PASS_OVER_MS, beforeMs + OLDEST_RUN_MS) };
  }

  return { newestMs, passOver };
}
