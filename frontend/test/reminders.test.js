import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serverNow } from '../src/api/serverClock';
import { addCenter, addFamily, book, call, openApp, openTab, tap, TODAY } from './support/app';
import * as Notifications from './support/phoneNotifications';

const { phone, resetPhone } = Notifications;
const FRIDAY = '2027-03-12';
const BOTH = ['booking_reminder', 'checkin_reminder'];

beforeEach(resetPhone);

const scheduled = () => [...phone.scheduled.values()];
const expectScheduled = (kinds) =>
  waitFor(() =>
    expect(
      scheduled()
        .map(({ content }) => content.data.kind)
        .sort(),
    ).toEqual(kinds),
  );

async function openWithBooking(status, choice = { date: FRIDAY }) {
  phone.status = status;
  const center = await addCenter();
  const parent = await addFamily(center);
  const booking = await book(parent, center, choice);
  await openApp(parent);
  return { parent, booking };
}

test('the phone is asked at the first booking, and schedules both reminders without the child’s name', async () => {
  phone.answer = 'granted';
  const center = await addCenter();
  const parent = await addFamily(center);
  await openApp(parent);
  await openTab('Settings');
  await screen.findByLabelText('Booking reminder');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await book(parent, center, { date: FRIDAY });
  await expectScheduled(BOTH);
  const [{ content, trigger }] = scheduled();
  expect(content.body).toBe('Sample Center, Fri, Mar 12 at 9:00 AM.');
  // The phone's clock is not the server's, and the reminder goes by the server's.
  const byServerClock = trigger.date - Date.now() + serverNow();
  expect(Math.abs(byServerClock - Date.parse('2027-03-11T14:00:00Z'))).toBeLessThan(60_000);
});

test('turning a reminder off withdraws it, and turning it on brings it back', async () => {
  await openWithBooking('granted');
  await expectScheduled(BOTH);
  await openTab('Settings');
  fireEvent(await screen.findByLabelText('Booking reminder'), 'valueChange', false);
  await expectScheduled(['checkin_reminder']);
  fireEvent.press(screen.getByText('Booking reminder'));
  await expectScheduled(BOTH);
});

test('cancelling withdraws what was scheduled', async () => {
  const { parent, booking } = await openWithBooking('granted');
  await expectScheduled(BOTH);
  await call(parent, 'POST', `/bookings/${booking.id}/cancel`);
  await expectScheduled([]);
});

test('signing out withdraws what was scheduled', async () => {
  await openWithBooking('granted');
  await expectScheduled(BOTH);
  await openTab('Settings');
  await tap('Sign out');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Sign out' })).at(-1));
  await screen.findByText('You are signed out.');
  await expectScheduled([]);
});

test('with permission denied, a reminder shows only in the app', async () => {
  await openWithBooking('denied', { date: TODAY, start_time: '15:00', end_time: '18:00' });
  await openTab('Settings');
  await screen.findByText('Reminders show only in the app.');
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  await tap('Recent notifications');
  await screen.findByText('Care is coming up');
  expect(scheduled()).toEqual([]);
});

test('allowing notifications in Settings schedules the reminders, even with no push token', async () => {
  phone.answer = 'granted';
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No push credentials'));
  await openWithBooking('undetermined');
  await openTab('Settings');
  await tap('Allow notifications');
  await expectScheduled(BOTH);
});

test('tapping a reminder starts the app on its booking', async () => {
  const { parent } = await openWithBooking('granted');
  await expectScheduled(BOTH);
  screen.unmount();
  expect(scheduled()).toHaveLength(2);

  [phone.tapped] = scheduled();
  await openApp(parent);
  expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeOnTheScreen();
  expect(phone.tapped).toBeNull();
});
