import { useSelector } from 'react-redux';
import { useLoadedRows } from '../../../common/components/CardList';
import {
  useBookingQuery,
  useCheckoutQuery,
  usePastBookingsInfiniteQuery,
  useUpcomingBookingsQuery,
} from '../api/bookingsApi';
import { selectPast, selectUpcoming } from '../redux/keptBookingsSlice';

// Each of these answers from the offline cache until the server has, or when it cannot.

export function useUpcomingBookings() {
  return { query: useUpcomingBookingsQuery(), bookings: useSelector(selectUpcoming) ?? undefined };
}

export function usePastBookings() {
  const query = usePastBookingsInfiniteQuery();
  const kept = useSelector(selectPast);
  return { query, bookings: useLoadedRows(query.data) ?? kept ?? undefined };
}

export function useBooking(id) {
  const query = useBookingQuery(id);
  const kept = useSelector((state) =>
    [...(selectUpcoming(state) ?? []), ...(selectPast(state) ?? [])].find(
      (booking) => booking.id === id,
    ),
  );
  return { query, booking: kept ?? query.currentData };
}

export function useCheckout(id, options) {
  const query = useCheckoutQuery(id, options);
  const kept = useSelector(selectUpcoming)?.filter((booking) => booking.checkout_id === id) ?? [];
  const bookings = query.currentData?.bookings ?? kept;
  return {
    query,
    bookings: bookings.map((booking) => kept.find((other) => other.id === booking.id) ?? booking),
  };
}
