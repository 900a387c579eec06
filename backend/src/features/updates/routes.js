import { UPDATE_TYPES, updateForm } from '#rules/careForms';
import { pagingQuery } from '../../platform/http/paging.js';
import {
  date,
  id,
  idParam,
  integer,
  line,
  oneOf,
  orNull,
  pageOf,
  record,
  shapeOfForm,
  text,
} from '../../platform/http/shapes.js';
import { localTimeFields } from '../attendance/shapes.js';
import { listUpdates, postUpdate } from './service.js';

const updateShape = record({
  id,
  booking_id: id,
  position: { ...integer, description: 'Counts from 1 within a booking' },
  staff_id: id,
  staff_name: text,
  type: oneOf(UPDATE_TYPES),
  text: orNull(text),
  media_key: orNull(id),
  ...localTimeFields,
});

const feedShape = record({ child_name: orNull(text), date, ...pageOf(updateShape).properties });

export function updateRoutes(app, ctx) {
  app.post(
    '/bookings/:id/updates',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Post an update about a child who has been checked in',
        params: idParam,
        headers: record({ 'idempotency-key': line(200) }),
        body: record({ ...shapeOfForm(updateForm).properties, media_key: orNull(id) }),
        response: { 201: updateShape },
      },
    },
    async ({ caller, params, body, headers }, reply) => {
      const update = await postUpdate(ctx, caller, params.id, body, headers['idempotency-key']);
      return reply.code(201).send(update);
    },
  );

  app.get(
    '/bookings/:id/updates',
    {
      config: { access: 'any' },
      schema: {
        summary: 'A booking’s updates, newest first, for its parent or the center’s staff',
        params: idParam,
        querystring: record(pagingQuery),
        response: { 200: feedShape },
      },
    },
    ({ caller, params, query }) => listUpdates(ctx, caller, params.id, query),
  );
}
