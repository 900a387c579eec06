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
  findCheckout,
  findLiveStays,
  insertHold,
} from './queries.js';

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

/** A new booking, as `findBooking` would read it back. */
function toHold(checkout, child, { room, price_cents }) {
  const { center, day, slot, now } = checkout;
  return {
    id: randomUUID(),
    checkout_id: checkout.id,
    parent_id: checkout.parentId,
    child_id: child.id,
    center_id: center.id,
    room_id: room.id,
    date: day.date,
    full_day: slot.full_day,
    start_time: slot.start_time,
    end_time: slot.end_time,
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
    idempotency_key: checkout.idempotencyKey,
    request_hash: checkout.requestHash,
    created_at: now,
    payment_ref: null,
    paid_at: null,
    confirmed_at: null,
    qr_token: null,
    checked_in_at: null,
    checked_out_at: null,
    cancel_reason: null,
    refund_cents: null,
    refund_due_at: null,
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
  const requestHash = idempotencyKey && hashOf(request);

  return inTransaction(ctx, async (tx) => {
    const { db, clock } = tx;
    // Reading with a time from before the locks can only count a lapsed hold, never miss a live one.
    const readFacts = () => readBookingFacts(db, parentId, request, clock.now());
    const [, , earlier, firstFacts] = await Promise.all([
      lockParent(db, parentId),
      db.lock('centers', [request.center_id]),
      idempotencyKey && findByIdempotencyKey(db, parentId, idempotencyKey),
      readFacts(),
    ]);

    if (earlier) {
      if (earlier.request_hash === requestHash) return findCheckout(db, earlier.checkout_id);
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another booking.');
    }

    const released =
      request.replaces && (await releaseReplaced(tx, request.replaces, firstFacts.liveStays));
    const facts = released ? await readFacts() : firstFacts;
    const center = found(facts.center, 'center');
    const children = pickChildren(facts.children, request.child_ids);
    const now = clock.now();
    const { day, slot, seats } = admit(request, facts, children, now);

    const id = randomUUID();
    const checkout = { id, parentId, idempotencyKey, requestHash, center, day, slot, now };
    const holds = children.map((child, index) => toHold(checkout, child, seats[index]));
    await Promise.all(holds.map((hold) => insertHold(db, hold)));
    announceSpots(tx, center.id);
    return holds;
  });
}
