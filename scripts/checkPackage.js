// Installs the last commit elsewhere, from a tarball and from a git URL, and books through each.
// Name `tarball` or `git` to check only that one.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { addParent } from '../backend/test/support/fixtures.js';
import { inDays } from '../backend/test/support/today.js';

const ROOT = join(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'dropcare-package-'));
const clone = join(scratch, 'clone');

// The caller's settings must not lead the check to real data.
const { WEB_DIR, DATA_DIR, DATABASE_URL, HOST, ...env } = process.env;
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  tarball: () => join(clone, run(clone, 'npm', 'pack', '--silent').trim()),
  git: () => `git+${pathToFileURL(clone)}`,
};

/** The page, and each file that it or its service worker names. */
async function checkWebApp(url) {
  async function read(path) {
    const response = await fetch(url + path);
    assert.equal(response.status, 200, path);
    return response.text();
  }
  const texts = (await read('/')) + (await read('/app/service-worker.js'));
  const paths = [...texts.matchAll(/"(\/app\/[^"]+)"/g)].map(([, path]) => path);
  for (const kind of ['.js', '.ttf'])
    assert.ok(
      paths.some((path) => path.endsWith(kind)),
      kind,
    );
  for (const path of paths) await read(path);
}

async function checkBooking(url) {
  const parent = await addParent(url);
  await parent.addChild({ birth_date: inDays(-700) });
  const [place] = (await parent.ok.get('/places?q=Acorn House')).items;
  const [center] = (await parent.ok.get(`/centers?lat=${place.lat}&lng=${place.lng}`)).items;
  await parent.enroll(center);
  assert.equal((await parent.book(center, { date: inDays(3) })).status, 'confirmed');
}

async function checkInstall(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', source);
  assert.ok(!existsSync(join(folder, 'node_modules/expo')), 'The package needs Expo.');

  const dropcare = join(folder, 'node_modules/.bin/dropcare');
  run(folder, dropcare, 'centers', 'import', 'node_modules/dropcare/examples/centers.csv');
  const server = spawn(dropcare, ['serve', '--demo'], {
    cwd: folder,
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), exited]);
    const url = /http:\S+/.exec(greeting)?.[0];
    assert.ok(url, 'The server did not start.');
    await checkWebApp(url);
    await checkBooking(url);
  } finally {
    server.kill();
    await exited;
  }
  console.log(`Installed from ${name}: the app is served, and a booking was made.`);
}

try {
  run(scratch, 'git', 'clone', '--quiet', ROOT, clone);
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES);
  for (const name of names) await checkInstall(name, SOURCES[name]());
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
