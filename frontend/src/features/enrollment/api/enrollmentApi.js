import { injectApi } from '../../../api/baseApi';

const pathOf = ({ childId, centerId }) => `/children/${childId}/enrollments/${centerId}`;

export const enrollmentApi = injectApi(['Bookings'], (build) => ({
  /** The saved enrollment, or else a start that has only the family's usual pickup persons. */
  enrollment: build.query({
    async queryFn(ids, api, options, send) {
      const saved = await send(pathOf(ids));
      if (saved.error?.status !== 404) return saved;
      const { data, error } = await send(`/children/${ids.childId}/usual-pickup-persons`);
      return error ? { error } : { data: { pickup_persons: data.items } };
    },
    keepUnusedDataFor: 0,
  }),
  saveEnrollment: build.mutation({
    query: ({ ids, ...data }) => ({ method: 'PUT', url: pathOf(ids), data }),
    invalidatesTags: (saved) => (saved?.status === 'submitted' ? ['Bookings'] : []),
  }),
}));

export const { useEnrollmentQuery } = enrollmentApi;
