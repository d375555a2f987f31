import { fileURLToPath } from 'node:url';

import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { ObservationsSchema } from '@windchill/core/forecast/observations';
import { ForecastSchema } from '@windchill/core/forecast/schema';
import { readConfig } from '@windchill/server/config';
import { HealthSchema } from '@windchill/server/health';
import { buildLiveApp } from '@windchill/server/live-app';
import { createLog } from '@windchill/server/log';
import * as v from 'valibot';
import { expect, onTestFinished } from 'vitest';

import { json, type Responder, startLoopback, text } from './loopback';
import { metarFiles } from './metar-bodies';
import { ecccBody, metNorwayBody, NOW_MS, nwsBody, openMeteoBody } from './provider-bodies';

export const WINNIPEG = 'lat=49.9&lon=-97.14';
export const MINNEAPOLIS = 'lat=44.98&lon=-93.27';
export const WITH_MET_NORWAY = { CONTACT: 'ops@example.org' };
export const PATIENTLY = { timeout: 20_000 };

/** A different place for each number. */
export function place(index: number): string {
  return `lat=${(50 + index / 100).toFixed(2)}&lon=-97.14`;
}

export function times<Result>(count: number, act: (index: number) => PromiseLike<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export async function loopbackForTest(respond: Responder) {
  const loopback = await startLoopback(respond);
  onTestFinished(loopback.close);
  return loopback;
}

/** For one test: the app with its real adapters, a healthy loopback server for each, and a clock to move. */
export async function startServer(
  env: Record<string, string> = {},
  { nowMs = NOW_MS, ...web }: { nowMs?: number; webRoot?: string; tilesUrl?: string } = {},
) {
  const clock = { nowMs };
  const logLines: string[] = [];
  const openMeteo = await loopbackForTest((...call) => json(openMeteoBody(clock))(...call));
  const metNorway = await loopbackForTest(json(metNorwayBody()));
  const nws = await loopbackForTest(json(nwsBody()));
  const eccc = await loopbackForTest(json(ecccBody()));
  const metar = await loopbackForTest(metarFiles());
  const gfs = await loopbackForTest(text('', 404));
  const app = await buildLiveApp({
    config: readConfig({
      OPEN_METEO_URL: openMeteo.origin,
      MET_NORWAY_URL: metNorway.origin,
      NWS_URL: nws.origin,
      ECCC_URL: eccc.origin,
      METAR_URL: metar.origin,
      GFS_URL: gfs.origin,
      ...env,
    }),
    log: createLog({ write: (line) => logLines.push(line) }),
    now: () => clock.nowMs,
    webRoot: fileURLToPath(new URL('no-web-app', import.meta.url)),
    ...web,
  });
  onTestFinished(() => app.close());

  async function get(url: string, headers: Record<string, string> = {}, remoteAddress?: string) {
    return app.inject({ url, headers, remoteAddress });
  }

  async function read<Body>(url: string, schema: v.GenericSchema<unknown, Body>): Promise<Body> {
    const response = await get(url);
    expect(response.statusCode, response.body).toBe(200);
    return v.parse(schema, response.json());
  }

  return {
    app,
    clock,
    logLines,
    openMeteo,
    metNorway,
    nws,
    eccc,
    metar,
    gfs,
    get,
    forecast: (query = WINNIPEG) => read(`/weather?${query}`, ForecastSchema),
    weatherStatus: async (query = WINNIPEG) => (await get(`/weather?${query}`)).statusCode,
    alerts: (query: string) => read(`/alerts?${query}`, AlertReportSchema),
    stations: async (query = WINNIPEG) => (await read(`/observations?${query}`, ObservationsSchema)).stations,
    health: () => read('/health', HealthSchema),
  };
}
