import { officeRoutes } from './officeRoutes.js';
import { attendanceRoutes } from './routes.js';

export const attendance = { routes: [attendanceRoutes, officeRoutes] };
