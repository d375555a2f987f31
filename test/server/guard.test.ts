import { createLog } from '@windchill/server/log';
import { type FailureKind, UpstreamFailure } from '@windchill/server/upstream/failure';
import { guard } from '@windchill/server/upstream/guard';
import { createOpenMeteo } from '@windchill/server/weather/open-meteo';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { times } from './live-server';
import { NOW_MS, openMeteoBody } from './provider-bodies';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

function startGuard() {
  return guard({ name: 'provider', limits: { inFlight: 1, queued: 10 } }, createLog({ write() {} }));
}

const succeed = async () => 'answer';
const fail = (kind: FailureKind) => () => Promise.reject(new UpstreamFailure(kind));

function after<Result>(delayMs: number, call: () => Promise<Result>) {
  return (signal: AbortSignal) =>
    new Promise((resolve, reject) => {
      setTimeout(resolve, delayMs);
      signal.addEventListener('abort', () => reject(new UpstreamFailure('timeout')));
    }).then(call);
}

test('a provider gets 3.5 s, queue and retry included', async () => {
  const { run, health } = startGuard();
  const settled = vi.fn();
  void run(after(1000, succeed));
  void run(after(1500, fail('server_error'))).then(settled);
  await vi.advanceTimersByTimeAsync(3499);
  expect([settled.mock.calls.length, health().calls]).toEqual([0, 3]);
  await vi.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('a hang leaves nothing in the queue, and those who waited do not count against the provider', async () => {
  const { run, health } = startGuard();
  const all = times(11, () => run(after(60_000, succeed)));
  await vi.advanceTimersByTimeAsync(3500);
  await all;
  expect(health()).toMatchObject({ inFlight: 0, queued: 0, calls: 1, failures: 1 });
  expect(await run(succeed)).toBe('answer');
});

test('five failures in a row rest a provider for 15 s at a time, until a trial call succeeds', async () => {
  const { run, health } = startGuard();
  await times(5, () => run(fail('malformed')));
  await vi.advanceTimersByTimeAsync(14_999);
  expect(await run(succeed)).toMatchObject({ kind: 'resting' });
  expect(health().state).toBe('resting');
  await vi.advanceTimersByTimeAsync(1);
  expect(health().state).toBe('failing');
  expect(await run(fail('malformed'))).toMatchObject({ kind: 'malformed' });
  expect(await run(succeed)).toMatchObject({ kind: 'resting' });
  await vi.advanceTimersByTimeAsync(15_000);
  expect([await run(succeed), health().state]).toEqual(['answer', 'ready']);
});

test('one subject never rests a provider, however often it fails', async () => {
  const { run } = startGuard();
  await times(10, () => run(fail('malformed'), { subject: 'one place' }));
  expect(await run(succeed)).toBe('answer');
});

test('a person waits behind one background call, however many are queued', async () => {
  const { run } = startGuard();
  void times(30, () => run(after(400, succeed), { background: true }));
  const settled = vi.fn();
  void run(after(400, succeed)).then(settled);
  await vi.advanceTimersByTimeAsync(800);
  expect(settled).toHaveBeenCalledWith('answer');
});

test('places for which a provider has no data do not rest it for everyone', async () => {
  const { run } = startGuard();
  await times(10, () => run(fail('no_data')));
  expect(await run(succeed)).toBe('answer');
});

test.each([
  ['12:20:30', 'Minutely API request limit exceeded.', {}, '2027-01-14T12:21:00Z'],
  ['12:20:30', 'Hourly API request limit exceeded.', {}, '2027-01-14T13:00:00Z'],
  ['12:20:30', 'Daily API request limit exceeded.', {}, '2027-01-15T00:00:00Z'],
  ['00:00:05', 'Daily API request limit exceeded.', { 'retry-after': '32' }, '2027-01-14T00:00:37Z'],
  ['00:00:05', 'Daily API request limit exceeded.', {}, '2027-01-14T00:01:00Z'],
  ['12:20:30', 'Throttled', { 'retry-after': '300' }, '2027-01-14T12:25:30Z'],
  ['12:20:30', 'Throttled', {}, '2027-01-14T12:21:30Z'],
])('a 429 at %s saying "%s" with %j rests the provider until %s', async (time, reason, headers, until) => {
  vi.setSystemTime(`2027-01-14T${time}Z`);
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(
    Response.json({ error: true, reason }, { status: 429, headers }),
  );
  const provider = createOpenMeteo({ origin: 'http://provider.invalid', userAgent: 'test', now: Date.now });
  const { run } = startGuard();
  await run((signal) => provider.fetchSeries({ lat: 0, lon: 0 }, signal));
  await vi.advanceTimersByTimeAsync(Date.parse(until) - Date.now() - 1);
  expect(await run(succeed)).toMatchObject({ kind: 'resting', restMs: 1 });
  await vi.advanceTimersByTimeAsync(1);
  expect(await run(succeed)).toBe('answer');
});

test('while other servers at our address crowd Open-Meteo, a call waits, is paid once and rests nothing', async () => {
  const crowded = async () => Response.json({ reason: 'Too many concurrent requests' }, { status: 429 });
  const fetched = vi.spyOn(globalThis, 'fetch').mockImplementation(crowded);
  const provider = createOpenMeteo({
    origin: 'http://provider.invalid',
    userAgent: 'test',
    now: () => NOW_MS,
  });
  const meter = { spend: vi.fn(), correct() {} };
  const { run } = startGuard();
  async function ask() {
    const outcome = run((signal) => provider.fetchSeries({ lat: 0, lon: 0 }, signal, meter));
    await vi.advanceTimersByTimeAsync(2000);
    return outcome;
  }

  for (let place = 0; place < 5; place++) expect(await ask()).toMatchObject({ kind: 'queue_full' });
  fetched.mockImplementationOnce(crowded).mockResolvedValueOnce(Response.json(openMeteoBody()));
  expect(await ask()).toMatchObject({ asOfMs: NOW_MS });
  expect(meter.spend).toHaveBeenCalledTimes(6);
});

test('a call that runs out of time after a long wait in the queue does not count against the provider', async () => {
  const { run, health } = startGuard();
  const all = times(3, () => run(after(1200, succeed)));
  await vi.advanceTimersByTimeAsync(3500);
  expect(await all).toMatchObject(['answer', 'answer', { kind: 'queue_full' }]);
  expect(health()).toMatchObject({ state: 'ready', calls: 3, failures: 0 });
});
