import { button } from './gestures';

/** An order's row or card, in a list or on the board. */
export const orderEntry = (within, { patientRef }) =>
  within.getByRole('button', { name: patientRef });
export const region = (page, name) => page.getByRole('region', { name, exact: true });
export const timeline = (page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

export async function fromOrderMenu(page, action) {
  await button(page, 'More actions').last().click();
  await button(page, action).click();
}
