import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PREFERENCES } from '#rules/notices';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { selectProfile } from '../../../redux/sessionSlice';
import { PermissionNote } from '../../notifications/components/PermissionNote';
import { PreferenceSwitches } from '../../notifications/components/PreferenceSwitches';
import { SignOutDialog } from '../components/SignOutDialog';

export function SettingsScreen({ navigation }) {
  const { role, full_name, email } = useSelector(selectProfile);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isParent = role === 'parent';
  const opens = (screen) => () => navigation.navigate(screen);

  return (
    <ScreenFrame>
      <Card title="Account">
        <InfoRow
          icon="person"
          title={full_name}
          detail={email}
          aria-label={`Change your name, ${full_name}`}
          onPress={opens('Rename')}
        />
        <InfoRow icon="key" title="Change password" onPress={opens('NewPassword')} />
        {isParent && <InfoRow icon="card" title="Saved cards" onPress={opens('SavedCards')} />}
      </Card>
      <Card title="Notifications">
        {isParent && (
          <InfoRow
            icon="notifications"
            title="Recent notifications"
            onPress={opens('RecentNotices')}
          />
        )}
        <PreferenceSwitches kinds={isParent ? PREFERENCES : ['messages']} />
        {isParent && <PermissionNote />}
      </Card>
      <Card>
        <InfoRow
          icon="log-out"
          tone="neutral"
          title="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
        <InfoRow
          icon="trash"
          tone="danger"
          title="Delete account"
          onPress={opens('DeleteAccount')}
        />
      </Card>
      {isSigningOut && <SignOutDialog isParent={isParent} onClose={() => setIsSigningOut(false)} />}
    </ScreenFrame>
  );
}
