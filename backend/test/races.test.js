import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/calendar';
import { CARE_DATE } from './support/fixtures.js';
import { cancel, held, moneyOf, REFUNDED, reread, rowsOf } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const { db } = world.ctx;
const families = await Promise.all(Array.from({ length: 20 }, () => world.addFamily()));

async function outcomes(requests) {
  const counts = {};
  for (const { body } of await Promise.all(requests)) {
    const outcome = body.error?.code ?? 'held';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/**
 * Makes every transaction pause between its first read and its first write, as on a busy
 * machine. `run` decides what a transaction is.
 */
function slowWrites(t, run) {
  const pause = () => new Promise((resolve) => setTimeout(resolve, 200));
  const slowed = (tx) => {
    let paused;
    const later = (method) => async (query, params) => {
      if (/^\s*(insert|with)/i.test(query.toString())) await (paused ??= pause());
      return tx[method](query, params);
    };
    return {
      ...tx,
      run: later('run'),
      runLast: later('runLast'),
      get: later('get'),
      all: later('all'),
    };
  };
  t.mock.method(db, 'transaction', (work) => run((tx) => work(slowed(tx))));
}

async function raceForLastSpot(date) {
  const center = await world.addCenter({ rooms: [{ capacity: 1 }] });
  const counts = await outcomes(families.map((parent) => parent.hold(center, { date })));
  assert.equal((await rowsOf(world, 'bookings', { center_id: center.id })).length, counts.held);
  return counts;
}

test('twenty families at once get one hold on the last spot', async (t) => {
  slowWrites(t, db.transaction);
  assert.deepEqual(await raceForLastSpot(CARE_DATE), { held: 1, slot_full: 19 });
});

test('control: the same race oversells once the lock is taken away', async (t) => {
  // On SQLite the transaction itself is the lock, so both go.
  const lock = (tableName, ids) =>
    db.all(`SELECT * FROM ${tableName} WHERE id = ANY(:ids)`, { ids });
  slowWrites(t, (work) => work({ ...db, lock }));
  const { held } = await raceForLastSpot(addDays(CARE_DATE, 1));
  assert.ok(held > 1, `${held} held`);
});

test('one child who is held at eight centers at once gets one hold', async (t) => {
  const parent = await world.addFamily();
  const centers = await Promise.all(Array.from({ length: 8 }, () => world.addCenter()));
  slowWrites(t, db.transaction);
  const counts = await outcomes(centers.map((center) => parent.hold(center)));
  assert.deepEqual(counts, { held: 1, child_already_booked: 7 });
});

test('ten holds of one parent at once stop at six', async () => {
  const parent = await world.addFamily();
  const centers = await Promise.all(Array.from({ length: 10 }, () => world.addCenter()));
  const holds = centers.map((center, days) =>
    parent.hold(center, { date: addDays(CARE_DATE, days) }),
  );
  assert.deepEqual(await outcomes(holds), { held: 6, too_many_holds: 4 });
});

test('paying and cancelling at once never keeps money for a cancelled booking', async () => {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  for (let round = 0; round < 12; round++) {
    const hold = await held(parent, center);
    const cancelSoon = async () => {
      for (let wait = 0; wait < round % 4; wait++) await parent.get('/me');
      return cancel(parent, hold);
    };
    await Promise.all([parent.pay(hold), cancelSoon()]);
    const { status, paid_at } = await reread(parent, hold);
    assert.equal(status, 'cancelled');
    assert.deepEqual(await moneyOf(world, hold), paid_at ? REFUNDED : []);
  }
});
