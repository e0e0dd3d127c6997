import { expect, test } from '../support/fixtures';
import { button, choose, field, goTo, shown } from '../support/gestures';

test('acceptance check 1: a new lab starts at zero and is prompted to add a service', async ({
  server,
  openAs,
}, { testId }) => {
  const owner = { email: `${testId}@lab.example`, password: 'a long password' };
  const page = await openAs(null);
  await button(page, 'Create a lab').click();
  await field(page, 'Your name').fill('Ana Ribeiro');
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Password').fill('short');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await button(page, 'Back to sign in').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Continue').click();

  await field(page, 'Lab name').fill('Quay Dental Lab');
  await choose(page, 'Currency', 'EUR');
  await button(page, 'Saturday').click();
  await button(page, 'Create lab').click();
  await expect(page).toHaveURL('/services');
  expect((await server.signInAgain(owner)).lab).toMatchObject({
    name: 'Quay Dental Lab',
    currency: 'EUR',
    workingDays: [1, 2, 3, 4, 5, 6],
  });

  await goTo(page, 'Dashboard');
  for (const name of [
    /^Open.* 0$/,
    /^Overdue 0$/,
    /^Due in 48 h 0$/,
    /^Receivables.* €0$/,
    /^Payables.* €0$/,
    /^Revenue.* €0$/,
  ])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await button(page, 'Add a service').click();
  await button(page, 'Start with common services').click();
  await page.getByRole('button', { name: 'Next: add a client' }).click();
  await field(page, 'Clinic name').fill('Riverside Dental');
  await button(page, 'Save client').click();
  await page.getByRole('button', { name: 'Next: create your first order' }).click();
  await expect(page).toHaveURL('/orders/new');
});
