import { injectApi } from '../../../api/baseApi';
import { profileChanged, signedIn } from '../../../redux/sessionSlice';

/** `onQueryStarted` that hands a successful answer to an action. */
const thenDispatch =
  (action) =>
  (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(action(data)),
      () => {},
    );

export const {
  useSignUpMutation,
  useSignInMutation,
  useEndSessionMutation,
  useProfileQuery,
  useRenameMutation,
  useChangePasswordMutation,
} = injectApi([], (build) => ({
  signUp: build.mutation({
    query: (data) => ({ method: 'POST', url: '/auth/sign-up', data }),
    onQueryStarted: thenDispatch(signedIn),
  }),
  signIn: build.mutation({
    query: (data) => ({ method: 'POST', url: '/auth/sign-in', data }),
    onQueryStarted: thenDispatch(signedIn),
  }),
  endSession: build.mutation({ query: () => ({ method: 'POST', url: '/auth/sign-out' }) }),
  profile: build.query({ query: () => '/me', onQueryStarted: thenDispatch(profileChanged) }),
  rename: build.mutation({
    query: (data) => ({ method: 'PATCH', url: '/me', data }),
    onQueryStarted: thenDispatch(profileChanged),
  }),
  changePassword: build.mutation({
    query: (data) => ({ method: 'POST', url: '/me/password', data }),
  }),
}));
