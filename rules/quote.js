import { roomTakesAge } from './age.js';
import { priceCents, totalCents } from './price.js';
import { slotRefusal } from './slots.js';
import { spotsThroughout } from './spots.js';

/** Gives each child the cheapest room that still leaves a spot for the siblings after them. */
function seat(optionsByChild, seated = []) {
  if (seated.length === optionsByChild.length) return seated;
  for (const option of optionsByChild[seated.length]) {
    const siblingsThere = seated.filter(({ room }) => room === option.room).length;
    const seating = siblingsThere < option.spots && seat(optionsByChild, [...seated, option]);
    if (seating) return seating;
  }
  return null;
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

  const options = rooms
    .map((room) => ({
      room,
      spots: spotsThroughout(room.segments, slot),
      price_cents: priceCents(room, slot),
    }))
    .sort((a, b) => a.price_cents - b.price_cents || (a.room.id < b.room.id ? -1 : 1));
  const optionsByChild = ages.map((age) => options.filter(({ room }) => roomTakesAge(room, age)));
  if (optionsByChild.some((fitting) => fitting.length === 0)) return { refusal: 'no_room_for_age' };

  const seats = seat(optionsByChild);
  if (!seats) return { refusal: 'slot_full' };
  return { seats, spots: Math.min(...seats.map((s) => s.spots)), price_cents: totalCents(seats) };
}
