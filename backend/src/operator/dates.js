import { addDays, daysBetween, isCalendarDate } from '#rules/calendar';

const LONGEST_RANGE_DAYS = 366;

export function readDate(text) {
  if (!isCalendarDate(text)) throw new Error(`"${text}" is not a date. Write it as 2027-12-24.`);
  return text;
}

function readRange(text) {
  const [first, last = first, ...more] = text.split('..').map(readDate);
  const days = daysBetween(first, last) + 1;
  if (more.length > 0 || days < 1 || days > LONGEST_RANGE_DAYS) {
    throw new Error(`"${text}" is not a range FIRST..LAST of 1 to ${LONGEST_RANGE_DAYS} days.`);
  }
  return Array.from({ length: days }, (_, day) => addDays(first, day));
}

/** Dates, and ranges such as 2027-12-24..2027-12-31, as a sorted list of dates. */
export const readDates = (texts) => [...new Set(texts.flatMap(readRange))].sort();
