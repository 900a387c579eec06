import { audiences } from '../../platform/realtime/audiences.js';
import { claimUnsent, findUnsentIds, insertNotice } from './queries.js';

const SENDS_PER_RUN = 500;

function send({ db, realtime }, { id, profile_id, kind, booking_id, wanted }) {
  if (!wanted) return undefined;
  const rooms = [audiences.profile(profile_id)];
  return db.afterCommit(() => realtime.emit(rooms, 'notification:new', { id, kind, booking_id }));
}

/**
 * Records a notice in the caller's transaction. It shows from `due_at` (by default now), unless
 * its kind is turned off at that time. It holds ids only, never text.
 */
export async function notify(tx, { booking_id = null, message_seq = null, ...notice }) {
  const now = tx.clock.now();
  const due_at = notice.due_at ?? now;
  const sent = due_at <= now;
  const row = await insertNotice(tx.db, { ...notice, booking_id, message_seq, due_at, sent });
  if (sent) await send(tx, row);
}

/** Lists never wait for this job: it only tells open apps of what has come due. */
export async function sendDueNotices(ctx) {
  for (const id of await findUnsentIds(ctx.db, ctx.clock.now(), SENDS_PER_RUN)) {
    const notice = await claimUnsent(ctx.db, id);
    if (notice) await send(ctx, notice);
  }
}
