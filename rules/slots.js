// A slot is `{full_day, start_time, end_time}` on a center's day.
// A day is `{date, refusal, open_time, close_time, earliest_start, midnight}`, where `midnight`
// is the instant from which that day's opening hours are counted.
import { daysBetween, MINUTE_MS, toMinutes, toTime, weekdayOf } from './calendar.js';
import { LIMITS } from './limits.js';

export const STEP_MINUTES = 30;
export const MINIMUM_MINUTES = 120;

/** Every step of a day, '00:00' to '24:00'. */
export const STEP_TIMES = Array.from({ length: (24 * 60) / STEP_MINUTES + 1 }, (_, step) =>
  toTime(step * STEP_MINUTES),
);

export const stepAtOrAfter = (minutes) => STEP_TIMES[Math.ceil(minutes / STEP_MINUTES)];
export const stepAtOrBefore = (minutes) => STEP_TIMES[Math.floor(minutes / STEP_MINUTES)];

export const slotMinutes = (slot) => toMinutes(slot.end_time) - toMinutes(slot.start_time);

export const instantOn = (day, time) => day.midnight + toMinutes(time) * MINUTE_MS;

export const isClosedOn = (center, date) =>
  center.closed_dates.includes(date) || center.closed_weekdays.includes(weekdayOf(date));

/** Why nothing can be booked at a center on a date, or null. */
export function dateRefusal(center, date, today) {
  if (date < today) return 'in_the_past';
  if (daysBetween(today, date) > LIMITS.daysAhead) return 'too_far_ahead';
  return isClosedOn(center, date) ? 'center_closed' : null;
}

/** Fills in what a full day leaves open: it runs from drop-off, or the first start, to closing. */
export function slotOn(day, { full_day, start_time, end_time }) {
  if (!full_day) return { full_day: false, start_time, end_time };
  return { full_day: true, start_time: start_time ?? day.earliest_start, end_time: day.close_time };
}

/** Why a slot cannot be booked on a day, whatever the spots, or null. */
export function slotRefusal(day, slot) {
  if (day.refusal) return day.refusal;
  if (day.earliest_start >= day.close_time) return 'in_the_past';
  const { start_time, end_time } = slot;
  if (start_time < day.open_time || start_time >= day.close_time || end_time > day.close_time) {
    return 'outside_hours';
  }
  if (start_time < day.earliest_start) return 'in_the_past';
  return slotMinutes(slot) < MINIMUM_MINUTES ? 'too_short' : null;
}

/** Whether a slot shares any time with a stay given as instants, which may be in another zone. */
export const slotOverlaps = (day, slot, startsAt, endsAt) =>
  instantOn(day, slot.start_time) < endsAt && startsAt < instantOn(day, slot.end_time);

/** The same length of care at each other start of the day, the nearest first. */
export function shiftedSlots(day, slot) {
  const start = toMinutes(slot.start_time);
  const distance = (time) => Math.abs(toMinutes(time) - start);
  return STEP_TIMES.filter((time) => time !== slot.start_time)
    .sort((a, b) => distance(a) - distance(b))
    .map((start_time) => {
      const end_time = toTime(toMinutes(start_time) + Math.max(slotMinutes(slot), MINIMUM_MINUTES));
      return slotOn(day, { full_day: slot.full_day, start_time, end_time });
    })
    .filter((shifted) => !slotRefusal(day, shifted));
}
