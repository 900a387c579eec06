import { table } from '../../platform/database/index.js';

export const findRooms = (db, center_id) =>
  db.all('SELECT * FROM rooms WHERE center_id = :center_id ORDER BY min_months, name', {
    center_id,
  });

export const updateRoom = (db, id, changes) => db.run(table('rooms').where({ id }).update(changes));

/** A room's live bookings by date, without the unpaid holds that staff never see. */
export const findPaidStays = (db, { id: room_id, center_id }, now) =>
  db.all(
    `SELECT date, start_time, end_time FROM bookings
     WHERE center_id = :center_id AND room_id = :room_id AND lapses_at > :now
       AND confirmed_at IS NOT NULL ORDER BY date`,
    { center_id, room_id, now },
  );

export const findSignedEnrollment = (db, id, center_id) =>
  db.get(
    `SELECT e.*, ch.name AS child_name, p.full_name AS parent_name FROM enrollments e
     JOIN children ch ON ch.id = e.child_id JOIN profiles p ON p.id = ch.parent_id
     WHERE e.id = :id AND e.center_id = :center_id AND e.status <> 'draft'`,
    { id, center_id },
  );

export const markAccepted = (db, id) =>
  db.run("UPDATE enrollments SET status = 'accepted' WHERE id = :id", { id });
