import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS } from '#rules/testCards';
import { audiences } from '../src/platform/realtime/audiences.js';
import { eventually } from './support/eventually.js';
import { cancel, held } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();

const payloadsOf = (socket, name) =>
  socket.received.filter(({ event }) => event === name).map(({ payload }) => payload);

/** The statuses that a user's socket has been sent. Events keep their order, so a marker ends them. */
async function statusesHeard({ profile }, socket) {
  await world.ctx.realtime.emit([audiences.profile(profile.id)], 'marker', {});
  await eventually(() => payloadsOf(socket, 'marker').length);
  return payloadsOf(socket, 'booking:status').map(({ status }) => status);
}

test('booking:status reaches the parent, staff once it is paid, and no other family', async () => {
  const center = await world.addCenter();
  const users = [
    await world.addFamily(center),
    await world.addStaff(center),
    await world.addParent(),
  ];
  const sockets = await Promise.all(users.map(world.connect));
  const [parent] = users;

  await parent.pay(await held(parent, center), TEST_TOKENS.decline);
  world.clock.advance(HOLD_MS);
  await world.runJobs();
  await parent.book(center);
  world.clock.set('2027-03-10T16:00:00Z');
  await world.runJobs();

  assert.deepEqual(await Promise.all(users.map((user, at) => statusesHeard(user, sockets[at]))), [
    ['pending_payment', 'cancelled', 'confirmed', 'no_show'],
    ['confirmed', 'no_show'],
    [],
  ]);
});

test('a refund that is made on a later try is announced', async (t) => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  t.mock.method(world.ctx.gateway, 'refund', () => Promise.reject(new Error('Down.')), {
    times: 1,
  });
  await cancel(parent, await parent.book(center));
  const socket = await world.connect(parent);
  world.clock.advance(5000);
  await world.runJobs();
  assert.deepEqual(await statusesHeard(parent, socket), ['cancelled']);
});

test('spots:changed tells a center’s watchers of a spot taken or freed, and nothing more', async () => {
  const [center, elsewhere] = [await world.addCenter(), await world.addCenter()];
  const [parent, watcher] = [await world.addFamily(center), await world.addParent()];
  const [socket, movedOn] = [await world.connect(watcher), await world.connect(watcher)];
  await socket.emitWithAck('spots:watch', { center_id: center.id });
  await movedOn.emitWithAck('spots:watch', { center_id: center.id });
  await movedOn.emitWithAck('spots:watch', { center_id: elsewhere.id });
  const heard = (count) => eventually(() => socket.received.length === count);

  const hold = await held(parent, center);
  await heard(1);
  await cancel(parent, hold);
  await heard(2);
  await held(parent, center);
  await heard(3);
  world.clock.advance(HOLD_MS);
  await world.runJobs();
  await heard(4);

  assert.deepEqual(socket.received, Array(4).fill({ event: 'spots:changed', payload: undefined }));
  await statusesHeard(watcher, movedOn);
  assert.deepEqual(payloadsOf(movedOn, 'spots:changed'), []);
});
