import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, careDay, childInCare } from './support/careDay.js';
import { assertRefused } from './support/client.js';
import { CARE_DATE, CONTACT, ENROLLMENT } from './support/fixtures.js';

const child = { allergies: 'Peanuts', medications: 'Inhaler', doctor: 'Dr Sample' };

test('a scan shows the safety card and changes nothing', async (t) => {
  const { scan, parent, path } = await careDay(t, { child });
  const { body } = await scan();
  const { allergies, medications, conditions, doctor, emergency_contacts } = body.child;
  assert.deepEqual({ allergies, medications, doctor }, child);
  assert.equal(conditions, '');
  assert.deepEqual(emergency_contacts, [CONTACT]);
  assert.equal(body.parent_name, 'Sample Parent');
  assert.deepEqual(body.pickup_persons, ENROLLMENT.pickup_persons);
  assert.equal((await parent.ok.get(path)).status, 'confirmed');
});

test('staff are never sent a QR token, a price or a card', async (t) => {
  const { scan, checkIn, today, card, booking } = await careDay(t);
  const sent = JSON.stringify([await scan(), await today(), await checkIn(), await card()]);
  assert.ok(!sent.includes(booking.qr_token));
  assert.doesNotMatch(sent, /qr_token|price_cents|payment|last4/);
});

test('another center’s code reveals nothing, whatever its date or status', async (t) => {
  const { world, parent, path, booking, otherStaff } = await careDay(t);
  const stranger = await otherStaff();
  const scanThere = async () =>
    (await stranger.post('/staff/scan', { qr_token: booking.qr_token })).body;
  const refusal = { error: { code: 'wrong_center', message: 'Not for this center.', fields: {} } };
  assert.deepEqual(await scanThere(), refusal);
  world.clock.set(at('09:00:00', '2027-03-08'));
  await parent.ok.post(`${path}/cancel`);
  assert.deepEqual(await scanThere(), refusal);
});

test('a code works from midnight to midnight in the center’s zone', async (t) => {
  const { world, scan } = await careDay(t);
  world.clock.set(at('23:59:59', '2027-03-09'));
  const early = await scan();
  assertRefused(early, 'wrong_date');
  assert.match(early.body.error.message, /Wednesday, March 10, 2027/);
  world.clock.set(at('00:00:00'));
  assert.equal((await scan()).status, 200);
  world.clock.set(at('00:00:00', '2027-03-11'));
  assertRefused(await scan(), 'wrong_date');
});

test('a cancelled booking and an unknown code each have their own refusal', async (t) => {
  const { world, parent, path, scan, checkIn } = await careDay(t);
  world.clock.set(at('09:00:00', '2027-03-08'));
  await parent.ok.post(`${path}/cancel`);
  world.clock.set(at('09:00:00'));
  assertRefused(await scan(), 'booking_cancelled');
  assertRefused(await checkIn(), 'booking_cancelled');
  const unknown = await scan('https://example.com/menu');
  assertRefused(unknown, 'not_found', 404);
  assert.match(unknown.body.error.message, /unpaid/);
});

test('an early arrival is shown as early, and can be checked in', async (t) => {
  const { world, scan, checkIn } = await careDay(t);
  world.clock.set(at('08:20:00'));
  assert.equal((await scan()).body.booking.minutes_early, 40);
  assert.equal((await checkIn()).body.status, 'checked_in');
});

test('medical data shows on the booking’s date and while the child is present, and never else', async (t) => {
  const { world, card, checkIn, checkOut, scan } = await careDay(t, { child });
  const shown = async () => {
    const { child: seen, booking, pickup_persons } = await card();
    return [seen?.allergies, booking.has_allergies, pickup_persons.length];
  };
  const hidden = [undefined, null, 0];

  world.clock.set(at('12:00:00', '2027-03-09'));
  assert.deepEqual(await shown(), hidden);
  world.clock.set(at('11:00:00'));
  assert.deepEqual(await shown(), hidden);
  world.clock.set(at('09:00:00'));
  assert.deepEqual(await shown(), ['Peanuts', true, 1]);
  await checkIn();
  world.clock.set(at('09:00:00', '2027-03-12'));
  assert.deepEqual(await shown(), ['Peanuts', true, 1]);
  await checkOut();
  assert.deepEqual(await shown(), hidden);
  assert.equal((await scan()).status, 409);
});

test('Today lists paid bookings by room from youngest, in pages, without holds or medical text', async (t) => {
  const rooms = [{}, { age_group: 'infant' }];
  const { world, center, staff, checkIn } = await careDay(t, { child, center: { rooms } });
  const baby = await world.addFamily(center, {
    name: 'Baby',
    birth_date: '2026-10-01',
    allergies: 'None',
  });
  await baby.book(center, { start_time: '13:00', end_time: '15:00' });
  await baby.book(center, { date: '2027-03-11' });
  const hold = await baby.hold(center, { start_time: '15:00', end_time: '17:00' });
  await checkIn();

  const first = await staff.ok.get('/staff/today?limit=1');
  const second = await staff.ok.get(`/staff/today?limit=1&cursor=${first.next_cursor}`);
  assert.equal(first.date, CARE_DATE);
  assert.equal(second.next_cursor, null);
  assert.deepEqual(
    [...first.items, ...second.items].map((b) => [b.room_name, b.status, b.has_allergies]),
    [
      ['Infant', 'confirmed', false],
      ['Toddler', 'checked_in', true],
    ],
  );
  assert.deepEqual(
    first.rooms.map((room) => room.present),
    [0, 1],
  );
  assert.equal(second.items[0].parent_name, 'Sample Parent');
  assert.doesNotMatch(JSON.stringify(second), /Peanuts/);
  assertRefused(await staff.get(`/staff/bookings/${hold.body.id}`), 'not_found', 404);
  const override = { override_reason: 'No phone' };
  assertRefused(await staff.post(`/bookings/${hold.body.id}/check-in`, override), 'not_found', 404);
});

test('Today keeps a child with no check-out on later days, until one is recorded', async (t) => {
  const { world, today, checkOut } = await childInCare(t);
  const flags = async () => (await today()).map((b) => [b.missing_check_out, b.has_safety_card]);
  assert.deepEqual(await flags(), [[false, true]]);
  world.clock.set(at('08:00:00', '2027-03-11'));
  assert.deepEqual(await flags(), [[true, true]]);
  await checkOut();
  assert.deepEqual(await flags(), []);
});
