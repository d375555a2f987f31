import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { WINNIPEG } from '../forecasts';
import { button, expect, headline, openPlace, openTab, shown, test } from './app';
import { expectPainted, OUTLINE_LAND } from './map-canvas';
import { startProduction } from './production';

// Each test has a server of its own, so that it can take it away or give it a new release.
const withOwnServer = test.extend<{ server: { dist: string; origin: string; stop: () => Promise<unknown> } }>(
  {
    server: async ({ browserName: _ }, provide) => {
      const dist = await mkdtemp(join(tmpdir(), 'wind-chill-'));
      await cp('dist', dist, { recursive: true, filter: (file) => !/\.(?:br|gz)$/.test(file) });
      const server = { dist, ...(await startProduction({ dist })) };
      await provide(server);
      await server.stop();
      await rm(dist, { recursive: true });
    },
    baseURL: ({ server }, provide) => provide(server.origin),
    serviceWorkers: 'allow',
  },
);

async function visitOnce(page: Page) {
  await openPlace(page, WINNIPEG);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

function keptPaths(page: Page) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Gives every script a new name, as a new release does, and removes the old ones. */
async function release(web: string) {
  const renamed = (text: string) => text.replace(/\b(index|deferred)-(?=[0-9a-f]{32}\.js)/g, '$1-next');
  for (const file of await readdir(web, { recursive: true })) {
    if (!/\.(?:js|html)$/.test(file)) continue;
    const text = await readFile(join(web, file), 'utf8');
    await rm(join(web, file));
    await writeFile(
      join(web, renamed(file)),
      renamed(text).replace(/(url:"index\.html",revision:")/, '$1next'),
    );
  }
}

withOwnServer(
  'acceptance check 8, offline with cache: after one visit, every screen opens with no network',
  async ({ page, context, server }) => {
    await visitOnce(page);
    await button(page, 'Save place').click();
    await expect.poll(() => keptPaths(page)).toContainEqual(expect.stringMatching(/index\.json$/));
    await server.stop();
    await context.setOffline(true);

    await page.goto('/');
    await expect(headline(page)).toHaveText('−33°');
    await expect(shown(page, /^Offline – data from (\w+ )?\d\d:\d\d$/)).toBeVisible();
    await expect(page.getByRole('slider')).toBeVisible();

    await button(page, /^\w+day \d+ \w+/)
      .first()
      .click();
    await expect(page).toHaveURL(/\/day\//);
    await page.reload();
    await expect(shown(page, 'Hour by hour')).toBeVisible();
    await expect(page.getByTestId('hour').first()).toContainText('−33°');
    await button(page, 'Back').click();

    await openTab(page, 'Calculator');
    await button(page, /^Air minus 30 at 40 km\/h/).click();
    await expect(headline(page)).toHaveText('−48°');

    await openTab(page, 'Plan');
    await expect(shown(page, 'Best window')).toBeVisible();
    await page.getByRole('slider', { name: /^Ten days by the hour/ }).press('ArrowRight');
    await expect(page.getByTestId('grid-readout')).toContainText('Wind chill −33°');

    await openTab(page, 'Saved');
    await expect(button(page, 'Options for Winnipeg')).toBeVisible();
    await button(page, 'One hour later').click();
    await expect(shown(page, /\d\d:00, Winnipeg time$/)).toBeVisible();
    await expect(page.getByTestId('saved-row')).toContainText('−33°');

    await openTab(page, 'Map');
    await expectPainted(page, OUTLINE_LAND);
    await expect(shown(page, 'Offline – colours are missing. No colour does not mean mild.')).toBeVisible();

    await button(page, 'Settings').click();
    const download = page.waitForEvent('download');
    await shown(page, 'Export a backup').click();
    expect((await download).suggestedFilename()).toMatch(/\.json$/);

    await page.goto('/search');
    await page.getByLabel('Search places').fill('yellowknife');
    await button(page, 'Yellowknife Northwest Territories, Canada').click();
    await expect(shown(page, /^There is no connection/)).toBeVisible();
  },
);

withOwnServer(
  'the app is installable, and its worker keeps no answer of the API',
  async ({ page, context }) => {
    await visitOnce(page);
    await openPlace(page, { lat: 60, lon: 10, name: 'Hut' });
    const { installabilityErrors } = await (
      await context.newCDPSession(page)
    ).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    const kept = await keptPaths(page);
    const { icons } = await (await page.request.get('/manifest.webmanifest')).json();
    expect(kept).toEqual(
      expect.arrayContaining(['/index.html', ...icons.map(({ src }: { src: string }) => src)]),
    );
    expect(kept.filter((path) => /^\/(?:weather|alerts|observations|layer)|\.db$/.test(path))).toEqual([
      expect.stringMatching(/^\/places\/.*\/large-towns\.db$/),
    ]);

    const gazetteer = page.waitForRequest('**/*.db');
    await page.evaluate(() => dispatchEvent(new Event('appinstalled')));
    await gazetteer;
  },
);

withOwnServer(
  'a new release takes over at the next start, with stored data intact and no broken chunk',
  async ({ page, server }) => {
    await visitOnce(page);
    await openTab(page, 'Calculator');
    await page.getByRole('radio', { name: '°F' }).click();
    await server.stop();
    await release(join(server.dist, 'web'));
    Object.assign(
      server,
      await startProduction({ dist: server.dist, port: Number(new URL(server.origin).port) }),
    );
    const nextRelease = page.locator('script[src*="index-next"]');

    await page.goto('/');
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await expect(page.getByRole('slider')).toBeVisible();
    await expect(nextRelease).toHaveCount(0);

    await page.goto('/');
    await expect(nextRelease).toHaveCount(1);
    await expect(page.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
    await expect(headline(page)).toHaveText('−27°');
    await expect(page.getByRole('slider')).toBeVisible();
  },
);
