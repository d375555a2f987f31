import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

import eas from '../../client/eas.json';
import { EXPO_ENV } from '../../scripts/expo';

export const BACKEND = 'https://backend.example.org';
export const PRODUCTION = { ...eas.build.production.env, EXPO_PUBLIC_API_URL: BACKEND };

/** Runs one of Expo's programs as a build machine would, but with no network. */
export async function runNode(args: string[], cwd: string, settings: Record<string, string> = PRODUCTION) {
  const NODE_OPTIONS = `--import ${pathToFileURL('test/commands/loopback-only.js')}`;
  const env = { ...process.env, NODE_ENV: undefined, NODE_OPTIONS, ...EXPO_ENV, ...settings };
  return (await promisify(execFile)(process.execPath, args, { cwd, env })).stdout;
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'wind-chill-phone-'));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}
