import { NOTICE_KINDS, PREFERENCES } from '#rules/notices';
import { pagingQuery } from '../../platform/http/paging.js';
import {
  date,
  flag,
  halfHour,
  id,
  instant,
  integer,
  line,
  listOf,
  noContent,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
} from '../../platform/http/shapes.js';
import { markSeen } from './queries.js';
import {
  getPreferences,
  listComingReminders,
  listNotices,
  setPreferences,
  setPushToken,
} from './service.js';

const config = { access: 'any' };
const querystring = record(pagingQuery);
const preferences = record(Object.fromEntries(PREFERENCES.map((kind) => [kind, flag])));
const noticeId = { ...integer, minimum: 1, maximum: Number.MAX_SAFE_INTEGER };

const notices = pageOf(
  record({
    id: integer,
    kind: oneOf(NOTICE_KINDS),
    due_at: instant,
    seen: flag,
    center_id: id,
    center_name: text,
    booking_id: orNull(id),
    child_name: orNull(text),
    date: orNull(date),
    start_time: orNull(halfHour),
    is_current: { ...flag, description: 'Whether its booking’s time is ahead, with no check-in' },
    cancel_reason: orNull(text),
    refund_cents: orNull(integer),
    refund_pending: flag,
    currency: orNull(text),
    parent_id: { ...orNull(id), description: 'Of a message’s thread' },
    parent_name: orNull(text),
  }),
);

export function notificationRoutes(app, ctx) {
  app.get(
    '/me/notifications',
    {
      config,
      schema: {
        summary: 'The notices that have come due, latest first',
        querystring,
        response: { 200: notices },
      },
    },
    ({ caller, query }) => listNotices(ctx, caller.id, query),
  );

  app.post(
    '/me/notifications/seen',
    {
      config,
      schema: {
        summary: 'Mark notices as seen',
        body: record({ ids: listOf(noticeId, { maxItems: pagingQuery.limit.maximum }) }, ['ids']),
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await markSeen(ctx.db, caller.id, body.ids, ctx.clock.now());
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/reminders',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'The reminders still to come, soonest first, for a phone to schedule',
        querystring,
        response: { 200: notices },
      },
    },
    ({ caller, query }) => listComingReminders(ctx, caller.id, query),
  );

  app.get(
    '/me/notif-prefs',
    { config, schema: { summary: 'Which notices are on', response: { 200: preferences } } },
    ({ caller }) => getPreferences(ctx, caller.id),
  );

  app.patch(
    '/me/notif-prefs',
    {
      config,
      schema: {
        summary: 'Turn the given notices on or off',
        body: preferences,
        response: { 200: preferences },
      },
    },
    ({ caller, body }) => setPreferences(ctx, caller.id, body),
  );

  app.put(
    '/me/push-token',
    {
      config,
      schema: {
        summary: 'Store the phone’s push token, or forget it with null',
        body: record({ push_token: orNull(line(1024)) }, ['push_token']),
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await setPushToken(ctx, caller.id, body.push_token);
      return reply.code(204).send();
    },
  );
}
