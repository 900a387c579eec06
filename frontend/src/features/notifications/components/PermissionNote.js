import { useCallback, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { Linking } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Notice } from '../../../common/components/Notice';
import { useIsInForeground } from '../../../common/hooks/useIsInForeground';
import { usePushService } from '../hooks/usePushService';
import { phoneAlerts } from '../push/phoneAlerts';

/** Says where reminders show, and how to get them outside the app. */
export function PermissionNote() {
  const push = usePushService();
  const [permission, setPermission] = useState(null);
  const isShown = [useIsFocused(), useIsInForeground()].every(Boolean);
  const check = useCallback(() => phoneAlerts.permission().then(setPermission), []);

  useEffect(() => {
    if (isShown) check();
  }, [isShown, check]);

  if (!permission) return null;
  if (permission === 'granted') {
    return (
      <AppText variant="note">
        Reminders also show while the app is closed. The rest show when it is open.
      </AppText>
    );
  }
  const actions = {
    askable: { title: 'Allow notifications', onPress: () => push.register().then(check) },
    denied: { title: 'Open phone settings', onPress: () => Linking.openSettings() },
  };
  return <Notice action={actions[permission]}>Reminders show only in the app.</Notice>;
}
