// Uploads wait on disk, and are decoded in a process of their own.
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE_MS } from '#rules/calendar';
import { upload } from './support/careDay.js';
import { assertRefused } from './support/client.js';
import { eventually } from './support/eventually.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const { incomingDir } = world.ctx.config;
const parent = await world.addFamily();
const send = (bytes) => upload(parent, { child_id: parent.child.id }, bytes);
const waiting = () => readdir(incomingDir);

await mkdir(incomingDir);
const started = [];
subscribe('child_process', ({ process: child }) => started.push(child));

async function runningConverter() {
  assert.equal((await send()).status, 201);
  return started.at(-1);
}

test('the converter’s death costs one upload a clear, retryable error', async () => {
  const converter = await runningConverter();
  converter.send = () => converter.kill('SIGKILL');
  assertRefused(await send(), 'unavailable', 503);
  assert.notEqual(await runningConverter(), converter);
});

test('the converter outlives a signal that asks the server to stop, but not the server', async () => {
  const converter = await runningConverter();
  converter.kill('SIGTERM');
  converter.kill('SIGINT');
  assert.equal(await runningConverter(), converter);

  converter.disconnect();
  await eventually(() => converter.exitCode === 0);
});

test('no original is kept, whether it was stored, refused or cut short', async () => {
  assert.equal((await send()).status, 201);
  assertRefused(await send('Shopping list'), 'not_an_image', 400);
  assert.deepEqual(await waiting(), []);

  const torn = request(`${world.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${parent.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  const part = (disposition) => `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  torn.write(`${part('name="child_id"')}${parent.child.id}\r\n`);
  torn.write(`${part('name="file"; filename="a.jpg"')}The start of a photo`);
  await eventually(async () => (await waiting()).length === 1);
  torn.destroy();
  await eventually(async () => (await waiting()).length === 0);
});

test('an original that a killed server left is removed after ten minutes', async () => {
  const name = `${world.clock.now()}_left`;
  await writeFile(join(incomingDir, name), 'A photo');
  world.clock.advance(9 * MINUTE_MS);
  await world.runJobs();
  assert.deepEqual(await waiting(), [name]);
  world.clock.advance(MINUTE_MS);
  await world.runJobs();
  assert.deepEqual(await waiting(), []);
});
