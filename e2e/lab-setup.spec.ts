import path from 'node:path';
import { appFolder } from '../scripts/expo';
import { expect, test } from './support/fixtures';
import { button, field, goTo } from './support/gestures';

test('an admin fills in the lab, its price list and a client @desktop', async ({ lab, openAs }) => {
  const client = await lab.addClient({ clinicName: 'North Dental' });
  const page = await openAs(lab.admin, '/settings/lab');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose logo').click();
  await (await choosing).setFiles(path.join(appFolder, 'public/icon-192.png'));
  await button(page, 'Saturday').click();
  for (const [first, last] of [
    ['2027-03-26', ''],
    ['2027-12-31', '2028-01-02'],
    ['2027-03-27', ''],
  ]) {
    await button(page, 'Add dates').click();
    await field(page, 'First day').fill(first);
    await field(page, 'Last day').fill(last);
    await button(page, 'Add to the list').click();
  }
  await expect(page.getByRole('button', { name: /^Remove .* – / })).toHaveCount(2);
  await expect(page.getByAltText("The lab's logo")).toBeAttached();
  await button(page, 'Save settings').click();
  await expect(page.getByText('settings were saved')).toBeVisible();
  expect(await lab.admin.get('/lab')).toMatchObject({
    workingDays: [1, 2, 3, 4, 5, 6],
    closedDates: ['2027-03-26', '2027-03-27', '2027-12-31', '2028-01-01', '2028-01-02'],
  });

  await button(page, 'New order').click();
  await button(page, 'Add a service').click();
  await button(page, 'Start with common services').click();
  await button(page, 'More actions').click();
  await button(page, 'Raise prices').click();
  await field(page, 'Raise by, %').fill('4,5');
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('$125.40');
  await button(page, 'Apply new prices').click();
  await expect(page.getByRole('button', { name: /^Zirconia crown/ })).toContainText('$125.40');

  await goTo(page, 'Clients');
  await page.getByText(client.clinicName).click();
  await button(page, 'Set prices').click();
  await page.getByRole('button', { name: /^Veneer/ }).click();
  await field(page, 'Own price').fill('150');
  await button(page, 'Save price').click();
  await expect(page.getByRole('button', { name: /^Veneer/ })).toContainText('$150.00');
  await button(page, 'More actions').click();
  await button(page, 'Archive client').click();
  await expect(page.getByText('This client is archived.')).toBeVisible();
});
