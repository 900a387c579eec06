// Photos on disk, one private file for each key.
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const mediaFileName = (key) => `${key}.jpg`;

const pathOf = ({ mediaDir }, key) => join(mediaDir, mediaFileName(key));

// A new name survives a power cut only once its folder has been synced, which Windows cannot do.
async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the file would survive a power cut. */
export async function writeMedia(config, key, bytes) {
  const isFirst = await mkdir(config.mediaDir, { recursive: true, mode: 0o700 });
  if (isFirst) await syncFolder(join(config.mediaDir, '..'));
  await writeFile(pathOf(config, key), bytes, { flag: 'wx', mode: 0o600, flush: true });
  await syncFolder(config.mediaDir);
}

/** A stream of the file, or null if it is gone. */
export async function streamMedia(config, key) {
  try {
    return (await open(pathOf(config, key))).createReadStream();
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

export const removeMedia = (config, key) => rm(pathOf(config, key), { force: true });
