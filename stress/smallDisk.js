import { execFileSync, spawnSync } from 'node:child_process';
import assert from 'node:assert/strict';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';

const DISK_BYTES = 64 * 1024 * 1024;

async function databaseIn(folder, serverUrl) {
  mkdirSync(folder);
  execFileSync('chown', ['postgres', folder]);
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`CREATE TABLESPACE small LOCATION '${folder}'`);
  await client.query('CREATE DATABASE small TABLESPACE small');
  await client.end();
  return Object.assign(new URL(serverUrl), { pathname: 'small' }).href;
}

/** Without the right to mount, the server processes are forbidden to write to any file instead. */
function fileSizeLimit(rig) {
  const limitTo = (size) =>
    rig.servers.forEach(({ pid }) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${size}:`]));
  return { kind: 'a file size limit', fill: () => limitTo(0), free: () => limitTo('unlimited') };
}

/** Puts the rig's database, photos and logs on a small disk of their own. Call it before `start`. */
export async function useSmallDisk(rig) {
  const folder = rig.settings.DATA_DIR;
  const options = `size=${DISK_BYTES},mode=755`;
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', options, 'tmpfs', folder]);
  if (status !== 0) return fileSizeLimit(rig);
  rig.defer(() => execFileSync('umount', ['--lazy', folder]));
  if (rig.postgres) {
    rig.settings.DATABASE_URL = await databaseIn(join(folder, 'tables'), rig.postgres.url);
  }

  const ballast = join(folder, 'ballast');
  return {
    kind: 'a tmpfs',
    fill: () =>
      assert.throws(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES), { flag: 'a' }), {
        code: 'ENOSPC',
      }),
    free: () => rmSync(ballast),
  };
}
