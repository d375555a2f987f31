import { describe, expect, test } from 'vitest';

import { PAST } from './helpers';
import { MINNEAPOLIS, startServer } from '../live-server';
import { json, text } from '../loopback';
import { nwsBody } from '../provider-bodies';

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
