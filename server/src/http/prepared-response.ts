import { createHash } from 'node:crypto';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { encode, type Encoding } from '../cache/encoding';

/** A response that is serialised and compressed, ready to send any number of times. */
export interface PreparedResponse {
  body: Buffer;
  encoding: Encoding;
  etag: string;
  validUntilMs: number;
}

const OFFERED: Encoding[] = ['br', 'gzip', 'identity'];

export function acceptedEncoding(request: FastifyRequest): Encoding {
  return negotiate(request.headers['accept-encoding'] ?? '', OFFERED) ?? 'identity';
}

export function prepareResponse(
  document: unknown,
  encoding: Encoding,
  validUntilMs: number,
): PreparedResponse {
  const json = JSON.stringify(document);
  // Weak, because it stands for the document in every encoding.
  const etag = `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return { body: encode(json, encoding), encoding, etag, validUntilMs };
}

export function sendResponse(reply: FastifyReply, response: PreparedResponse, nowMs: number): void {
  // The time that is left, so that a CDN does not add its own stay to ours.
  const maxAgeS = Math.max(0, Math.floor((response.validUntilMs - nowMs) / 1000));
  // iOS keeps a URL, and so its coordinates, on disk unless the response itself forbids it.
  const noStore = reply.request.headers['cache-control']?.includes('no-store');
  reply.header('cache-control', noStore ? 'no-store' : `public, max-age=${maxAgeS}`);
  reply.header('etag', response.etag).header('vary', 'Accept-Encoding');

  const held = reply.request.headers['if-none-match'];
  if (held === '*' || held?.includes(response.etag.slice('W/'.length))) {
    reply.code(304).send();
    return;
  }
  if (response.encoding !== 'identity') reply.header('content-encoding', response.encoding);
  reply.header('content-type', 'application/json; charset=utf-8').send(response.body);
}
