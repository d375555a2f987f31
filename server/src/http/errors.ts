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
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(period: 'minute' | 'day', retryAfterMs = 0) {
    super(429, 'rate_limited', `Too many new places from this address in one ${period}.`, retryAfterMs);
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
    const { status, code, message, retryAfterMs } = toApiError(error);
    if (code === 'internal') log.error({ fault: error, route: request.routeOptions.url }, 'A request failed');
    if (retryAfterMs !== undefined) reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / 1000)));
    // A URL that the router cannot read arrives here without passing any hook.
    reply.headers({ ...COMMON_HEADERS, 'cache-control': 'no-store' });
    reply.code(status).send({ error: { code, message } });
  };
}
