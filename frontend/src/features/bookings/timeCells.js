// The half hours of Book's grid. A cell is `{time, note}`, with `change` if it can be picked, or
// with `wanted`, the slot to find others for, if it is full.
import { toMinutes, toTime } from '#rules/calendar';
import { MINIMUM_MINUTES, slotMinutes, STEP_MINUTES, STEP_TIMES } from '#rules/slots';
import { money } from '../../common/utils/words';

const TOO_SHORT = `Under ${MINIMUM_MINUTES / 60} h`;

const timesOf = ({ day }) =>
  STEP_TIMES.filter((time) => time >= day.open_time && time <= day.close_time);

const hourly = (start_time, minutes) => ({
  full_day: false,
  start_time,
  end_time: toTime(toMinutes(start_time) + minutes),
});

/** The present length of care from another start, or as much of it as can be booked there. */
function longestFrom(plan, time, slot) {
  if (slot.full_day) {
    const fullDay = { ...slot, start_time: time };
    return plan.check(fullDay).refusal ? null : { drop_off: time };
  }
  for (
    let minutes = Math.max(slotMinutes(slot), MINIMUM_MINUTES);
    minutes >= MINIMUM_MINUTES;
    minutes -= STEP_MINUTES
  ) {
    const { start_time, end_time } = hourly(time, minutes);
    if (!plan.check(hourly(time, minutes)).refusal) return { start_time, end_time };
  }
  return null;
}

function dropOffCell(plan, time, slot, childCount) {
  if (time === plan.day.close_time) return { time, note: 'Closes' };
  if (time < plan.day.earliest_start) return { time, note: 'Passed' };
  const spots = plan.spotsAt(time);
  const change = longestFrom(plan, time, slot);
  if (change) return { time, note: `${spots} left`, change };

  if (plan.isTaken(hourly(time, STEP_MINUTES))) return { time, note: 'Booked' };
  const wanted = slot.full_day ? { ...slot, start_time: time } : hourly(time, slotMinutes(slot));
  const { refusal } = plan.check(slot.full_day ? wanted : hourly(time, MINIMUM_MINUTES));
  if (refusal === 'child_already_booked') return { time, note: 'Overlaps' };
  if (refusal !== 'slot_full') return { time, note: TOO_SHORT };
  if (wanted.end_time > plan.day.close_time) wanted.end_time = plan.day.close_time;
  if (spots === 0) return { time, note: 'Full', wanted };
  return { time, note: spots < childCount ? `Only ${spots} left` : 'Full later', wanted };
}

export const dropOffCells = (plan, slot, childCount) =>
  timesOf(plan).map((time) => dropOffCell(plan, time, slot, childCount));

const PICK_UP_NOTES = {
  slot_full: 'Full',
  child_already_booked: 'Overlaps',
  too_short: TOO_SHORT,
  in_the_past: 'Passed',
  outside_hours: 'Closed',
};

/** Each pick-up that can be had shows what the whole stay would cost. */
export const pickUpCells = (plan, slot) =>
  timesOf(plan).map((time) => {
    if (time <= slot.start_time)
      return { time, note: time === slot.start_time ? 'Drop-off' : 'Too early' };
    const wanted = { ...slot, end_time: time };
    const { refusal, price_cents, seats } = plan.check(wanted);
    if (refusal)
      return {
        time,
        note: PICK_UP_NOTES[refusal],
        wanted: refusal === 'slot_full' ? wanted : undefined,
      };
    return {
      time,
      note: money(price_cents, seats[0].room.currency, { brief: true }),
      change: { end_time: time },
    };
  });
