import { execFileSync } from 'node:child_process';
import { copyFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { build } from 'esbuild';

import { CLIENT, EXPO_CLI, EXPO_ENV, ROOT } from './expo';
import { finishWeb } from './finish-web';
import { precompress } from './precompress';

const ZONE_MAP = 'timezones.geojson.geo.dat';

// For tests: the same code, minified and compressed with less effort.
const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;
const dist = join(ROOT, 'dist');
const web = join(dist, 'web');

await rm(dist, { recursive: true, force: true });

console.log('Building the web app (a few minutes the first time)');
// Terser takes a third of Metro's time, and each worker warms Babel up anew while the other suites wait for a core.
const effort = quick ? ['--no-minify', '--max-workers', String(Math.ceil(availableParallelism() / 2))] : [];
execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', web, ...effort], {
  cwd: CLIENT,
  env: { ...process.env, ...EXPO_ENV },
  stdio: 'inherit',
});

if (quick) {
  const scripts = join(web, '_expo/static/js/web');
  await build({
    absWorkingDir: scripts,
    entryPoints: ['*.js'],
    outdir: '.',
    allowOverwrite: true,
    minify: true,
    tsconfigRaw: {},
  });
}

await finishWeb(web);

console.log('Compressing it');
await precompress(web, { quick });

console.log('Building the server');
await build({
  entryPoints: {
    server: join(ROOT, 'server/src/main.ts'),
    'painter-thread': join(ROOT, 'server/src/layer/painter-thread.ts'),
  },
  outdir: dist,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  banner: {
    js: [
      "const require = (await import('node:module')).createRequire(import.meta.url);",
      // geo-tz reads its map from this folder, and looks at the setting as it loads.
      'process.env.GEO_TZ_DATA_PATH = import.meta.dirname;',
    ].join('\n'),
  },
  // The content security policy must name the tile host that the web app was built with.
  define: {
    'process.env.EXPO_PUBLIC_TILES_URL': JSON.stringify(process.env.EXPO_PUBLIC_TILES_URL) ?? 'undefined',
  },
});
await copyFile(join(ROOT, 'node_modules/geo-tz/data', ZONE_MAP), join(dist, ZONE_MAP));

console.log(
  quick
    ? 'Built dist/, lightly compressed. To deploy it, first run: npm run build'
    : 'Built dist/. Run it with: npm start',
);
