// Limits on wrong guesses. They count in the database, so that every server process shares them,
// and only failures count, so that ordinary use never meets them.
import { MINUTE_MS } from '#rules/calendar';
import { table } from './database/index.js';
import { tooManyAttempts } from './errors.js';
import { digest } from './secrets.js';

// There is such a row only while the limit is reached, and it is the next to free a try.
const LAST_ALLOWED = `SELECT expires_at FROM failures WHERE key_hash = :key_hash AND expires_at > :now
  ORDER BY expires_at DESC LIMIT 1 OFFSET :skipped`;

/** @param counted pairs of a limit, `{name, max, minutes}`, and whom it counts against */
export function failures({ config, db, clock }, counted) {
  const limits = (config.rateLimit ? counted : []).map(([limit, subject]) => ({
    ...limit,
    key_hash: digest(`${limit.name} ${subject}`),
  }));

  return {
    async requireTriesLeft() {
      const now = clock.now();
      const reached = await Promise.all(
        limits.map(({ key_hash, max }) =>
          db.get(LAST_ALLOWED, { key_hash, now, skipped: max - 1 }),
        ),
      );
      const waits = reached.filter(Boolean).map(({ expires_at }) => expires_at - now);
      if (waits.length > 0) throw tooManyAttempts(Math.max(...waits));
    },

    async count() {
      const rows = limits.map(({ key_hash, minutes }) => ({
        key_hash,
        expires_at: clock.now() + minutes * MINUTE_MS,
      }));
      if (rows.length > 0) await db.run(table('failures').insert(rows));
    },
  };
}

export const forgetOldFailures = ({ db, clock }) =>
  db.run('DELETE FROM failures WHERE expires_at <= :now', { now: clock.now() });
