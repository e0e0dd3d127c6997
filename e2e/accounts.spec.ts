import { expect, test } from './support/fixtures';
import {
  button,
  choose,
  dialog,
  expectAccessible,
  field,
  goTo,
  shown,
  signIn,
} from './support/gestures';

async function mailedTo(server, address, pattern) {
  const find = () =>
    server.mail
      .to(address)
      .map(({ text }) => pattern.exec(text)?.[0])
      .findLast(Boolean);
  await expect.poll(find).toBeDefined();
  return find();
}

const row = (page, title) => page.getByRole('main').getByRole('button', { name: title });

test('a dentist joins by mailed invite, adds a second lab, and is deactivated @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const email = `${lab.id}@clinic.example`;
  const { patientRef } = await lab.addOrder({
    client: await lab.addClient({ clinicName: 'Riverside Dental' }),
  });
  const desk = await openAs(lab.admin, '/team');
  await button(desk, 'Invite someone').click();
  await button(dialog(desk), 'Client').click();
  await choose(desk, 'Client', 'Riverside Dental');
  await field(desk, 'E-mail').fill(email);
  await button(desk, 'Send invite').click();
  await button(desk, 'Done').click();
  await expect(row(desk, /Riverside Dental.*Invited/)).toBeVisible();

  const page = await openAs(null, await mailedTo(server, email, /http\S+/));
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await field(page, 'Your name').fill('Dr Kim Park');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Join the lab').click();
  await expect(shown(page, patientRef)).toBeVisible();

  const other = await server.newLab({ name: 'Hilltop Ceramics' });
  const { code } = await other.admin.post('/invites', {
    role: 'client',
    clientId: (await other.addClient()).id,
  });
  await goTo(page, 'Settings');
  await row(page, 'Your labs').click();
  await row(page, 'Join another lab').click();
  await field(page, 'Invite code').fill('AAAAAAAA');
  await button(page, 'Continue').click();
  await expect(shown(page, 'wrong, used or expired')).toBeVisible();
  await field(page, 'Invite code').fill(code.toLowerCase());
  await button(page, 'Continue').click();
  await field(page, 'Password').fill('a long password');
  await button(page, 'Join the lab').click();
  await expect(shown(page, 'Your work at Hilltop Ceramics')).toBeVisible();
  await expect(page.getByText(patientRef)).toHaveCount(0);
  await expect(page.getByRole('navigation', { name: 'Main', includeHidden: true })).toHaveCount(1);

  await goTo(page, 'Settings');
  await row(page, 'Your labs').click();
  await button(page, `Switch to ${lab.name}`).click();
  await expect(shown(page, patientRef)).toBeVisible();

  await button(desk, 'Members').click();
  await row(desk, 'Dr Kim Park').click();
  await desk.getByRole('switch', { name: 'Has access' }).click();
  await button(desk, 'Save member').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(patientRef);
});

test('an owner resets the password, changes address, closes and reopens the lab, hands it over, leaves and returns @phone', async ({
  server,
  lab,
  openAs,
}) => {
  const owner = { email: lab.admin.email, password: 'a new password' };
  await lab.addMember('technician');
  const page = await openAs(null, '/settings');
  await field(page, 'E-mail').fill(owner.email);
  await button(page, 'Forgot it? Sign in with a code').click();
  await button(page, 'Mail me a code').click();
  await field(page, 'Sign-in code').fill(await mailedTo(server, owner.email, /\b[A-Z\d]{8}\b/));
  await field(page, 'New password').fill(owner.password);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/settings');

  await row(page, owner.email).click();
  owner.email = `new-${owner.email}`;
  await field(page, 'New e-mail').fill(owner.email);
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Mail me a code').click();
  await field(page, 'Code').fill(await mailedTo(server, owner.email, /\b[A-Z\d]{8}\b/));
  await button(page, 'Save e-mail').click();
  await expect(row(page, owner.email)).toBeVisible();

  await row(page, 'Close the lab').click();
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Close the lab').click();
  await field(page, 'E-mail').fill(owner.email);
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Sign in').click();
  await button(page, 'Reopen the lab').click();

  await goTo(page, 'Settings');
  await row(page, 'Delete your account').click();
  await choose(page, 'New admin', 'Lena Sato');
  await button(page, 'Hand the lab over').click();
  await field(page, 'Password').fill(owner.password);
  await expectAccessible(page);
  await button(page, 'Delete my account').click();

  await signIn(page, owner);
  await button(page, 'Keep my account').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await server.signInAgain(owner)).account.deletionRequestedAt).toBeNull();
});
