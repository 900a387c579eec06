import { flag, orNull, record, text } from './shapes.js';

const config = { access: 'public' };

/** The routes about the server itself. They come before those that /openapi.json is to describe. */
export function serviceRoutes(app, ctx) {
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));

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

  // Loaded and written at the first request for it, which keeps the start of the server short.
  let document;
  app.get('/openapi.json', { config, schema: { hide: true } }, async (request, reply) => {
    document ??= import('./openApi.js').then(({ describeApi }) => describeApi(routes));
    return reply.type('application/json').send(await document);
  });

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
