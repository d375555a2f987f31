import { RateLimitError } from '../http/errors';
import type { Client } from '../http/rate-limit';

type Share<Result> = (key: string, client: Client, load: () => Promise<Result>) => Promise<Result>;

/** Simultaneous loads of one key share the first one's outcome, unless that is another client's rate limit. */
export function singleFlight<Result>(): Share<Result> {
  const flights = new Map<string, { leader: Client; outcome: Promise<Result> }>();

  return function share(key, client, load): Promise<Result> {
    const flight = flights.get(key);
    if (!flight) {
      const outcome = load().finally(() => flights.delete(key));
      flights.set(key, { leader: client, outcome });
      return outcome;
    }
    return flight.outcome.catch((error: unknown) => {
      if (error instanceof RateLimitError && flight.leader.address !== client.address)
        return share(key, client, load);
      throw error;
    });
  };
}
