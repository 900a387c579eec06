import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ACCENTS, COLORS } from '../constants/theme';
import { useLiveSession } from '../features/accounts/hooks/useLiveSession';
import { selectProfile } from '../redux/sessionSlice';
import { GuestNavigator } from './GuestNavigator';
import { ParentNavigator } from './ParentNavigator';
import { StaffNavigator } from './StaffNavigator';

const font = (fontWeight) => ({ fontFamily: 'System', fontWeight });

const THEME = {
  ...DefaultTheme,
  fonts: { regular: font('400'), medium: font('500'), bold: font('600'), heavy: font('700') },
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
