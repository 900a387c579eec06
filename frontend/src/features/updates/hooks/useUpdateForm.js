import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { updateForm } from '#rules/careForms';
import { checkForm } from '#rules/fields';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useUploadPhotoMutation } from '../../media/api/mediaApi';
import { usePhotoDraft } from '../../media/hooks/usePhotoDraft';
import { usePostUpdateMutation } from '../api/updatesApi';

/** The form of an update. Once it is `posted`, it empties for the next one about the same child. */
export function useUpdateForm(firstBookingId = null) {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [postUpdate] = usePostUpdateMutation();
  const [posted, setPosted] = useState(null);
  const photo = usePhotoDraft();
  const attempt = useRef(null);

  function check({ bookingId, type, text }) {
    const uri = type === 'photo' ? photo.uri : null;
    const checked = checkForm(updateForm, { type, text });
    const errors = {
      ...checked.errors,
      ...(type === 'photo' && !uri && { photo: 'Take or choose the photo.' }),
    };
    return Object.keys(errors).length > 0
      ? { errors }
      : { values: { ...checked.values, bookingId, uri } };
  }

  async function send(values) {
    const { uri, bookingId, type, text } = values;
    // Trying the same update again reuses its key and its upload, so that it is posted once.
    const content = JSON.stringify(values);
    if (attempt.current?.content !== content)
      attempt.current = { content, idempotencyKey: nanoid() };
    const { current } = attempt;

    if (uri && !current.media_key) {
      const upload = await uploadPhoto({ owner: { booking_id: bookingId }, uri });
      if (upload.error) return upload;
      current.media_key = upload.data.key;
    }
    const { idempotencyKey, media_key } = current;
    const result = await postUpdate({ bookingId, type, text, idempotencyKey, media_key });
    if (result.error) return result;

    attempt.current = null;
    photo.clear();
    form.reset({ values: { bookingId, type: null, text: '' } });
    setPosted(result.data);
  }

  const form = useRuledForm({
    initialValues: { bookingId: firstBookingId, type: null, text: '' },
    check,
    onSubmit: send,
  });
  const { bookingId, type } = form.values;
  return { form, photo, posted: !type && posted?.booking_id === bookingId ? posted : null };
}
