import { injectApi, itemsOf } from '../../../api/baseApi';

export const paymentsApi = injectApi(['Bookings', 'SavedCards'], (build) => ({
  pay: build.mutation({
    query: ({ bookingId, ...data }) => ({
      method: 'POST',
      url: `/bookings/${bookingId}/pay`,
      data,
    }),
    // Also after a time-out, when the charge may have been made.
    invalidatesTags: ['Bookings'],
  }),
  savedCards: build.query({
    query: () => '/me/payment-methods',
    transformResponse: itemsOf,
    providesTags: ['SavedCards'],
  }),
  forgetCard: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/me/payment-methods/${id}` }),
    invalidatesTags: ['SavedCards'],
  }),
}));

export const { usePayMutation, useSavedCardsQuery, useForgetCardMutation } = paymentsApi;
