import { expect, test } from './app';
import { catalogues } from './catalogues';
import { clippedTexts, violations } from './inspect';
import { serveTiles, TILE_SERVER } from './map-canvas';
import { tour } from './tour';

test.describe.configure({ timeout: 300_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 1100],
] as const) {
  test(`no screen or state has an axe violation, in the ${colorScheme} theme at ${width} points`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await tour(page, 'en', async (stop) => expect.soft(await violations(page), stop).toEqual([]));
  });
}

/** The fixed English messages of every catalogue that French words differently. */
function englishMessages() {
  const strings = (value: unknown): string[] =>
    typeof value === 'string' ? [value] : Object.values(Object(value)).flatMap(strings);
  const all = Object.values<{ en?: unknown; fr?: unknown }>(catalogues);
  const french = new Set(all.flatMap(({ fr }) => strings(fr)));
  return new Set(all.flatMap(({ en }) => strings(en)).filter((message) => !french.has(message)));
}

test.describe('on a French device, at 320 points with text at 200%', () => {
  test.use({ locale: 'fr-CA', viewport: { width: 320, height: 640 } });

  test('every screen and state is in French, and nothing is clipped', async ({ page, context }) => {
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const english = englishMessages();
    expect(english).toContain('High risk');
    await tour(page, 'fr', async (stop) => {
      const phrases = (await page.locator('body').innerText()).split(/\n| · /);
      expect
        .soft(
          phrases.filter((phrase) => english.has(phrase)),
          stop,
        )
        .toEqual([]);
      expect.soft(await clippedTexts(page), stop).toEqual([]);
    });
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    await expect(page.getByText(/^Connectez-vous/)).toHaveCSS('font-size', '30px');
  });
});

test('a whole tour asks only our backend, with two-decimal coordinates, and the tile server', async ({
  page,
  context,
  origin,
}) => {
  const urls: URL[] = [];
  context.on('request', (request) => urls.push(new URL(request.url())));
  await serveTiles(page);
  await tour(page, 'en', () => expect(page).toHaveTitle(/Wind Chill Weather$/));

  expect(new Set(urls.map((url) => url.origin))).toEqual(new Set([origin, TILE_SERVER]));
  // The links that the tour itself opens are the only other addresses with a query.
  const asked = urls
    .filter(({ pathname, search }) => search && pathname !== '/')
    .map(({ pathname, search }) => pathname + search);
  expect(asked).toContain('/weather?lat=62.4&lon=-114.51&days=10');
  const coarse = /^\/(weather|alerts)\?lat=-?\d+(\.\d\d?)?&lon=-?\d+(\.\d\d?)?&(days=10|lang=en)$/;
  expect(asked.filter((address) => !coarse.test(address))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});
