import { insertSql, table } from '../../platform/database/index.js';
import { enrolledSql } from '../enrollment/queries.js';

// A booking with what is shown beside it.
const DETAILED = `
  SELECT b.*, ch.name AS child_name, r.name AS room_name, c.name AS center_name,
    c.address AS center_address, c.city AS center_city, c.phone AS center_phone, c.timezone,
    p.status AS payment_status, p.reason AS payment_reason, p.brand, p.last4,
    ${enrolledSql('b.child_id', 'b.center_id')} AS enrolled
  FROM bookings b
  JOIN rooms r ON r.id = b.room_id
  JOIN centers c ON c.id = b.center_id
  LEFT JOIN children ch ON ch.id = b.child_id
  LEFT JOIN payments p ON p.ref = b.payment_ref`;

export const findBooking = (db, id) => db.get(`${DETAILED} WHERE b.id = :id`, { id });

export const findCheckout = (db, checkout_id) =>
  db.all(`${DETAILED} WHERE b.checkout_id = :checkout_id ORDER BY ch.created_at, ch.id`, {
    checkout_id,
  });

export const findByIdempotencyKey = (db, parent_id, key) =>
  db.get(
    `SELECT checkout_id, request_hash FROM bookings
     WHERE parent_id = :parent_id AND idempotency_key = :key`,
    { parent_id, key },
  );

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const LATEST_FIRST = {
  after: '(b.starts_at, b.id) < (:starts_at, :id)',
  order: 'b.starts_at DESC, b.id DESC',
  start: [Number.MAX_SAFE_INTEGER, FIRST_ID],
};

// Still to come, being paid for, or with the child still there.
const IS_OPEN = `(COALESCE(b.lapses_at, 0) > :now OR COALESCE(p.status, '') = 'pending'
  OR (b.checked_in_at IS NOT NULL AND b.checked_out_at IS NULL))`;

const LISTS = {
  all: { ...LATEST_FIRST, filter: 'TRUE' },
  past: { ...LATEST_FIRST, filter: `b.paid_at IS NOT NULL AND NOT ${IS_OPEN}` },
  upcoming: {
    filter: IS_OPEN,
    after: '(b.starts_at, b.id) > (:starts_at, :id)',
    order: 'b.starts_at, b.id',
    start: [0, FIRST_ID],
  },
};

export function findParentBookings(db, parent_id, { when, cursor, limit, now }) {
  const { filter, after, order, start } = LISTS[when];
  const [starts_at, id] = cursor ?? start;
  return db.all(
    `${DETAILED} WHERE b.parent_id = :parent_id AND ${filter} AND ${after} ORDER BY ${order} LIMIT :limit`,
    { parent_id, starts_at, id, limit, now },
  );
}

/** Every booking of a parent that takes a spot. */
export const findLiveStays = (db, parent_id, now) =>
  db.all(
    `SELECT id, child_id, status, starts_at, ends_at FROM bookings
     WHERE parent_id = :parent_id AND lapses_at > :now`,
    { parent_id, now },
  );

/** A parent's children, and whether each may be paid for at a center. */
export const findBookableChildren = (db, parent_id, center_id) =>
  db.all(
    `SELECT ch.id, ch.name, ch.birth_date, ${enrolledSql('ch.id', ':center_id')} AS enrolled
     FROM children ch WHERE ch.parent_id = :parent_id`,
    { parent_id, center_id },
  );

const INSERT_HOLD = insertSql('bookings', [
  ...['id', 'checkout_id', 'parent_id', 'child_id', 'center_id', 'room_id'],
  ...['date', 'start_time', 'end_time', 'starts_at', 'ends_at', 'full_day'],
  ...['price_cents', 'price_hour_cents', 'price_day_cents', 'currency', 'cancel_hours'],
  ...['status', 'lapses_at', 'hold_expires_at', 'idempotency_key', 'request_hash', 'created_at'],
]);

export const insertHold = (db, booking) => db.runLast(INSERT_HOLD, booking);

export const updateBooking = (db, id, changes) =>
  db.run(table('bookings').where({ id }).update(changes));

export const findLapsed = (db, now, limit) =>
  db.all(
    'SELECT id, center_id FROM bookings WHERE lapses_at <= :now ORDER BY lapses_at LIMIT :limit',
    { now, limit },
  );
