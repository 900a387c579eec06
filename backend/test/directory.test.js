// The server keeps centers and rooms in memory. These tests change them behind its back.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { findCenterWithRooms } from '../src/features/centers/queries.js';
import { table } from '../src/platform/database/index.js';
import { assertRefused } from './support/client.js';
import { held, setRow, spotsAt } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const { db } = world.ctx;
const parent = await world.addFamily();

const shown = (center) => parent.ok.get(`/centers/${center.id}`);

async function addSeenCenter(fields) {
  const center = await world.addCenter(fields);
  await shown(center);
  return center;
}

test('a change to a center shows on the next request', async () => {
  const center = await addSeenCenter();
  await setRow(world, 'centers', center, { name: 'Renamed Center' });
  assert.equal((await shown(center)).name, 'Renamed Center');
  await setRow(world, 'centers', center, { verified: false });
  assertRefused(await parent.get(`/centers/${center.id}`), 'not_found', 404);
});

test('a room that is added, changed or removed shows on the next request', async () => {
  const center = await addSeenCenter();
  const capacities = async () => (await shown(center)).rooms.map((room) => room.capacity);
  const annex = { ...center.rooms[0], id: randomUUID(), name: 'Zebra room', capacity: 2 };

  await db.run(table('rooms').insert(annex));
  assert.deepEqual(await capacities(), [5, 2]);
  await setRow(world, 'rooms', annex, { capacity: 3 });
  assert.deepEqual(await capacities(), [5, 3]);
  await db.run(table('rooms').where({ id: annex.id }).delete());
  assert.deepEqual(await capacities(), [5]);
});

test('a change that was read and then rolled back is never shown', async () => {
  const center = await addSeenCenter();
  const [room] = center.rooms;
  const attempt = db.transaction(async (tx) => {
    await tx.run(table('rooms').where({ id: room.id }).update({ capacity: 99 }));
    const read = await findCenterWithRooms(tx, center.id, { now: 0 });
    throw new Error(`Read ${read.rooms[0].capacity}.`);
  });
  await assert.rejects(attempt, /Read 99/);
  await setRow(world, 'rooms', room, { price_hour_cents: 1600 });
  assert.equal((await shown(center)).rooms[0].capacity, 5);
});

test('a hold takes a spot in its own room only', async () => {
  const center = await addSeenCenter({ rooms: [{ age_group: 'infant' }, {}] });
  const babyParent = await world.addFamily([], { birth_date: '2026-10-01' });
  await held(parent, center);
  assert.equal(await spotsAt(parent, center, '09:00'), 4);
  assert.equal(await spotsAt(babyParent, center, '09:00'), 5);
});
