import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules/limits';
import { instantOn, slotOverlaps } from '#rules/slots';
import { HOLD_MS } from '#rules/statuses';
import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { digest } from '../../platform/secrets.js';
import { lockParent } from '../accounts/parentLock.js';
import { agesOn, quoteAt, requireSlot } from '../centers/offers.js';
import { findCenterWithRooms } from '../centers/queries.js';
import { announceSpots } from '../centers/spotEvents.js';
import { pickChildren } from '../children/service.js';
import { cancelBooking } from './cancelling.js';
import {
  findBookableChildren,
  findBooking,
  findByIdempotencyKey,
  findLiveStays,
  insertHold,
} from './queries.js';

// What a new row has yet to be given.
const UNSET = Object.fromEntries(
  [
    ...['payment_ref', 'paid_at', 'confirmed_at', 'qr_token', 'checked_in_at', 'checked_out_at'],
    ...['cancel_reason', 'refund_cents', 'refund_due_at'],
  ].map((column) => [column, null]),
);

const hashOf = ({ center_id, child_ids, date, full_day, start_time, end_time }) =>
  digest(JSON.stringify([center_id, child_ids, date, Boolean(full_day), start_time, end_time]));

/** What a decision to book rests on. Start it after the locks, in statements of its own. */
export async function readBookingFacts(db, parentId, { center_id, date }, now) {
  const [children, center, liveStays] = await Promise.all([
    findBookableChildren(db, parentId, center_id),
    findCenterWithRooms(db, center_id, { date, now }),
    findLiveStays(db, parentId, now),
  ]);
  return { children, center, liveStays };
}

export const bookedElsewhere = (children, liveStays, { day, slot }) =>
  children.find((child) =>
    liveStays.some(
      (stay) => stay.child_id === child.id && slotOverlaps(day, slot, stay.starts_at, stay.ends_at),
    ),
  );

/** The quote for a request, or the refusal that it meets. */
function admit(request, { center, liveStays }, children, now) {
  const quoted = quoteAt(center, request, agesOn(children, request.date), now);
  // A parent whose own booking fills the room is told of that booking, not that the room is full.
  if (quoted.refusal && quoted.refusal !== 'slot_full') throw refused(quoted.refusal);
  const busy = bookedElsewhere(children, liveStays, quoted);
  if (busy)
    throw refused('child_already_booked', `${busy.name} already has a booking at that time.`);
  if (quoted.refusal) throw refused(quoted.refusal);

  const holds = liveStays.filter((stay) => stay.status === 'pending_payment');
  if (holds.length + children.length > LIMITS.liveHolds) throw refused('too_many_holds');

  const { price_cents, seats } = quoted;
  if ((request.expected_price_cents ?? price_cents) !== price_cents) {
    const { currency } = seats[0].room;
    const price = (price_cents / 100).toLocaleString('en-US', { style: 'currency', currency });
    throw refused('price_changed', `The price is now ${price}. Nothing was held.`, { price_cents });
  }
  return quoted;
}

function toHold({ center, day, slot, child, seat, now }, shared) {
  const { room, price_cents } = seat;
  return {
    ...UNSET,
    ...shared,
    ...slot,
    id: randomUUID(),
    child_id: child.id,
    center_id: center.id,
    room_id: room.id,
    date: day.date,
    starts_at: instantOn(day, slot.start_time),
    ends_at: instantOn(day, slot.end_time),
    price_cents,
    price_hour_cents: room.price_hour_cents,
    price_day_cents: room.price_day_cents,
    currency: room.currency,
    cancel_hours: center.cancel_hours,
    status: 'pending_payment',
    hold_expires_at: now + HOLD_MS,
    lapses_at: now + HOLD_MS,
    created_at: now,
    child_name: child.name,
    enrolled: child.enrolled,
    room_name: room.name,
    center_name: center.name,
    center_address: center.address,
    center_city: center.city,
    center_phone: center.phone,
    timezone: center.timezone,
  };
}

/** Releases the named holds, but never one that is being paid for. Resolves to whether any was. */
async function releaseReplaced(tx, ids, liveStays) {
  let released = false;
  for (const { id } of liveStays.filter((stay) => ids.includes(stay.id))) {
    const hold = await findBooking(tx.db, id);
    if (hold.status !== 'pending_payment' || hold.payment_status === 'pending') continue;
    await cancelBooking(tx, hold, 'parent');
    released = true;
  }
  return released;
}

/**
 * Holds a spot for each child, or for none, and gives the new bookings. The holds in
 * `request.replaces` are released only if the new ones are taken.
 */
export async function holdSpots(ctx, parentId, request, idempotencyKey = null) {
  requireSlot(request);
  const request_hash = idempotencyKey && hashOf(request);

  return inTransaction(ctx, async (tx) => {
    const { db, clock } = tx;
    // Reading with a time from before the locks can only count a lapsed hold, never miss a live one.
    const readFacts = () => readBookingFacts(db, parentId, request, clock.now());
    const [, , earlier, firstFacts] = await Promise.all([
      lockParent(db, parentId),
      db.lock('centers', [request.center_id]),
      idempotencyKey ? findByIdempotencyKey(db, parentId, idempotencyKey) : [],
      readFacts(),
    ]);

    if (earlier.length > 0) {
      if (earlier[0].request_hash === request_hash) return earlier;
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another booking.');
    }

    const released =
      request.replaces && (await releaseReplaced(tx, request.replaces, firstFacts.liveStays));
    const facts = released ? await readFacts() : firstFacts;
    const center = found(facts.center, 'center');
    const children = pickChildren(facts.children, request.child_ids);
    const now = clock.now();
    const { day, slot, seats } = admit(request, facts, children, now);

    const shared = {
      checkout_id: randomUUID(),
      parent_id: parentId,
      idempotency_key: idempotencyKey,
      request_hash,
    };
    const holds = children.map((child, index) =>
      toHold({ center, day, slot, child, seat: seats[index], now }, shared),
    );
    await Promise.all(holds.map((hold) => insertHold(db, hold)));
    announceSpots(tx, center.id);
    return holds;
  });
}
