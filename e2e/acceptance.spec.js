// The acceptance checks of booking. Those of the day of care and of reminders are with their features.
import { HOUR_MS } from '#rules/calendar';
import { near } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  centerRow,
  choose,
  enroll,
  field,
  fill,
  openBook,
  openBooking,
  openTab,
  payByCard,
  pickHours,
  shown,
  tap,
  timeCell,
  total,
} from './support/steps.js';

const TOMORROW = '2027-03-09';

test('check 1, sign-up: no name is a blocking error, and with one the Home map opens', async ({
  open,
}) => {
  const page = await open();
  await fill(page, { 'Full name': '   ', 'E-mail': 'new@example.com', Password: 'long enough' });
  await tap(page, 'Create account');
  await expect(field(page, 'Full name')).toHaveAccessibleDescription(/Enter your full name/);
  await expect(field(page, 'Full name')).toBeFocused();
  await expect(field(page, 'E-mail')).toHaveValue('new@example.com');

  await fill(page, { 'Full name': '李' });
  await tap(page, 'Create account');
  await expect(page.getByRole('region', { name: 'Map of centers' })).toBeVisible();
});

test('check 2, licensing: an unverified center is not in a search of its area', async ({
  world,
  open,
}) => {
  const licensed = await world.addCenter({ name: 'Licensed Lane' });
  await world.addCenter({ name: 'Unchecked Corner', verified: false, lat: 38.861 });
  const page = await open(await world.addParent());
  await tap(page, /Search an address/);
  await fill(page, { 'Address, city or ZIP code': '20020' });
  await expect(shown(page, 'Licensed Lane')).toBeVisible();
  await expect(page.getByText('Unchecked Corner')).toHaveCount(0);

  await tap(page, 'Washington, DC 20020');
  await expect(centerRow(page, licensed)).toBeVisible();
  await expect(button(page, /^Pin: /)).toHaveAccessibleName(/Licensed Lane/);
  await expect(page.getByText('Unchecked Corner')).toHaveCount(0);
});

test('check 3, age grouping: rooms run from youngest, and Book takes the toddler room for a two-year-old', async ({
  world,
  open,
}) => {
  const rooms = [
    { age_group: 'school' },
    { age_group: 'toddler' },
    { age_group: 'infant' },
    { age_group: 'preschool' },
  ];
  const center = await world.addCenter({ rooms });
  const page = await open(await world.addFamily(), near(center));
  await centerRow(page, center).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Infant/,
    /^Toddler.*For Sample.*\$15.00.*\$90.00/,
    /^Preschool/,
    /^School age/,
  ]);
  await tap(page, 'Book');
  await expect(shown(page, 'Sample Child · Toddler room')).toBeVisible();
});

test('check 4, capacity: with the one spot booked 9 to 12, 11 to 13 is refused', async ({
  world,
  open,
}) => {
  const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
  await (await world.addFamily(center)).book(center, { date: TOMORROW });
  const page = await open(await world.addFamily(center), near(center));
  await tap(page, '9 AM – 12 PM');
  await page
    .getByRole('radiogroup', { name: 'Drop-off' })
    .getByRole('radio', { name: '11:00 AM' })
    .click();
  await page
    .getByRole('radiogroup', { name: 'Pick-up' })
    .getByRole('radio', { name: '1:00 PM', exact: true })
    .click();
  await tap(page, 'Show centers');
  await expect(centerRow(page, center)).toContainText('Full');

  await openBook(page, center);
  await expect(shown(page, 'Full for part or all of that time.')).toBeVisible();
  await expect(timeCell(page, '11:00 AM')).toContainText('Full');
  await expect(button(page, 'Continue to pay')).toHaveCount(0);
  await pickHours(page, '12:00 PM', '2:00 PM');
  await expect(total(page)).toHaveText('$30.001 spot left');
});

test('check 5, hourly price: 3 hours cost $45 and 8 hours the day’s $90', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const page = await open(parent, near(center));
  await openBook(page, center);
  await pickHours(page, '8:00 AM', '11:00 AM');
  await expect(total(page)).toContainText('$45.00');

  await timeCell(page, '4:00 PM').click();
  await expect(total(page)).toContainText('$90.00');
  await expect(shown(page, '8 hours × $15.00')).toBeVisible();
  await expect(shown(page, 'Capped at the day price, $90.00')).toBeVisible();
  await tap(page, 'Continue to pay');
  await payByCard(page);
  await expect(shown(page, '$90.00 paid with Visa ending 4242')).toBeVisible();
  expect((await parent.ok.get('/bookings')).items).toMatchObject([
    { price_cents: 9000, end_time: '16:00', status: 'confirmed' },
  ]);
});

test('check 6, enrollment: paying for a child who is not enrolled opens the Enrollment form', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const page = await open(await world.addFamily(), near(center));
  await openBook(page, center);
  await tap(page, 'Continue to pay');
  await expect(page.getByRole('heading', { name: 'Enrollment form' })).toBeVisible();

  await page.getByRole('link', { name: 'Back' }).last().click();
  await tap(page, 'Pay $45.00');
  await expect(page.getByRole('heading', { name: 'Enrollment form' })).toBeVisible();
  await enroll(page);
  await payByCard(page);
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
});

test('check 7, voice assistant: the button speaks the current question, and leaving it stops that', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const page = await open(await world.addFamily(), near(center));
  // Headless Chromium has no voices, so what it is asked to say is recorded.
  await page.evaluate(() => {
    window.speech = [];
    speechSynthesis.speak = ({ text }) => window.speech.push(text);
    speechSynthesis.cancel = () => window.speech.push('(stop)');
  });
  await openBook(page, center);
  await tap(page, 'Continue to pay');
  await tap(page, 'Read aloud');
  await expect(button(page, 'Stop reading')).toBeVisible();
  await tap(page, 'Next');
  await tap(page, 'Read aloud');
  await expect
    .poll(() => page.evaluate(() => window.speech))
    .toEqual([
      expect.stringMatching(/^Who else may pick up Sample\?/),
      '(stop)',
      expect.stringMatching(/^May staff get emergency medical treatment for Sample\?/),
    ]);
});

test('check 10, cancellation window: 30 hours ahead refunds, and 10 hours ahead Cancel is disabled', async ({
  world,
  open,
}) => {
  const [first, second] = [
    await world.addCenter({ name: 'First' }),
    await world.addCenter({ name: 'Second' }),
  ];
  const parent = await world.addFamily([first, second]);
  const early = await parent.book(first, {
    date: TOMORROW,
    start_time: '14:00',
    end_time: '17:00',
  });
  const late = await parent.book(second);
  const page = await open(parent);

  await openBooking(page, first);
  await tap(page, 'Cancel booking');
  await tap(page, 'Cancel and refund');
  await expect(shown(page, '$45.00 was refunded to your card.')).toBeVisible();
  expect(await parent.ok.get(`/bookings/${early.id}`)).toMatchObject({
    status: 'cancelled',
    refund: { amount_cents: 4500, status: 'succeeded' },
  });

  world.clock.set(Date.parse(late.start) - 10 * HOUR_MS);
  await page.reload();
  await openBooking(page, second);
  await expect(button(page, 'Cancel booking')).toBeDisabled();
  await expect(
    shown(page, 'Non-refundable. The time to cancel ended Tue, Mar 9, 9:00 AM.'),
  ).toBeVisible();
});

const OUTAGES = {
  'no network': async ({ page }) => {
    await page.context().setOffline(true);
    return () => page.context().setOffline(false);
  },
  'the server down': ({ world }) => world.pause(),
};

for (const [outage, begin] of Object.entries(OUTAGES)) {
  test(`check 11, offline: with ${outage}, even after a restart, the QR code shows and booking is disabled`, async ({
    world,
    open,
  }) => {
    const center = await world.addCenter();
    const parent = await world.addFamily(center, { allergies: 'Peanuts' });
    await parent.book(center, { date: '2027-03-08' });
    await parent.hold(center);
    const page = await open(parent, near(center));
    await expect(shown(page, /^Finish booking/)).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);

    const end = await begin({ page, world });
    await page.reload();
    await expect(shown(page, /^Offline$/)).toBeVisible();
    await tap(page, /^Finish booking/);
    await expect(button(page, 'Pay $45.00')).toBeDisabled();
    await page.getByRole('link', { name: 'Back' }).click();
    await openBooking(page, center);
    await expect(page.getByRole('img', { name: 'Check-in QR code' })).toBeVisible();
    await expect(button(page, 'Book again')).toBeDisabled();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Peanuts');

    await end();
    await expect(button(page, 'Book again')).toBeEnabled();
    await expect(shown(page, /^Offline$/)).toBeHidden();
    await page.getByRole('link', { name: 'Back' }).click();
    await openTab(page, 'Home');
    await openBook(page, center);
    await choose(page, 'Full day');
    await expect(total(page)).toContainText('$90.00');
  });
}
