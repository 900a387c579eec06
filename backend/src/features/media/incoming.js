// Uploads wait on disk, so that no number of them fills the server's memory. Each file is named
// for the instant at which it began.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '#rules/calendar';

// Far longer than a request may take.
const ABANDONED_MS = 10 * MINUTE_MS;

/** Writes `chunks` to a private file, which lasts as long as `use(path)` does. */
export async function withIncomingFile({ config, clock }, chunks, use) {
  await mkdir(config.incomingDir, { recursive: true, mode: 0o700 });
  const path = join(config.incomingDir, `${clock.now()}_${randomUUID()}`);
  try {
    await writeFile(path, chunks, { flag: 'wx', mode: 0o600 });
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Removes what a killed server left. Such a file can still say where its photo was taken. */
export async function removeAbandonedUploads({ config: { incomingDir }, clock }) {
  for (const name of existsSync(incomingDir) ? await readdir(incomingDir) : []) {
    const isAbandoned = Number.parseInt(name, 10) <= clock.now() - ABANDONED_MS;
    if (isAbandoned) await rm(join(incomingDir, name), { force: true });
  }
}
