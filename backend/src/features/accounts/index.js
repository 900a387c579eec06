import { MINUTE_MS } from '#rules/calendar';
import { accountRoutes } from './routes.js';
import { endExpiredSessions } from './sessions.js';

export const accounts = {
  routes: [accountRoutes],
  jobs: [{ run: endExpiredSessions, everyMs: MINUTE_MS }],
};
