import { unavailable, UserError } from '../errors.js';

const RETRY_AFTER_SECONDS = 2;

const CLIENT_ERROR_CODES = { 413: 'too_large', 415: 'unsupported_type', 429: 'too_many_attempts' };

const STORAGE_OUTAGE = /^E(NOSPC|DQUOT|FBIG|ROFS|IO|MFILE|NFILE|STALE)$/;

function toUserError(error, request, db) {
  if (error instanceof UserError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new UserError(413, 'too_large', `A request can hold at most ${kilobytes} KB.`);
  }
  const { statusCode, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new UserError(statusCode, CLIENT_ERROR_CODES[statusCode] ?? 'invalid_input', message);
  }
  if (STORAGE_OUTAGE.test(error.code) || db.engine.isOutage(error)) return unavailable();
  return new UserError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** The one place where a thrown error becomes `{error: {code, message, fields}}`. */
export const errorHandler = (ctx) => (error, request, reply) => {
  const { status, code, message, fields, details } = toUserError(error, request, ctx.db);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (details.retry_after_seconds) reply.header('retry-after', details.retry_after_seconds);
  reply.code(status).send({ error: { code, message, fields, ...details } });
};
