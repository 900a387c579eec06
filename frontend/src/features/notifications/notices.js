// What each kind of notice says, and where it leads.
import { REMINDERS } from '#rules/notices';
import { clockTime, dayName, money } from '../../common/utils/words';
import { conversationOf } from '../messages/conversations';

const CANCELLED_BECAUSE = {
  center_closed: 'The center is closed that day.',
  center_unverified: 'The center is no longer verified.',
};

const stayOf = ({ child_name, center_name, date, start_time }) =>
  `${child_name ? `${child_name} at ` : ''}${center_name}, ${dayName(date)} at ${clockTime(start_time)}.`;

const WORDS = {
  booking_reminder: (n) => ({ icon: 'calendar', title: 'Care is coming up', body: stayOf(n) }),
  checkin_reminder: (n) => ({
    icon: 'qr-code',
    title: 'Almost time to drop off',
    body: `${stayOf(n)} Have your QR code ready.`,
  }),
  care_updates: (n) => ({
    icon: 'heart',
    title: 'New care update',
    body: `From ${n.center_name}${n.child_name ? `, about ${n.child_name}` : ''}.`,
  }),
  messages: (n, isStaff) => ({
    icon: 'chatbubble',
    title: 'New message',
    body: `From ${conversationOf(n, isStaff).title}.`,
  }),
  booking_confirmed: (n) => ({
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'Booking confirmed',
    body: stayOf(n),
  }),
  booking_cancelled: (n) => ({
    icon: 'close-circle',
    tone: 'warning',
    title: n.cancel_reason === 'parent' ? 'You cancelled a booking' : 'Your booking was cancelled',
    body: [stayOf(n), CANCELLED_BECAUSE[n.cancel_reason]].filter(Boolean).join(' '),
  }),
  booking_refunded: (n) => ({
    icon: 'card',
    tone: n.refund_pending ? 'warning' : 'success',
    title: `${money(n.refund_cents, n.currency)} ${n.refund_pending ? 'refund pending' : 'refunded'}`,
    body: stayOf(n),
  }),
};

/** `{icon, tone?, title, body}` */
export const wordsOf = (notice, isStaff = false) => WORDS[notice.kind](notice, isStaff);

/** The arguments of `navigate` for the screen that a notice is about. */
export function destinationOf(notice, isStaff = false) {
  if (notice.kind === 'messages') return ['Conversation', conversationOf(notice, isStaff)];
  const name = notice.kind === 'care_updates' ? 'CareFeed' : 'BookingDetail';
  return [name, { bookingId: notice.booking_id }];
}

/** A reminder, or a cancellation that the parent did not make. These wait on Home until seen. */
export const isPressing = ({ kind, cancel_reason }) =>
  REMINDERS.includes(kind) || (kind === 'booking_cancelled' && cancel_reason !== 'parent');
