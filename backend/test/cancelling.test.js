import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '#rules/calendar';
import { assertRefused } from './support/client.js';
import {
  assertHas,
  cancel,
  CHARGED,
  held,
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
const FRIDAY = { date: '2027-03-12' };

async function setUp(choice, fields) {
  const center = await world.addCenter({ rooms: [{ capacity: 2 }], ...fields });
  const parent = await world.addFamily(center);
  return { center, parent, booking: await parent.book(center, choice) };
}

test('cancelling 30 hours ahead refunds what was paid, and frees the spot', async () => {
  const { center, parent, booking } = await setUp();
  await setRow(world, 'rooms', center.rooms[0], { price_hour_cents: 2000 });
  world.clock.set(Date.parse(booking.start) - 30 * HOUR_MS);
  assertHas((await cancel(parent, booking)).body, {
    status: 'cancelled',
    cancel_reason: 'parent',
    can_cancel: false,
    qr_token: null,
    refund: { amount_cents: 4500, status: 'succeeded' },
  });
  assert.equal(await spotsAt(parent, center, '09:00'), 2);
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('a Friday 09:00 start can be cancelled on Thursday at 09:00:00, not at 09:00:01', async () => {
  const [inTime, late] = [await setUp(FRIDAY), await setUp(FRIDAY)];
  world.clock.set('2027-03-11T09:00:00-05:00');
  assert.equal((await reread(inTime.parent, inTime.booking)).can_cancel, true);
  assert.equal((await cancel(inTime.parent, inTime.booking)).body.status, 'cancelled');

  world.clock.advance(1000);
  assertRefused(await cancel(late.parent, late.booking), 'cancel_window_closed');
  assertHas(await reread(late.parent, late.booking), { status: 'confirmed', can_cancel: false });
  assert.deepEqual(await moneyOf(world, late.booking), CHARGED);
});

test('the deadline is the center’s own number of hours', async () => {
  const { booking } = await setUp({}, { cancel_hours: 2 });
  assertHas(booking, { cancel_hours: 2, cancel_until: '2027-03-10T12:00:00.000Z' });
});

test('a hold inside the window shows that before paying, and can still be released', async () => {
  const { center, parent } = await setUp();
  const hold = await held(parent, center, { date: '2027-03-08' });
  assertHas(hold, { cancel_until: '2027-03-07T14:00:00.000Z', can_cancel: true });
  assertHas((await cancel(parent, hold)).body, { status: 'cancelled', refund: null });
  assert.equal((await parent.book(center, { date: '2027-03-08' })).can_cancel, false);
});

test('cancelling many times, at once and after the deadline, refunds once', async () => {
  const { parent, booking } = await setUp();
  const answers = await Promise.all([1, 2, 3, 4].map(() => cancel(parent, booking)));
  world.clock.set(booking.start);
  answers.push(await cancel(parent, booking));
  for (const { body } of answers) assert.equal(body.status, 'cancelled');
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('a cancelled booking cannot be paid for again', async () => {
  const { parent, booking } = await setUp();
  await cancel(parent, booking);
  assertRefused(await parent.pay(booking), 'hold_expired');
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('the refund owed is committed with the cancellation, before the gateway is asked', async (t) => {
  const { parent, booking } = await setUp();
  const { refund } = gateway;
  let stored;
  t.mock.method(gateway, 'refund', async (request) => {
    [stored] = await rowsOf(world, 'bookings', { id: booking.id });
    return refund(request);
  });
  await cancel(parent, booking);
  assertHas(stored, { status: 'cancelled', refund_cents: 4500, refund_due_at: world.clock.now() });
});

test('a refund that fails reads as pending, and is retried until it is made', async (t) => {
  const { parent, booking } = await setUp();
  t.mock.method(gateway, 'refund', () => Promise.reject(new Error('Down.')), { times: 3 });
  const statuses = [(await cancel(parent, booking)).body.refund.status];
  for (let tries = 0; tries < 3; tries++) {
    assert.deepEqual(await moneyOf(world, booking), CHARGED);
    world.clock.advance(5000);
    await world.runJobs();
    statuses.push((await reread(parent, booking)).refund.status);
  }
  assert.deepEqual(statuses, ['pending', 'pending', 'pending', 'succeeded']);
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('a refund whose answer was lost is not made twice', async (t) => {
  const { parent, booking } = await setUp();
  const { refund } = gateway;
  const loseAnswer = (request) => refund(request).then(() => Promise.reject(new Error('Lost.')));
  t.mock.method(gateway, 'refund', loseAnswer, { times: 1 });
  assert.equal((await cancel(parent, booking)).body.refund.status, 'pending');
  world.clock.advance(5000);
  await Promise.all([world.runJobs(), world.runJobs()]);
  assert.equal((await reread(parent, booking)).refund.status, 'succeeded');
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('an unverified center is hidden on every route, and its bookings stay readable', async () => {
  const { center, parent, booking } = await setUp({}, { name: 'Withdrawn', lat: 10, lng: 10 });
  const choice = `child_id=${parent.child.id}&date=2027-03-11&full_day=true`;
  const lists = [
    '/centers?lat=10&lng=10',
    `/centers?lat=10&lng=10&sort=price&${choice}`,
    '/centers/pins?south=9&north=11&west=9&east=11',
    '/places?q=Withdrawn',
    '/me/centers',
  ];
  const links = [
    `/centers/${center.id}`,
    `/centers/${center.id}/availability?${choice}`,
    `/centers/${center.id}/alternatives?${choice}`,
    `/children/${parent.child.id}/enrollments/${center.id}`,
  ];
  const seen = async () => [
    ...(await Promise.all(lists.map(async (path) => (await parent.ok.get(path)).items.length))),
    ...(await Promise.all(links.map(async (path) => (await parent.get(path)).status))),
  ];

  assert.deepEqual(await seen(), [1, 1, 1, 1, 1, 200, 200, 200, 200]);
  await setRow(world, 'centers', center, { verified: false });
  assert.deepEqual(await seen(), [0, 0, 0, 0, 0, 404, 404, 404, 404]);
  assert.deepEqual((await parent.ok.get('/bookings')).items, [booking]);
});
