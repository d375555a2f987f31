import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { describe, expect, test } from 'vitest';

import { MINNEAPOLIS, startServer, times, WINNIPEG } from './live-server';
import { held, json, text } from './loopback';
import { ecccBody, nwsBody } from './provider-bodies';

const WINDSOR = 'lat=42.3&lon=-83.02';
const PAST = '2027-01-14T12:00:00Z';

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

  test('cold alerts come first, under their new names and their old ones', async () => {
    const events = ['Blizzard Warning', 'Cold Weather Advisory', 'Wind Advisory', 'Wind Chill Warning'];
    const alerts = await alertsOf(...events.map((event) => ({ event })));
    expect(alerts.map(({ id, cold }) => [id, cold])).toEqual([
      ['nws-1', true],
      ['nws-3', true],
      ['nws-0', false],
      ['nws-2', false],
    ]);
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

  test('the request is a box of no area, without the no-cache headers that ECCC forbids', async () => {
    const server = await startServer();
    await server.alerts(WINNIPEG);
    const [call] = server.eccc.calls;
    expect(call?.url.href).toBe(
      `${server.eccc.origin}/collections/weather-alerts/items?f=json&bbox=-97.14,49.9,-97.14,49.9`,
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
});

test.each([
  ['Winnipeg', WINNIPEG, { nws: 0, eccc: 1, covered: true }],
  ['Toronto', 'lat=43.65&lon=-79.38', { nws: 0, eccc: 1, covered: true }],
  ['Alert', 'lat=82.5&lon=-62.35', { nws: 0, eccc: 1, covered: true }],
  ['Minneapolis', MINNEAPOLIS, { nws: 1, eccc: 0, covered: true }],
  ['Fairbanks', 'lat=64.84&lon=-147.72', { nws: 1, eccc: 0, covered: true }],
  ['Guam', 'lat=13.47&lon=144.75', { nws: 1, eccc: 0, covered: true }],
  ['Windsor, on the border,', WINDSOR, { nws: 1, eccc: 1, covered: true }],
  ['Tijuana, just outside,', 'lat=32.51&lon=-117.04', { nws: 1, eccc: 0, covered: false }],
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
  ['an alert that cannot be read', json(ecccBody({ expiration_datetime: 'soon' }))],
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
  expect((await server.alerts(WINDSOR)).alerts).toHaveLength(1);
});

test('a report is reused for five minutes with its true time, but never outlives an alert in it', async () => {
  const server = await startServer();
  server.eccc.respond = json(ecccBody({ event_end_datetime: '2027-01-14T12:22:00Z' }));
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

test('a forecast does not wait for an agency', async () => {
  const server = await startServer();
  const { respond, release } = held(json(ecccBody({})));
  server.eccc.respond = respond;
  const report = server.alerts(WINNIPEG);
  expect(await server.weatherStatus()).toBe(200);
  release();
  expect((await report).alerts).toHaveLength(1);
});
