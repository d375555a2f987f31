import { AlertReportSchema } from '@windchill/core/forecast/alerts';
import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { MINNEAPOLIS, PATIENTLY, place, startServer, times, WINNIPEG } from './live-server';
import { held, json, text } from './loopback';
import { ecccBody, nwsBody } from './provider-bodies';
import { ReleasedAlertsSchema } from './released-alerts';

const WINDSOR = 'lat=42.3&lon=-83.02';
const PAST = '2027-01-14T12:00:00Z';
const ENDING_SOON = { event_end_datetime: '2027-01-14T12:22:00Z', expiration_datetime: PAST };

describe('the United States', () => {
  async function alertsOf(...changes: object[]) {
    const server = await startServer();
    server.nws.respond = json(nwsBody(...changes));
    return (await server.alerts(MINNEAPOLIS)).alerts;
  }

  test('an alert is relayed with its issuer, times and unaltered words', async () => {
    const server = await startServer();
    server.nws.respond = json(nwsBody({}));
    expect(await server.alerts(MINNEAPOLIS)).toEqual({
      covered: true,
      checkedAt: '2027-01-14T06:20:00-06:00',
      alerts: [
        {
          id: 'nws-0',
          event: 'Extreme Cold Warning',
          issuer: 'NWS Twin Cities MN',
          cold: true,
          headline: 'Extreme Cold Warning until Friday noon',
          text: nwsBody({}).features[0]?.properties.description,
          instruction: 'Cover all exposed skin.',
          issuedAt: '2027-01-14T03:00:00-06:00',
          startsAt: '2027-01-14T18:00:00-06:00',
          endsAt: '2027-01-15T12:00:00-06:00',
          expiresAt: '2027-01-14T15:00:00-06:00',
          attribution: { text: 'US National Weather Service', url: 'https://www.weather.gov/' },
        },
      ],
    });
    expect(server.nws.calls[0]?.url.href).toBe(`${server.nws.origin}/alerts/active?point=44.98,-93.27`);
    expect(server.nws.calls[0]?.headers['user-agent']).toMatch(/^WindChillWeather/);
  });

  test('cold alerts, under their new names and their old ones, lead those as severe', async () => {
    const events = ['Blizzard Warning', 'Cold Weather Advisory', 'Wind Advisory', 'Wind Chill Warning'];
    const alerts = await alertsOf(...events.map((event) => ({ event })));
    expect(alerts.map(({ id, cold }) => [id, cold])).toEqual([
      ['nws-3', true],
      ['nws-0', false],
      ['nws-1', true],
      ['nws-2', false],
    ]);
  });

  test("the agency's own severity decides the order", async () => {
    const alerts = await alertsOf(
      { event: 'Air Quality Alert', severity: 'Unknown' },
      { severity: 'Severe' },
      { event: 'Blizzard Warning', severity: 'Extreme' },
    );
    expect(alerts.map(({ severity }) => severity)).toEqual(['extreme', 'severe', undefined]);
  });

  test('what is called past, or is replaced by a later message, is dropped', async () => {
    const alerts = await alertsOf(
      { urgency: 'Past' },
      {},
      { messageType: 'Update', references: [{ identifier: 'nws-1' }] },
      {},
      { messageType: 'Cancel', references: [{ identifier: 'nws-3' }] },
      { status: 'Test', messageType: 'Cancel', references: [{ identifier: 'nws-2' }] },
    );
    expect(alerts.map(({ id }) => id)).toEqual(['nws-2']);
  });

  test('a bad value costs that value, and a bad message that message', async () => {
    const server = await startServer();
    server.nws.respond = json(nwsBody({ expires: null, headline: 7 }, { event: null }));
    expect(await server.alerts(MINNEAPOLIS)).toMatchObject({ alerts: [{ id: 'nws-0' }], incomplete: true });
  });

  test('an expired message whose end cannot be read is never "no alerts"', async () => {
    const server = await startServer();
    server.nws.respond = json(nwsBody({ expires: PAST, ends: 'soon' }));
    expect((await server.get(`/alerts?${MINNEAPOLIS}`)).statusCode).toBe(502);
  });

  test.each([
    ['nothing', []],
    ['a marine alert', [{ id: 'gale', event: 'Gale Warning' }]],
  ])('a shore town keeps its warning where the rounded point is on a lake with %s', async (_, marine) => {
    const server = await startServer();
    server.nws.respond = (response, call) => {
      const lon = Number(call.url.searchParams.get('point')?.split(',')[1]);
      json(lon < -87.6215 ? nwsBody({}) : nwsBody(...marine))(response, call);
    };
    const { alerts } = await server.alerts('lat=41.91&lon=-87.62');
    expect(alerts.map(({ id }) => id)).toEqual(['nws-0', ...marine.map(({ id }) => id)]);
  });

  test('on a shore, "no alerts" needs an answer for the land too', async () => {
    const server = await startServer();
    server.nws.respond = (...call) =>
      (server.nws.calls.length > 1 ? text('<html>') : json(nwsBody()))(...call);
    expect((await server.get('/alerts?lat=41.91&lon=-87.62')).statusCode).toBe(502);
  });

  test('five refused calls in a row slow the next ones, and do not rest the service', async () => {
    const server = await startServer();
    server.nws.respond = (...call) =>
      (server.nws.calls.length > 5 ? json(nwsBody({})) : text('', 403))(...call);
    const startMs = performance.now();
    const statuses = [];
    for (const lat of [44, 45, 46])
      statuses.push((await server.get(`/alerts?lat=${lat}&lon=-95`)).statusCode);
    expect(statuses).toEqual([502, 502, 200]);
    // A lower bound, which no slow machine can miss.
    expect(performance.now() - startMs).toBeGreaterThan(5 * 500);
  });

  test('test, exercise, cancelled and ended alerts are dropped', async () => {
    const alerts = await alertsOf(
      { status: 'Test', expires: null },
      { status: 'Exercise' },
      { messageType: 'Cancel' },
      { ends: PAST },
      { messageType: 'Update' },
    );
    expect(alerts.map(({ id }) => id)).toEqual(['nws-4']);
  });

  test('an alert lasts until its event ends or, with no end given, until its message expires', async () => {
    const alerts = await alertsOf(
      { expires: PAST },
      { ends: null, instruction: null },
      { ends: null, expires: PAST },
    );
    expect(alerts.map(({ id }) => id)).toEqual(['nws-0', 'nws-1']);
  });

  test('a point that the agency calls out of bounds is not covered', async () => {
    const server = await startServer();
    server.nws.respond = json({ detail: 'Parameter "point" is invalid: out of bounds' }, 400);
    expect(await server.alerts(MINNEAPOLIS)).toMatchObject({ covered: false, alerts: [] });
  });
});

describe('Canada', () => {
  test("an alert comes in English or French, with times on the place's clock", async () => {
    const server = await startServer();
    server.eccc.respond = json(ecccBody({}));
    const common = { cold: true, issuedAt: '2027-01-14T05:05:30-05:00', endsAt: '2027-01-15T13:00:00-05:00' };
    expect((await server.alerts(WINNIPEG)).alerts).toMatchObject([
      {
        ...common,
        event: 'cold warning',
        text: 'Wind chills near minus 45.\n\nCover up.',
        attribution: { text: 'Data Source: Environment and Climate Change Canada' },
      },
    ]);
    expect((await server.alerts(`${WINNIPEG}&lang=fr`)).alerts).toMatchObject([
      {
        ...common,
        event: 'avertissement de froid',
        text: 'Refroidissement éolien de près de moins 45.\n\nCouvrez-vous.',
        issuer: 'Environnement et Changement climatique Canada',
      },
    ]);
  });

  test('the request is the box that the rounded point stands for, without the no-cache headers that ECCC forbids', async () => {
    const server = await startServer();
    await server.alerts(WINNIPEG);
    const [call] = server.eccc.calls;
    expect(call?.url.href).toBe(
      `${server.eccc.origin}/collections/weather-alerts/items?f=json&bbox=-97.145,49.895,-97.135,49.905`,
    );
    expect(JSON.stringify(call?.headers)).not.toContain('no-cache');
  });

  test('ended, cancelled and test alerts are dropped, and an Arctic outflow is a cold one', async () => {
    const server = await startServer();
    const names = ['snowfall warning', 'arctic outflow warning', 'test message'].map((name) => ({
      alert_name_en: name,
    }));
    server.eccc.respond = json(ecccBody(...names, { status_en: 'ended' }, { status_en: 'cancelled' }));
    expect((await server.alerts(WINNIPEG)).alerts.map(({ event }) => event)).toEqual([
      'arctic outflow warning',
      'snowfall warning',
    ]);
  });

  test('colour decides the order, and within yellow a warning leads', async () => {
    const server = await startServer();
    server.eccc.respond = json(
      ecccBody(
        { alert_name_en: 'cold advisory', risk_colour_en: 'yellow' },
        { alert_name_en: 'snowfall warning', risk_colour_en: 'yellow' },
        { risk_colour_en: 'orange' },
        { alert_name_en: 'blizzard warning', risk_colour_en: 'red' },
      ),
    );
    const { alerts } = await server.alerts(WINNIPEG);
    expect(alerts.map(({ id }) => id)).toEqual(['eccc-3', 'eccc-2', 'eccc-1', 'eccc-0']);
  });

  test('a continued warning outlasts its estimated end, which is then left out, until it expires', async () => {
    const server = await startServer();
    server.eccc.respond = json(
      ecccBody(
        { status_en: 'continued', event_end_datetime: PAST },
        { event_end_datetime: PAST, expiration_datetime: PAST },
      ),
    );
    const { alerts } = await server.alerts(WINNIPEG);
    expect(alerts.map(({ id, endsAt }) => [id, endsAt])).toEqual([['eccc-0', undefined]]);
  });

  test('an alert without an expiry lasts to its end, and one with neither marks the list incomplete', async () => {
    const server = await startServer();
    const advisory = { alert_name_en: 'fog advisory', expiration_datetime: null };
    server.eccc.respond = json(ecccBody({}, advisory, { ...advisory, event_end_datetime: null }));
    expect(await server.alerts(WINNIPEG)).toMatchObject({
      alerts: [{ id: 'eccc-0' }, { id: 'eccc-1' }],
      incomplete: true,
    });
  });

  test('an incomplete list does not turn into "no alerts" when its last alert ends', async () => {
    const server = await startServer();
    server.eccc.respond = json(ecccBody(ENDING_SOON, { alert_name_en: null }));
    await server.alerts(WINNIPEG);
    server.clock.nowMs += 3 * MINUTE_MS;
    expect((await server.get(`/alerts?${WINNIPEG}`)).statusCode).toBe(502);
  });
});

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
