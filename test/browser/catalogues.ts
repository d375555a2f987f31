import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

// The app's workspace is CommonJS, whose names Node cannot import from TypeScript.
const load = createRequire(import.meta.url);

/** Everything that the app's text modules export, by name. */
export const catalogues = Object.assign(
  {},
  ...readdirSync('client/src/text').map((file) => load(`../../client/src/text/${file}`)),
);
