import { BY_CURSOR, injectApi } from '../../../api/baseApi';

export const feedTag = (bookingId) => ({ type: 'CareFeed', id: bookingId });

export const { useCareFeedInfiniteQuery, usePostUpdateMutation } = injectApi(
  ['CareFeed'],
  (build) => ({
    careFeed: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: `/bookings/${queryArg}/updates`,
        params: { cursor: pageParam },
      }),
      providesTags: (result, error, bookingId) => [feedTag(bookingId)],
    }),
    postUpdate: build.mutation({
      query: ({ bookingId, idempotencyKey, ...data }) => ({
        method: 'POST',
        url: `/bookings/${bookingId}/updates`,
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      invalidatesTags: (result, error, { bookingId }) => [feedTag(bookingId)],
    }),
  }),
);
