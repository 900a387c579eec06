import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../platform/context.js';
import { randomToken } from '../../platform/secrets.js';
import { cancelBooking } from '../bookings/cancelling.js';
import { bookedElsewhere, readBookingFacts } from '../bookings/holds.js';
import { findCheckout } from '../bookings/queries.js';
import { announceBooking, applyLapse, moveBooking } from '../bookings/transitions.js';
import { agesOn, quoteAt } from '../centers/offers.js';
import { findPayment, updatePayment, upsertMethod } from './queries.js';
import { sendRefund } from './refunds.js';

/** Whether lapsed holds of one checkout could all be booked anew now, each in its own room. */
async function couldBookAnew({ db }, lapsed, now) {
  const [first] = lapsed;
  const { center, children, liveStays } = await readBookingFacts(db, first.parent_id, first, now);
  if (!center) return false;

  return lapsed.every((booking) => {
    const child = children.find(({ id }) => id === booking.child_id);
    if (!child?.enrolled) return false;
    const room = center.rooms.find(({ id }) => id === booking.room_id);
    // The hours that were paid for, also if a full day now runs to another closing time.
    const hours = { ...booking, full_day: false };
    const quoted = quoteAt({ ...center, rooms: [room] }, hours, agesOn([child], booking.date), now);
    room.stays.push(booking);
    return !quoted.refusal && !bookedElsewhere([child], liveStays, quoted);
  });
}

/** Every booking that an approved charge covers ends up confirmed, or owed its money back. */
async function honour(tx, charged, now) {
  const bookings = [];
  for (const booking of charged) bookings.push(await applyLapse(tx, booking, now));
  const lapsed = bookings.filter((booking) => booking.cancel_reason === 'hold_expired');
  const revived = lapsed.length > 0 && (await couldBookAnew(tx, lapsed, now)) ? lapsed : [];

  const toRefund = [];
  for (const booking of bookings) {
    if (booking.status === 'pending_payment' || revived.includes(booking)) {
      const confirmation = {
        paid_at: now,
        confirmed_at: now,
        qr_token: randomToken(),
        cancel_reason: null,
      };
      await moveBooking(tx, booking, 'confirmed', confirmation);
    } else {
      toRefund.push(await cancelBooking(tx, { ...booking, paid_at: now }, booking.cancel_reason));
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
    return honour(tx, charged, now);
  });
  await Promise.all(toRefund.map((booking) => sendRefund(ctx, booking)));
}
