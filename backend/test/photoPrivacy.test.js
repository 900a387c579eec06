import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#rules/calendar';
import { table } from '../src/platform/database/index.js';
import { startServer } from '../src/server.js';
import { at, careDay, childInCare, upload } from './support/careDay.js';
import { assertRefused } from './support/client.js';

const keyOf = async (client, owner) => (await upload(client, owner)).body.key;
const linkTo = (client, key) => client.ok.get(`/media/${key}/link`);
const linkStatus = async (client, key) => (await client.get(`/media/${key}/link`)).status;
const files = (world) => readdir(world.ctx.config.mediaDir);

async function statusOf(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

test('a link needs no session, and stops working after 15 minutes', async (t) => {
  const { world, staff, parent, booking } = await childInCare(t);
  const { url, expires_at } = await linkTo(parent, await keyOf(staff, { booking_id: booking.id }));
  assert.equal(expires_at, '2027-03-10T14:15:00.000Z');
  world.clock.advance(15 * MINUTE_MS - 1);
  assert.equal(await statusOf(url), 200);
  world.clock.advance(1);
  assert.equal(await statusOf(url), 403);
});

test('a link cannot be stretched, stripped or pointed at another photo', async (t) => {
  const { staff, booking } = await childInCare(t);
  const owner = { booking_id: booking.id };
  const [key, otherKey] = [await keyOf(staff, owner), await keyOf(staff, owner)];
  const { url } = await linkTo(staff, key);
  for (const changed of [
    url.replace('expires=', 'expires=9'),
    url.slice(0, -1),
    url.split('?')[0],
    url.replace(key, otherKey),
  ]) {
    assert.equal(await statusOf(changed), 403);
  }
});

test('a link signed by one server opens on another', async (t) => {
  const { world, staff, center } = await careDay(t);
  const { url } = await linkTo(staff, await keyOf(staff, { center_id: center.id }));
  const second = await startServer({ ...world.ctx }, { jobs: [] });
  const status = await statusOf(url.replace(world.url, second.url)).finally(() => second.close());
  assert.equal(status, 200);
});

test('only the booking’s parent and the center’s staff get a link to a photo of care', async (t) => {
  const { world, staff, parent, center, booking, otherStaff } = await childInCare(t);
  const key = await keyOf(staff, { booking_id: booking.id });
  const askers = [parent, staff, await world.addFamily(center), await otherStaff(), world.nobody];
  const statuses = await Promise.all(askers.map((asker) => linkStatus(asker, key)));
  assert.deepEqual(statuses, [200, 200, 403, 403, 401]);
  assert.equal(await linkStatus(parent, randomUUID()), 403);
  assert.equal(await linkStatus(parent, 'no-such-key'), 403);
});

test('staff see a child’s own photo only while they see the safety card', async (t) => {
  const { world, staff, parent, scan, checkIn, checkOut, otherStaff } = await careDay(t);
  const key = await keyOf(parent, { child_id: parent.child.id });
  assert.equal((await scan()).body.child.photo_key, key);
  assert.equal(await linkStatus(staff, key), 200);
  assert.equal(await linkStatus(await otherStaff(), key), 403);
  assert.equal(await linkStatus(await world.addParent(), key), 403);
  world.clock.set(at('09:00:00', '2027-03-09'));
  assert.equal(await linkStatus(staff, key), 403);
  world.clock.set(at('09:00:00'));
  await checkIn();
  assert.equal(await linkStatus(staff, key), 200);
  await checkOut();
  assert.equal(await linkStatus(staff, key), 403);
});

test('an unverified center’s photos are hidden from all but its staff', async (t) => {
  const { world, staff, parent, center } = await careDay(t);
  const key = await keyOf(staff, { center_id: center.id });
  assert.equal(await linkStatus(parent, key), 200);
  await world.ctx.db.run(table('centers').update({ verified: false }));
  assert.equal(await linkStatus(parent, key), 403);
  assertRefused(await parent.get(`/centers/${center.id}/photos`), 'not_found', 404);
  assert.deepEqual((await staff.ok.get(`/centers/${center.id}/photos`)).items, [{ key }]);
});

test('a replaced or removed photo stops opening at once, and its private file goes', async (t) => {
  const { world, parent } = await careDay(t);
  const owner = { child_id: parent.child.id };
  const { url } = await linkTo(parent, await keyOf(parent, owner));
  const key = await keyOf(parent, owner);
  assert.equal(await statusOf(url), 404);
  await world.runJobs();
  assert.deepEqual(await files(world), [`${key}.jpg`]);
  assert.equal((await stat(join(world.ctx.config.mediaDir, `${key}.jpg`))).mode & 0o077, 0);

  await parent.ok.delete(`/media/${key}`);
  await world.runJobs();
  assert.deepEqual(await files(world), []);
  assert.equal((await parent.ok.get(`/children/${parent.child.id}`)).photo_key, null);
});

test('nobody else can remove a child’s or a center’s photo', async (t) => {
  const { world, staff, parent, center, otherStaff } = await careDay(t);
  const ofChild = await keyOf(parent, { child_id: parent.child.id });
  const ofCenter = await keyOf(staff, { center_id: center.id });
  for (const [client, key] of [
    [staff, ofChild],
    [await world.addParent(), ofChild],
    [parent, ofCenter],
    [await otherStaff(), ofCenter],
  ]) {
    assertRefused(await client.delete(`/media/${key}`), 'not_found', 404);
  }
  await staff.ok.delete(`/media/${ofCenter}`);
  assert.deepEqual((await parent.ok.get(`/centers/${center.id}/photos`)).items, []);
});

test('deleting a child leaves no update, handover, photo or file of theirs', async (t) => {
  const { world, staff, parent, center, booking, path, checkOut, today } = await childInCare(t);
  const media_key = await keyOf(staff, { booking_id: booking.id });
  await staff.ok.post(`${path}/updates`, { type: 'photo', media_key });
  await staff.ok.post(`${path}/updates`, { type: 'note', text: 'A good day' });
  await keyOf(parent, { child_id: parent.child.id });
  const ofCenter = await keyOf(staff, { center_id: center.id });
  await checkOut();

  await parent.ok.delete(`/children/${parent.child.id}`);
  await world.runJobs();
  const keysIn = async (name) => (await world.ctx.db.all(table(name))).map((row) => row.key);
  const left = await Promise.all(['care_updates', 'handovers', 'media', 'media_files'].map(keysIn));
  assert.deepEqual(left, [[], [], [ofCenter], [ofCenter]]);
  assert.deepEqual(await files(world), [`${ofCenter}.jpg`]);
  assert.deepEqual(await today(), []);
});

test('a photo of care that is never posted is removed after a day', async (t) => {
  const { world, staff, booking, path } = await childInCare(t);
  await keyOf(staff, { booking_id: booking.id });
  const media_key = await keyOf(staff, { booking_id: booking.id });
  await staff.ok.post(`${path}/updates`, { type: 'photo', media_key });
  world.clock.advance(DAY_MS);
  await world.runJobs();
  assert.deepEqual(await files(world), [`${media_key}.jpg`]);
});

test('a file whose row was never committed is removed, but not while it may still be', async (t) => {
  const { world, parent } = await careDay(t, { env: { LOG_LEVEL: 'silent' } });
  const crash = t.mock.method(world.ctx.db, 'transaction', () => Promise.reject(new Error('Lost')));
  assert.equal((await upload(parent, { child_id: parent.child.id })).status, 500);
  crash.mock.restore();
  await world.runJobs();
  assert.equal((await files(world)).length, 1);
  world.clock.advance(HOUR_MS);
  await world.runJobs();
  assert.deepEqual(await files(world), []);
});
