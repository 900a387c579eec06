import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '../constants/server';
import { connectionChanged, selectIsOnline } from '../redux/connectionSlice';
import { baseApi } from './baseApi';
import { http } from './http';

const PROBE_EVERY_MS = 2000;
const PROBE_TIMEOUT_MS = 5000;

// NetInfo would otherwise probe an address of Google's. It only says when to look; we probe.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

/** Refetches everything on screen. */
export const refetchAll = () => baseApi.internalActions.onOnline();

/** Online means that our server answers, whatever the phone says of its network. */
export const probeServer = () => async (dispatch, getState) => {
  const isOnline = await http.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    ({ data }) => data.status === 'ok',
    () => false,
  );
  if (isOnline === selectIsOnline(getState())) return;
  dispatch(connectionChanged(isOnline));
  if (isOnline) dispatch(refetchAll());
};

/** Follows the network and the app's return to the foreground. Gives the function that stops. */
export function watchConnection({ dispatch, getState }) {
  const stopNetInfo = NetInfo.addEventListener(() => dispatch(probeServer()));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(baseApi.internalActions.onFocus());
  });
  const timer = setInterval(() => {
    if (!selectIsOnline(getState())) dispatch(probeServer());
  }, PROBE_EVERY_MS);

  return () => {
    stopNetInfo();
    foreground.remove();
    clearInterval(timer);
  };
}
