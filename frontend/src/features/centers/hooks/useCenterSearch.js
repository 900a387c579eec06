import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/baseApi';
import { useLoadedRows } from '../../../common/components/CardList';
import { phoneDate } from '../../../common/utils/words';
import { useChildrenQuery } from '../../children/api/childrenApi';
import { devicePlace } from '../../places/devicePlace';
import { useCentersInfiniteQuery } from '../api/centersApi';
import { childrenOf, dateOf, hoursOf, idsOf } from '../choice';
import { placeChosen, selectChoice, selectPlace, selectSort } from '../redux/searchSlice';

export const REFRESH_SPOTS = { pollingInterval: 30_000 };

/** Starts at the phone's location, unless the parent picks a place while it is being found. */
function useDeviceStart() {
  const store = useStore();
  useEffect(() => {
    const before = selectPlace(store.getState());
    devicePlace().then((here) => {
      if (here && selectPlace(store.getState()) === before) store.dispatch(placeChosen(here));
    });
  }, [store]);
}

/** Home's search: what is being asked, and the centers that answer. It rests while Home is hidden. */
export function useCenterSearch() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const place = useSelector(selectPlace);
  const sort = useSelector(selectSort);
  const kept = useSelector(selectChoice);
  const { data: family, isLoading } = useChildrenQuery(undefined, ANSWER_ONLY);
  const [centers, setCenters] = useState({ today: null, heardAt: 0 });
  const [deniedAt, setDeniedAt] = useState();
  useDeviceStart();

  // "Today" is the centers' own, once some have answered.
  const today = centers.today ?? phoneDate();
  const chosen = childrenOf(kept, family ?? []);
  const choice = { ...kept, child_ids: idsOf(chosen), date: dateOf(kept, today) };
  const asked = {
    date: choice.date,
    ...(chosen.length > 0 && { child_id: choice.child_ids, ...hoursOf(choice) }),
  };
  const params = isFocused && !isLoading ? asked : null;

  const { label, ...circle } = place ?? {};
  const query = useCentersInfiniteQuery(
    params && place ? { ...circle, ...params, sort } : skipToken,
    REFRESH_SPOTS,
  );
  // An earlier answer may stand in while the next one loads, but not in place of a failure.
  const listings = useLoadedRows(query.error ? query.currentData : query.data);

  // Only a newer answer counts: a cached one from before midnight would turn the date back.
  const answeredToday = query.currentData?.pages[0].items.map((listing) => listing.today).sort()[0];
  if (answeredToday && query.fulfilledTimeStamp > centers.heardAt) {
    setCenters({ today: answeredToday, heardAt: query.fulfilledTimeStamp });
  }

  async function locate() {
    const here = await devicePlace();
    if (here) dispatch(placeChosen(here));
    else setDeniedAt(place);
  }

  return {
    place,
    sort,
    family,
    chosen,
    choice,
    today,
    params,
    query,
    listings,
    locate,
    isLocationOff: deniedAt === place,
  };
}
