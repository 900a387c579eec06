import { bookingRoutes } from './routes.js';
import { storeLapses } from './transitions.js';

export const bookings = { routes: [bookingRoutes], jobs: [{ run: storeLapses, everyMs: 500 }] };
