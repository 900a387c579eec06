import { injectApi, itemsOf } from '../../../api/baseApi';

const SUGGESTIONS = 12;

export const {
  usePlacesQuery,
  useLazyPlacesQuery,
  useCitiesQuery,
  useSavedPlacesQuery,
  useSavePlaceMutation,
  useForgetPlaceMutation,
} = injectApi(['SavedPlaces'], (build) => ({
  places: build.query({
    query: (q) => ({ url: '/places', params: { q, limit: SUGGESTIONS } }),
    transformResponse: itemsOf,
  }),
  cities: build.query({
    query: ({ lat, lng }) => ({ url: '/places/cities', params: { lat, lng } }),
    transformResponse: itemsOf,
  }),
  savedPlaces: build.query({
    query: () => '/me/places',
    transformResponse: itemsOf,
    providesTags: ['SavedPlaces'],
  }),
  savePlace: build.mutation({
    query: (data) => ({ method: 'POST', url: '/me/places', data }),
    invalidatesTags: ['SavedPlaces'],
  }),
  forgetPlace: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/me/places/${id}` }),
    invalidatesTags: ['SavedPlaces'],
  }),
}));
