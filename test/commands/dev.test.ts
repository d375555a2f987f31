import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { pathToFileURL } from 'node:url';

import { chromium, expect as expectPage } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';

import { launchOptions, phone } from '../browser/chromium';

function isFree(port: number) {
  const probe = createServer().listen(port, '127.0.0.1');
  return once(probe, 'listening').then(
    () => once(probe.close(), 'close').then(() => true),
    () => false,
  );
}

test('`npm run dev` opens Winnipeg with sample weather and a clean console, contacts nothing outside, and Ctrl-C frees both ports', async () => {
  // A process group of its own, which is what a terminal interrupts.
  const dev = spawn('npm', ['run', 'dev'], {
    detached: true,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      NODE_OPTIONS: `--import ${pathToFileURL('test/commands/loopback-only.js')}`,
    },
  });
  const interrupt = () => process.kill(-Number(dev.pid), 'SIGINT');
  const ended = once(dev, 'close');
  onTestFinished(() => void (dev.exitCode ?? dev.signalCode ?? interrupt()));
  let output = '';
  for (const stream of [dev.stdout, dev.stderr]) stream.on('data', (chunk) => (output += chunk));
  await expect.poll(() => dev.exitCode !== null || output.includes('Ready'), { timeout: 480_000 }).toBe(true);
  expect(output).toContain('Open http://localhost:8081');

  const browser = await chromium.launch(launchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage(phone);
  page.setDefaultTimeout(240_000);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const complaints: string[] = [];
  page.on('console', (line) => {
    // Software WebGL remarks on its own speed.
    const fromDriver = line.text().includes('GL Driver Message (OpenGL, Performance');
    if (['error', 'warning'].includes(line.type()) && !fromDriver) complaints.push(line.text());
  });
  page.on('pageerror', (error) => complaints.push(String(error)));
  await page.goto('http://localhost:8081');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search places').fill('winnipeg');
  await page.getByRole('button', { name: 'Winnipeg Manitoba, Canada' }).click();
  await expectPage(page.getByTestId('headline')).toHaveText(/^−\d+°$/, { timeout: 60_000 });
  await expectPage(page.getByRole('link', { name: /Sample weather, not a forecast/ })).toBeInViewport();
  await page.getByRole('slider').first().press('End');
  await page.getByRole('button', { name: 'Save place' }).click();
  const tile = page.waitForResponse('**/layer/**/*.png');
  for (const name of ['Plan', 'Saved', 'Calculator', 'Map']) {
    await page.getByRole('tab', { name }).dispatchEvent('click');
    await expectPage(page).toHaveTitle(new RegExp(`^${name}`), { timeout: 60_000 });
  }
  await page.getByRole('button', { name: 'Pin the centre of the map' }).click();
  await expectPage(page.getByRole('dialog')).toContainText('°', { timeout: 60_000 });
  expect((await tile).status()).toBe(200);
  expect(complaints).toEqual([]);
  expect(origins).toEqual(new Set(['http://localhost:8081', 'http://localhost:8787']));

  interrupt();
  await ended;
  expect([await isFree(8081), await isFree(8787)]).toEqual([true, true]);
  expect(output).not.toContain('Refused a connection');
});
