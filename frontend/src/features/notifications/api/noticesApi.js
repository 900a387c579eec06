import { BY_CURSOR, injectApi, itemsOf } from '../../../api/baseApi';

// An iPhone keeps 64 scheduled notifications for an app.
const REMINDERS_SCHEDULED = 60;

export const noticesApi = injectApi(
  ['Notices', 'Reminders', 'Preferences', 'Bookings'],
  (build) => ({
    notices: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/me/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notices'],
    }),
    markSeen: build.mutation({
      query: (ids) => ({ method: 'POST', url: '/me/notifications/seen', data: { ids } }),
      invalidatesTags: (done, error) => (error ? [] : ['Notices']),
    }),
    reminders: build.query({
      query: () => ({ url: '/me/reminders', params: { limit: REMINDERS_SCHEDULED } }),
      transformResponse: itemsOf,
      providesTags: ['Reminders', 'Bookings'],
    }),
    preferences: build.query({ query: () => '/me/notif-prefs', providesTags: ['Preferences'] }),
    setPreferences: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me/notif-prefs', data }),
      // The switch moves at once, and back if the server did not take it.
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const change = (preferences) => ({ ...preferences, ...changes });
        const { undo } = dispatch(
          noticesApi.util.updateQueryData('preferences', undefined, change),
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: ['Preferences', 'Reminders'],
    }),
    setPushToken: build.mutation({
      query: (push_token) => ({ method: 'PUT', url: '/me/push-token', data: { push_token } }),
    }),
  }),
);

export const {
  useNoticesInfiniteQuery,
  useMarkSeenMutation,
  useRemindersQuery,
  usePreferencesQuery,
  useSetPreferencesMutation,
} = noticesApi;
