import { expect, test } from '../support/fixtures';
import { button, expectAccessible, field, shown } from '../support/gestures';

async function say(page, text) {
  await field(page, 'Comment').fill(text);
  await button(page, 'Send comment').click();
}

test('acceptance check 7: a comment reaches the staff by push, and shows live on the open order', async ({
  server,
  lab,
  openAs,
}) => {
  const client = await lab.addClient();
  const [order, dentist] = [await lab.addOrder({ client }), await lab.addMember('client', client)];
  const [staff, clinic] = await Promise.all([
    openAs(lab.admin, `/orders/${order.id}`, { permissions: ['notifications'] }),
    openAs(dentist, `/orders/${order.id}`),
  ]);
  const ofAdmin = (records) => records.filter(({ memberId }) => memberId === lab.admin.member.id);
  await expect.poll(() => ofAdmin(server.push.registered)).toHaveLength(1);

  await shown(staff, 'Ask the clinic about this order').waitFor();
  await say(clinic, 'Could it be A3 instead?');
  await expect(shown(staff, 'New comment on order #1.')).toBeVisible();
  await expect
    .poll(() => ofAdmin(server.push.sent), { timeout: 10_000 })
    .toMatchObject([{ body: 'New comment on order #1.', orderId: order.id }]);
  await expect(staff.getByRole('article')).toHaveText([/Robin Diaz.*Could it be A3 instead/]);

  await test.step('the clinic gets the answer, and not the internal note', async () => {
    const internal = staff.getByRole('checkbox', { name: 'Internal note' });
    await internal.check();
    await say(staff, 'Second change this week.');
    await expect(staff.getByRole('article').last()).toHaveText(/Internal.*Second change/);
    await internal.uncheck();
    await say(staff, 'A3 it is.');
    await expect(clinic.getByRole('article')).toHaveText([/A3 instead/, /A3 it is/]);
  });

  await test.step('without push, the list still fills and leads to the order', async () => {
    await clinic.goto('/orders');
    await button(clinic, 'Notifications, 1 unread').click();
    const notice = clinic.getByRole('button', { name: /New comment on order #1.*Unread/ });
    await notice.waitFor();
    await expectAccessible(clinic);
    await notice.click();
    await expect(clinic).toHaveURL(`/orders/${order.id}`);
    await clinic.goBack();
    await button(clinic, 'Unread').click();
    await expect(shown(clinic, 'Nothing unread')).toBeVisible();
  });

  await test.step('mail for comments can be turned off', async () => {
    await expect.poll(() => server.mail.to(dentist.email)).toHaveLength(1);
    await button(clinic, 'Notification settings').click();
    await clinic.getByRole('switch', { name: 'Comments by e-mail', checked: true }).click();
    await expect
      .poll(async () => (await dentist.get('/notification-settings')).kinds)
      .toContainEqual({ type: 'comment', push: true, mail: false });
  });
});
