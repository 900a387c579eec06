import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { liveEvents } from '../../api/liveEvents';

/** Calls `handle(payload)` on each such event from the server, while mounted. */
export function useLiveEvent(event, handle) {
  const onEvent = useEffectEvent(handle);
  useEffect(() => liveEvents.on(event, (payload) => onEvent(payload)), [event]);
}

/** Refetches the queries with these tags on each such event. */
export function useRefetchOn(event, tags) {
  const dispatch = useDispatch();
  useLiveEvent(event, () => dispatch(baseApi.util.invalidateTags(tags)));
}
