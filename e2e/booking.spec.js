import { HOLD_MS } from '#rules/statuses';
import { table } from '../backend/src/platform/database/index.js';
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
  openTab,
  payByCard,
  pickHours,
  shown,
  tap,
  timeCell,
  total,
} from './support/steps.js';

const TOMORROW = '2027-03-09';

const confirmation = (page) => page.getByRole('heading', { name: 'Booking confirmed' });
const goBack = (page) => page.getByRole('link', { name: 'Back' }).last().click();
const bookingsOf = async (parent) => (await parent.ok.get('/bookings?when=upcoming')).items;

async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

test('a returning parent books in 4 taps from Home, and again in 4 from a booking', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const { body: earlier } = await parent.hold(center, { start_time: '13:00', end_time: '17:00' });
  await parent.pay(earlier, 'tok_test_approve', {
    save: true,
    card: { brand: 'Visa', last4: '4242' },
  });
  const page = await open(parent, near(center));
  await expect(button(page, 'Book Sample Center again')).toBeVisible();

  const taps = await countTaps(page);
  await openBook(page, center);
  await tap(page, 'Continue to pay');
  await tap(page, 'Pay $45.00');
  await expect(confirmation(page)).toBeVisible();
  expect(await taps()).toBe(4);

  await tap(page, 'Done');
  await expect(button(page, 'Book again')).toHaveCount(2);
  const before = await taps();
  await button(page, 'Book again').last().click();
  await choose(page, /Mar 12/);
  await tap(page, 'Continue to pay');
  await tap(page, 'Pay $60.00');
  await expect(confirmation(page)).toBeVisible();
  expect((await taps()) - before).toBe(4);
  expect((await bookingsOf(parent)).at(-1)).toMatchObject({
    date: '2027-03-12',
    start_time: '13:00',
    end_time: '17:00',
  });
});

test('a parent with no child adds one, and comes back to the choices they made', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addParent();
  const page = await open(parent, near(center));
  await openBook(page, center);
  await choose(page, /Mar 11/);
  await choose(page, 'Full day');
  await tap(page, 'Add your child');
  await fill(page, {
    'Child’s name': 'Maya',
    'Birth date': '02/30/2025',
    'Emergency contact 1 name': 'Ann',
    'Emergency contact 1 relation': 'Aunt',
  });
  await field(page, 'Emergency contact 1 phone').pressSequentially('2025550100 x12');
  await tap(page, 'Save child');
  await expect(field(page, 'Birth date')).toHaveAccessibleDescription(/That date does not exist/);

  await goBack(page);
  await tap(page, 'Keep editing');
  await fill(page, { 'Birth date': '2/28/2025' });
  await tap(page, 'Save child');
  await expect(total(page)).toContainText('$90.00');
  await expect(page.getByRole('radio', { name: /Mar 11/ })).toBeChecked();
  expect((await parent.ok.get('/children')).items).toMatchObject([
    { birth_date: '2025-02-28', emergency_contacts: [{ phone: '(202) 555-0100 x12' }] },
  ]);
});

test('the price follows each tap with no request, and advises both ways', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const page = await open(await world.addFamily(), near(center));
  await openBook(page, center);
  await expect(total(page)).toContainText('$45.00');
  await page.route('**/*', () => {});

  await expect(timeCell(page, '5:00 PM')).toBeDisabled();
  await expect(timeCell(page, '5:00 PM')).toContainText('Under 2 h');
  await pickHours(page, '9:00 AM', '2:30 PM');
  await expect(total(page)).toContainText('$82.50');
  await expect(shown(page, 'A full day costs the same')).toBeHidden();
  await timeCell(page, '3:00 PM').click();
  await expect(shown(page, 'A full day costs the same')).toBeVisible();

  await tap(page, 'Switch to full day');
  await timeCell(page, '2:00 PM').click();
  await expect(total(page)).toContainText('$90.00');
  await expect(shown(page, 'Hourly is cheaper: $60.00')).toBeVisible();
  await tap(page, 'Switch to hourly');
  await expect(total(page)).toContainText('$60.00');
});

test('spots change live, and a slot that fills offers other times, days and centers in one tap', async ({
  world,
  open,
}) => {
  const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
  const neighbor = await world.addCenter({ name: 'Neighbor', lng: -76.97 });
  const parent = await world.addFamily([center, neighbor]);
  const rival = await world.addFamily(center);
  const page = await open(parent, near(center));
  await openBook(page, center);
  await expect(timeCell(page, '10:00 AM')).toContainText('1 left');

  const { body: held } = await rival.hold(center, { date: TOMORROW });
  await expect(timeCell(page, '10:00 AM')).toContainText('Full');
  await rival.ok.post(`/bookings/${held.id}/cancel`);
  await expect(timeCell(page, '10:00 AM')).toContainText('1 left');
  await rival.book(center, { date: TOMORROW });

  await tap(page, 'Other options');
  const first = (name) => page.getByRole('group', { name }).getByRole('button').first();
  await expect(first('Other times that day')).toContainText('12:00 PM – 3:00 PM');
  await expect(first('The next days')).toContainText('Wed, Mar 10');
  await first('Nearby centers').click();
  await payByCard(page);
  await expect(confirmation(page)).toBeVisible();
  expect(await bookingsOf(parent)).toMatchObject([{ center_id: neighbor.id, date: TOMORROW }]);
});

test('siblings get a room and a price each, one checkout, and a booking each', async ({
  world,
  open,
}) => {
  const center = await world.addCenter({
    rooms: [{}, { age_group: 'preschool', price_hour_cents: 1200 }],
  });
  const parent = await world.addFamily(center, { name: 'Maya' });
  const page = await open(parent, near(center));
  await openBook(page, center);
  await tap(page, 'Add a child');
  await expect(field(page, 'Emergency contact 1 name')).toHaveValue('Sample Contact');
  await fill(page, { 'Child’s name': 'Leo', 'Birth date': '01152023' });
  await tap(page, 'Save child');
  await expect(total(page)).toContainText('$36.00');
  await page.getByRole('checkbox', { name: 'Maya' }).click();
  await expect(total(page)).toContainText('$81.00');
  await expect(shown(page, 'Leo · Preschool room')).toBeVisible();

  await tap(page, 'Continue to pay');
  await expect(field(page, 'Pickup person 1 name')).toHaveValue('Sample Collector');
  await tap(page, 'Next');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await tap(page, 'Previous');
  await enroll(page);
  await payByCard(page);
  await expect(button(page, /^View (Maya|Leo)’s booking/)).toHaveCount(2);
  const bookings = await bookingsOf(parent);
  expect(new Set(bookings.map(({ qr_token }) => qr_token)).size).toBe(2);
  expect(new Set(bookings.map(({ payment_ref }) => payment_ref)).size).toBe(1);
});

test('going back to change the time releases the parent’s own hold on the last spot', async ({
  world,
  open,
}) => {
  const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
  const parent = await world.addFamily(center);
  const page = await open(parent, near(center));
  await openBook(page, center);
  await tap(page, 'Continue to pay');
  await expect(button(page, 'Pay $45.00')).toBeVisible();
  await goBack(page);
  await pickHours(page, '10:00 AM', '2:00 PM');
  await tap(page, 'Continue to pay');
  await expect(button(page, 'Pay $60.00')).toBeVisible();
  expect(await bookingsOf(parent)).toMatchObject([
    { start_time: '10:00', status: 'pending_payment' },
  ]);

  await tap(page, 'Release this hold');
  await expect(button(page, 'Continue to pay')).toBeVisible();
  expect(await bookingsOf(parent)).toEqual([]);
});

test('a price that moved is shown, and nothing is held until the parent has seen it', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const page = await open(parent, near(center));
  await openBook(page, center);
  await expect(total(page)).toContainText('$45.00');
  await page.route('**/checkouts', async (route) => {
    await world.ctx.db.run(table('rooms').update({ price_hour_cents: 1600 }));
    await route.continue();
  });
  await tap(page, 'Continue to pay');
  await expect(shown(page, 'The price is now $48.00. Nothing was held.')).toBeVisible();
  await expect(total(page)).toContainText('$48.00');
  expect(await bookingsOf(parent)).toEqual([]);
});

test('a parent who closes the app mid-enrollment finds the hold and the draft waiting', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily();
  const page = await open(parent, near(center));
  await openBook(page, center);
  await tap(page, 'Continue to pay');
  await tap(page, 'Next');
  const drafted = page.waitForResponse((response) => response.request().method() === 'PUT');
  await choose(page, 'Yes');
  await drafted;

  await page.reload();
  await tap(page, /^Finish booking · \d+:\d\d left/);
  await expect(shown(page, /^Step 3 of 5/)).toBeVisible();
});

test.describe('when the hold runs out during enrollment', () => {
  async function enrollSlowly({ world, open }, meanwhile) {
    const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
    const page = await open(await world.addFamily(), near(center));
    await openBook(page, center);
    await tap(page, 'Continue to pay');
    await expect(button(page, 'Next')).toBeVisible();
    world.clock.advance(HOLD_MS);
    await meanwhile?.(center);
    await enroll(page);
    return page;
  }

  test('a new one is taken with the same choices', async ({ world, open }) => {
    const page = await enrollSlowly({ world, open });
    await expect(shown(page, /^Held for you for (10|9):/)).toBeVisible();
    await payByCard(page);
    await expect(confirmation(page)).toBeVisible();
  });

  test('and the spot has gone, others are offered', async ({ world, open }) => {
    const page = await enrollSlowly({ world, open }, async (center) =>
      (await world.addFamily(center)).book(center, { date: TOMORROW }),
    );
    await expect(shown(page, 'That spot has gone')).toBeVisible();
    await tap(page, /^12:00 PM – 3:00 PM/);
    await payByCard(page);
    await expect(confirmation(page)).toBeVisible();
  });
});

const CLOCKS = [
  {
    what: 'an ordinary day',
    now: '2027-03-09T02:00:00Z',
    day: 'Tuesday, March 9',
    start: '2027-03-09T17:00:00.000Z',
    terms: /^Non-refundable/,
  },
  {
    what: 'the spring clock change',
    now: '2027-03-13T15:00:00Z',
    day: 'Sunday, March 14',
    start: '2027-03-14T16:00:00.000Z',
    terms: 'Full refund until Sat, Mar 13, 8:00 AM',
  },
  {
    what: 'the autumn clock change',
    now: '2027-11-06T16:00:00Z',
    day: 'Sunday, November 7',
    start: '2027-11-07T17:00:00.000Z',
    terms: 'Full refund until Sat, Nov 6, 10:00 AM',
  },
];

for (const { what, now, day, start, terms } of CLOCKS) {
  test(`a phone in Tokyo books tomorrow 09:00 in Los Angeles on ${what}`, async ({
    world,
    open,
  }) => {
    world.clock.set(now);
    const center = await world.addCenter({
      timezone: 'America/Los_Angeles',
      lat: 34.05,
      lng: -118.25,
    });
    const parent = await world.addFamily(center);
    const page = await open(parent, { ...near(center), timezoneId: 'Asia/Tokyo' });
    await page.clock.setSystemTime(new Date(now));
    await page.reload();
    await expect(centerRow(page, center)).toContainText('$45');
    await openBook(page, center);
    await tap(page, 'Continue to pay');
    await expect(shown(page, day)).toBeVisible();
    await expect(shown(page, terms)).toBeVisible();
    await payByCard(page);
    await tap(page, 'Done');
    await openTab(page, 'Bookings');
    await expect(shown(page, '9:00 AM – 12:00 PM')).toBeVisible();
    expect(await bookingsOf(parent)).toMatchObject([{ start, price_cents: 4500 }]);
  });
}
