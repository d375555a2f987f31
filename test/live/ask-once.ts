import { readConfig } from '@windchill/server/config';
import { UpstreamFailure } from '@windchill/server/upstream/failure';
import { userAgentFor } from '@windchill/server/upstream/request';
import { beforeAll } from 'vitest';

/** The server's own settings, so that the calls go where the server's would. */
export const config = readConfig(process.env);
export const userAgent = userAgentFor(config.CONTACT);

/** Makes one call before the tests around it, and gives them its result. If it fails, they are skipped. */
export function askOnce<Result>(call: (signal: AbortSignal) => Promise<Result>): () => Result {
  let result: Result;
  beforeAll(async () => {
    result = await call(AbortSignal.timeout(60_000)).catch((error: unknown) => {
      if (!(error instanceof UpstreamFailure)) throw error;
      throw new Error(`No usable answer: ${error.kind}, HTTP status ${error.httpStatus ?? 'unknown'}`);
    });
  });
  return () => result;
}
