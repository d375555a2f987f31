import { DAY_MS } from '@windchill/core/forecast/local-time';
import {
  BrokenCircuitError,
  bulkhead,
  BulkheadRejectedError,
  circuitBreaker,
  CircuitState,
  ConstantBackoff,
  handleType,
  handleWhen,
  retry,
  TaskCancelledError,
  timeout,
  TimeoutStrategy,
} from 'cockatiel';
import type { Logger } from 'pino';
import * as v from 'valibot';

import { FAILURE_KINDS, type FailureKind, UpstreamFailure } from './failure';
import type { Quota } from '../budget/quota';

/** An outside service. */
export interface Upstream {
  name: string;
  limits: { inFlight: number; queued: number; deadlineMs?: number; retries?: number };
  quota?: () => Quota | undefined;
}

export const UpstreamHealthSchema = v.object({
  name: v.string(),
  state: v.picklist(['ready', 'failing', 'resting']),
  calls: v.number(),
  failures: v.number(),
  turnedAway: v.number(),
  inFlight: v.number(),
  queued: v.number(),
  lastFailure: v.optional(v.picklist(FAILURE_KINDS)),
});

type Call<Result> = (signal: AbortSignal) => Promise<Result>;

interface CallOptions {
  /** What is asked about, such as a place. However often one subject fails, it counts once towards a rest. */
  subject?: string;
  /** Gives way to all other calls. */
  background?: boolean;
}

export interface Guarded<Service extends Upstream> {
  service: Service;
  run: <Result>(call: Call<Result>, options?: CallOptions) => Promise<Result | UpstreamFailure>;
  health: () => v.InferOutput<typeof UpstreamHealthSchema>;
}

/** Two providers in turn, and Redis, fit within the 8 s in which every request is answered. */
const DEADLINE_MS = 3500;
/** A call that starts with less time left would time out through our delay. */
const SHORTEST_CALL_MS = 1000;
const DELAYED_FROM_MS = 1000;
const RETRY_AFTER_MS = 150;
const FAILED_SUBJECTS_BEFORE_REST = 5;
const REST_MS = 15_000;
const UNAFFORDABLE: FailureKind[] = ['over_budget', 'over_share'];
const TURNED_AWAY: FailureKind[] = ['queue_full', 'resting', ...UNAFFORDABLE];

const mayPass = handleType(UpstreamFailure, ({ kind }) => kind === 'unreachable' || kind === 'server_error');

function toFailure(error: unknown): UpstreamFailure {
  if (error instanceof UpstreamFailure) return error;
  // Not isTaskCancelledError: in cockatiel 3.2.1 it tests for a bulkhead's rejection.
  if (error instanceof TaskCancelledError) return new UpstreamFailure('timeout');
  return new UpstreamFailure(error instanceof BrokenCircuitError ? 'resting' : 'malformed');
}

function isProviderFault(error: unknown): boolean {
  const { kind } = toFailure(error);
  return kind !== 'no_data' && !TURNED_AWAY.includes(kind);
}

/** No call can then start. */
export function allResting(services: readonly Guarded<Upstream>[]): boolean {
  return services.every(({ health }) => health().state === 'resting');
}

/** A call that lost much of its time in our queue is not the provider's fault if it runs out. */
function timeoutAsQueueFull<Result>(call: Call<Result>): Call<Result> {
  return (signal) =>
    call(signal).catch((error: unknown) => {
      throw signal.aborted ? new UpstreamFailure('queue_full') : error;
    });
}

/** Gives a service a deadline, a bounded queue, a retry, and a rest when it fails or is out of quota. */
export function guard<Service extends Upstream>(service: Service, log: Logger): Guarded<Service> {
  const { name, limits } = service;
  const counts = { calls: 0, failures: 0, turnedAway: 0 };
  let lastFailure: FailureKind | undefined;

  const { deadlineMs = DEADLINE_MS, retries = 1 } = limits;
  const again = retry(mayPass, { maxAttempts: retries, backoff: new ConstantBackoff(RETRY_AFTER_MS) });
  const deadline = timeout(deadlineMs, { strategy: TimeoutStrategy.Aggressive, abortOnReturn: false });
  const queue = bulkhead(limits.inFlight, limits.queued);
  // Background calls wait apart and take at most half the slots, so that no person queues behind them.
  const backgroundQueue = bulkhead(Math.ceil(limits.inFlight / 2), limits.queued);
  const failedSubjects = new Set<string | symbol>();
  const breaker = circuitBreaker(handleWhen(isProviderFault), {
    breaker: {
      state: undefined,
      success: () => failedSubjects.clear(),
      failure: () => failedSubjects.size >= FAILED_SUBJECTS_BEFORE_REST,
    },
    halfOpenAfter: REST_MS,
  });
  let restBeganMs = 0;
  let throttledUntilMs = 0;
  breaker.onBreak(() => {
    restBeganMs = Date.now();
    failedSubjects.clear();
    log.warn({ provider: name }, 'Resting a provider');
  });
  breaker.onReset(() => log.info({ provider: name }, 'Calling a provider again'));

  /** A breaker stays open after its rest until the next call, which for a second provider may be days away. */
  function isResting(): boolean {
    if (breaker.state === CircuitState.Open) return Date.now() - restBeganMs < REST_MS;
    return breaker.state === CircuitState.Isolated;
  }

  function noteFailure(error: unknown): void {
    const { kind, httpStatus, restMs } = toFailure(error);
    counts.failures += 1;
    lastFailure = kind;
    const fault = error instanceof UpstreamFailure ? undefined : error;
    log.warn({ provider: name, kind, httpStatus, fault }, 'A provider call failed');
    if (restMs) restAsAsked(Math.min(restMs, DAY_MS));
  }

  function restAsAsked(restMs: number): void {
    throttledUntilMs = Math.max(throttledUntilMs, Date.now() + restMs);
    setTimeout(breaker.isolate().dispose, restMs).unref();
  }

  /** Whoever is turned away during a rest that the provider asked for learns how long it lasts. */
  function withRestLeft(failure: UpstreamFailure): UpstreamFailure {
    const leftMs = throttledUntilMs - Date.now();
    return failure.kind === 'resting' && leftMs > 0
      ? new UpstreamFailure('resting', undefined, leftMs)
      : failure;
  }

  async function attempt<Result>(
    call: Call<Result>,
    subject: string | symbol,
    signal: AbortSignal,
  ): Promise<Result> {
    counts.calls += 1;
    try {
      const result = await call(signal);
      lastFailure = undefined;
      return result;
    } catch (error) {
      if (UNAFFORDABLE.includes(toFailure(error).kind)) counts.calls -= 1;
      if (isProviderFault(error)) {
        failedSubjects.add(subject);
        noteFailure(error);
      }
      throw error;
    }
  }

  async function run<Result>(
    call: Call<Result>,
    options: CallOptions = {},
  ): Promise<Result | UpstreamFailure> {
    const subject = options.subject ?? Symbol();
    const queuedAtMs = performance.now();
    let startedPromptly = false;

    function enqueue(signal: AbortSignal): Promise<Result> {
      // A bulkhead gets no signal: it stops draining its queue when it meets an aborted entry.
      return queue.execute(() => {
        const waitedMs = performance.now() - queuedAtMs;
        if (waitedMs > deadlineMs - SHORTEST_CALL_MS) throw new UpstreamFailure('queue_full');
        startedPromptly = waitedMs <= DELAYED_FROM_MS;
        const judged = startedPromptly ? call : timeoutAsQueueFull(call);
        return breaker.execute(() => again.execute(() => attempt(judged, subject, signal), signal));
      });
    }

    try {
      return await deadline.execute(({ signal }) =>
        options.background ? backgroundQueue.execute(() => enqueue(signal)) : enqueue(signal),
      );
    } catch (error) {
      const crowdedOut =
        error instanceof BulkheadRejectedError || (error instanceof TaskCancelledError && !startedPromptly);
      const failure = crowdedOut ? new UpstreamFailure('queue_full') : withRestLeft(toFailure(error));
      if (TURNED_AWAY.includes(failure.kind)) counts.turnedAway += 1;
      return failure;
    }
  }

  return {
    service,
    run,
    health: () => ({
      name,
      state: isResting() ? 'resting' : lastFailure ? 'failing' : 'ready',
      ...counts,
      inFlight: limits.inFlight - queue.executionSlots,
      queued: 2 * limits.queued - queue.queueSlots - backgroundQueue.queueSlots,
      lastFailure,
    }),
  };
}
