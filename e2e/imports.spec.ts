import { readFile } from 'node:fs/promises';
import { csv, unzipped, workbook } from '../apps/server/test/spreadsheets';
import { expect, test } from './support/fixtures';
import { button, choose, expectAccessible, field, goTo, shown } from './support/gestures';

const row = (page, title) =>
  page.getByRole('main').getByRole('button', { name: new RegExp(`^${title}`) });

async function handIn(page, opener, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('a new lab goes from sign-up through three imports to its first order, and takes it all out again', async ({
  openAs,
}, { testId }) => {
  const page = await openAs(null, '/sign-up');
  await field(page, 'Your name').fill('Ana Ribeiro');
  await field(page, 'E-mail').fill(`${testId}@lab.example`);
  await field(page, 'Password').fill('a long password');
  await button(page, 'Continue').click();
  await field(page, 'Lab name').fill('Quay Dental Lab');
  await choose(page, 'Currency', 'EUR');
  await button(page, 'Create lab').click();
  await expect(button(page, 'Import your price list')).toBeVisible();
  await goTo(page, 'Dashboard');
  await button(page, 'Import from spreadsheets').click();
  await row(page, 'Continue your own numbers').click();
  await field(page, 'Next order number').fill('5200');
  await button(page, 'Save numbers').click();
  await expect(shown(page, 'Next order #5200')).toBeVisible();

  await row(page, 'Clients').click();
  await handIn(
    page,
    'Choose a file',
    'clients.csv',
    csv('Who;Credit limit', 'Clínica São João;12.500,50', 'Oak Street;'),
  );
  await expect(button(page, 'Import')).toBeDisabled();
  await choose(page, 'A · Who', 'Clinic');
  await expect(shown(page, 'Credit limit: 12500.50')).toBeVisible();
  await button(page, 'Import 2 clients').click();

  await button(page, 'Next: services').click();
  const prices = await workbook({
    Prices: [
      ['Product', 'Price', 'Lead time', 'Route'],
      ['Zirconia crown', 120, 5, 'Design > Milling > Glaze'],
    ],
  });
  await handIn(page, 'Choose a file', 'prices.xlsx', prices);
  await expect(shown(page, 'New stages: Design, Milling, Glaze.')).toBeVisible();
  await button(page, 'Import 1 service').click();
  await expect(shown(page, '1 service imported')).toBeVisible();

  await button(page, 'Back').click();
  await row(page, 'Open invoices').click();
  const debts = (client) =>
    csv(
      'Client,Issued,Amount',
      'Clínica São João,03/04/2020,385.35',
      `${client},2020-05-01,-80.00`,
    );
  await handIn(page, 'Choose a file', 'debts.csv', debts('Oak Stret'));
  await expect(shown(page, 'Row 3 · column A · Client')).toBeVisible();
  await expectAccessible(page);
  await handIn(page, 'Replace', 'debts.csv', debts('Oak Street'));
  await expect(shown(page, '80.00 credit')).toBeVisible();
  await button(page, '3 April 2020').click();
  await button(page, 'Import 2 balances').click();
  await button(page, 'See them').click();
  await expect(shown(page, '€385.35').first()).toBeVisible();

  await goTo(page, 'Dashboard');
  await button(page, 'Create your first order').click();
  await choose(page, 'Client', 'Oak Street');
  await field(page, 'Patient reference').fill('HN-4408');
  await choose(page, 'Service', 'Zirconia crown');
  await page.getByRole('checkbox', { name: 'Tooth 14' }).click();
  await button(page, 'Create order').click();
  await expect(page.getByRole('heading', { name: /#5200/ })).toBeVisible();

  await page.goto('/settings/close-lab');
  const downloading = page.waitForEvent('download');
  await row(page, 'Export the lab').click();
  const download = await downloading;
  // Not a blob: the browser fetched it by itself.
  expect(download.url()).toMatch(/^http.*\/api\/export$/);
  const zip = await unzipped(await readFile(await download.path()));
  expect(String(zip['orders.csv'])).toContain('HN-4408');
});
