import { expect, test } from '../support/fixtures';
import { button, choose, dialog, field, goTo, shown } from '../support/gestures';
import { region, timeline } from '../support/orders';

test('acceptance checks 2, 3, 4: an order is taken, passes three stages and is invoiced', async ({
  lab,
  openAs,
}) => {
  await lab.addClient({ clinicName: 'Clinic A' });
  await lab.addService({ name: 'Zirconia crown' });
  const page = await openAs(lab.admin, '/orders');
  const status = (name) => shown(page, new RegExp(`^${name}$`)).last();

  await button(page, 'Create your first order').click();
  await choose(page, 'Client', 'Clinic A');
  await field(page, 'Patient reference').fill('JM-2291');
  await choose(page, 'Service', 'Zirconia crown');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Create order').click();
  await expect(region(page, 'Work')).toContainText(/Total\s*\$200\.00/);
  await expect(status('Received')).toBeVisible();

  for (const step of ['Move to Model', 'Move to Design', 'Move to Glaze', 'Mark ready'])
    await button(page, step).click();
  await expect(timeline(page)).toHaveText([/Model.+ – /, /Design.+ – /, /Glaze.+ – /]);
  await expect(status('Ready')).toBeVisible();

  await button(page, 'Mark delivered').click();
  await expect(dialog(page)).toContainText('Clinic A will be invoiced $200.00');
  await button(dialog(page), 'Deliver').click();
  await expect(page.getByRole('button', { name: /^Invoice #1/ })).toBeVisible();

  await page.goBack();
  await goTo(page, 'Finance');
  const owed = page.getByRole('button', { name: 'Clinic A' });
  await expect(owed).toContainText('$200.00');
  await button(page, 'Client balances').click();
  await expect(owed.filter({ hasText: /^Clinic A/, hasNotText: '#1' })).toContainText('$200.00');
});
