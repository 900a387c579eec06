import { table } from '../platform/database/index.js';

export const findCenterSummaries = (db) =>
  db.all('SELECT id, licence_no, name, verified FROM centers ORDER BY licence_no');

export const updateCenter = (db, id, changes) =>
  db.run(table('centers').where({ id }).update(changes));

export const setVerified = (db, ids, verified) =>
  db.run('UPDATE centers SET verified = :verified WHERE id = ANY(:ids)', { ids, verified });

export const findRoomsOf = (db, ids) =>
  db.all('SELECT * FROM rooms WHERE center_id = ANY(:ids)', { ids });

/** Inserts rows that have the same keys, or replaces those whose id exists. */
export const upsertRows = (db, tableName, rows) =>
  db.run(table(tableName).insert(rows).onConflict('id').merge());

/** The holds and paid bookings at some centers whose child has yet to arrive. */
export const findAwaitedBookings = (db, ids, now) =>
  db.all(
    `SELECT b.*, ch.birth_date FROM bookings b JOIN children ch ON ch.id = b.child_id
     WHERE b.center_id = ANY(:ids) AND b.lapses_at > :now AND b.checked_in_at IS NULL
     ORDER BY b.starts_at, b.id`,
    { ids, now },
  );

export const findBookingsWithNames = (db, matching) =>
  db.all(
    table('bookings as b')
      .join('centers as c', 'c.id', 'b.center_id')
      .join('profiles as p', 'p.id', 'b.parent_id')
      .select('b.*', 'c.licence_no', 'p.email')
      .where(matching)
      .orderBy(['b.starts_at', 'b.id']),
  );

export const findStaff = (db, matching) =>
  db.all(
    table('profiles as p')
      .join('centers as c', 'c.id', 'p.center_id')
      .select('p.email', 'p.full_name', 'c.licence_no')
      .whereNotNull('p.password_hash')
      .where(matching)
      .orderBy(['c.licence_no', 'p.email']),
  );

/** Accounts that are closed and not yet erased. */
export const findPendingDeletions = (db) =>
  db.all(
    `SELECT p.email, p.role, p.deletion_requested_at,
       (SELECT COUNT(*) FROM payments WHERE parent_id = p.id AND status = 'pending') AS open_payments,
       (SELECT COUNT(*) FROM bookings WHERE parent_id = p.id AND refund_due_at IS NOT NULL) AS open_refunds
     FROM profiles p WHERE p.deletion_requested_at IS NOT NULL AND p.email IS NOT NULL
     ORDER BY p.deletion_requested_at`,
  );
