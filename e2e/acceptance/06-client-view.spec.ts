import { expect, test } from '../support/fixtures';
import { button, dialog, goTo, shown } from '../support/gestures';
import { fromOrderMenu, orderEntry, region } from '../support/orders';

test("acceptance check 6: a client user sees only their clinic's orders, and no Finance", async ({
  lab,
  openAs,
}) => {
  const [client, service] = [
    await lab.addClient({ clinicName: 'Clinic A' }),
    await lab.addService(),
  ];
  const [own, others] = [await lab.addOrder({ client, service }), await lab.addOrder({ service })];
  await lab.deliver(await lab.addOrder({ client, service }));
  const page = await openAs(await lab.addMember('client', client));

  await expect(orderEntry(page, own)).toContainText('Waiting to start');
  await expect(orderEntry(page, others)).toHaveCount(0);
  await expect(region(page, 'Open invoices')).toContainText('$200.00');
  await expect(page.getByRole('navigation', { name: 'Main' })).not.toContainText('Finance');

  await goTo(page, 'Orders');
  await button(page, 'All').click();
  await expect(orderEntry(page, { patientRef: 'PT-' })).toHaveCount(2);
  await expect(orderEntry(page, others)).toHaveCount(0);

  await orderEntry(page, own).click();
  await fromOrderMenu(page, 'Cancel order');
  await button(dialog(page), 'Cancel order').click();
  await expect(shown(page, /^Cancelled$/).last()).toBeVisible();

  await page.goto(`/orders/${others.id}`);
  await expect(shown(page, 'That order was not found.')).toBeVisible();
});
