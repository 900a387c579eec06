// All zone arithmetic lives here. The app does none, because Hermes lacks the Intl data for it.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMinutes, toTime, utcDateOf } from '#rules/calendar';
import { STEP_TIMES } from '#rules/slots';

const KEPT_PER_ZONE = 1000;

/** Remembers what `compute(zone, key)` gives. Asking Intl takes far longer than a request may. */
function remembered(compute) {
  const caches = new Map();
  return (zone, key) => {
    const cache = caches.get(zone);
    const known = cache?.get(key);
    if (known) return known;
    const value = compute(zone, key);
    if (cache?.size < KEPT_PER_ZONE) cache.set(key, value);
    else caches.set(zone, new Map([[key, value]]));
    return value;
  };
}

// Clocks and dates change on a quarter hour everywhere, so one look-up serves that long.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const quarterIn = remembered((zone, quarter) => {
  const begins = quarter * QUARTER_HOUR_MS;
  const offsetMs = tzOffset(zone, new Date(begins)) * MINUTE_MS;
  return { offsetMs, date: utcDateOf(begins + offsetMs) };
});

const zoneAt = (zone, instant) => quarterIn(zone, Math.floor(instant / QUARTER_HOUR_MS));

const offsetMs = (zone, instant) => zoneAt(zone, instant).offsetMs;

export const localDate = (zone, instant) => zoneAt(zone, instant).date;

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
export const dayFrame = remembered((zone, date) => {
  const utcMidnight = Date.parse(date);
  const utcNoon = utcMidnight + 12 * HOUR_MS;
  const noonOffset = offsetMs(zone, utcNoon - offsetMs(zone, utcNoon));
  const midnight = utcMidnight - noonOffset;
  const isSteady = (time) => offsetMs(zone, midnight + toMinutes(time) * MINUTE_MS) === noonOffset;
  // Where the clocks go back at midnight, the night before's offset gives an hour too early.
  const byNightBefore = utcMidnight - offsetMs(zone, midnight - 2 * HOUR_MS);
  return {
    midnight,
    startsAt: localDate(zone, byNightBefore) === date ? byNightBefore : midnight,
    steadyFrom: STEP_TIMES.find(isSteady),
    steadyUntil: STEP_TIMES.findLast(isSteady),
  };
});
