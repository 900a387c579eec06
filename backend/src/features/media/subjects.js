// What a photo can be of. Each kind says who may add, see and delete one.
import { DAY_MS } from '#rules/calendar';
import { CENTER_PHOTOS } from '#rules/careForms';
import { notFound, refused } from '../../platform/errors.js';
import { lockParent } from '../accounts/parentLock.js';
import { maySee, staffMaySeeChild } from '../attendance/access.js';
import { getStayInCare, lockStayInCare } from '../attendance/inCare.js';
import { findStay } from '../attendance/queries.js';
import { findVerifiedCenter } from '../centers/queries.js';
import { findChildren, updateChild } from '../children/queries.js';
import { getChild } from '../children/service.js';
import { deleteMedia, findCenterPhotos } from './queries.js';

const UNPOSTED_MS = DAY_MS;

const care = {
  field: 'booking_id',
  role: 'staff',
  admit: (ctx, staff, id) => getStayInCare(ctx, staff, id, { withPhoto: true }),
  async claim(tx, staff, id) {
    const { child_id, center_id } = await lockStayInCare(tx, staff, id, { withPhoto: true });
    return { booking_id: id, child_id, center_id, discard_at: tx.clock.now() + UNPOSTED_MS };
  },
  maySee: async ({ db }, caller, media) => maySee(caller, await findStay(db, media.booking_id)),
  // It is part of the record of the day, and goes with the child.
  release() {
    throw notFound('photo');
  },
};

const child = {
  field: 'child_id',
  role: 'parent',
  admit: (ctx, parent, id) => getChild(ctx, parent.id, id),
  async claim(tx, parent, id, key) {
    await lockParent(tx.db, parent.id);
    const { photo_key } = await getChild(tx, parent.id, id);
    if (photo_key) await deleteMedia(tx.db, photo_key);
    await updateChild(tx.db, id, { photo_key: key });
    return { child_id: id };
  },
  async maySee(ctx, caller, { child_id }) {
    if (caller.role === 'staff') return staffMaySeeChild(ctx, caller, child_id);
    return (await findChildren(ctx.db, { id: child_id, parent_id: caller.id })).length > 0;
  },
  async release(tx, caller, { key, child_id }) {
    await lockParent(tx.db, caller.id);
    const [own] = await findChildren(tx.db, { id: child_id, parent_id: caller.id });
    if (own?.photo_key !== key) throw notFound('photo');
    await updateChild(tx.db, child_id, { photo_key: null });
  },
};

const center = {
  field: 'center_id',
  role: 'staff',
  async admit({ db }, staff, id) {
    if (id !== staff.center_id) throw notFound('center');
    if ((await findCenterPhotos(db, id)).length >= CENTER_PHOTOS) {
      const message = `A center can have ${CENTER_PHOTOS} photos. Remove one first.`;
      throw refused('too_many_photos', message);
    }
  },
  async claim(tx, staff, id) {
    await tx.db.lock('centers', [staff.center_id]);
    await center.admit(tx, staff, id);
    return { center_id: id };
  },
  maySee: async ({ db }, caller, { center_id }) =>
    caller.center_id === center_id || Boolean(await findVerifiedCenter(db, center_id)),
  release(tx, caller, { center_id }) {
    if (caller.center_id !== center_id) throw notFound('photo');
  },
};

/**
 * By kind: the upload's `field` and the `role` that may send it; `admit`, which refuses before
 * the file is read; `claim`, which decides again under a lock and gives the media row's columns;
 * `maySee`; and `release`, which refuses or prepares a deletion.
 */
export const SUBJECTS = { care, child, center };
