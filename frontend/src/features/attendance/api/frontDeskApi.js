import { BY_CURSOR, injectApi, itemsOf } from '../../../api/baseApi';

const post = (url, data) => ({ method: 'POST', url, data });

export const {
  useTodayInfiniteQuery,
  useSafetyCardQuery,
  useScanCodeMutation,
  useHandOverMutation,
  useHandoversQuery,
  useSignedEnrollmentQuery,
  useAcceptEnrollmentMutation,
  useStaffRoomsQuery,
  useEditRoomMutation,
} = injectApi(['Stays', 'SignedEnrollment', 'StaffRooms'], (build) => ({
  today: build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ pageParam }) => ({ url: '/staff/today', params: { limit: 200, cursor: pageParam } }),
    providesTags: ['Stays'],
  }),
  safetyCard: build.query({
    query: (bookingId) => `/staff/bookings/${bookingId}`,
    providesTags: ['Stays'],
    // Medical text and the pickup list are never shown from an earlier visit.
    keepUnusedDataFor: 0,
  }),
  scanCode: build.mutation({ query: (qr_token) => post('/staff/scan', { qr_token }) }),
  /** `action` is check-in or check-out. */
  handOver: build.mutation({
    query: ({ bookingId, action, ...data }) => post(`/bookings/${bookingId}/${action}`, data),
    invalidatesTags: ['Stays'],
  }),
  handovers: build.query({
    query: (bookingId) => `/bookings/${bookingId}/handovers`,
    transformResponse: itemsOf,
    providesTags: ['Stays'],
  }),
  signedEnrollment: build.query({
    query: (id) => `/staff/enrollments/${id}`,
    providesTags: ['SignedEnrollment'],
  }),
  acceptEnrollment: build.mutation({
    query: ({ id, revision }) => post(`/staff/enrollments/${id}/accept`, { revision }),
    invalidatesTags: ['SignedEnrollment', 'Stays'],
  }),
  staffRooms: build.query({
    query: () => '/staff/rooms?limit=200',
    transformResponse: itemsOf,
    providesTags: ['StaffRooms'],
  }),
  editRoom: build.mutation({
    query: ({ id, ...data }) => ({ method: 'PATCH', url: `/rooms/${id}`, data }),
    invalidatesTags: ['StaffRooms', 'Stays'],
  }),
}));

/** Options for what changes with no event: a new day, or a parent's edit of a child. */
export const KEPT_FRESH = { pollingInterval: 30_000 };
