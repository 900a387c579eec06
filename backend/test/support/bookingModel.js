// A naive account of what booking must do, which shares no code with the rules that it checks.
import assert from 'node:assert/strict';

const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const CLOCKS_GO_FORWARD = '2027-03-14';

export const timeOf = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

function instantAt(center, date, minutes) {
  const hoursBehind = center.hoursBehind - (date >= CLOCKS_GO_FORWARD ? 1 : 0);
  return Date.parse(date) + hoursBehind * HOUR + minutes * MINUTE;
}

/** Adds the instants to a wish for care, `{center, date, from, to}` in minutes from midnight. */
export const placed = (wish) => ({
  ...wish,
  start: instantAt(wish.center, wish.date, wish.from),
  end: instantAt(wish.center, wish.date, wish.to),
});

export function priceIn(room, { from, to, full_day }) {
  const byTheHour = Math.ceil((((to - from) / 30) * room.price_hour_cents) / 2);
  return full_day ? room.price_day_cents : Math.min(byTheHour, room.price_day_cents);
}

export const isHeld = (booking, now) =>
  booking.stored === 'pending_payment' && now < booking.heldAt + 10 * MINUTE;

export const isLive = (booking, now) =>
  isHeld(booking, now) || (booking.stored === 'confirmed' && now < booking.start + 2 * HOUR);

const overlap = (a, b) => a.start < b.end && b.start < a.end;

function mostHeads(live, room, { start, end }) {
  let most = 0;
  for (let at = start; at < end; at += 30 * MINUTE) {
    const there = live.filter((b) => b.room === room && b.start <= at && at < b.end);
    most = Math.max(most, there.length);
  }
  return most;
}

/** What a request to hold spots must answer: `{refusal}`, or the `{total}` that they cost. */
export function expectedHold(live, wish, now) {
  const { center, parent, children } = wish;
  if (wish.start < now) return { refusal: 'in_the_past' };
  if (live.some((booking) => children.includes(booking.child) && overlap(booking, wish))) {
    return { refusal: 'child_already_booked' };
  }
  // Every room takes every child here, so the cheapest spots are the answer.
  const spots = center.rooms
    .flatMap((room) => {
      const free = Math.max(room.capacity - mostHeads(live, room, wish), 0);
      return Array(free).fill(priceIn(room, wish));
    })
    .sort((a, b) => a - b)
    .slice(0, children.length);
  if (spots.length < children.length) return { refusal: 'slot_full' };
  const holds = live.filter((booking) => booking.parent === parent && isHeld(booking, now));
  if (holds.length + children.length > 6) return { refusal: 'too_many_holds' };
  return { total: spots.reduce((sum, price) => sum + price) };
}

/** Lowering a capacity may leave a room over it. A booking that is new, or revived, may not. */
export function assertNoOverbooking(live, liveBefore) {
  for (const booking of live.filter((b) => !liveBefore.includes(b))) {
    const heads = mostHeads(live, booking.room, booking);
    assert.ok(heads <= booking.room.capacity, `overbooked: ${heads} in ${booking.room.capacity}`);
  }
}

export function assertNoChildInTwoPlaces(live) {
  for (const booking of live) {
    const twin = live.find(
      (b) => b !== booking && b.child === booking.child && overlap(b, booking),
    );
    assert.ok(!twin, 'a child is in two places');
  }
}
