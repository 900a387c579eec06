import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import Papa from 'papaparse';
import { TEST_TOKENS } from '#rules/testCards';
import { table } from '../src/platform/database/index.js';
import { assertRefused } from './support/client.js';
import { assertFailed, eventOn, operatorWorld, startCommand } from './support/command.js';
import { inDays } from './support/today.js';

const date = inDays(5);

async function bookedCenter(t, fields) {
  const world = await operatorWorld(t);
  const center = await world.addCenter({ licence_no: 'L-1', ...fields });
  const parent = await world.addFamily(center);
  const booking = await parent.book(center, { date });
  const read = ({ id } = booking) => parent.ok.get(`/bookings/${id}`);
  return { world, center, parent, booking, read };
}

function assertRefunded({ status, refund }) {
  assert.deepEqual(
    { status, refund },
    { status: 'cancelled', refund: { amount_cents: 4500, status: 'succeeded' } },
  );
}

test('unverifying says what it would cancel, and takes no answer or "n" as no', async (t) => {
  const { world, center, parent, read } = await bookedCenter(t);
  await parent.hold(center, { date: inDays(6) });

  const said = /This cancels 2 bookings: 1 paid, with \$45\.00 to refund; 1 unpaid hold\./;
  assertFailed(await world.run('centers', 'unverify', 'L-1'), said);
  assertFailed(await world.answer('n\n', 'centers', 'unverify', 'L-1'), /Nothing was changed/);
  assert.equal((await read()).status, 'confirmed');
  await parent.ok.get(`/centers/${center.id}`);
});

test('unverifying hides the center, refunds, releases holds and tells the parent live', async (t) => {
  const { world, center, parent, booking, read } = await bookedCenter(t);
  const { body: hold } = await parent.hold(center, { date: inDays(6) });
  const socket = await world.connect(parent);

  assert.equal((await world.answer('y\n', 'centers', 'unverify', 'l-1')).code, 0);
  assertRefunded(await read());
  assert.equal((await read(hold)).status, 'cancelled');
  assertRefused(await parent.get(`/centers/${center.id}`), 'not_found', 404);
  await eventOn(socket, 'booking:status', (e) => e.id === booking.id && e.status === 'cancelled');
  const { items } = await parent.ok.get('/me/notifications');
  assert.ok(items.some((item) => item.booking_id === booking.id && /cancel/.test(item.kind)));
});

test('unverifying asks nothing when the only child is already there', async (t) => {
  const { world, booking, read } = await bookedCenter(t);
  const arrival = { status: 'checked_in', checked_in_at: 1, closes_at: Date.parse(booking.end) };
  await world.ctx.db.run(table('bookings').update(arrival));

  await world.ok('centers', 'unverify', 'L-1');
  assert.equal((await read()).status, 'checked_in');
  assertFailed(await world.run('bookings', 'cancel', booking.id, '--yes'), /was checked in/);
});

test('a booking made while the question stands is not cancelled on that answer', async (t) => {
  const { world, center, parent, read } = await bookedCenter(t);
  const command = startCommand(world.settings, ['centers', 'unverify', 'L-1']);
  let said = '';
  command.stderr.on('data', (chunk) => (said += chunk));
  while (!said.includes('Go ahead?')) await once(command.stderr, 'data');

  await parent.book(center, { date: inDays(6) });
  command.stdin.end('y\n');
  assert.deepEqual(await once(command, 'close'), [1, null]);
  assert.match(said, /changed in the meantime.\nThis cancels 2 bookings/);
  assert.equal((await read()).status, 'confirmed');
});

test('one unknown licence number stops the whole command', async (t) => {
  const world = await operatorWorld(t);
  await world.addCenter({ licence_no: 'L-1', verified: false });
  assertFailed(await world.run('centers', 'verify', 'L-1', 'L-404'), /licence number L-404/);
  assert.equal((await world.json('centers', 'list'))[0].verified, false);
});

test('closing dates refunds the bookings on them alone, and reopening undoes the closure', async (t) => {
  const { world, center, parent, read } = await bookedCenter(t);
  const later = await parent.book(center, { date: inDays(7) });
  const socket = await world.connect(parent);
  await socket.emitWithAck('spots:watch', { center_id: center.id });

  await world.ok('centers', 'close', 'L-1', `${inDays(4)}..${inDays(6)}`, '--yes');
  assertRefunded(await read());
  assert.equal((await read(later)).status, 'confirmed');
  assertRefused(await parent.hold(center, { date }), 'center_closed');
  await eventOn(socket, 'spots:changed');

  const left = await world.ok('centers', 'reopen', 'L-1', date);
  assert.equal(left, `Closed dates of Sample Center: ${inDays(4)} ${inDays(6)}\n`);
  assert.equal((await parent.hold(center, { date })).status, 201);
});

test('a date that is impossible, past, backwards or not closed is refused by name', async (t) => {
  const world = await operatorWorld(t);
  await world.addCenter({ licence_no: 'L-1' });
  const close = (text) => world.run('centers', 'close', 'L-1', text);
  assertFailed(await close('2031-02-30'), /"2031-02-30" is not a date/);
  assertFailed(await close(inDays(-3)), /has already passed/);
  assertFailed(await close(`${inDays(5)}..${inDays(4)}`), /is not a range/);
  assertFailed(await world.run('centers', 'reopen', 'L-1', date), /has no closed date/);
});

test('the operator finds a booking past its deadline, and cancelling twice refunds once', async (t) => {
  const { world, parent, booking, read } = await bookedCenter(t, { cancel_hours: 1000 });
  assert.equal(booking.can_cancel, false);
  const [{ id }] = await world.json('bookings', 'list', '--parent', parent.profile.email);
  assert.deepEqual(
    await world.json('bookings', 'list', '--center', 'L-1', '--date', inDays(6)),
    [],
  );

  assertFailed(await world.run('bookings', 'cancel', id), /This cancels 1 booking/);
  await world.ok('bookings', 'cancel', id, '--yes');
  assert.match(await world.ok('bookings', 'cancel', id), /was already cancelled/);
  assertRefunded(await read());
  const kinds = (await world.json('payments', 'export')).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['charge', 'refund']);
  assertFailed(await world.run('bookings', 'cancel', 'nonsense'), /No booking has the id nonsense/);
});

test('refunds are sent before the command ends, also with no server running', async (t) => {
  const { world, booking } = await bookedCenter(t);
  const resume = await world.pause();
  await world.ok('bookings', 'cancel', booking.id, '--yes');
  const [, refund] = await world.json('payments', 'export');
  await resume();
  assert.deepEqual(
    [refund.kind, refund.status, refund.amount_cents],
    ['refund', 'succeeded', 4500],
  );
});

test('the payments export lists declines and charges, and its CSV holds no formula', async (t) => {
  const world = await operatorWorld(t);
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const { body: hold } = await parent.hold(center, { date });
  await parent.pay(hold, TEST_TOKENS.decline);
  await parent.pay(hold);
  const lines = [{ booking_id: hold.id, price_cents: 1 }];
  await world.ctx.gateway.charge({ ref: '=1+1\n+1', token: 'unknown', currency: 'USD', lines });

  const entries = await world.json('payments', 'export');
  assert.deepEqual(
    entries.slice(0, 2).map((e) => [e.booking_id, e.kind, e.status, e.amount_cents]),
    [
      [hold.id, 'charge', 'declined', 4500],
      [hold.id, 'charge', 'succeeded', 4500],
    ],
  );
  const { data } = Papa.parse((await world.ok('payments', 'export')).trim(), { header: true });
  assert.deepEqual(
    data.map((row) => row.payment_ref),
    [entries[0].payment_ref, entries[1].payment_ref, "'=1+1\n+1"],
  );
});
