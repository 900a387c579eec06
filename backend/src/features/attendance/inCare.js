import { isPresent } from '#rules/statuses';
import { refused } from '../../platform/errors.js';
import { getStay, isForToday } from './access.js';

/**
 * A booking that staff may post about: from check-in until its date is over and the child has gone.
 *
 * @param options.withPhoto also requires the enrollment's photo consent
 */
export async function getStayInCare(ctx, staff, id, { withPhoto }) {
  const stay = await getStay(ctx, staff, id);
  if (stay.checked_in_at === null) {
    throw refused('not_checked_in', `Check ${stay.child_name} in before posting an update.`);
  }
  if (!isPresent(stay) && !isForToday(stay, ctx.clock.now())) {
    throw refused('care_ended', 'This day of care is over. Send the parent a message instead.');
  }
  if (withPhoto && !stay.consents?.photos) {
    throw refused('no_photo_consent', `The parent has not agreed to photos of ${stay.child_name}.`);
  }
  return stay;
}

/** The same inside a transaction, which then keeps the child from being deleted until it ends. */
export async function lockStayInCare(tx, staff, id, options) {
  const { child_id } = await getStay(tx, staff, id);
  await tx.db.lock('children', [child_id]);
  return getStayInCare(tx, staff, id, options);
}
