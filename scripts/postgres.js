// A throw-away PostgreSQL from Debian's binaries, for tests, the benchmark and the stress run.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function binaryFolder() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  if (!existsSync(DEBIAN_VERSIONS)) {
    throw new Error('Install Debian’s postgresql package, or set POSTGRES_BIN to initdb’s folder.');
  }
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS))), 'bin');
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** @param settings PostgreSQL's own, such as `{shared_buffers: '1GB'}` */
export async function startPostgres(settings = {}) {
  const bin = binaryFolder();
  const user = serverUser();
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'dropcare-postgres-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);

  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', folder, ...args], { ...user, cwd: folder });
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const halt = () => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
