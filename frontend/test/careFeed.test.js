import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { http } from '../src/api/http';
import { liveEvents } from '../src/api/liveEvents';
import { call, openApp, openTab, tap, type } from './support/app';
import {
  bookedToday,
  checkedIn,
  offerPhoto,
  PICKED_URI,
  sendFormsLikeAPhone,
  SHRUNK_URI,
} from './support/careDay';

// With no socket, the only events are those that a test emits.
jest.mock('../src/api/socket', () => ({ openSocket: () => () => {}, sendLive() {} }));

const sentFiles = sendFormsLikeAPhone();

async function startPhotoPost(staff) {
  await openApp(staff);
  await tap('Post update');
  await tap(/Maya Sample/, 'radio');
  await tap('Photo', 'radio');
}

test('the parent’s feed shows an update when its event arrives', async () => {
  const { staff, family, path } = await checkedIn();
  await openApp(family);
  await openTab('Bookings');
  await tap(/Maya Sample · \$/);
  await tap(/Care feed/);
  await screen.findByText('Dropped off by Sample Parent');

  const update = await call(staff, 'POST', `${path}/updates`, { type: 'nap_start' });
  expect(screen.queryByText('Nap started')).toBeNull();
  act(() => liveEvents.emit('care:update', update));
  await screen.findByText('Nap started');
});

test('a photo is shrunk by its longer edge and posted, and its copies leave the phone', async () => {
  const { staff, path } = await checkedIn();
  const resize = offerPhoto({ width: 3000, height: 4000 });
  await startPhotoPost(staff);
  await tap('Post');
  await screen.findByText('Take or choose the photo.');
  await tap('Take photo');
  await screen.findByLabelText('The photo to post');
  await type('Details (optional)', 'In the garden');
  await tap('Post');
  await screen.findByText('Photo posted for Maya Sample.');

  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect(sentFiles.at(-1)).toBe(SHRUNK_URI);
  expect((await call(staff, 'GET', `${path}/updates`)).items).toMatchObject([
    { type: 'photo', text: 'In the garden', media_key: expect.any(String) },
  ]);
  expect(File.mock.calls).toEqual([[PICKED_URI], [SHRUNK_URI]]);
  for (const { value } of File.mock.results) expect(value.delete).toHaveBeenCalled();
});

test('a denied camera says what to do instead', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startPhotoPost((await checkedIn()).staff);
  await tap('Take photo');
  await screen.findByText(/^The camera is off for this app/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a stored photo stays out of the disk cache, and a failed link is renewed once', async () => {
  offerPhoto({ width: 800, height: 600 });
  await openApp((await bookedToday()).staff);
  await openTab('Rooms');
  await tap(/Center photos/);
  await tap('Choose photo');
  const photo = () => screen.findByLabelText('Center photo 1');
  const { cachePolicy, source } = (await photo()).props;
  expect(cachePolicy).toBe('memory');

  fireEvent(await photo(), 'error');
  await waitFor(async () => expect((await photo()).props.source.uri).not.toBe(source.uri));
  await act(async () => {});
  fireEvent(await photo(), 'error');
  await screen.findByText(/^The photo did not load/);
});

test('a link that is refused with a 403 is asked for once more', async () => {
  offerPhoto({ width: 800, height: 600 });
  let asked = 0;
  const refusing = http.interceptors.request.use((config) => {
    if (!config.url.endsWith('/link')) return config;
    asked++;
    return { ...config, url: '/media/someone-elses/link' };
  });
  await openApp((await bookedToday()).staff);
  await openTab('Rooms');
  await tap(/Center photos/);
  await tap('Choose photo');
  await screen
    .findByText(/^The photo did not load/)
    .finally(() => http.interceptors.request.eject(refusing));
  expect(asked).toBe(2);
});
