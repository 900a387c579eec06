import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tokenStore } from '../src/api/tokenStore';
import { call, openApp, tap, type } from './support/app';

test('sign-up is blocked without a name, and with one it opens Home', async () => {
  await openApp();
  await type('E-mail', `new-${Platform.OS}@example.com`);
  await type('Password', 'long enough');
  await tap('Create account');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your full name/);

  await type('Full name', 'Zoë O’Neill');
  await tap('Create account');
  expect(await screen.findByText('Where do you need care?')).toBeOnTheScreen();

  const token = await tokenStore.read();
  expect(await call({ token }, 'GET', '/me')).toMatchObject({ full_name: 'Zoë O’Neill' });
  expect(await AsyncStorage.getItem('dropcare.cache')).not.toContain(token);
});
