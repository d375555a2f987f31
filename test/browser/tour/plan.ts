import { choose, field, type Leg, LONGEST_NAME } from './leg';
import { button, closeDialog, openTab } from '../app';

export const plan: Leg = async ({ page, text: { common, form, notify, plan }, at }) => {
  await openTab(page, common.plan);
  await at('Plan, not set up', plan.noLimit);
  await button(page, plan.setLimit).click();
  await choose(page, form.preset.children);
  await at('Plan, the limit’s form');
  await closeDialog(page, common.save);
  await button(page, plan.addHours).click();
  for (const option of await page
    .getByRole('dialog')
    .getByRole('button', { expanded: false })
    .elementHandles())
    await option.click();
  await choose(page, form.ownLimit);
  await button(page, common.save).click();
  await at('Plan, the hours’ form with errors', form.badTime);
  await choose(page, plan.template.run);
  await choose(page, form.ownLimit);
  await choose(page, form.preset.racing);
  await field(page, form.name).fill(LONGEST_NAME);
  await field(page, form.from).fill('22');
  await field(page, form.toOptional).fill('6');
  await choose(page, notify.when.always);
  await at(
    'Plan, the hours’ form with its notification',
    notify.phoneOnly,
    new RegExp(`^${notify.next('')}`),
  );
  await closeDialog(page, common.save);
  await button(page, plan.changeWindow).click();
  await at('Plan, the window’s form', form.ahead);
  await closeDialog(page, common.cancel);
  await page.getByRole('button', { expanded: false }).first().click();
  await at('Plan, set up, with a cell’s worst time');
};

export const planOffline: Leg = async ({ page, text: { common, place }, at }) => {
  await openTab(page, common.plan);
  await at('Plan, offline and stale', new RegExp(`^${place.offline('')}`));
};
