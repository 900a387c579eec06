import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { quote } from '../quote.js';
import { freeSegments } from '../spots.js';
import { holdsFor, hours } from './support/property.js';

const day = { refusal: null, open_time: '07:00', close_time: '18:00', earliest_start: '07:00' };
const slot = hours('09:00', '11:00');

/** Rooms from `[min_months, max_months, spots, price for the slot]`. */
const roomsOf = (...rows) =>
  rows.map(([min_months, max_months, spots, price], index) => ({
    id: `room ${index}`,
    min_months,
    max_months,
    free: spots,
    price_hour_cents: price,
    price_day_cents: price,
    segments: freeSegments(spots, [], day.open_time, day.close_time),
  }));

const quoteFor = (rooms, ages) => quote({ day, slot, rooms, ages });
const seating = (rooms, ages) => quoteFor(rooms, ages).seats.map(({ room }) => rooms.indexOf(room));

const fits = (room, age) => age >= room.min_months && age < room.max_months;

/** The lowest total over every way to put the children in the rooms. */
function cheapestByTrial(rooms, [age, ...others], taken = []) {
  if (age === undefined) return 0;
  const totals = rooms
    .filter((room) => fits(room, age) && taken.filter((r) => r === room).length < room.free)
    .map((room) => room.price_day_cents + cheapestByTrial(rooms, others, [...taken, room]));
  return Math.min(...totals);
}

test('a child gets the cheapest fitting room that has a spot', () => {
  const rooms = roomsOf([12, 36, 1, 30], [12, 36, 0, 10], [12, 36, 1, 20], [36, 60, 1, 5]);
  assert.deepEqual(seating(rooms, [24]), [2]);
});

test('a full room is told apart from a missing one', () => {
  const rooms = roomsOf([12, 36, 0, 10]);
  assert.deepEqual(quoteFor(rooms, [24]), { refusal: 'slot_full' });
  assert.deepEqual(quoteFor(rooms, [24, 36]), { refusal: 'no_room_for_age' });
});

test('a child leaves the shared room to the sibling who has no other', () => {
  assert.deepEqual(seating(roomsOf([12, 60, 1, 10], [12, 36, 1, 20]), [24, 48]), [1, 0]);
});

test('siblings cost the same in whichever order they are named', () => {
  const rooms = roomsOf([12, 60, 1, 10], [12, 36, 1, 11], [36, 60, 1, 50]);
  assert.equal(quoteFor(rooms, [24, 48]).price_cents, 21);
  assert.equal(quoteFor(rooms, [48, 24]).price_cents, 21);
});

test('any siblings are seated, at the lowest total, whenever some seating exists', () => {
  const anyRoom = fc
    .tuple(fc.nat(3), fc.integer({ min: 1, max: 5 }), fc.nat(3), fc.nat(9))
    .map(([min, span, spots, price]) => [min, min + span, spots, price]);
  const rows = fc.array(anyRoom, { minLength: 2, maxLength: 6 });
  const ages = fc.array(fc.nat(4), { minLength: 1, maxLength: 6 });
  const seen = new Set();

  holdsFor(
    { rows, ages },
    ({ rows, ages }) => {
      const rooms = roomsOf(...rows);
      const { refusal, seats, price_cents } = quoteFor(rooms, ages);
      const cheapest = cheapestByTrial(rooms, ages);
      seen.add(refusal);
      if (cheapest === Infinity) {
        const allHaveRooms = ages.every((age) => rooms.some((room) => fits(room, age)));
        return assert.equal(refusal, allHaveRooms ? 'slot_full' : 'no_room_for_age');
      }
      assert.equal(price_cents, cheapest);
      seats.forEach(({ room }, child) => {
        assert.ok(fits(room, ages[child]));
        assert.ok(seats.filter((seat) => seat.room === room).length <= room.free);
      });
    },
    5000,
  );
  assert.equal(seen.size, 3);
});
