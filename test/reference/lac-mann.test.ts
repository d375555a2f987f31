import { resolve } from 'node:path';

import { chromium, expect as expectPage } from '@playwright/test';
import { onTestFinished, test } from 'vitest';

import { openMeteoRecording } from './recordings';
import { launchOptions, phone } from '../browser/chromium';
import { startServer } from '../server/live-server';

test('the Lac Mann recording goes through the real provider to the Place screen in Chromium', async () => {
  const { point, nowMs, respond } = openMeteoRecording('lac-mann-quebec-2025-01-deep-cold.json');
  const server = await startServer({}, { nowMs, webRoot: resolve('dist/web') });
  server.openMeteo.respond = respond;
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch(launchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ ...phone, serviceWorkers: 'block' });
  await page.clock.install({ time: nowMs });
  await page.goto(`${origin}/?lat=${point.lat}&lon=${point.lon}&name=Lac%20Mann`);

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
