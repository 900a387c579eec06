import multipart from '@fastify/multipart';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { attempts, byCaller } from '../../platform/http/rateLimits.js';
import {
  id,
  idParam,
  instant,
  noContent,
  pageOf,
  record,
  text,
} from '../../platform/http/shapes.js';
import { createLink, followLink } from './links.js';
import { addPhoto, listCenterPhotos, removePhoto } from './service.js';
import { openUpload, UPLOAD_LIMITS } from './uploads.js';

const config = { access: 'any' };
const photoShape = record({ key: id });
const keyParam = record({ key: id }, ['key']);
const linkPart = { ...text, maxLength: 100 };

// Staff post photos all day. A parent only sets each child's picture.
const parentsUploads = {
  ...attempts(60, 10, byCaller),
  allowList: ({ caller }) => caller.role === 'staff',
};

// In a scope of its own, so that no other route takes multipart bodies or pays for their hooks.
const uploadRoute = (ctx) => async (scope) => {
  await scope.register(multipart, { limits: UPLOAD_LIMITS });
  scope.post(
    '/media',
    {
      config: { ...config, rateLimit: parentsUploads },
      schema: {
        summary: 'Upload a photo of care, of a child or of a center',
        description: 'Multipart: one of booking_id, child_id and center_id, and then file.',
        consumes: ['multipart/form-data'],
        response: { 201: photoShape },
      },
    },
    async (request, reply) => {
      const upload = await openUpload(request);
      const photo = await addPhoto(ctx, request.caller, upload).finally(upload.discard);
      return reply.code(201).send(photo);
    },
  );
};

export async function mediaRoutes(app, ctx) {
  await app.register(uploadRoute(ctx));

  app.get(
    '/media/:key/link',
    {
      config,
      schema: {
        summary: 'A link to a photo that needs no session and lasts 15 minutes',
        params: record({ key: linkPart }, ['key']),
        response: { 200: record({ url: text, expires_at: instant }) },
      },
    },
    ({ caller, params, protocol, host }) =>
      createLink(ctx, caller, params.key, `${protocol}://${host}`),
  );

  app.get(
    '/media/:key/file',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The JPEG behind a link',
        params: keyParam,
        querystring: record({ expires: linkPart, signature: linkPart }),
      },
    },
    async ({ params, query }, reply) => {
      const photo = await followLink(ctx, params.key, query);
      return reply.type('image/jpeg').send(photo);
    },
  );

  app.delete(
    '/media/:key',
    {
      config,
      schema: {
        summary: 'Remove a child’s photo as its parent, or a center’s as its staff',
        params: keyParam,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removePhoto(ctx, caller, params.key);
      return reply.code(204).send();
    },
  );

  app.get(
    '/centers/:id/photos',
    {
      config,
      schema: {
        summary: 'A center’s photos, oldest first',
        params: idParam,
        querystring: record(pagingQuery),
        response: { 200: pageOf(photoShape) },
      },
    },
    async ({ caller, params, query }) =>
      slicePage(await listCenterPhotos(ctx, caller, params.id), query),
  );
}
