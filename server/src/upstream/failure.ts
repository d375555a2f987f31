import { ApiError, RateLimitError } from '../http/errors';

export const FAILURE_KINDS = [
  'timeout',
  'unreachable',
  'server_error',
  'refused',
  'throttled',
  'malformed',
  'outdated',
  // The provider works, but has nothing for this point.
  'no_data',
  // The rest are ours: no call was made.
  'queue_full',
  'resting',
  'over_budget',
  // The client's address has had its calls for the day.
  'over_share',
] as const;

export type FailureKind = (typeof FAILURE_KINDS)[number];

/** A full queue or a fault may be over by then. */
const PASSES_WITHIN_MS = 5000;

/** Holds none of the provider's words, which may quote coordinates or a key. */
export class UpstreamFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly httpStatus?: number,
    /** How long the provider is not to be called. */
    readonly restMs?: number,
  ) {
    super(kind);
  }
}

/** What the client hears when these failures left nothing to answer with. */
export function explainFailures(failures: readonly UpstreamFailure[]): ApiError {
  const find = (wanted: FailureKind): UpstreamFailure | undefined =>
    failures.find(({ kind }) => kind === wanted);
  const overShare = find('over_share');
  if (overShare) return new RateLimitError('day', overShare.restMs);
  // Only a spent quota, by our count or the provider's, names a rest.
  if (find('queue_full') || failures.some(({ restMs }) => restMs !== undefined)) {
    // The app does not ask again before this, so it is when the first of the providers may answer.
    const waitMs = Math.min(...failures.map(({ restMs = PASSES_WITHIN_MS }) => restMs));
    return new ApiError(503, 'busy', 'The server is busy. Try again later.', waitMs);
  }
  return find('timeout')
    ? new ApiError(504, 'provider_timeout', 'The weather service did not answer in time.')
    : new ApiError(502, 'provider_failed', 'The weather service gave no usable answer.');
}
