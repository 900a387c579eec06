import { createApi } from '@reduxjs/toolkit/query/react';
import { connectionChanged } from '../redux/connectionSlice';
import { selectToken, signedOut } from '../redux/sessionSlice';
import { OFFLINE, toFailure } from './failures';
import { http } from './http';
import { noteServerTime } from './serverClock';

/** Sends an axios config, or a path to GET, with the session. */
async function sendRequest(request, { dispatch, getState }) {
  const config = typeof request === 'string' ? { url: request } : request;
  const token = selectToken(getState());
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    const response = await http.request({ ...config, headers });
    noteServerTime(response.headers['x-server-time']);
    return { data: response.data };
  } catch (thrown) {
    const error = toFailure(thrown);
    if (error === OFFLINE) dispatch(connectionChanged(false));
    // A late answer to an earlier session must not end the present one.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(signedOut(error.message));
    }
    return { error };
  }
}

/** All server data goes through here. Each feature injects its endpoints and its tags. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  // Whatever was fetched before a screen opened may have changed since.
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const injectApi = (tagTypes, endpoints) =>
  baseApi.enhanceEndpoints({ addTagTypes: tagTypes }).injectEndpoints({ endpoints });

/** A query hook's options for a screen that need not redraw each time another one refetches. */
export const ANSWER_ONLY = { selectFromResult: ({ data, isLoading }) => ({ data, isLoading }) };

/** `transformResponse` for a list that fits one page. */
export const itemsOf = (page) => page.items;

/** `infiniteQueryOptions` for a paged list. Send `pageParam` as `cursor`. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page) => page.next_cursor,
};
