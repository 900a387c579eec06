import { table } from '../../platform/database/index.js';

/** The bookings that a deletion has to deal with: live, still being paid for, or not collected. */
export const findUnfinished = (db, parent_id) =>
  db.all(
    `SELECT b.*, ch.name AS child_name, c.name AS center_name, p.status AS payment_status
     FROM bookings b
     JOIN centers c ON c.id = b.center_id
     LEFT JOIN children ch ON ch.id = b.child_id
     LEFT JOIN payments p ON p.ref = b.payment_ref
     WHERE b.parent_id = :parent_id AND (b.lapses_at IS NOT NULL OR p.status = 'pending'
       OR (b.checked_in_at IS NOT NULL AND b.checked_out_at IS NULL))
     ORDER BY b.starts_at, b.id`,
    { parent_id },
  );

export async function forgetCards(db, parent_id) {
  await db.run(table('payment_methods').where({ parent_id }).delete());
  await db.run(
    table('payments').where({ parent_id, status: 'pending' }).update({ token_to_save: null }),
  );
}

/** Closed accounts with no money on its way, and any that were closed before `overdue`. */
export const findPurgeable = (db, overdue, limit) =>
  db.all(
    `SELECT p.id FROM profiles p
     WHERE p.deletion_requested_at IS NOT NULL AND p.email IS NOT NULL
       AND (p.deletion_requested_at <= :overdue OR NOT (
         EXISTS (SELECT 1 FROM payments WHERE parent_id = p.id AND status = 'pending')
         OR EXISTS (SELECT 1 FROM bookings WHERE parent_id = p.id AND refund_due_at IS NOT NULL)))
     ORDER BY p.deletion_requested_at LIMIT :limit`,
    { overdue, limit },
  );

// Each table with the column that names the account. What hangs on a child goes with the child.
const PERSONAL_ROWS = {
  notifications: 'profile_id',
  notif_prefs: 'profile_id',
  threads: 'parent_id',
  messages: 'parent_id',
  saved_places: 'parent_id',
  children: 'parent_id',
};

export async function deletePersonalRows(db, profileId) {
  for (const [name, column] of Object.entries(PERSONAL_ROWS)) {
    await db.run(table(name).where(column, profileId).delete());
  }
  await db.run(
    table('bookings')
      .where({ parent_id: profileId })
      .update({ qr_token: null, idempotency_key: null, request_hash: null }),
  );
}
