import { LIMITS } from '#rules/limits';
import { pagingQuery } from '../../platform/http/paging.js';
import {
  halfHour,
  id,
  idParam,
  line,
  listOf,
  oneOf,
  orNull,
  pageOf,
  record,
} from '../../platform/http/shapes.js';
import { childIds, choiceFields } from '../centers/shapes.js';
import { findAlternatives } from './alternatives.js';
import { cancelByParent } from './cancelling.js';
import { holdSpots } from './holds.js';
import { presentBooking } from './present.js';
import {
  getOwnBooking,
  listBookings,
  presentCheckout,
  showBooking,
  showCheckout,
} from './service.js';
import { alternativesShape, bookingShape, checkoutShape, expectedPrice } from './shapes.js';

const config = { access: 'parent' };
const headers = record({ 'idempotency-key': line(200) });

const holdFields = {
  center_id: id,
  ...choiceFields,
  start_time: orNull(halfHour),
  end_time: orNull(halfHour),
  expected_price_cents: expectedPrice,
  replaces: {
    ...listOf(id, { maxItems: LIMITS.liveHolds }),
    description: 'Own unpaid holds to release if this one is taken',
  },
};

export function bookingRoutes(app, ctx) {
  const hold = (request, child_ids) =>
    holdSpots(
      ctx,
      request.caller.id,
      { ...request.body, child_ids },
      request.headers['idempotency-key'],
    );

  app.post(
    '/bookings',
    {
      config,
      schema: {
        summary: 'Hold a spot for one child',
        headers,
        body: record({ child_id: id, ...holdFields }, ['center_id', 'child_id', 'date']),
        response: { 201: bookingShape },
      },
    },
    async (request, reply) => {
      const [booking] = await hold(request, [request.body.child_id]);
      return reply.code(201).send(presentBooking(booking, ctx.clock.now()));
    },
  );

  app.post(
    '/checkouts',
    {
      config,
      schema: {
        summary: 'Hold a spot for each of several children, or for none',
        headers,
        body: record({ child_ids: childIds, ...holdFields }, ['center_id', 'child_ids', 'date']),
        response: { 201: checkoutShape },
      },
    },
    async (request, reply) => {
      const { child_ids } = request.body;
      const held = await hold(request, child_ids);
      const bookings = held.toSorted(
        (a, b) => child_ids.indexOf(a.child_id) - child_ids.indexOf(b.child_id),
      );
      return reply.code(201).send(presentCheckout(bookings, ctx.clock.now()));
    },
  );

  app.get(
    '/checkouts/:id',
    {
      config,
      schema: {
        summary: 'The bookings that were held together',
        params: idParam,
        response: { 200: checkoutShape },
      },
    },
    ({ caller, params }) => showCheckout(ctx, caller.id, params.id),
  );

  app.get(
    '/bookings',
    {
      config,
      schema: {
        summary: 'The parent’s bookings. Upcoming ones come soonest first, others latest first',
        querystring: record({
          when: { ...oneOf(['all', 'upcoming', 'past']), default: 'all' },
          ...pagingQuery,
        }),
        response: { 200: pageOf(bookingShape) },
      },
    },
    ({ caller, query }) => listBookings(ctx, caller.id, query),
  );

  app.get(
    '/bookings/:id',
    {
      config,
      schema: { summary: 'One booking', params: idParam, response: { 200: bookingShape } },
    },
    ({ caller, params }) => showBooking(ctx, caller.id, params.id),
  );

  app.post(
    '/bookings/:id/cancel',
    {
      config,
      schema: {
        summary: 'Release a hold, or cancel with a full refund',
        params: idParam,
        response: { 200: bookingShape },
      },
    },
    async ({ caller, params }) => {
      await cancelByParent(ctx, await getOwnBooking(ctx, caller.id, params.id));
      return showBooking(ctx, caller.id, params.id);
    },
  );

  app.get(
    '/centers/:id/alternatives',
    {
      config,
      schema: {
        summary: 'Other times, days and centers that have room',
        params: idParam,
        querystring: record({ child_id: childIds, ...choiceFields }, ['child_id', 'date']),
        response: { 200: alternativesShape },
      },
    },
    ({ caller, params, query }) => findAlternatives(ctx, caller.id, params.id, query),
  );
}
