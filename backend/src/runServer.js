import { openContext } from './platform/context.js';
import { keepHeapSmall } from './platform/heap.js';

// With the wait for a connection, this stays under the 15 seconds for which the app waits.
const QUERY_TIMEOUT_MS = 7000;
// Under the 30 seconds that process managers commonly allow before they kill.
const STOP_DEADLINE_MS = 25_000;
const LINGER_MS = 2000;

/** Resolves on the first SIGTERM or SIGINT. Repeats are ignored, since npm forwards its own. */
const askedToStop = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

function die(log, details, message) {
  log.fatal(details, message);
  process.exit(1);
}

/**
 * Makes this process a server, and resolves once a signal has stopped it.
 *
 * @param options.prepare awaited with the context before the first request
 * @param options.onListening called with the address and the context
 */
export async function runServer(config, { prepare, onListening } = {}) {
  keepHeapSmall();
  // The code loads while the database answers.
  const [ctx, { startServer }] = await Promise.all([
    openContext({ ...config, queryTimeoutMs: QUERY_TIMEOUT_MS }),
    import('./server.js'),
  ]);
  const { log } = ctx;
  // Node's own report would print the row that a driver attaches to its error.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
  process.on('uncaughtException', (err) => die(log, { err }, 'crashed'));

  try {
    await prepare?.(ctx);
    // Until here a signal ends the process at once, also if the database hangs.
    const stopping = askedToStop();
    const server = await startServer(ctx);
    try {
      await onListening?.(server.url, ctx);
      log.info({ signal: await stopping }, 'stopping');
    } finally {
      setTimeout(die, STOP_DEADLINE_MS, log, {}, 'could not stop in time').unref();
      await server.close();
    }
  } finally {
    await ctx.db.close();
  }
  // All is done, but a log that nobody reads or a dead connection could keep the process alive.
  setTimeout(process.exit, LINGER_MS).unref();
}
