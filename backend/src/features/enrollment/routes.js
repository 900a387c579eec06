import { enrollmentDraftForm } from '#rules/familyForms';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { id, idParam, oneOf, pageOf, record, shapeOfForm } from '../../platform/http/shapes.js';
import { personShape } from '../children/shapes.js';
import { getEnrollment, saveEnrollment, usualPickupPersons } from './service.js';
import { enrollmentShape } from './shapes.js';

const config = { access: 'parent' };
const params = record({ id, center_id: id }, ['id', 'center_id']);
const response = { 200: enrollmentShape };

export function enrollmentRoutes(app, ctx) {
  app.get(
    '/children/:id/enrollments/:center_id',
    { config, schema: { summary: 'A child’s enrollment at a center', params, response } },
    ({ caller, params: path }) => getEnrollment(ctx, caller.id, path.id, path.center_id),
  );

  app.put(
    '/children/:id/enrollments/:center_id',
    {
      config,
      schema: {
        summary: 'Save a draft, or sign and submit',
        params,
        body: record({
          ...shapeOfForm(enrollmentDraftForm).properties,
          status: { ...oneOf(['draft', 'submitted']), default: 'submitted' },
        }),
        response,
      },
    },
    ({ caller, params: path, body }) =>
      saveEnrollment(ctx, caller.id, path.id, path.center_id, body),
  );

  app.get(
    '/children/:id/usual-pickup-persons',
    {
      config,
      schema: {
        summary: 'The pickup persons to start a new enrollment with',
        params: idParam,
        querystring: record(pagingQuery),
        response: { 200: pageOf(personShape) },
      },
    },
    async ({ caller, params: path, query }) =>
      slicePage(await usualPickupPersons(ctx, caller.id, path.id), query),
  );
}
