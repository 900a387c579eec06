import { insertSql } from '../../platform/database/index.js';

const UPDATES = `
  SELECT u.*, s.full_name AS staff_name FROM care_updates u JOIN profiles s ON s.id = u.staff_id
  WHERE u.booking_id = :booking_id`;

const AFTER_THE_LAST = 2 ** 31 - 1;

/** The updates before a position, newest first. */
export const findUpdates = (db, booking_id, { before = AFTER_THE_LAST, limit }) =>
  db.all(`${UPDATES} AND u.position < :before ORDER BY u.position DESC LIMIT :limit`, {
    booking_id,
    before: Math.min(before, AFTER_THE_LAST),
    limit,
  });

export const findByIdempotencyKey = (db, booking_id, key) =>
  db.get(`${UPDATES} AND u.idempotency_key = :key`, { booking_id, key });

const INSERT_UPDATE = insertSql('care_updates', [
  ...['id', 'booking_id', 'position', 'child_id', 'staff_id'],
  ...['type', 'text', 'media_key', 'idempotency_key', 'created_at'],
]);

export const insertUpdate = (db, update) => db.run(INSERT_UPDATE, update);
