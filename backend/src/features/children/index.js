import { childRoutes } from './routes.js';

export const children = { routes: [childRoutes] };
