import { announceBooking } from '../bookings/transitions.js';
import { findRefundsDue, rescheduleRefund } from './queries.js';

const RETRY_MS = 5000;
const REFUNDS_PER_RUN = 50;

/** Asks the gateway for a refund that is owed. It refunds a line once, however often it is asked. */
export async function sendRefund(ctx, booking) {
  const { db, clock, gateway, log } = ctx;
  try {
    await gateway.refund({
      ref: booking.payment_ref,
      booking_id: booking.id,
      amount_cents: booking.refund_cents,
    });
  } catch (err) {
    log.warn({ err, booking_id: booking.id }, 'refund failed and will be retried');
    await rescheduleRefund(db, booking.id, clock.now() + RETRY_MS);
    return;
  }
  if (await rescheduleRefund(db, booking.id, null)) await announceBooking(ctx, booking);
}

/** Sends one batch, and resolves to its size. */
export async function sendDueRefunds(ctx) {
  const due = await findRefundsDue(ctx.db, ctx.clock.now(), REFUNDS_PER_RUN);
  await Promise.all(due.map((booking) => sendRefund(ctx, booking)));
  return due.length;
}
