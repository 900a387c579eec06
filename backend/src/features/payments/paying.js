import { randomUUID } from 'node:crypto';
import { totalCents } from '#rules/price';
import { statusAt } from '#rules/statuses';
import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { failures } from '../../platform/failures.js';
import { GATEWAY_TIMEOUT_MS } from '../../platform/gateway/index.js';
import { lockParent } from '../accounts/parentLock.js';
import { readBookingFacts } from '../bookings/holds.js';
import { presentBooking } from '../bookings/present.js';
import { findBooking, findCheckout } from '../bookings/queries.js';
import { getOwnBooking } from '../bookings/service.js';
import { cardFor } from './cards.js';
import { findPayment, insertPayment, updatePayment } from './queries.js';
import { careRefusal } from './recheck.js';
import { reconcile } from './reconciling.js';
import { settle } from './settling.js';

// Stolen card numbers are tried out by paying with one after another.
const DECLINES_BY_PARENT = { name: 'declines by parent', max: 10, minutes: 10 };
const DECLINES_BY_ADDRESS = { name: 'declines by address', max: 50, minutes: 10 };

const isPaidOrPaying = (booking) =>
  booking.payment_status === 'pending' || booking.paid_at !== null;

function unpayable(booking) {
  if (booking.paid_at === null) return refused('hold_expired');
  if (booking.confirmed_at !== null) return refused('hold_expired', 'This booking was cancelled.');
  return refused(
    'hold_expired',
    'The spot was gone when your payment came through, so it is refunded in full.',
  );
}

/** Stores an attempt and its reference, or gives null if one is running or has succeeded. */
const beginAttempt = (ctx, known, card, expectedCents) =>
  inTransaction(ctx, async ({ db, clock }) => {
    const { parent_id, center_id, checkout_id } = known;
    const [, , checkout, facts] = await Promise.all([
      lockParent(db, parent_id),
      db.lock('centers', [center_id]),
      findCheckout(db, checkout_id),
      readBookingFacts(db, parent_id, known, clock.now()),
    ]);
    const now = clock.now();
    const booking = checkout.find(({ id }) => id === known.id);
    if (isPaidOrPaying(booking)) return null;

    const held = checkout.filter((sibling) => statusAt(sibling, now) === 'pending_payment');
    if (!held.includes(booking)) throw unpayable(booking);
    found(facts.center, 'center');
    const refusal = held.map((sibling) => careRefusal(facts, sibling, now)).find(Boolean);
    if (refusal) throw refused(refusal);
    const price_cents = totalCents(held);
    if ((expectedCents ?? price_cents) !== price_cents) {
      throw refused('price_changed', 'The total has changed. Check it and pay again.', {
        price_cents,
      });
    }

    const payment = {
      ref: `pay_${randomUUID().replaceAll('-', '')}`,
      checkout_id,
      parent_id,
      center_id,
      status: 'pending',
      brand: card.brand,
      last4: card.last4,
      token_to_save: card.save ? card.token : null,
      answer_due_at: now + GATEWAY_TIMEOUT_MS,
      created_at: now,
    };
    insertPayment(db, payment, held);
    return {
      payment,
      lines: held.map((line) => ({ booking_id: line.id, price_cents: line.price_cents })),
    };
  });

async function charge(ctx, { payment, lines }, token, currency) {
  const { ref } = payment;
  let outcome;
  try {
    outcome = await ctx.gateway.charge({ ref, token, currency, lines });
  } catch (err) {
    ctx.log.warn({ err, payment_ref: ref }, 'no answer from the gateway');
    await updatePayment(ctx.db, ref, { answer_due_at: ctx.clock.now() });
    return null;
  }
  if (outcome.status !== 'pending') await settle(ctx, payment, outcome);
  return outcome;
}

async function reconcileEarlierAttempt(ctx, bookingId) {
  const { payment_ref, payment_status } = await findBooking(ctx.db, bookingId);
  if (payment_status === 'pending') await reconcile(ctx, await findPayment(ctx.db, payment_ref));
}

const ANSWERS = { approved: 'paid', declined: 'declined', pending: 'pending' };

async function attemptPayment(ctx, known, request, declines) {
  await declines.requireTriesLeft();
  const card = await cardFor(ctx, known.parent_id, request);
  const attempt = await beginAttempt(ctx, known, card, request.expected_price_cents);
  if (!attempt) return reconcileEarlierAttempt(ctx, known.id);
  const outcome = await charge(ctx, attempt, card.token, known.currency);
  if (outcome?.status === 'declined') await declines.count();
}

/** Pays for a booking, and in the same charge for the siblings that are held with it. */
export async function pay(ctx, parentId, bookingId, request, address) {
  const known = await getOwnBooking(ctx, parentId, bookingId);
  const declines = failures(ctx, [
    [DECLINES_BY_PARENT, parentId],
    [DECLINES_BY_ADDRESS, address],
  ]);
  if (isPaidOrPaying(known)) await reconcileEarlierAttempt(ctx, bookingId);
  else await attemptPayment(ctx, known, request, declines);

  const booking = await findBooking(ctx.db, bookingId);
  if (booking.paid_at !== null && booking.status === 'cancelled') throw unpayable(booking);
  return {
    status: ANSWERS[booking.payment_status],
    reason: booking.payment_reason,
    booking: presentBooking(booking, ctx.clock.now()),
  };
}
