import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../../api/baseApi';
import { useLoadedRows } from '../../../common/components/CardList';
import { useLiveEvent, useRefetchOn } from '../../../common/hooks/useLiveEvent';
import { useHandoversQuery } from '../../attendance/api/frontDeskApi';
import { describeHandover } from '../../attendance/utils/handoverWords';
import { feedTag, useCareFeedInfiniteQuery } from '../api/updatesApi';
import { UPDATE_KINDS } from '../updateKinds';

const updateEntry = (update) => ({
  ...update,
  ...UPDATE_KINDS[update.type],
  detail: update.staff_name,
});

const handoverEntry = (handover) => ({
  ...handover,
  ...describeHandover(handover),
  id: handover.kind,
  tone: 'success',
});

/** Newest first. The drop-off shows once the oldest update has been loaded. */
function toTimeline(updates, [dropOff, pickUp], hasOlder) {
  const entries = updates.map(updateEntry);
  if (pickUp) {
    const postedSince = updates.filter((update) => update.created_at > pickUp.created_at);
    entries.splice(postedSince.length, 0, handoverEntry(pickUp));
  }
  return dropOff && !hasOlder ? [...entries, handoverEntry(dropOff)] : entries;
}

/** A booking's updates and handovers as one live timeline. */
export function useCareFeed(bookingId) {
  const dispatch = useDispatch();
  const query = useCareFeedInfiniteQuery(bookingId);
  const { currentData: handovers, isLoading } = useHandoversQuery(bookingId);
  const updates = useLoadedRows(query.currentData);

  useRefetchOn('booking:status', ['Stays']);
  useLiveEvent('care:update', (update) =>
    dispatch(baseApi.util.invalidateTags([feedTag(update.booking_id)])),
  );

  const entries = useMemo(
    () =>
      updates && !isLoading ? toTimeline(updates, handovers ?? [], query.hasNextPage) : undefined,
    [updates, handovers, isLoading, query.hasNextPage],
  );
  return { query, entries, feed: query.currentData?.pages[0] };
}
