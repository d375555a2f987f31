import { expect, test } from 'vitest';

import { startChild } from '../server/child-process';
import { freeQuota } from '../server/free-quota';
import { loopbackForTest, WITH_MET_NORWAY } from '../server/live-server';
import { allProvidersAt, json } from '../server/loopback';
import { metNorwayBody, openMeteoBody } from '../server/provider-bodies';
import { stormyWeather } from '../server/stormy-weather';

test('test:live asks each provider once, and prints what holds and what differs', async () => {
  const clock = { nowMs: Date.now() };
  const openMeteo = freeQuota(clock).enforce(
    json({ ...openMeteoBody({ ...clock, readingAt: stormyWeather }), elevation: 500 }),
  );
  const snow = { summary: { symbol_code: 'snow' }, details: { precipitation_amount: 1 } };
  const date = new Date().toUTCString();
  const metNorway = json(
    metNorwayBody(undefined, () => snow, clock.nowMs),
    203,
    { expires: date, 'last-modified': date },
  );
  const services = await loopbackForTest((response, call) =>
    (call.url.pathname === '/v1/forecast' ? openMeteo : metNorway)(response, call),
  );
  const run = startChild('npm', ['run', 'test:live', '--', 'test/live/weather'], {
    ...allProvidersAt(services.origin),
    ...WITH_MET_NORWAY,
    NO_COLOR: '1',
  });

  expect([await run.exitCode, services.calls.length]).toEqual([1, 2]);
  expect(run.output()).toMatch(/✓.*Open-Meteo > weighs a call as the budget does/);
  expect(run.output().match(/×.*/g)).toEqual([
    expect.stringMatching(/MET Norway.*takes the height/),
    expect.stringMatching(/MET Norway.*has not deprecated/),
  ]);
});
