import { DAY_MS } from '#rules/calendar';
import { inTransaction } from '../../platform/context.js';
import { updateProfile } from '../accounts/queries.js';
import { endSessions } from '../accounts/sessions.js';
import { removeUnownedFiles } from '../media/cleaning.js';
import { deletePersonalRows, findPurgeable } from './queries.js';
import { PURGE_WITHIN_MS } from './requesting.js';

const PURGES_PER_RUN = 20;
// A day short of the promise, for a server that happens to be down.
const LONGEST_WAIT_MS = PURGE_WITHIN_MS - DAY_MS;

const purge = (ctx, profileId) =>
  inTransaction(ctx, async (tx) => {
    const [{ role, full_name }] = await tx.db.lock('profiles', [profileId]);
    await deletePersonalRows(tx.db, profileId);
    await endSessions(tx, { profile_id: profileId });
    await updateProfile(tx.db, profileId, {
      email: null,
      password_hash: null,
      // A handover must go on saying which staff member made it.
      full_name: role === 'staff' ? full_name : 'Deleted account',
    });
  });

/**
 * Erases closed accounts. One with a payment or refund still open waits for it, so that the
 * operator can still reach its owner. The profile's row stays for the records that refer to it.
 */
export async function purgeClosedAccounts(ctx) {
  const due = await findPurgeable(ctx.db, ctx.clock.now() - LONGEST_WAIT_MS, PURGES_PER_RUN);
  if (due.length === 0) return;
  for (const { id } of due) await purge(ctx, id);
  await removeUnownedFiles(ctx);
  await ctx.db.engine.forgetDeleted();
}
