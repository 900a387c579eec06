import { totalCents } from '#rules/price';
import { cancelBooking } from '../features/bookings/cancelling.js';
import { findBooking } from '../features/bookings/queries.js';
import { sendRefund } from '../features/payments/refunds.js';
import { inTransaction } from '../platform/context.js';
import { counted, money, progress, requireConsent, tell } from './terminal.js';

class NeedsConsent extends Error {
  constructor(bookings) {
    super('The operator has not agreed to these cancellations.');
    this.bookings = bookings;
  }
}

const isPaid = (booking) => booking.paid_at !== null;

// A hold that was paid while the question stood is no longer what the operator agreed to.
const termsOf = (booking) => `${booking.id} ${isPaid(booking)}`;

function describe(bookings) {
  const paid = bookings.filter(isPaid);
  const refunds = [...new Set(paid.map(({ currency }) => currency))].map((currency) =>
    money(totalCents(paid.filter((booking) => booking.currency === currency)), currency),
  );
  const holds = bookings.length - paid.length;
  const parts = [
    paid.length > 0 && `${paid.length} paid, with ${refunds.join(' and ')} to refund`,
    holds > 0 && counted(holds, 'unpaid hold'),
  ];
  return `This cancels ${counted(bookings.length, 'booking')}: ${parts.filter(Boolean).join('; ')}.`;
}

async function sendRefunds(ctx, owed) {
  const advance = progress('Refunds', owed.length);
  let pending = 0;
  for (const booking of owed) {
    await sendRefund(ctx, booking);
    if ((await findBooking(ctx.db, booking.id)).refund_due_at !== null) pending++;
    advance();
  }
  if (pending < owed.length) tell(`Sent ${counted(owed.length - pending, 'refund')}.`);
  if (pending > 0) tell(`The gateway failed on ${counted(pending, 'refund')}; the server retries.`);
}

/**
 * Runs `work(tx, cancel)` in a transaction, where `cancel(bookings, reason)` takes bookings read
 * under their centers' locks. No lock is held while a person thinks: the transaction is undone to
 * ask, and then run again. Refunds are sent before this resolves to what `work` gave.
 */
export async function withCancellations(ctx, options, work) {
  const agreed = new Set();
  for (;;) {
    const cancelled = [];
    try {
      const result = await inTransaction(ctx, (tx) =>
        work(tx, async (bookings, reason) => {
          const isAgreed = options.yes || bookings.every((b) => agreed.has(termsOf(b)));
          if (!isAgreed) throw new NeedsConsent(bookings);
          if (options.yes && bookings.length > 0) tell(describe(bookings));
          for (const { id } of bookings) {
            cancelled.push(await cancelBooking(tx, await findBooking(tx.db, id), reason));
          }
        }),
      );
      await sendRefunds(
        ctx,
        cancelled.filter((booking) => booking.refund_due_at !== null),
      );
      return result;
    } catch (error) {
      if (!(error instanceof NeedsConsent)) throw error;
      if (agreed.size > 0) tell('The bookings changed in the meantime.');
      await requireConsent(describe(error.bookings), options);
      for (const booking of error.bookings) agreed.add(termsOf(booking));
    }
  }
}
