import { readFile } from 'node:fs/promises';
import { booksOf } from '../apps/server/test/ledger/books';
import { expect, test } from './support/fixtures';
import { button, choose, dialog, expectAccessible, field, goTo, shown } from './support/gestures';
import { countTaps } from './support/taps';

const sum = (page, name) => page.getByRole('group', { name, exact: true });
const row = (within, name) => within.getByRole('button', { name });

test('a payment on account is spread by hand, the clinic sees it, and another takes four taps', async ({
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
  await expect(page.getByRole('option')).toContainText(/owes \S*120\.00/);
  await expectAccessible(page);
  await page.getByRole('option').click();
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

  await row(page, /^#1\b.*Riverside Dental/).click();
  await row(page, /^Apply/).click();
  await expect(sum(page, 'Left')).toContainText('$20.50');

  await expect(sum(clinic, 'Balance')).toContainText('$20.50');
  await row(clinic, /#1\b/).click();
  await expect(clinic.getByRole('region', { name: 'Payments' })).toContainText(/part of \S*99\.50/);
  await expect(clinic.getByRole('region', { name: 'History' })).toHaveCount(0);
  await expectAccessible(clinic);

  // The last of many clinics by name, and the one that owes least.
  for (let owed = 100; owed < 125; owed++) await (await booksOf(server, lab)).invoice(String(owed));
  const last = await booksOf(server, lab, { clinicName: 'Zenith Dental' });
  for (const amount of ['4', '6']) await last.invoice(amount);
  await page.goBack();
  await goTo(page, 'Dashboard');
  const taps = await countTaps(page);
  await goTo(page, 'Finance');
  await button(page, 'Receive payment').click();
  await page.getByRole('option', { name: 'Zenith Dental' }).click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('10');
  await button(page, 'Record payment').click();
  await expect(shown(page, /Payment of \S*10\.00 recorded/)).toBeVisible();
  expect(await last.account()).toMatchObject({ balance: '0.00', credit: '0.00' });
  expect(await taps()).toBe(4);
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
