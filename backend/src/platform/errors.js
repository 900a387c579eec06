import { MINUTE_MS } from '#rules/calendar';
import { REFUSALS } from '#rules/refusals';

/** An error whose message is written for the person who caused it. */
export class UserError extends Error {
  constructor(status, code, message, { fields = {}, ...details } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, details });
  }
}

/** Bad input, as messages by field path. */
export const invalid = (fields) =>
  new UserError(400, 'invalid_input', [...new Set(Object.values(fields))].join(' '), { fields });

export const unauthorized = (message = 'Your session has ended. Sign in again.') =>
  new UserError(401, 'unauthorized', message);

export const forbidden = (message) => new UserError(403, 'forbidden', message);

export const notFound = (thing) => new UserError(404, 'not_found', `That ${thing} was not found.`);

/** A refusal by a rule. */
export const refused = (code, message = REFUSALS[code], details = undefined) =>
  new UserError(409, code, message, details);

export const unavailable = (message = 'The service is busy right now. Try again in a moment.') =>
  new UserError(503, 'unavailable', message);

export function tooManyAttempts(waitMs) {
  const minutes = Math.max(Math.ceil(waitMs / MINUTE_MS), 1);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new UserError(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`, {
    retry_after_seconds: Math.ceil(waitMs / 1000),
  });
}

/** Passes a row through, or answers 404 for a missing one. */
export function found(row, thing) {
  if (!row) throw notFound(thing);
  return row;
}
