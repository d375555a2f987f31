import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from './errors';
import { webAppHeaders } from './security-headers';

const HASHED_PATH = /^\/(?:_expo\/static|assets)\//;
const RESERVED_PATH = /^\/(?:weather|alerts|observations|layer|health|_expo|assets)(?:[/?]|$)/;
const FILE_PATH = /^[^?]*\.[a-z]\w*(?:\?|$)/i;

function asksForPage({ method, url, headers }: FastifyRequest): boolean {
  const readsHtml = (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true;
  return readsHtml && !RESERVED_PATH.test(url) && !FILE_PATH.test(url);
}

/** Serves the built web app. It routes in the browser, so every unknown page is its index.html. */
export async function addWebApp(app: FastifyInstance, root: string, tilesUrl?: string): Promise<void> {
  const headers = webAppHeaders(tilesUrl);
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      const hashed = HASHED_PATH.test(reply.request.url);
      reply
        .headers(headers)
        .header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    reply.sendFile(path === '' || asksForPage(request) ? '/index.html' : `/${path}`);
  });
  app.setNotFoundHandler(async () => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
