// All zone arithmetic lives here. The app does none, because Hermes lacks the Intl data for it.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { LRUCache } from 'lru-cache';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMinutes, toTime, utcDateOf } from '#rules/calendar';
import { STEP_TIMES } from '#rules/slots';

// Clocks change on a quarter hour everywhere, so one look-up serves that long.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const offsets = new LRUCache({ max: 20_000 });
const frames = new LRUCache({ max: 5_000 });

function remembered(cache, key, compute) {
  if (!cache.has(key)) cache.set(key, compute());
  return cache.get(key);
}

const offsetMs = (zone, instant) =>
  remembered(
    offsets,
    `${zone} ${Math.floor(instant / QUARTER_HOUR_MS)}`,
    () => tzOffset(zone, new Date(instant)) * MINUTE_MS,
  );

export const localDate = (zone, instant) => utcDateOf(instant + offsetMs(zone, instant));

/** What a wall clock in the zone shows at an instant. */
export function localMoment(zone, instant) {
  const sinceMidnight = (instant + offsetMs(zone, instant)) % DAY_MS;
  return { date: localDate(zone, instant), time: toTime(Math.floor(sinceMidnight / MINUTE_MS)) };
}

/**
 * Places a date of a zone on the timeline. From `steadyFrom` to `steadyUntil` (the whole day,
 * unless the clocks change) a time is `midnight` plus its minutes. `startsAt` is the instant at
 * which the date begins.
 */
export const dayFrame = (zone, date) =>
  remembered(frames, `${zone} ${date}`, () => {
    const utcMidnight = Date.parse(date);
    const utcNoon = utcMidnight + 12 * HOUR_MS;
    const noonOffset = offsetMs(zone, utcNoon - offsetMs(zone, utcNoon));
    const midnight = utcMidnight - noonOffset;
    const steady = STEP_TIMES.filter(
      (time) => offsetMs(zone, midnight + toMinutes(time) * MINUTE_MS) === noonOffset,
    );
    return {
      midnight,
      startsAt: utcMidnight - offsetMs(zone, midnight - 2 * HOUR_MS),
      steadyFrom: steady[0],
      steadyUntil: steady.at(-1),
    };
  });
