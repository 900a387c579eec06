import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ACCENTS, COLORS } from '../constants/theme';
import { useLiveSession } from '../features/accounts/hooks/useLiveSession';
import { selectProfile } from '../redux/sessionSlice';
import { GuestNavigator } from './GuestNavigator';
import { ParentNavigator } from './ParentNavigator';
import { StaffNavigator } from './StaffNavigator';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: ACCENTS.parent.text,
    background: COLORS.screen,
    border: COLORS.line,
  },
};

function SignedInNavigator({ role }) {
  useLiveSession();
  return role === 'staff' ? <StaffNavigator /> : <ParentNavigator />;
}

export function RootNavigator() {
  const profile = useSelector(selectProfile);
  return (
    <NavigationContainer key={profile?.id} theme={THEME} documentTitle={{ enabled: false }}>
      {profile ? <SignedInNavigator role={profile.role} /> : <GuestNavigator />}
    </NavigationContainer>
  );
}
