import type { Locator, Page } from '@playwright/test';
import type { Place } from '@windchill/core/places/place';

import { button, expect, followLink, headline, linkTo, openTab, shown, withoutGazetteer } from './app';

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  down(at: Point): Promise<unknown>;
  move(to: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

export const names = (page: Page) => page.getByTestId('saved-name');
export const row = (page: Page, name: string) =>
  page.getByTestId('saved-row').filter({ has: page.getByText(name, { exact: true }) });

/** Saves each place with its star. */
export async function starPlaces(page: Page, places: Place[]) {
  await withoutGazetteer(page);
  for (const [index, place] of places.entries()) {
    await (index === 0 ? page.goto(linkTo(place)) : followLink(page, linkTo(place)));
    await button(page, 'Save place').click();
    await expect(button(page, 'Remove from Saved')).toBeVisible();
    await expect(shown(page, 'Added to Saved')).toBeVisible();
    await expect(headline(page)).toBeVisible();
  }
}

/** Saves a place under each name, and opens Saved. */
export async function savePlaces(page: Page, ...wanted: string[]) {
  await starPlaces(
    page,
    wanted.map((name, index) => ({ name, lat: 50 + index, lon: -97 })),
  );
  await openTab(page, 'Saved');
  await expect(page.getByTestId('saved-row').first()).toContainText('°');
}

export async function mouse(page: Page): Promise<Pointer> {
  return {
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  };
}

/** Touches that go through the browser's own gesture recognition, scrolling included. */
export async function finger(page: Page): Promise<Pointer> {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (at) => touch('touchStart', at),
    move: (to) => touch('touchMove', to),
    up: () => touch('touchEnd'),
  };
}

export async function centre(target: Locator): Promise<Point> {
  await expect(target).toBeVisible();
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Moves a pointer that is down, a few points at a time. */
async function slide(pointer: Pointer, from: Point, by: Point) {
  const steps = Math.ceil(Math.hypot(by.x, by.y) / 12);
  for (let step = 1; step <= steps; step++) {
    await pointer.move({ x: from.x + (by.x * step) / steps, y: from.y + (by.y * step) / steps });
  }
}

export async function stroke(pointer: Pointer, target: Locator, by: Point) {
  const from = await centre(target);
  await pointer.down(from);
  await slide(pointer, from, by);
  await pointer.up();
}

/** Takes a row by its handle, and waits for it to lift. */
export async function pickUp(pointer: Pointer, held: Locator) {
  const handle = held.getByTestId('drag-handle');
  await handle.click({ trial: true });
  const from = await centre(handle);
  await pointer.down(from);
  await expect(held).toHaveCSS('border-top-color', 'rgb(26, 91, 200)');
  return from;
}

/** Carries a row to where another is, and lets go once that one has made way. */
export async function drag(pointer: Pointer, held: Locator, onto: Locator) {
  const from = await pickUp(pointer, held);
  const { y } = await centre(onto);
  await slide(pointer, from, { x: 0, y: y - from.y });
  await expect.poll(async () => Math.abs((await centre(onto)).y - y)).toBeGreaterThan(40);
  await pointer.up();
}
