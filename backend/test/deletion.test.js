import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#rules/calendar';
import { TEST_TOKENS } from '#rules/testCards';
import { findProfile } from '../src/features/accounts/queries.js';
import { table } from '../src/platform/database/index.js';
import { assertRefused } from './support/client.js';
import { dayInCare, FAMILY_WORDS, photoForm, TODAY } from './support/dayInCare.js';
import { PASSWORD } from './support/fixtures.js';
import { worldFor } from './support/world.js';

const TABLE_NAMES = {
  sqlite: "SELECT name FROM sqlite_master WHERE type = 'table'",
  postgres: "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
};

/** Every row of every table, and every byte in the data folder, SQLite's own files included. */
async function everythingStored({ db, config }) {
  const parts = [];
  for (const { name } of await db.all(TABLE_NAMES[db.engine.name], {})) {
    parts.push(JSON.stringify(await db.all(table(name))));
  }
  for (const entry of await readdir(config.dataDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) parts.push(await readFile(join(entry.parentPath, entry.name), 'latin1'));
  }
  return parts.join('\n');
}

async function family(t) {
  const world = await worldFor(t);
  const center = await world.addCenter();
  return { world, center, parent: await world.addFamily(center) };
}

const fates = (plan) => plan.bookings.map(({ id, fate }) => [id, fate]);
const isPurged = async (world, user) =>
  (await findProfile(world.ctx.db, user.profile.id)).email === null;
const refundsOf = async (world) =>
  (await world.ctx.gateway.ledger())
    .filter(({ kind }) => kind === 'refund')
    .map(({ booking_id, amount_cents }) => [booking_id, amount_cents]);

test('after a deletion, nothing of the child is in the database or the media folder', async (t) => {
  const world = await worldFor(t);
  const { parent, center, child, booking, portrait, carePhoto, checkOut } = await dayInCare(world);
  await checkOut();
  const neighbour = await world.addFamily(center, { name: 'Neighbourly' });
  const kept = await neighbour.ok.post('/media', await photoForm({ child_id: neighbour.child.id }));
  const traces = [...FAMILY_WORDS, child.id, booking.qr_token, portrait, carePhoto];
  const stored = async () => {
    const everything = await everythingStored(world.ctx);
    return traces.filter((trace) => everything.includes(trace));
  };
  assert.deepEqual(await stored(), traces);
  assert.equal((await readdir(world.ctx.config.mediaDir)).length, 4);

  await parent.ok.post('/me/deletion');
  await world.runJobs();

  assert.deepEqual(await stored(), []);
  assert.deepEqual(await readdir(world.ctx.config.mediaDir), [`${kept.key}.jpg`]);
  assert.equal((await neighbour.ok.get('/children')).items[0].name, 'Neighbourly');
  const record = await world.ctx.db.get(table('bookings').where({ id: booking.id }));
  assert.deepEqual([record.payment_ref, record.price_cents], [booking.payment_ref, 4500]);
  assert.deepEqual(await world.ctx.db.all(table('payment_methods')), []);
});

test('the preview says what is refunded and forfeited, and the request does just that', async (t) => {
  const { world, center, parent } = await family(t);
  const soon = await parent.book(center, TODAY);
  const later = await parent.book(center);
  const { body: hold } = await parent.hold(center, { date: '2027-03-11' });
  const expected = [
    [soon.id, 'forfeited'],
    [later.id, 'refunded'],
    [hold.id, 'released'],
  ];
  assert.deepEqual(fates(await parent.ok.get('/me/deletion')), expected);
  assert.deepEqual(await refundsOf(world), []);

  const done = await parent.ok.post('/me/deletion', { accepted_forfeits: [soon.id] });
  assert.deepEqual(fates(done), expected);
  assert.equal(done.erased_by, '2027-04-07T13:00:00.000Z');
  assert.deepEqual(await refundsOf(world), [[later.id, 4500]]);
  const live = await world.ctx.db.all(table('bookings').whereNot({ status: 'cancelled' }));
  assert.deepEqual(live, []);
});

test('a refund that was promised is not forfeited while the parent reads the preview', async (t) => {
  const { world, center, parent } = await family(t);
  const booking = await parent.book(center);
  world.clock.set(booking.cancel_until);
  assert.deepEqual(fates(await parent.ok.get('/me/deletion')), [[booking.id, 'refunded']]);
  world.clock.advance(1000);
  assertRefused(await parent.post('/me/deletion', { accepted_forfeits: [] }), 'refunds_changed');
  assert.equal((await parent.ok.get(`/bookings/${booking.id}`)).status, 'confirmed');
});

test('deletion is refused while a child is present, also after closing time', async (t) => {
  const world = await worldFor(t);
  const { parent, checkOut } = await dayInCare(world);
  world.clock.advance(DAY_MS);
  await world.runJobs();
  assert.match((await parent.ok.get('/me/deletion')).refusal, /^Zephyrine is checked in at/);
  assertRefused(await parent.post('/me/deletion'), 'child_present');
  await checkOut();
  await parent.ok.post('/me/deletion');
});

test('a check-in that races a deletion never leaves a present child without records', async (t) => {
  const { world, center, parent } = await family(t);
  const staff = await world.addStaff(center);
  const { id, qr_token } = await parent.book(center, TODAY);
  const answers = await Promise.all([
    parent.post('/me/deletion'),
    staff.post(`/bookings/${id}/check-in`, { qr_token }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('every session and socket ends at once, and the address is free after the purge', async (t) => {
  const { world, parent } = await family(t);
  const account = { email: parent.profile.email, password: PASSWORD };
  const secondPhone = await world.nobody.ok.post('/auth/sign-in', account);
  const socket = await world.connect(secondPhone);
  await Promise.all([once(socket, 'disconnect'), parent.ok.post('/me/deletion')]);

  assertRefused(await parent.get('/me'), 'unauthorized', 401);
  assertRefused(await world.nobody.post('/auth/sign-in', account), 'unauthorized', 401);
  await world.runJobs();
  const anew = await world.addParent(account);
  assert.deepEqual((await anew.ok.get('/children')).items, []);
});

test('a payment approved after the deletion is refunded, and its card is not saved', async (t) => {
  const { world, center, parent } = await family(t);
  const { body: hold } = await parent.hold(center);
  await parent.pay(hold, TEST_TOKENS.pending, { save: true });
  assert.deepEqual(fates(await parent.ok.post('/me/deletion')), [[hold.id, 'refunded_if_charged']]);
  await world.runJobs();
  assert.equal(await isPurged(world, parent), false);

  world.clock.advance(MINUTE_MS);
  await world.runJobs();
  assert.deepEqual(await refundsOf(world), [[hold.id, 4500]]);
  assert.deepEqual(await world.ctx.db.all(table('payment_methods')), []);
  assert.equal(await isPurged(world, parent), true);
});

test('a refund that keeps failing delays the purge by under 30 days, and is still owed', async (t) => {
  const { world, center, parent } = await family(t);
  const booking = await parent.book(center);
  world.ctx.log.level = 'silent';
  const outage = t.mock.method(world.ctx.gateway, 'refund', () =>
    Promise.reject(new Error('down')),
  );
  await parent.ok.post('/me/deletion');
  world.clock.advance(28 * DAY_MS);
  await world.runJobs();
  assert.equal(await isPurged(world, parent), false);
  world.clock.advance(DAY_MS);
  await world.runJobs();
  assert.equal(await isPurged(world, parent), true);

  outage.mock.restore();
  world.clock.advance(DAY_MS);
  await world.runJobs();
  assert.deepEqual(await refundsOf(world), [[booking.id, 4500]]);
});

test('the center’s inbox drops a family as soon as it asks to be deleted', async (t) => {
  const world = await worldFor(t);
  const { parent, staff, checkOut } = await dayInCare(world);
  await checkOut();
  await parent.ok.post('/me/deletion');
  const reply = { parent_id: parent.profile.id, body: 'Goodbye' };
  assertRefused(await staff.post('/messages', reply), 'not_found', 404);
  assert.deepEqual((await staff.ok.get('/messages/threads')).items, []);
  assert.deepEqual((await staff.ok.get('/me/notifications')).items, []);
  assert.deepEqual(await staff.ok.get('/messages/unread'), { unread: 0 });
});

test('a staff member’s account goes, and the records that they made keep their name', async (t) => {
  const world = await worldFor(t);
  const { parent, staff, center, booking } = await dayInCare(world);
  assert.deepEqual((await staff.ok.post('/me/deletion')).bookings, []);
  await world.runJobs();

  assert.equal(await isPurged(world, staff), true);
  assertRefused(await staff.get('/staff/today'), 'unauthorized', 401);
  const [message] = (await parent.ok.get(`/messages?center_id=${center.id}`)).items;
  const [update] = (await parent.ok.get(`/bookings/${booking.id}/updates`)).items;
  assert.deepEqual([message.sender_name, update.staff_name], ['Sample Staff', 'Sample Staff']);
  assert.equal((await parent.ok.get(`/bookings/${booking.id}`)).status, 'checked_in');
});
