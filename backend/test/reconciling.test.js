import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS } from '#rules/testCards';
import { assertRefused } from './support/client.js';
import { eventually } from './support/eventually.js';
import { CARE_DATE } from './support/fixtures.js';
import {
  assertHas,
  cancel,
  CHARGED,
  held,
  hours,
  moneyOf,
  REFUNDED,
  reread,
  rowsOf,
  setRow,
  spotsAt,
} from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const { gateway } = world.ctx;
const unreachable = () => Promise.reject(new Error('The gateway is down.'));

async function setUp() {
  const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
  const parent = await world.addFamily(center);
  return { center, parent, hold: await held(parent, center) };
}

/** The charge is made in the hold's last second, and nobody has heard of it when the hold ends. */
async function approvedTooLate() {
  const scene = await setUp();
  world.clock.advance(HOLD_MS - 1000);
  assert.equal((await scene.parent.pay(scene.hold, TEST_TOKENS.pending)).body.status, 'pending');
  world.clock.advance(1000);
  return scene;
}

async function storedAfterJobs({ id }) {
  world.clock.advance(5000);
  await world.runJobs();
  return (await rowsOf(world, 'bookings', { id }))[0];
}

test('a pending card is approved five seconds later, and takes no second card meanwhile', async () => {
  const { parent, hold } = await setUp();
  const { body } = await parent.pay(hold, TEST_TOKENS.pending, { save: true });
  assert.deepEqual([body.status, body.booking.status], ['pending', 'pending_payment']);

  world.clock.advance(4999);
  assert.equal((await parent.pay(hold)).body.status, 'pending');
  assert.deepEqual(await moneyOf(world, hold), ['charge pending 4500']);
  world.clock.advance(1);
  assert.equal((await reread(parent, hold)).status, 'confirmed');
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
  assert.equal((await parent.ok.get('/me/payment-methods')).items.length, 1);
});

for (const [how, learn] of Object.entries({
  'reading the booking': ({ parent, hold }) => reread(parent, hold),
  'reading the list': async ({ parent }) =>
    (await parent.ok.get('/bookings?when=upcoming')).items[0],
  'reading the checkout': async ({ parent, hold }) =>
    (await parent.ok.get(`/checkouts/${hold.checkout_id}`)).bookings[0],
  'paying again': async ({ parent, hold }) => (await parent.pay(hold)).body.booking,
  'the background job': ({ hold }) => storedAfterJobs(hold),
})) {
  test(`a charge whose answer was lost is found by ${how}`, async () => {
    const scene = await setUp();
    const { status, booking } = (await scene.parent.pay(scene.hold, TEST_TOKENS.lost)).body;
    assert.equal(status, 'pending');
    assertHas(await learn(scene), { status: 'confirmed', payment_ref: booking.payment_ref });
    assert.deepEqual(await moneyOf(world, scene.hold), CHARGED);
  });
}

test('a charge that never arrived frees the hold for another try, and cannot land later', async (t) => {
  const { parent, hold } = await setUp();
  const { mock } = t.mock.method(gateway, 'charge', unreachable, { times: 1 });
  assert.equal((await parent.pay(hold)).body.status, 'pending');
  assert.equal((await reread(parent, hold)).payment.status, 'declined');
  assert.equal((await parent.pay(hold)).body.status, 'paid');

  const straggler = await gateway.charge(...mock.calls[0].arguments);
  assert.equal(straggler.status, 'declined');
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
});

test('a charge that is still on its way is not given up on', async (t) => {
  const { parent, hold } = await setUp();
  const { charge } = gateway;
  t.mock.method(gateway, 'charge', async (request) => {
    await storedAfterJobs(hold);
    return charge(request);
  });
  assert.equal((await parent.pay(hold)).body.status, 'paid');
});

test('bookings can be read while the gateway is down or hangs', async (t) => {
  const { parent, hold } = await setUp();
  await parent.pay(hold, TEST_TOKENS.lost);
  for (const fault of [unreachable, () => new Promise(() => {})]) {
    t.mock.method(gateway, 'lookUp', fault, { times: 1 });
    assert.equal((await reread(parent, hold)).payment.status, 'pending');
  }
  assert.equal((await reread(parent, hold)).status, 'confirmed');
});

test('an approval after the hold ran out confirms it if it could be made anew', async () => {
  const { center, parent, hold } = await approvedTooLate();
  await world.runJobs();
  const { items } = await parent.ok.get('/bookings?when=upcoming');
  assert.deepEqual([items[0].status, items[0].payment.status], ['cancelled', 'pending']);

  assertHas(await storedAfterJobs(hold), { status: 'confirmed', cancel_reason: null });
  assert.equal(await spotsAt(parent, center, '09:00'), 0);
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
});

const changeCenter = (changes) => (scene) => setRow(world, 'centers', scene.center, changes);
const changeRoom = (changes) => (scene) => setRow(world, 'rooms', scene.center.rooms[0], changes);

const WITHDRAWN = {
  'the center is unverified': changeCenter({ verified: false }),
  'the date is closed': changeCenter({ closed_dates: `["${CARE_DATE}"]` }),
  'the center opens later': changeCenter({ open_time: '09:30' }),
  'the room takes other ages': changeRoom({ min_months: 30 }),
  'the parent has cancelled': ({ parent, hold }) => cancel(parent, hold),
  'the account is closed': ({ parent }) =>
    setRow(world, 'profiles', parent.profile, { deletion_requested_at: world.clock.now() }),
};

const GONE = {
  ...WITHDRAWN,
  'another family holds the spot': async ({ center }) =>
    held(await world.addFamily(), center, hours('11:30', '14:00')),
  'the capacity is 0': changeRoom({ capacity: 0 }),
  'the start has passed': () => world.clock.set('2027-03-10T14:00:00Z'),
  'the child is booked elsewhere': async ({ parent }) => held(parent, await world.addCenter()),
  'the child is booked again': async (scene) => {
    await changeRoom({ capacity: 5 })(scene);
    await held(scene.parent, scene.center);
  },
  'the child is deleted': ({ parent }) => parent.ok.delete(`/children/${parent.child.id}`),
};

async function assertRefundedInFull({ hold }) {
  const stored = await storedAfterJobs(hold);
  assertHas(stored, { status: 'cancelled', qr_token: null, refund_cents: 4500 });
  assert.deepEqual(await moneyOf(world, hold), REFUNDED);
}

for (const [what, change] of Object.entries(GONE)) {
  test(`an approval after the hold ran out is refunded in full if ${what}`, async () => {
    const scene = await approvedTooLate();
    await change(scene);
    await assertRefundedInFull(scene);
  });
}

for (const [what, change] of Object.entries(WITHDRAWN)) {
  test(`an approval within the hold is refunded in full if meanwhile ${what}`, async () => {
    const scene = await setUp();
    await scene.parent.pay(scene.hold, TEST_TOKENS.pending);
    await change(scene);
    await assertRefundedInFull(scene);
  });
}

test('a parent whose spot went while the gateway was slow is told of the refund', async (t) => {
  const { center, parent, hold } = await setUp();
  const other = await world.addFamily();
  const { charge } = gateway;
  t.mock.method(gateway, 'charge', async (request) => {
    world.clock.advance(HOLD_MS);
    await held(other, center);
    return charge(request);
  });

  const answer = await parent.pay(hold);
  assertRefused(answer, 'hold_expired');
  assert.match(answer.body.error.message, /refunded in full/);
  const { items } = await parent.ok.get('/bookings?when=past');
  assert.deepEqual(items[0].refund, { amount_cents: 4500, status: 'succeeded' });
});

test('a server whose clock is behind does not confirm a spot that another gave away', async () => {
  const scene = await setUp();
  world.clock.advance(HOLD_MS);
  await (await world.addFamily(scene.center)).book(scene.center);
  world.clock.advance(-200);
  assertRefused(await scene.parent.pay(scene.hold), 'hold_expired');
  await assertRefundedInFull(scene);
});

test('the parent hears of an approval that comes in the background', async () => {
  const { parent, hold } = await setUp();
  const socket = await world.connect(parent);
  await parent.pay(hold, TEST_TOKENS.pending);
  await storedAfterJobs(hold);
  const { payload } = await eventually(() =>
    socket.received.find(({ event }) => event === 'booking:status'),
  );
  assert.deepEqual(payload, { id: hold.id, booking_id: hold.id, status: 'confirmed' });
});
