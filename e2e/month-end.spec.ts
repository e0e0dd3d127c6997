import { daysAfter, monthsAfter } from '@pontiva/domain/calendar';
import { monthAround } from '@pontiva/domain/periods';
import { billingOf } from '../apps/server/test/billing';
import { pagesOf } from '../apps/server/test/papers';
import { downloadFrom } from './support/files';
import { expect, test } from './support/fixtures';
import { button, choose, dialog, expectAccessible, field, goTo, shown } from './support/gestures';

const today = () => new Date().toISOString().slice(0, 10);
const pressable = (page, name) => page.getByRole('button', { name });
const figure = (within, name) => within.getByRole('group', { name, exact: true });

test('an owner closes a month, and the clinic gets its statement @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const { from, to } = monthAround(monthsAfter(today(), -1));
  const { invoice, receive } = billingOf(lab);
  const email = `${lab.id}@riverside.example`;
  const riverside = await lab.addClient({ clinicName: 'Riverside Dental', email });
  await invoice(riverside, '400.00', daysAfter(from, -5));
  await invoice(riverside, '250.00', from);
  await receive(riverside, '300.00', to);
  await lab.addClient({ clinicName: 'Oak Street Clinic', termsDays: 14 });

  const page = await openAs(lab.admin, '/finance');
  await button(page, 'Add receivable').click();
  await choose(page, 'Owed by', 'Oak Street Clinic');
  await field(page, 'Description').fill('Courier');
  await field(page, 'Amount').fill('70');
  await field(page, 'Issue date').fill(to);
  await expect(field(page, 'Due date')).toHaveValue(daysAfter(to, 14));
  await button(page, 'Save').click();
  await expect(shown(page, 'Invoice #3 added.')).toBeVisible();

  await button(page, 'Month end').click();
  await button(page, 'Previous month').click();
  await expect(figure(page, 'Invoiced')).toContainText('$320.00');
  await expect(pressable(page, 'Oak Street')).toContainText('Skipped: no e-mail address');
  await expectAccessible(page);

  await pressable(page, 'Oak Street').click();
  await button(page, 'Next client').click();
  await expect(figure(page, 'Opening balance')).toContainText('$400.00');
  await expect(figure(page, 'Closing balance')).toContainText('$350.00');
  await button(dialog(page), 'Close').click();
  expect(await pagesOf(await downloadFrom(page, 'Print all'))).toEqual([
    expect.stringContaining('Oak Street Clinic'),
    expect.stringContaining('Riverside Dental'),
  ]);

  const dentist = await lab.addMember('client', riverside);
  await button(page, 'Mail 1 statement').click();
  await button(page, 'Mail now').click();
  await expect(shown(page, '1 of 1 statement mailed')).toBeVisible();
  await expect(button(page, 'Mail statements')).toBeDisabled();
  const letters = server.mail.to(email);
  expect(letters).toHaveLength(1);

  await pressable(page, 'Oak Street').click();
  await button(page, 'Add e-mail').click();
  await field(page, 'E-mail').fill('office@oak.example');
  await button(page, 'Save e-mail').click();
  await expect(button(dialog(page), 'Mail')).toBeEnabled();

  const clinic = await openAs(dentist, letters[0].text.match(/http\S+/)[0]);
  await expect(figure(clinic, 'Opening balance')).toContainText('$400.00');
  expect(await pagesOf(await downloadFrom(clinic, 'Download PDF'))).toEqual([
    expect.stringContaining('Total owed USD 350.00'),
  ]);
});

test('each figure of the dashboard and the reports opens a list with the same total @phone', async ({
  lab,
  openAs,
}) => {
  const { invoice, bill, pay } = billingOf(lab);
  const client = await lab.addClient({ clinicName: 'Clínica São João', termsDays: 60 });
  const service = await lab.addService({ name: 'Zirconia crown', stages: ['Ceramic'] });
  await lab.deliver(await lab.addOrder({ client, service }));
  for (const days of [-2, 1, 9, 9]) {
    const { id, version } = await lab.addOrder({
      client,
      service,
      dueDate: daysAfter(today(), days),
    });
    await lab.admin.post(`/orders/${id}/advance`, { version });
  }
  await pay(await invoice(client, '80.00', today()), '30.50');
  await bill('45.00', today());

  const page = await openAs(lab.admin);
  async function follow(name, expectation) {
    const from = page.url();
    await pressable(page, name).click();
    await expect(page).not.toHaveURL(from);
    await expectation();
    await page.goBack();
  }
  const ordersListed = (count) => () => expect(pressable(page, /^#\d/)).toHaveCount(count);
  const totalShown = (label, amount) => () => expect(figure(page, label)).toContainText(amount);

  await expect(page.getByRole('img', { name: 'Orders in each stage: Ceramic 4' })).toBeVisible();
  await follow(/^Open 4/, ordersListed(4));
  await follow(/^Due in 48 h 1/, ordersListed(1));
  await follow('Bottleneck: Ceramic', ordersListed(4));
  await follow('See all 2', ordersListed(2));
  await follow(/^Receivables.* \$49\.50/, totalShown('Left to receive', '$49.50'));
  await follow(/^Payables.* \$45/, totalShown('Left to pay', '$45.00'));
  await follow('Revenue, 30 days $280', totalShown('Revenue', '$280.00'));

  await goTo(page, 'Reports');
  await follow(/^Zirconia crown.*\$200\.00/, totalShown('Revenue', '$200.00'));
  await button(page, 'Receivables by age').click();
  await follow(/^Not yet due.*\$200\.00/, totalShown('Left to receive', '$200.00'));
  await button(page, 'Cash by month').click();
  await follow('In $30.50', totalShown('Cash in', '$30.50'));

  await button(page, 'Revenue by client').click();
  await field(page, 'From').fill(monthsAfter(today(), -130));
  await expect(shown(page, 'A range covers at most 10 years.')).toBeVisible();
  const weekAgo = daysAfter(today(), -7);
  await field(page, 'From').fill(weekAgo);
  await expect(page).toHaveURL(new RegExp(`from=${weekAgo}`));
  await page.reload();
  await expect(field(page, 'From')).toHaveValue(weekAgo);
  expect(String(await downloadFrom(page, 'Export CSV'))).toContain('Clínica São João,280.00,2');
  await expectAccessible(page);
});
