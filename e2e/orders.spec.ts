import { expect, test } from './support/fixtures';
import { button, choose, dialog, expectAccessible, field, shown } from './support/gestures';
import { fromOrderMenu, orderEntry, region, timeline } from './support/orders';

test('filters stay in the address, and a search reaches finished orders @desktop', async ({
  lab,
  openAs,
}) => {
  const service = await lab.addService();
  const oak = await lab.addClient({ clinicName: 'Oak Street' });
  const finished = await lab.deliver(await lab.addOrder({ service, patientRef: 'PT old one' }));
  await lab.addOrder({ service, patientRef: 'PT-later', dueDate: '2190-03-31', client: oak });
  await lab.addOrder({ service, patientRef: 'PT-sooner' });
  const page = await openAs(lab.admin, '/orders', { timezoneId: 'America/Los_Angeles' });
  const rows = orderEntry(page, { patientRef: /^#\d.*PT/ });

  await expect(rows).toHaveText([/PT-sooner/, /PT-later.*31 Mar/]);
  await button(page, 'Sort by Order').click();
  await expect(rows).toHaveText([/PT-later/, /PT-sooner/]);
  await button(page, 'Sort by Client').click();
  await expect(rows).toHaveText([/Clinic/, /Oak Street/]);
  await choose(page, 'Client', 'Oak Street');
  await expect(page).toHaveURL(new RegExp(`clientId=${oak.id}`));
  await page.reload();
  await expect(rows).toHaveText([/PT-later/]);
  await choose(page, 'Stage', 'Glaze');
  await button(page, 'Clear the filters').click();

  await field(page, 'Order number or patient reference').fill('pt old ');
  await expect(rows).toHaveText([/PT old one.*Delivered/]);
  await field(page, 'Find an order').fill('#1');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/orders/${finished.id}`));
});

test('a technician assigns, moves, holds, resumes and cancels an order @phone', async ({
  lab,
  openAs,
}) => {
  const order = await lab.addOrder({ dueDate: '2190-03-31' });
  const page = await openAs(await lab.addMember('technician'), `/orders/${order.id}`, {
    timezoneId: 'Pacific/Auckland',
  });
  await expect(region(page, 'Details')).toContainText('31 Mar');
  await expect(region(page, 'Work')).not.toContainText('$');

  await choose(page, 'Assign to', 'Lena Sato');
  await expect(region(page, 'History')).toContainText('Assigned to Lena Sato');
  await fromOrderMenu(page, 'Move to…');
  await button(dialog(page), 'Design').click();
  await expect(timeline(page)).toHaveText([/DesignSince/]);

  await fromOrderMenu(page, 'Put on hold');
  await button(dialog(page), 'Put on hold').click();
  await expect(dialog(page)).toContainText('Say why it is on hold.');
  await field(page, 'Reason').fill('The bite is missing');
  await button(dialog(page), 'Put on hold').click();
  await expect(shown(page, 'On hold: The bite is missing').first()).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await button(page, 'Resume').click();
  await expect(button(page, 'Move to Glaze')).toBeVisible();
  await expectAccessible(page);

  await fromOrderMenu(page, 'Cancel order');
  await button(dialog(page), 'Cancel order').click();
  await expect(region(page, 'Work')).toContainText('Cancelled');
  await expect(button(page, 'Move to Glaze')).toHaveCount(0);
});
