import { REMINDER_LEADS, reminderDueAt, REMINDERS } from '#rules/notices';
import { notify } from './notify.js';
import { deleteReminders } from './queries.js';

const LONGEST_LEAD_MS = Math.max(...Object.values(REMINDER_LEADS));

/** Tells the parent of a change in a booking, and keeps its reminders in step. Holds cost nothing. */
export function noticeBookingMove(tx, before, after) {
  const tell = (kind, due_at) =>
    notify(tx, { profile_id: after.parent_id, kind, booking_id: after.id, due_at });
  const moved = (from, to) => before.status === from && after.status === to;
  const work = [];

  if (after.status === 'confirmed' && before.status !== 'confirmed') {
    const dueAt = (kind) => reminderDueAt(kind, after.starts_at, after.confirmed_at);
    work.push(
      tell('booking_confirmed', after.confirmed_at),
      ...REMINDERS.map((kind) => tell(kind, dueAt(kind))),
    );
  }
  if (moved('confirmed', 'checked_in')) {
    work.push(deleteReminders(tx.db, after, tx.clock.now() + 1));
  }
  if (moved('confirmed', 'cancelled')) {
    // Also those already shown, which would now mislead.
    work.push(deleteReminders(tx.db, after, after.starts_at - LONGEST_LEAD_MS));
    work.push(tell('booking_cancelled'));
  }
  if (before.refund_cents === null && after.refund_cents !== null) {
    work.push(tell('booking_refunded'));
  }
  return Promise.all(work);
}
