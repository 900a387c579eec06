import { MINUTE_MS } from '#rules/calendar';
import { UserError } from '../errors.js';

/** A route's `config.rateLimit`: `max` calls in so many minutes for each key. */
export const attempts = (max, minutes, keyGenerator) => ({
  max,
  timeWindow: minutes * MINUTE_MS,
  keyGenerator,
  errorResponseBuilder: (request, { after }) =>
    new UserError(429, 'too_many_attempts', `Too many attempts. Try again in ${after}.`),
});

export const byCaller = (request) => request.caller.id;
export const byAddress = (request) => request.ip;
