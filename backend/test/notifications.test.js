import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '#rules/calendar';
import { TEST_TOKENS } from '#rules/testCards';
import { findProfile } from '../src/features/accounts/queries.js';
import { cancelBooking } from '../src/features/bookings/cancelling.js';
import { withLockedBooking } from '../src/features/bookings/transitions.js';
import { sendDueNotices } from '../src/features/notifications/notify.js';
import { createOutbox } from '../src/platform/realtime/outbox.js';
import { startWorld, WORLD_BEGINS } from './support/world.js';

// Care starts on 2027-03-10 at 14:00 UTC.
const DAY_BEFORE = '2027-03-09T14:00:00.000Z';
const HOUR_BEFORE = '2027-03-10T13:00:00.000Z';

let world, center, parent;
before(async () => (world = await startWorld()));
after(() => world.stop());
beforeEach(async () => {
  world.clock.set(WORLD_BEGINS);
  center = await world.addCenter();
  parent = await world.addFamily(center);
});

const kindsAt = async (path, user = parent) =>
  (await user.ok.get(path)).items.map(({ kind }) => kind);
const shown = (user) => kindsAt('/me/notifications', user);
const coming = () => kindsAt('/me/reminders');
const choose = (changes, user = parent) => user.ok.patch('/me/notif-prefs', changes);

test('every preference starts on, and a change leaves the others alone', async () => {
  const allOn = {
    booking_reminder: true,
    checkin_reminder: true,
    care_updates: true,
    messages: true,
  };
  assert.deepEqual(await parent.ok.get('/me/notif-prefs'), allOn);
  await Promise.all([choose({ messages: false }), choose({ care_updates: false })]);
  assert.deepEqual(await choose({}), { ...allOn, messages: false, care_updates: false });
  assert.equal((await parent.patch('/me/notif-prefs', { messages: 'no' })).status, 400);
});

test('reminders show 24 hours and 1 hour before the start, with no job running', async () => {
  const booking = await parent.book(center);
  const { items } = await parent.ok.get('/me/reminders');
  assert.deepEqual(
    items.map((item) => [item.kind, item.due_at, item.booking_id]),
    [
      ['booking_reminder', DAY_BEFORE, booking.id],
      ['checkin_reminder', HOUR_BEFORE, booking.id],
    ],
  );

  world.clock.set(Date.parse(DAY_BEFORE) - 1);
  assert.deepEqual(await shown(), ['booking_confirmed']);
  world.clock.set(DAY_BEFORE);
  assert.deepEqual(await shown(), ['booking_reminder', 'booking_confirmed']);
  assert.deepEqual(await coming(), ['checkin_reminder']);
  world.clock.set(HOUR_BEFORE);
  assert.deepEqual(await shown(), ['checkin_reminder', 'booking_reminder', 'booking_confirmed']);
});

test('a booking made less than a day ahead gets its reminder at once', async () => {
  await parent.book(center, { date: '2027-03-08', start_time: '14:00', end_time: '16:00' });
  assert.deepEqual(await shown(), ['booking_reminder', 'booking_confirmed']);
});

test('with booking_reminder off, no reminder arrives for a new booking', async () => {
  await choose({ booking_reminder: false });
  await parent.book(center);
  assert.deepEqual(await coming(), ['checkin_reminder']);
  world.clock.set(HOUR_BEFORE);
  assert.deepEqual(await shown(), ['checkin_reminder', 'booking_confirmed']);
});

test('what counts is the preference at the moment a reminder is due', async () => {
  await choose({ checkin_reminder: false });
  await parent.book(center);
  await choose({ booking_reminder: false, checkin_reminder: true });
  world.clock.set(HOUR_BEFORE);
  await choose({ booking_reminder: true, checkin_reminder: false });
  assert.deepEqual(await shown(), ['checkin_reminder', 'booking_confirmed']);
});

test('confirmations, cancellations and refunds show with every preference off', async () => {
  await choose({
    booking_reminder: false,
    checkin_reminder: false,
    care_updates: false,
    messages: false,
  });
  const booking = await parent.book(center);
  await parent.ok.post(`/bookings/${booking.id}/cancel`);
  await parent.ok.post(`/bookings/${booking.id}/cancel`);
  assert.deepEqual(await shown(), ['booking_refunded', 'booking_cancelled', 'booking_confirmed']);
});

test('cancelling withdraws that booking’s reminders and no other’s', async () => {
  const cancelled = await parent.book(center);
  const kept = await parent.book(center, { date: '2027-03-11' });
  await parent.ok.post(`/bookings/${cancelled.id}/cancel`);
  const { items } = await parent.ok.get('/me/reminders');
  assert.deepEqual(
    items.map(({ booking_id }) => booking_id),
    [kept.id, kept.id],
  );
});

test('a hold that is declined, released or left to lapse gives no notice', async () => {
  const { body: released } = await parent.hold(center);
  await parent.pay(released, TEST_TOKENS.decline);
  await parent.ok.post(`/bookings/${released.id}/cancel`);
  await parent.hold(center);
  world.clock.advance(10 * MINUTE_MS);
  await world.runJobs();
  assert.deepEqual([await shown(), await coming()], [[], []]);
});

test('a payment approved after its hold was given up is told as a refund', async () => {
  const { body: held } = await parent.hold(center);
  await parent.pay(held, TEST_TOKENS.pending);
  await parent.ok.post(`/bookings/${held.id}/cancel`);
  world.clock.advance(MINUTE_MS);
  await world.runJobs();
  const { items } = await parent.ok.get('/me/notifications');
  assert.deepEqual(
    items.map((item) => [item.kind, item.refund_cents, item.refund_pending]),
    [['booking_refunded', 4500, false]],
  );
});

test('a cancellation by a process with no sockets still reaches the parent', async () => {
  const booking = await parent.book(center);
  const socket = await world.connect(parent);
  const command = { ...world.ctx, realtime: createOutbox(world.ctx.db, world.clock) };
  await withLockedBooking(command, booking, (tx, row) => cancelBooking(tx, row, 'center_closed'));

  const { items } = await parent.ok.get('/me/notifications');
  assert.deepEqual([items[1].kind, items[1].cancel_reason], ['booking_cancelled', 'center_closed']);
  const told = once(socket, 'notification:new');
  await world.runJobs();
  assert.equal((await told)[0].kind, 'booking_cancelled');
});

test('a due reminder is sent once by several servers, and one turned off is not sent', async () => {
  await parent.book(center);
  await choose({ booking_reminder: false });
  const socket = await world.connect(parent);
  world.clock.set(HOUR_BEFORE);
  await Promise.all([sendDueNotices(world.ctx), sendDueNotices(world.ctx)]);

  await Promise.all([once(socket, 'prefs:changed'), choose({})]);
  const sent = socket.received.filter(({ event }) => event === 'notification:new');
  assert.deepEqual(
    sent.map(({ payload }) => payload.kind),
    ['checkin_reminder'],
  );
});

test('a message gives a notice to each reader who wants one, without its text', async () => {
  const [keen, quiet] = [await world.addStaff(center), await world.addStaff(center)];
  await choose({ messages: false }, quiet);
  await parent.ok.post('/messages', { center_id: center.id, body: 'She has an inhaler' });

  const page = await keen.ok.get('/me/notifications');
  assert.equal(page.items[0].parent_id, parent.profile.id);
  assert.doesNotMatch(JSON.stringify(page), /inhaler/);
  assert.deepEqual([await shown(keen), await shown(quiet), await shown()], [['messages'], [], []]);
});

test('only its owner marks a notice as seen, and no cursor shows one early', async () => {
  await parent.book(center);
  const newest = async () => (await parent.ok.get('/me/notifications')).items[0];
  const ids = [(await newest()).id];
  await (await world.addParent()).ok.post('/me/notifications/seen', { ids });
  assert.equal((await newest()).seen, false);
  await parent.ok.post('/me/notifications/seen', { ids });
  assert.equal((await newest()).seen, true);
  assert.deepEqual(await kindsAt('/me/notifications?cursor=99999999999999_1'), [
    'booking_confirmed',
  ]);
});

test('notices of the same millisecond are paged without loss', async () => {
  const booking = await parent.book(center);
  await parent.ok.post(`/bookings/${booking.id}/cancel`);
  const first = await parent.ok.get('/me/notifications?limit=2');
  const rest = await kindsAt(`/me/notifications?cursor=${first.next_cursor}`);
  assert.deepEqual([...first.items.map(({ kind }) => kind), ...rest], await shown());
});

test('a push token moves to the account that registers it last', async () => {
  const other = await world.addParent();
  const tokenOf = async (user) => (await findProfile(world.ctx.db, user.profile.id)).push_token;
  await parent.ok.put('/me/push-token', { push_token: 'phone-1' });
  await other.ok.put('/me/push-token', { push_token: 'phone-1' });
  assert.deepEqual([await tokenOf(parent), await tokenOf(other)], [null, 'phone-1']);
  await other.ok.put('/me/push-token', { push_token: null });
  assert.equal(await tokenOf(other), null);
});
