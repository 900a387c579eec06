// A thread is `{parent_id, center_id}`. A side is a role: the parent, or all of a center's staff.
import { insertSql } from '../../platform/database/index.js';

const LAST_SEQ = Number.MAX_SAFE_INTEGER;

const IN_THREAD = 'm.parent_id = :parent_id AND m.center_id = :center_id';
const UNREAD = {
  parent: 'm.read_at IS NULL AND NOT m.from_parent',
  staff: 'm.read_at IS NULL AND m.from_parent',
};
// A parent sees no center that is hidden, and staff no family that has left.
const VISIBLE = { parent: 'c.verified', staff: 'p.deletion_requested_at IS NULL' };
const OWNER = { parent: 'parent_id', staff: 'center_id' };

const ownerOf = ({ role, id, center_id }) => (role === 'parent' ? id : center_id);

const WITH_SENDER = `
  SELECT m.*, s.full_name AS sender_name FROM messages m JOIN profiles s ON s.id = m.sender_id`;

export const findParties = (db, thread) =>
  db.get(
    `SELECT c.verified, p.role = 'parent' AND p.deletion_requested_at IS NULL AND (
         EXISTS (SELECT 1 FROM threads t WHERE t.parent_id = p.id AND t.center_id = c.id)
         OR EXISTS (SELECT 1 FROM bookings b
                    WHERE b.parent_id = p.id AND b.center_id = c.id AND b.confirmed_at IS NOT NULL)
       ) AS is_known
     FROM centers c, profiles p WHERE c.id = :center_id AND p.id = :parent_id`,
    thread,
  );

const INSERT_MESSAGE = `${insertSql('messages', [
  ...['id', 'center_id', 'parent_id', 'sender_id', 'from_parent'],
  ...['body', 'idempotency_key', 'created_at'],
])} RETURNING seq`;

/** Adds a message at the end of its thread, and gives it with its sender's name. */
export async function appendMessage(db, message) {
  const { seq } = await db.get(INSERT_MESSAGE, message);
  await db.run(
    `INSERT INTO threads (parent_id, center_id, last_seq) VALUES (:parent_id, :center_id, :seq)
     ON CONFLICT (parent_id, center_id) DO UPDATE SET last_seq = excluded.last_seq`,
    { ...message, seq },
  );
  return db.get(`${WITH_SENDER} WHERE m.seq = :seq`, { seq });
}

export const findByRequest = (db, sender_id, key) =>
  db.get(`${WITH_SENDER} WHERE m.sender_id = :sender_id AND m.idempotency_key = :key`, {
    sender_id,
    key,
  });

export const findMessages = (db, thread, { before = LAST_SEQ, limit }) =>
  db.all(`${WITH_SENDER} WHERE ${IN_THREAD} AND m.seq < :before ORDER BY m.seq DESC LIMIT :limit`, {
    ...thread,
    before,
    limit,
  });

export const findThreads = (db, caller, { before = LAST_SEQ, limit }) =>
  db.all(
    `SELECT t.*, c.name AS center_name, p.full_name AS parent_name,
       latest.body, latest.from_parent, latest.created_at,
       (SELECT COUNT(*) FROM messages m
        WHERE m.parent_id = t.parent_id AND m.center_id = t.center_id AND ${UNREAD[caller.role]}) AS unread
     FROM threads t
     JOIN centers c ON c.id = t.center_id
     JOIN profiles p ON p.id = t.parent_id
     JOIN messages latest ON latest.seq = t.last_seq
     WHERE t.${OWNER[caller.role]} = :owner AND t.last_seq < :before AND ${VISIBLE[caller.role]}
     ORDER BY t.last_seq DESC LIMIT :limit`,
    { owner: ownerOf(caller), before, limit },
  );

export const countUnread = (db, caller) =>
  db.get(
    `SELECT COUNT(*) AS unread FROM messages m
     JOIN centers c ON c.id = m.center_id JOIN profiles p ON p.id = m.parent_id
     WHERE m.${OWNER[caller.role]} = :owner AND ${UNREAD[caller.role]} AND ${VISIBLE[caller.role]}`,
    { owner: ownerOf(caller) },
  );

export const findMessage = (db, id) => db.get('SELECT * FROM messages WHERE id = :id', { id });

/** Marks what the other side wrote, up to a message. Gives the `seq` of each that was unread. */
export async function markRead(db, role, lastShown, now) {
  const rows = await db.all(
    `UPDATE messages AS m SET read_at = :now
     WHERE ${IN_THREAD} AND m.seq <= :seq AND ${UNREAD[role]} RETURNING seq`,
    { ...lastShown, now },
  );
  return rows.map(({ seq }) => seq);
}

export const findStaff = (db, center_id) =>
  db.all('SELECT id FROM profiles WHERE center_id = :center_id AND deletion_requested_at IS NULL', {
    center_id,
  });
