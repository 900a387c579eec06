// Values as people read them. Dates and times arrive center-local, and are shown as they are.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, toMinutes } from '#rules/calendar';

export const METRES_PER_MILE = 1609.344;

const moneyFormats = new Map();

/** '$45.00', or with `brief`, '$45' where there are no cents. */
export function money(cents, currency, { brief = false } = {}) {
  const digits = brief && cents % 100 === 0 ? 0 : 2;
  const key = currency + digits;
  if (!moneyFormats.has(key)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    moneyFormats.set(key, new Intl.NumberFormat('en-US', options));
  }
  return moneyFormats.get(key).format(cents / 100);
}

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** 'Maya', 'Maya and Leo', 'Maya, Leo and Ana'. */
export const listed = (names) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');

export const firstName = (name) => name.split(' ')[0];

/** '9:30 AM', or with `brief`, '9 AM' on the hour. */
export function clockTime(time, { brief = false } = {}) {
  const hours = Math.floor(toMinutes(time) / 60) % 24;
  const minutes = brief && time.endsWith(':00') ? '' : time.slice(2);
  return `${hours % 12 || 12}${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

export const timeRange = (from, until, options) =>
  `${clockTime(from, options)} – ${clockTime(until, options)}`;

/** 'Wed, Mar 10', or any other date-fns pattern. */
export const dayName = (date, pattern = 'EEE, MMM d') => format(parseISO(date), pattern);

export const nearDayName = (date, today, pattern) =>
  ({ 0: 'Today', 1: 'Tomorrow' })[daysBetween(today, date)] ?? dayName(date, pattern);

/** The calendar date that a Date falls on in the phone's own zone. */
export const phoneDate = (moment = new Date()) => format(moment, 'yyyy-MM-dd');

export const miles = (metres) =>
  `${(metres / METRES_PER_MILE).toFixed(metres < 16_000 ? 1 : 0)} mi`;

export function ageName(months) {
  return months < 24 ? counted(months, 'month') : counted(Math.floor(months / 12), 'year');
}

/** '9:05' */
export function countdown(ms) {
  const seconds = Math.max(Math.ceil(ms / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
