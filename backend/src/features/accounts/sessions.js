import { DAY_MS } from '#rules/calendar';
import { unauthorized } from '../../platform/errors.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { digest, randomToken } from '../../platform/secrets.js';
import { deleteExpiredSessions, deleteSessions, findCaller, insertSession } from './queries.js';

const SESSION_MS = 60 * DAY_MS;

export async function startSession({ db, clock }, profileId) {
  const token = randomToken();
  await insertSession(db, {
    token_hash: digest(token),
    profile_id: profileId,
    expires_at: clock.now() + SESSION_MS,
  });
  return token;
}

/** Who holds a token, as `{id, role, center_id, token_hash}`, or a 401. */
export async function authenticate({ db, clock }, token) {
  if (!token || typeof token !== 'string') throw unauthorized('Sign in first.');
  const tokenHash = digest(token);
  const caller = await findCaller(db, tokenHash, clock.now());
  if (!caller) throw unauthorized();
  caller.token_hash = tokenHash;
  return caller;
}

async function closeSockets({ db, realtime }, sessions) {
  for (const { token_hash } of sessions) {
    await db.afterCommit(() => realtime.disconnect(audiences.session(token_hash)));
  }
}

/** Ends the sessions that a Knex `where` argument matches, and closes their sockets. */
export const endSessions = async (ctx, matching) =>
  closeSockets(ctx, await deleteSessions(ctx.db, matching));

export const endExpiredSessions = async (ctx) =>
  closeSockets(ctx, await deleteExpiredSessions(ctx.db, ctx.clock.now()));
