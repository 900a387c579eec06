import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { table } from '../src/platform/database/index.js';
import { at, careDay } from './support/careDay.js';
import { assertRefused } from './support/client.js';
import { CARE_DATE, ENROLLMENT } from './support/fixtures.js';

const roomPath = (center) => `/rooms/${center.rooms[0].id}`;

test('lowering capacity cancels nothing, and says how far over the room is', async (t) => {
  const { world, center, staff, parent, path } = await careDay(t);
  const [second, third] = [await world.addFamily(center), await world.addFamily(center)];
  await second.book(center, { start_time: '10:00', end_time: '14:00' });
  await third.hold(center, { start_time: '10:00', end_time: '14:00' });

  const room = await staff.ok.patch(roomPath(center), { capacity: 1 });
  assert.deepEqual([room.capacity, room.over_by], [1, 1]);
  assert.deepEqual(room.days_over, [{ date: CARE_DATE, over_by: 1 }]);
  assert.deepEqual((await staff.ok.get('/staff/rooms')).items, [room]);
  assert.equal((await parent.ok.get(path)).status, 'confirmed');
  const { rooms } = await parent.ok.get(
    `/centers/${center.id}/availability?child_id=${parent.child.id}&date=${CARE_DATE}`,
  );
  assert.equal(rooms[0].segments.find((s) => s.start_time === '10:00').spots, 0);
});

test('a crowded hour that has passed no longer counts as over capacity', async (t) => {
  const { world, center, staff, checkIn } = await careDay(t);
  await checkIn();
  assert.equal((await staff.ok.patch(roomPath(center), { capacity: 0 })).over_by, 1);
  world.clock.set(at('12:00:00'));
  assert.equal((await staff.ok.get('/staff/rooms')).items[0].over_by, 0);
});

test('a new price reaches watchers and new holds, and leaves paid bookings alone', async (t) => {
  const { world, center, staff, parent, path } = await careDay(t);
  const socket = await world.connect(parent);
  await socket.emitWithAck('spots:watch', { center_id: center.id });
  const nudged = once(socket, 'spots:changed');
  await staff.ok.patch(roomPath(center), { price_hour_cents: 1999 });
  await nudged;
  assert.equal((await parent.hold(center, { date: '2027-03-11' })).body.price_cents, 5997);
  assert.equal((await parent.ok.get(path)).price_cents, 4500);
});

test('the columns that staff set are remembered, so that an import keeps them', async (t) => {
  const { world, center, staff } = await careDay(t);
  await Promise.all([
    staff.ok.patch(roomPath(center), { capacity: 8 }),
    staff.ok.patch(roomPath(center), { price_day_cents: 8000, name: 'Ignored' }),
  ]);
  const room = await world.ctx.db.get(table('rooms'));
  assert.deepEqual(room.staff_edits.sort(), ['capacity', 'price_day_cents']);
  assert.deepEqual([room.name, room.capacity, room.price_day_cents], ['Toddler', 8, 8000]);
});

test('a bad capacity or price is refused by its field, and another center’s room is not found', async (t) => {
  const { center, staff, otherStaff } = await careDay(t);
  for (const bad of [
    { capacity: -1 },
    { capacity: 1001 },
    { capacity: null },
    { price_hour_cents: 19.99 },
    { price_hour_cents: '1999' },
    { price_day_cents: 0 },
  ]) {
    const { status, body } = await staff.patch(roomPath(center), bad);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(bad)]);
  }
  const stranger = await otherStaff();
  assertRefused(await stranger.patch(roomPath(center), { capacity: 0 }), 'not_found', 404);
});

test('staff accept the enrollment that they read, and not one changed since', async (t) => {
  const { center, staff, parent, today } = await careDay(t);
  const path = `/staff/enrollments/${(await today())[0].enrollment_id}`;
  const read = await staff.ok.get(path);
  assert.deepEqual([read.status, read.consents], ['submitted', ENROLLMENT.consents]);

  await parent.enroll(center, { pickup_persons: [] });
  const stale = await staff.post(`${path}/accept`, { revision: read.revision });
  assertRefused(stale, 'enrollment_changed');
  await staff.ok.post(`${path}/accept`, { revision: (await staff.ok.get(path)).revision });
  assert.equal((await today())[0].enrollment_status, 'accepted');
});

test('a draft and another center’s enrollment are not found', async (t) => {
  const { world, center, staff, today, otherStaff } = await careDay(t);
  const draft = await (await world.addFamily()).enroll(center, { status: 'draft' });
  for (const [reader, id] of [
    [staff, draft.id],
    [await otherStaff(), (await today())[0].enrollment_id],
  ]) {
    assertRefused(await reader.get(`/staff/enrollments/${id}`), 'not_found', 404);
    assertRefused(await reader.post(`/staff/enrollments/${id}/accept`, {}), 'not_found', 404);
  }
});
