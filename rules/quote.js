import { roomTakesAge } from './age.js';
import { priceCents, totalCents } from './price.js';
import { slotRefusal } from './slots.js';
import { spotsThroughout } from './spots.js';

/**
 * Seats every child at the lowest total, or gives null. Spots are handed out from the cheapest,
 * and a seated child moves over whenever that lets a sibling in.
 */
function seat(optionsByPrice, ages) {
  const seats = ages.map(() => null);

  function fill(option, moved) {
    const fits = (child) => roomTakesAge(option.room, ages[child]);
    let taker = seats.findIndex((own, child) => !own && fits(child));
    if (taker < 0) {
      taker = seats.findIndex(
        (own, child) => fits(child) && !moved.has(child) && fill(own, moved.add(child)),
      );
    }
    if (taker >= 0) seats[taker] = option;
    return taker >= 0;
  }

  let waiting = ages.length;
  for (const option of optionsByPrice) {
    for (let left = option.spots; waiting > 0 && left > 0 && fill(option, new Set()); left--) {
      waiting--;
    }
  }
  return waiting === 0 ? seats : null;
}

/**
 * The one availability calculator: what a slot costs for children of these ages, or why it
 * cannot be had. Rooms carry their `segments`.
 *
 * @returns `{refusal}`, or `{seats: [{room, spots, price_cents}], spots, price_cents}` with one
 *   seat per age, in order.
 */
export function quote({ day, slot, rooms, ages }) {
  const refusal = slotRefusal(day, slot);
  if (refusal) return { refusal };
  const hasRoom = (age) => rooms.some((room) => roomTakesAge(room, age));
  if (!ages.every(hasRoom)) return { refusal: 'no_room_for_age' };

  const options = rooms
    .map((room) => ({
      room,
      spots: spotsThroughout(room.segments, slot),
      price_cents: priceCents(room, slot),
    }))
    .sort((a, b) => a.price_cents - b.price_cents || (a.room.id < b.room.id ? -1 : 1));
  const seats = seat(options, ages);
  if (!seats) return { refusal: 'slot_full' };
  return { seats, spots: Math.min(...seats.map((s) => s.spots)), price_cents: totalCents(seats) };
}
