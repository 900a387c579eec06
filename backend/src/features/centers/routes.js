import { LIMITS } from '#rules/limits';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import {
  date,
  idParam,
  integer,
  latitude,
  longitude,
  oneOf,
  pageOf,
  record,
} from '../../platform/http/shapes.js';
import { writeListings } from './listingJson.js';
import { findPins } from './pins.js';
import { findCentersUsedBy } from './queries.js';
import { searchCenters } from './search.js';
import { getAvailability, getCenter } from './service.js';
import {
  availabilityShape,
  boundsFields,
  centerShape,
  childIds,
  choiceFields,
  listingFields,
  placedFields,
} from './shapes.js';

const CENTERS_USED = 10;

const searchFields = { child_id: childIds, ...choiceFields };

export function centerRoutes(app, ctx) {
  app.get(
    '/centers',
    {
      config: { access: 'any' },
      serializerCompiler: () => writeListings,
      schema: {
        summary: 'Verified centers near a point',
        querystring: record(
          {
            lat: latitude,
            lng: longitude,
            radius_km: {
              type: 'number',
              exclusiveMinimum: 0,
              maximum: LIMITS.searchRadiusKm,
              default: LIMITS.usualRadiusKm,
            },
            sort: { ...oneOf(['distance', 'price']), default: 'distance' },
            ...searchFields,
            ...pagingQuery,
          },
          ['lat', 'lng'],
        ),
        response: { 200: pageOf(record(listingFields)) },
      },
    },
    ({ caller, query }) => searchCenters(ctx, caller.id, query),
  );

  app.get(
    '/centers/pins',
    {
      config: { access: 'any' },
      schema: {
        summary: 'Every match in a map’s view, clustered where they crowd',
        querystring: record({ ...boundsFields, ...searchFields }, Object.keys(boundsFields)),
        response: {
          200: pageOf(record({ ...listingFields, count: integer, bounds: record(boundsFields) })),
        },
      },
    },
    async ({ caller, query }) => ({
      items: await findPins(ctx, caller.id, query),
      next_cursor: null,
    }),
  );

  app.get(
    '/centers/:id',
    {
      config: { access: 'any' },
      schema: {
        summary: 'A center, with its rooms from youngest',
        params: idParam,
        response: { 200: centerShape },
      },
    },
    ({ params }) => getCenter(ctx, params.id),
  );

  app.get(
    '/centers/:id/availability',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Spots by the half hour in the rooms that fit the children',
        params: idParam,
        querystring: record({ child_id: childIds, date }, ['child_id', 'date']),
        response: { 200: availabilityShape },
      },
    },
    ({ caller, params, query }) => getAvailability(ctx, caller.id, params.id, query),
  );

  app.get(
    '/me/centers',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'The centers that the parent has used, latest first',
        querystring: record(pagingQuery),
        response: { 200: pageOf(record(placedFields)) },
      },
    },
    async ({ caller, query }) =>
      slicePage(await findCentersUsedBy(ctx.db, caller.id, CENTERS_USED), query),
  );
}
