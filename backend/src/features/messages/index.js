import { messageRoutes } from './routes.js';

export const messages = { routes: [messageRoutes] };
