import { checkInForm, checkOutForm } from '#rules/careForms';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { idParam, line, pageOf, record, shapeOfForm } from '../../platform/http/shapes.js';
import { getStay } from './access.js';
import { checkIn, checkOut } from './handovers.js';
import { listHandovers, listToday, scan, showSafetyCard } from './service.js';
import { handoverShape, safetyCardShape, stayShape, todayShape } from './shapes.js';

const config = { access: 'staff' };
const qr_token = line(200);

const handoverSchema = (summary, form) => ({
  summary,
  params: idParam,
  body: record({ qr_token, ...shapeOfForm(form).properties }),
  response: { 200: stayShape },
});

export function attendanceRoutes(app, ctx) {
  app.get(
    '/staff/today',
    {
      config,
      schema: {
        summary: 'Today’s paid bookings and every child still present, by room from youngest',
        querystring: record(pagingQuery),
        response: { 200: todayShape },
      },
    },
    ({ caller, query }) => listToday(ctx, caller, query),
  );

  app.post(
    '/staff/scan',
    {
      config,
      schema: {
        summary: 'The safety card for a parent’s QR code. Changes nothing',
        body: record({ qr_token }, ['qr_token']),
        response: { 200: safetyCardShape },
      },
    },
    ({ caller, body }) => scan(ctx, caller, body.qr_token),
  );

  app.get(
    '/staff/bookings/:id',
    {
      config,
      schema: {
        summary: 'A booking with its safety card and handovers',
        params: idParam,
        response: { 200: safetyCardShape },
      },
    },
    ({ caller, params }) => showSafetyCard(ctx, caller, params.id),
  );

  app.post(
    '/bookings/:id/check-in',
    { config, schema: handoverSchema('Check in, by QR token or override', checkInForm) },
    ({ caller, params, body }) => checkIn(ctx, caller, params.id, body),
  );

  app.post(
    '/bookings/:id/check-out',
    { config, schema: handoverSchema('Check out, by QR token or override', checkOutForm) },
    ({ caller, params, body }) => checkOut(ctx, caller, params.id, body),
  );

  app.get(
    '/bookings/:id/handovers',
    {
      config: { access: 'any' },
      schema: {
        summary: 'Who brought and collected the child, for the parent or the center’s staff',
        params: idParam,
        querystring: record(pagingQuery),
        response: { 200: pageOf(handoverShape) },
      },
    },
    async ({ caller, params, query }) =>
      slicePage(await listHandovers(ctx, await getStay(ctx, caller, params.id)), query),
  );
}
