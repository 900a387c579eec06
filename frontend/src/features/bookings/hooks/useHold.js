import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useHoldMutation } from '../api/bookingsApi';

/**
 * Takes holds. Trying the same request again after a lost answer reuses its idempotency key, so it
 * finds the first hold and does not take a second.
 */
export function useHold(onHeld) {
  const [send, { error, isLoading, reset }] = useHoldMutation();
  const attempt = useRef(null);

  async function hold(request) {
    if (attempt.current?.isRunning) return;
    const { replaces, ...asked } = request;
    const fingerprint = JSON.stringify(asked);
    const key = attempt.current?.fingerprint === fingerprint ? attempt.current.key : nanoid();
    attempt.current = { fingerprint, key, isRunning: true };
    const { data } = await send({ ...request, key });
    attempt.current = data ? null : { fingerprint, key };
    if (data) onHeld(data.id);
  }

  return { hold, error, isHolding: isLoading, clearError: reset };
}
