import { PREFERENCES, REMINDERS } from '#rules/notices';
import { inTransaction } from '../../platform/context.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { toInstant } from '../../platform/http/shapes.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { lockParent } from '../accounts/parentLock.js';
import { updateProfile } from '../accounts/queries.js';
import {
  findComingNotices,
  findDueNotices,
  findPreferences,
  releasePushToken,
  setComingWanted,
  upsertPreferences,
} from './queries.js';

const ALL_ON = Object.fromEntries(PREFERENCES.map((kind) => [kind, true]));

const presentNotice = (now) => (row) => ({
  ...row,
  due_at: toInstant(row.due_at),
  is_current: row.ends_at > now && row.checked_in_at === null,
  refund_pending: row.refund_due_at !== null,
});

const pageWith =
  (find) =>
  async ({ db, clock }, profileId, { limit, cursor }) => {
    const page = { cursor: readCursor(cursor, ['number', 'number']), limit: limit + 1 };
    const now = clock.now();
    const rows = await find(db, profileId, { ...page, now });
    return toPage(rows, limit, (row) => [row.due_at, row.id], presentNotice(now));
  };

export const listNotices = pageWith(findDueNotices);
export const listComingReminders = pageWith(findComingNotices);

export const getPreferences = async ({ db }, profileId) =>
  (await findPreferences(db, profileId)) ?? ALL_ON;

export const setPreferences = (ctx, profileId, input) =>
  inTransaction(ctx, async (tx) => {
    const { db, clock, realtime } = tx;
    // Confirming a booking takes the same lock, so its reminders cannot miss this change.
    await lockParent(db, profileId);
    const current = await getPreferences(tx, profileId);
    const chosen = Object.fromEntries(PREFERENCES.map((k) => [k, input[k] ?? current[k]]));
    await upsertPreferences(db, profileId, chosen);
    for (const kind of REMINDERS) {
      await setComingWanted(db, profileId, kind, chosen[kind], clock.now());
    }
    // The account's other phones withdraw what they have scheduled.
    db.afterCommit(() => realtime.emit([audiences.profile(profileId)], 'prefs:changed', chosen));
    return chosen;
  });

/** A phone's token belongs to the account that registered it last. */
export async function setPushToken(ctx, profileId, push_token) {
  if (push_token) await releasePushToken(ctx.db, push_token);
  await inTransaction(ctx, async ({ db }) => {
    await lockParent(db, profileId);
    await updateProfile(db, profileId, { push_token });
  });
}
