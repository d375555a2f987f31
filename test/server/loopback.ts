import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Call {
  url: URL;
  headers: IncomingHttpHeaders;
}

export type Responder = (response: ServerResponse, call: Call) => unknown;

/** An HTTP server on loopback that stands in for a provider. Assign `respond` to change what it does. */
export interface Loopback {
  origin: string;
  calls: Call[];
  respond: Responder;
  close: () => Promise<void>;
}

export function text(body: string | Buffer, status = 200, headers: Record<string, string> = {}): Responder {
  return (response) => response.writeHead(status, headers).end(body);
}

export function json(body: unknown, status = 200, headers: Record<string, string> = {}): Responder {
  return text(JSON.stringify(body), status, { 'content-type': 'application/json', ...headers });
}

/** Keeps every call waiting until `release`. */
export function held(responder: Responder): { respond: Responder; release: () => void } {
  const gate = new EventTarget();
  const released = once(gate, 'release');
  return {
    respond: (response, call) => released.then(() => responder(response, call)),
    release: () => void gate.dispatchEvent(new Event('release')),
  };
}

export async function startLoopback(respond: Responder): Promise<Loopback> {
  const server = createServer((request, response) => {
    const call = { url: new URL(request.url ?? '/', loopback.origin), headers: request.headers };
    loopback.calls.push(call);
    loopback.respond(response, call);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const loopback: Loopback = {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [],
    respond,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
  return loopback;
}

/** Settings that send every provider's calls to one origin, so that none can reach a real service. */
export function allProvidersAt(origin: string): Record<string, string> {
  return {
    OPEN_METEO_URL: origin,
    MET_NORWAY_URL: origin,
    NWS_URL: origin,
    ECCC_URL: origin,
    METAR_URL: origin,
    GFS_URL: origin,
  };
}
