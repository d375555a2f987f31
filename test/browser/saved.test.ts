import { button, expect, headline, openTab, shown, stage, test } from './app';
import { centre, drag, finger, mouse, names, pickUp, row, savePlaces, stroke } from './saved-places';

test.beforeEach(({ page }) => stage(page));

test('acceptance check 4, search, open and save: the place is in Saved with its cached wind chill', async ({
  page,
}) => {
  await page.goto('/saved');
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await button(page, 'Find a place').click();
  await page.getByLabel('Search places').fill('winnipeg');
  await button(page, /^Winnipeg Manitoba/).click();
  await expect(headline(page)).toHaveText('−33°');
  await button(page, 'Save place').click();
  await page.route('**/weather?*', (route) => route.abort());
  await openTab(page, 'Saved');
  await expect(
    button(page, /^Winnipeg, Manitoba, wind chill minus 33, high risk, northwest 30 km\/h, Updated/),
  ).toContainText('−33°');
  await expect(shown(page, 'Weather data by Open-Meteo.com')).toBeInViewport();
});

for (const [device, pointerOf] of Object.entries({ mouse, finger })) {
  test.describe(`with a ${device}`, () => {
    test.use({ hasTouch: device === 'finger' });

    test('the slider and its keys choose an hour, and the header says which, on whose clock', async ({
      page,
    }) => {
      await savePlaces(page, 'A');
      const slider = page.getByRole('slider', { name: 'Time' });
      await page.getByRole('radio', { name: 'Sat', exact: true }).click();
      const { width } = await slider.boundingBox();
      await stroke(await pointerOf(page), slider, { x: -(width - 32) / 4, y: 0 });
      await expect(shown(page, 'Sat 06:00, A time')).toBeInViewport();
      await slider.press('End');
      await expect(slider).toHaveAttribute('aria-valuetext', 'Sat 16 Jan 23:00, A time');
      await expect(page.getByRole('radio', { name: 'Sat 16', checked: true })).toBeInViewport();
      await slider.press('Home');
      await expect(page.getByRole('radio', { name: 'Now', checked: true })).toBeInViewport();
    });

    test('field case: a stray swipe is undone in place; a handle drags, a long press renames and a tap opens', async ({
      page,
    }) => {
      await savePlaces(page, 'A', 'B', 'C');
      const pointer = await pointerOf(page);

      await test.step('a short swipe neither deletes nor opens', async () => {
        await stroke(pointer, button(page, /^A,/), { x: -30, y: 0 });
        await stroke(pointer, button(page, 'Options for C'), { x: -30, y: 0 });
      });
      await stroke(pointer, button(page, /^B,/), { x: -170, y: 0 });
      await expect(names(page)).toHaveText(['A', 'C']);
      await expect(page).toHaveURL('/saved');
      await button(page, 'Undo').click();
      await expect(names(page)).toHaveText(['A', 'B', 'C']);

      await drag(pointer, row(page, 'A'), row(page, 'C'));
      await expect(names(page)).toHaveText(['B', 'C', 'A']);

      // This row lies where the dialog's buttons appear, so letting go must not press one.
      const { y } = await centre(button(page, /^A,/));
      await page.setViewportSize({ width: 390, height: 2 * Math.round(y - 75) });
      await pointer.down(await centre(button(page, /^A,/)));
      await expect(page.getByRole('dialog', { name: 'Rename' })).toBeVisible();
      await pointer.up();
      await page.keyboard.type('<b>Hut</b>');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('dialog')).toBeHidden();

      await page.reload();
      await expect(names(page)).toHaveText(['B', 'C', '<b>Hut</b>']);
      await stroke(pointer, button(page, /^B,/), { x: 0, y: 0 });
      await expect(page.getByRole('heading', { level: 1, name: 'B', exact: true })).toBeVisible();
    });
  });
}

test.describe('a list longer than the screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 600 } });

  test('scrolls under a finger, and its rows drag to the right place once scrolled', async ({ page }) => {
    await savePlaces(page, ...'ABCDEF');
    const pointer = await finger(page);
    const list = page.getByTestId('saved-list');

    await expect(async () => {
      await stroke(pointer, list, { x: 0, y: -160 });
      expect(
        await list.evaluate((view) => view.scrollHeight - view.clientHeight - view.scrollTop),
      ).toBeLessThan(1);
    }).toPass({ intervals: [0] });

    await drag(pointer, row(page, 'F'), row(page, 'E'));
    await expect(names(page)).toHaveText([...'ABCDFE']);

    await test.step('picking a row up and putting it back moves neither it nor the list', async () => {
      // Away from the list's edges, where a held row makes it scroll.
      await row(page, 'C').evaluate((view) => view.scrollIntoView({ block: 'center' }));
      const centred = await list.evaluate((view) => Math.round(view.scrollTop));
      for (const top of [centred + 25, centred - 45]) {
        await list.evaluate((view, to) => void (view.scrollTop = to), top);
        await pickUp(pointer, row(page, 'C'));
        await pointer.up();
        await expect(row(page, 'C')).toHaveCSS('border-top-color', 'rgb(255, 255, 255)');
        await expect(list).toHaveJSProperty('scrollTop', top);
      }
    });
    await drag(pointer, row(page, 'C'), row(page, 'B'));
    await expect(names(page)).toHaveText([...'ACBDFE']);
  });
});

test('by keyboard the menu moves, renames and deletes, and focus returns to the list', async ({ page }) => {
  await savePlaces(page, 'A', 'B');
  async function keys(...pressed: string[]) {
    for (const key of pressed) await page.keyboard.press(key);
  }
  async function openMenu(name: string) {
    await expect(button(page, `Options for ${name}`)).toBeFocused();
    await keys('Enter');
    await expect(button(page, 'Rename')).toBeFocused();
  }

  await button(page, 'One hour later').focus();
  await keys('Tab', 'Tab');
  await openMenu('A');
  await keys('Escape');
  await openMenu('A');
  await keys('Tab', 'Enter');
  await expect(names(page)).toHaveText(['B', 'A']);

  await openMenu('A');
  await keys('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await keys('ControlOrMeta+a', 'Z', 'Enter');
  await openMenu('Z');
  await keys('Tab', 'Tab', 'Enter');
  await expect(names(page)).toHaveText(['B']);
  await expect(button(page, 'Options for B')).toBeFocused();
  await keys('Shift+Tab', 'Enter');
  await expect(page.getByRole('heading', { level: 1, name: 'B', exact: true })).toBeVisible();
});

test('two deletions are both undone, and the browser’s Back retraces the tabs and leaves no dialog behind', async ({
  page,
}) => {
  await savePlaces(page, 'A', 'B');
  for (const name of ['A', 'B']) {
    await button(page, `Options for ${name}`).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expect(names(page)).toHaveText(['A', 'B']);

  await button(page, /^A,/).click();
  await expect(page).toHaveURL('/');
  await page.goBack();
  await button(page, 'Options for A').click();
  await page.goBack();
  await expect(headline(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
