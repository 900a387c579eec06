// Dates ('2027-03-14') and times ('09:30') are plain text with no zone, and sort as text.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The date on which an instant falls in UTC. */
export const utcDateOf = (instant) => new Date(instant).toISOString().slice(0, 10);

// A search reads thousands of dates and times, and this is many times quicker than slicing them.
const ZERO = '0'.charCodeAt(0);
const pairAt = (text, at) => (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;

export const dateParts = (date) => [
  pairAt(date, 0) * 100 + pairAt(date, 2),
  pairAt(date, 5),
  pairAt(date, 8),
];

const DAYS_BEFORE_1970 = 719_469;

/** Days since 1970-01-01, which was a Thursday. Date.UTC would take several times as long. */
function dayNumber(date) {
  const [year, month, day] = dateParts(date);
  // Years are counted from March, so that a leap day comes last.
  const years = month < 3 ? year - 1 : year;
  const leapDays = Math.floor(years / 4) - Math.floor(years / 100) + Math.floor(years / 400);
  const daysBeforeMonth = Math.floor((153 * ((month + 9) % 12) + 2) / 5);
  return years * 365 + leapDays + daysBeforeMonth + day - DAYS_BEFORE_1970;
}

export const daysInMonth = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

export function isCalendarDate(text) {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const [year, month, day] = dateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

export const addDays = (date, days) => utcDateOf((dayNumber(date) + days) * DAY_MS);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

export const weekdayOf = (date) => WEEKDAYS.at((dayNumber(date) + 4) % 7);

export const toMinutes = (time) => pairAt(time, 0) * 60 + pairAt(time, 3);

const twoDigits = (number) => String(number).padStart(2, '0');

export const toTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
