import { BY_CURSOR, injectApi } from '../../../api/baseApi';

const LARGEST_PAGE = 200;

// Also after a refusal or a time-out, since either means that what is on screen may be out of date.
const BOOKINGS_AND_SPOTS = ['Bookings', 'Spots'];

export const bookingsApi = injectApi(BOOKINGS_AND_SPOTS, (build) => ({
  /** Every page, because the offline cache must hold every QR code. */
  upcomingBookings: build.query({
    async queryFn(argument, api, options, send) {
      const bookings = [];
      let cursor = null;
      do {
        const { data, error } = await send({
          url: '/bookings',
          params: { when: 'upcoming', limit: LARGEST_PAGE, cursor },
        });
        if (error) return { error };
        bookings.push(...data.items);
        cursor = data.next_cursor;
      } while (cursor);
      return { data: bookings };
    },
    providesTags: ['Bookings'],
  }),
  pastBookings: build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ pageParam }) => ({ url: '/bookings', params: { when: 'past', cursor: pageParam } }),
    providesTags: ['Bookings'],
  }),
  booking: build.query({ query: (id) => `/bookings/${id}`, providesTags: ['Bookings'] }),
  checkout: build.query({ query: (id) => `/checkouts/${id}`, providesTags: ['Bookings'] }),
  alternatives: build.query({
    query: ({ center_id, child_ids, ...choice }) => ({
      url: `/centers/${center_id}/alternatives`,
      params: { child_id: child_ids, ...choice },
    }),
    providesTags: ['Spots'],
    keepUnusedDataFor: 0,
  }),
  hold: build.mutation({
    query: ({ key, ...data }) => ({
      method: 'POST',
      url: '/checkouts',
      headers: { 'Idempotency-Key': key },
      data,
    }),
    invalidatesTags: BOOKINGS_AND_SPOTS,
  }),
  cancelBooking: build.mutation({
    query: (id) => ({ method: 'POST', url: `/bookings/${id}/cancel` }),
    invalidatesTags: BOOKINGS_AND_SPOTS,
  }),
}));

export const {
  useUpcomingBookingsQuery,
  usePastBookingsInfiniteQuery,
  useBookingQuery,
  useCheckoutQuery,
  useAlternativesQuery,
  useHoldMutation,
  useCancelBookingMutation,
} = bookingsApi;
