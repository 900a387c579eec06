import { File, Paths } from 'expo-file-system';

/** React Native's networking reads the file itself. */
export const toFilePart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });

/** Deletes the app's temporary copy of a photo, and never one in the user's own library. */
export function discardCopy(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
