import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { dialLink } from '../src/common/utils/dialing';
import { addCenter, addStaff, call, openApp, openTab, tap, type } from './support/app';
import { bookedToday, cameraPermission, checkedIn, showCode } from './support/careDay';

beforeEach(() => cameraPermission({ granted: true }));

test('a scan shows the safety card, and Check in records who dropped off', async () => {
  const { staff, family, booking, path } = await bookedToday();
  await openApp(staff);
  await openTab('Scan');
  await showCode(booking.qr_token);
  await screen.findByText('Peanuts');
  expect(screen.getAllByText('Not provided')).toHaveLength(3);

  await tap('Change who is dropping off');
  await tap(/Sample Collector/, 'radio');
  await tap('Confirm check-in');
  await screen.findByText('Maya Sample is checked in.');
  expect((await call(family, 'GET', `${path}/handovers`)).items).toMatchObject([
    { person_name: 'Sample Collector', scanned: true, override_reason: null },
  ]);
});

test('another center’s code, and a code that is no booking’s, are refused in words', async () => {
  const { booking } = await bookedToday();
  await openApp(await addStaff(await addCenter()));
  await openTab('Scan');
  await showCode(booking.qr_token);
  await screen.findByText('Not for this center.');
  await tap('Scan the same code again');
  await showCode('BEGIN:VCARD\nEND:VCARD');
  await screen.findByText(/^That is not a booking’s code/);
});

test('a camera that was denied for good leads to Settings', async () => {
  cameraPermission({ granted: false, canAskAgain: false });
  await openApp(await addStaff(await addCenter()));
  await openTab('Scan');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a collector who is not listed needs a reason and a checked ID, even after a scan', async () => {
  const { staff, family, booking, path } = await checkedIn();
  await openApp(staff);
  await openTab('Scan');
  await showCode(booking.qr_token);
  await tap('Check out');
  await tap('Someone else', 'radio');
  await type('Their full name', 'Sample Neighbor');
  await tap('Confirm check-out');
  await screen.findByText('Give a reason for the override.');
  await type('Reason', 'The parent phoned');
  await tap(/ID checked/, 'checkbox');
  await tap('Confirm check-out');
  await screen.findByText('Picked up by Sample Neighbor');
  const { items } = await call(family, 'GET', `${path}/handovers`);
  expect(items[1]).toMatchObject({ override_reason: 'The parent phoned', id_checked: true });
});

test('from Today, staff open the safety card and accept the enrollment', async () => {
  const { staff } = await bookedToday();
  await openApp(staff);
  await screen.findByText('Allergies');
  await tap(/Maya Sample/);
  await tap(/Enrollment form/);
  await tap('Accept enrollment');
  await screen.findByText('Accepted');
  expect((await call(staff, 'GET', '/staff/today')).items[0].enrollment_status).toBe('accepted');
});

test('a room takes a price typed with a comma, and says how far over capacity it is', async () => {
  const { staff } = await bookedToday();
  await openApp(staff);
  await openTab('Rooms');
  await tap(/Capacity 5/);
  await type('Capacity', '0');
  await type('Full-day price (USD)', '85,50');
  await tap('Save');
  await screen.findByText('Over capacity by 1');
  await screen.findByText(/\$85\.50 a day/);
});

test.each([
  ['(202) 555-0100 x12', 'tel:2025550100,12'],
  ['202-555-0100, ext. 7', 'tel:2025550100,7'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
])('%s is dialed as %s', (phone, link) => expect(dialLink(phone)).toBe(link));
