import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { UPDATE_TYPES } from '#rules/careForms';
import { at, careDay, childInCare, upload } from './support/careDay.js';
import { assertRefused } from './support/client.js';

const MEAL = { type: 'meal', text: 'Ate all the rice' };

test('all seven types are listed newest first, in pages that new posts do not shift', async (t) => {
  const { staff, parent, path, booking } = await childInCare(t);
  const { key } = (await upload(staff, { booking_id: booking.id })).body;
  for (const type of UPDATE_TYPES) {
    const content = { photo: { media_key: key }, note: { text: '<b>Fine</b>' } }[type];
    assert.equal((await staff.post(`${path}/updates`, { type, ...content })).status, 201);
  }
  const first = await parent.ok.get(`${path}/updates?limit=4`);
  await staff.ok.post(`${path}/updates`, MEAL);
  const rest = await parent.ok.get(`${path}/updates?cursor=${first.next_cursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map((update) => update.type),
    UPDATE_TYPES.toReversed(),
  );
  const [note, photo] = first.items;
  assert.deepEqual([note.text, note.time, photo.media_key], ['<b>Fine</b>', '09:00', key]);
});

test('an update reaches the parent’s socket and notices, and nobody else’s', async (t) => {
  const { world, staff, parent, path, booking, otherStaff } = await childInCare(t);
  const socket = await world.connect(parent);
  const others = [
    await world.connect(await world.addParent()),
    await world.connect(await otherStaff()),
  ];
  const arrived = once(socket, 'care:update');
  const update = await staff.ok.post(`${path}/updates`, MEAL);
  assert.deepEqual(await arrived, [update]);

  for (const other of others) {
    // An answer on the same socket comes after anything that was sent to it earlier.
    await other.emitWithAck('spots:watch', {});
    assert.deepEqual(other.received, []);
  }
  const { items } = await parent.ok.get('/me/notifications');
  assert.ok(items.some((n) => n.kind === 'care_updates' && n.booking_id === booking.id));
});

test('updates posted at once each get their place, and a retry posts once', async (t) => {
  const { staff, path } = await childInCare(t);
  const post = (key, body = MEAL) =>
    staff.post(`${path}/updates`, body, { 'idempotency-key': key });
  const posted = await Promise.all(['a', 'b', 'a', 'c', 'a'].map((key) => post(key)));
  assert.equal(new Set(posted.map(({ body }) => body.id)).size, 3);
  const { items } = await staff.ok.get(`${path}/updates`);
  assert.deepEqual(
    items.map((update) => update.position),
    [3, 2, 1],
  );
  assertRefused(await post('a', { type: 'diaper' }), 'idempotency_key_reused');
});

test('an incomplete update is refused by its field', async (t) => {
  const { staff, path } = await childInCare(t);
  for (const [body, field] of [
    [{}, 'type'],
    [{ type: 'bath' }, 'type'],
    [{ type: 'note', text: ' ' }, 'text'],
    [{ type: 'meal', text: 'x'.repeat(2001) }, 'text'],
    [{ type: 'photo' }, 'media_key'],
  ]) {
    const response = await staff.post(`${path}/updates`, body);
    assert.deepEqual([response.status, Object.keys(response.body.error.fields)], [400, [field]]);
  }
});

test('updates run from check-in to the end of the day of care', async (t) => {
  const { world, staff, path, checkIn, checkOut } = await careDay(t);
  const post = () => staff.post(`${path}/updates`, MEAL);
  assertRefused(await post(), 'not_checked_in');
  await checkIn();
  await checkOut();
  assert.equal((await post()).status, 201);
  world.clock.set(at('00:00:00', '2027-03-11'));
  assertRefused(await post(), 'care_ended');
});

test('a photo can be posted only to the booking that it was uploaded for', async (t) => {
  const { world, center, staff, path } = await childInCare(t);
  const other = await (await world.addFamily(center)).book(center);
  await staff.ok.post(`/bookings/${other.id}/check-in`, { qr_token: other.qr_token });
  for (const owner of [{ booking_id: other.id }, { center_id: center.id }]) {
    const media_key = (await upload(staff, owner)).body.key;
    const { body } = await staff.post(`${path}/updates`, { type: 'photo', media_key });
    assert.match(body.error.fields.media_key, /not uploaded for this booking/);
  }
});

test('without consent a photo is refused, even one uploaded while there was consent', async (t) => {
  const { center, staff, parent, path, booking } = await childInCare(t);
  const media_key = (await upload(staff, { booking_id: booking.id })).body.key;
  const consents = { emergency_treatment: true, photos: false, outings: false };
  await parent.enroll(center, { consents });
  assertRefused(await upload(staff, { booking_id: booking.id }), 'no_photo_consent');
  assertRefused(await staff.post(`${path}/updates`, { ...MEAL, media_key }), 'no_photo_consent');
  assert.equal((await staff.post(`${path}/updates`, MEAL)).status, 201);
});

test('another family and another center find no such feed', async (t) => {
  const { world, path, otherStaff } = await childInCare(t);
  const staff = await otherStaff();
  assertRefused(await staff.post(`${path}/updates`, MEAL), 'not_found', 404);
  for (const stranger of [staff, await world.addParent()]) {
    assertRefused(await stranger.get(`${path}/updates`), 'not_found', 404);
  }
});
