import { messageForm } from '#rules/messageForms';
import { pagingQuery } from '../../platform/http/paging.js';
import { attempts, byCaller } from '../../platform/http/rateLimits.js';
import {
  flag,
  id,
  idParam,
  instant,
  integer,
  line,
  noContent,
  orNull,
  pageOf,
  record,
  shapeOfForm,
  text,
} from '../../platform/http/shapes.js';
import { countUnread } from './queries.js';
import { listMessages, listThreads, readThrough, sendMessage } from './service.js';

const config = { access: 'any' };

const otherSide = {
  center_id: { ...id, description: 'Named by a parent' },
  parent_id: { ...id, description: 'Named by staff' },
};

const message = record({
  id,
  center_id: id,
  parent_id: id,
  sender_id: id,
  sender_name: text,
  body: text,
  created_at: instant,
  read_at: orNull(instant),
});

const thread = record({
  center_id: id,
  center_name: text,
  parent_id: id,
  parent_name: text,
  unread: integer,
  last_message: record({ preview: text, from_parent: flag, created_at: instant }),
});

export function messageRoutes(app, ctx) {
  app.post(
    '/messages',
    {
      config: { ...config, rateLimit: attempts(60, 5, byCaller) },
      schema: {
        summary: 'Write to a center, or as staff to a parent',
        headers: record({ 'idempotency-key': line(200) }),
        body: record({ ...otherSide, ...shapeOfForm(messageForm).properties }),
        response: { 201: message },
      },
    },
    async ({ caller, body, headers }, reply) =>
      reply.code(201).send(await sendMessage(ctx, caller, body, headers['idempotency-key'])),
  );

  app.get(
    '/messages',
    {
      config,
      schema: {
        summary: 'One thread’s messages, latest first',
        querystring: record({ ...otherSide, ...pagingQuery }),
        response: { 200: pageOf(message) },
      },
    },
    ({ caller, query }) => listMessages(ctx, caller, query),
  );

  app.get(
    '/messages/threads',
    {
      config,
      schema: {
        summary: 'The parent’s threads or the center’s inbox, latest first',
        querystring: record(pagingQuery),
        response: { 200: pageOf(thread) },
      },
    },
    ({ caller, query }) => listThreads(ctx, caller, query),
  );

  app.get(
    '/messages/unread',
    {
      config,
      schema: {
        summary: 'How many messages wait, over all threads',
        response: { 200: record({ unread: integer }) },
      },
    },
    ({ caller }) => countUnread(ctx.db, caller),
  );

  app.post(
    '/messages/:id/read',
    {
      config,
      schema: {
        summary: 'Mark a thread as read up to this message',
        params: idParam,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await readThrough(ctx, caller, params.id);
      return reply.code(204).send();
    },
  );
}
