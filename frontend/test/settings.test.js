import { screen } from '@testing-library/react-native';
import {
  addCenter,
  addFamily,
  addParent,
  addStaff,
  book,
  call,
  openApp,
  openTab,
  tap,
  type,
} from './support/app';

async function openSettings(person) {
  await openApp(person);
  await openTab('Settings');
}

test('a parent corrects their name and changes their password', async () => {
  const parent = await addParent({ password: 'the first secret' });
  await openSettings(parent);
  await tap(/^Change your name/);
  await type('Full name', '李');
  await tap('Save');
  await screen.findByLabelText('Change your name, 李');

  await tap('Change password');
  await type('Current password', 'the first secret');
  await type('New password', 'the second secret');
  await tap('Save password');
  await screen.findByText('Password changed');
  const account = { email: parent.profile.email, password: 'the second secret' };
  expect((await call(parent, 'POST', '/auth/sign-in', account)).profile.full_name).toBe('李');
});

test('a parent with no saved card is told how to save one', async () => {
  await openSettings(await addParent());
  await tap('Saved cards');
  expect(await screen.findByText('You can save a card the next time you pay.')).toBeOnTheScreen();
});

test('staff have one switch, and nothing about cards', async () => {
  await openSettings(await addStaff(await addCenter()));
  await screen.findByLabelText('New messages');
  expect(screen.queryByText(/reminder|Care updates/)).toBeNull();
  expect(screen.queryByText('Saved cards')).toBeNull();
});

test('deleting the account lists the refund first, and ends at Sign in', async () => {
  const center = await addCenter();
  const parent = await addFamily(center);
  await book(parent, center, { date: '2027-03-12' });
  await openSettings(parent);
  await tap('Delete account');
  await screen.findByText('Cancelled and refunded in full');
  expect(screen.getByText('$45.00')).toBeOnTheScreen();

  await tap('Delete my account');
  await tap('Delete for good');
  await screen.findByText(/^Your account is closed/);
  await expect(call(parent, 'GET', '/me')).rejects.toMatchObject({ status: 401 });
});
