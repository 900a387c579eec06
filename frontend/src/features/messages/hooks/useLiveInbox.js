import { useDispatch } from 'react-redux';
import { baseApi } from '../../../api/baseApi';
import { useLiveEvent } from '../../../common/hooks/useLiveEvent';
import { tagsOfThread, useUnreadCountQuery } from '../api/messagesApi';

/** Keeps every message screen up to date while mounted, and gives the unread count. */
export function useLiveInbox() {
  const dispatch = useDispatch();
  const refetch = (thread) => dispatch(baseApi.util.invalidateTags(tagsOfThread(thread)));
  useLiveEvent('message:new', refetch);
  useLiveEvent('message:read', refetch);
  return useUnreadCountQuery().data ?? 0;
}
