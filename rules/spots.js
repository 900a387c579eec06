import { toMinutes } from './calendar.js';
import { STEP_MINUTES, STEP_TIMES } from './slots.js';

const stepOf = (time) => toMinutes(time) / STEP_MINUTES;

/** How many of the stays are in the room in each half-open half hour from one time to another. */
export function headcounts(stays, fromTime, toTime) {
  const first = stepOf(fromTime);
  const counts = new Array(Math.max(stepOf(toTime) - first, 0)).fill(0);
  for (const stay of stays) {
    const end = Math.min(stepOf(stay.end_time) - first, counts.length);
    for (let step = Math.max(stepOf(stay.start_time) - first, 0); step < end; step++)
      counts[step]++;
  }
  return counts;
}

/** The spots left in each half hour. A room that is over its capacity reads 0. */
export function freeSegments(capacity, stays, fromTime, toTime) {
  const first = stepOf(fromTime);
  return headcounts(stays, fromTime, toTime).map((count, step) => ({
    start_time: STEP_TIMES[first + step],
    spots: Math.max(capacity - count, 0),
  }));
}

export const slotCovers = (slot, time) => slot.start_time <= time && time < slot.end_time;

/** The spots that are free for the whole of a slot. */
export function spotsThroughout(segments, slot) {
  let fewest = null;
  for (const { start_time, spots } of segments) {
    if (slotCovers(slot, start_time)) fewest = Math.min(fewest ?? spots, spots);
  }
  return fewest ?? 0;
}
