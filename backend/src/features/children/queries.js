import { randomUUID } from 'node:crypto';
import { table } from '../../platform/database/index.js';

/** A parent's children, or one of them, oldest record first, each with its contacts. */
export async function findChildren(db, matching) {
  const children = await db.all(table('children').where(matching).orderBy(['created_at', 'id']));
  const contacts = await db.all(
    table('emergency_contacts')
      .whereIn(
        'child_id',
        children.map((child) => child.id),
      )
      .orderBy('position'),
  );
  return children.map((child) => ({
    ...child,
    emergency_contacts: contacts.filter((contact) => contact.child_id === child.id),
  }));
}

/** Only what booking needs of a parent's children. */
export const findBirthDates = (db, parent_id) =>
  db.all('SELECT id, name, birth_date FROM children WHERE parent_id = :parent_id', { parent_id });

export const insertChild = (db, child) => db.run(table('children').insert(child));

export const updateChild = (db, id, changes) =>
  db.run(table('children').where({ id }).update(changes));

export const deleteChild = (db, id) => db.run(table('children').where({ id }).delete());

export async function replaceContacts(db, child_id, contacts) {
  await db.run(table('emergency_contacts').where({ child_id }).delete());
  const rows = contacts.map((contact, position) => ({
    ...contact,
    id: randomUUID(),
    child_id,
    position,
  }));
  await db.run(table('emergency_contacts').insert(rows));
}

/** The child's bookings that take a spot, or that the child has not been collected from. */
export const findOpenStays = (db, child_id, now) =>
  db.all(
    `SELECT b.date, b.lapses_at, r.min_months, r.max_months
     FROM bookings b JOIN rooms r ON r.id = b.room_id
     WHERE b.child_id = :child_id
       AND (b.lapses_at > :now OR (b.checked_in_at IS NOT NULL AND b.checked_out_at IS NULL))`,
    { child_id, now },
  );
