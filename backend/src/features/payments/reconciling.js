import pTimeout from 'p-timeout';
import { findPendingPayments, findPendingPaymentsOf } from './queries.js';
import { settle } from './settling.js';

// A slow gateway must not keep a parent from their bookings.
const READ_WAIT_MS = 2000;

/** Asks the gateway, by `payment_ref`, what became of a payment whose answer we do not have. */
export async function reconcile(ctx, payment) {
  const { gateway, clock, log } = ctx;
  const { ref, answer_due_at } = payment;
  try {
    let outcome = await gateway.lookUp(ref);
    if (!outcome && clock.now() >= answer_due_at) outcome = await gateway.abandon(ref);
    if (outcome && outcome.status !== 'pending') await settle(ctx, payment, outcome);
  } catch (err) {
    log.warn({ err, payment_ref: ref }, 'payment is still unreconciled');
  }
}

const reconcileAll = (ctx, payments) =>
  Promise.all(payments.map((payment) => reconcile(ctx, payment)));

export async function reconcileForRead(ctx, parentId) {
  const payments = await findPendingPaymentsOf(ctx.db, parentId);
  await pTimeout(reconcileAll(ctx, payments), { milliseconds: READ_WAIT_MS, message: false });
}

export async function reconcilePayments(ctx) {
  await reconcileAll(ctx, await findPendingPayments(ctx.db));
}
