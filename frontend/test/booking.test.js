import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import {
  addCenter,
  addFamily,
  addParent,
  book,
  call,
  openApp,
  openTab,
  tap,
  type,
} from './support/app';

/** A center with nothing else around it, and the phone at its door. */
async function addCenterNearby(lat) {
  const center = await addCenter({ lat, lng: Platform.OS === 'ios' ? -80 : -85 });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: center.lat, longitude: center.lng },
  });
  return center;
}

async function pickInCalendar(date) {
  await tap('Another date');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  act(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await tap('Close');
}

test('a new parent adds a child, enrolls, books, pays and cancels', async () => {
  await addCenterNearby(33);
  const parent = await addParent();
  await openApp(parent);
  const pin = () => screen.findByLabelText('Pin: Sample Center, $15/h');
  fireEvent.press(await pin());
  fireEvent.press(await pin());
  await tap('Book');

  await tap('Add your child');
  await type('Child’s name', 'Maya');
  await type('Birth date', '01152025');
  await type('Emergency contact 1 name', 'Ann');
  await type('Emergency contact 1 relation', 'Aunt');
  await type('Emergency contact 1 phone', '+44 20 7946 0958');
  await tap('Save child');

  await screen.findByText('Maya · Toddler room');
  await pickInCalendar(new Date(2027, 3, 20));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Continue to pay' })).toBeEnabled(),
  );
  await tap(/^8:00 AM,/);
  await tap(/^10:30 AM,/);
  expect(screen.getByTestId('total')).toHaveTextContent('$37.505 spots left');
  await tap('Continue to pay');

  await tap('Read aloud');
  expect(Speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/^Who else may pick up Maya/),
    expect.anything(),
  );
  await tap('Next');
  expect(Speech.stop).toHaveBeenCalled();
  for (const answer of ['Yes', 'No', 'Yes']) {
    await tap(answer, 'radio');
    await tap('Next');
  }
  await type('Your full name', 'Sample Parent');
  await tap('Sign and submit');

  await type('Card number', '4242424242424242');
  await type('Expiry', '1239');
  await type('Security code', '123');
  await waitFor(() => expect(screen.queryByText(/needs enrolling/)).toBeNull());
  await tap('Pay $37.50');
  await tap('View booking');
  await tap('Cancel booking');
  await tap('Cancel and refund');
  await screen.findByText('$37.50 was refunded to your card.');
  expect((await call(parent, 'GET', '/bookings')).items).toMatchObject([
    { date: '2027-04-20', start_time: '08:00', status: 'cancelled' },
  ]);
});

test('today’s booking shows its QR code and its receipt, and is too near to cancel', async () => {
  const center = await addCenterNearby(35);
  const family = await addFamily(center);
  const { qr_token, payment_ref } = await book(family, center);
  await openApp(family);
  await openTab('Bookings');
  await tap(/Sample Child · \$45.00/);

  await screen.findByRole('img', { name: 'Check-in QR code' });
  expect(screen.UNSAFE_getByProps({ value: qr_token })).toBeTruthy();
  expect(screen.getByText(`Reference ${payment_ref}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});
