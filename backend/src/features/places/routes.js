import { savedPlaceForm } from '#rules/familyForms';
import { LIMITS } from '#rules/limits';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import {
  id,
  idParam,
  integer,
  latitude,
  line,
  longitude,
  noContent,
  pageOf,
  record,
  shapeOfForm,
  text,
} from '../../platform/http/shapes.js';
import { findSavedPlaces } from './queries.js';
import { forgetPlace, savePlace } from './savedPlaces.js';
import { nearestCities, searchPlaces } from './search.js';

const point = { lat: latitude, lng: longitude };
const savedPlace = record({ id, label: text, ...point });

export function placeRoutes(app, ctx) {
  app.get(
    '/places',
    {
      config: { access: 'any' },
      schema: {
        summary: 'Resolve typed text from verified centers’ names and addresses',
        querystring: record({ q: line(LIMITS.searchLength), ...pagingQuery }, ['q']),
        response: { 200: pageOf(record({ label: text, name: text, address: text, ...point })) },
      },
    },
    async ({ query }) => slicePage(await searchPlaces(ctx, query.q), query),
  );

  app.get(
    '/places/cities',
    {
      config: { access: 'any' },
      schema: {
        summary: 'The nearest cities that have centers',
        querystring: record({ ...point, ...pagingQuery }, ['lat', 'lng']),
        response: { 200: pageOf(record({ label: text, ...point, centers: integer })) },
      },
    },
    async ({ query }) => slicePage(await nearestCities(ctx, query), query),
  );

  app.get(
    '/me/places',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Saved places',
        querystring: record(pagingQuery),
        response: { 200: pageOf(savedPlace) },
      },
    },
    async ({ caller, query }) => slicePage(await findSavedPlaces(ctx.db, caller.id), query),
  );

  app.post(
    '/me/places',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Save a place, or move the one with this label',
        body: shapeOfForm(savedPlaceForm),
        response: { 201: savedPlace },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await savePlace(ctx, caller.id, body)),
  );

  app.delete(
    '/me/places/:id',
    {
      config: { access: 'parent' },
      schema: { summary: 'Forget a saved place', params: idParam, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await forgetPlace(ctx, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
