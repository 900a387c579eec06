import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { signedOut } from '../../../redux/sessionSlice';
import { useEndSessionMutation } from '../../accounts/api/accountsApi';
import { usePushService } from '../../notifications/hooks/usePushService';

/** Signs out on this phone even if the server cannot be told. */
export function SignOutDialog({ isParent, onClose }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const push = usePushService();
  const [endSession] = useEndSessionMutation();

  async function signOut() {
    if (isOnline) {
      await push.unregister();
      await endSession();
    }
    dispatch(signedOut('You are signed out.'));
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        isParent
          ? 'Your bookings stand. Their QR codes and reminders leave this phone until you sign in again.'
          : 'You will need your e-mail address and password to sign in again.'
      }
      confirmTitle="Sign out"
      keepTitle="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
