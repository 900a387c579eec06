import { sendDueNotices } from './notify.js';
import { notificationRoutes } from './routes.js';

export const notifications = {
  routes: [notificationRoutes],
  jobs: [{ run: sendDueNotices, everyMs: 1000 }],
};
