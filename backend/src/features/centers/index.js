import { centerRoutes } from './routes.js';
import { listenForSpotWatchers } from './spotEvents.js';

export const centers = { routes: [centerRoutes], onSocket: listenForSpotWatchers };
