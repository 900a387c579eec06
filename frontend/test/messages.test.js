import { screen, waitFor } from '@testing-library/react-native';
import { addCenter, addFamily, addStaff, call, openApp, openTab, tap, type } from './support/app';

async function thread() {
  const center = await addCenter();
  const [parent, staff] = await Promise.all([addFamily(center), addStaff(center)]);
  await call(parent, 'POST', '/messages', { center_id: center.id, body: 'Is lunch included?' });
  const answer = (body) => call(staff, 'POST', '/messages', { parent_id: parent.profile.id, body });
  return { center, parent, staff, answer };
}

const box = () => screen.getByLabelText('Your message');

test('staff see an unread count, read the message and answer it', async () => {
  const { center, parent, staff } = await thread();
  await openApp(staff);
  await screen.findByLabelText('Messages, 1 unread');
  await openTab('Messages');
  await tap(/Is lunch included/);
  await type('Your message', 'Yes, at noon.');
  await tap('Send');

  await screen.findByText('Yes, at noon.');
  expect(box()).toHaveDisplayValue('');
  const { items } = await call(parent, 'GET', `/messages?center_id=${center.id}`);
  expect(items[0].body).toBe('Yes, at noon.');
  await waitFor(async () =>
    expect(await call(staff, 'GET', '/messages/unread')).toEqual({ unread: 0 }),
  );
});

test('an answer appears in the parent’s open thread by itself', async () => {
  const { parent, answer } = await thread();
  await openApp(parent);
  await openTab('Messages');
  await tap(/You: Is lunch included/);
  await screen.findByText('Is lunch included?');
  await answer('Yes, at noon.');
  expect(await screen.findByText('Yes, at noon.')).toBeOnTheScreen();
});

test('a message that is too long says so, and stays in the box', async () => {
  const { parent } = await thread();
  await openApp(parent);
  await openTab('Messages');
  await tap(/You: Is lunch included/);
  await type('Your message', 'a'.repeat(2001));
  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(box()).toHaveDisplayValue('a'.repeat(2001));
});
