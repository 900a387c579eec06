import { unauthorized } from '../../platform/errors.js';

/** Puts a parent's writes in single file, and stops one that raced the account's deletion. */
export async function lockParent(db, parentId) {
  const [profile] = await db.lock('profiles', [parentId]);
  if (profile.deletion_requested_at !== null) throw unauthorized();
}
