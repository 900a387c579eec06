import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { LIMITS } from '#rules/limits';
import { table } from '../src/platform/database/index.js';
import { assertRefused } from './support/client.js';
import { startWorld } from './support/world.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.stop());

async function conversation() {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const staff = await world.addStaff(center);
  const parent_id = parent.profile.id;
  return {
    center,
    parent,
    staff,
    ask: (body, headers) => parent.post('/messages', { center_id: center.id, body }, headers),
    answer: (body) => staff.post('/messages', { parent_id, body }),
    parentPath: `/messages?center_id=${center.id}`,
    staffPath: `/messages?parent_id=${parent_id}`,
  };
}

const bodies = (page) => page.items.map(({ body }) => body);
const unreadOf = async (user) => (await user.ok.get('/messages/unread')).unread;

test('a parent and a center share one thread, latest first', async () => {
  const { parent, staff, ask, answer, parentPath, staffPath } = await conversation();
  const asked = await ask('  Do you provide lunch?\nWe bring a cot. ');
  assert.equal(asked.status, 201);
  await answer('We do.');

  const thread = await parent.ok.get(parentPath);
  assert.deepEqual(bodies(thread), ['We do.', 'Do you provide lunch?\nWe bring a cot.']);
  assert.deepEqual(thread.items[1], asked.body);
  assert.equal(thread.items[0].sender_name, 'Sample Staff');
  assert.deepEqual(await staff.ok.get(staffPath), thread);
});

test('both sides get message:new with the message', async () => {
  const { parent, staff, ask } = await conversation();
  const sockets = [await world.connect(parent), await world.connect(staff)];
  const arrivals = sockets.map((socket) => once(socket, 'message:new'));
  const { body: message } = await ask('Hello');
  assert.deepEqual(await Promise.all(arrivals), [[message], [message]]);
});

test('markup, quotes and other scripts come back as they were typed', async () => {
  const { parent, ask, parentPath } = await conversation();
  const typed = `<b>李</b> '); DROP TABLE messages; -- :body ? 👶`;
  await ask(typed);
  assert.deepEqual(bodies(await parent.ok.get(parentPath)), [typed]);
});

test('an empty, overlong or unaddressed message is refused with its cause', async () => {
  const { parent, ask } = await conversation();
  const problem = async (sending) => (await sending).body.error.fields;
  assert.deepEqual(await problem(ask(' \n ')), { body: 'Write a message first.' });
  assert.deepEqual(await problem(ask('a'.repeat(LIMITS.noteLength + 1))), {
    body: 'Use at most 2000 characters.',
  });
  assert.deepEqual(await problem(parent.post('/messages', { body: 'Hi' })), {
    center_id: 'center_id is required.',
  });
  assert.equal((await ask('a'.repeat(LIMITS.noteLength))).status, 201);
});

test('a message sent again with its key is stored once', async () => {
  const { parent, ask, parentPath } = await conversation();
  const key = { 'idempotency-key': 'first-try' };
  const tries = await Promise.all([ask('Running late', key), ask('Running late', key)]);
  assert.deepEqual(tries[0].body, tries[1].body);
  assertRefused(await ask('Something else', key), 'idempotency_key_reused');
  assert.deepEqual(bodies(await parent.ok.get(parentPath)), ['Running late']);
});

test('staff can start a thread only with a parent who has paid at their center', async () => {
  const { center, parent, answer } = await conversation();
  const held = await parent.hold(center);
  assertRefused(await answer('Hello'), 'not_found', 404);
  await parent.pay(held.body);
  assert.equal((await answer('Hello')).status, 201);
});

test('naming both sides does not let anyone write or read as someone else', async () => {
  const { center, parent, ask } = await conversation();
  await ask('Private');
  const stranger = await world.addParent();
  const named = { center_id: center.id, parent_id: parent.profile.id };
  const sent = await stranger.ok.post('/messages', { ...named, body: 'Mine' });
  assert.equal(sent.parent_id, stranger.profile.id);
  const read = await stranger.ok.get(`/messages?${new URLSearchParams(named)}`);
  assert.deepEqual(bodies(read), ['Mine']);
});

test('reading marks only the other side’s messages, and only those that were shown', async () => {
  const { center, parent, staff, ask, answer } = await conversation();
  const colleague = await world.addStaff(center);
  await ask('One');
  await answer('Reply');
  const { body: shown } = await ask('Two');
  await ask('Three');
  assert.deepEqual([await unreadOf(staff), await unreadOf(parent)], [3, 1]);

  await staff.ok.post(`/messages/${shown.id}/read`);
  assert.deepEqual([await unreadOf(colleague), await unreadOf(parent)], [1, 1]);
  const notices = await colleague.ok.get('/me/notifications');
  assert.deepEqual(
    notices.items.map(({ seen }) => seen),
    [false, true, true],
  );
});

test('the inbox puts the latest thread first, with its preview and unread count', async () => {
  const { center, staff, ask } = await conversation();
  const other = await world.addParent({ full_name: 'Other Parent' });
  await ask('First');
  await other.ok.post('/messages', { center_id: center.id, body: 'Second' });
  await ask(`Third\n${'👶'.repeat(200)}`);

  const first = await staff.ok.get('/messages/threads?limit=1');
  const second = await staff.ok.get(`/messages/threads?limit=1&cursor=${first.next_cursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((t) => [t.parent_name, t.unread, t.last_message.preview]),
    [
      ['Sample Parent', 2, `Third ${'👶'.repeat(114)}`],
      ['Other Parent', 1, 'Second'],
    ],
  );
  assert.equal(second.next_cursor, null);
});

test('paging loses and repeats nothing when a message arrives between pages', async () => {
  const { parent, ask, parentPath } = await conversation();
  for (const body of ['1', '2', '3']) await ask(body);
  const first = await parent.ok.get(`${parentPath}&limit=2`);
  await ask('4');
  const second = await parent.ok.get(`${parentPath}&limit=2&cursor=${first.next_cursor}`);
  assert.deepEqual([...bodies(first), ...bodies(second)], ['3', '2', '1']);
});

test('a center that loses its verification is hidden from the parent’s messages', async () => {
  const { center, parent, ask, answer, parentPath } = await conversation();
  await ask('Hello');
  await answer('Hi');
  await world.ctx.db.run(table('centers').where({ id: center.id }).update({ verified: false }));

  assertRefused(await ask('Still there?'), 'not_found', 404);
  assertRefused(await parent.get(parentPath), 'not_found', 404);
  assertRefused(await answer('Yes'), 'center_unverified');
  assert.deepEqual((await parent.ok.get('/messages/threads')).items, []);
  assert.deepEqual((await parent.ok.get('/me/notifications')).items, []);
  assert.equal(await unreadOf(parent), 0);
});
