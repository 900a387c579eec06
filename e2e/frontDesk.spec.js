import { CAMERA_ALLOWED, FAKE_CAMERA, holdUp, putDown } from './support/camera.js';
import { bookedToday, checkedIn, openCard, TODAY } from './support/careSteps.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, fill, openBooking, openTab, shown, tap } from './support/steps.js';

test.use(FAKE_CAMERA);
test.afterEach(putDown);

/** Opens the booking on the parent's phone, and holds its QR code up to the camera. */
async function showCode(open, { parent, center }) {
  const phone = await open(parent);
  await openBooking(phone, center);
  await holdUp(await phone.getByRole('img', { name: 'Check-in QR code' }).screenshot());
  return phone;
}

async function scanAs(open, staff) {
  const desk = await open(staff, CAMERA_ALLOWED);
  await openTab(desk, 'Scan');
  return desk;
}

test('check 8, check-in: a scan shows safety information, and Check in sets checked_in', async ({
  world,
  open,
}) => {
  const day = await bookedToday(world);
  const status = async () => (await day.parent.ok.get(day.path)).status;
  const phone = await showCode(open, day);
  const desk = await scanAs(open, day.staff);

  for (const text of [
    'Peanuts',
    'Epinephrine pen',
    'Not provided',
    'Sample Contact',
    'Sample Collector',
    'Parent: Sample Parent',
    /^Early by/,
  ]) {
    await expect(shown(desk, text)).toBeVisible();
  }
  expect(await status()).toBe('confirmed');

  await tap(desk, 'Check in');
  await expect(shown(desk, 'Maya Sample is checked in.')).toBeVisible();
  expect(await status()).toBe('checked_in');
  await expect(shown(phone, 'Checked in')).toBeVisible();

  // The code is still in front of the camera, and does not reopen the card by itself.
  await tap(desk, 'Done');
  await tap(desk, 'Scan the same code again');
  await tap(desk, 'Check out');
  await tap(desk, 'Confirm check-out');
  await expect(shown(desk, 'Say who is collecting the child.')).toBeVisible();
  await choose(desk, /Sample Collector/);
  await tap(desk, 'Confirm check-out');
  await expect(shown(desk, 'Picked up by Sample Collector')).toBeVisible();
  await expect(desk.getByText('Peanuts')).toHaveCount(0);
  expect(await status()).toBe('completed');
});

test('another center’s code, a wrong date and a cancelled booking each have their message', async ({
  world,
  open,
}) => {
  const center = await world.addCenter();
  const [parent, staff] = [await world.addFamily(center), await world.addStaff(center)];
  const booking = await parent.book(center);
  world.clock.set('2027-03-10T13:00:00Z');
  await showCode(open, { parent, center });
  const elsewhere = await scanAs(open, await world.addStaff(await world.addCenter()));
  await expect(shown(elsewhere, 'Not for this center.')).toBeVisible();
  await elsewhere.close();

  world.clock.set(`${TODAY}T13:00:00Z`);
  const desk = await scanAs(open, staff);
  await expect(shown(desk, 'This booking is for Wednesday, March 10, 2027')).toBeVisible();
  await parent.ok.post(`/bookings/${booking.id}/cancel`);
  await tap(desk, 'Scan the same code again');
  await expect(shown(desk, 'This booking was cancelled.')).toBeVisible();
});

test('offline, the desk is told to reconnect, and can check in once it has', async ({
  world,
  open,
}) => {
  const day = await bookedToday(world);
  await showCode(open, day);
  const desk = await open(day.staff, CAMERA_ALLOWED);
  await expect(shown(desk, 'Maya Sample')).toBeVisible();

  await desk.context().setOffline(true);
  await openTab(desk, 'Scan');
  await expect(shown(desk, 'Reconnect to check in')).toBeVisible();
  await desk.context().setOffline(false);
  await expect(button(desk, 'Check in')).toBeEnabled();

  await desk.context().setOffline(true);
  await expect(shown(desk, 'Reconnect to check in')).toBeVisible();
  await expect(button(desk, 'Check in')).toBeDisabled();
  await expect(shown(desk, 'Peanuts')).toBeVisible();
});

test('with the camera denied, staff check in from Today with a recorded override', async ({
  world,
  open,
}) => {
  const { staff, parent, path } = await bookedToday(world);
  const desk = await open(staff, { permissions: [] });
  await openTab(desk, 'Scan');
  await expect(shown(desk, 'Camera access is off')).toBeVisible();

  await openTab(desk, 'Today');
  await openCard(desk);
  await tap(desk, 'Check in');
  await fill(desk, { Reason: 'Dead phone' });
  await tap(desk, 'Confirm check-in');
  await expect(shown(desk, 'Check their photo ID')).toBeVisible();
  await desk.getByRole('checkbox', { name: /ID checked/ }).click();
  await tap(desk, 'Confirm check-in');
  await expect(shown(desk, 'Maya Sample is checked in.')).toBeVisible();
  expect((await parent.ok.get(`${path}/handovers`)).items).toMatchObject([
    { override_reason: 'Dead phone', id_checked: true, scanned: false },
  ]);
});

test('Today follows bookings, no-shows and closing with no refresh', async ({ world, open }) => {
  const { center, staff } = await checkedIn(world);
  const desk = await open(staff);
  await expect(button(desk, /Maya Sample.*Sample Parent.*Checked in.*Allergies/)).toBeVisible();

  await (await world.addFamily(center, { name: 'Leo Sample' })).book(center, { date: TODAY });
  await expect(button(desk, /Leo Sample.*Expected/)).toBeVisible();
  world.clock.set(`${TODAY}T18:00:00-05:00`);
  await expect(button(desk, /Leo Sample.*No-show/)).toBeVisible();
  await expect(button(desk, /Maya Sample.*No check-out recorded/)).toBeVisible();
  await openCard(desk);
  await expect(shown(desk, 'Peanuts')).toBeVisible();
});

test('staff read and accept an enrollment', async ({ world, open }) => {
  const { center, staff, parent } = await bookedToday(world);
  const desk = await open(staff);
  await openCard(desk);
  await tap(desk, /^Enrollment form/);
  await expect(shown(desk, 'Signed by Sample Parent')).toBeVisible();
  await tap(desk, 'Accept enrollment');
  await expect(shown(desk, /^Accepted$/)).toBeVisible();
  const { status } = await parent.ok.get(`/children/${parent.child.id}/enrollments/${center.id}`);
  expect(status).toBe('accepted');
});

test('staff type 19.99 for a price, and are told how far over a lowered capacity is', async ({
  world,
  open,
}) => {
  const { center, staff } = await bookedToday(world);
  const desk = await open(staff);
  await openTab(desk, 'Rooms');
  await tap(desk, /^Toddler/);
  await fill(desk, { Capacity: '0', 'Hourly price (USD)': 'twenty' });
  await tap(desk, 'Save');
  await expect(shown(desk, 'Enter a price')).toBeVisible();
  await fill(desk, { 'Hourly price (USD)': '19.99' });
  await tap(desk, 'Save');
  await expect(shown(desk, 'Over capacity by 1')).toBeVisible();
  const { rooms } = await staff.ok.get(`/centers/${center.id}`);
  expect(rooms).toMatchObject([{ capacity: 0, price_hour_cents: 1999, price_day_cents: 9000 }]);
});
