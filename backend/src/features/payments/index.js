import { reconcilePayments } from './reconciling.js';
import { sendDueRefunds } from './refunds.js';
import { paymentRoutes } from './routes.js';

export const payments = {
  routes: [paymentRoutes],
  jobs: [
    { run: reconcilePayments, everyMs: 1000 },
    { run: sendDueRefunds, everyMs: 1000 },
  ],
};
