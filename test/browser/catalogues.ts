import { readdirSync } from 'node:fs';

import { build } from 'esbuild';

const FOLDER = 'client/src/i18n/catalogues';

// Bundled, because the app's workspace is CommonJS and core is not, and Playwright cannot load that mix.
const { outputFiles } = await build({
  stdin: {
    contents: readdirSync(FOLDER)
      .map((file) => `export * from './${file}';`)
      .join('\n'),
    resolveDir: FOLDER,
  },
  bundle: true,
  format: 'esm',
  write: false,
});

/** Everything that the app's text modules export, by name. */
export const catalogues = await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
