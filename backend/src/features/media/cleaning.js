import { removeMedia } from '../../platform/mediaStore.js';
import { deleteFiles, discardUnposted, findUnownedFiles } from './queries.js';

const FILES_AT_ONCE = 200;

/**
 * Removes every file that no media row owns: a deleted child's, a replaced or never posted photo,
 * and what a failed upload left. Call it outside a transaction.
 */
export async function removeUnownedFiles({ db, clock, config }) {
  await discardUnposted(db, clock.now());
  for (;;) {
    const keys = (await findUnownedFiles(db, clock.now(), FILES_AT_ONCE)).map(({ key }) => key);
    if (keys.length === 0) return;
    // The files go first, so that a crash in between forgets none.
    await Promise.all(keys.map((key) => removeMedia(config, key)));
    await deleteFiles(db, keys);
  }
}
