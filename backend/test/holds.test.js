import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/calendar';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS } from '#rules/testCards';
import { assertRefused } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import {
  assertHas,
  availability,
  cancel,
  CHARGED,
  held,
  hours,
  moneyOf,
  reread,
  rowsOf,
  setRow,
  spotsAt,
} from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();

async function setUp(rooms = [{}], child = {}) {
  const center = await world.addCenter({ rooms });
  const [parent, other] = await Promise.all([1, 2].map(() => world.addFamily(center, child)));
  return { center, parent, other, room: center.rooms[0] };
}

test('the room follows the age on the care date, not the age today', async () => {
  const rooms = [{ age_group: 'infant' }, { age_group: 'toddler' }];
  const { center, parent } = await setUp(rooms, { birth_date: '2026-03-15' });
  assert.equal((await held(parent, center, { date: '2027-03-14' })).room_name, 'Infant');
  assert.equal((await held(parent, center, { date: '2027-03-15' })).room_name, 'Toddler');
  const shown = await availability(parent, center, '2027-03-15');
  assert.deepEqual(
    shown.rooms.map(({ name }) => name),
    ['Toddler'],
  );
});

test('a child born on the 31st is a month older on the 30th of a shorter month', async () => {
  const { center, parent } = await setUp([{ min_months: 18 }], { birth_date: '2025-10-31' });
  const tooYoung = await parent.hold(center, { date: '2027-04-29' });
  assertRefused(tooYoung, 'no_room_for_age');
  assert.equal(tooYoung.body.error.message, 'No room for this age here.');
  await held(parent, center, { date: '2027-04-30' });
});

test('of several rooms, the cheapest with a spot throughout is taken', async () => {
  const { center, parent, other } = await setUp([
    { name: 'Dear', capacity: 1, price_hour_cents: 2000 },
    { name: 'Cheap', capacity: 1 },
  ]);
  assertHas(await held(other, center, hours('11:30', '14:00')), { room_name: 'Cheap' });
  assertHas(await held(parent, center), { room_name: 'Dear', price_cents: 6000 });
  const full = await (await world.addFamily()).hold(center);
  assertRefused(full, 'slot_full');
  assert.match(full.body.error.message, /^Full/);
});

test('the server sets the price, in whole cents rounded half up', async () => {
  const { center, parent } = await setUp([{ price_hour_cents: 1255 }]);
  const booking = await held(parent, center, { ...hours('09:00', '11:30'), price_cents: 1 });
  await parent.pay(booking, TEST_TOKENS.approve, { price_cents: 1, amount_cents: 1 });
  assert.deepEqual(await moneyOf(world, booking), ['charge succeeded 3138']);
});

test('an hourly booking is capped at the day price, and reserves only its hours', async () => {
  const { center, parent, other } = await setUp([{ capacity: 1 }]);
  const booking = await parent.book(center, hours('08:00', '16:00'));
  assertHas(booking, { price_cents: 9000, full_day: false, end_time: '16:00' });
  await held(other, center, hours('16:00', '18:00'));
});

test('a hold freezes the price, the currency and the cancellation terms', async () => {
  const { center, parent, room } = await setUp();
  const booking = await held(parent, center);
  await setRow(world, 'rooms', room, { price_hour_cents: 2500, currency: 'CAD' });
  await setRow(world, 'centers', center, { cancel_hours: 96 });

  assertHas((await parent.pay(booking)).body.booking, {
    price_cents: 4500,
    price_hour_cents: 1500,
    currency: 'USD',
    cancel_until: '2027-03-09T14:00:00.000Z',
    can_cancel: true,
  });
  assert.deepEqual(await moneyOf(world, booking), CHARGED);
});

test('if the price has moved either way, nothing is held and the new price is given', async () => {
  const { center, parent } = await setUp();
  for (const expected_price_cents of [0, 4499, 4501]) {
    const answer = await parent.hold(center, { expected_price_cents });
    assertRefused(answer, 'price_changed');
    assertHas(answer.body.error, {
      price_cents: 4500,
      message: 'The price is now $45.00. Nothing was held.',
    });
  }
  assert.equal(await spotsAt(parent, center, '09:00'), 5);
  await held(parent, center, { expected_price_cents: 4500 });
});

test('a hold takes a spot until the instant it runs out', async () => {
  const { center, parent, other } = await setUp([{ capacity: 1 }]);
  await held(parent, center);
  world.clock.advance(HOLD_MS - 1);
  assertRefused(await other.hold(center), 'slot_full');
  world.clock.advance(1);
  assert.equal(await spotsAt(other, center, '09:00'), 1);
  await held(other, center);
});

test('with one spot booked from 9 to 12, 11 to 13 is refused and 12 to 14 fits', async () => {
  const { center, parent, other } = await setUp([{ capacity: 1 }]);
  await parent.book(center);
  assertRefused(await other.hold(center, hours('11:00', '13:00')), 'slot_full');
  await held(other, center, hours('12:00', '14:00'));
  await held(other, center, { date: addDays(CARE_DATE, 1) });
});

test('with two spots booked from 9 to 11 and 11 to 13, 9 to 13 has one spot', async () => {
  const { center, parent, other } = await setUp([{ capacity: 2 }]);
  await parent.book(center, hours('09:00', '11:00'));
  await parent.book(center, hours('11:00', '13:00'));
  const [{ segments }] = (await availability(other, center)).rooms;
  assert.deepEqual([segments[0].start_time, segments.at(-1).start_time], ['07:00', '17:30']);
  assert.equal(segments.map(({ spots }) => spots).join(''), '2222111111112222222222');

  await held(other, center, hours('09:00', '13:00'));
  assertRefused(await (await world.addFamily()).hold(center), 'slot_full');
});

test('lowering a capacity cancels nothing, and the spots read 0', async () => {
  const { center, parent, other, room } = await setUp([{ capacity: 2 }]);
  const [booking, hold] = [await parent.book(center), await held(other, center)];
  await setRow(world, 'rooms', room, { capacity: 1 });
  await world.runJobs();
  assert.equal(await spotsAt(parent, center, '09:00'), 0);
  assert.equal((await reread(parent, booking)).status, 'confirmed');
  assert.equal((await other.pay(hold)).body.status, 'paid');
});

test('a child cannot be booked at two centers at once, whatever their zones', async () => {
  const { center, parent } = await setUp();
  const chicago = await world.addCenter({ timezone: 'America/Chicago' });
  await parent.book(center);
  assertRefused(await parent.hold(center, hours('11:30', '14:00')), 'child_already_booked');
  assertRefused(await parent.hold(chicago, hours('10:30', '13:00')), 'child_already_booked');
  await held(parent, chicago, hours('11:00', '13:00'));
});

test('a new hold releases the one that it replaces, and may take its spot', async () => {
  const { center, parent } = await setUp([{ capacity: 1 }]);
  const first = await held(parent, center);
  const later = hours('10:00', '13:00');
  assertRefused(await parent.hold(center, later), 'child_already_booked');
  await held(parent, center, { ...later, replaces: [first.id] });
  assertHas(await reread(parent, first), { status: 'cancelled', cancel_reason: 'parent' });
  assert.equal(await spotsAt(parent, center, '09:00'), 1);
});

test('a hold is kept when the one that would replace it is refused', async () => {
  const { center, parent, other } = await setUp([{ capacity: 1 }]);
  const first = await held(parent, center);
  await held(other, center, hours('12:00', '14:00'));
  const answer = await parent.hold(center, { ...hours('10:00', '13:00'), replaces: [first.id] });
  assertRefused(answer, 'slot_full');
  assert.deepEqual(await reread(parent, first), first);
});

test('a paid booking, one being paid for and another family’s hold are never replaced', async () => {
  const { center, parent, other } = await setUp();
  const paid = await parent.book(center, hours('07:00', '09:00'));
  const paying = await held(parent, center);
  await parent.pay(paying, TEST_TOKENS.pending);
  const theirs = await held(other, center);

  const replaces = [paid.id, paying.id, theirs.id];
  await held(parent, center, { ...hours('14:00', '16:00'), replaces });
  assert.equal((await reread(parent, paid)).status, 'confirmed');
  assert.equal((await reread(parent, paying)).status, 'pending_payment');
  assert.equal((await reread(other, theirs)).status, 'pending_payment');
});

test('a parent has at most six live holds', async () => {
  const { center, parent } = await setUp();
  const on = (days) => ({ date: addDays(CARE_DATE, days) });
  const holds = [];
  for (let days = 0; days < 6; days++) holds.push(await held(parent, center, on(days)));
  assertRefused(await parent.hold(center, on(6)), 'too_many_holds');

  await parent.pay(holds[0]);
  await held(parent, center, on(6));
  await cancel(parent, holds[1]);
  await held(parent, center, on(7));
  assertRefused(await parent.hold(center, on(8)), 'too_many_holds');
  world.clock.advance(HOLD_MS);
  await held(parent, center, on(8));
});

test('a hold that is sent again with its Idempotency-Key is made once', async () => {
  const { center, parent, other } = await setUp();
  const key = { 'idempotency-key': 'first tap' };
  const answers = await Promise.all([1, 2, 3].map(() => held(parent, center, {}, key)));
  assert.deepEqual(answers.slice(1), [answers[0], answers[0]]);
  assert.equal((await rowsOf(world, 'bookings', { center_id: center.id })).length, 1);

  const changed = await parent.hold(center, hours('13:00', '15:00'), key);
  assertRefused(changed, 'idempotency_key_reused');
  assert.equal((await held(other, center, {}, key)).child_id, other.child.id);
});

test('a hold that was refused can be tried again with the same Idempotency-Key', async () => {
  const { center, parent, other } = await setUp([{ capacity: 1 }]);
  const key = { 'idempotency-key': 'first tap' };
  const inTheWay = await held(other, center);
  assertRefused(await parent.hold(center, {}, key), 'slot_full');
  await cancel(other, inTheWay);
  await held(parent, center, {}, key);
});

test('a hold for another family’s child, or at an unverified center, answers 404', async () => {
  const { center, parent, other } = await setUp();
  assertRefused(await parent.hold(center, { child_id: other.child.id }), 'not_found', 404);
  assertRefused(await parent.hold(await world.addCenter({ verified: false })), 'not_found', 404);
});
