import { placeRoutes } from './routes.js';

export const places = { routes: [placeRoutes] };
