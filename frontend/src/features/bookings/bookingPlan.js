// What Book can offer, worked out on the phone by the same rules that the server runs.
import { ageInMonths, roomTakesAge } from '#rules/age';
import { quote } from '#rules/quote';
import { slotOn, slotOverlaps } from '#rules/slots';
import { slotCovers } from '#rules/spots';
import { isLiveStatus } from '#rules/statuses';
import { hoursOf } from '../centers/choice';
import { isBeingPaid, isHeld, statusNow } from './bookingState';

/** The parent's own holds are released if they choose anew, so those spots are theirs to pick. */
const withHoldsFreed = (room, holds) => ({
  ...room,
  segments: room.segments.map(({ start_time, spots }) => ({
    start_time,
    spots:
      spots +
      holds.filter((hold) => hold.room_id === room.id && slotCovers(hold, start_time)).length,
  })),
});

/** The holds that a new choice for these children may take the place of. */
export const replaceableHolds = ({ upcoming, childIds, leftCheckoutId, now }) =>
  upcoming.filter(
    (booking) =>
      isHeld(booking, now) &&
      !isBeingPaid(booking) &&
      (childIds.includes(booking.child_id) || booking.checkout_id === leftCheckoutId),
  );

/**
 * @param family the chosen children
 * @param holds from `replaceableHolds`
 */
export function planDay({
  availability: { day, rooms: listedRooms },
  family,
  upcoming,
  holds,
  now,
}) {
  const ages = family.map((child) => ageInMonths(child.birth_date, day.date));
  const holdsToday = holds.filter((hold) => hold.date === day.date);
  const rooms = listedRooms.map((room) => withHoldsFreed(room, holdsToday));
  const taken = upcoming.filter(
    (booking) =>
      isLiveStatus(statusNow(booking, now)) &&
      !holds.includes(booking) &&
      family.some(({ id }) => id === booking.child_id),
  );
  const overlaps = (slot) => (booking) =>
    slotOverlaps(day, slot, Date.parse(booking.start), Date.parse(booking.end));
  const roomsFor = (age) => rooms.filter((room) => roomTakesAge(room, age));
  const spotsIn = (room, time) =>
    room.segments.find((segment) => segment.start_time === time)?.spots ?? 0;

  return {
    day,
    /** Why no time at all can be booked that day, or null. */
    refusal:
      day.refusal ?? (ages.some((age) => roomsFor(age).length === 0) ? 'no_room_for_age' : null),
    slotOf: (choice) => slotOn(day, hoursOf(choice)),
    isTaken: (slot) => taken.some(overlaps(slot)),
    /** The spots in one half hour for whichever child has the fewest. */
    spotsAt: (time) =>
      Math.min(
        ...ages.map((age) => Math.max(0, ...roomsFor(age).map((room) => spotsIn(room, time)))),
      ),

    check(slot) {
      const quoted = quote({ day, slot, rooms, ages });
      const isOtherwiseFine = !quoted.refusal || quoted.refusal === 'slot_full';
      return isOtherwiseFine && taken.some(overlaps(slot))
        ? { refusal: 'child_already_booked' }
        : quoted;
    },
  };
}
