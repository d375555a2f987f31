import getPort from 'get-port';

import { startChild } from '../server/child-process';
import { allProvidersAt, json, type Responder, startLoopback } from '../server/loopback';
import { nwsBody, openMeteoBody } from '../server/provider-bodies';

/** −20 °C at 30 km/h everywhere, and no alerts. */
const steadyCold: Responder = (response, call) =>
  json(call.url.pathname === '/v1/forecast' ? openMeteoBody({ nowMs: Date.now() }) : nwsBody())(
    response,
    call,
  );

/** The production build, as `npm start` runs it, with its providers on loopback. */
export async function startProduction({ dist = 'dist', port: wanted = 0 } = {}) {
  const providers = await startLoopback(steadyCold);
  const port = wanted || (await getPort());
  const server = startChild(process.execPath, [`${dist}/server.mjs`], {
    ...allProvidersAt(providers.origin),
    PORT: String(port),
    RATE_LIMIT_PER_MINUTE: '0',
  });
  await server.prints(new RegExp(`:${port}`));
  return { origin: `http://127.0.0.1:${port}`, stop: () => Promise.all([server.kill(), providers.close()]) };
}
