// What survives a restart: the token in the keychain, and the offline cache, which holds nothing
// medical. A part of the cache that fails its check is dropped, and fetched again when online.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';
import { object, string } from 'yup';
import { tokenStore } from '../api/tokenStore';
import { keptBookingsShape } from '../features/bookings/redux/keptBookingsSlice';
import { searchShape } from '../features/centers/redux/searchSlice';

const CACHE_KEY = 'dropcare.cache';

const profileShape = object({
  id: string().required(),
  role: string().oneOf(['parent', 'staff']).required(),
  full_name: string().required(),
}).required();

const KEPT_SLICES = { keptBookings: keptBookingsShape, search: searchShape };

const passes = (shape, value) => value !== undefined && shape.isValidSync(value, { strict: true });

/** The state to start the store with. */
export async function readKeptState() {
  const [token, cache] = await Promise.all([
    tokenStore.read().catch(() => null),
    AsyncStorage.getItem(CACHE_KEY)
      .then(JSON.parse)
      .catch(() => null),
  ]);
  // An iPhone's keychain outlives the app, so a token alone is a leftover.
  if (!token || !passes(profileShape, cache?.profile)) return undefined;
  const slices = Object.keys(KEPT_SLICES).filter((name) => passes(KEPT_SLICES[name], cache[name]));
  return {
    session: { token, profile: cache.profile, farewell: null },
    ...Object.fromEntries(slices.map((name) => [name, cache[name]])),
  };
}

const keptPartOf = (state) => ({
  ...state.session,
  ...Object.fromEntries(Object.keys(KEPT_SLICES).map((name) => [name, state[name]])),
});

export function keepState(store) {
  let written = keptPartOf(store.getState());
  store.subscribe(() => {
    const kept = keptPartOf(store.getState());
    if (shallowEqual(kept, written)) return;
    const { token, farewell, ...cache } = kept;
    if (token !== written.token) (token ? tokenStore.write : tokenStore.clear)(token);
    if (token) AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cache));
    else AsyncStorage.removeItem(CACHE_KEY);
    written = kept;
  });
}
