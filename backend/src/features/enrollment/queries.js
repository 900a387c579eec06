import { table } from '../../platform/database/index.js';

/** SQL for whether a child may be paid for at a center: enrolled there, with someone to call. */
export const enrolledSql = (childId, centerId) => `
  CASE WHEN EXISTS (
    SELECT 1 FROM enrollments e JOIN emergency_contacts ec ON ec.child_id = e.child_id
    WHERE e.child_id = ${childId} AND e.center_id = ${centerId} AND e.status <> 'draft'
  ) THEN 1 ELSE 0 END`;

export const findEnrollment = (db, child_id, center_id) =>
  db.get(table('enrollments').where({ child_id, center_id }));

export function upsertEnrollment(db, enrollment) {
  const { id, pickup_persons, consents, ...fields } = enrollment;
  const changes = {
    ...fields,
    pickup_persons: JSON.stringify(pickup_persons),
    consents: JSON.stringify(consents),
  };
  return db.get(
    table('enrollments')
      .insert({ id, ...changes })
      .onConflict(['child_id', 'center_id'])
      .merge(changes)
      .returning('*'),
  );
}

export const findPaidStay = (db, child_id, center_id, now) =>
  db.get(
    `SELECT b.id FROM bookings b LEFT JOIN payments p ON p.ref = b.payment_ref
     WHERE b.child_id = :child_id AND b.center_id = :center_id
       AND (p.status = 'pending' OR (b.confirmed_at IS NOT NULL AND b.lapses_at > :now)
         OR (b.checked_in_at IS NOT NULL AND b.checked_out_at IS NULL))`,
    { child_id, center_id, now },
  );

export const findLatestEnrollment = (db, parent_id, child_id) =>
  db.get(
    `SELECT e.pickup_persons FROM enrollments e JOIN children c ON c.id = e.child_id
     WHERE c.parent_id = :parent_id AND e.status <> 'draft'
     ORDER BY e.child_id = :child_id DESC, e.updated_at DESC LIMIT 1`,
    { parent_id, child_id },
  );
