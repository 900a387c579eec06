// Every change of a booking's status goes through here, under its center's lock.
import { lapsesAt, statusAt } from '#rules/statuses';
import { inTransaction } from '../../platform/context.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { announceSpots } from '../centers/spotEvents.js';
import { noticeBookingMove } from '../notifications/bookingNotices.js';
import { findBooking, findLapsed, updateBooking } from './queries.js';

const LAPSES_PER_RUN = 500;

/** Sends `booking:status` to the parent, and to staff unless it is an unpaid hold. */
export function announceBooking({ db, realtime }, booking) {
  const rooms = [audiences.profile(booking.parent_id)];
  if (booking.confirmed_at !== null) rooms.push(audiences.staff(booking.center_id));
  const payload = { id: booking.id, booking_id: booking.id, status: booking.status };
  return db.afterCommit(() => realtime.emit(rooms, 'booking:status', payload));
}

/** Stores a status, with any other changed columns, and gives the booking as it now stands. */
export async function moveBooking(tx, booking, status, changes = {}) {
  const moved = { ...booking, ...changes, status };
  moved.lapses_at = lapsesAt(moved);
  await Promise.all([
    updateBooking(tx.db, booking.id, { ...changes, status, lapses_at: moved.lapses_at }),
    noticeBookingMove(tx, booking, moved),
  ]);
  announceBooking(tx, moved);
  announceSpots(tx, booking.center_id);
  return moved;
}

/** Stores the status that time alone has given a booking, if there is one. */
export async function applyLapse(tx, booking, now) {
  const status = statusAt(booking, now);
  if (status === booking.status) return booking;
  return moveBooking(
    tx,
    booking,
    status,
    status === 'cancelled' ? { cancel_reason: 'hold_expired' } : {},
  );
}

/**
 * Runs `work(tx, booking, now)` with the center locked and the booking read afresh, its status up
 * to date. The clock is read after the wait for the lock, since a deadline can pass during it.
 */
export const withLockedBooking = (ctx, { id, center_id }, work) =>
  inTransaction(ctx, async (tx) => {
    const [, booking] = await Promise.all([
      tx.db.lock('centers', [center_id]),
      findBooking(tx.db, id),
    ]);
    const now = tx.clock.now();
    return work(tx, await applyLapse(tx, booking, now), now);
  });

/** Requests never wait for this job: it only stores and announces what is already true. */
export async function storeLapses(ctx) {
  for (const booking of await findLapsed(ctx.db, ctx.clock.now(), LAPSES_PER_RUN)) {
    await withLockedBooking(ctx, booking, () => {});
  }
}
