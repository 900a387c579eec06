import {
  date,
  halfHour,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  orNull,
  record,
  text,
} from '../../platform/http/shapes.js';
import { planDeletion, requestDeletion } from './requesting.js';

const config = { access: 'any' };

const plan = record({
  refusal: { ...orNull(text), description: 'Why the account cannot be deleted now' },
  bookings: listOf(
    record({
      id,
      fate: oneOf(['refunded', 'forfeited', 'refunded_if_charged', 'released']),
      child_name: orNull(text),
      center_name: text,
      date,
      start_time: halfHour,
      end_time: halfHour,
      price_cents: integer,
      currency: text,
    }),
  ),
  erased_by: instant,
});

export function deletionRoutes(app, ctx) {
  app.get(
    '/me/deletion',
    {
      config,
      schema: {
        summary: 'What deleting the account would refund and forfeit',
        response: { 200: plan },
      },
    },
    ({ caller }) => planDeletion(ctx, caller.id),
  );

  app.post(
    '/me/deletion',
    {
      config,
      schema: {
        summary: 'Close the account now, and erase its data within 30 days',
        body: orNull(
          record({
            accepted_forfeits: {
              ...listOf(id, { maxItems: 1000 }),
              description: 'If given, the only bookings that may go without a refund',
            },
          }),
        ),
        response: { 200: plan },
      },
    },
    ({ caller, body }) => requestDeletion(ctx, caller.id, body ?? {}),
  );
}
