// A thread is named by its other side: `{center_id}` for a parent, `{parent_id}` for staff.
import { BY_CURSOR, injectApi } from '../../../api/baseApi';

const threadTag = ({ center_id, parent_id }) => ({ type: 'Messages', id: center_id ?? parent_id });

/** The tags to refetch when a message is added or read, whichever side this is. */
export const tagsOfThread = ({ center_id, parent_id }) => [
  'Inbox',
  threadTag({ center_id }),
  threadTag({ parent_id }),
];

/** Shows a sent message without waiting for the thread to be fetched again. */
const showSent = (thread, message) =>
  messagesApi.util.updateQueryData('messages', thread, ({ pages }) => {
    if (!pages[0].items.some(({ id }) => id === message.id)) pages[0].items.unshift(message);
  });

const messagesApi = injectApi(['Inbox', 'Messages', 'Notices'], (build) => ({
  threads: build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ pageParam }) => ({ url: '/messages/threads', params: { cursor: pageParam } }),
    providesTags: ['Inbox'],
  }),
  unreadCount: build.query({
    query: () => '/messages/unread',
    transformResponse: ({ unread }) => unread,
    providesTags: ['Inbox'],
  }),
  messages: build.infiniteQuery({
    infiniteQueryOptions: BY_CURSOR,
    query: ({ queryArg, pageParam }) => ({
      url: '/messages',
      params: { ...queryArg, cursor: pageParam },
    }),
    providesTags: (pages, error, thread) => [threadTag(thread)],
  }),
  sendMessage: build.mutation({
    query: ({ thread, body, key }) => ({
      method: 'POST',
      url: '/messages',
      data: { ...thread, body },
      headers: { 'Idempotency-Key': key },
    }),
    onQueryStarted: ({ thread }, { dispatch, queryFulfilled }) =>
      queryFulfilled.then(
        ({ data }) => dispatch(showSent(thread, data)),
        () => {},
      ),
    invalidatesTags: (message) => (message ? tagsOfThread(message) : []),
  }),
  readThrough: build.mutation({
    query: ({ id }) => ({ method: 'POST', url: `/messages/${id}/read`, data: {} }),
    invalidatesTags: (done, error, message) => (error ? [] : [...tagsOfThread(message), 'Notices']),
  }),
}));

export const {
  useThreadsInfiniteQuery,
  useUnreadCountQuery,
  useMessagesInfiniteQuery,
  useSendMessageMutation,
  useReadThroughMutation,
} = messagesApi;
