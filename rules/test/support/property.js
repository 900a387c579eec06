import fc from 'fast-check';
import { STEP_TIMES } from '../../slots.js';

/** Checks a claim against generated values, the same ones on every run. */
export const holdsFor = (arbitraries, claim, numRuns = 1000) =>
  fc.assert(fc.property(fc.record(arbitraries), claim), { seed: 20270308, numRuns });

/** A stay on the half hour, with its steps from midnight as `from` and `to`. */
export const anyStay = (first = 0, last = 48) =>
  fc
    .uniqueArray(fc.integer({ min: first, max: last }), { minLength: 2, maxLength: 2 })
    .map((steps) => steps.sort((a, b) => a - b))
    .map(([from, to]) => ({ from, to, start_time: STEP_TIMES[from], end_time: STEP_TIMES[to] }));

export const hours = (start_time, end_time) => ({ full_day: false, start_time, end_time });
