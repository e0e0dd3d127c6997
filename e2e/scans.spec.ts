import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { actorAt } from '../apps/server/test/actor';
import { postScan, twoJaws, zipOf } from '../apps/server/test/scans';
import { dentalArch } from '../dev/stand-ins/arches';
import { asBinaryStl, asColouredPly } from '../dev/stand-ins/mesh-formats';
import { expect, test } from './support/fixtures';
import { button, choose, dialog, expectAccessible, field, shown } from './support/gestures';

async function dropOnPage(page, name, bytes) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, content]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(content)], fileName));
      return transfer;
    },
    [name, [...bytes]],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** The share of a picture that is the pink of a gum. */
async function gumShare(picture) {
  const pixels = await sharp(picture)
    .resize(100, 100, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.filter((red, at) => at % 3 === 0 && red > pixels[at + 1] + 40).length / 100 ** 2;
}

test('scans arrive by a drop and by an intake key, and are sorted in the inbox @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const page = await openAs(lab.admin, '/scans');
  await expect(shown(page, 'No scans are waiting')).toBeVisible();

  await dropOnPage(page, 'Maria Costa.zip', await zipOf(twoJaws));
  await expect(field(page, 'Patient reference')).toHaveValue('');
  await button(page, 'Add scan').click();
  await expect(shown(page, 'Choose a client.')).toBeVisible();
  await button(page, 'Add client').click();
  await field(page, 'Clinic name').fill('Oak Street Clinic');
  await button(page, 'Save client').click();
  await expect(button(page, 'Client: Oak Street Clinic')).toBeVisible();
  await button(page, 'Add scan').click();
  await expect(shown(page, 'This scan is order #1')).toBeVisible();
  await expect(shown(page, 'upper.stl')).toBeVisible();
  await page.goBack();

  await button(page, 'Scanner settings').click();
  await button(page, 'New key').click();
  await field(page, 'Program').fill('Portal bridge');
  await button(page, 'Make key').click();
  const program = actorAt(server.url, { accessToken: await field(page, 'Key').inputValue() });
  await button(page, 'Done').click();
  await page.goBack();

  await postScan(program, { externalId: '1', scannerClinicId: 'CL-9', patientRef: 'OK-2' }).expect(
    201,
  );
  await shown(page, 'OK-2').click();
  await button(page, 'Discard').click();
  await button(page, 'Restore').click();
  await choose(page, 'Client', 'Oak Street Clinic');
  await button(page, 'Match to client').click();
  await shown(page, 'Attach to an open order instead').click();
  await choose(page, 'Order', '#1');
  await button(page, 'Attach scan').click();
  await expect(shown(page, 'This scan is order #1')).toBeVisible();
  await page.goBack();

  await button(page, 'Scanner settings').click();
  await button(page, 'Unlink CL-9').click();
  await button(dialog(page), 'Unlink').click();
  await expect(shown(page, 'None yet')).toBeVisible();
  await button(page, 'Revoke Portal bridge').click();
  await button(dialog(page), 'Revoke').click();
  await expect(shown(page, 'No keys')).toBeVisible();
});

test('a technician judges a scan in 3D, and posts the view @phone', async ({ lab, openAs }) => {
  const upper = asBinaryStl(dentalArch('upper', 10));
  const damaged = upper.subarray(0, 500);
  const files = {
    'upper.stl': upper,
    'lower.ply': asColouredPly(dentalArch('lower', 10)),
    'bite.stl': damaged,
  };
  const { orderId } = (await postScan(lab.admin, { clientId: (await lab.addClient()).id }, files))
    .body;
  const page = await openAs(await lab.addMember('technician'), `/orders/${orderId}`);
  const canvas = page.getByRole('img', { name: 'The scans in 3D' });
  const gumOnScreen = async () => gumShare(await canvas.screenshot());

  await button(page, 'View in 3D').click();
  await expect(shown(page, '3,800 faces')).toHaveCount(2);
  await expect(shown(page, 'This file is damaged')).toBeVisible();
  await expect.poll(gumOnScreen).toBeGreaterThan(0.02);
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(dialog(page), 'Download bite.stl').click(),
  ]);
  expect(await readFile(await download.path())).toEqual(damaged);

  await button(page, 'Hide lower.ply').click();
  await expect.poll(gumOnScreen).toBe(0);
  await button(page, 'Hide lower.ply').click();
  await button(page, 'Top').click();
  await expect.poll(gumOnScreen).toBeLessThan(0.03);
  await button(page, 'Bottom').click();
  await expect.poll(gumOnScreen).toBeGreaterThan(0.08);

  await canvas.hover();
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 5 });
  await page.mouse.up();
  await expect(button(page, 'Bottom')).toHaveAttribute('aria-pressed', 'false');

  await button(page, 'Comment on this view').click();
  await button(page, 'Post to comments').click();
  const comments = async () => (await lab.admin.get(`/orders/${orderId}/comments`)).items;
  await expect.poll(comments).toMatchObject([{ photos: [{ mime: 'image/jpeg' }] }]);
  const photo = await lab.admin.request('get', `/files/${(await comments())[0].photos[0].id}`);
  expect(await gumShare(photo.body)).toBeGreaterThan(0.02);
});
