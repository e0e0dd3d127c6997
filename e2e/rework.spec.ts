import { dayAt, workingDaysAfter } from '@pontiva/domain/calendar';
import { addMixedOrder } from '../apps/server/test/mixed-order';
import { step } from '../apps/server/test/order-steps';
import { pagesOf } from '../apps/server/test/papers';
import { downloadFrom } from './support/files';
import { expect, test } from './support/fixtures';
import { button, dialog, expectAccessible, field, goTo, shown } from './support/gestures';
import { fromOrderMenu, orderEntry } from './support/orders';

test('work goes out for a try-in, the clinic answers, and the lab resumes it @phone', async ({
  lab,
  openAs,
}) => {
  const [{ order, dentist }, technician] = [
    await addMixedOrder(lab),
    await lab.addMember('technician'),
  ];
  await step(technician, await step(technician, order, 'advance'), 'assign', {
    assigneeId: technician.member.id,
  });
  const inWorkingDays = (count) =>
    workingDaysAfter(dayAt(new Date(order.createdAt), lab.timeZone), count, lab);
  const [bench, clinic] = await Promise.all([
    openAs(technician, `/orders/${order.id}`),
    openAs(dentist),
  ]);

  await fromOrderMenu(bench, 'Send for try-in');
  await expect(field(bench, 'New due date')).toHaveValue(inWorkingDays(8));
  await field(bench, 'Expected back').fill(inWorkingDays(4));
  await expect(field(bench, 'New due date')).toHaveValue(inWorkingDays(9));
  await field(bench, 'What to check').fill('The bite on the left.');
  await button(bench, 'Send to clinic').click();
  await expect(shown(bench, 'At the clinic for a try-in')).toBeVisible();

  await expect(shown(clinic, 'How did the try-in of SC-3310 go?')).toBeVisible();
  await expectAccessible(clinic);
  await button(clinic, 'Needs changes').click();
  await button(clinic, 'Send answer').click();
  await expect(shown(clinic, 'Say what should change.')).toBeVisible();
  await field(clinic, 'Note for the lab').fill('Shorten 14 a little.');
  await button(clinic, 'Send answer').click();
  await expect(shown(bench, 'asks for changes after the try-in of order #1')).toBeVisible();
  await expect(bench.getByRole('article')).toHaveText(/Try-in needs changes.*Shorten 14/);
  await expect(clinic.getByText('How did the try-in')).toHaveCount(0);

  await orderEntry(clinic, order).click();
  await expect(shown(clinic, 'To check: The bite on the left.')).toBeVisible();
  await button(clinic, 'Change answer').click();
  await button(clinic, 'Approved').click();
  await button(clinic, 'Send answer').click();
  await expect(shown(bench, 'The clinic approved it.')).toBeVisible();

  await button(bench, 'Resume').click();
  await expect(field(bench, 'New due date')).toHaveValue(inWorkingDays(9));
  await field(bench, 'New due date').fill(inWorkingDays(7));
  await button(bench, 'Resume work').click();
  await expect(shown(clinic, 'At the clinic for a try-in')).toBeHidden();
  await expect(button(bench, 'Move to Design')).toBeVisible();
  expect((await dentist.get(`/orders/${order.id}`)).dueDate).toBe(inWorkingDays(7));
});

test('an order is split, remade at the request of the clinic, and traced by its lot @desktop', async ({
  lab,
  openAs,
}) => {
  const { order, dentist } = await addMixedOrder(lab);
  const address = `/orders/${order.id}`;
  const [page, clinic] = await Promise.all([openAs(lab.admin, address), openAs(dentist, address)]);

  await test.step('split off the night guard', async () => {
    await fromOrderMenu(page, 'Split order');
    await button(page, 'Split off').click();
    await expect(shown(page, 'Choose at least one line.')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Night guard' }).check();
    await button(page, 'Split off').click();
    await page.getByRole('button', { name: 'Split into #2' }).click();
    await page.getByRole('button', { name: 'Split from #1' }).click();
    await expect(page.getByRole('button', { name: 'Split into #2' })).toBeVisible();
  });

  await test.step('record a lot after delivery', async () => {
    await lab.deliver(await lab.admin.get(address));
    await button(page, 'Add material').click();
    await field(page, 'Material').fill('Zirconia disc');
    await field(page, 'Lot number').fill('ZR-2291');
    await button(page, 'Save material').click();
    await expect(shown(clinic, 'Lot ZR-2291')).toBeVisible();
    expect((await pagesOf(await downloadFrom(clinic, 'Device statement')))[0]).toContain('ZR-2291');
  });

  await test.step('remake it at half price', async () => {
    await fromOrderMenu(clinic, 'Ask for a remake');
    await field(clinic, 'What is wrong?').fill('14 is a little high.');
    await button(clinic, 'Send request').click();
    await button(page, 'Decline').click();
    await field(page, 'Why not?').fill('It can be adjusted at the chair.');
    await button(page, 'Close the request').click();
    await expect(shown(clinic, 'It can be adjusted at the chair.')).toBeVisible();
    await expect(shown(page, 'The clinic asked for a remake')).toBeHidden();

    await fromOrderMenu(clinic, 'Ask for a remake');
    await field(clinic, 'What is wrong?').fill('15 has cracked.');
    await button(clinic, 'Send request').click();
    await button(page, 'Remake').click();
    await button(page, 'Fracture').click();
    await button(page, 'The clinic').click();
    await field(page, 'Charge, % of the original price').fill('50');
    await expect(shown(page, 'The clinic pays $192.69 of $385.35.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Create remake').click();
    await expect(shown(page, 'Fracture · Fault: the clinic · Charged at 50%')).toBeVisible();

    await clinic.getByRole('button', { name: 'Remade as #3' }).click();
    await expect(shown(clinic, 'Charged at 50%')).toBeVisible();
    await expect(clinic.getByText('Fault')).toHaveCount(0);
  });

  await test.step('find both orders by the lot, and the remake in the report', async () => {
    await button(page, 'Add material').click();
    await dialog(page).getByRole('button', { name: 'ZR-2291' }).click();
    await button(page, 'Save material').click();
    await button(page, 'Actions for lot ZR-2291').click();
    await button(page, 'Orders with this lot').click();
    await expect(orderEntry(page, order)).toHaveText([/#3.*Received/, /#1.*Delivered/]);
    expect(String(await downloadFrom(page, 'Export CSV'))).toContain(
      'ZR-2291,Zirconia disc,1,Riverside',
    );

    await goTo(page, 'Reports');
    await button(page, 'Production').click();
    await expect(page.getByRole('group', { name: 'On time' })).toContainText('100%');
    await button(page, 'Remakes').click();
    await expect(page.getByLabel('By reason: Fracture 1').first()).toBeVisible();
  });
});

test("a technician's remake stays off the round until an admin sets its charge @desktop", async ({
  lab,
  openAs,
}) => {
  const [original, technician] = [
    await lab.deliver(await lab.addOrder()),
    await lab.addMember('technician'),
  ];
  await lab.makeReady(
    await technician.post(`/orders/${original.id}/remake`, { reason: 'Fit', fault: 'lab' }),
  );
  const page = await openAs(lab.admin);
  await expect(shown(page, '1 remake needs its charge')).toBeVisible();
  await goTo(page, 'Deliveries');
  await expect(page.getByRole('checkbox', { name: 'Take #2 on the round' })).not.toBeChecked();

  await page.getByRole('button', { name: 'Needs charge' }).click();
  await button(page, 'Mark delivered').click();
  await expect(button(dialog(page), 'Deliver at full price')).toBeVisible();
  await button(page, 'Not now').click();
  await button(page, 'Set charge').click();
  await button(page, 'Save charge').click();
  await expect(shown(page, 'No charge')).toBeVisible();
  await expect(page.getByText('Needs charge')).toHaveCount(0);
});
