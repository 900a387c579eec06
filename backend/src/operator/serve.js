import { readConfig } from '../platform/config.js';
import { openContext } from '../platform/context.js';
import { startServer } from '../server.js';

/** Resolves on the first SIGTERM or SIGINT. Repeats are ignored, since npm forwards its own. */
const askedToStop = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

export async function serve() {
  const stopping = askedToStop();
  const ctx = await openContext(readConfig());
  try {
    const server = await startServer(ctx);
    console.log(`Dropcare is running at ${server.url}`);
    await stopping;
    await server.close();
  } finally {
    await ctx.db.close();
  }
}
