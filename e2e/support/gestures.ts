import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, label) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });
export const dialog = (page) => page.getByRole('dialog').last();
/** Text on the screen in front, not in one that stays mounted behind it. */
export const shown = (within, text) =>
  within
    .getByText(text)
    .filter({ visible: true })
    .and(within.locator(':not([aria-hidden="true"] *)'));

export async function signIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** Picks from a picker or a filter chip. */
export async function choose(page, label, option) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}:`) })
    .last()
    .click();
  await page.getByRole('option', { name: option }).first().click();
}

/** Follows the sidebar or the tabs, through More if need be. */
export async function goTo(page, label) {
  const menu = page.getByRole('navigation', { name: 'Main' });
  await menu.waitFor();
  const entry = menu.getByRole('button', { name: label });
  if ((await entry.count()) > 0) return entry.click();
  await menu.getByRole('button', { name: 'More' }).click();
  await page.getByRole('main').getByRole('button', { name: label }).click();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    ),
  ).toEqual([]);
}
