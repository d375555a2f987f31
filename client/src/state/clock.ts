import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Ports } from '../ports';
import type { UserStore } from './user/user-store';

const WRONG_PAST_MS = 5 * MINUTE_MS;
/** Two measurements this close are of the same error. */
const JITTER_MS = MINUTE_MS;
const STORED_AS = 'clockCorrection';

const CorrectionSchema = v.object({
  /** How far the device's clock is ahead of the backend's. */
  errorMs: v.number(),
  /** A true time that has passed. */
  seenMs: v.number(),
});

/** The backend's time wins over the device's: a fast clock would show a mild hour as now, and hide a warning. */
export interface Clock {
  now(): number;
  /** How far the device's clock is ahead, or zero if it is within five minutes. */
  errorMs(): number;
  /** Whether a response has shown that since the app started. */
  isConfirmed(): boolean;
  /** For what the system schedules by its own clock. */
  toDeviceMs(ms: number): number;
  /** Reads the stored correction. Never rejects. */
  load(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** Changes only when the device's clock is set, or the device sleeps. */
function clockSettingMs(): number {
  return Date.now() - performance.now();
}

export function createClock({ storage, device, serverClock }: Ports, user: UserStore): Clock {
  const state = createStore(() => ({ errorMs: 0, seenMs: 0, settingMs: 0, measured: false }));
  let loading: Promise<void> | undefined;
  let storedErrorMs = 0;

  /** Offline, a clock that was put right shows as time running backwards, or as a jump by just its error. */
  function errorMs(): number {
    const known = state.getState();
    const ranBackwards = Date.now() - known.errorMs < known.seenMs - JITTER_MS;
    const jumpedBack = Math.abs(known.settingMs - clockSettingMs() - known.errorMs) < JITTER_MS;
    return ranBackwards || jumpedBack ? 0 : known.errorMs;
  }

  async function read(): Promise<void> {
    const stored = await storage.deviceState.get(STORED_AS).catch(() => undefined);
    if (!v.is(CorrectionSchema, stored)) return;
    storedErrorMs = stored.errorMs;
    if (!state.getState().measured) state.setState({ ...stored, settingMs: clockSettingMs() });
  }

  async function load(): Promise<void> {
    if ((await user.load()).status === 'ready') await (loading ??= read());
  }

  async function correct(byMs: number): Promise<void> {
    const correction = { errorMs: byMs, seenMs: Date.now() - byMs };
    state.setState({ ...correction, settingMs: clockSettingMs() });
    await load();
    if (user.current().status !== 'ready' || (byMs === 0 && storedErrorMs === 0)) return;
    storedErrorMs = byMs;
    await storage.deviceState.set(STORED_AS, byMs ? correction : null).catch(user.reportWriteFailure);
  }

  serverClock.watchTime((serverMs) => {
    state.setState({ measured: true });
    const aheadMs = Date.now() - serverMs;
    if (Math.abs(aheadMs) <= WRONG_PAST_MS) void correct(0);
    else void correct(Math.abs(aheadMs - errorMs()) < JITTER_MS ? errorMs() : aheadMs);
  });
  // People leave the app to set their clock.
  device.watchForeground(() => state.getState().errorMs !== 0 && void correct(errorMs()));

  return {
    now: () => Date.now() - errorMs(),
    errorMs,
    isConfirmed: () => state.getState().measured,
    toDeviceMs: (ms) => ms + errorMs(),
    load,
    subscribe: (listener) =>
      state.subscribe((next, last) => {
        if (next.errorMs !== last.errorMs || (next.errorMs !== 0 && next.measured !== last.measured))
          listener();
      }),
  };
}
