import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { probeServer, refetchAll } from '../../../api/connection';
import { openSocket } from '../../../api/socket';
import { selectToken } from '../../../redux/sessionSlice';
import { useProfileQuery } from '../api/accountsApi';

/** Keeps the session's socket open, and catches up on whatever a gap in it has missed. */
export function useLiveSession() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const { refetch } = useProfileQuery();

  useEffect(
    () =>
      openSocket(token, {
        onReconnect: () => dispatch(refetchAll()),
        // Either the server is out of reach, or the session was ended elsewhere and answers 401.
        onDrop() {
          dispatch(probeServer());
          refetch();
        },
      }),
    [dispatch, refetch, token],
  );
}
