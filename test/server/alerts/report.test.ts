import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { ENDING_SOON, PAST } from './helpers';
import { MINNEAPOLIS, PATIENTLY, place, startServer, times, WINNIPEG } from '../live-server';
import { held, json, text } from '../loopback';
import { ecccBody, nwsBody } from '../provider-bodies';
import { ReleasedAlertsSchema } from '../released-alerts';

const WINDSOR = 'lat=42.3&lon=-83.02';

test.each([
  ['Winnipeg', WINNIPEG, { nws: 0, eccc: 1, covered: true }],
  ['Toronto', 'lat=43.65&lon=-79.38', { nws: 0, eccc: 1, covered: true }],
  ['Alert', 'lat=82.5&lon=-62.35', { nws: 0, eccc: 1, covered: true }],
  ['Minneapolis', MINNEAPOLIS, { nws: 1, eccc: 0, covered: true }],
  ['Fairbanks', 'lat=64.84&lon=-147.72', { nws: 1, eccc: 0, covered: true }],
  ['Guam', 'lat=13.47&lon=144.75', { nws: 5, eccc: 0, covered: true }],
  ['Windsor, on the border,', WINDSOR, { nws: 5, eccc: 1, covered: true }],
  ['Tijuana, just outside,', 'lat=32.51&lon=-117.04', { nws: 5, eccc: 0, covered: false }],
  ['Nuuk', 'lat=64.18&lon=-51.72', { nws: 0, eccc: 0, covered: false }],
  ['Saint-Pierre', 'lat=46.78&lon=-56.18', { nws: 0, eccc: 0, covered: false }],
  ['the North Pole', 'lat=90&lon=180', { nws: 0, eccc: 0, covered: false }],
])('only an agency that may cover %s is asked', async (_, query, expected) => {
  const server = await startServer();
  const { covered } = await server.alerts(query);
  expect({ nws: server.nws.calls.length, eccc: server.eccc.calls.length, covered }).toEqual(expected);
});

test.each([
  ['a 500', text('', 500)],
  ['HTML', text('<html>')],
  ['JSON without a list', json({})],
  [
    'a warning past its estimated end, with no expiry',
    json(ecccBody({ event_end_datetime: PAST, expiration_datetime: null })),
  ],
  [
    'an expired message whose end cannot be read',
    json(ecccBody({ event_end_datetime: 'soon', expiration_datetime: PAST })),
  ],
  ['only part of its list', json({ ...ecccBody({ status_en: 'ended' }), numberMatched: 2 })],
  ['an alert that cannot be read', json(ecccBody({ expiration_datetime: 'soon', event_end_datetime: null }))],
])(
  '%s from the agency is an error and never "no alerts", though its neighbour has none',
  async (_, fault) => {
    const server = await startServer();
    await server.alerts(WINDSOR);
    server.clock.nowMs += 5 * MINUTE_MS;
    server.eccc.respond = fault;
    expect((await server.get(`/alerts?${WINDSOR}`)).statusCode).toBe(502);
  },
);

test('at a border, "no alerts" needs the word of both agencies', async () => {
  const server = await startServer();
  server.nws.respond = text('', 403);
  // Madawaska is in Maine, but inside the outline of Canada.
  expect((await server.get('/alerts?lat=47.36&lon=-68.32')).statusCode).toBe(502);
});

test('the colour of a Canadian alert is relayed in the language asked for', async () => {
  const server = await startServer();
  server.eccc.respond = json(ecccBody({ risk_colour_en: 'red', risk_colour_fr: 'rouge' }));
  expect((await server.alerts(`${WINNIPEG}&lang=fr`)).alerts).toMatchObject([{ level: 'rouge' }]);
});

test("a neighbour's failure does not hide the alerts of the point's own agency", async () => {
  const server = await startServer();
  server.nws.respond = text('', 403);
  server.eccc.respond = json(ecccBody({}));
  expect(await server.alerts(WINDSOR)).toMatchObject({ alerts: [{ id: 'eccc-0' }], incomplete: true });
});

test('a report is reused for five minutes with its true time, but never outlives an alert in it', async () => {
  const server = await startServer();
  server.eccc.respond = json(ecccBody(ENDING_SOON));
  const [response] = await times(50, () => server.get(`/alerts?${WINNIPEG}`));
  expect([response?.json().alerts.length, response?.headers['cache-control']]).toEqual([
    1,
    'public, max-age=120',
  ]);
  server.clock.nowMs += 4 * MINUTE_MS;
  expect(await server.alerts(WINNIPEG)).toEqual({
    covered: true,
    checkedAt: '2027-01-14T07:20:00-05:00',
    alerts: [],
  });
  expect(server.eccc.calls).toHaveLength(1);
});

test('a crowd behind one address holds up nobody else', async () => {
  const server = await startServer();
  const { respond, release } = held(json(ecccBody()));
  server.eccc.respond = (response, call) =>
    (call.url.search.includes('49.895') ? json(ecccBody({})) : respond)(response, call);
  const crowd = times(30, (index) => server.get(`/alerts?${place(index)}`, {}, '192.0.2.1'));
  const underWay = async () => {
    const { inFlight, queued } = (await server.health()).providers.find(({ name }) => name === 'eccc');
    return inFlight + queued;
  };
  await expect.poll(underWay, PATIENTLY).toBe(30);
  expect([(await server.alerts(WINNIPEG)).alerts.length, await underWay()]).toEqual([1, 30]);
  release();
  await crowd;
});

test('a forecast does not wait for an agency', async () => {
  const server = await startServer();
  const { respond, release } = held(json(ecccBody({})));
  server.eccc.respond = respond;
  const report = server.alerts(WINNIPEG);
  expect(await server.weatherStatus()).toBe(200);
  release();
  expect((await report).alerts).toHaveLength(1);
});

test('version 1.0.0 of the app accepts the answer, and what it stores of it still opens', async () => {
  const server = await startServer();
  server.nws.respond = json(nwsBody({ severity: 'Extreme', ends: null, description: null }, { event: null }));
  server.eccc.respond = json(ecccBody({ expiration_datetime: null }, { event_end_datetime: PAST }));
  const stored = v.parse(ReleasedAlertsSchema, (await server.get(`/alerts?${WINDSOR}`)).json());
  expect(stored.alerts).toHaveLength(3);
  expect(v.parse(AlertReportSchema, stored)).toEqual(stored);
});
