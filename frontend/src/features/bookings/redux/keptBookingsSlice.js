import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { array, number, object, string } from 'yup';
import { isLiveStatus, STATUSES } from '#rules/statuses';
import { paymentsApi } from '../../payments/api/paymentsApi';
import { bookingsApi } from '../api/bookingsApi';

const required = string().required();

const bookingList = array(
  object({
    id: required,
    status: required.oneOf(STATUSES),
    date: required,
    start_time: required,
    end_time: required,
    currency: required,
    price_cents: number().required(),
    center: object({ name: required }).required(),
    cancel_until_local: object({ date: required, time: required }).required(),
  }),
)
  .nullable()
  .defined();

export const keptBookingsShape = object({ upcoming: bookingList, past: bookingList });

/** Keeps an answer at once, so that a QR code is safe even if the signal goes right after paying. */
function keep(state, bookings) {
  for (const booking of bookings) {
    const list = [state.upcoming, state.past].find((kept) =>
      kept?.some(({ id }) => id === booking.id),
    );
    if (list) list[list.findIndex(({ id }) => id === booking.id)] = booking;
    else if (isLiveStatus(booking.status)) (state.upcoming ??= []).push(booking);
  }
}

const { upcomingBookings, pastBookings, booking, checkout, hold, cancelBooking } =
  bookingsApi.endpoints;

/** The offline cache: every upcoming booking, and the latest past ones. Null until first loaded. */
export const keptBookingsSlice = createSlice({
  name: 'keptBookings',
  initialState: { upcoming: null, past: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(upcomingBookings.matchFulfilled, (state, { payload }) => {
        state.upcoming = payload;
      })
      .addMatcher(pastBookings.matchFulfilled, (state, { payload }) => {
        state.past = payload.pages[0].items;
      })
      .addMatcher(
        isAnyOf(booking.matchFulfilled, cancelBooking.matchFulfilled),
        (state, { payload }) => keep(state, [payload]),
      )
      .addMatcher(isAnyOf(checkout.matchFulfilled, hold.matchFulfilled), (state, { payload }) =>
        keep(state, payload.bookings),
      )
      .addMatcher(paymentsApi.endpoints.pay.matchFulfilled, (state, { payload }) =>
        keep(state, [payload.booking]),
      ),
  selectors: { selectUpcoming: (state) => state.upcoming, selectPast: (state) => state.past },
});

export const { selectUpcoming, selectPast } = keptBookingsSlice.selectors;
