import { removeUnownedFiles } from './cleaning.js';
import { removeAbandonedUploads } from './incoming.js';
import { mediaRoutes } from './routes.js';

export const media = {
  routes: [mediaRoutes],
  jobs: [removeUnownedFiles, removeAbandonedUploads].map((run) => ({ run, everyMs: 5000 })),
};
