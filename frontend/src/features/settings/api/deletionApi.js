import { injectApi } from '../../../api/baseApi';
import { signedOut } from '../../../redux/sessionSlice';

const FAREWELL = 'Your account is closed. Its data is erased within 30 days.';

export const { useDeletionPlanQuery, useDeleteAccountMutation } = injectApi(
  ['Bookings'],
  (build) => ({
    deletionPlan: build.query({
      query: () => '/me/deletion',
      providesTags: ['Bookings'],
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation({
      // The session can end before the answer comes, and the mutation with it. This still runs on.
      async queryFn(accepted_forfeits, { dispatch }, options, send) {
        const answer = await send({
          method: 'POST',
          url: '/me/deletion',
          data: { accepted_forfeits },
        });
        if (answer.data) dispatch(signedOut(FAREWELL));
        return answer;
      },
      invalidatesTags: (plan, error) => (error ? ['Bookings'] : []),
    }),
  }),
);
