// The real `dropcare` command in a process of its own, beside a live server.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { inDays } from './today.js';
import { worldFor } from './world.js';

const BIN = fileURLToPath(new URL('../../bin/dropcare.js', import.meta.url));

export const startCommand = (settings, args) =>
  spawn(process.execPath, [BIN, ...args], { env: settings });

/** Gives `{code, stdout, stderr}`. With no `input`, standard input is empty. */
export async function runCommand(settings, args, input = '') {
  const child = startCommand(settings, args);
  child.stdin.on('error', () => {}).end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout, stderr };
}

export function assertFailed({ code, stderr }, cause) {
  assert.match(stderr, cause);
  assert.equal(code, 1);
}

export async function scratchFolder(test) {
  const folder = await mkdtemp(join(tmpdir(), 'dropcare-test-'));
  test.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Resolves to the first such event that a socket of `world.connect` has had or will have. */
export async function eventOn(socket, name, matches = () => true) {
  for (;;) {
    const seen = socket.received.find(({ event, payload }) => event === name && matches(payload));
    if (seen) return seen.payload;
    await once(socket, name, { signal: AbortSignal.timeout(20_000) });
  }
}

export const ROW = {
  licence_no: 'L-1',
  name: 'Sample Center',
  address: '1 Sample Street, SE',
  lat: '38.86',
  lng: '-76.98',
  timezone: 'America/New_York',
  open_time: '07:00',
  close_time: '18:00',
  age_group: 'toddler',
  capacity: '5',
  price_hour: '15.00',
  price_day: '90.00',
};

/** CSV with a row for each set of changes to ROW. */
export function csvOf(changes, options) {
  const rows = changes.map((change) => ({ ...ROW, ...change }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return Papa.unparse(rows, { columns, ...options });
}

export async function operatorWorld(test) {
  const world = await worldFor(test, { live: true });
  world.clock.set(Date.now());
  const files = await scratchFolder(test);
  const run = (...args) => runCommand(world.settings, args);

  /** Asserts success, and gives standard output. */
  async function ok(...args) {
    const { code, stdout, stderr } = await run(...args);
    assert.equal(code, 0, stderr);
    return stdout;
  }

  async function save(content) {
    const file = join(files, `${randomUUID()}.csv`);
    await writeFile(file, content);
    return file;
  }

  return {
    ...world,
    run,
    ok,
    save,
    answer: (input, ...args) => runCommand(world.settings, args, input),
    json: async (...args) => JSON.parse(await ok(...args, '--json')),
    importRows: async (rows, ...flags) =>
      run('centers', 'import', await save(csvOf(rows)), ...flags),
    /** A parent with a toddler, enrolled at the given centers. */
    addFamily: (centers) => world.addFamily(centers, { birth_date: inDays(-700) }),
  };
}
