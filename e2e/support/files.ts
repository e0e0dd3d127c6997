import { readFile } from 'node:fs/promises';
import { button } from './gestures';

export async function downloadFrom(page, label) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).click(),
  ]);
  return readFile(await download.path());
}

/** Opens the menu behind `opener`, follows `source`, and hands `files` to the browser's picker. */
export async function pickFiles(page, opener, source, files) {
  await button(page, opener).click();
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await picker.setFiles(files);
}

/** Drops or pastes a file on whatever has the focus. */
export function handOver(page, how, { name, mimeType, buffer }) {
  return page.evaluate(
    ([how, name, type, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name, { type }));
      const Event = how === 'drop' ? DragEvent : ClipboardEvent;
      document.activeElement.dispatchEvent(
        new Event(how, {
          dataTransfer: data,
          clipboardData: data,
          bubbles: true,
          cancelable: true,
        }),
      );
    },
    [how, name, mimeType, [...buffer]],
  );
}
