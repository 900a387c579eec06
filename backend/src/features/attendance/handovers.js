import { checkInForm, checkOutForm, mayCollect } from '#rules/careForms';
import { instantOn } from '#rules/slots';
import { refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { digest } from '../../platform/secrets.js';
import { dayFrame } from '../../platform/zones.js';
import { moveBooking, withLockedBooking } from '../bookings/transitions.js';
import { getStay } from './access.js';
import { presentStay } from './present.js';
import { insertHandover } from './queries.js';
import { requireExpected } from './service.js';

/**
 * Runs `decide(stay, now)` under the center's lock. It gives `{status, changes, handover}`, or
 * null for a repeat, which changes nothing.
 */
async function handOver(ctx, staff, id, qrToken, decide) {
  return withLockedBooking(ctx, await getStay(ctx, staff, id), async (tx, booking, now) => {
    const stay = await getStay(tx, staff, id);
    if (qrToken && digest(qrToken) !== digest(stay.qr_token ?? '')) {
      throw refused('wrong_code', 'That code is not for this booking.');
    }
    const decision = decide(stay, now);
    if (!decision) return presentStay(stay, now);

    const { status, changes, handover } = decision;
    await moveBooking(tx, booking, status, changes);
    await insertHandover(tx.db, {
      ...handover,
      booking_id: id,
      child_id: stay.child_id,
      staff_id: staff.id,
      scanned: Boolean(qrToken),
      override_reason: handover.override_reason || null,
      id_checked: Boolean(handover.override_reason),
      created_at: now,
    });
    return presentStay({ ...stay, ...changes, status }, now);
  });
}

// The hours may have been shortened since the booking was made, and it is owed its whole time.
const closingOf = (stay) =>
  Math.max(instantOn(dayFrame(stay.timezone, stay.date), stay.close_time), stay.ends_at);

export function checkIn(ctx, staff, id, { qr_token, ...input }) {
  return handOver(ctx, staff, id, qr_token, (stay, now) => {
    const form = readForm(checkInForm, input, { needsOverride: !qr_token });
    if (stay.checked_in_at !== null) return null;
    requireExpected(stay, now);
    if (!stay.verified) {
      throw refused('center_unverified', 'This center is not verified, so it cannot check in.');
    }
    return {
      status: 'checked_in',
      changes: { checked_in_at: now, closes_at: closingOf(stay) },
      handover: { ...form, kind: 'check_in', person_name: form.dropped_off_by || stay.parent_name },
    };
  });
}

/** Works for as long as the child is present: after closing, on a later date, or unverified. */
export function checkOut(ctx, staff, id, { qr_token, ...input }) {
  return handOver(ctx, staff, id, qr_token, (stay, now) => {
    const form = readForm(checkOutForm, input, { needsOverride: !qr_token });
    if (stay.checked_out_at !== null) return null;
    if (stay.checked_in_at === null) {
      throw refused('not_checked_in', 'This child has not been checked in.');
    }
    const listed = { ...stay, pickup_persons: stay.pickup_persons ?? [] };
    if (!form.override_reason && !mayCollect(form.collected_by, listed)) {
      const message = `${form.collected_by} is not the parent or a pickup person. Check their ID and give a reason.`;
      throw refused('collector_not_listed', message, { fields: { collected_by: message } });
    }
    return {
      status: 'completed',
      changes: { checked_out_at: now },
      handover: { ...form, kind: 'check_out', person_name: form.collected_by },
    };
  });
}
