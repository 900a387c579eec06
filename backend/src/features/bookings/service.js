import { found } from '../../platform/errors.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { reconcileForRead } from '../payments/reconciling.js';
import { presentBooking } from './present.js';
import { findBooking, findCheckout, findParentBookings } from './queries.js';

/** Another family's booking answers 404. */
export async function getOwnBooking({ db }, parentId, id) {
  const booking = await findBooking(db, id);
  return found(booking?.parent_id === parentId && booking, 'booking');
}

/** Reads rows, and reads them again if a payment that was pending has since been decided. */
async function readSettled(ctx, parentId, read) {
  const rows = await read();
  if (!rows.some((row) => row.payment_status === 'pending')) return rows;
  await reconcileForRead(ctx, parentId);
  return read();
}

export async function showBooking(ctx, parentId, id) {
  const [row] = await readSettled(ctx, parentId, async () => [
    await getOwnBooking(ctx, parentId, id),
  ]);
  return presentBooking(row, ctx.clock.now());
}

export function presentCheckout(rows, now) {
  return { id: rows[0].checkout_id, bookings: rows.map((row) => presentBooking(row, now)) };
}

export async function showCheckout(ctx, parentId, id) {
  const rows = await readSettled(ctx, parentId, async () => {
    const checkout = await findCheckout(ctx.db, id);
    return found(checkout[0]?.parent_id === parentId && checkout, 'checkout');
  });
  return presentCheckout(rows, ctx.clock.now());
}

export async function listBookings(ctx, parentId, { when, limit, cursor }) {
  const page = { when, limit: limit + 1, cursor: readCursor(cursor, ['number', 'id']) };
  const rows = await readSettled(ctx, parentId, () =>
    findParentBookings(ctx.db, parentId, { ...page, now: ctx.clock.now() }),
  );
  const now = ctx.clock.now();
  return toPage(
    rows,
    limit,
    (row) => [row.starts_at, row.id],
    (row) => presentBooking(row, now),
  );
}
