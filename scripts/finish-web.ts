import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DOWNLOAD_FOLDER, LARGE_TOWNS_FILE } from '@windchill/gazetteer/download-index';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { CLIENT } from './expo';
import { publishPlaces } from './publish-places';

/** Adds the first-paint script. The app's code is asked for before it, and so gets the connection that is already open. */
async function completeHead(web: string): Promise<void> {
  await build({
    entryPoints: [join(CLIENT, 'first-paint.ts')],
    outdir: join(web, 'assets'),
    entryNames: '[name]-[hash]',
    minify: true,
  });
  const files = await readdir(web, { recursive: true });
  function urlOf(pattern: RegExp): string {
    const file = files.find((name) => pattern.test(name));
    if (!file) throw new Error(`The export has no file like ${pattern}`);
    return `/${file.replaceAll('\\', '/')}`;
  }
  const tags = [
    `<link rel="preload" as="script" href="${urlOf(/[\\/]index-\w+\.js$/)}" />`,
    `<script src="${urlOf(/first-paint-\w+\.js$/)}"></script>`,
  ];
  const page = join(web, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags.join('')}</head>`));
}

/** The worker holds the app's files only. It has no rule for the API, so it can never serve old weather. */
async function writeServiceWorker(web: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(web, 'sw.js'),
    globDirectory: web,
    globPatterns: ['**'],
    // The app keeps the whole gazetteer itself, and only for those who need it.
    globIgnores: [`${DOWNLOAD_FOLDER}/!(${LARGE_TOWNS_FILE})`],
    dontCacheBustURLsMatching: /^(?:_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 4_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(?:weather|alerts|observations|layer|health|openapi\.json)/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Makes Expo's export an app that starts fast and works offline. */
export async function finishWeb(web: string): Promise<void> {
  await rm(join(web, 'metadata.json'));
  await publishPlaces(web);
  await completeHead(web);
  await writeServiceWorker(web);
}
