import { booksOf } from '../../apps/server/test/ledger/books';
import { expect, test } from '../support/fixtures';
import { button, dialog, expectAccessible, field, shown } from '../support/gestures';

test('acceptance check 5: a part payment leaves the rest, and one beyond it is refused', async ({
  server,
  lab,
  openAs,
}) => {
  const books = await booksOf(server, lab, { clinicName: 'Riverside Dental' });
  const entry = await books.invoice('200');
  const page = await openAs(lab.admin, '/finance');
  await page.getByRole('button', { name: /Riverside Dental/ }).click();
  async function pay(amount) {
    await button(page, 'Record payment').click();
    await field(page, 'Amount').fill(amount);
    await button(dialog(page), 'Record payment').click();
  }

  await pay('50');
  await expect(page.getByRole('group', { name: 'Left', exact: true })).toContainText('$150.00');
  await expect(shown(page, 'Partial')).toBeVisible();
  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    /Payment of \S*50\.00 recordedAna Ribeiro/,
  );

  await pay('300');
  await expect(
    dialog(page).getByText('That is more than the USD 150.00 left to pay.'),
  ).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('300');
  await expectAccessible(page);
  expect(await books.reread(entry)).toMatchObject({ status: 'partial', paid: '50.00' });
});
