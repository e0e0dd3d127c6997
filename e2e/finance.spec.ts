import { readFile } from 'node:fs/promises';
import { booksOf } from '../apps/server/test/ledger/books';
import { expect, test } from './support/fixtures';
import { button, choose, dialog, expectAccessible, field, shown } from './support/gestures';

const sum = (page, name) => page.getByRole('group', { name, exact: true });
const row = (within, name) => within.getByRole('button', { name });

test('a payment on account is spread by hand, and the clinic sees it @phone', async ({
  server,
  lab,
  openAs,
}) => {
  const books = await booksOf(server, lab, { clinicName: 'Riverside Dental' });
  for (const amount of ['50', '70']) await books.invoice(amount);
  const clinic = await openAs(await lab.addMember('client', books.client), '/invoices');
  await expect(sum(clinic, 'Balance')).toContainText('$120.00');

  const page = await openAs(lab.admin, '/finance');
  await button(page, 'Receive payment').click();
  await button(page, 'From: Choose').click();
  await expect(page.getByRole('option')).toBeVisible();
  await expectAccessible(page);
  await button(dialog(page), 'Close').click();
  await button(dialog(page), 'Riverside Dental').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('99,50');
  await expect(page.getByRole('region', { name: 'Goes to' })).toContainText(
    /50\.00In full.*49\.50In part/,
  );
  await button(page, 'Change').click();
  await field(page, 'To invoice #2').fill('70');
  await expect(shown(page, /20\.50 more than there is/)).toBeVisible();
  await field(page, 'To invoice #1').fill('');
  await expect(shown(page, /29\.50 will stay as credit/)).toBeVisible();
  await button(page, 'Record payment').click();
  await expect(sum(page, 'Left to receive')).toContainText('$50.00');

  await row(page, /#1 · Riverside Dental/).click();
  await row(page, /^Apply/).click();
  await expect(sum(page, 'Left')).toContainText('$20.50');

  await expect(sum(clinic, 'Balance')).toContainText('$20.50');
  await row(clinic, /Invoice #1/).click();
  await expect(clinic.getByRole('region', { name: 'Payments' })).toContainText(/part of \S*99\.50/);
  await expect(clinic.getByRole('region', { name: 'History' })).toHaveCount(0);
  await expectAccessible(clinic);
});

test('monthly rent is added, paid, reversed and exported, but not while offline @desktop', async ({
  lab,
  openAs,
}) => {
  const page = await openAs(lab.admin, '/finance?tab=payables');
  await button(page, 'Add payable').click();
  await row(page, /^Pay to:/).click();
  await page.getByRole('combobox').fill('Imobiliária Sé');
  await page.getByRole('option', { name: 'Imobiliária Sé' }).click();
  await field(page, 'Description').fill('Workshop');
  await field(page, 'Amount').fill('1,250');
  await choose(page, 'Category', 'Rent');
  await page.getByRole('switch', { name: 'Repeat every month' }).click();
  await button(page, 'Save').click();
  await expect(sum(page, 'Left to pay')).toContainText('$1,250.00');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Imobiliária Sé,Workshop,Rent');

  await row(page, /Imobiliária Sé/).click();
  await expect(shown(page, 'Repeats every month')).toBeVisible();
  await button(page, 'Record payment').click();
  await button(dialog(page), 'Record payment').click();
  await expect(sum(page, 'Left')).toContainText('$0.00');
  await row(page.getByRole('region', { name: 'Payments' }), /Transfer/).click();
  await button(page, 'Reverse').click();
  await field(page, 'Reason').fill('Wrong month');
  await button(page, 'Reverse payment').click();
  await expect(dialog(page)).toContainText('Ana Ribeiro · Wrong month');
  await button(dialog(page), 'Close').click();
  await expect(sum(page, 'Left')).toContainText('$1,250.00');

  await page.context().setOffline(true);
  await expect(button(page, 'Record payment')).toBeDisabled();
  await expect(shown(page, "Finance can't be changed offline")).toBeVisible();
});
