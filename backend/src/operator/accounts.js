import { randomBytes } from 'node:crypto';
import { createInvite } from '../features/accounts/invites.js';
import { findProfileByEmail, updateProfile } from '../features/accounts/queries.js';
import { setPassword } from '../features/accounts/service.js';
import { endSessions } from '../features/accounts/sessions.js';
import { PURGE_WITHIN_MS } from '../features/deletion/requesting.js';
import { inTransaction } from '../platform/context.js';
import { toInstant } from '../platform/http/shapes.js';
import { requireCenter } from './licences.js';
import { findPendingDeletions, findStaff } from './queries.js';
import { printable, printList, tell } from './terminal.js';

export async function requireAccount(db, email) {
  const profile = await findProfileByEmail(db, email.trim().toLowerCase());
  if (!profile) throw new Error(`No account has the e-mail address ${email}.`);
  return profile;
}

async function requireOpenAccount(db, email) {
  const profile = await requireAccount(db, email);
  if (profile.deletion_requested_at !== null) throw new Error(`${email} is being deleted.`);
  return profile;
}

export async function invite(ctx, licenceNo) {
  const center = await requireCenter(ctx.db, licenceNo);
  console.log(await createInvite(ctx, center.id));
}

export async function listStaff({ db }, licenceNo, options) {
  const matching = licenceNo ? { 'c.id': (await requireCenter(db, licenceNo)).id } : {};
  printList(await findStaff(db, matching), options, 'There are no staff accounts.');
}

/** The profile stays, closed, for the handovers and updates that name it. */
export async function removeStaff(ctx, email) {
  const { id, role, full_name } = await requireOpenAccount(ctx.db, email);
  if (role !== 'staff') throw new Error(`${email} is a parent’s account, not a staff member’s.`);
  await inTransaction(ctx, async (tx) => {
    await updateProfile(tx.db, id, { email: null, password_hash: null, push_token: null });
    await endSessions(tx, { profile_id: id });
  });
  console.log(`Removed ${printable(full_name)}, who is now signed out everywhere.`);
}

/** The password is made here, so that none is ever typed into a shell's history. */
export async function resetPassword(ctx, email) {
  const { id, full_name } = await requireOpenAccount(ctx.db, email);
  const password = randomBytes(10).toString('hex').match(/.{5}/g).join('-');
  await setPassword(ctx, id, password);
  tell(
    `${printable(full_name)} is signed out everywhere, and can change this password in Settings:`,
  );
  console.log(password);
}

export async function listDeletions({ db }, options) {
  const rows = (await findPendingDeletions(db)).map(({ deletion_requested_at, ...account }) => ({
    ...account,
    requested_at: toInstant(deletion_requested_at),
    erased_by: toInstant(deletion_requested_at + PURGE_WITHIN_MS),
  }));
  printList(rows, options, 'No deletion is pending.');
}
