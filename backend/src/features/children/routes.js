import { childForm } from '#rules/familyForms';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { idParam, noContent, pageOf, record, shapeOfForm } from '../../platform/http/shapes.js';
import { addChild, editChild, getChild, listChildren, removeChild } from './service.js';
import { childShape } from './shapes.js';

const config = { access: 'parent' };
const body = shapeOfForm(childForm);

export function childRoutes(app, ctx) {
  app.post(
    '/children',
    { config, schema: { summary: 'Add a child', body, response: { 201: childShape } } },
    async (request, reply) =>
      reply.code(201).send(await addChild(ctx, request.caller.id, request.body)),
  );

  app.get(
    '/children',
    {
      config,
      schema: {
        summary: 'The parent’s children',
        querystring: record(pagingQuery),
        response: { 200: pageOf(childShape) },
      },
    },
    async ({ caller, query }) => slicePage(await listChildren(ctx, caller.id), query),
  );

  app.get(
    '/children/:id',
    { config, schema: { summary: 'One child', params: idParam, response: { 200: childShape } } },
    ({ caller, params }) => getChild(ctx, caller.id, params.id),
  );

  app.patch(
    '/children/:id',
    {
      config,
      schema: {
        summary: 'Change the given fields',
        params: idParam,
        body,
        response: { 200: childShape },
      },
    },
    (request) => editChild(ctx, request.caller.id, request.params.id, request.body),
  );

  app.delete(
    '/children/:id',
    {
      config,
      schema: {
        summary: 'Delete a child and all that is kept about them',
        params: idParam,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeChild(ctx, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
