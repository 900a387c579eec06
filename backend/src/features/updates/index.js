import { updateRoutes } from './routes.js';

export const updates = { routes: [updateRoutes] };
