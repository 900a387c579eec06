// Who may see a booking on the day of care, and when staff may see its child's medical data.
import { isPresent, statusAt } from '#rules/statuses';
import { found } from '../../platform/errors.js';
import { localDate } from '../../platform/zones.js';
import { findOpenStaysAt, findStay } from './queries.js';

export const isForToday = (stay, now) => stay.date === localDate(stay.timezone, now);

/** For a confirmed booking on its date, and for as long as the child is present. */
export const showsSafetyCard = (stay, now) =>
  isPresent(stay) || (statusAt(stay, now) === 'confirmed' && isForToday(stay, now));

/** To staff, an unpaid hold does not exist, and nor does the booking of a deleted child. */
const isKnownToStaff = (stay, staff) =>
  stay.center_id === staff.center_id && stay.confirmed_at !== null && stay.child_id !== null;

export const maySee = (caller, stay) =>
  caller.role === 'staff' ? isKnownToStaff(stay, caller) : stay.parent_id === caller.id;

/** A booking for its parent or its center's staff. Anyone else gets a 404. */
export async function getStay({ db }, caller, id) {
  const stay = await findStay(db, id);
  return found(stay && maySee(caller, stay) && stay, 'booking');
}

export async function staffMaySeeChild({ db, clock }, staff, childId) {
  const now = clock.now();
  const stays = await findOpenStaysAt(db, childId, staff.center_id, now);
  return stays.some((stay) => showsSafetyCard(stay, now));
}
