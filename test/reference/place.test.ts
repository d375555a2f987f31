import { resolve } from 'node:path';

import { chromium, expect as expectPage } from '@playwright/test';
import { onTestFinished, test } from 'vitest';

import { openMeteoRecording } from './recordings';
import { launchOptions, phone } from '../browser/chromium';
import { startServer } from '../server/live-server';

async function openRecording(file: string) {
  const { point, nowMs, respond } = openMeteoRecording(file);
  const server = await startServer({}, { nowMs, webRoot: resolve('dist/web') });
  server.openMeteo.respond = respond;
  // The app goes by the server's clock, which Node would otherwise take from the system.
  server.app.server.prependListener('request', (_, response) =>
    response.setHeader('date', new Date(nowMs).toUTCString()),
  );
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch(launchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ ...phone, serviceWorkers: 'block' });
  await page.clock.install({ time: nowMs });
  await page.goto(`${origin}/?lat=${point.lat}&lon=${point.lon}&name=Recorded`);
  return page;
}

test('the Lac Mann recording goes through the real provider to the Place screen in Chromium', async () => {
  const page = await openRecording('lac-mann-quebec-2025-01-deep-cold.json');
  await expectPage(page.getByTestId('headline')).toHaveText('−37°', { timeout: 60_000 });
  await expectPage(page.getByText('Coldest: Tue 09:00, −40°')).toBeVisible();
  await expectPage(page.getByRole('button', { name: /, air from / })).toContainText([
    '−37°',
    '−40°',
    '−36°',
    '−30°',
    '−36°',
    '−22°',
    '−32°',
  ]);
});

test('so does the Andes one, whose rows of 06:00 to 21:00 are snow from 05:00 until 21:00', async () => {
  const page = await openRecording('andes-chile-2026-07-southern-winter.json');
  await expectPage(page.getByTestId('headline')).toHaveText('−4°', { timeout: 60_000 });
  await expectPage(page.getByTestId('hero')).toContainText('Snow until 21:00, 16 cm');
  await expectPage(page.getByTestId('precipitation-bar')).toHaveCount(15, { timeout: 60_000 });
  await expectPage(page.getByText('16 cm of snow', { exact: true })).toBeVisible();
  await expectPage(page.getByRole('button', { name: /, air from / })).toContainText(
    [16, 6, 25, 9, 0.9, 14].map((cm) => `, ${cm} cm of snow`),
  );
});
