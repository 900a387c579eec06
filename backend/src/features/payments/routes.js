import { found } from '../../platform/errors.js';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { attempts, byAddress, byCaller } from '../../platform/http/rateLimits.js';
import {
  flag,
  formatted,
  id,
  idParam,
  noContent,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
} from '../../platform/http/shapes.js';
import { bookingShape, expectedPrice } from '../bookings/shapes.js';
import { pay } from './paying.js';
import { deleteMethod, findMethods } from './queries.js';

const payBody = record({
  // These formats refuse a card number that is sent by mistake, so that it is never stored.
  payment_token: orNull(formatted('card-token', 200)),
  card: record({ brand: formatted('card-brand', 30), last4: formatted('four-digits', 4) }, [
    'brand',
    'last4',
  ]),
  save: flag,
  payment_method_id: orNull(id),
  expected_price_cents: expectedPrice,
});

export function paymentRoutes(app, ctx) {
  app.post(
    '/bookings/:id/pay',
    {
      config: { access: 'parent', rateLimit: attempts(60, 10, byCaller) },
      schema: {
        summary: 'Pay for a held booking, and for any siblings in its checkout',
        params: idParam,
        body: payBody,
        response: {
          200: record({
            status: oneOf(['paid', 'declined', 'pending']),
            reason: orNull(text),
            booking: bookingShape,
          }),
        },
      },
    },
    (request) => pay(ctx, request.caller.id, request.params.id, request.body, byAddress(request)),
  );

  app.get(
    '/me/payment-methods',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Saved cards, latest first',
        querystring: record(pagingQuery),
        response: { 200: pageOf(record({ id, brand: text, last4: text })) },
      },
    },
    async ({ caller, query }) =>
      slicePage(await findMethods(ctx.db, { parent_id: caller.id }), query),
  );

  app.delete(
    '/me/payment-methods/:id',
    {
      config: { access: 'parent' },
      schema: { summary: 'Forget a saved card', params: idParam, response: noContent },
    },
    async ({ caller, params }, reply) => {
      found(await deleteMethod(ctx.db, caller.id, params.id), 'saved card');
      return reply.code(204).send();
    },
  );
}
