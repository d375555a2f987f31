import type { FastifyRequest, RouteHandlerMethod } from 'fastify';
import { LRUCache } from 'lru-cache';
import type * as v from 'valibot';

import { acceptedEncoding, type PreparedResponse, prepareResponse, sendResponse } from './prepared-response';
import { parseQuery } from './query';
import type { Client } from './rate-limit';
import type { Budget } from '../budget/budget';
import type { Encoding } from '../cache/encoding';
import type { StoreParts } from '../cache/store';

/** What a route that relays a provider needs from the app. */
export interface RelayParts extends StoreParts {
  budget: Budget;
  clientOf: (request: FastifyRequest) => Client;
}

interface CachedRoute<Query, Data> {
  querySchema: v.GenericSchema<unknown, Query>;
  maxBytes: number;
  /** Queries with one key share one response. */
  keyOf: (query: Query) => string;
  load: (query: Query, client: Client) => Promise<Data>;
  present: (data: Data, query: Query, nowMs: number) => { document: unknown; validUntilMs: number };
}

const RESPONSE_OVERHEAD_BYTES = 600;

function createResponseCache(maxBytes: number): LRUCache<string, PreparedResponse> {
  return new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ body }, key) => body.length + key.length + RESPONSE_OVERHEAD_BYTES,
  });
}

function validAt(response: PreparedResponse | undefined, nowMs: number): PreparedResponse | undefined {
  return response && response.validUntilMs > nowMs ? response : undefined;
}

/** A handler that keeps finished responses, so that a hit is a lookup and a write, with no promise. */
export function cachedHandler<Query, Data>(
  { now, clientOf }: RelayParts,
  route: CachedRoute<Query, Data>,
): RouteHandlerMethod {
  const byQuery = createResponseCache(route.maxBytes);
  // A request that repeats an earlier one to the letter needs no validation or negotiation either.
  const byWording = createResponseCache(route.maxBytes / 4);

  async function responseFor(query: Query, encoding: Encoding, client: Client): Promise<PreparedResponse> {
    const key = `${route.keyOf(query)} ${encoding}`;
    const kept = validAt(byQuery.get(key), now());
    if (kept) return kept;

    const data = await route.load(query, client);
    // Of the requests that waited for one load, the first prepares the response for all.
    const prepared = validAt(byQuery.get(key), now());
    if (prepared) return prepared;

    const { document, validUntilMs } = route.present(data, query, now());
    const response = prepareResponse(document, encoding, validUntilMs);
    byQuery.set(key, response);
    return response;
  }

  return (request, reply) => {
    const wording = `${request.url} ${request.headers['accept-encoding']}`;
    const arrivedMs = now();
    const repeated = validAt(byWording.get(wording), arrivedMs);
    if (repeated) return sendResponse(reply, repeated, arrivedMs);

    const query = parseQuery(route.querySchema, request.query);
    return responseFor(query, acceptedEncoding(request), clientOf(request)).then((response) => {
      byWording.set(wording, response);
      sendResponse(reply, response, now());
      return reply;
    });
  };
}
