import { randomUUID } from 'node:crypto';
import { updateForm } from '#rules/careForms';
import { inTransaction } from '../../platform/context.js';
import { invalid, refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { getStay } from '../attendance/access.js';
import { lockStayInCare } from '../attendance/inCare.js';
import { withLocalTime } from '../attendance/present.js';
import { keepCarePhoto } from '../media/queries.js';
import { notify } from '../notifications/notify.js';
import { findByIdempotencyKey, findUpdates, insertUpdate } from './queries.js';

// The socket has no response shape to filter it, so this names each field.
function presentUpdate(row, timezone) {
  const { id, booking_id, position, staff_id, staff_name, type, text, media_key, created_at } = row;
  const update = { id, booking_id, position, staff_id, staff_name, type, text, media_key };
  return withLocalTime({ ...update, created_at }, timezone);
}

function readUpdate({ media_key = null, ...input }) {
  const { type, text } = readForm(updateForm, input);
  if (type === 'photo' && !media_key) throw invalid({ media_key: 'Add the photo.' });
  return { type, text: text || null, media_key };
}

/** With an idempotency key, posting the same update again gives the first one. */
export function postUpdate(ctx, staff, bookingId, input, idempotencyKey = null) {
  const content = readUpdate(input);
  const { media_key } = content;

  return inTransaction(ctx, async (tx) => {
    const { db, realtime } = tx;
    const stay = await lockStayInCare(tx, staff, bookingId, { withPhoto: Boolean(media_key) });

    const earlier = idempotencyKey && (await findByIdempotencyKey(db, bookingId, idempotencyKey));
    if (earlier) {
      const isSame = Object.keys(content).every((field) => earlier[field] === content[field]);
      if (isSame) return presentUpdate(earlier, stay.timezone);
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another update.');
    }
    if (media_key && !(await keepCarePhoto(db, media_key, bookingId))) {
      throw invalid({ media_key: 'That photo was not uploaded for this booking.' });
    }

    const newest = async () => (await findUpdates(db, bookingId, { limit: 1 }))[0];
    await insertUpdate(db, {
      ...content,
      id: randomUUID(),
      booking_id: bookingId,
      position: ((await newest())?.position ?? 0) + 1,
      child_id: stay.child_id,
      staff_id: staff.id,
      idempotency_key: idempotencyKey,
      created_at: tx.clock.now(),
    });
    const update = presentUpdate(await newest(), stay.timezone);

    const rooms = [audiences.profile(stay.parent_id), audiences.staff(stay.center_id)];
    db.afterCommit(() => realtime.emit(rooms, 'care:update', update));
    await notify(tx, { profile_id: stay.parent_id, kind: 'care_updates', booking_id: bookingId });
    return update;
  });
}

export async function listUpdates(ctx, caller, bookingId, { limit, cursor }) {
  const [before] = readCursor(cursor, ['number']) ?? [];
  const { child_name, date, timezone } = await getStay(ctx, caller, bookingId);
  const page = toPage(
    await findUpdates(ctx.db, bookingId, { before, limit: limit + 1 }),
    limit,
    (row) => [row.position],
    (row) => presentUpdate(row, timezone),
  );
  return { child_name, date, ...page };
}
