import { accounts } from './accounts/index.js';
import { attendance } from './attendance/index.js';
import { bookings } from './bookings/index.js';
import { centers } from './centers/index.js';
import { children } from './children/index.js';
import { deletion } from './deletion/index.js';
import { enrollment } from './enrollment/index.js';
import { media } from './media/index.js';
import { messages } from './messages/index.js';
import { notifications } from './notifications/index.js';
import { payments } from './payments/index.js';
import { places } from './places/index.js';
import { updates } from './updates/index.js';

/** Each is `{routes, jobs?, onSocket?}`. */
export const features = [
  accounts,
  places,
  centers,
  children,
  enrollment,
  bookings,
  payments,
  attendance,
  updates,
  media,
  messages,
  notifications,
  deletion,
];
