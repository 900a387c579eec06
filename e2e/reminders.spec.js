import { cancelBooking } from '../backend/src/features/bookings/cancelling.js';
import { withLockedBooking } from '../backend/src/features/bookings/transitions.js';
import { expect, test } from './support/fixtures.js';
import { button, openTab, shown, tap } from './support/steps.js';

// Care starts on 2027-03-10 at 14:00 UTC.
const DAY_BEFORE = '2027-03-09T14:00:00Z';
const HOUR_BEFORE = '2027-03-10T13:00:00Z';

const REMINDER = /Care is coming up/;

test('check 12, reminder settings: with the booking reminder off, none arrives for a new booking', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const [quiet, keen] = [await world.addFamily(center), await world.addFamily(center)];
  const [page, keenPage] = [await open(quiet), await open(keen)];
  await openTab(keenPage, 'Settings');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Booking reminder' }).click();
  await expect
    .poll(() => quiet.ok.get('/me/notif-prefs'))
    .toMatchObject({ booking_reminder: false });
  await tap(page, 'Recent notifications');

  await quiet.book(center);
  await keen.book(center);
  await expect(shown(page, 'Booking confirmed')).toBeVisible();
  world.clock.set(DAY_BEFORE);
  await expect(button(keenPage, REMINDER)).toBeVisible();
  world.clock.set(HOUR_BEFORE);
  await expect(shown(page, 'Almost time to drop off')).toBeVisible();
  await expect(page.getByText(REMINDER)).toHaveCount(0);
});

test('a reminder that came due while the app was closed waits on Home until it is opened', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  await parent.book(center);
  world.clock.set(DAY_BEFORE);
  await world.runJobs();

  const page = await open(parent);
  await tap(page, /Care is coming up.*Sample Child at Sample Center, Wed, Mar 10 at 9:00 AM/);
  await expect(page.getByRole('heading', { name: 'Booking', exact: true })).toBeVisible();
  await expect(page.getByText(REMINDER)).toHaveCount(0);
});

test('a parent is told when the center closes on their day, and of the refund', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const booking = await parent.book(center);
  const page = await open(parent);
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Care updates' })).toBeChecked();

  await withLockedBooking(world.ctx, booking, (tx, row) => cancelBooking(tx, row, 'center_closed'));
  await expect(button(page, /Your booking was cancelled.*closed that day/)).toBeVisible();
  await tap(page, 'Dismiss');
  await tap(page, 'Recent notifications');
  await expect(shown(page, '$45.00 refunded')).toBeVisible();
});
