import { randomUUID } from 'node:crypto';
import { passwordChangeForm, profileForm, signInForm, signUpForm } from '#rules/accountForms';
import { inTransaction } from '../../platform/context.js';
import { invalid, refused, unauthorized } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { inviteFailures, rememberSignIn, signInFailures } from './guesses.js';
import { redeemInvite } from './invites.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { findProfile, findProfileByEmail, insertProfile, updateProfile } from './queries.js';
import { endSessions, startSession } from './sessions.js';

const EMAIL_TAKEN = 'That e-mail address already has an account. Sign in instead.';

async function admit(tx, profile, address) {
  await rememberSignIn(tx, profile.email, address);
  return { token: await startSession(tx, profile.id), profile };
}

async function createAccount(ctx, { email, password, full_name, invite_code }, address) {
  const password_hash = await hashPassword(password);

  return inTransaction(ctx, async (tx) => {
    const center_id = invite_code ? await redeemInvite(tx, invite_code) : null;
    const profile = {
      id: randomUUID(),
      role: center_id ? 'staff' : 'parent',
      full_name,
      email,
      password_hash,
      center_id,
      created_at: tx.clock.now(),
    };
    if (!(await insertProfile(tx.db, profile))) {
      throw refused('email_taken', EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } });
    }
    return admit(tx, profile, address);
  });
}

export async function signUp(ctx, input, address) {
  const account = readForm(signUpForm, input);
  const wrongCodes = inviteFailures(ctx, address);
  if (account.invite_code) await wrongCodes.requireTriesLeft();
  try {
    return await createAccount(ctx, account, address);
  } catch (error) {
    if (error.fields?.invite_code) await wrongCodes.count();
    throw error;
  }
}

export async function signIn(ctx, input, address) {
  const { email, password } = readForm(signInForm, input);
  const wrong = () => unauthorized('The e-mail address or password is wrong.');
  const guesses = await signInFailures(ctx, email, address);
  await guesses.requireTriesLeft();
  const known = await findProfileByEmail(ctx.db, email);
  const matches = await passwordMatches(known?.password_hash, password);
  // Guesses sent all at once pass the first check together. Those past the limit learn nothing.
  await guesses.requireTriesLeft();
  if (!matches) {
    await guesses.count();
    throw wrong();
  }

  return inTransaction(ctx, async (tx) => {
    // The password may have been changed, or the account closed, while it was being checked.
    const [profile] = await tx.db.lock('profiles', [known.id]);
    if (profile.password_hash !== known.password_hash) throw wrong();
    return admit(tx, profile, address);
  });
}

export const renameProfile = (ctx, caller, input) =>
  updateProfile(ctx.db, caller.id, readForm(profileForm, input));

/** Sets a password and ends every session, but for the one with the given hash. */
export async function setPassword(ctx, profileId, password, keptTokenHash = '') {
  const password_hash = await hashPassword(password);
  await inTransaction(ctx, async (tx) => {
    await updateProfile(tx.db, profileId, { password_hash });
    await endSessions(tx, (session) =>
      session.where({ profile_id: profileId }).whereNot({ token_hash: keptTokenHash }),
    );
  });
}

export async function changePassword(ctx, caller, input) {
  const { current_password, new_password } = readForm(passwordChangeForm, input);
  const profile = await findProfile(ctx.db, caller.id);
  if (!(await passwordMatches(profile.password_hash, current_password))) {
    throw invalid({ current_password: 'That is not your current password.' });
  }
  await setPassword(ctx, caller.id, new_password, caller.token_hash);
}
