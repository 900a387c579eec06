// What staff keep up between handovers: rooms and enrollments.
import { roomForm } from '#rules/careForms';
import { pagingQuery, slicePage } from '../../platform/http/paging.js';
import { idParam, pageOf, record, shapeOfForm } from '../../platform/http/shapes.js';
import { acceptEnrollment, readEnrollment } from './enrollmentReview.js';
import { editRoom, listRooms } from './rooms.js';
import { revision, staffEnrollmentShape, staffRoomShape } from './shapes.js';

const config = { access: 'staff' };

export function officeRoutes(app, ctx) {
  app.get(
    '/staff/rooms',
    {
      config,
      schema: {
        summary: 'The center’s rooms from youngest, and how far each is over its capacity',
        querystring: record(pagingQuery),
        response: { 200: pageOf(staffRoomShape) },
      },
    },
    async ({ caller, query }) => slicePage(await listRooms(ctx, caller), query),
  );

  app.patch(
    '/rooms/:id',
    {
      config,
      schema: {
        summary: 'Change a room’s capacity or prices',
        params: idParam,
        body: shapeOfForm(roomForm),
        response: { 200: staffRoomShape },
      },
    },
    ({ caller, params, body }) => editRoom(ctx, caller, params.id, body),
  );

  app.get(
    '/staff/enrollments/:id',
    {
      config,
      schema: {
        summary: 'A signed enrollment at the center',
        params: idParam,
        response: { 200: staffEnrollmentShape },
      },
    },
    ({ caller, params }) => readEnrollment(ctx, caller, params.id),
  );

  app.post(
    '/staff/enrollments/:id/accept',
    {
      config,
      schema: {
        summary: 'Accept an enrollment, if it is still the revision that was read',
        params: idParam,
        body: record({ revision }),
        response: { 200: staffEnrollmentShape },
      },
    },
    ({ caller, params, body }) => acceptEnrollment(ctx, caller, params.id, body.revision),
  );
}
