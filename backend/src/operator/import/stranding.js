import { ageInMonths } from '#rules/age';
import { weekdayOf } from '#rules/calendar';
import { instantOn } from '#rules/slots';
import { centerDay } from '../../features/centers/day.js';

/** The column whose new value would leave a booking without its care, or undefined. */
function strandedBy(booking, center, room, now) {
  const day = centerDay(center, booking.date, now);
  const age = ageInMonths(booking.birth_date, booking.date);
  const strands = {
    timezone: instantOn(day, booking.start_time) !== booking.starts_at,
    closed_weekdays: center.closed_weekdays.includes(weekdayOf(booking.date)),
    open_time: booking.start_time < day.open_time,
    close_time: booking.end_time > day.close_time,
    min_months: room && age < room.min_months,
    max_months: room && age >= room.max_months,
  };
  return Object.keys(strands).find((column) => strands[column]);
}

/** Sorts out what merged listings would strand: `holds` to release, and paid ones as `problems`. */
export function findStranded(bookings, merges, now) {
  const byCenter = new Map(merges.map((merge) => [merge.center.id, merge]));
  const holds = [];
  const problems = [];
  for (const booking of bookings) {
    const merge = byCenter.get(booking.center_id);
    const listed = merge.rooms.find(({ room }) => room.id === booking.room_id);
    const column = strandedBy(booking, merge.center, listed?.room, now);
    if (!column) continue;
    const { id, date, start_time, end_time, paid_at } = booking;
    if (paid_at === null) holds.push(booking);
    else {
      const cause = `this would strand the paid booking ${id} on ${date}, ${start_time} to ${end_time}. Cancel it first, or import after that date.`;
      problems.push({ row: (listed ?? merge).row, column, cause });
    }
  }
  return { holds, problems };
}
