import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { extractImages, getDocumentProxy } from 'unpdf';

const [width, height] = [640, 480];

/** Writes a video, for Chromium's fake camera, of the QR code on the order's printed ticket. */
export async function filmTicket(file, actor, order) {
  const bytes = await actor.get(`/orders/${order.id}/ticket.pdf`);
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const [{ data, ...raw }] = await extractImages(pdf, 1);
  const brightness = await sharp(data, { raw })
    .flatten({ background: 'white' })
    .resize(width, height - 200, { fit: 'contain', background: 'white' })
    .extend({ top: 100, bottom: 100, background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc(brightness.length / 2, 128);
  const head = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, [head, brightness, noColour]);
}

/** A desk scanner types wherever the focus is, and presses Enter. */
export async function deskScan(page, code) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}
