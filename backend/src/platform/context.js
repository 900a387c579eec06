import { systemClock } from './clock.js';
import { openDatabase } from './database/index.js';
import { openGateway } from './gateway/index.js';
import { createLog } from './log.js';
import { createOutbox } from './realtime/outbox.js';

/**
 * What every service is handed: `{config, log, clock, db, gateway, realtime}`.
 * Events wait in the outbox until a server puts its sockets in `realtime`'s place.
 */
export async function openContext(
  config,
  { clock = systemClock, log = createLog(config.logLevel) } = {},
) {
  const db = await openDatabase(config, log);
  try {
    const gateway = openGateway({ config, db, clock });
    return { config, log, clock, db, gateway, realtime: createOutbox(db, clock) };
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Runs `work` with a context whose `db` is one transaction. */
export const inTransaction = (ctx, work) => ctx.db.transaction(async (db) => work({ ...ctx, db }));
