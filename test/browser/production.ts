import type { Coordinates } from '@windchill/core/places/place';
import getPort from 'get-port';

import { startChild } from '../server/child-process';
import { gfsFiles, steadyWeather } from '../server/gfs-files';
import { allProvidersAt, json, startLoopback } from '../server/loopback';
import { nwsBody, openMeteoBody } from '../server/provider-bodies';

const COLD_WORLD = gfsFiles(steadyWeather(() => ({ tempC: -24, windKmh: 30 })));

/** The production build, as `npm start` runs it, with providers on loopback: by default −20 °C at 30 km/h. */
export async function startProduction({
  dist = 'dist',
  port: wanted = 0,
  climate = (_point: Coordinates) => (_ms: number) => ({}),
  alertsAt = (_point: string | null): object[] => [],
  gfs = COLD_WORLD,
} = {}) {
  const providers = await startLoopback((response, call) => {
    if (call.url.pathname.startsWith('/gfs.')) return gfs(response, call);
    const asked = (name: string) => Number(call.url.searchParams.get(name));
    const readingAt = climate({ lat: asked('latitude'), lon: asked('longitude') });
    const body =
      call.url.pathname === '/v1/forecast'
        ? openMeteoBody({ nowMs: Date.now(), readingAt })
        : nwsBody(...alertsAt(call.url.searchParams.get('point')));
    json(body)(response, call);
  });
  const port = wanted || (await getPort());
  const server = startChild(process.execPath, [`${dist}/server.mjs`], {
    ...allProvidersAt(providers.origin),
    PORT: String(port),
    RATE_LIMIT_PER_MINUTE: '0',
  });
  await server.prints(new RegExp(`:${port}`));
  return {
    origin: `http://127.0.0.1:${port}`,
    pid: server.process.pid,
    stop: () => Promise.all([server.kill(), providers.close()]),
  };
}
