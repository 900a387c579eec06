import { DAY_MS } from '#rules/calendar';
import { canCancel, cancelUntil, isPresent, statusAt } from '#rules/statuses';
import { inTransaction } from '../../platform/context.js';
import { refused } from '../../platform/errors.js';
import { toInstant } from '../../platform/http/shapes.js';
import { lockParent } from '../accounts/parentLock.js';
import { updateProfile } from '../accounts/queries.js';
import { endSessions } from '../accounts/sessions.js';
import { cancelBooking } from '../bookings/cancelling.js';
import { sendRefund } from '../payments/refunds.js';
import { findUnfinished, forgetCards } from './queries.js';

export const PURGE_WITHIN_MS = 30 * DAY_MS;

/** What closing the account now would do to a booking, or null if it is over already. */
function fateOf(booking, now) {
  // Even a lapsed hold is cancelled anew, or a late approval would revive it.
  if (booking.payment_status === 'pending') return 'refunded_if_charged';
  const status = statusAt(booking, now);
  if (status === 'pending_payment') return 'released';
  if (status !== 'confirmed') return null;
  return canCancel(status, cancelUntil(booking), now) ? 'refunded' : 'forfeited';
}

export async function planDeletion({ db, clock }, profileId) {
  const unfinished = await findUnfinished(db, profileId);
  const now = clock.now();
  const present = unfinished.find(isPresent);
  return {
    refusal: present
      ? `${present.child_name} is checked in at ${present.center_name}. You can delete your account once the center has recorded the check-out.`
      : null,
    bookings: unfinished
      .map((booking) => ({ ...booking, fate: fateOf(booking, now) }))
      .filter(({ fate }) => fate),
    erased_by: toInstant(now + PURGE_WITHIN_MS),
  };
}

/**
 * Closes an account: cancels its bookings, forgets its cards and ends its sessions. The purge
 * follows. Given `accepted_forfeits`, it refuses to forfeit a booking that is not among them.
 */
export async function requestDeletion(ctx, profileId, { accepted_forfeits }) {
  const { plan, cancelled } = await inTransaction(ctx, async (tx) => {
    const { db, clock } = tx;
    await lockParent(db, profileId);
    // No booking can be added now, but staff can check a child in until the center is locked.
    const centerIds = (await findUnfinished(db, profileId)).map((booking) => booking.center_id);
    await db.lock('centers', centerIds);

    const plan = await planDeletion(tx, profileId);
    if (plan.refusal) throw refused('child_present', plan.refusal);
    const forfeits = plan.bookings.filter(({ fate }) => fate === 'forfeited');
    if (accepted_forfeits && forfeits.some(({ id }) => !accepted_forfeits.includes(id))) {
      throw refused(
        'refunds_changed',
        'A booking can no longer be refunded. Check the list again. Nothing was deleted.',
      );
    }

    const cancelled = [];
    for (const booking of plan.bookings) {
      const forfeit = forfeits.includes(booking);
      cancelled.push(await cancelBooking(tx, booking, 'account_deleted', { forfeit }));
    }
    await forgetCards(db, profileId);
    await updateProfile(db, profileId, {
      deletion_requested_at: clock.now(),
      password_hash: null,
      push_token: null,
    });
    await endSessions(tx, { profile_id: profileId });
    return { plan, cancelled };
  });

  const owed = cancelled.filter((booking) => booking.refund_due_at !== null);
  await Promise.all(owed.map((booking) => sendRefund(ctx, booking)));
  return plan;
}
