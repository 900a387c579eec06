import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsInForeground } from '../../../common/hooks/useIsInForeground';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useReadThroughMutation } from '../api/messagesApi';

/** Marks a thread as read up to an unread message, but only while someone can be looking at it. */
export function useReadReceipt(message) {
  const [readThrough] = useReadThroughMutation();
  const canRead = [useIsFocused(), useIsInForeground(), useIsOnline()].every(Boolean);

  useEffect(() => {
    if (canRead && message) readThrough(message);
  }, [canRead, message, readThrough]);
}
