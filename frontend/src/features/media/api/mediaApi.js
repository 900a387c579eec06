import { injectApi, itemsOf } from '../../../api/baseApi';
import { API_URL } from '../../../constants/server';
import { toFilePart } from '../utils/localFiles';

// Long enough for a shrunken photo on a weak signal.
const UPLOAD_TIMEOUT_MS = 60_000;

// Behind a proxy the server may not know the address at which the app reaches it.
const atOurServer = (url) => url.replace(/^\w+:\/\/[^/]+/, API_URL);

export const {
  usePhotoLinkQuery,
  useCenterPhotosQuery,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
} = injectApi(['CenterPhotos', 'Children'], (build) => ({
  photoLink: build.query({
    async queryFn(key, api, options, send) {
      const ask = () => send(`/media/${key}/link`);
      const first = await ask();
      const { data, error } = first.error?.status === 403 ? await ask() : first;
      return error ? { error } : { data: atOurServer(data.url) };
    },
  }),
  centerPhotos: build.query({
    query: (centerId) => `/centers/${centerId}/photos`,
    transformResponse: itemsOf,
    providesTags: ['CenterPhotos'],
  }),
  /** `owner` is `{booking_id}`, `{child_id}` or `{center_id}`. */
  uploadPhoto: build.mutation({
    async queryFn({ owner, uri }, api, options, send) {
      const data = new FormData();
      for (const [name, id] of Object.entries(owner)) data.append(name, id);
      data.append('file', await toFilePart(uri));
      return send({ method: 'POST', url: '/media', data, timeout: UPLOAD_TIMEOUT_MS });
    },
    invalidatesTags: ['CenterPhotos', 'Children'],
  }),
  removePhoto: build.mutation({
    query: (key) => ({ method: 'DELETE', url: `/media/${key}` }),
    invalidatesTags: ['CenterPhotos', 'Children'],
  }),
}));
