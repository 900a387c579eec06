import { statusAt } from '#rules/statuses';
import { findBooking } from '../features/bookings/queries.js';
import { FORMATS } from '../platform/http/shapes.js';
import { requireAccount } from './accounts.js';
import { withCancellations } from './cancellations.js';
import { readDate } from './dates.js';
import { requireCenter } from './licences.js';
import { findBookingsWithNames } from './queries.js';
import { printList } from './terminal.js';

export async function list({ db, clock }, { center, parent, date, json }) {
  if (!center && !parent) throw new Error('Say whose bookings, with --center or --parent.');
  const bookings = await findBookingsWithNames(db, {
    ...(center && { 'b.center_id': (await requireCenter(db, center)).id }),
    ...(parent && { 'b.parent_id': (await requireAccount(db, parent)).id }),
    ...(date && { 'b.date': readDate(date) }),
  });
  const rows = bookings.map((booking) => ({
    id: booking.id,
    licence_no: booking.licence_no,
    date: booking.date,
    start_time: booking.start_time,
    end_time: booking.end_time,
    status: statusAt(booking, clock.now()),
    price_cents: booking.price_cents,
    parent: booking.email,
  }));
  printList(rows, { json }, 'There are no such bookings.');
}

/** The cancellation deadline binds parents only, and a no-show can be refunded too. */
export async function cancel(ctx, id, options) {
  const known = FORMATS.uuid.validate.test(id) && (await findBooking(ctx.db, id));
  if (!known) throw new Error(`No booking has the id ${id}. "dropcare bookings list" shows ids.`);

  const outcome = await withCancellations(ctx, options, async (tx, cancelAll) => {
    await tx.db.lock('centers', [known.center_id]);
    const booking = await findBooking(tx.db, id);
    if (booking.checked_in_at !== null) {
      throw new Error('The child was checked in, so this booking cannot be cancelled.');
    }
    if (statusAt(booking, tx.clock.now()) === 'cancelled') return 'was already cancelled';
    await cancelAll([booking], 'operator');
    return 'is cancelled';
  });
  console.log(`Booking ${id} ${outcome}.`);
}
