// What time alone has made of a booking since the server sent it.
import { canCancel, statusAt } from '#rules/statuses';

export const statusNow = ({ status, hold_expires_at, start }, now) =>
  statusAt(
    { status, hold_expires_at: Date.parse(hold_expires_at), starts_at: Date.parse(start) },
    now,
  );

export const isHeld = (booking, now) => statusNow(booking, now) === 'pending_payment';

export const isBeingPaid = (booking) => booking.payment?.status === 'pending';

export const holdTimeLeft = (booking, now) => Date.parse(booking.hold_expires_at) - now;

export const canCancelNow = (booking, now) =>
  canCancel(statusNow(booking, now), Date.parse(booking.cancel_until), now);

export const isRefundable = (booking, now) =>
  canCancel('confirmed', Date.parse(booking.cancel_until), now);

export const isCareDay = ({ qr_from, qr_until }, now) =>
  Date.parse(qr_from) <= now && now < Date.parse(qr_until);
