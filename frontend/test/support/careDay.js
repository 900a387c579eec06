// A day of care, and the phone's side of the camera, the picker and an upload.
import { act, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { http } from '../../src/api/http';
import { addCenter, addFamily, addStaff, book, call } from './app';

export const PICKED_URI = 'file:///cache/picked.heic';
export const SHRUNK_URI = 'file:///cache/shrunk.jpg';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgaGAAAAEEAIFw9selAAAAAElFTkSuQmCC';

export async function bookedToday() {
  const center = await addCenter();
  const family = await addFamily(center, { name: 'Maya Sample', allergies: 'Peanuts' });
  const booking = await book(family, center);
  return {
    center,
    family,
    booking,
    staff: await addStaff(center),
    path: `/bookings/${booking.id}`,
  };
}

export async function checkedIn() {
  const day = await bookedToday();
  await call(day.staff, 'POST', `${day.path}/check-in`, { qr_token: day.booking.qr_token });
  return day;
}

export const cameraPermission = (permission) =>
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);

/** A phone's camera reports a code for every frame that it is in. */
export async function showCode(data) {
  const { onBarcodeScanned } = await waitFor(() => screen.UNSAFE_getByType('CameraView').props);
  await act(async () => void [1, 2, 3].forEach(() => onBarcodeScanned({ data })));
}

/** The next photo that is taken or chosen has this size. Gives the manipulator's `resize`. */
export function offerPhoto(size) {
  const picked = { canceled: false, assets: [{ uri: PICKED_URI, fileSize: 3_000_000 }] };
  for (const launch of [launchCameraAsync, launchImageLibraryAsync])
    launch.mockResolvedValue(picked);
  const image = { ...size, saveAsync: async () => ({ uri: SHRUNK_URI }), release() {} };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context.resize;
}

/** Does what React Native's networking does with a form that names a file. Gives the files sent. */
export function sendFormsLikeAPhone() {
  const files = [];
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  http.interceptors.request.use((config) => {
    if (!config.data?.getParts) return config;
    const parts = config.data.getParts().flatMap(({ headers, string, uri }) => {
      if (uri) files.push(uri);
      const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      return [
        `--part\r\n${head.join('')}\r\n`,
        uri ? Buffer.from(ONE_PIXEL, 'base64') : string,
        '\r\n',
      ];
    });
    config.headers.setContentType('multipart/form-data; boundary=part');
    return {
      ...config,
      data: Buffer.concat([...parts, '--part--'].map((part) => Buffer.from(part))),
    };
  });
  return files;
}
