import { randomUUID } from 'node:crypto';
import { savedPlaceForm } from '#rules/familyForms';
import { LIMITS } from '#rules/limits';
import { inTransaction } from '../../platform/context.js';
import { found, refused } from '../../platform/errors.js';
import { readForm } from '../../platform/forms.js';
import { lockParent } from '../accounts/parentLock.js';
import { deleteSavedPlace, findSavedPlaces, upsertSavedPlace } from './queries.js';

/** Saving a label again moves that place. */
export async function savePlace(ctx, parentId, input) {
  const place = readForm(savedPlaceForm, input);
  return inTransaction(ctx, async ({ db }) => {
    await lockParent(db, parentId);
    const others = (await findSavedPlaces(db, parentId)).filter((p) => p.label !== place.label);
    if (others.length >= LIMITS.savedPlaces) {
      throw refused(
        'too_many_places',
        `You can save ${LIMITS.savedPlaces} places. Remove one first.`,
      );
    }
    return upsertSavedPlace(db, { ...place, id: randomUUID(), parent_id: parentId });
  });
}

export async function forgetPlace({ db }, parentId, id) {
  found(await deleteSavedPlace(db, parentId, id), 'place');
}
