import { insertSql } from '../../platform/database/index.js';

/** SQL that puts beside some bookings, as `b`, what a front desk shows with them. */
const withDetails = (bookings) => `
  SELECT b.*, ch.name AS child_name, ch.allergies, p.full_name AS parent_name, r.name AS room_name,
    c.timezone, c.close_time, c.verified, e.id AS enrollment_id, e.status AS enrollment_status,
    e.pickup_persons, e.consents
  FROM ${bookings} b
  JOIN profiles p ON p.id = b.parent_id
  JOIN rooms r ON r.id = b.room_id
  JOIN centers c ON c.id = b.center_id
  LEFT JOIN children ch ON ch.id = b.child_id
  LEFT JOIN enrollments e
    ON e.child_id = b.child_id AND e.center_id = b.center_id AND e.status <> 'draft'`;

const STAYS = withDetails('bookings');

export const findStay = (db, id) => db.get(`${STAYS} WHERE b.id = :id`, { id });

export const findStayByToken = (db, qr_token) =>
  db.get(`${STAYS} WHERE b.qr_token = :qr_token`, { qr_token });

const PRESENT = 'checked_in_at IS NOT NULL AND checked_out_at IS NULL';

// The paid bookings of :date, and every child from another date who was never checked out.
const onToday = (columns) => `
  SELECT ${columns} FROM bookings WHERE center_id = :center_id AND date = :date
    AND confirmed_at IS NOT NULL AND child_id IS NOT NULL
  UNION ALL
  SELECT ${columns} FROM bookings WHERE center_id = :center_id AND ${PRESENT} AND date <> :date`;

const BY_ROOM = 'r.min_months, r.name, b.starts_at, b.id';

// The page is cut from narrow rows, so that only its own bookings are joined to their details.
const TODAY = `${STAYS} WHERE b.id IN (
    SELECT b.id FROM (${onToday('id, room_id, starts_at')}) b JOIN rooms r ON r.id = b.room_id
    ORDER BY ${BY_ROOM} LIMIT :limit OFFSET :offset
  ) ORDER BY ${BY_ROOM}`;

export const findToday = (db, center_id, date, window) =>
  db.all(TODAY, { center_id, date, ...window });

/** A center's rooms from youngest, each with the number of children in it. */
export const findRoomCounts = (db, center_id) =>
  db.all(
    `SELECT r.id, r.name, r.age_group, r.capacity, COALESCE(here.present, 0) AS present FROM rooms r
     LEFT JOIN (SELECT room_id, COUNT(*) AS present FROM bookings
                WHERE center_id = :center_id AND ${PRESENT} GROUP BY room_id) here
       ON here.room_id = r.id
     WHERE r.center_id = :center_id ORDER BY r.min_months, r.name`,
    { center_id },
  );

/** A center, verified or not. */
export const findOwnCenter = (db, id) =>
  db.get('SELECT id, name, timezone, verified FROM centers WHERE id = :id', { id });

/** A child's paid bookings at a center that have not ended. */
export const findOpenStaysAt = (db, child_id, center_id, now) =>
  db.all(
    `${STAYS} WHERE b.child_id = :child_id AND b.center_id = :center_id
       AND b.confirmed_at IS NOT NULL AND (b.lapses_at > :now OR (${PRESENT}))`,
    { child_id, center_id, now },
  );

const INSERT_HANDOVER = insertSql('handovers', [
  ...['booking_id', 'kind', 'child_id', 'staff_id', 'person_name'],
  ...['scanned', 'override_reason', 'id_checked', 'created_at'],
]);

export const insertHandover = (db, handover) => db.run(INSERT_HANDOVER, handover);

/** The check-in, then the check-out. */
export const findHandovers = (db, booking_id) =>
  db.all(
    `SELECT h.*, s.full_name AS staff_name FROM handovers h JOIN profiles s ON s.id = h.staff_id
     WHERE h.booking_id = :booking_id ORDER BY h.kind`,
    { booking_id },
  );
