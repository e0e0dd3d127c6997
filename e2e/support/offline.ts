import { expect } from '@playwright/test';
import { button, field } from './gestures';

export const installed = { serviceWorkers: 'allow' };
export const remark = (page, text) => page.getByRole('article').filter({ hasText: text });

export async function writeComment(page, text) {
  await field(page, 'Comment').fill(text);
  await button(page, 'Send comment').click();
}

export const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));
export const untilStored = (page, text) => expect.poll(() => storedOn(page)).toContain(text);

/** Cuts the network, once the app itself is on the device. */
export async function loseSignal(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}
