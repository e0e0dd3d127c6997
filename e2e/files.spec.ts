import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { heicPhoto, phonePhoto } from '../apps/server/test/photos';
import { handOver, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { button, dialog, expectAccessible, field, shown } from './support/gestures';
import { storedOn, untilStored } from './support/offline';

const plainFile = (name) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: randomBytes(5000),
});
const jpeg = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await phonePhoto() });
const thumbnailIn = (card, name) => button(card, `View ${name}`).locator('img');

test('a clinic attaches files and photos, and gets them back @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const client = await lab.addClient();
  const order = await lab.addOrder({ client });
  const page = await openAs(await lab.addMember('client', client), `/orders/${order.id}`);
  const [files, comments] = ['Files', 'Comments'].map((name) => page.getByRole('region', { name }));
  const uploads = '**/attachments';
  const scan = plainFile('Maxilar João.dcm');

  await test.step('a cut upload offers a retry', async () => {
    await page.route(uploads, (route) => route.abort(), { times: 1 });
    await pickFiles(page, 'Add files', 'Choose files', [scan]);
    await button(files, `Retry ${scan.name}`).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(files, `Download ${scan.name}`).click(),
    ]);
    expect(download.suggestedFilename()).toBe(scan.name);
    expect(await readFile(await download.path())).toEqual(scan.buffer);
  });

  await test.step('one upload is cancelled, and another goes on behind a different screen', async () => {
    const held = [];
    await page.route(uploads, (route) => held.push(route), { times: 2 });
    await handOver(page, 'drop', plainFile('prescription.pdf'));
    await handOver(page, 'drop', plainFile('mistake.zip'));
    await expect(files.getByRole('progressbar', { name: 'Uploading' })).toHaveCount(2);
    await expect.poll(() => held).toHaveLength(2);
    await button(files, 'Cancel mistake.zip').click();
    await field(page, 'Comment').fill('Shade photos');
    await button(page, 'Close').click();
    await Promise.all(held.map((route) => route.continue()));
    await shown(page, order.patientRef).click();
    await expect(files.getByRole('button', { name: 'Download' })).toHaveCount(2);
    await expect(files).not.toContainText('mistake.zip');
  });

  await test.step('a reload loses neither an upload nor the photo of an unsent comment', async () => {
    await page.route(uploads, () => undefined, { times: 1 });
    await handOver(page, 'drop', plainFile('bite.dcm'));
    await pickFiles(page, 'Add photos', 'Choose photos', [await jpeg('blurred.jpg')]);
    await untilStored(page, 'blurred.jpg');
    page.once('dialog', (warning) => warning.accept());
    await page.reload();
    await expect(button(files, 'Download bite.dcm')).toBeVisible();
    await button(comments, 'Remove blurred.jpg').click();
    await expect.poll(() => storedOn(page)).not.toMatch(/blurred|\.upload\./);
  });

  await test.step('a pasted photo goes to the files, or to the comment being written', async () => {
    await handOver(page, 'paste', await jpeg('smile.jpg'));
    await expect(thumbnailIn(files, 'smile.jpg')).toHaveJSProperty('naturalHeight', 320);
    await field(page, 'Comment').click();
    await handOver(page, 'paste', await jpeg('tab.jpg'));
    await pickFiles(page, 'Add photos', 'Choose photos', [
      { ...plainFile('IMG_7.HEIC'), buffer: heicPhoto },
    ]);
    await expect(comments.getByRole('button', { name: 'Remove' })).toHaveCount(2);
    await field(page, 'Comment').press('Enter');
    await expect(thumbnailIn(comments, 'IMG_7.HEIC')).toHaveJSProperty('naturalWidth', 96);
    await expect(comments.getByRole('article')).toHaveText([/Shade photos/]);
  });

  await test.step('the viewer opens after the access token has expired, zooms and swipes', async () => {
    server.clock.advance(2 * 3_600_000);
    await button(comments, 'View tab.jpg').click();
    const viewer = dialog(page);
    await expect(viewer.locator('img')).toHaveJSProperty('naturalHeight', 900);
    await page.mouse.dblclick(700, 400);
    await expect(viewer).toContainText('300%');
    await page.mouse.wheel(0, -2000);
    await expect(viewer).toContainText('800%');
    await page.keyboard.press('ArrowRight');
    await expect(viewer).toHaveText(/IMG_7.HEIC.*2 of 2.*100%/);
    await page.mouse.move(500, 400);
    await page.mouse.down();
    await page.mouse.move(700, 420, { steps: 3 });
    await page.mouse.up();
    await expect(viewer).toContainText('1 of 2');
    await expectAccessible(page);
    await page.keyboard.press('Escape');
  });

  await test.step('a wrong file is removed', async () => {
    await button(files, 'Remove prescription.pdf').click();
    await button(dialog(page), 'Remove').click();
    await expect(files).not.toContainText('prescription.pdf');
  });
});
