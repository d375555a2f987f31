import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type * as v from 'valibot';

import type { StoreParts } from '../cache/store';
import { acceptedEncoding, type Answer, prepareAnswer, sendAnswer } from './answer';
import { parseQuery } from './query';
import type { Client } from './rate-limit';

/** What a route that relays a provider needs from the app. */
export interface RelayParts extends StoreParts {
  clientOf: (request: FastifyRequest) => Client;
}

interface CachedRoute<Query, Data> {
  querySchema: v.GenericSchema<unknown, Query>;
  maxBytes: number;
  /** Queries with one key share one answer. */
  keyOf: (query: Query) => string;
  load: (query: Query, client: Client) => Promise<Data>;
  present: (data: Data, query: Query, nowMs: number) => { document: unknown; validUntilMs: number };
}

const ANSWER_OVERHEAD_BYTES = 600;

/** A handler that keeps finished answers, so that a hit is a lookup and a write, with no promise. */
export function cachedHandler<Query, Data>(
  { now, clientOf }: RelayParts,
  route: CachedRoute<Query, Data>,
): (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply> | void {
  const answers = new LRUCache<string, Answer>({
    maxSize: route.maxBytes,
    sizeCalculation: ({ body }) => body.length + ANSWER_OVERHEAD_BYTES,
  });

  function sendKept(key: string, reply: FastifyReply): boolean {
    const answer = answers.get(key);
    const nowMs = now();
    if (!answer || answer.validUntilMs <= nowMs) return false;
    sendAnswer(reply, answer, nowMs);
    return true;
  }

  return (request, reply) => {
    const query = parseQuery(route.querySchema, request.query);
    const encoding = acceptedEncoding(request);
    const key = `${route.keyOf(query)} ${encoding}`;
    if (sendKept(key, reply)) return;

    return route.load(query, clientOf(request)).then((data) => {
      // Of the requests that waited for one load, the first prepares the answer for all.
      if (sendKept(key, reply)) return reply;
      const nowMs = now();
      const { document, validUntilMs } = route.present(data, query, nowMs);
      const answer = prepareAnswer(document, encoding, validUntilMs);
      answers.set(key, answer);
      sendAnswer(reply, answer, nowMs);
      return reply;
    });
  };
}
