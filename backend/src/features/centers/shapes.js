import { AGE_GROUPS } from '#rules/age';
import { LIMITS } from '#rules/limits';
import {
  date,
  flag,
  halfHour,
  id,
  integer,
  latitude,
  listOf,
  longitude,
  oneOf,
  orNull,
  record,
  text,
} from '../../platform/http/shapes.js';

export const childIds = listOf(id, { minItems: 1, maxItems: LIMITS.liveHolds, uniqueItems: true });

export const choiceFields = { date, full_day: flag, start_time: halfHour, end_time: halfHour };

export const boundsFields = { south: latitude, north: latitude, west: longitude, east: longitude };

export const roomFields = {
  id,
  center_id: id,
  name: text,
  age_group: oneOf(Object.keys(AGE_GROUPS)),
  min_months: integer,
  max_months: integer,
  capacity: integer,
  price_hour_cents: integer,
  price_day_cents: integer,
  currency: text,
};

export const placedFields = {
  id,
  name: text,
  address: text,
  city: text,
  lat: latitude,
  lng: longitude,
};

/** What every listing of a center shows alike. */
export const fixedFields = { ...placedFields, open_time: text, close_time: text };

/** What a listing shows for one search. */
export const searchedFields = {
  today: date,
  distance_m: integer,
  currency: orNull(text),
  from_hour_cents: orNull(integer),
  offer: orNull(record({ room_id: id, spots: integer, price_cents: integer })),
  refusal: { ...orNull(text), description: 'The 409 code that a hold would meet' },
};

export const listingFields = { ...fixedFields, ...searchedFields };

export const centerShape = record({
  ...fixedFields,
  today: date,
  state: text,
  postcode: text,
  phone: text,
  licence_no: text,
  verified: flag,
  timezone: text,
  cancel_hours: integer,
  closed_weekdays: listOf(text),
  closed_dates: listOf(date),
  rooms: listOf(record(roomFields)),
});

export const availabilityShape = record({
  day: record({
    date,
    today: date,
    refusal: orNull(text),
    open_time: halfHour,
    close_time: halfHour,
    earliest_start: halfHour,
    midnight: { ...integer, description: 'Epoch milliseconds from which the day’s times count' },
  }),
  rooms: listOf(
    record({ ...roomFields, segments: listOf(record({ start_time: halfHour, spots: integer })) }),
  ),
});
