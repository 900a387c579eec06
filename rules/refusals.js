import { LIMITS } from './limits.js';
import { MINIMUM_MINUTES } from './slots.js';

/** The words for each refusal that both the app and the server can reach. */
export const REFUSALS = {
  slot_full: 'Full for part or all of that time.',
  no_room_for_age: 'No room for this age here.',
  center_closed: 'The center is closed that day.',
  outside_hours: 'That is outside the center’s opening hours.',
  too_short: `The shortest booking is ${MINIMUM_MINUTES / 60} hours.`,
  in_the_past: 'That time has already passed at the center.',
  too_far_ahead: `Bookings open ${LIMITS.daysAhead} days ahead.`,
  child_already_booked: 'Your child already has a booking at that time.',
  too_many_holds: `You can hold ${LIMITS.liveHolds} spots at once. Pay for or release one first.`,
  enrollment_required: 'Finish this center’s enrollment form before you pay.',
  hold_expired: 'The hold on this spot has ended, and you were not charged.',
  cancel_window_closed: 'The time to cancel this booking has passed.',
};
