import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { SignInScreen } from '../features/accounts/screens/SignInScreen';
import { SignUpScreen } from '../features/accounts/screens/SignUpScreen';
import { selectFarewell } from '../redux/sessionSlice';
import { HEADER_OPTIONS } from './screenOptions';

const Stack = createStackNavigator();

/** A new install starts at Sign up. Someone whose session has just ended starts at Sign in. */
export function GuestNavigator() {
  const farewell = useSelector(selectFarewell);
  return (
    <Stack.Navigator
      initialRouteName={farewell ? 'SignIn' : 'SignUp'}
      screenOptions={{ ...HEADER_OPTIONS, headerShown: false }}
    >
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
