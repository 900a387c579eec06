import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../../api/baseApi';
import { liveEvents } from '../../../api/liveEvents';
import { sendLive } from '../../../api/socket';
import { useRefetchOn } from '../../../common/hooks/useLiveEvent';

/** Refetches spots whenever they change at a center, while the screen is in front. */
export function useLiveSpots(centerId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  useRefetchOn('spots:changed', ['Spots']);

  useEffect(() => {
    if (!isFocused) return undefined;
    // Once the server has acknowledged, one more fetch covers whatever changed before it did.
    const watch = () =>
      sendLive('spots:watch', { center_id: centerId }, () =>
        dispatch(baseApi.util.invalidateTags(['Spots'])),
      );
    const stopRewatching = liveEvents.on('connect', watch);
    watch();
    return () => {
      stopRewatching();
      sendLive('spots:watch', {});
    };
  }, [centerId, dispatch, isFocused]);
}
