import { purgeClosedAccounts } from './purging.js';
import { deletionRoutes } from './routes.js';

export const deletion = {
  routes: [deletionRoutes],
  jobs: [{ run: purgeClosedAccounts, everyMs: 5000 }],
};
