import { LIMITS } from '#rules/limits';
import * as read from './values.js';

const LONGEST_TEXT = 200;
const OLDEST_MONTHS = 18 * 12;

const required = (reader, more) => ({ reader, isRequired: true, ...more });
const optional = (reader, blank, more) => ({ reader, blank, ...more });

/** What every row of a licence repeats. `blank` is what an empty cell means. */
export const CENTER_COLUMNS = {
  licence_no: required(read.licenceNo, {
    aliases: ['license_no', 'licence_number', 'license_number'],
  }),
  name: required(read.text(LONGEST_TEXT)),
  address: required(read.text(LONGEST_TEXT)),
  city: optional(read.text(LONGEST_TEXT), ''),
  state: optional(read.text(LONGEST_TEXT), ''),
  postcode: optional(read.postcode, '', { aliases: ['postal_code', 'zip', 'zip_code'] }),
  phone: optional(read.text(LIMITS.phoneLength), ''),
  lat: required(read.degrees, { aliases: ['latitude'] }),
  lng: required(read.degrees, { aliases: ['longitude', 'lon'] }),
  timezone: required(read.timezone),
  open_time: required(read.time),
  close_time: required(read.closingTime),
  closed_weekdays: optional(read.weekdays, []),
  cancel_hours: optional(read.wholeNumber(0, LIMITS.daysAhead * 24), 24),
};

/** A blank of null is filled in from the age group. */
export const ROOM_COLUMNS = {
  room: optional(read.text(LIMITS.nameLength), null),
  age_group: required(read.ageGroup),
  min_months: optional(read.wholeNumber(0, OLDEST_MONTHS), null),
  max_months: optional(read.wholeNumber(1, OLDEST_MONTHS), null),
  capacity: required(read.wholeNumber(0, LIMITS.capacity)),
  price_hour: required(read.price),
  price_day: required(read.price),
  currency: optional(read.currency, 'USD'),
};

export const COLUMNS = { ...CENTER_COLUMNS, ...ROOM_COLUMNS };
