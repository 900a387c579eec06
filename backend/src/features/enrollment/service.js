import { randomUUID } from 'node:crypto';
import { enrollmentDraftForm, enrollmentForm } from '#rules/familyForms';
import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { lockParent } from '../accounts/parentLock.js';
import { getVisibleCenter } from '../centers/service.js';
import { getChild } from '../children/service.js';
import { findEnrollment, findLatestEnrollment, findPaidStay, upsertEnrollment } from './queries.js';

async function requireChildAndCenter(ctx, parentId, childId, centerId) {
  await getChild(ctx, parentId, childId);
  await getVisibleCenter(ctx, centerId);
}

export async function getEnrollment(ctx, parentId, childId, centerId) {
  await requireChildAndCenter(ctx, parentId, childId, centerId);
  return found(await findEnrollment(ctx.db, childId, centerId), 'enrollment');
}

/** A change to an accepted enrollment makes it `submitted` again, for staff to read. */
export async function saveEnrollment(ctx, parentId, childId, centerId, { status, ...input }) {
  const isDraft = status === 'draft';
  const answers = readForm(isDraft ? enrollmentDraftForm : enrollmentForm, input);

  return inTransaction(ctx, async (tx) => {
    await lockParent(tx.db, parentId);
    await requireChildAndCenter(tx, parentId, childId, centerId);
    const now = tx.clock.now();
    if (isDraft && (await findPaidStay(tx.db, childId, centerId, now))) {
      throw refused(
        'enrollment_in_use',
        'A paid booking relies on this enrollment. Sign your changes to save them.',
      );
    }
    return upsertEnrollment(tx.db, {
      ...answers,
      id: randomUUID(),
      child_id: childId,
      center_id: centerId,
      status,
      updated_at: now,
    });
  });
}

/** Whom the parent last named for this child, or else for a sibling. */
export async function usualPickupPersons(ctx, parentId, childId) {
  await getChild(ctx, parentId, childId);
  return (await findLatestEnrollment(ctx.db, parentId, childId))?.pickup_persons ?? [];
}
