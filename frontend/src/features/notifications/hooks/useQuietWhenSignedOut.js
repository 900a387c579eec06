import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectToken } from '../../../redux/sessionSlice';
import { usePushService } from './usePushService';

/** Not an effect's clean-up: Android also unmounts the app when it is merely closed. */
export function useQuietWhenSignedOut() {
  const push = usePushService();
  const isSignedOut = !useSelector(selectToken);
  useEffect(() => {
    if (isSignedOut) push.withdrawAll();
  }, [isSignedOut, push]);
}
