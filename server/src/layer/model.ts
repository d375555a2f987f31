import type { Attribution } from '@windchill/core/forecast/schema';

import type { Upstream } from '../upstream/guard';

/** One moment of one run of a model. */
export interface Step {
  runMs: number;
  stepHours: number;
}

/** Temperature at 2 m, and the two components of the wind at 10 m. */
export type Quantity = 'temp' | 'eastward' | 'northward';

export type StepMessages = Record<Quantity, Uint8Array>;

/** A global model that runs every six hours from midnight UTC, and gives GRIB2. */
export interface GridModel extends Upstream {
  attribution: Attribution;
  hasStep(step: Step, signal: AbortSignal): Promise<boolean>;
  fetchStep(step: Step, signal: AbortSignal): Promise<StepMessages>;
}

/** For example `2027011406`. */
export function runName(runMs: number): string {
  return new Date(runMs).toISOString().slice(0, 13).replace(/\D/g, '');
}

export function stepName({ runMs, stepHours }: Step): string {
  return `${runName(runMs)}/${stepHours}`;
}
