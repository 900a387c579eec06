import { BY_CURSOR, injectApi, itemsOf } from '../../../api/baseApi';

export const {
  useCentersInfiniteQuery,
  usePinsQuery,
  useCenterQuery,
  useAvailabilityQuery,
  useUsedCentersQuery,
} = injectApi(['Spots', 'Bookings'], (build) => ({
  centers: build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ queryArg, pageParam }) => ({
      url: '/centers',
      params: { ...queryArg, cursor: pageParam },
    }),
  }),
  pins: build.query({
    query: (params) => ({ url: '/centers/pins', params }),
    transformResponse: itemsOf,
  }),
  center: build.query({ query: (id) => `/centers/${id}` }),
  availability: build.query({
    query: ({ centerId, ...params }) => ({ url: `/centers/${centerId}/availability`, params }),
    providesTags: ['Spots'],
    // Old spots are never shown as if they were current.
    keepUnusedDataFor: 0,
  }),
  usedCenters: build.query({
    query: () => '/me/centers',
    transformResponse: itemsOf,
    providesTags: ['Bookings'],
  }),
}));
