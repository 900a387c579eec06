import { MINUTE_MS, toMinutes } from '#rules/calendar';
import { dateRefusal, stepAtOrAfter, stepAtOrBefore } from '#rules/slots';
import { dayFrame, localDate } from '../../platform/zones.js';

const later = (a, b) => (a > b ? a : b);
const earlier = (a, b) => (a < b ? a : b);

/**
 * A date at a center, as rules/slots.js describes a day. Its hours are the opening hours drawn in
 * to the half hour, and clear of a clock change, so that an hour paid for is an hour of care.
 */
export function centerDay(center, date, now) {
  const { midnight, steadyFrom, steadyUntil } = dayFrame(center.timezone, date);
  const today = localDate(center.timezone, now);
  const open_time = later(stepAtOrAfter(toMinutes(center.open_time)), steadyFrom);
  const close_time = earlier(stepAtOrBefore(toMinutes(center.close_time)), steadyUntil);
  const minutesGone = Math.min(Math.max((now - midnight) / MINUTE_MS, 0), toMinutes(close_time));
  return {
    date,
    today,
    refusal: dateRefusal(center, date, today),
    open_time,
    close_time,
    earliest_start: later(open_time, stepAtOrAfter(minutesGone)),
    midnight,
  };
}
