// Instants that belong to no center, such as when a message was written, by the phone's own clock.
import { format } from 'date-fns/format';
import { daysBetween } from '#rules/calendar';
import { serverNow } from '../../api/serverClock';
import { dayName, phoneDate } from './words';

export const phoneTime = (instant) => format(new Date(instant), 'h:mm a');

/** 'Today', 'Yesterday', 'Mar 8', or in another year 'Mar 8, 2026'. */
export function pastDay(instant) {
  const [date, today] = [instant, serverNow()].map((moment) => phoneDate(new Date(moment)));
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy';
  return ['Today', 'Yesterday'][daysBetween(date, today)] ?? dayName(date, pattern);
}

/** The time if it was today, or else the day. */
export function pastMoment(instant) {
  const day = pastDay(instant);
  return day === 'Today' ? phoneTime(instant) : day;
}
