import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO_EDGE_PIXELS, PHOTO_REFUSALS } from '#rules/careForms';
import { LIMITS } from '#rules/limits';
import { discardCopy } from './localFiles';

const QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: QUALITY };

const CAMERA_DENIED = 'The camera is off for this app. Allow it in Settings, or choose a photo.';
const NO_CAMERA = 'The camera could not be opened. Choose a photo instead.';

const refusal = (message) => ({ error: { message } });

async function shrinkToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured once it is upright: the picker's own width and height can be those before turning.
  const whole = await context.renderAsync();
  const edge = whole.width > whole.height ? 'width' : 'height';
  const image =
    whole[edge] > PHOTO_EDGE_PIXELS
      ? await context.resize({ [edge]: PHOTO_EDGE_PIXELS }).renderAsync()
      : whole;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  // Bitmaps are large, and the garbage collector does not see their size.
  for (const held of new Set([context, whole, image])) held.release();
  return saved.uri;
}

async function prepare({ uri, fileSize, fileName, mimeType }) {
  try {
    if (fileSize > LIMITS.uploadBytes) return refusal(PHOTO_REFUSALS.too_large);
    return { uri: await shrinkToJpeg(uri) };
  } catch {
    const isHeic = /hei[cf]$/i.test(mimeType) || /\.hei[cf]$/i.test(fileName);
    return refusal(isHeic ? PHOTO_REFUSALS.heic : PHOTO_REFUSALS.not_an_image);
  } finally {
    discardCopy(uri);
  }
}

/**
 * Lets the user take or choose a photo, and shrinks it to a JPEG.
 *
 * @param source camera or library
 * @returns `{uri}` of a temporary copy, `{error}`, or `{}` if they changed their mind
 */
export async function pickPhoto(source) {
  const takes = source === 'camera';
  if (takes && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return refusal(CAMERA_DENIED);
  const launch = takes ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const picked = await launch(PICKER_OPTIONS).catch(() => null);
  if (!picked) return refusal(takes ? NO_CAMERA : PHOTO_REFUSALS.not_an_image);
  return picked.canceled ? {} : prepare(picked.assets[0]);
}
