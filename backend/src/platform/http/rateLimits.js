import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '#rules/calendar';
import { tooManyAttempts } from '../errors.js';

/** A route's `config.rateLimit`: `max` calls in so many minutes for each key, in each process. */
export const attempts = (max, minutes, keyGenerator) => ({
  max,
  timeWindow: minutes * MINUTE_MS,
  keyGenerator,
  errorResponseBuilder: (request, { ttl }) => tooManyAttempts(ttl),
});

export const byCaller = (request) => request.caller.id;

/** An IPv6 household has a whole /64 to itself, which counts as one address. */
export const byAddress = (request) => normalizeIP(request.ip ?? '');
