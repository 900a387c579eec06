import { enrollmentRoutes } from './routes.js';

export const enrollment = { routes: [enrollmentRoutes] };
