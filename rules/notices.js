import { HOUR_MS } from './calendar.js';

/** How long before the start of care each reminder is due. */
export const REMINDER_LEADS = { booking_reminder: 24 * HOUR_MS, checkin_reminder: HOUR_MS };

export const REMINDERS = Object.keys(REMINDER_LEADS);

/** The kinds of notice that can be turned off. Each is on until then. */
export const PREFERENCES = [...REMINDERS, 'care_updates', 'messages'];

export const NOTICE_KINDS = [
  ...PREFERENCES,
  'booking_confirmed',
  'booking_cancelled',
  'booking_refunded',
];

/** A reminder whose time has passed when the booking is confirmed is due at once. */
export const reminderDueAt = (kind, startsAt, confirmedAt) =>
  Math.max(startsAt - REMINDER_LEADS[kind], confirmedAt);
