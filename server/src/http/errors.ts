import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import * as v from 'valibot';

import { COMMON_HEADERS } from './security-headers';

const CodeSchema = v.picklist([
  'bad_request',
  'not_found',
  'rate_limited',
  'provider_failed',
  'provider_timeout',
  'busy',
  'internal',
]);

export const ErrorSchema = v.object({ error: v.object({ code: CodeSchema, message: v.string() }) });

/** An error whose message is written for the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: v.InferOutput<typeof CodeSchema>,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  return statusCode < 500
    ? new ApiError(statusCode, 'bad_request', `${STATUS_CODES[statusCode]}.`)
    : new ApiError(500, 'internal', 'The server failed.');
}

export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const { status, code, message, retryAfterS } = toApiError(error);
    if (code === 'internal') log.error({ fault: error, route: request.routeOptions.url }, 'A request failed');
    if (retryAfterS) reply.header('retry-after', retryAfterS);
    // A URL that the router cannot read arrives here without passing any hook.
    reply.headers({ ...COMMON_HEADERS, 'cache-control': 'no-store' });
    reply.code(status).send({ error: { code, message } });
  };
}
