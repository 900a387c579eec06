import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/calendar';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS } from '#rules/testCards';
import { assertRefused } from './support/client.js';
import { CARE_DATE, TODDLER_BIRTH_DATE } from './support/fixtures.js';
import {
  assertHas,
  assertInvalid,
  cancel,
  CHARGED,
  held,
  hours,
  moneyOf,
  REFUNDED,
  reread,
  rowsOf,
} from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const PRESCHOOL = { age_group: 'preschool', capacity: 1, price_hour_cents: 1000 };

/** A toddler and a sibling, who is a preschooler unless born on another date. */
async function setUp({ birth_date = '2023-06-01', rooms = [{}, PRESCHOOL] } = {}) {
  const center = await world.addCenter({ rooms });
  const parent = await world.addFamily(center);
  world.clock.advance(1);
  const sibling = await parent.addChild({ name: 'Sample Sibling', birth_date });
  await parent.enroll(center, { child: sibling });

  const child_ids = [parent.child.id, sibling.id];
  const request = { center_id: center.id, child_ids, date: CARE_DATE, ...hours('09:00', '12:00') };
  const checkOut = (changes, headers) =>
    parent.post('/checkouts', { ...request, ...changes }, headers);
  const holdBoth = async (...rest) => (await checkOut(...rest)).body.bookings;
  const statuses = async ([{ checkout_id }]) =>
    (await parent.ok.get(`/checkouts/${checkout_id}`)).bookings.map(({ status }) => status);
  return { center, parent, sibling, checkOut, holdBoth, statuses };
}

const twins = (capacity) => setUp({ birth_date: TODDLER_BIRTH_DATE, rooms: [{ capacity }] });

test('siblings get a room and a price each, one charge, and their own QR codes', async (t) => {
  const { parent, holdBoth } = await setUp();
  const holds = await holdBoth({ expected_price_cents: 7500 });
  assertHas(holds[0], { room_name: 'Toddler', price_cents: 4500 });
  assertHas(holds[1], { room_name: 'Preschool', price_cents: 3000 });

  const { mock } = t.mock.method(world.ctx.gateway, 'charge');
  await Promise.all(holds.map((hold) => parent.pay(hold)));
  const [first, second] = await Promise.all(holds.map((hold) => reread(parent, hold)));
  assert.equal(mock.callCount(), 1);
  assertHas(second, { status: 'confirmed', payment_ref: first.payment_ref });
  assert.notEqual(first.qr_token, second.qr_token);
  assert.deepEqual(await moneyOf(world, first), CHARGED);
  assert.deepEqual(await moneyOf(world, second), ['charge succeeded 3000']);
});

test('cancelling one sibling refunds that child alone', async () => {
  const { parent, holdBoth, statuses } = await setUp();
  const holds = await holdBoth();
  await parent.pay(holds[1]);
  await cancel(parent, holds[0]);
  assert.deepEqual(await statuses(holds), ['cancelled', 'confirmed']);
  assert.deepEqual(await moneyOf(world, holds[0]), REFUNDED);
  assert.deepEqual(await moneyOf(world, holds[1]), ['charge succeeded 3000']);
});

for (const [code, reason, prepare] of [
  ['slot_full', 'twins have one spot', () => twins(1)],
  ['no_room_for_age', 'one has no room', () => setUp({ rooms: [{}] })],
  [
    'child_already_booked',
    'one is booked elsewhere',
    async () => {
      const scene = await setUp();
      await held(scene.parent, await world.addCenter({ rooms: [PRESCHOOL] }), {
        child_id: scene.sibling.id,
      });
      return scene;
    },
  ],
  [
    'too_many_holds',
    'one more hold is allowed',
    async () => {
      const scene = await setUp();
      const elsewhere = await world.addCenter();
      for (let days = 1; days <= 5; days++)
        await held(scene.parent, elsewhere, { date: addDays(CARE_DATE, days) });
      return scene;
    },
  ],
]) {
  test(`neither sibling is held when ${reason}`, async () => {
    const { center, checkOut } = await prepare();
    assertRefused(await checkOut(), code);
    assert.deepEqual(await rowsOf(world, 'bookings', { center_id: center.id }), []);
  });
}

test('a checkout cannot name one child twice', async () => {
  const { sibling, checkOut } = await setUp();
  assertInvalid(await checkOut({ child_ids: [sibling.id, sibling.id] }), 'child_ids');
});

test('a checkout that is sent again answers the same, in the order that was asked for', async () => {
  const { parent, sibling, holdBoth } = await setUp();
  const request = [{ child_ids: [sibling.id, parent.child.id] }, { 'idempotency-key': 'tap' }];
  const first = await holdBoth(...request);
  assert.deepEqual(
    first.map(({ child_id }) => child_id),
    request[0].child_ids,
  );
  assert.deepEqual(await holdBoth(...request), first);
});

test('nobody is charged while one sibling lacks an enrollment', async () => {
  const { center, parent, sibling, holdBoth } = await setUp();
  await parent.enroll(center, { child: sibling, status: 'draft' });
  const [first] = await holdBoth();
  assertRefused(await parent.pay(first), 'enrollment_required');
  assert.deepEqual(await moneyOf(world, first), []);
});

test('a sibling who was released is not charged for', async () => {
  const { parent, holdBoth, statuses } = await setUp();
  const holds = await holdBoth();
  await cancel(parent, holds[1]);
  const stale = await parent.pay(holds[0], TEST_TOKENS.approve, { expected_price_cents: 7500 });
  assertRefused(stale, 'price_changed');
  await parent.pay(holds[0]);
  assert.deepEqual(await statuses(holds), ['confirmed', 'cancelled']);
  assert.deepEqual(await moneyOf(world, holds[1]), []);
});

test('a sibling who is released while the charge is pending is refunded', async () => {
  const { parent, holdBoth, statuses } = await setUp();
  const holds = await holdBoth();
  await parent.pay(holds[0], TEST_TOKENS.pending);
  await cancel(parent, holds[0]);
  world.clock.advance(5000);
  assert.deepEqual(await statuses(holds), ['cancelled', 'confirmed']);
  assert.deepEqual(await moneyOf(world, holds[0]), REFUNDED);
});

for (const [capacity, status, money] of [
  [3, 'confirmed', CHARGED],
  [2, 'cancelled', REFUNDED],
]) {
  test(`twins approved late with ${capacity - 1} left are both ${status}`, async () => {
    const { center, parent, holdBoth, statuses } = await twins(capacity);
    const holds = await holdBoth();
    await parent.pay(holds[0], TEST_TOKENS.lost);
    world.clock.advance(HOLD_MS);
    await held(await world.addFamily(), center);
    assert.deepEqual(await statuses(holds), [status, status]);
    for (const hold of holds) assert.deepEqual(await moneyOf(world, hold), money);
  });
}
