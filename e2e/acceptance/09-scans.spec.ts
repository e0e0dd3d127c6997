import { expect, test } from '../support/fixtures';
import { button, choose, expectAccessible, field, goTo, shown } from '../support/gestures';

test('acceptance checks 9, 10: a scan waits until its clinic is matched, and one sent twice makes one order', async ({
  server,
  lab,
  openAs,
}) => {
  await lab.addClient({ clinicName: 'Riverside Dental' });
  await lab.addService({ name: 'Zirconia crown', leadDays: 9 });
  const scanner = server.scanner.account(`key-${lab.id}`);
  const scannedOrders = async () => (await lab.admin.get('/orders?source=scanner')).items;
  const page = await openAs(lab.admin, '/settings/scanner');

  await test.step('a scan with an unknown clinic ID waits in the inbox', async () => {
    scanner.add({ scannerClinicId: 'CL-7', patientRef: 'RV-1' });
    await field(page, 'Secret key').fill(`key-${lab.id}`);
    await button(page, 'Link account').click();
    await expect(shown(page, /^Linked$/)).toBeVisible();
    await page.goto('/scans');
    await expect(
      page.getByRole('navigation', { name: 'Main' }).getByText('1', { exact: true }),
    ).toBeVisible();
    await expect(shown(page, 'CL-7')).toBeVisible();
    await expectAccessible(page);
    await shown(page, 'Pending match').click();
    expect(await scannedOrders()).toEqual([]);
  });

  await test.step('once matched, it is confirmed as an order', async () => {
    await choose(page, 'Client', 'Riverside Dental');
    await button(page, 'Match to client').click();
    await page.getByRole('switch', { name: 'Enter the work now' }).click();
    await choose(page, 'Service', 'Zirconia crown');
    await button(page, 'Confirm order').click();
    await expect(shown(page, 'This scan is on order #1')).toBeVisible();
  });

  await test.step("the clinic's next scan, sent twice, becomes one order by itself", async () => {
    scanner.repeat(scanner.add({ scannerClinicId: 'CL-7', patientRef: 'RV-2' }));
    await page.goBack();
    await button(page, 'Scanner settings').click();
    await button(page, 'Check now').click();
    await expect.poll(() => scanner.asked).toHaveLength(2);
    await server.jobsSettled();

    await page.goBack();
    await goTo(page, 'Orders');
    await expect(shown(page, 'RV-2')).toHaveCount(1);
    await shown(page, 'RV-2').click();
    await expect(shown(page, /(upper|lower)\.stl/)).toHaveCount(2);
    expect((await scannedOrders()).filter((order) => order.patientRef === 'RV-2')).toMatchObject([
      { status: 'received' },
    ]);
  });

  await test.step('its details give it the due date of its service', async () => {
    await button(page, 'Add details').click();
    await choose(page, 'Service', 'Zirconia crown');
    await button(page, 'Save changes').click();
    await expect(button(page, 'Move to Model')).toBeVisible();
    const [second, first] = await scannedOrders();
    expect(second.dueDate).toBe(first.dueDate);
  });
});
