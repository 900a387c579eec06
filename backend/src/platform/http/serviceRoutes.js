import { describeApi } from './openApi.js';
import { flag, orNull, record, text } from './shapes.js';

const config = { access: 'public' };

/** The routes about the server itself. */
export function serviceRoutes(app, ctx) {
  app.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: record({ status: text }) },
      },
    },
    async () => {
      await ctx.db.get('SELECT 1');
      return { status: 'ok' };
    },
  );

  app.get('/openapi.json', { config, schema: { hide: true } }, (request, reply) =>
    reply.type('application/json').send(describeApi(app)),
  );

  app.get(
    '/config',
    {
      config,
      schema: {
        summary: 'The settings that the app needs',
        response: {
          200: record({
            test_payments: flag,
            map_tile_url: orNull(text),
            sentry_dsn: orNull(text),
          }),
        },
      },
    },
    async () => ({
      test_payments: Boolean(ctx.gateway.isTest),
      map_tile_url: ctx.config.mapTileUrl,
      sentry_dsn: ctx.config.sentryDsn,
    }),
  );
}
