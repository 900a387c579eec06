import { useEffect, useRef } from 'react';
import { useLoadedRows } from '../../../common/components/CardList';
import { useLiveEvent, useRefetchOn } from '../../../common/hooks/useLiveEvent';
import { useNoticesInfiniteQuery, usePreferencesQuery, useRemindersQuery } from '../api/noticesApi';
import { isPressing } from '../notices';
import { usePushService } from './usePushService';

/** Whether it tells the reader something that they have not just done themselves. */
function isNews(notice, notices) {
  const cameWithBooking = notices.some(
    ({ kind, booking_id, due_at }) =>
      kind === 'booking_confirmed' && booking_id === notice.booking_id && due_at === notice.due_at,
  );
  return (
    ['messages', 'care_updates'].includes(notice.kind) || (isPressing(notice) && !cameWithBooking)
  );
}

/** The event holds only an id, so a notice is shown once the list has brought its words. */
function useArrivals(push, profile) {
  const notices = useLoadedRows(useNoticesInfiniteQuery().data);
  const awaited = useRef(new Set());

  useLiveEvent('notification:new', ({ id }) => awaited.current.add(id));
  useRefetchOn('notification:new', ['Notices']);
  useRefetchOn('message:read', ['Notices']);
  useEffect(() => {
    const arrived = notices?.filter(({ id }) => awaited.current.delete(id));
    const news = arrived?.find((notice) => !notice.seen && isNews(notice, notices));
    if (news) push.send(profile.id, news.kind, { ...news, due_at: null });
  }, [notices, profile.id, push]);
}

function useSchedule(push, profile) {
  const isParent = profile.role === 'parent';
  const { data: preferences } = usePreferencesQuery();
  const { data: reminders, fulfilledTimeStamp } = useRemindersQuery(undefined, { skip: !isParent });

  useRefetchOn('booking:status', isParent ? ['Reminders', 'Notices'] : []);
  useRefetchOn('prefs:changed', ['Reminders', 'Preferences']);
  // Also after a fetch that changed nothing, since the permission may have changed meanwhile.
  useEffect(() => {
    if (reminders) push.keepScheduled(profile.id, reminders);
  }, [reminders, fulfilledTimeStamp, preferences, profile.id, push]);
}

/** Hands what the server has for the signed-in person to the push service, while mounted. */
export function useNoticeDelivery(profile) {
  const push = usePushService();
  useArrivals(push, profile);
  useSchedule(push, profile);

  useEffect(() => void push.register({ ask: false }), [push]);
  // Permission is asked for when there is something to be reminded of, not at the first start.
  useLiveEvent('notification:new', ({ kind }) => kind === 'booking_confirmed' && push.register());
}
