import { HOUR_MS, MINUTE_MS } from './calendar.js';

export const HOLD_MS = 10 * MINUTE_MS;
export const NO_SHOW_MS = 2 * HOUR_MS;

// The statuses that take a spot, and what each becomes when nobody acts in time.
const LAPSES = {
  pending_payment: { into: 'cancelled', at: (booking) => booking.hold_expires_at },
  confirmed: { into: 'no_show', at: (booking) => booking.starts_at + NO_SHOW_MS },
  checked_in: { into: 'completed', at: (booking) => booking.closes_at },
};

export const STATUSES = [...Object.keys(LAPSES), ...Object.values(LAPSES).map(({ into }) => into)];

export const isLiveStatus = (status) => status in LAPSES;

/** The instant at which a booking's status runs out, or null for a final status. */
export const lapsesAt = (booking) => LAPSES[booking.status]?.at(booking) ?? null;

/** The status at an instant, whether or not a job has stored it yet. */
export function statusAt(booking, now) {
  const lapse = LAPSES[booking.status];
  return lapse && now >= lapse.at(booking) ? lapse.into : booking.status;
}

export const cancelUntil = (booking) => booking.starts_at - booking.cancel_hours * HOUR_MS;

/** A hold can always be released. A paid booking can be cancelled up to its deadline, inclusive. */
export const canCancel = (status, deadline, now) =>
  status === 'pending_payment' || (status === 'confirmed' && now <= deadline);

/** A child is present from check-in until a recorded check-out, whatever the status or date. */
export const isPresent = (booking) => Boolean(booking.checked_in_at) && !booking.checked_out_at;
