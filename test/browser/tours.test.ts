import { button, expect, shown, test } from './app';
import { messagesIn } from './catalogues';
import { clippedTexts, violations } from './inspect';
import { serveTiles, TILE_SERVER } from './map-canvas';
import { tour } from './tour/tour';

test.describe.configure({ timeout: 300_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** The fixed English messages of every catalogue that French words differently. */
function englishMessages() {
  const strings = (value: unknown): string[] =>
    typeof value === 'string' ? [value] : Object.values(Object(value)).flatMap(strings);
  const french = new Set(strings(messagesIn('fr')));
  return new Set(strings(messagesIn('en')).filter((message) => !french.has(message)));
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
      const backs = await button(page, 'Retour').evaluateAll((all) =>
        all.map((back) => back.getBoundingClientRect().left),
      );
      expect.soft(Math.max(0, ...backs), `${stop}: Back stays on the left`).toBeLessThan(44);
      await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    });
    await expect(shown(page, Object(messagesIn('fr')).shell.unreadable.body)).toHaveCSS('font-size', '30px');
  });
});

test('no screen or state has an axe violation, and only our backend, with two-decimal coordinates, and the tile server are asked', async ({
  page,
  context,
  origin,
}) => {
  const urls: URL[] = [];
  context.on('request', (request) => urls.push(new URL(request.url())));
  await serveTiles(page);
  await tour(page, 'en', async (stop) => {
    await expect(page).toHaveTitle(/Wind Chill Weather$/);
    expect.soft(await violations(page), stop).toEqual([]);
  });

  expect(new Set(urls.map((url) => url.origin))).toEqual(new Set([origin, TILE_SERVER]));
  // The links that the tour itself opens are the only other addresses with a query.
  const asked = urls
    .filter(({ pathname, search }) => search && pathname !== '/')
    .map(({ pathname, search }) => pathname + search);
  expect(asked).toContain('/weather?lat=62.4&lon=-114.51&days=10');
  const coarse =
    /^\/(weather|alerts|observations)\?lat=-?\d+(\.\d\d?)?&lon=-?\d+(\.\d\d?)?(&days=10|&lang=en)?$/;
  expect(asked.filter((address) => !coarse.test(address))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test.describe('in the dark theme at 1100 points', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 1100, height: 844 } });

  test('no screen or state has an axe violation', async ({ page }) => {
    await tour(page, 'en', async (stop) => expect.soft(await violations(page), stop).toEqual([]));
  });
});

test('a tour fails on a message that was renamed', () => {
  expect(() => Object(messagesIn('en')).map.renamed).toThrow('There is no message text.map.renamed');
});
