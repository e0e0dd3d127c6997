import { expect, test } from './support/fixtures';
import { button, choose, dialog, field, shown } from './support/gestures';
import { fromOrderMenu, orderEntry } from './support/orders';

test('a form keeps what someone else saved while it was open @desktop', async ({ lab, openAs }) => {
  const client = await lab.addClient({ creditLimit: '500.00' });
  const order = await lab.addOrder({ client });
  const page = await openAs(lab.admin, `/clients/${client.id}`);

  await button(page, 'Edit client').click();
  await field(page, 'Phone').fill('555 0100');
  await lab.admin.patch(`/clients/${client.id}`, { creditLimit: '900.00' });
  await button(page, 'Save client').click();
  await expect(shown(page, '555 0100')).toBeVisible();
  expect(await lab.admin.get(`/clients/${client.id}`)).toMatchObject({ creditLimit: '900.00' });

  await orderEntry(page, order).click();
  await fromOrderMenu(page, 'Put on hold');
  await field(page, 'Reason').fill('Waiting for a bite record');
  const { version, dueDate } = await lab.admin.patch(`/orders/${order.id}`, {
    version: order.version,
    dueDate: '2150-03-02',
  });
  await expect(shown(page, /2150/).first()).toBeVisible();
  await button(dialog(page), 'Put on hold').click();
  await expect(dialog(page)).toContainText('Someone else changed');
  await button(dialog(page), 'Put on hold').click();
  await expect(shown(page, /^On hold: Waiting for a bite record/)).toBeVisible();
  expect(await lab.admin.get(`/orders/${order.id}`)).toMatchObject({
    version: version + 1,
    dueDate,
  });

  const saved = () => lab.admin.get(`/orders/${order.id}`);
  const editElsewhere = async (changes) =>
    lab.admin.patch(`/orders/${order.id}`, { version: (await saved()).version, ...changes });
  await fromOrderMenu(page, 'Edit order');
  await field(page, 'Notes').fill('Light contacts');
  await field(page, 'Patient reference').fill('MINE-1');
  await editElsewhere({ notes: 'Tight contacts', lines: [{ ...order.lines[0], shade: 'B1' }] });
  await expect(shown(page, 'They set the notes to "Tight contacts".')).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed');
  await button(page, 'Use theirs').click();
  await expect(field(page, 'Notes')).toHaveValue('Tight contacts');
  await field(page, 'Quantity').fill('3');
  const otherWork = [{ serviceId: (await lab.addService()).id, qty: 1 }];
  await editElsewhere({ patientRef: 'THEIRS-1', tray: '7', lines: otherWork });
  await button(page, 'Keep mine').click();
  await button(page, 'Save changes').click();
  await expect.poll(saved).toMatchObject({
    patientRef: 'MINE-1',
    notes: 'Tight contacts',
    tray: '7',
    lines: [{ shade: 'B1', qty: 3 }],
  });
});

test('no screen passes off another read as its own @desktop', async ({ lab, openAs }) => {
  const order = await lab.addOrder();
  const other = await lab.addClient({ clinicName: 'Quay Dental' });
  const page = await openAs(lab.admin, '/orders/counts');
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();

  await page.goto('/finance?dueFrom=soon&clientId=1&clientId=2');
  await expect(shown(page, 'Nobody owes you anything')).toBeVisible();

  await page.goto('/orders');
  await choose(page, 'Client', order.clientName);
  await expect(orderEntry(page, order)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await choose(page, 'Client', other.clinicName);
  await expect(shown(page, 'Not saved on this device')).toBeVisible();
  await expect(orderEntry(page, order)).toHaveCount(0);
});
