// What may have changed between a hold and its payment. `facts` come from `readBookingFacts`.
import { ageInMonths, roomTakesAge } from '#rules/age';
import { isClosedOn } from '#rules/slots';
import { bookedElsewhere } from '../bookings/holds.js';
import { centerDay } from '../centers/day.js';
import { agesOn, quoteAt } from '../centers/offers.js';

const childOf = ({ children }, booking) => children.find(({ id }) => id === booking.child_id);
const roomOf = ({ center }, booking) => center.rooms.find(({ id }) => id === booking.room_id);

/** Why a verified center can no longer give the care that a hold names, spots aside, or null. */
export function careRefusal(facts, hold, now) {
  const { open_time, close_time } = centerDay(facts.center, hold.date, now);
  const child = childOf(facts, hold);
  if (isClosedOn(facts.center, hold.date)) return 'center_closed';
  if (hold.start_time < open_time || hold.end_time > close_time) return 'outside_hours';
  if (!child?.enrolled) return 'enrollment_required';
  const fits = roomTakesAge(roomOf(facts, hold), ageInMonths(child.birth_date, hold.date));
  return fits ? null : 'no_room_for_age';
}

/** Whether lapsed holds of one checkout could all be booked anew now, each in its own room. */
export function couldBookAnew(facts, lapsed, now) {
  return lapsed.every((booking, index) => {
    if (careRefusal(facts, booking, now)) return false;
    const child = childOf(facts, booking);
    const room = roomOf(facts, booking);
    // The hours that were paid for, also if a full day now runs to another closing time.
    const hours = { ...booking, full_day: false };
    const center = { ...facts.center, rooms: [room] };
    const quoted = quoteAt(center, hours, agesOn([child], booking.date), now);
    const siblingsThere = lapsed.slice(0, index).filter((s) => s.room_id === room.id).length;
    return (
      !quoted.refusal &&
      quoted.spots > siblingsThere &&
      !bookedElsewhere([child], facts.liveStays, quoted)
    );
  });
}
