import { accounts } from './accounts/index.js';
import { bookings } from './bookings/index.js';
import { centers } from './centers/index.js';
import { children } from './children/index.js';
import { enrollment } from './enrollment/index.js';
import { payments } from './payments/index.js';
import { places } from './places/index.js';

/** Each is `{routes, jobs?, onSocket?}`. */
export const features = [accounts, places, centers, children, enrollment, bookings, payments];
