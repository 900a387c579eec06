import { randomUUID } from 'node:crypto';
import { messageForm } from '#rules/messageForms';
import { inTransaction } from '../../platform/context.js';
import { found, invalid, refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { readCursor, toPage } from '../../platform/http/paging.js';
import { toInstant } from '../../platform/http/shapes.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { lockParent } from '../accounts/parentLock.js';
import { notify } from '../notifications/notify.js';
import { markMessagesSeen } from '../notifications/queries.js';
import {
  appendMessage,
  findByRequest,
  findMessage,
  findMessages,
  findParties,
  findStaff,
  findThreads,
  markRead,
} from './queries.js';

const PREVIEW_LENGTH = 120;

const isParent = (caller) => caller.role === 'parent';

/** The caller's own side comes from the session, never from the request. */
function threadOf(caller, named) {
  const other = isParent(caller) ? 'center_id' : 'parent_id';
  if (!named[other]) throw invalid({ [other]: `${other} is required.` });
  return isParent(caller)
    ? { parent_id: caller.id, center_id: named.center_id }
    : { parent_id: named.parent_id, center_id: caller.center_id };
}

/** A parent reaches any verified center. Staff reach a parent who has written or paid to them. */
async function requireParties(db, caller, thread) {
  const parties = await findParties(db, thread);
  if (isParent(caller)) found(parties?.verified, 'center');
  else found(parties?.is_known, 'parent');
  return parties;
}

const presentMessage = ({ id, center_id, parent_id, sender_id, ...row }) => ({
  id,
  center_id,
  parent_id,
  sender_id,
  sender_name: row.sender_name,
  body: row.body,
  created_at: toInstant(row.created_at),
  read_at: toInstant(row.read_at),
});

const isSameMessage = (a, b) => ['parent_id', 'center_id', 'body'].every((k) => a[k] === b[k]);

export async function sendMessage(ctx, caller, input, idempotencyKey = null) {
  const thread = threadOf(caller, input);
  const draft = { ...thread, ...readForm(messageForm, input) };

  return inTransaction(ctx, async (tx) => {
    const { db } = tx;
    // The parent's lock keeps a thread in order, and keeps a message from outliving a deletion.
    await db.lock('profiles', [thread.parent_id, caller.id]);
    await lockParent(db, caller.id);
    const { verified } = await requireParties(db, caller, thread);
    if (!verified) {
      throw refused('center_unverified', 'Parents get no messages while the center is hidden.');
    }

    const earlier = idempotencyKey && (await findByRequest(db, caller.id, idempotencyKey));
    if (earlier) {
      if (isSameMessage(earlier, draft)) return presentMessage(earlier);
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another message.');
    }

    const row = await appendMessage(db, {
      ...draft,
      id: randomUUID(),
      sender_id: caller.id,
      from_parent: isParent(caller),
      idempotency_key: idempotencyKey,
      created_at: tx.clock.now(),
    });
    const message = presentMessage(row);
    const bothSides = [audiences.profile(thread.parent_id), audiences.staff(thread.center_id)];
    db.afterCommit(() => tx.realtime.emit(bothSides, 'message:new', message));

    const readers = isParent(caller)
      ? await findStaff(db, thread.center_id)
      : [{ id: thread.parent_id }];
    await Promise.all(
      readers.map(({ id }) =>
        notify(tx, { profile_id: id, kind: 'messages', message_seq: row.seq }),
      ),
    );
    return message;
  });
}

const pageWanted = ({ limit, cursor }) => ({
  before: readCursor(cursor, ['number'])?.[0],
  limit: limit + 1,
});

export async function listMessages({ db }, caller, query) {
  const thread = threadOf(caller, query);
  await requireParties(db, caller, thread);
  const rows = await findMessages(db, thread, pageWanted(query));
  return toPage(rows, query.limit, (row) => [row.seq], presentMessage);
}

const presentThread = (row) => ({
  ...row,
  last_message: {
    preview: [...row.body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
    from_parent: row.from_parent,
    created_at: toInstant(row.created_at),
  },
});

export async function listThreads({ db }, caller, query) {
  const rows = await findThreads(db, caller, pageWanted(query));
  return toPage(rows, query.limit, (row) => [row.last_seq], presentThread);
}

/** Takes the last message that was on screen, so that one arriving meanwhile stays unread. */
export const readThrough = (ctx, caller, messageId) =>
  inTransaction(ctx, async (tx) => {
    const { db, clock, realtime } = tx;
    const message = found(await findMessage(db, messageId), 'message');
    const { parent_id, center_id } = threadOf(caller, message);
    found(parent_id === message.parent_id && center_id === message.center_id, 'message');

    await db.lock('profiles', [parent_id]);
    const seqs = await markRead(db, caller.role, message, clock.now());
    if (seqs.length === 0) return;
    await markMessagesSeen(db, seqs);
    const readers = isParent(caller) ? audiences.profile(parent_id) : audiences.staff(center_id);
    db.afterCommit(() => realtime.emit([readers], 'message:read', { parent_id, center_id }));
  });
