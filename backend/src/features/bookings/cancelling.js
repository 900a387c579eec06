import { canCancel, cancelUntil } from '#rules/statuses';
import { refused } from '../../platform/errors.js';
import { sendRefund } from '../payments/refunds.js';
import { moveBooking, withLockedBooking } from './transitions.js';

/**
 * Cancels a booking under its center's lock. What was paid becomes a refund owed in the same
 * commit, unless it is forfeited, and a job sends it if the caller does not.
 *
 * @param reason parent, operator, center_closed, center_unverified, account_deleted or hold_expired
 */
export function cancelBooking(tx, booking, reason, { forfeit = false } = {}) {
  const owesRefund = booking.paid_at !== null && booking.refund_cents === null && !forfeit;
  return moveBooking(tx, booking, 'cancelled', {
    cancel_reason: reason,
    paid_at: booking.paid_at,
    ...(owesRefund && { refund_cents: booking.price_cents, refund_due_at: tx.clock.now() }),
  });
}

export async function cancelByParent(ctx, known) {
  const cancelled = await withLockedBooking(ctx, known, (tx, booking, now) => {
    if (booking.status === 'cancelled') {
      // A late approval may revive a lapsed hold, but not one that the parent has given up.
      const mayRevive =
        booking.cancel_reason === 'hold_expired' && booking.payment_status === 'pending';
      return mayRevive ? cancelBooking(tx, booking, 'parent') : booking;
    }
    if (!canCancel(booking.status, cancelUntil(booking), now))
      throw refused('cancel_window_closed');
    return cancelBooking(tx, booking, 'parent');
  });
  if (cancelled.refund_due_at !== null) await sendRefund(ctx, cancelled);
}
