import { randomBytes } from 'node:crypto';
import { DAY_MS } from '#rules/calendar';
import { invalid } from '../../platform/errors.js';
import { digest } from '../../platform/secrets.js';
import { claimInvite, insertInvite } from './queries.js';

const INVITE_MS = 7 * DAY_MS;

// A code is read out and typed, so its case, spaces and dashes do not count.
const hashOf = (code) => digest(code.toUpperCase().replace(/[\s-]/g, ''));

export async function createInvite({ db, clock }, centerId) {
  const code = randomBytes(8).toString('hex').toUpperCase().match(/.{4}/g).join('-');
  await insertInvite(db, {
    code_hash: hashOf(code),
    center_id: centerId,
    expires_at: clock.now() + INVITE_MS,
  });
  return code;
}

/** Uses a code up, and gives its center's id. */
export async function redeemInvite({ db, clock }, code) {
  const invite = await claimInvite(db, hashOf(code), clock.now());
  if (!invite) throw invalid({ invite_code: 'That invite code is wrong, used or expired.' });
  return invite.center_id;
}
