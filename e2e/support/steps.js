// What a parent does, and what they see. Screens under the top one stay in the page, hidden.

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const tap = (page, name) => button(page, name).click();

export const choose = (page, name) => page.getByRole('radio', { name }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

const ON_TOP = ':visible:not([aria-hidden="true"] *)';

export const shown = (page, text) => page.getByText(text).and(page.locator(ON_TOP)).first();

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator(ON_TOP));

export async function fill(page, values) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

/** The total on Book. */
export const total = (page) => page.getByTestId('total');

/** A half hour on Book, such as '9:00 AM'. */
export const timeCell = (page, time) => button(page, new RegExp(`^${time},`));

export const centerRow = (page, center) =>
  page.getByRole('button').filter({ hasText: center.name }).filter({ hasText: center.address });

/** From Home. */
export async function openBook(page, center) {
  await centerRow(page, center).click();
  await tap(page, 'Book');
}

export async function pickHours(page, from, until) {
  await choose(page, /^Drop-off/);
  await timeCell(page, from).click();
  await timeCell(page, until).click();
}

export async function payByCard(page, number = '4242424242424242') {
  await fill(page, { 'Card number': number, Expiry: '1239', 'Security code': '123' });
  await tap(page, /^Pay /);
}

export async function enroll(page) {
  await tap(page, 'Next');
  for (let consent = 0; consent < 3; consent++) {
    await choose(page, 'Yes');
    await tap(page, 'Next');
  }
  await fill(page, { 'Your full name': 'Sample Parent' });
  await tap(page, 'Sign and submit');
}

/** From any tab. */
export async function openBooking(page, center) {
  await openTab(page, 'Bookings');
  await button(page, new RegExp(`${center.name}.*\\$`))
    .first()
    .click();
}
