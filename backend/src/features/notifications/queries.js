import { NOTICE_KINDS, PREFERENCES, REMINDERS } from '#rules/notices';
import { table } from '../../platform/database/index.js';

const wantedSql = (kind) =>
  PREFERENCES.includes(kind)
    ? `COALESCE((SELECT ${kind} FROM notif_prefs WHERE profile_id = :profile_id), TRUE)`
    : 'TRUE';

const INSERTS = Object.fromEntries(
  NOTICE_KINDS.map((kind) => [
    kind,
    `INSERT INTO notifications (profile_id, kind, booking_id, message_seq, due_at, sent, wanted)
     VALUES (:profile_id, :kind, :booking_id, :message_seq, :due_at, :sent, ${wantedSql(kind)})
     RETURNING id, profile_id, kind, booking_id, wanted`,
  ]),
);

export const insertNotice = (db, notice) => db.get(INSERTS[notice.kind], notice);

export const deleteReminders = (db, { parent_id, id }, dueFrom) =>
  db.run(
    `DELETE FROM notifications
     WHERE profile_id = :parent_id AND due_at >= :dueFrom AND booking_id = :id AND kind = ANY(:kinds)`,
    { parent_id, id, dueFrom, kinds: REMINDERS },
  );

const UNSENT = 'SELECT id FROM notifications WHERE NOT sent AND due_at <= :now ORDER BY due_at';

export const findUnsentIds = async (db, now, limit) =>
  (await db.all(`${UNSENT} LIMIT :limit`, { now, limit })).map(({ id }) => id);

/** Updating is the claim, so of several servers only one sends each. */
export const claimUnsent = (db, id) =>
  db.get('UPDATE notifications SET sent = TRUE WHERE id = :id AND NOT sent RETURNING *', { id });

// Names are joined when read, so a notice keeps nothing of a child who has been deleted.
const DESCRIBED = `
  SELECT n.id, n.kind, n.booking_id, n.due_at, n.seen, c.id AS center_id, c.name AS center_name,
    ch.name AS child_name, b.date, b.start_time, b.ends_at, b.checked_in_at, b.cancel_reason,
    b.refund_cents, b.refund_due_at, b.currency, m.parent_id, p.full_name AS parent_name
  FROM notifications n
  LEFT JOIN bookings b ON b.id = n.booking_id
  LEFT JOIN children ch ON ch.id = b.child_id
  LEFT JOIN messages m ON m.seq = n.message_seq
  LEFT JOIN profiles p ON p.id = m.parent_id
  LEFT JOIN centers c ON c.id = COALESCE(b.center_id, m.center_id)
  WHERE n.profile_id = :profile_id AND n.wanted`;

// As in the inbox: a parent sees no center that is hidden, and staff no family that has left.
const IN_OPEN_THREAD = `(m.seq IS NULL
  OR CASE WHEN m.from_parent THEN p.deletion_requested_at IS NULL ELSE c.verified END)`;

const LAST_ID = Number.MAX_SAFE_INTEGER;

export function findDueNotices(db, profile_id, { cursor, limit, now }) {
  const [due_at, id] = cursor && cursor[0] <= now ? cursor : [now, LAST_ID];
  return db.all(
    `${DESCRIBED} AND (n.due_at, n.id) < (:due_at, :id) AND ${IN_OPEN_THREAD}
     ORDER BY n.due_at DESC, n.id DESC LIMIT :limit`,
    { profile_id, due_at, id, limit },
  );
}

export function findComingNotices(db, profile_id, { cursor, limit, now }) {
  const [due_at, id] = cursor && cursor[0] > now ? cursor : [now, LAST_ID];
  return db.all(
    `${DESCRIBED} AND (n.due_at, n.id) > (:due_at, :id) ORDER BY n.due_at, n.id LIMIT :limit`,
    { profile_id, due_at, id, limit },
  );
}

export const markSeen = (db, profile_id, ids, now) =>
  db.run(
    table('notifications')
      .where({ profile_id })
      .whereIn('id', ids)
      .where('due_at', '<=', now)
      .update({ seen: true }),
  );

/** Everyone's notices of these messages: one colleague's reading answers for the center. */
export const markMessagesSeen = (db, seqs) =>
  db.run('UPDATE notifications SET seen = TRUE WHERE message_seq = ANY(:seqs)', { seqs });

export const findPreferences = (db, profile_id) =>
  db.get(table('notif_prefs').where({ profile_id }));

export const upsertPreferences = (db, profile_id, changes) =>
  db.run(
    table('notif_prefs')
      .insert({ profile_id, ...changes })
      .onConflict('profile_id')
      .merge(),
  );

export const setComingWanted = (db, profile_id, kind, wanted, now) =>
  db.run(
    table('notifications').where({ profile_id, kind }).where('due_at', '>', now).update({ wanted }),
  );

export const releasePushToken = (db, push_token) =>
  db.run(table('profiles').where({ push_token }).update({ push_token: null }));
