import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { CLIENT, EXPO_CLI, EXPO_ENV, ROOT } from '../scripts/expo';
import { publishPlaces } from '../scripts/publish-places';

const APP_PORT = 8081;
const BACKEND_PORT = 8787;
const APP = `http://127.0.0.1:${APP_PORT}`;
const FORCE_AFTER_MS = 3_000;
const TYPESCRIPT = ['--import', 'tsx', '--import', './dev/typescript-in-threads.js'];

const { live, lan } = parseArgs({ options: { live: { type: 'boolean' }, lan: { type: 'boolean' } } }).values;
const env = { ...process.env, ...(!live && { EXPO_PUBLIC_TILES_URL: '', EXPO_PUBLIC_API_URL: '' }) };
const running = new Set<ChildProcess>();
let stopping = false;

async function stop(code: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  setTimeout(() => running.forEach((child) => child.kill('SIGKILL')), FORCE_AFTER_MS);
  await Promise.all([...running].map((child) => child.kill('SIGTERM') && once(child, 'exit')));
  process.exit(code);
}

async function run(args: string[], cwd: string, settings: Record<string, string> = {}): Promise<number> {
  const child = spawn(process.execPath, args, { cwd, env: { ...env, ...settings }, stdio: 'inherit' });
  running.add(child);
  await once(child, 'exit');
  running.delete(child);
  return child.exitCode ?? 1;
}

async function whenUp(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(300);
  }
}

/** Has Metro bundle the app now, so that "ready" means that the page opens at once. */
async function announce(): Promise<void> {
  await whenUp(`http://127.0.0.1:${BACKEND_PORT}/health`);
  const page = await whenUp(`${APP}/?platform=web`);
  const bundle = /src="([^"]+\.bundle[^"]*)"/.exec(page)?.[1] ?? '/';
  await fetch(new URL(bundle, APP)).then((response) => response.blob());
  console.log(
    `\nReady, with ${live ? 'live' : 'sample'} weather. Open http://localhost:${APP_PORT} (Ctrl-C stops it).\n`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(0));

for (const port of [APP_PORT, BACKEND_PORT]) {
  if ((await getPort({ port })) !== port) {
    console.error(`Port ${port} is in use. Stop what is using it, and try again.`);
    process.exit(1);
  }
}

for (const script of ['gazetteer/build/main.ts', 'scripts/outline.ts']) {
  const built = await run(['--import', 'tsx', script], ROOT);
  if (built !== 0) process.exit(built);
}
await publishPlaces(join(CLIENT, 'public'));

console.log('Starting the backend and bundling the app (a minute or two the first time)');
announce().catch((error: unknown) => stopping || console.error(`Open http://localhost:${APP_PORT}.`, error));
await stop(
  await Promise.race([
    run([...TYPESCRIPT, live ? 'server/src/main.ts' : 'dev/server.ts'], ROOT, {
      PORT: String(BACKEND_PORT),
      HOST: lan ? '0.0.0.0' : '127.0.0.1',
    }),
    run([EXPO_CLI, 'start', '--port', String(APP_PORT), lan ? '--lan' : '--localhost'], CLIENT, {
      ...EXPO_ENV,
      // Otherwise Expo downloads React Native's debugger, and announces itself on the local network.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    }),
  ]),
);
