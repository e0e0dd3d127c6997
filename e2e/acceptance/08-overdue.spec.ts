import { step } from '../../apps/server/test/order-steps';
import { expect, test } from '../support/fixtures';
import { goTo, signIn } from '../support/gestures';
import { orderEntry } from '../support/orders';

test('acceptance check 8: an order due yesterday is flagged on the list and counted', async ({
  server,
  openAs,
}) => {
  const noon = '2127-03-31T12:00:00Z';
  server.clock.set(noon);
  const lab = await server.newLab();
  const late = await step(lab.admin, await lab.addOrder({ dueDate: '2127-03-30' }), 'advance');
  const onTime = await lab.addOrder({ dueDate: '2127-03-31' });
  const page = await openAs(null, '/orders');
  await page.clock.setSystemTime(noon);
  await signIn(page, lab.admin);

  await expect(orderEntry(page, late)).toContainText('1 day late');
  await expect(orderEntry(page, onTime)).toContainText('today');

  await goTo(page, 'Dashboard');
  await page.getByRole('button', { name: /^Overdue\D*1\b.*Oldest/ }).click();
  await expect(page).toHaveURL(/overdue=true/);
  await expect(orderEntry(page, { patientRef: 'PT-' })).toHaveText([/1 day late/]);
});
