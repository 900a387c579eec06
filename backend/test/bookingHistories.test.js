// Random histories of holds, payments, cancellations, edits, outages and waits, against a model.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNoChildInTwoPlaces, assertNoOverbooking, isLive } from './support/bookingModel.js';
import { anyStep, takeStep } from './support/bookingSteps.js';
import { rowsOf } from './support/probes.js';
import { worldFor } from './support/world.js';

const SEED = Number(process.env.SEED ?? 20270312);
const HISTORIES = Number(process.env.RUNS ?? 10);
const STEPS_EACH = 120;

/** Makes each of a gateway's methods fail as `faults` says. A late call arrives when delivered. */
function unreliable(t, gateway) {
  const faults = {};
  const stragglers = [];
  for (const method of ['charge', 'lookUp', 'abandon', 'refund']) {
    const real = gateway[method];
    t.mock.method(gateway, method, async (request) => {
      const fault = faults[method];
      if (!fault) return real(request);
      if (fault === 'answer lost') await real(request);
      if (fault === 'late') stragglers.push(() => real(request));
      throw new Error(fault);
    });
  }
  return {
    faults,
    deliverStragglers: () => Promise.allSettled(stragglers.splice(0).map((deliver) => deliver())),
    recover: () => Object.keys(faults).forEach((method) => delete faults[method]),
  };
}

async function createScene(world, gateway, seen) {
  // The Friday before the clocks go forward.
  world.clock.set('2027-03-12T13:00:00Z');
  const addCenter = async (timezone, hoursBehind, rooms) => {
    const center = await world.addCenter({ timezone, rooms });
    return { ...center, hoursBehind, staff: await world.addStaff(center) };
  };
  const centers = await Promise.all([
    addCenter('America/New_York', 5, [
      { capacity: 1 },
      { name: 'Annex', capacity: 1, price_hour_cents: 1255 },
    ]),
    addCenter('America/Chicago', 6, [{ capacity: 2 }]),
  ]);
  async function addFamily() {
    const parent = await world.addParent();
    parent.children = [await parent.addChild(), await parent.addChild()];
    for (const child of parent.children) {
      for (const center of centers) await parent.enroll(center, { child });
    }
    return parent;
  }
  const parents = await Promise.all([addFamily(), addFamily(), addFamily()]);
  const { now } = world.clock;
  const bookings = [];
  const live = () => bookings.filter((booking) => isLive(booking, now()));
  return { world, gateway, centers, parents, bookings, now, live, saw: (what) => seen.add(what) };
}

/** Runs something, and then holds what the database has against what must always be so. */
async function checked(scene, act) {
  const liveBefore = scene.live();
  await act();
  const stored = await Promise.all(
    scene.centers.map(({ id }) => rowsOf(scene.world, 'bookings', { center_id: id })),
  );
  assert.equal(stored.flat().length, scene.bookings.length, 'a refused hold was stored');
  for (const { id, status, payment_ref, confirmed_at, refund_cents } of stored.flat()) {
    const booking = scene.bookings.find((known) => known.id === id);
    Object.assign(booking, { stored: status, wasTried: payment_ref !== null });
    if (booking.wasCancelled) assert.equal(status, 'cancelled', 'a cancellation was undone');
    else if (booking.wasAnsweredPaid) assert.match(status, /confirmed|no_show/, 'paid, then lost');

    scene.saw(status);
    if (confirmed_at >= booking.heldAt + 600_000) scene.saw('confirmed late');
    if (refund_cents && !confirmed_at && !booking.wasCancelled) scene.saw('refunded late');
  }
  assertNoOverbooking(scene.live(), liveBefore);
  assertNoChildInTwoPlaces(scene.live());
}

/** What the gateway has kept, leaving out the payments of earlier histories. */
async function netCents({ ctx }, earlierRefs) {
  const ledger = await ctx.gateway.ledger();
  const entries = ledger.filter(({ payment_ref }) => !earlierRefs.has(payment_ref));
  assert.ok(!entries.some(({ status }) => status === 'pending'), 'a charge is still pending');
  return entries
    .filter(({ status }) => status === 'succeeded')
    .reduce((net, { kind, amount_cents }) => net + (kind === 'refund' ? -1 : 1) * amount_cents, 0);
}

async function settle(scene) {
  scene.gateway.recover();
  for (let round = 0; round < 2; round++) {
    await checked(scene, () => scene.world.clock.advance(10_000));
    await checked(scene, scene.world.runJobs);
    await checked(scene, scene.gateway.deliverStragglers);
  }
  assert.deepEqual(await rowsOf(scene.world, 'payments', { status: 'pending' }), []);
  const owed = (await rowsOf(scene.world, 'bookings')).filter((row) => row.refund_due_at !== null);
  assert.deepEqual(owed, [], 'a refund is still due');
}

test('no history overbooks a room, doubles a child or leaves the gateway a cent off', async (t) => {
  const world = await worldFor(t);
  const gateway = unreliable(t, world.ctx.gateway);
  const seen = new Set();

  async function liveThrough(steps) {
    const scene = await createScene(world, gateway, seen);
    const earlierRefs = new Set((await rowsOf(world, 'payments')).map(({ ref }) => ref));
    for (const step of steps) await checked(scene, () => takeStep(scene, step));
    await settle(scene);

    const paid = scene.bookings.filter(({ stored }) => ['confirmed', 'no_show'].includes(stored));
    const paidCents = paid.reduce((sum, { price }) => sum + price, 0);
    assert.equal(await netCents(world, earlierRefs), paidCents, 'the gateway’s net is off');
  }

  const anyHistory = fc.array(anyStep, { minLength: STEPS_EACH, maxLength: STEPS_EACH });
  await fc.assert(fc.asyncProperty(anyHistory, liveThrough), {
    seed: SEED,
    numRuns: HISTORIES,
    endOnFailure: true,
  });

  const worthTesting = [
    ...['slot_full', 'child_already_booked', 'hold_expired', 'cancel_window_closed', 'no_show'],
    ...['declined', 'pending', 'refund pending', 'refund succeeded'],
    ...['confirmed late', 'refunded late'],
  ];
  assert.deepEqual(
    worthTesting.filter((outcome) => !seen.has(outcome)),
    [],
    'never happened',
  );
});
