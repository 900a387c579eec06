import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { digest } from '../../platform/secrets.js';
import { findSignedEnrollment, markAccepted } from './officeQueries.js';

/** A draft is the parent's alone, and answers 404. */
export async function readEnrollment({ db }, staff, id) {
  const enrollment = found(await findSignedEnrollment(db, id, staff.center_id), 'enrollment');
  const { pickup_persons, consents, signed_name } = enrollment;
  const revision = digest(JSON.stringify([pickup_persons, consents, signed_name]));
  return { ...enrollment, revision };
}

/** Given the revision that was read, it accepts only those answers. */
export const acceptEnrollment = (ctx, staff, id, revision) =>
  inTransaction(ctx, async (tx) => {
    await tx.db.lock('enrollments', [id]);
    const enrollment = await readEnrollment(tx, staff, id);
    if (revision && revision !== enrollment.revision) {
      throw refused('enrollment_changed', 'The parent has just changed this form. Read it again.');
    }
    await markAccepted(tx.db, id);
    return { ...enrollment, status: 'accepted' };
  });
