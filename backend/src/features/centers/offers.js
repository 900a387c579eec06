import { ageInMonths, roomTakesAge } from '#rules/age';
import { quote } from '#rules/quote';
import { slotOn } from '#rules/slots';
import { freeSegments } from '#rules/spots';
import { invalid } from '../../platform/errors.js';
import { centerDay } from './day.js';
import { staysIn } from './queries.js';

export const agesOn = (children, date) =>
  children.map((child) => ageInMonths(child.birth_date, date));

export const roomsFor = ({ rooms }, ages) =>
  rooms.filter((room) => ages.some((age) => roomTakesAge(room, age)));

/** The rooms that take any of the ages, each with its spots from one time to another. */
export const roomsWithSpots = (center, ages, fromTime, toTime) =>
  roomsFor(center, ages).map((room) => ({
    ...room,
    segments: freeSegments(room.capacity, staysIn(center, room), fromTime, toTime),
  }));

/** Whether a request names hours or a full day. */
export const namesSlot = ({ full_day, start_time, end_time }) =>
  Boolean(full_day || start_time || end_time);

/** Refuses a slot that is incomplete or backwards. */
export function requireSlot({ date, full_day, start_time, end_time }) {
  if (!date) throw invalid({ date: 'Choose a date.' });
  if (full_day) return;
  if (!start_time) throw invalid({ start_time: 'Choose a start time, or a full day.' });
  if (!end_time) throw invalid({ end_time: 'Choose an end time, or a full day.' });
  if (end_time <= start_time) throw invalid({ end_time: 'The end must be after the start.' });
}

/** Quotes a choice (`{date, full_day, start_time, end_time}`) at a center read with its rooms. */
export function quoteAt(center, choice, ages, now) {
  const day = centerDay(center, choice.date, now);
  const slot = slotOn(day, choice);
  const rooms = roomsWithSpots(center, ages, slot.start_time, slot.end_time);
  const { refusal, seats, spots, price_cents } = quote({ day, slot, rooms, ages });
  return { day, slot, refusal, seats, spots, price_cents };
}

/** A quote as a search shows it. For siblings the price is their total. */
export const toOffer = ({ seats, spots, price_cents }) =>
  seats ? { room_id: seats[0].room.id, spots, price_cents } : null;
