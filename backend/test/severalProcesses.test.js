import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { readConfig } from '../src/platform/config.js';
import { openContext } from '../src/platform/context.js';
import { createClient } from './support/client.js';
import { runCommand, scratchFolder } from './support/command.js';
import { scratchDatabase } from './support/database.js';
import { eventually } from './support/eventually.js';
import { startServerProcess } from './support/serverProcess.js';
import { NEXT_WEEK, TODDLER_TODAY } from './support/today.js';
import { startWorld } from './support/world.js';

const onPostgres = { skip: !process.env.TEST_POSTGRES_URL && 'only PostgreSQL relays events' };

async function dropcare(settings, ...args) {
  const { code, stdout, stderr } = await runCommand(settings, args);
  assert.equal(code, 0, stderr);
  return stdout;
}

const world = await startWorld({ live: true });
world.clock.set(Date.now());
after(() => world.stop());

async function otherProcess(t) {
  const server = await startServerProcess(world.settings);
  t.after(() => server.stop());
  return { ...server, as: ({ token }) => createClient(server.url, token) };
}

async function bookedFamily() {
  const center = await world.addCenter();
  const parent = await world.addFamily(center, TODDLER_TODAY);
  return { center, parent, booking: await parent.book(center, NEXT_WEEK) };
}

const payloadsOf = (socket, name) =>
  socket.received.filter(({ event }) => event === name).map(({ payload }) => payload);

test('a cancellation on one process reaches the apps on another', onPostgres, async (t) => {
  const other = await otherProcess(t);
  const { center, parent, booking } = await bookedFamily();
  const socket = await world.connect(parent);
  const stranger = await world.connect(await world.addParent());
  await stranger.emitWithAck('spots:watch', { center_id: center.id });

  await other.as(parent).ok.post(`/bookings/${booking.id}/cancel`);
  await eventually(() => payloadsOf(socket, 'booking:status').at(-1)?.status === 'cancelled');
  await eventually(() => stranger.received.length > 0);
  assert.deepEqual(
    new Set(stranger.received.map(({ event }) => event)),
    new Set(['spots:changed']),
  );
});

test('signing out on one process closes the socket on another', onPostgres, async (t) => {
  const other = await otherProcess(t);
  const parent = await world.addParent();
  const socket = await world.connect(parent);
  await other.as(parent).ok.post('/auth/sign-out');
  await eventually(() => socket.disconnected);
});

test('a photo uploaded and linked on one process opens on another', async (t) => {
  const other = await otherProcess(t);
  const parent = await world.addFamily([], TODDLER_TODAY);
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('child_id', parent.child.id);
  form.set('file', new Blob([await picture.jpeg().toBuffer()]), 'photo.jpg');
  const { key } = await parent.ok.post('/media', form);
  const { url } = await parent.ok.get(`/media/${key}/link`);

  const file = await fetch(url.replace(world.url, other.url));
  assert.ok(file.url.startsWith(other.url));
  assert.equal((await sharp(await file.arrayBuffer()).metadata()).width, 40);
});

test('the operator’s cancellation and refund reach the parent’s app', async () => {
  const { parent, booking } = await bookedFamily();
  const socket = await world.connect(parent);
  await dropcare(world.settings, 'bookings', 'cancel', booking.id, '--yes');

  await eventually(() => payloadsOf(socket, 'booking:status').at(-1)?.status === 'cancelled');
  const kinds = () => payloadsOf(socket, 'notification:new').map(({ kind }) => kind);
  await eventually(() => kinds().includes('booking_refunded'));
});

test('the operator’s closing of a date reaches those who are looking at the center', async () => {
  const center = await world.addCenter();
  const socket = await world.connect(await world.addParent());
  await socket.emitWithAck('spots:watch', { center_id: center.id });
  await dropcare(world.settings, 'centers', 'close', center.licence_no, NEXT_WEEK.date, '--yes');
  await eventually(() => payloadsOf(socket, 'spots:changed').length > 0);
});

test('processes that start together on an empty database migrate it once', async (t) => {
  const database = await scratchDatabase();
  t.after(database.drop);
  const settings = { DATA_DIR: await scratchFolder(t), DATABASE_URL: database.url };

  const runs = await Promise.all(
    [1, 2, 3, 4].map(() => dropcare(settings, 'centers', 'list', '--json')),
  );
  for (const stdout of runs) assert.deepEqual(JSON.parse(stdout), []);

  const { db } = await openContext(readConfig(settings));
  const applied = await db.all('SELECT name FROM knex_migrations ORDER BY id').finally(db.close);
  const written = await readdir(new URL('../migrations', import.meta.url));
  assert.deepEqual(
    applied.map(({ name }) => name),
    written.sort(),
  );
});
