// Each reader turns a cell's text, as people and spreadsheets write it, into one value.
import { AGE_GROUPS } from '#rules/age';
import { toTime, WEEKDAYS } from '#rules/calendar';
import { LIMITS } from '#rules/limits';
import { parseCents } from '#rules/price';
import { BadValue } from './problems.js';

export const lettersOf = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const text = (maxLength) => (cell) => {
  if (cell.length > maxLength) throw new BadValue(`is longer than ${maxLength} characters.`);
  if (/[\p{Cc}\uFFFD]/u.test(cell)) {
    throw new BadValue('holds an unreadable character. Retype it, and save as "CSV UTF-8".');
  }
  if (/^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/.test(cell)) {
    throw new BadValue('is a spreadsheet’s error, not a value.');
  }
  return cell;
};

export function licenceNo(cell) {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    throw new BadValue('was rounded by a spreadsheet. Format the column as text, and retype it.');
  }
  return text(64)(cell);
}

export function postcode(cell) {
  if (/^\d+[.,]\d/.test(cell)) {
    throw new BadValue('was saved as a number. Format the column as text, and retype it.');
  }
  return text(20)(cell);
}

export const wholeNumber = (min, max) => (cell) => {
  const number = Number(/^(\d+)([.,]0{1,2})?$/.exec(cell)?.[1]);
  if (number >= min && number <= max) return number;
  throw new BadValue(`is not a whole number from ${min} to ${max}.`);
};

export function degrees(cell) {
  const number = cell.replace(/^[−–]/, '-').replace(',', '.').replace(/ ?°$/, '');
  if (/^[+-]?\d{1,3}(\.\d+)?$/.test(number) && Math.abs(number) <= 180) return Number(number);
  throw new BadValue('is not in decimal degrees from -180 to 180, such as -77.0365.');
}

// A separator of thousands is only sure when cents follow it.
const THOUSANDS = /(?<=\d)[,. '](?=\d{3}[.,]\d{2}(?!\d))/;

export function price(cell) {
  const cents = parseCents(cell.replace(THOUSANDS, ''));
  if (cents === null) throw new BadValue('is not a price such as 15.00.');
  if (cents < 1 || cents > LIMITS.priceCents) {
    throw new BadValue(`is not a price from 0.01 to ${LIMITS.priceCents / 100}.`);
  }
  return cents;
}

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export function currency(cell) {
  if (CURRENCIES.has(cell.toUpperCase())) return cell.toUpperCase();
  throw new BadValue('is not a currency code such as USD.');
}

const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?m\.?)?$/i;

export function time(cell) {
  const [, hourText, minutes = 0, half] = TIME.exec(cell) ?? [];
  const hour = Number(hourText);
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  const sinceMidnight = hourOfDay * 60 + Number(minutes);
  if (sinceMidnight <= 24 * 60 && (!half || (hour >= 1 && hour <= 12)))
    return toTime(sinceMidnight);
  throw new BadValue('is not a time such as 07:00 or 6:30 PM.');
}

export const closingTime = (cell) => time(cell).replace('00:00', '24:00');

const zones = new Map();

function lookUpZone(name) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return null;
  }
}

export function timezone(cell) {
  if (!zones.has(cell)) zones.set(cell, lookUpZone(cell.replaceAll(' ', '_')));
  // Intl also takes EST and the like, which would be an hour off all summer.
  if (/\/|^UTC$/.test(zones.get(cell))) return zones.get(cell);
  throw new BadValue('is not a known time zone. Use a name such as America/New_York.');
}

const AGE_GROUP_NAMES = new Map(
  Object.entries(AGE_GROUPS).flatMap(([key, { label }]) =>
    [key, `${key}s`, lettersOf(label)].map((name) => [name, key]),
  ),
);

export const ageGroupNamed = (name) => AGE_GROUP_NAMES.get(lettersOf(name));

export function ageGroup(cell) {
  const group = ageGroupNamed(cell);
  if (!group) throw new BadValue(`is not one of ${Object.keys(AGE_GROUPS).join(', ')}.`);
  return group;
}

const DAY_NAMES = [
  'sundays',
  'mondays',
  'tuesdays',
  'wednesdays',
  'thursdays',
  'fridays',
  'saturdays',
];

function dayNumber(word) {
  const day = word.length >= 2 ? DAY_NAMES.findIndex((name) => name.startsWith(word)) : -1;
  if (day < 0) throw new BadValue('is not a list of weekdays such as "sat sun".');
  return day;
}

/** One day, or a range such as fri-sun. */
function dayNumbers(part) {
  const days = part.split('-').map(dayNumber);
  if (days.length !== 2) return days;
  const [first, last] = days;
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
}

export function weekdays(cell) {
  if (/^(none|-)$/i.test(cell)) return [];
  const parts = cell
    .toLowerCase()
    .replace(/weekends?/, 'sat sun')
    .replace(/ ?[-–] ?| to /g, '-')
    .split(/(?:[ ,;/|&.]|\band\b)+/);
  const closed = parts.filter(Boolean).flatMap(dayNumbers);
  return WEEKDAYS.filter((_, day) => closed.includes(day));
}
