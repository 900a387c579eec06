import { useState } from 'react';
import { useRemovePhotoMutation, useUploadPhotoMutation } from '../api/mediaApi';
import { usePhotoDraft } from './usePhotoDraft';

/** The photo of a child's form, which changes on the server only when the form is saved. */
export function useChildPhoto(child) {
  const draft = usePhotoDraft();
  const [isRemoved, setIsRemoved] = useState(false);
  const [uploadPhoto] = useUploadPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const storedKey = child?.photo_key;

  async function send(child_id) {
    if (draft.uri) return uploadPhoto({ owner: { child_id }, uri: draft.uri });
    return isRemoved && storedKey ? removePhoto(storedKey) : {};
  }

  return {
    draft,
    photo_key: isRemoved ? null : storedKey,
    isDirty: Boolean(draft.uri || (isRemoved && storedKey)),
    remove() {
      draft.clear();
      setIsRemoved(true);
    },
    /** Call it once the rest of the child is saved. Gives `{error}` if the photo was not. */
    async save(childId) {
      const { error } = await send(childId);
      return error
        ? { error: { message: `Everything but the photo is saved. ${error.message}` } }
        : {};
    },
  };
}
