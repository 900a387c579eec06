import { injectApi, itemsOf } from '../../../api/baseApi';

const changesChildren = (result, error) => (error ? [] : ['Children', 'Bookings']);

export const { useChildrenQuery, useSaveChildMutation, useDeleteChildMutation } = injectApi(
  ['Children', 'Bookings'],
  (build) => ({
    children: build.query({
      query: () => '/children',
      transformResponse: itemsOf,
      providesTags: ['Children'],
    }),
    saveChild: build.mutation({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PATCH', url: `/children/${id}`, data }
          : { method: 'POST', url: '/children', data },
      invalidatesTags: changesChildren,
    }),
    deleteChild: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/children/${id}` }),
      invalidatesTags: changesChildren,
    }),
  }),
);
