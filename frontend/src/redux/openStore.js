import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { keptBookingsSlice } from '../features/bookings/redux/keptBookingsSlice';
import { searchSlice } from '../features/centers/redux/searchSlice';
import { connectionSlice } from './connectionSlice';
import { keepState, readKeptState } from './persistence';
import { sessionSlice, signedIn, signedOut } from './sessionSlice';

const slices = combineSlices(
  baseApi,
  connectionSlice,
  sessionSlice,
  searchSlice,
  keptBookingsSlice,
);

// Emptied on the way in too, since an answer to the last account can land after it has left.
const changesAccount = (action) => signedOut.match(action) || signedIn.match(action);

const reducer = (state, action) =>
  slices(changesAccount(action) ? { connection: state.connection } : state, action);

const resetRequests =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (changesAccount(action)) dispatch(baseApi.util.resetApiState());
    return result;
  };

export async function openStore() {
  const store = configureStore({
    reducer,
    preloadedState: await readKeptState(),
    middleware: (defaults) =>
      // These two development checks walk every cached list on each action.
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        resetRequests,
        baseApi.middleware,
      ),
  });
  keepState(store);
  return store;
}
