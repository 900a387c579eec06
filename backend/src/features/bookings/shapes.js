import { STATUSES } from '#rules/statuses';
import {
  date,
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  record,
  text,
} from '../../platform/http/shapes.js';
import { choiceFields } from '../centers/shapes.js';

/** What both the parent and the center's staff may see of a booking. */
export const stayFields = {
  id,
  child_id: orNull(id),
  child_name: orNull(text),
  center_id: id,
  room_id: id,
  room_name: text,
  ...choiceFields,
  start: instant,
  end: instant,
  status: oneOf(STATUSES),
  checked_in_at: orNull(instant),
  checked_out_at: orNull(instant),
};

export const bookingShape = record({
  ...stayFields,
  checkout_id: id,
  center: record({ id, name: text, address: text, city: text, phone: text, timezone: text }),
  enrolled: { ...flag, description: 'Whether the child has the enrollment that paying needs' },
  price_cents: integer,
  price_hour_cents: integer,
  price_day_cents: integer,
  currency: text,
  hold_expires_at: orNull(instant),
  cancel_hours: integer,
  cancel_until: instant,
  cancel_until_local: record({ date, time: text }),
  can_cancel: flag,
  cancel_reason: orNull(text),
  qr_token: orNull(text),
  qr_from: instant,
  qr_until: instant,
  payment_ref: orNull(text),
  payment: orNull(
    record({
      status: oneOf(['pending', 'approved', 'declined']),
      reason: orNull(text),
      brand: text,
      last4: text,
    }),
  ),
  paid_at: orNull(instant),
  refund: orNull(record({ amount_cents: integer, status: oneOf(['pending', 'succeeded']) })),
  created_at: instant,
});

export const checkoutShape = record({ id, bookings: listOf(bookingShape) });

const options = listOf(
  record({
    center_id: id,
    center_name: text,
    distance_m: integer,
    ...choiceFields,
    spots: integer,
    price_cents: integer,
    currency: text,
  }),
);

export const alternativesShape = record({ same_day: options, next_days: options, nearby: options });

export const expectedPrice = orNull({ ...integer, minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
