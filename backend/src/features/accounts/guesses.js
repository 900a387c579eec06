// How often a password or an invite code may be guessed wrong.
import { DAY_MS } from '#rules/calendar';
import { table } from '../../platform/database/index.js';
import { failures } from '../../platform/failures.js';
import { digest } from '../../platform/secrets.js';

const BY_ACCOUNT_AT_ADDRESS = { name: 'sign-ins by account and address', max: 10, minutes: 5 };
const BY_ACCOUNT = { name: 'sign-ins by account', max: 30, minutes: 15 };
const BY_ADDRESS = { name: 'sign-ins by address', max: 60, minutes: 15 };
const INVITES_BY_ADDRESS = { name: 'invites by address', max: 10, minutes: 15 };

// Within the time in which a deleted account must be gone.
const FAMILIAR_MS = 28 * DAY_MS;

const pairOf = (email, address) => digest(`${email} ${address}`);

/** Where an account has signed in before, strangers' guesses cannot lock it out. */
export async function signInFailures(ctx, email, address) {
  const pair = pairOf(email, address);
  const isFamiliar = await ctx.db.get(
    table('familiar_sign_ins').where({ key_hash: pair }).where('expires_at', '>', ctx.clock.now()),
  );
  const shared = [
    [BY_ACCOUNT, email],
    [BY_ADDRESS, address],
  ];
  return failures(ctx, [[BY_ACCOUNT_AT_ADDRESS, pair], ...(isFamiliar ? [] : shared)]);
}

export const inviteFailures = (ctx, address) => failures(ctx, [[INVITES_BY_ADDRESS, address]]);

export const rememberSignIn = ({ db, clock }, email, address) =>
  db.run(
    table('familiar_sign_ins')
      .insert({ key_hash: pairOf(email, address), expires_at: clock.now() + FAMILIAR_MS })
      .onConflict('key_hash')
      .merge(),
  );

export const forgetOldSignIns = ({ db, clock }) =>
  db.run('DELETE FROM familiar_sign_ins WHERE expires_at <= :now', { now: clock.now() });
