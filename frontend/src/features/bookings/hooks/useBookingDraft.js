import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { serverNow } from '../../../api/serverClock';
import { LIMITS } from '#rules/limits';
import { useAvailabilityQuery } from '../../centers/api/centersApi';
import { childrenOf, dateOf, idsOf } from '../../centers/choice';
import { REFRESH_SPOTS } from '../../centers/hooks/useCenterSearch';
import { selectChoice } from '../../centers/redux/searchSlice';
import { planDay, replaceableHolds } from '../bookingPlan';
import { selectUpcoming } from '../redux/keptBookingsSlice';
import { useLiveSpots } from './useLiveSpots';

/** Starts from Home's choice, and takes up a child who is added on the way. */
function useOwnChoice(start) {
  const shared = useSelector(selectChoice);
  const [choice, setChoice] = useState({ ...shared, ...start });
  const [seenIds, setSeenIds] = useState(shared.child_ids);
  if (seenIds !== shared.child_ids) {
    setSeenIds(shared.child_ids);
    setChoice({ ...choice, child_ids: shared.child_ids });
  }
  return [choice, (change) => setChoice((before) => ({ ...before, ...change }))];
}

/**
 * What is being chosen on Book, and the day's `plan` once its spots are in. While another day's
 * load, `plan` is the last one and `isCurrent` is false.
 *
 * @param leftCheckoutId the holds that the parent took here and has come back from
 */
export function useBookingDraft({ center, family, start, leftCheckoutId }) {
  const [kept, change] = useOwnChoice(start);
  const upcoming = useSelector(selectUpcoming) ?? [];
  const chosen = childrenOf(kept, family);
  const choice = { ...kept, child_ids: idsOf(chosen), date: dateOf(kept, center.today) };

  // Asking for the siblings too lets a tap on one show its price with no request.
  const child_id = [...new Set([...choice.child_ids, ...idsOf(family)])]
    .slice(0, LIMITS.liveHolds)
    .sort();
  const query = useAvailabilityQuery(
    chosen.length > 0 ? { centerId: center.id, child_id, date: choice.date } : skipToken,
    REFRESH_SPOTS,
  );
  useLiveSpots(center.id);

  const now = serverNow();
  const holds = replaceableHolds({ upcoming, childIds: choice.child_ids, leftCheckoutId, now });
  const availability = query.error ? query.currentData : query.data;
  const plan =
    availability && chosen.length > 0
      ? planDay({ availability, family: chosen, upcoming, holds, now })
      : null;

  /** The holds to release for a new one: those left behind here, and any that it overlaps. */
  const replacedBy = ({ date, start_time, end_time }) =>
    idsOf(
      holds.filter(
        (hold) =>
          hold.checkout_id === leftCheckoutId ||
          (hold.date === date && hold.start_time < end_time && start_time < hold.end_time),
      ),
    );

  return { choice, chosen, change, query, plan, isCurrent: Boolean(query.currentData), replacedBy };
}
