import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { enrollmentApi } from '../api/enrollmentApi';

const DRAFT_DELAY_MS = 600;

/**
 * `keepDraft` saves after a pause in typing, or on leaving. Saves run in turn, so that a slow
 * draft never lands on top of the signed form.
 */
export function useEnrollmentSaving(ids) {
  const dispatch = useDispatch();
  const last = useRef(Promise.resolve());
  const waiting = useRef(null);

  function save(answers, status) {
    clearTimeout(waiting.current?.timer);
    waiting.current = null;
    const send = () =>
      dispatch(
        enrollmentApi.endpoints.saveEnrollment.initiate(
          { ids, ...answers, status },
          { track: false },
        ),
      );
    last.current = last.current.then(send);
    return last.current;
  }

  const saveWaiting = useEffectEvent(
    () => waiting.current && save(waiting.current.answers, 'draft'),
  );
  useEffect(() => () => void saveWaiting(), []);

  return {
    submit: (answers) => save(answers, 'submitted'),
    keepDraft(answers, onSaved) {
      clearTimeout(waiting.current?.timer);
      const timer = setTimeout(() => save(answers, 'draft').then(onSaved), DRAFT_DELAY_MS);
      waiting.current = { answers, timer };
    },
  };
}
