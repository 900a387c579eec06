import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { table } from '../src/platform/database/index.js';
import { at, careDay, childInCare } from './support/careDay.js';
import { assertRefused } from './support/client.js';

const storedStatus = async ({ world, booking }) =>
  (await world.ctx.db.get(table('bookings').where({ id: booking.id }))).status;

test('each handover records who, which staff member and when', async (t) => {
  const { world, parent, staff, path, booking, checkIn, checkOut } = await careDay(t);
  const socket = await world.connect(parent);
  const told = once(socket, 'booking:status');
  assert.equal((await checkIn()).body.status, 'checked_in');
  assert.equal((await told)[0].status, 'checked_in');

  world.clock.set(at('11:55:00'));
  await checkOut({ qr_token: booking.qr_token, collected_by: ' sample  collector ' });
  const { status, checked_out_at } = await parent.ok.get(path);
  assert.deepEqual([status, checked_out_at], ['completed', '2027-03-10T16:55:00.000Z']);
  const { items } = await parent.ok.get(`${path}/handovers`);
  assert.deepEqual(
    items.map((h) => [h.kind, h.person_name, h.staff_id, h.time, h.scanned, h.override_reason]),
    [
      ['check_in', 'Sample Parent', staff.profile.id, '09:00', true, null],
      ['check_out', 'sample  collector', staff.profile.id, '11:55', true, null],
    ],
  );
});

test('repeating a check-in or a check-out, even at once, changes nothing', async (t) => {
  const { world, checkIn, checkOut, card } = await careDay(t);
  const statuses = async (act) =>
    (await Promise.all([act(), act(), act()])).map(({ body }) => body.status);
  assert.deepEqual(await statuses(checkIn), Array(3).fill('checked_in'));
  world.clock.set(at('10:00:00'));
  assert.deepEqual(await statuses(checkOut), Array(3).fill('completed'));

  const before = await card();
  world.clock.set(at('10:30:00'));
  await checkIn();
  await checkOut({ override_reason: 'Again', collected_by: 'Someone Else' });
  assert.deepEqual(await card(), before);
  assert.equal(before.handovers.length, 2);
});

test('without a code, a handover needs a reason and a checked ID, which are recorded', async (t) => {
  const { checkIn, checkOut, card } = await careDay(t);
  assert.ok((await checkIn({})).body.error.fields.override_reason);
  assert.ok((await checkIn({ override_reason: '  ' })).body.error.fields.override_reason);
  const unchecked = await checkIn({ override_reason: 'Dead phone', id_checked: false });
  assert.ok(unchecked.body.error.fields.id_checked);

  await checkIn({ override_reason: 'Dead phone', dropped_off_by: 'Sample Neighbor' });
  const [{ person_name, scanned, override_reason, id_checked }] = (await card()).handovers;
  assert.deepEqual(
    [person_name, scanned, override_reason, id_checked],
    ['Sample Neighbor', false, 'Dead phone', true],
  );
  assert.ok((await checkOut({ collected_by: 'Sample Parent' })).body.error.fields.override_reason);
});

test('a sibling’s code does not hand a child over', async (t) => {
  const { world, center, parent, checkIn } = await careDay(t);
  const sibling = await parent.addChild({ name: 'Sample Sibling' });
  await parent.enroll(center, { child: sibling });
  world.clock.set(at('08:00:00'));
  const { qr_token } = await parent.book(center, { child_id: sibling.id });
  assertRefused(await checkIn({ qr_token }), 'wrong_code');
});

test('a collector who is not listed needs the override, even with the code', async (t) => {
  const { booking, checkOut, card } = await childInCare(t);
  const { qr_token } = booking;
  assert.ok((await checkOut({ qr_token })).body.error.fields.collected_by);
  // An emergency contact is someone to call, not someone who may collect.
  const stranger = { qr_token, collected_by: 'Sample Contact' };
  assertRefused(await checkOut(stranger), 'collector_not_listed');
  assert.equal((await card()).booking.present, true);
  await checkOut({ ...stranger, override_reason: 'Parent phoned' });
  assert.equal((await card()).handovers[1].override_reason, 'Parent phoned');
});

test('a pickup person whom the parent has since removed cannot collect', async (t) => {
  const { parent, center, booking, checkOut } = await childInCare(t);
  await parent.enroll(center, { pickup_persons: [] });
  const removed = { qr_token: booking.qr_token, collected_by: 'Sample Collector' };
  assertRefused(await checkOut(removed), 'collector_not_listed');
});

test('a child who never arrived cannot be checked out', async (t) => {
  assertRefused(await (await careDay(t)).checkOut(), 'not_checked_in');
});

test('an override does not check in on another date', async (t) => {
  const { world, checkIn } = await careDay(t);
  world.clock.set(at('09:00:00', '2027-03-09'));
  assertRefused(await checkIn({ override_reason: 'A day early' }), 'wrong_date');
});

test('booked for 09:00, check-in works at 10:59:59', async (t) => {
  const { world, checkIn } = await careDay(t);
  world.clock.set(at('10:59:59'));
  assert.equal((await checkIn()).body.status, 'checked_in');
});

test('at 11:00:00 it is a no-show with no refund, before any job has run', async (t) => {
  const day = await careDay(t);
  day.world.clock.set(at('11:00:00'));
  assertRefused(await day.scan(), 'no_show');
  assertRefused(await day.checkIn(), 'no_show');
  assert.equal((await day.today())[0].status, 'no_show');
  await day.world.runJobs();
  assert.equal(await storedStatus(day), 'no_show');
  assert.equal((await day.parent.ok.get(day.path)).refund, null);
});

test('closing completes a booking with no check-out, before any job has run', async (t) => {
  const day = await childInCare(t, { center: { close_time: '18:15' } });
  const { world, parent, path } = day;
  world.clock.set(at('18:14:59'));
  assert.equal((await parent.ok.get(path)).status, 'checked_in');

  world.clock.set(at('18:15:00'));
  assert.equal((await parent.ok.get(path)).status, 'completed');
  await world.runJobs();
  assert.equal(await storedStatus(day), 'completed');
  assert.equal((await parent.ok.get(path)).checked_out_at, null);
  assert.equal((await parent.ok.get(`${path}/handovers`)).items.length, 1);

  assert.equal((await day.scan()).body.booking.missing_check_out, true);
  assert.equal((await day.checkOut()).body.checked_out_at, '2027-03-10T23:15:00.000Z');
});

test('a server that was down at a deadline stores the status when it is back', async (t) => {
  const days = [await careDay(t), await childInCare(t)];
  for (const { world } of days) {
    const resume = await world.pause();
    world.clock.set(at('07:00:00', '2027-03-11'));
    await resume();
    await world.runJobs();
  }
  assert.deepEqual(await Promise.all(days.map(storedStatus)), ['no_show', 'completed']);
});

test('an unverified center can check a child out, but not in', async (t) => {
  const { world, center, scan, checkIn, checkOut } = await careDay(t);
  const setVerified = (verified) =>
    world.ctx.db.run(table('centers').where({ id: center.id }).update({ verified }));
  await setVerified(false);
  assertRefused(await checkIn(), 'center_unverified');
  await setVerified(true);
  await checkIn();
  await setVerified(false);
  assert.equal((await scan()).body.child.name, 'Sample Child');
  assert.equal((await checkOut()).body.status, 'completed');
});

test('another center’s staff and another parent find no such booking', async (t) => {
  const { world, path, booking, otherStaff } = await careDay(t);
  const [staff, parent] = [await otherStaff(), await world.addParent()];
  const body = { qr_token: booking.qr_token, collected_by: 'Sample Parent' };
  for (const response of [
    await staff.post(`${path}/check-in`, body),
    await staff.post(`${path}/check-out`, body),
    await staff.get(`/staff${path}`),
    await staff.get(`${path}/handovers`),
    await parent.get(`${path}/handovers`),
  ]) {
    assertRefused(response, 'not_found', 404);
  }
});
