import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { auditDatabase } from '../../stress/audit.js';
import { createPromises } from '../../stress/steps.js';
import { hours, setRow } from './support/probes.js';
import { worldFor } from './support/world.js';

// Each spoils a sound database in one way, under the words with which the audit must report it.
const DAMAGE = {
  Overbooked: ({ world, center }) => setRow(world, 'rooms', center.rooms[0], { capacity: 0 }),
  'In two places': ({ world, morning, afternoon }) =>
    setRow(world, 'bookings', afternoon, { starts_at: Date.parse(morning.start) }),
  'Hold lost': ({ promises }) => promises.held.add(randomUUID()),
  'Payment lost': ({ world, morning }) => setRow(world, 'bookings', morning, { paid_at: null }),
  'Cancellation lost': ({ promises, morning }) => promises.cancelled.add(morning.id),
  'Held 1 spots for 2 children': ({ world, promises, morning }) => {
    promises.partySizes.set('twins', 2);
    return setRow(world, 'bookings', morning, { idempotency_key: 'twins' });
  },
  'Never settled': ({ world, morning }) => setRow(world, 'bookings', morning, { refund_due_at: 1 }),
  'The gateway is out by 4500 cents': ({ world, afternoon }) =>
    setRow(world, 'bookings', afternoon, { status: 'cancelled' }),
  'Charged 2 times': ({ world, morning }) =>
    world.ctx.gateway.charge({
      ref: 'pay_again',
      token: 'tok_test_approve',
      currency: 'USD',
      lines: [{ booking_id: morning.id, price_cents: 4500 }],
    }),
};

for (const [finding, spoil] of Object.entries(DAMAGE)) {
  test(`the stress run’s audit finds "${finding}"`, async (t) => {
    const world = await worldFor(t);
    const center = await world.addCenter();
    const parent = await world.addFamily(center);
    const morning = await parent.book(center);
    const afternoon = await parent.book(center, hours('13:00', '16:00'));
    const promises = createPromises();
    promises.paid.add(morning.id);
    const audit = async () => (await auditDatabase(world.ctx, promises)).findings;
    assert.deepEqual(await audit(), []);

    await spoil({ world, center, morning, afternoon, promises });
    assert.ok((await audit()).some((line) => line.startsWith(finding)));
  });
}
