import { expect, test } from '../support/fixtures';
import { expectAccessible, shown } from '../support/gestures';
import { remark, writeComment } from '../support/offline';

test('acceptance check 11: a comment made in airplane mode is queued, then sent @phone', async ({
  lab,
  openAs,
}) => {
  const client = await lab.addClient();
  const address = `/orders/${(await lab.addOrder({ client })).id}`;
  const [bench, clinic] = await Promise.all([
    openAs(await lab.addMember('technician'), address),
    openAs(await lab.addMember('client', client), address),
  ]);
  await expect(shown(bench, 'Ask the clinic about this order')).toBeVisible();

  await bench.context().setOffline(true);
  await writeComment(bench, 'Glazing this afternoon.');
  await expect(remark(bench, 'Glazing')).toContainText('Queued');
  await expect(shown(bench, 'Offline. 1 change will be sent when you reconnect.')).toBeVisible();
  await expectAccessible(bench);
  await writeComment(clinic, 'Any news?');
  await expect
    .poll(() => lab.admin.get(`${address}/comments`))
    .toMatchObject({ items: [{ text: 'Any news?' }] });

  await bench.context().setOffline(false);
  await expect(remark(clinic, 'Glazing')).toBeVisible();
  await expect(bench.getByRole('article')).toHaveText([/Any news/, /You · .*Glazing/]);
  await expect(shown(bench, /^Offline/)).toHaveCount(0);
});
