// The operator's command has no sockets, so it leaves its events in a table for a server to send.
import { MINUTE_MS } from '#rules/calendar';
import { table } from '../database/index.js';

// An app refetches when it connects, so an event that no server was up to send is not needed.
const STALE_MS = MINUTE_MS;

export function createOutbox(db, clock) {
  const leave =
    (method) =>
    (...args) =>
      db.run(
        table('outbox').insert({ method, args: JSON.stringify(args), created_at: clock.now() }),
      );
  return { emit: leave('emit'), nudge: leave('nudge'), disconnect: leave('disconnect') };
}

/** Deleting is the claim, so of several servers only one sends each event. */
export async function sendOutbox({ db, clock, realtime }) {
  if (!(await db.get('SELECT id FROM outbox LIMIT 1'))) return;
  const events = await db.all('DELETE FROM outbox RETURNING *');
  for (const { method, args, created_at } of events.sort((a, b) => a.id - b.id)) {
    if (clock.now() - created_at < STALE_MS) realtime[method](...args);
  }
}
