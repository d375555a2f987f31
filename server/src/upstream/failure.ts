import { ApiError } from '../http/errors';

export const FAILURE_KINDS = [
  'timeout',
  'unreachable',
  'server_error',
  'refused',
  'throttled',
  'malformed',
  // The provider works, but has nothing for this point.
  'no_data',
  // The last two are ours: no call was made.
  'queue_full',
  'resting',
] as const;

export type FailureKind = (typeof FAILURE_KINDS)[number];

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
  if (failures.some(({ kind }) => kind === 'queue_full')) {
    return new ApiError(503, 'busy', 'The server is busy. Try again shortly.', 5);
  }
  return failures.some(({ kind }) => kind === 'timeout')
    ? new ApiError(504, 'provider_timeout', 'The weather service did not answer in time.')
    : new ApiError(502, 'provider_failed', 'The weather service gave no usable answer.');
}
