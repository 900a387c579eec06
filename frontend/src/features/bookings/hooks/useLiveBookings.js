import { useRefetchOn } from '../../../common/hooks/useLiveEvent';
import { useUpcomingBookingsQuery } from '../api/bookingsApi';

/** Keeps the bookings, and so the offline cache, current whichever screen is open. */
export function useLiveBookings() {
  useUpcomingBookingsQuery(undefined, { selectFromResult: () => ({}) });
  useRefetchOn('booking:status', ['Bookings']);
}
