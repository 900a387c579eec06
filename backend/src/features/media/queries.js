import { insertSql } from '../../platform/database/index.js';

export const findMedia = (db, key) => db.get('SELECT * FROM media WHERE key = :key', { key });

const INSERT_MEDIA = insertSql('media', [
  ...['key', 'kind', 'booking_id', 'child_id', 'center_id', 'discard_at', 'created_at'],
]);

export const insertMedia = (db, media) => db.run(INSERT_MEDIA, media);

export const deleteMedia = (db, key) => db.run('DELETE FROM media WHERE key = :key', { key });

export const findCenterPhotos = (db, center_id) =>
  db.all(
    "SELECT key FROM media WHERE kind = 'center' AND center_id = :center_id ORDER BY created_at, key",
    { center_id },
  );

/** Saves a photo from being discarded. Resolves to 0 if it is not this booking's. */
export const keepCarePhoto = (db, key, booking_id) =>
  db.run('UPDATE media SET discard_at = NULL WHERE key = :key AND booking_id = :booking_id', {
    key,
    booking_id,
  });

export async function discardUnposted(db, now) {
  // Reading first spares an idle server the write lock.
  if (!(await db.get('SELECT key FROM media WHERE discard_at <= :now LIMIT 1', { now }))) return;
  await db.run('DELETE FROM media WHERE discard_at <= :now', { now });
}

export const insertFile = (db, key, keep_until) =>
  db.run('INSERT INTO media_files (key, keep_until) VALUES (:key, :keep_until)', {
    key,
    keep_until,
  });

/** Gives a file to the media row of the same key, after which it lasts as long as that row. */
export const ownFile = (db, key) =>
  db.run('UPDATE media_files SET owner_key = key, keep_until = 0 WHERE key = :key', {
    key,
  });

export const findUnownedFiles = (db, now, limit) =>
  db.all(
    'SELECT key FROM media_files WHERE owner_key IS NULL AND keep_until <= :now LIMIT :limit',
    { now, limit },
  );

export const deleteFiles = (db, keys) =>
  db.run('DELETE FROM media_files WHERE key = ANY(:keys)', { keys });

export const findLinkSecret = async (db) => (await db.get('SELECT secret FROM link_secret')).secret;
