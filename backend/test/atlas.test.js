// Pins and places come from a list that the server keeps. These tests change centers behind its back.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCenterRow } from '../src/features/centers/records.js';
import { table } from '../src/platform/database/index.js';
import { queryOf } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import { setRow } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const { db } = world.ctx;
const parent = await world.addFamily();

const list = async (path, query) => (await parent.ok.get(`${path}?${queryOf(query)}`)).items;
const placesFor = async (q) => (await list('/places', { q })).map(({ label }) => label);

/** How many centers the map shows around a latitude. */
async function countAt(lat, query) {
  const view = { south: lat - 0.5, north: lat + 0.5, west: -80, east: -70 };
  const pins = await list('/centers/pins', { ...view, ...query });
  return pins.reduce((sum, { count }) => sum + count, 0);
}

const addPair = async (lat) => [await world.addCenter({ lat }), await world.addCenter({ lat })];

test('the map follows a center that is added, moved, hidden or removed', async () => {
  assert.equal(await countAt(10), 0);
  const [moved, hidden] = await addPair(10);
  const [removed] = await addPair(10);
  await addPair(10);
  assert.equal(await countAt(10), 6);

  await setRow(world, 'centers', moved, { lat: 12 });
  assert.deepEqual([await countAt(10), await countAt(12)], [5, 1]);
  await setRow(world, 'centers', hidden, { verified: false });
  assert.equal(await countAt(10), 4);
  await db.run(table('rooms').where({ center_id: removed.id }).delete());
  await db.run(table('centers').where({ id: removed.id }).delete());
  assert.equal(await countAt(10), 3);
});

test('the map for a date follows a center that closes on it', async () => {
  const [onDate, onWeekday] = await addPair(20);
  await addPair(20);
  const openCount = () => countAt(20, { date: CARE_DATE });
  assert.equal(await openCount(), 4);
  await setRow(world, 'centers', onDate, { closed_dates: JSON.stringify([CARE_DATE]) });
  assert.equal(await openCount(), 3);
  await setRow(world, 'centers', onWeekday, { closed_weekdays: '["wed"]' });
  assert.equal(await openCount(), 2);
});

test('places follow a center that is renamed', async () => {
  const fields = { name: 'Quince House', address: '1 Sample Way', city: 'Sampleton' };
  const center = await world.addCenter({ lat: 30, ...fields });
  assert.deepEqual(await placesFor('quince'), ['Quince House, 1 Sample Way, Sampleton']);
  const { name, search_text } = toCenterRow({ ...center, name: 'Medlar House' });
  await setRow(world, 'centers', center, { name, search_text });
  assert.deepEqual(await placesFor('quince'), []);
  assert.deepEqual(await placesFor('medlar'), ['Medlar House, 1 Sample Way, Sampleton']);
});

test(
  'a change does not wait for an earlier one, and each shows once it is committed',
  { skip: db.engine.name === 'sqlite' && 'SQLite has one writer' },
  async () => {
    const [slow, quick] = await addPair(40);
    await addPair(40);
    await db.transaction(async (tx) => {
      await tx.run(table('centers').where({ id: slow.id }).update({ verified: false }));
      await setRow(world, 'centers', quick, { verified: false });
      assert.equal(await countAt(40), 3);
    });
    assert.equal(await countAt(40), 2);
  },
);
