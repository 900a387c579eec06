import { removeUnownedFiles } from './cleaning.js';
import { mediaRoutes } from './routes.js';

export const media = { routes: [mediaRoutes], jobs: [{ run: removeUnownedFiles, everyMs: 5000 }] };
