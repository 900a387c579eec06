import { MINUTE_MS } from '#rules/calendar';
import { forgetOldFailures } from '../../platform/failures.js';
import { forgetOldSignIns } from './guesses.js';
import { accountRoutes } from './routes.js';
import { endExpiredSessions } from './sessions.js';

export const accounts = {
  routes: [accountRoutes],
  jobs: [endExpiredSessions, forgetOldFailures, forgetOldSignIns].map((run) => ({
    run,
    everyMs: MINUTE_MS,
  })),
};
