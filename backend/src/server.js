import { guardRoutes } from './features/accounts/guards.js';
import { closeSocketsWithoutSession, guardSockets } from './features/accounts/socketGuard.js';
import { features } from './features/index.js';
import { prepareToDrain } from './platform/draining.js';
import { requireGatewayChoice } from './platform/gateway/index.js';
import { createHttpApp } from './platform/http/app.js';
import { serviceRoutes } from './platform/http/serviceRoutes.js';
import { serveWebApp } from './platform/http/webApp.js';
import { startJobs } from './platform/jobs.js';
import { sendOutbox } from './platform/realtime/outbox.js';
import { openSockets } from './platform/realtime/sockets.js';

// After a restart every app reconnects at once, and one that finds the queue full waits seconds.
const CONNECTION_BACKLOG = 4096;

export const JOBS = [
  ...features.flatMap((feature) => feature.jobs ?? []),
  { run: sendOutbox, everyMs: 250 },
  { run: closeSocketsWithoutSession, everyMs: 15_000 },
];

/** Serves HTTP and sockets on a context until `close`, which finishes the requests in flight. */
export async function startServer(ctx, { jobs = JOBS } = {}) {
  requireGatewayChoice(ctx.config);
  const app = await createHttpApp(ctx);
  guardRoutes(app, ctx);
  serviceRoutes(app, ctx);
  for (const addRoutes of features.flatMap((feature) => feature.routes)) await addRoutes(app, ctx);
  await serveWebApp(app, ctx.config);

  const sockets = await openSockets(app.server, ctx);
  ctx.realtime = sockets.realtime;
  guardSockets(sockets.io, ctx);
  for (const { onSocket } of features) if (onSocket) sockets.io.on('connection', onSocket);
  const drain = prepareToDrain(app.server);
  app.addHook('preClose', async () => {
    sockets.dropClients();
    drain();
  });

  const url = await app
    .listen({ port: ctx.config.port, host: ctx.config.host, backlog: CONNECTION_BACKLOG })
    .catch(async (error) => {
      await sockets.close();
      throw error;
    });
  const stopJobs = startJobs(ctx, jobs);

  return {
    app,
    url,
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await sockets.close();
    },
  };
}
