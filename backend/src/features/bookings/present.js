import { addDays } from '#rules/calendar';
import { canCancel, cancelUntil, isLiveStatus, isPresent, statusAt } from '#rules/statuses';
import { toInstant } from '../../platform/http/shapes.js';
import { dayFrame, localMoment } from '../../platform/zones.js';

function refundOf({ refund_cents, refund_due_at }) {
  if (refund_cents === null) return null;
  return { amount_cents: refund_cents, status: refund_due_at === null ? 'succeeded' : 'pending' };
}

function paymentOf({ payment_status, payment_reason, brand, last4 }) {
  return payment_status ? { status: payment_status, reason: payment_reason, brand, last4 } : null;
}

/** A detailed booking row as its parent sees it at an instant. */
export function presentBooking(row, now) {
  const status = statusAt(row, now);
  const deadline = cancelUntil(row);
  const { timezone } = row;
  return {
    id: row.id,
    checkout_id: row.checkout_id,
    child_id: row.child_id,
    child_name: row.child_name,
    center_id: row.center_id,
    room_id: row.room_id,
    room_name: row.room_name,
    date: row.date,
    full_day: row.full_day,
    start_time: row.start_time,
    end_time: row.end_time,
    price_cents: row.price_cents,
    price_hour_cents: row.price_hour_cents,
    price_day_cents: row.price_day_cents,
    currency: row.currency,
    cancel_hours: row.cancel_hours,
    payment_ref: row.payment_ref,
    status,
    cancel_reason: status === 'cancelled' ? (row.cancel_reason ?? 'hold_expired') : null,
    center: {
      id: row.center_id,
      name: row.center_name,
      address: row.center_address,
      city: row.center_city,
      phone: row.center_phone,
      timezone,
    },
    enrolled: Boolean(row.enrolled),
    start: toInstant(row.starts_at),
    end: toInstant(row.ends_at),
    hold_expires_at: row.confirmed_at === null ? toInstant(row.hold_expires_at) : null,
    cancel_until: toInstant(deadline),
    cancel_until_local: localMoment(timezone, deadline),
    can_cancel: canCancel(status, deadline, now),
    qr_token: isLiveStatus(status) || isPresent(row) ? row.qr_token : null,
    qr_from: toInstant(dayFrame(timezone, row.date).startsAt),
    qr_until: toInstant(dayFrame(timezone, addDays(row.date, 1)).startsAt),
    payment: paymentOf(row),
    refund: refundOf(row),
    paid_at: toInstant(row.paid_at),
    checked_in_at: toInstant(row.checked_in_at),
    checked_out_at: toInstant(row.checked_out_at),
    created_at: toInstant(row.created_at),
  };
}
