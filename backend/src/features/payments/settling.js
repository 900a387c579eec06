import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../platform/context.js';
import { randomToken } from '../../platform/secrets.js';
import { cancelBooking } from '../bookings/cancelling.js';
import { readBookingFacts } from '../bookings/holds.js';
import { findCheckout } from '../bookings/queries.js';
import { announceBooking, applyLapse, moveBooking } from '../bookings/transitions.js';
import { findPayment, findSuccessor, updatePayment, upsertMethod } from './queries.js';
import { careRefusal, couldBookAnew } from './recheck.js';
import { sendRefund } from './refunds.js';

/** A server whose clock is ahead of this one's may already have given a hold's spot away. */
async function lapseIfOver(tx, booking, now) {
  const isOvertaken = booking.status === 'pending_payment' && (await findSuccessor(tx.db, booking));
  return applyLapse(tx, booking, isOvertaken ? booking.hold_expires_at : now);
}

/** The bookings of a charge whose care can still be given: all of its siblings, or none. */
async function confirmable({ db }, bookings, now) {
  const [first] = bookings;
  const facts = await readBookingFacts(db, first.parent_id, first, now);
  const held = bookings.filter((booking) => booking.status === 'pending_payment');
  const lapsed = bookings.filter((booking) => booking.cancel_reason === 'hold_expired');
  const canBeGiven =
    facts.center &&
    held.every((hold) => !careRefusal(facts, hold, now)) &&
    couldBookAnew(facts, lapsed, now);
  return canBeGiven ? [...held, ...lapsed] : [];
}

/** Every booking that an approved charge covers ends up confirmed, or owed its money back. */
async function honour(tx, charged, now, isAccountClosed) {
  const bookings = [];
  for (const booking of charged) bookings.push(await lapseIfOver(tx, booking, now));
  const kept = isAccountClosed ? [] : await confirmable(tx, bookings, now);

  const toRefund = [];
  for (const booking of bookings) {
    if (kept.includes(booking)) {
      const confirmation = {
        paid_at: now,
        confirmed_at: now,
        qr_token: randomToken(),
        cancel_reason: null,
      };
      await moveBooking(tx, booking, 'confirmed', confirmation);
    } else {
      const reason = booking.cancel_reason ?? 'hold_expired';
      toRefund.push(await cancelBooking(tx, { ...booking, paid_at: now }, reason));
    }
  }
  return toRefund;
}

const saveCard = (db, { parent_id, token_to_save, brand, last4 }, now) =>
  upsertMethod(db, {
    id: randomUUID(),
    parent_id,
    token: token_to_save,
    brand,
    last4,
    created_at: now,
  });

/** Applies the gateway's final word on a payment. Only the first caller's has any effect. */
export async function settle(ctx, { ref, parent_id, center_id, checkout_id }, { status, reason }) {
  const toRefund = await inTransaction(ctx, async (tx) => {
    const { db } = tx;
    const [[parent], , payment, checkout] = await Promise.all([
      db.lock('profiles', [parent_id]),
      db.lock('centers', [center_id]),
      findPayment(db, ref),
      findCheckout(db, checkout_id),
    ]);
    if (payment.status !== 'pending') return [];

    const now = tx.clock.now();
    const charged = checkout.filter((booking) => booking.payment_ref === ref);
    await updatePayment(db, ref, { status, reason, token_to_save: null });
    if (status === 'declined') {
      for (const booking of charged) announceBooking(tx, booking);
      return [];
    }
    const isClosed = parent.deletion_requested_at !== null;
    if (payment.token_to_save && !isClosed) await saveCard(db, payment, now);
    return honour(tx, charged, now, isClosed);
  });
  await Promise.all(toRefund.map((booking) => sendRefund(ctx, booking)));
}
