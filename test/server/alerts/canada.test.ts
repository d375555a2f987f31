import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { describe, expect, test } from 'vitest';

import { ENDING_SOON, PAST } from './helpers';
import { startServer, WINNIPEG } from '../live-server';
import { json } from '../loopback';
import { ecccBody } from '../provider-bodies';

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
