import { table } from '../../platform/database/index.js';

/** Resolves to whether the e-mail address was free. */
export const insertProfile = (db, profile) =>
  db.run(table('profiles').insert(profile).onConflict('email').ignore());

export const findProfile = (db, id) => db.get(table('profiles').where({ id }));

export const findProfileByEmail = (db, email) => db.get(table('profiles').where({ email }));

export const updateProfile = (db, id, changes) =>
  db.get(table('profiles').where({ id }).update(changes).returning('*'));

export const insertSession = (db, session) => db.run(table('sessions').insert(session));

export const findCaller = (db, token_hash, now) =>
  db.get(
    `SELECT p.id, p.role, p.center_id FROM sessions s JOIN profiles p ON p.id = s.profile_id
     WHERE s.token_hash = :token_hash AND s.expires_at > :now`,
    { token_hash, now },
  );

/** Deletes the sessions that a Knex `where` argument matches, and gives their hashes. */
export const deleteSessions = (db, matching) =>
  db.all(table('sessions').where(matching).delete().returning('token_hash'));

export const deleteExpiredSessions = (db, now) =>
  db.all('DELETE FROM sessions WHERE expires_at <= :now RETURNING token_hash', { now });

export const insertInvite = (db, invite) => db.run(table('invites').insert(invite));

/** Deleting is the claim, so that a code is used once. */
export const claimInvite = (db, code_hash, now) =>
  db.get(
    table('invites').where({ code_hash }).where('expires_at', '>', now).delete().returning('*'),
  );
