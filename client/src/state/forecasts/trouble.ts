import { BusyError } from '../../ports';

/** A request failed while the device had no connection. With one, it is the service that is out of reach. */
export class OfflineError extends Error {}

/** Why what is shown may not be the latest. */
export type Trouble = 'offline' | 'busy' | 'failed';

export function troubleOf(
  { data, error }: { data: unknown; error: Error | null },
  online: boolean,
): Trouble | null {
  if (error instanceof OfflineError || (!online && data !== undefined)) return 'offline';
  return error && (error instanceof BusyError ? 'busy' : 'failed');
}
