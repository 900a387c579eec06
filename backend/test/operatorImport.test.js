import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { weekdayOf } from '#rules/calendar';
import { assertFailed, csvOf, operatorWorld } from './support/command.js';
import { inDays } from './support/today.js';

const EXAMPLE = fileURLToPath(new URL('../../examples/centers.csv', import.meta.url));
const date = inDays(5);

async function importedCenter(t, rows = [{}]) {
  const world = await operatorWorld(t);
  assert.equal((await world.importRows(rows)).code, 0);
  await world.ok('centers', 'verify', 'L-1');
  const [center] = await world.json('centers', 'list');
  const parent = await world.addFamily(center);
  return { world, center, parent, read: () => parent.ok.get(`/centers/${center.id}`) };
}

test('the example file gives hidden centers, and verifying one makes it bookable', async (t) => {
  const world = await operatorWorld(t);
  await world.ok('centers', 'import', EXAMPLE);
  const centers = await world.json('centers', 'list');
  assert.deepEqual(
    centers.map(({ id, ...center }) => center),
    [
      { licence_no: 'EXAMPLE-1', name: 'Little Acorns (invented)', verified: false },
      { licence_no: 'EXAMPLE-2', name: 'Niños del Sol (invented)', verified: false },
    ],
  );

  await world.ok('centers', 'verify', 'EXAMPLE-2');
  const parent = await world.addFamily(centers[1]);
  const booking = await parent.book(centers[1], { date });
  assert.deepEqual([booking.room_name, booking.price_cents], ['Ducklings', 4950]);
  assert.equal((await parent.get(`/centers/${centers[0].id}`)).status, 404);
});

test('importing again changes only what differs, and keeps what the file has no column for', async (t) => {
  const first = { phone: '(202) 555-0100', cancel_hours: '48', min_months: '18' };
  const { world, read } = await importedCenter(t, [first]);
  await world.ok('centers', 'close', 'L-1', date);
  const before = await read();

  const again = await world.importRows([first]);
  assert.equal(
    again.stdout,
    'Imported 1 center (0 new, 0 changed) and 1 room (0 new, 0 changed).\n',
  );
  await world.importRows([{ name: 'Renamed', price_hour: '16', room: 'TODDLER' }]);
  assert.deepEqual(await read(), {
    ...before,
    name: 'Renamed',
    rooms: [{ ...before.rooms[0], name: 'TODDLER', price_hour_cents: 1600 }],
  });
});

test('every problem is named by row, column and cause, and no good row is imported', async (t) => {
  const world = await operatorWorld(t);
  const result = await world.importRows([
    {},
    { licence_no: 'L-2', capacity: 'ten', timezone: 'Mars/Olympus' },
    { address: '2 Other Street', age_group: 'infant' },
  ]);
  assertFailed(result, /Nothing was imported, because of 3 problems/);
  assert.deepEqual(result.stderr.split('\n').slice(0, 3), [
    'Row 3, column timezone: "Mars/Olympus" is not a known time zone. Use a name such as America/New_York.',
    'Row 3, column capacity: "ten" is not a whole number from 0 to 1000.',
    'Row 4, column address: licence L-1 has "2 Other Street" here, but "1 Sample Street, SE" in row 2.',
  ]);
  assert.deepEqual(await world.json('centers', 'list'), []);
});

test('a time zone that does not fit the coordinates is pointed out', async (t) => {
  const world = await operatorWorld(t);
  const { stderr } = await world.importRows([
    {},
    { licence_no: 'L-2', timezone: 'America/Chicago' },
  ]);
  assert.deepEqual(stderr.match(/^Check.*/gm), [
    'Check row 3: it names America/Chicago, but seems to be in America/New_York.',
  ]);
});

test('an import keeps what staff have set, unless forced', async (t) => {
  const { world, center, read } = await importedCenter(t);
  const staff = await world.addStaff(center);
  await staff.ok.patch(`/rooms/${(await read()).rooms[0].id}`, { price_hour_cents: 1999 });
  async function pricesAfter(price_hour, ...flags) {
    await world.importRows([{ price_hour, price_day: '99' }], ...flags);
    const [room] = (await read()).rooms;
    return [room.price_hour_cents, room.price_day_cents];
  }

  assert.deepEqual(await pricesAfter('16'), [1999, 9900]);
  assert.deepEqual(await pricesAfter('16', '--force'), [1600, 9900]);
  assert.deepEqual(await pricesAfter('17'), [1700, 9900]);
});

test('a change that would strand a paid booking is refused, even when forced', async (t) => {
  const { world, center, parent, read } = await importedCenter(t);
  const booking = await parent.book(center, { date });
  const before = await read();
  const stranding = {
    open_time: '09:30',
    close_time: '11:30',
    closed_weekdays: weekdayOf(date),
    timezone: 'America/Chicago',
    min_months: '30',
    max_months: '18',
  };
  for (const [column, value] of Object.entries(stranding)) {
    const result = await world.importRows([{ [column]: value }], '--force', '--yes');
    assertFailed(result, RegExp(`Row 2, column ${column}: this would strand .*${booking.id}`));
  }
  assert.deepEqual(await read(), before);

  const snug = await world.importRows([{ open_time: '09:00', close_time: '12:00', capacity: '0' }]);
  assert.equal(snug.code, 0);
  assert.equal((await parent.ok.get(`/bookings/${booking.id}`)).status, 'confirmed');
});

test('an import asks, then releases the unpaid holds that it strands and no others', async (t) => {
  const { world, center, parent } = await importedCenter(t);
  const early = await parent.hold(center, { date });
  const late = await parent.hold(center, { date, start_time: '13:00', end_time: '15:00' });
  const statusOf = async ({ body }) => (await parent.ok.get(`/bookings/${body.id}`)).status;

  assertFailed(await world.importRows([{ open_time: '10:00' }]), /1 booking: 1 unpaid hold/);
  assert.equal((await world.importRows([{ open_time: '10:00' }], '--yes')).code, 0);
  assert.deepEqual([await statusOf(early), await statusOf(late)], ['cancelled', 'pending_payment']);
});

test('a center has one currency, and a room takes some ages', async (t) => {
  const { world, read } = await importedCenter(t);
  const refusals = [
    [[{ age_group: 'infant', currency: 'EUR' }], /Row 2, column currency: EUR is not the USD/],
    [[{ currency: 'GBP' }, { age_group: 'school' }], /Row 3, column currency: USD is not the GBP/],
    [[{ price_hour: '€15' }], /Row 2, column price_hour: "€15" is not in USD/],
    [[{ min_months: '36' }], /Row 2, column max_months: 36 is not above min_months, 36/],
  ];
  for (const [rows, cause] of refusals) assertFailed(await world.importRows(rows), cause);
  await world.importRows([{ price_hour: '15,00 €', currency: 'eur' }]);
  assert.equal((await read()).rooms[0].currency, 'EUR');
});

test('a server goes on booking while thousands of rows are imported', async (t) => {
  const { world, center, parent } = await importedCenter(t);
  const rows = Array.from({ length: 3000 }, (_, at) => ({ licence_no: `L-${at}` }));
  let isDone = false;
  const importing = world
    .ok('centers', 'import', await world.save(csvOf(rows)))
    .finally(() => (isDone = true));
  while (!isDone) {
    const held = await parent.hold(center, { date });
    assert.equal(held.status, 201);
    await parent.ok.post(`/bookings/${held.body.id}/cancel`);
  }
  assert.match(await importing, /^Imported 3,000 centers \(2,999 new, 0 changed\)/);
  assert.equal((await world.json('centers', 'list')).length, 3000);
});
