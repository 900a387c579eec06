import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryOf } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import { cancel, held, hours } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const MORNING = { date: CARE_DATE, ...hours('09:00', '12:00') };
let towns = 0;

/** A center of a town of its own, whose only spot is taken on the morning of the care date. */
async function setUp(fields) {
  const town = { lat: 30, lng: -120 + ++towns };
  const center = await world.addCenter({ ...town, rooms: [{ capacity: 1 }], ...fields });
  const parent = await world.addFamily(center);
  await held(await world.addFamily(), center);
  const ask = (choice = MORNING) =>
    parent.ok.get(
      `/centers/${center.id}/alternatives?${queryOf({ child_id: parent.child.id, ...choice })}`,
    );
  const addNeighbour = (name, degrees, more) =>
    world.addCenter({ ...town, name, lat: town.lat + degrees, ...more });
  return { center, parent, ask, addNeighbour };
}

const timesOf = (options) => options.map((option) => `${option.start_time}-${option.end_time}`);
const datesOf = (options) => options.map(({ date }) => date);

test('a full slot has the nearest times, the next open days and nearby centers with room', async () => {
  const { parent, ask, addNeighbour } = await setUp({ closed_weekdays: ['sat', 'sun'] });
  await addNeighbour('Second', 0.05, { rooms: [{ price_hour_cents: 1000 }] });
  await addNeighbour('First', 0.02);
  await addNeighbour('Full', 0.01, { rooms: [{ capacity: 0 }] });
  await addNeighbour('Unverified', 0.01, { verified: false });
  await addNeighbour('Too far', 0.2);

  const { same_day, next_days, nearby } = await ask();
  assert.deepEqual(timesOf(same_day), ['12:00-15:00', '12:30-15:30', '13:00-16:00']);
  assert.deepEqual(datesOf(next_days), ['2027-03-11', '2027-03-12', '2027-03-15']);
  assert.deepEqual(
    nearby.map(({ center_name, distance_m, price_cents }) => [
      center_name,
      distance_m,
      price_cents,
    ]),
    [
      ['First', 2224, 4500],
      ['Second', 5560, 3000],
    ],
  );

  for (const option of [...same_day, ...next_days, ...nearby]) {
    const request = { ...option, expected_price_cents: option.price_cents };
    await cancel(parent, await held(parent, { id: option.center_id }, request));
  }
});

test('a full day is offered with a later drop-off, or whole on another day', async () => {
  const { ask } = await setUp();
  const { same_day, next_days } = await ask({ date: CARE_DATE, full_day: true });
  assert.deepEqual(timesOf(same_day), ['12:00-18:00', '12:30-18:00', '13:00-18:00']);
  assert.deepEqual(timesOf(next_days), Array(3).fill('07:00-18:00'));
});

test('no time is offered at which the child is already booked', async () => {
  const { center, parent, ask } = await setUp();
  const elsewhere = await world.addCenter();
  await parent.enroll(elsewhere);
  await parent.book(elsewhere, hours('12:00', '14:30'));
  await parent.book(elsewhere, { date: '2027-03-11' });

  const { same_day, next_days } = await ask();
  assert.deepEqual(timesOf(same_day), ['14:30-17:30', '15:00-18:00']);
  assert.equal(next_days[0].date, '2027-03-12');
  assert.equal(next_days[0].center_id, center.id);
});

test('a date that has passed is answered with the days from today', async () => {
  const { ask } = await setUp();
  const { same_day, next_days } = await ask({ ...MORNING, date: '2027-02-01' });
  assert.deepEqual(
    [same_day, datesOf(next_days)],
    [[], ['2027-03-08', '2027-03-09', '2027-03-11']],
  );
});
