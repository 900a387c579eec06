// The steps of a random history of bookings. Each acts on the real server and checks its answer.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { TEST_TOKENS } from '#rules/testCards';
import { expectedHold, HOUR, isHeld, placed, priceIn, timeOf } from './bookingModel.js';

const CLOSING = 18 * 60;

const pick = (list, index) => list[index % list.length];
/** One of the latest few bookings, which are the ones that something can still happen to. */
const recent = ({ bookings }, index) => pick(bookings.slice(-4), index);

function toWish(scene, { who, siblings, where, days, start, length, full_day }) {
  const parent = pick(scene.parents, who);
  const from = 8 * 60 + start * 30;
  return placed({
    parent,
    children: siblings ? parent.children : [pick(parent.children, who >> 2)],
    center: pick(scene.centers, where),
    date: new Date(scene.now() + (days * 24 - 8) * HOUR).toISOString().slice(0, 10),
    from,
    to: full_day ? CLOSING : from + length * 30,
    full_day,
  });
}

async function requestHold(scene, wish) {
  const { parent, center, children, date, from, to, full_day } = wish;
  const { status, body } = await parent.post('/checkouts', {
    center_id: center.id,
    child_ids: children.map(({ id }) => id),
    date,
    full_day,
    start_time: timeOf(from),
    end_time: timeOf(to),
  });
  scene.saw(body.error?.code ?? 'held');
  if (status !== 201) return { refusal: body.error.code };

  const made = body.bookings.map(({ id, room_id, price_cents }, index) => {
    const room = center.rooms.find((candidate) => candidate.id === room_id);
    assert.equal(price_cents, priceIn(room, wish));
    return { ...wish, id, room, child: children[index], price: price_cents, heldAt: scene.now() };
  });
  scene.bookings.push(...made);
  return { total: made.reduce((sum, { price }) => sum + price, 0) };
}

async function hold(scene, step) {
  const wish = toWish(scene, step);
  const expected = expectedHold(scene.live(), wish, scene.now());
  assert.deepEqual(await requestHold(scene, wish), expected);
}

const holdAtOnce = (scene, step) =>
  Promise.all([0, 1, 2, 4].map((who) => requestHold(scene, toWish(scene, { ...step, who }))));

async function pay(scene, { which, token, taps }) {
  const booking = recent(scene, which);
  if (!booking) return;
  const isTooLate = !isHeld(booking, scene.now()) && !booking.wasTried;
  const answers = await Promise.all(
    Array.from({ length: taps }, () => booking.parent.pay(booking, token)),
  );
  for (const { body } of answers) {
    const outcome = body.status ?? body.error.code;
    scene.saw(outcome);
    assert.match(outcome, isTooLate ? /^hold_expired$/ : /^(paid|declined|pending|hold_expired)$/);
    booking.wasAnsweredPaid ||= outcome === 'paid';
  }
}

async function cancel(scene, { which }) {
  const booking = pick(which % 2 ? scene.bookings : scene.bookings.slice(-4), which >> 1);
  if (!booking) return;
  const isPaid = ['confirmed', 'no_show'].includes(booking.stored);
  const isTooLate = isPaid && scene.now() > booking.start - 24 * HOUR;
  const { body } = await booking.parent.post(`/bookings/${booking.id}/cancel`);
  assert.equal(body.status ?? body.error.code, isTooLate ? 'cancel_window_closed' : 'cancelled');
  scene.saw(isTooLate ? 'cancel_window_closed' : `refund ${body.refund?.status}`);
  booking.wasCancelled ||= !isTooLate;
}

async function editRoom(scene, { where, which, changes }) {
  const center = pick(scene.centers, where);
  const room = pick(center.rooms, which);
  await center.staff.ok.patch(`/rooms/${room.id}`, changes);
  Object.assign(room, changes);
}

const jump = (scene, { seconds }) => scene.world.clock.advance(seconds * 1000);
const setGateway = (scene, { method, fault }) => (scene.gateway.faults[method] = fault);
const deliverStragglers = (scene) => scene.gateway.deliverStragglers();
const runJobs = (scene) => scene.world.runJobs();
const readBookings = (scene, { who }) => pick(scene.parents, who).ok.get('/bookings');

const index = fc.noBias(fc.nat(59));
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
const cents = (min, max) => fc.noBias(fc.integer({ min, max }));

const wish = {
  who: index,
  where: index,
  siblings: oneOf(false, false, true),
  days: oneOf(0, 1, 2, 2),
  start: oneOf(0, 1, 2, 3, 4, 6, 8, 12),
  length: oneOf(4, 5, 7, 8),
  full_day: oneOf(false, false, false, true),
};

const STEPS = [
  [9, hold, wish],
  [1, holdAtOnce, wish],
  [9, pay, { which: index, token: oneOf(...Object.values(TEST_TOKENS)), taps: oneOf(1, 1, 3) }],
  [4, cancel, { which: index }],
  [
    2,
    editRoom,
    { where: index, which: index, changes: fc.record({ capacity: oneOf(0, 1, 2, 3) }) },
  ],
  [
    1,
    editRoom,
    {
      where: index,
      which: index,
      changes: fc.record({
        price_hour_cents: cents(501, 2500),
        price_day_cents: cents(4000, 9999),
      }),
    },
  ],
  [5, jump, { seconds: oneOf(1, 5, 10, 599, 600, 600, 600, 2 * 3600, 23 * 3600) }],
  [
    3,
    setGateway,
    {
      method: oneOf('charge', 'lookUp', 'abandon', 'refund'),
      fault: oneOf(null, null, 'down', 'answer lost', 'late'),
    },
  ],
  [1, deliverStragglers, {}],
  [2, runJobs, {}],
  [1, readBookings, { who: index }],
];

const ACTIONS = Object.fromEntries(STEPS.map(([, action]) => [action.name, action]));

export const anyStep = fc.noBias(
  fc.oneof(
    ...STEPS.map(([weight, action, fields]) => ({
      weight,
      arbitrary: fc.record({ action: fc.constant(action.name), ...fields }),
    })),
  ),
);

export const takeStep = (scene, step) => ACTIONS[step.action](scene, step);
