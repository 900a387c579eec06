import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS } from '#rules/testCards';
import { startJobs } from '../src/platform/jobs.js';
import { createOutbox } from '../src/platform/realtime/outbox.js';
import { eventually } from './support/eventually.js';
import { CHARGED, held, moneyOf, REFUNDED } from './support/probes.js';
import { twinWorldsFor } from './support/twins.js';

/** Two servers on one database, and a way to have both run every job at the same moment. */
async function rivals(t) {
  const worlds = await twinWorldsFor(t);
  const [world] = worlds;
  const center = await world.addCenter();
  const parent = await world.addFamily(center);

  /** Resolves to the payloads of an event that the two sent between them. */
  async function bothRunJobs(event, afterMs = 0) {
    const spies = worlds.map(({ ctx }) => t.mock.method(ctx.realtime, 'emit'));
    for (const { clock } of worlds) clock.advance(afterMs);
    await Promise.all(worlds.map((each) => each.runJobs()));
    const sent = spies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments));
    return sent.filter(([, name]) => name === event).map(([, , payload]) => payload);
  }
  return { world, center, parent, bothRunJobs };
}

const statusesOf = (payloads) => payloads.map(({ status }) => status);

test('two servers end a lapsed hold once', async (t) => {
  const { center, parent, bothRunJobs } = await rivals(t);
  await held(parent, center);
  assert.deepEqual(statusesOf(await bothRunJobs('booking:status', HOLD_MS)), ['cancelled']);
});

test('two servers confirm a pending payment once', async (t) => {
  const { world, center, parent, bothRunJobs } = await rivals(t);
  const booking = await held(parent, center);
  await parent.pay(booking, TEST_TOKENS.pending);
  assert.deepEqual(statusesOf(await bothRunJobs('booking:status', 5000)), ['confirmed']);
  assert.deepEqual(await moneyOf(world, booking), CHARGED);
});

test('two servers retry a failed refund and pay it once', async (t) => {
  const { world, center, parent, bothRunJobs } = await rivals(t);
  const booking = await parent.book(center);
  t.mock.method(world.ctx.gateway, 'refund', () => Promise.reject(new Error('Down.')), {
    times: 1,
  });
  await parent.ok.post(`/bookings/${booking.id}/cancel`);
  assert.deepEqual(await moneyOf(world, booking), CHARGED);

  assert.deepEqual(statusesOf(await bothRunJobs('booking:status', 60_000)), ['cancelled']);
  assert.deepEqual(await moneyOf(world, booking), REFUNDED);
});

test('two servers send a reminder once', async (t) => {
  const { center, parent, bothRunJobs } = await rivals(t);
  await parent.book(center);
  const notices = await bothRunJobs('notification:new', 1.5 * DAY_MS);
  assert.deepEqual(
    notices.map(({ kind }) => kind),
    ['booking_reminder'],
  );
});

test('two servers send the operator’s events once, and in order', async (t) => {
  const { world, bothRunJobs } = await rivals(t);
  const outbox = createOutbox(world.ctx.db, world.clock);
  for (const number of [1, 2, 3]) await outbox.emit(['somewhere'], 'counted', number);
  assert.deepEqual(await bothRunJobs('counted'), [1, 2, 3]);
});

test('a job that keeps failing is logged once, and runs until it works', async (t) => {
  const log = { error: t.mock.fn(), info: t.mock.fn() };
  let runs = 0;
  function fragile() {
    if (++runs < 4) throw new Error('Down.');
  }
  const stop = startJobs({ log }, [{ run: fragile, everyMs: 1 }]);
  await eventually(() => runs > 5);
  await stop();
  const linesOf = ({ mock }) => mock.calls.map(({ arguments: [{ job }, words] }) => [job, words]);
  assert.deepEqual(linesOf(log.error), [['fragile', 'job failed']]);
  assert.deepEqual(linesOf(log.info), [['fragile', 'job works again']]);
});
