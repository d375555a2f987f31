import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const CLIENT = fileURLToPath(new URL('../client', import.meta.url));
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's command line from contacting anything. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
