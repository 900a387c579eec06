import { randomUUID } from 'node:crypto';
import { ageInMonths, roomTakesAge } from '#rules/age';
import { utcDateOf } from '#rules/calendar';
import { childForm } from '#rules/familyForms';
import { LIMITS } from '#rules/limits';
import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { lockParent } from '../accounts/parentLock.js';
import {
  deleteChild,
  findBirthDates,
  findChildren,
  findOpenStays,
  insertChild,
  replaceContacts,
  updateChild,
} from './queries.js';

const readChildForm = ({ clock }, input) =>
  readForm(childForm, input, { today: utcDateOf(clock.now()) });

export const listChildren = ({ db }, parentId) => findChildren(db, { parent_id: parentId });

export async function getChild({ db }, parentId, id) {
  const [child] = await findChildren(db, { id, parent_id: parentId });
  return found(child, 'child');
}

/** The children with these ids, in that order, or a 404 for one that is not among them. */
export const pickChildren = (children, ids) =>
  ids.map((id) =>
    found(
      children.find((child) => child.id === id),
      'child',
    ),
  );

export const chosenChildren = async ({ db }, parentId, ids = []) =>
  ids.length > 0 ? pickChildren(await findBirthDates(db, parentId), ids) : [];

export async function addChild(ctx, parentId, input) {
  const { emergency_contacts, ...fields } = readChildForm(ctx, input);
  return inTransaction(ctx, async (tx) => {
    await lockParent(tx.db, parentId);
    if ((await findBirthDates(tx.db, parentId)).length >= LIMITS.children) {
      throw refused('too_many_children', `An account can have ${LIMITS.children} children.`);
    }
    const id = randomUUID();
    await insertChild(tx.db, { ...fields, id, parent_id: parentId, created_at: tx.clock.now() });
    await replaceContacts(tx.db, id, emergency_contacts);
    return getChild(tx, parentId, id);
  });
}

async function requireRoomsStillFit({ db, clock }, childId, birthDate) {
  const now = clock.now();
  const stays = await findOpenStays(db, childId, now);
  const misfit = stays.find(
    (stay) => stay.lapses_at > now && !roomTakesAge(stay, ageInMonths(birthDate, stay.date)),
  );
  if (misfit) {
    const message = `This birth date does not fit the room booked for ${misfit.date}. Cancel that booking first.`;
    throw refused('booked_in_another_room', message, { fields: { birth_date: message } });
  }
}

export const editChild = (ctx, parentId, id, changes) =>
  inTransaction(ctx, async (tx) => {
    await lockParent(tx.db, parentId);
    const child = await getChild(tx, parentId, id);
    const { emergency_contacts, ...fields } = readChildForm(tx, { ...child, ...changes });
    if (fields.birth_date !== child.birth_date)
      await requireRoomsStillFit(tx, id, fields.birth_date);
    await updateChild(tx.db, id, fields);
    if (changes.emergency_contacts) await replaceContacts(tx.db, id, emergency_contacts);
    return getChild(tx, parentId, id);
  });

export const removeChild = (ctx, parentId, id) =>
  inTransaction(ctx, async (tx) => {
    await lockParent(tx.db, parentId);
    const { name } = await getChild(tx, parentId, id);
    if ((await findOpenStays(tx.db, id, tx.clock.now())).length > 0) {
      throw refused(
        'child_has_bookings',
        `${name} has a booking that is not over. Cancel it or wait until it ends.`,
      );
    }
    await deleteChild(tx.db, id);
  });
