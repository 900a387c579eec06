import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, HOUR_MS } from '#rules/calendar';
import { HOLD_MS } from '#rules/statuses';
import { dayFrame } from '../src/platform/zones.js';
import { assertRefused } from './support/client.js';
import {
  assertHas,
  assertInvalid,
  availability,
  cancel,
  CHARGED,
  held,
  hours,
  moneyOf,
  reread,
  rowsOf,
  spotsAt,
} from './support/probes.js';
import { sharedWorld, WORLD_BEGINS } from './support/world.js';

// The server's own zone must not matter.
process.env.TZ = 'Asia/Tokyo';

const world = await sharedWorld();
const TODAY = '2027-03-08';
const ALL_HOURS = { open_time: '00:00', close_time: '24:00' };

async function setUp(fields, now = WORLD_BEGINS) {
  world.clock.set(now);
  const center = await world.addCenter(fields);
  return { center, parent: await world.addFamily(center) };
}

const hoursOfCare = ({ start, end }) => (Date.parse(end) - Date.parse(start)) / HOUR_MS;

test('today is the center’s date, whatever the date in UTC or on the server', async () => {
  const mondayAfternoon = '2027-03-09T00:00:00Z';
  const { center, parent } = await setUp({ timezone: 'America/Los_Angeles' }, mondayAfternoon);
  assert.equal((await parent.ok.get(`/centers/${center.id}`)).today, TODAY);
  assertHas(await held(parent, center, { date: TODAY, ...hours('16:00', '18:00') }), {
    date: TODAY,
    start: '2027-03-09T00:00:00.000Z',
    qr_from: '2027-03-08T08:00:00.000Z',
    qr_until: '2027-03-09T08:00:00.000Z',
  });
});

test('when the clocks go forward, a deadline is still 24 elapsed hours', async () => {
  const { center, parent } = await setUp();
  assertHas(await parent.book(center, { date: '2027-03-14' }), {
    start: '2027-03-14T13:00:00.000Z',
    cancel_until: '2027-03-13T13:00:00.000Z',
    cancel_until_local: { date: '2027-03-13', time: '08:00' },
    qr_from: '2027-03-14T05:00:00.000Z',
    qr_until: '2027-03-15T04:00:00.000Z',
  });
});

test('when the clocks go back, a deadline is still 24 elapsed hours', async () => {
  const { center, parent } = await setUp({}, '2027-11-01T12:00:00Z');
  assertHas(await parent.book(center, { date: '2027-11-07' }), {
    start: '2027-11-07T14:00:00.000Z',
    cancel_until: '2027-11-06T14:00:00.000Z',
    cancel_until_local: { date: '2027-11-06', time: '10:00' },
    qr_from: '2027-11-07T04:00:00.000Z',
    qr_until: '2027-11-08T05:00:00.000Z',
  });
});

for (const [change, now, date, first, start] of [
  ['forward', WORLD_BEGINS, '2027-03-14', '03:00', '2027-03-14T07:00:00.000Z'],
  ['back', '2027-11-01T12:00:00Z', '2027-11-07', '01:00', '2027-11-07T06:00:00.000Z'],
]) {
  test(`open all night as the clocks go ${change}, an hour paid for is an hour of care`, async () => {
    const { center, parent } = await setUp(ALL_HOURS, now);
    assertHas((await availability(parent, center, date)).day, { open_time: first });
    const across = await parent.hold(center, { date, ...hours('00:30', '04:00') });
    assertRefused(across, 'outside_hours');

    const booking = await held(parent, center, { date, ...hours(first, '05:00') });
    assert.equal(booking.start, start);
    assert.equal(booking.price_cents, hoursOfCare(booking) * 1500);
    const eve = await held(parent, center, { date: addDays(date, -1), full_day: true });
    assert.equal(hoursOfCare(eve), 24);
  });
}

test('every day of a year is placed where a wall clock shows it, in zones of every kind', () => {
  const zones = ['America/New_York', 'America/Havana', 'America/Santiago', 'Australia/Lord_Howe'];
  for (const timeZone of [...zones, 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const wall = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (let date = '2027-01-01'; date < '2028'; date = addDays(date, 1)) {
      const { midnight, startsAt } = dayFrame(timeZone, date);
      assert.equal(wall.format(midnight + 9 * HOUR_MS), `${date} 09:00`, timeZone);
      const around = [startsAt - 1, startsAt].map((instant) => wall.format(instant).slice(0, 10));
      assert.deepEqual(around, [addDays(date, -1), date], `${timeZone} ${date}`);
    }
  }
});

test('a time off the half hour, a backwards slot or an impossible date is named', async () => {
  const { center, parent } = await setUp();
  assertInvalid(await parent.hold(center, hours('09:15', '12:00')), 'start_time');
  assertInvalid(await parent.hold(center, hours('12:00', '09:00')), 'end_time');
  assertInvalid(await parent.hold(center, hours('09:00', undefined)), 'end_time');
  assertInvalid(await parent.hold(center, { date: '2027-02-30' }), 'date');
});

test('at 09:10 the earliest start is 09:30', async () => {
  const { center, parent } = await setUp({}, '2027-03-08T14:10:00Z');
  assert.equal((await availability(parent, center, TODAY)).day.earliest_start, '09:30');
  assertRefused(await parent.hold(center, { date: TODAY }), 'in_the_past');
  assertRefused(await parent.hold(center, { date: '2027-03-07' }), 'in_the_past');
  await held(parent, center, { date: TODAY, ...hours('09:30', '12:00') });
});

test('care lasts two hours or more within opening hours, and may end at closing', async () => {
  const { center, parent } = await setUp();
  assertRefused(await parent.hold(center, hours('09:00', '10:30')), 'too_short');
  assertRefused(await parent.hold(center, hours('06:30', '09:00')), 'outside_hours');
  assertRefused(await parent.hold(center, hours('16:00', '18:30')), 'outside_hours');
  await held(parent, center, hours('16:00', '18:00'));
});

test('opening hours off the half hour are drawn in', async () => {
  const { center, parent } = await setUp({ open_time: '06:45', close_time: '17:45' });
  assertHas(await held(parent, center, { full_day: true }), hours('07:00', '17:30'));
});

test('bookings open 90 days ahead', async () => {
  const { center, parent } = await setUp();
  await held(parent, center, { date: '2027-06-06' });
  assertRefused(await parent.hold(center, { date: '2027-06-07' }), 'too_far_ahead');
});

test('nothing is bookable on a closed weekday or a closed date', async () => {
  const { center, parent } = await setUp({
    closed_weekdays: ['sat'],
    closed_dates: ['2027-03-11'],
  });
  for (const date of ['2027-03-11', '2027-03-13']) {
    assertRefused(await parent.hold(center, { date }), 'center_closed');
    assertRefused(await parent.hold(center, { date, full_day: true }), 'center_closed');
    const { day, rooms } = await availability(parent, center, date);
    assert.deepEqual([day.refusal, rooms[0].segments], ['center_closed', []]);
  }
  await held(parent, center, { date: '2027-03-12' });
});

test('a full day runs from opening, or today from the next half hour, to closing', async () => {
  const { center, parent } = await setUp({}, '2027-03-08T14:10:00Z');
  const fullDay = (choice) => held(parent, center, { full_day: true, ...choice });
  assertHas(await fullDay(hours(null, null)), { ...hours('07:00', '18:00'), price_cents: 9000 });
  assertHas(await fullDay({ date: TODAY }), { ...hours('09:30', '18:00'), price_cents: 9000 });
});

test('late in the day a full day is too short, and after closing it is past', async () => {
  const { center, parent } = await setUp({}, '2027-03-08T21:01:00Z');
  assertRefused(await parent.hold(center, { date: TODAY, full_day: true }), 'too_short');
  world.clock.advance(3 * HOUR_MS);
  assertRefused(await parent.hold(center, { date: TODAY, full_day: true }), 'in_the_past');
});

test('a full day with drop-off at 09:00 is a no-show at 11:00, with no job and no refund', async () => {
  const { center, parent } = await setUp({ rooms: [{ capacity: 1, price_day_cents: 4500 }] });
  const booking = await parent.book(center, { full_day: true, start_time: '09:00' });
  assert.equal(await spotsAt(parent, center, '08:30'), 1);

  world.clock.set('2027-03-10T15:59:59.999Z');
  assert.equal((await reread(parent, booking)).status, 'confirmed');
  assert.equal(await spotsAt(parent, center, '12:00'), 0);
  world.clock.advance(1);
  assertHas(await reread(parent, booking), { status: 'no_show', refund: null, qr_token: null });
  assert.equal(await spotsAt(parent, center, '12:00'), 1);
  assertRefused(await cancel(parent, booking), 'cancel_window_closed');
  assert.deepEqual(await moneyOf(world, booking), CHARGED);
});

test('a hold reads as cancelled when it runs out, and the job only stores that', async () => {
  const { center, parent } = await setUp();
  const hold = await held(parent, center);
  assert.equal(hold.hold_expires_at, '2027-03-08T13:10:00.000Z');
  world.clock.advance(HOLD_MS);

  const lapsed = await reread(parent, hold);
  assertHas(lapsed, { status: 'cancelled', cancel_reason: 'hold_expired', can_cancel: false });
  assert.deepEqual((await parent.ok.get('/bookings?when=upcoming')).items, []);
  await world.runJobs();
  assert.equal((await rowsOf(world, 'bookings', { id: hold.id }))[0].status, 'cancelled');
  assert.deepEqual(await reread(parent, hold), lapsed);
});

test('upcoming bookings page soonest first, and past ones latest first', async () => {
  const { center, parent } = await setUp();
  for (const days of [3, 0, 4, 1, 2]) await parent.book(center, { date: addDays(TODAY, days) });
  await held(parent, center, { date: addDays(TODAY, 9) });
  world.clock.set('2027-03-10T12:00:00Z');

  async function pagesOf(when, after = '') {
    const page = await parent.ok.get(`/bookings?when=${when}&limit=2${after}`);
    const days = page.items.map(({ date }) => date.slice(8)).join(' ');
    return [days, ...(page.next_cursor ? await pagesOf(when, `&cursor=${page.next_cursor}`) : [])];
  }
  assert.deepEqual(await pagesOf('upcoming'), ['10 11', '12']);
  assert.deepEqual(await pagesOf('past'), ['09 08']);
  assert.deepEqual(await pagesOf('all'), ['17 12', '11 10', '09 08']);
});
