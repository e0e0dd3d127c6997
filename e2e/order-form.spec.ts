import { expect, test } from './support/fixtures';
import { button, choose, expectAccessible, field, goTo, shown, signIn } from './support/gestures';
import { region } from './support/orders';
import { countTaps } from './support/taps';

const tooth = (page, number) => page.getByRole('checkbox', { name: `Tooth ${number}` });
const total = (page) => page.getByRole('status', { name: 'Total' });

/** Unlike `page.goBack`, it does not wait for a navigation that the form may stop. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function savedOrder(page, lab) {
  await expect(page).toHaveURL(/\/orders\/[\da-f-]{36}$/);
  return lab.admin.get(new URL(page.url()).pathname);
}

test('an order without a client keeps its lines and files, and is then saved and edited @desktop', async ({
  lab,
  openAs,
}) => {
  await lab.addService({ name: 'Crown' });
  await lab.addService({ name: 'Night guard', price: '80', pricedPer: 'arch' });
  const page = await openAs(lab.admin, '/orders/new');
  await field(page, 'Patient reference').fill('HN-4408');
  await choose(page, 'Service', 'Crown');
  await tooth(page, 14).click();
  await tooth(page, 16).click({ modifiers: ['Shift'] });
  await expect(field(page, 'Quantity')).toHaveValue('3');
  await button(page, 'Add files').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await choosing
  ).setFiles({ name: 'script.txt', mimeType: 'text/plain', buffer: Buffer.from('Crowns') });

  await button(page, 'Create order').click();
  await expect(page.getByText('Choose a client.')).toBeInViewport();
  await expect(tooth(page, 15)).toBeChecked();
  await button(page, 'Add client').click();
  await field(page, 'Clinic name').fill('North Dental');
  await field(page, 'Credit limit').fill('250');
  await field(page, 'Discount, %').fill('10');
  await button(page, 'Save client').click();
  await expect(total(page)).toContainText('$270.00');
  await expect(page.getByText('the client is $20.00 over its credit limit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create order').click();
  await expect
    .poll(() => savedOrder(page, lab))
    .toMatchObject({
      total: '270.00',
      lines: [{ qty: 3, teeth: [14, 15, 16] }],
      attachments: [{ name: 'script.txt' }],
    });

  const order = await savedOrder(page, lab);
  await lab.admin.patch(`/services/${order.lines[0].serviceId}`, { price: '120' });
  await page.goto(`/orders/${order.id}/edit`);
  await field(page, 'Quantity').fill('2');
  await tooth(page, 17).click();
  await button(page, 'Add another service').click();
  await choose(page, 'Service', 'Night guard');
  await button(region(page, 'Line 2'), 'Whole upper arch').click();
  await field(page, 'Unit price').last().fill('50,50');
  await expect(total(page)).toContainText('$230.50');
  await button(page, 'Save changes').click();
  expect((await savedOrder(page, lab)).total).toBe('230.50');
});

test('a form asks before it is dropped, starts blank again, and warns a technician without amounts @desktop', async ({
  lab,
  openAs,
}) => {
  const client = await lab.addClient({ clinicName: 'North Dental', creditLimit: '250' });
  const earlier = await lab.addOrder({ client, service: await lab.addService({ name: 'Crown' }) });
  const page = await openAs(await lab.addMember('technician'), '/clients');

  await button(page, 'New order').click();
  await field(page, 'Patient reference').fill('Abandoned');
  await tooth(page, 11).press('Space');
  await page.keyboard.press('Shift+ArrowRight');
  await expect(page.getByText('11, 21')).toBeVisible();
  await expect(tooth(page, 21)).toBeFocused();
  await goTo(page, 'Clients');
  await button(page, 'Keep editing').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await pressBrowserBack(page);
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/clients$/);

  await button(page, 'New order').click();
  await expect(field(page, 'Patient reference')).toHaveValue('');
  await choose(page, 'Client', 'North Dental');
  await field(page, 'Patient reference').fill(earlier.patientRef);
  await button(page, 'Crown').click();
  await expect(page.getByText('the client is over its credit limit.')).toContainText(
    `already open as #${earlier.number}`,
  );
  await expect(shown(page, '$')).toHaveCount(0);
});

test('a repeat crown takes a dentist 5 taps from home, and staff 7', async ({
  lab,
  openAs,
  hasTouch,
}) => {
  const client = await lab.addClient({ clinicName: 'North Dental' });
  await lab.addOrder({ client, service: await lab.addService({ name: 'Crown' }) });

  async function tapsToOrder(person) {
    const [page, isStaff] = [await openAs(person), person.member.role !== 'client'];
    const taps = await countTaps(page);
    await button(page, 'New order').click();
    if (isStaff) await choose(page, 'Client', 'North Dental');
    await field(page, 'Patient reference').fill(`PT-${person.member.role}`);
    await button(page, 'Crown').click();
    await tooth(page, 36).click();
    await expect(total(page)).toContainText('no shade yet');
    await button(page, 'Shade A3').click();
    await button(page, isStaff ? 'Create order' : 'Send to the lab').click();
    expect((await savedOrder(page, lab)).lines).toMatchObject([
      { qty: 1, teeth: [36], shade: 'A3' },
    ]);
    return taps();
  }

  expect(await tapsToOrder(await lab.addMember('client', client))).toBe(5);
  expect(await tapsToOrder(hasTouch ? await lab.addMember('technician') : lab.admin)).toBe(7);
});

test('a clinic repeats an order in the room that a keyboard leaves on a small phone @phone', async ({
  lab,
  openAs,
}) => {
  const client = await lab.addClient();
  const earlier = await lab.addOrder({ client });
  const page = await openAs(
    await lab.addMember('client', client),
    `/orders/new?repeat=${earlier.id}`,
    {
      viewport: { width: 360, height: 640 },
    },
  );
  await expect(total(page)).toContainText('$200.00');
  await button(page, 'Clear').tap();
  const chart = page.getByRole('group', { name: 'Teeth' });
  await chart.tap({ position: { x: 2, y: (await chart.boundingBox()).height / 2 + 20 } });
  await expect(tooth(page, 48)).toBeChecked();
  await button(page, 'Range').tap();
  await tooth(page, 46).tap();
  await button(page, 'Add another service').tap();
  await expect(button(page, 'Service: Choose')).toBeInViewport();
  await button(page, 'Remove line 2').tap();
  await field(page, 'Due date').fill(new Date(Date.now() + 86_400_000).toISOString().slice(0, 10));
  await expect(page.getByText('it will go as a rush order')).toBeVisible();

  await page.setViewportSize({ width: 360, height: 340 });
  await field(page, 'Patient reference').fill('AT-1180');
  await expect(field(page, 'Patient reference')).toBeInViewport({ ratio: 1 });
  await button(page, 'Send to the lab').tap();
  expect(await savedOrder(page, lab)).toMatchObject({
    rush: true,
    lines: [{ qty: 3, teeth: [46, 47, 48], shade: 'A2' }],
  });
});

test('on a slow network, nothing of the order before shows @desktop', async ({ lab, openAs }) => {
  const first = await lab.addOrder({ notes: 'Light contacts' });
  const second = await lab.addOrder({ notes: 'Match the canine' });
  const page = await openAs(null, '/orders');
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route(`**/api/orders/${second.id}`, (route) => held.then(() => route.continue()));
  await signIn(page, lab.admin);
  await page.getByText(first.patientRef).click();
  await expect(page.getByText(first.notes)).toBeVisible();
  await button(page, 'Close').click();

  await page.getByText(second.patientRef).click();
  await expect(page).toHaveURL(new RegExp(second.id));
  await expect(button(page, 'Close')).toBeVisible();
  await expect(page.getByText(first.notes)).toHaveCount(0);
  letThrough();
  await expect(page.getByText(second.notes)).toBeVisible();
});
