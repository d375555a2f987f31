import { connect } from 'node:net';
import { text as readAll } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { startChild } from './child-process';
import { loopbackForTest, PATIENTLY, startServer, WINNIPEG } from './live-server';
import { allProvidersAt, held, json } from './loopback';
import { openMeteoBody } from './provider-bodies';

const ORIGIN = /http:\/\/[\d.:]+/;

async function startEntry(file: string, env: Record<string, string> = {}) {
  const { respond, release } = held(json(openMeteoBody({ nowMs: Date.now() })));
  const provider = await loopbackForTest(respond);
  const child = startChild(process.execPath, ['--import', 'tsx', file], {
    PORT: '0',
    ...allProvidersAt(provider.origin),
    ...env,
  });
  onTestFinished(child.kill);
  return { child, provider, release };
}

test('on SIGTERM the server finishes the request in hand, then exits with 0', async () => {
  const { child, provider, release } = await startEntry('server/src/main.ts');
  const pending = fetch(`${await child.prints(ORIGIN)}/weather?${WINNIPEG}`);
  await expect.poll(() => provider.calls, PATIENTLY).toHaveLength(1);
  child.process.kill('SIGTERM');
  await child.prints(/Stopping/);
  release();
  expect(await (await pending).json()).toMatchObject({ current: { tempC: -20 } });
  expect(await child.exitCode).toBe(0);
});

test('a bad setting stops the start with its name', async () => {
  const { child } = await startEntry('server/src/main.ts', { RATE_LIMIT_PER_MINUTE: 'many' });
  expect([await child.exitCode, child.output()]).toEqual([
    1,
    expect.stringMatching(/^RATE_LIMIT_PER_MINUTE must be .*\n$/),
  ]);
});

test('a port that is taken stops the start with its name', async () => {
  const { port } = new URL((await loopbackForTest(json({}))).origin);
  const { child } = await startEntry('server/src/main.ts', { PORT: port });
  expect([await child.exitCode, child.output()]).toEqual([
    1,
    expect.stringContaining(`PORT ${port}: EADDRINUSE`),
  ]);
});

test('the dev server answers with labelled samples and calls nothing, whatever the environment says', async () => {
  const { child, provider } = await startEntry('dev/server.ts', { REDIS_URL: 'not even a URL' });
  const origin = await child.prints(ORIGIN);
  const read = async (path: string) => (await fetch(`${origin}${path}?${WINNIPEG}`)).json();
  expect(await read('/weather')).toMatchObject({ attribution: { text: 'Sample weather, not a forecast' } });
  expect(await read('/alerts')).toMatchObject({ covered: true, alerts: [{ event: 'Sample cold warning' }] });
  expect((await read('/observations')).stations[0]).toMatchObject({ name: 'Sample Arpt' });
  expect(await read('/health')).toMatchObject({ redis: 'off' });
  expect(provider.calls).toEqual([]);
});

test('a client that never finishes its request gets 408 and is disconnected', async () => {
  const { app } = await startServer();
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const socket = connect(Number(port), '127.0.0.1');
  socket.write('GET /health HTTP/1.1\r\n');
  expect(await readAll(socket)).toMatch(/^HTTP\/1.1 408/);
});
