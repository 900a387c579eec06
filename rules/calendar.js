// Dates ('2027-03-14') and times ('09:30') are plain text with no zone, and sort as text.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The date on which an instant falls in UTC. */
export const utcDateOf = (instant) => new Date(instant).toISOString().slice(0, 10);

export const dateParts = (date) => date.split('-').map(Number);

export const daysInMonth = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

export function isCalendarDate(text) {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const [year, month, day] = dateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

export const addDays = (date, days) => utcDateOf(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const weekdayOf = (date) => WEEKDAYS[new Date(date).getUTCDay()];

export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

const twoDigits = (number) => String(number).padStart(2, '0');

export const toTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
