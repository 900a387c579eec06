import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { upload } from './support/careDay.js';
import { createClient } from './support/client.js';
import { assertFailed, operatorWorld, runCommand, scratchFolder } from './support/command.js';
import { inDays } from './support/today.js';
import { worldFor } from './support/world.js';

const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

async function backedUp(t) {
  const world = await operatorWorld(t);
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const booking = await parent.book(center, { date: inDays(5) });
  const { key } = (await upload(parent, { child_id: parent.child.id })).body;
  const folder = join(await scratchFolder(t), 'backup');
  assert.match(await world.ok('backup', folder), /1 center, 1 account, 1 booking and 1 photo/);
  return { world, center, parent, booking, key, folder };
}

describe('on SQLite', { skip: onPostgres }, () => {
  test('a backup restored elsewhere serves the same session, booking and photo', async (t) => {
    const { world, parent, booking, key, folder } = await backedUp(t);
    const DATA_DIR = join(await scratchFolder(t), 'new');
    assert.equal((await runCommand({ DATA_DIR }, ['restore', folder])).code, 0);

    assert.equal((await stat(join(DATA_DIR, 'dropcare.sqlite'))).mode & 0o777, 0o600);
    const restored = await worldFor(t, { env: { DATA_DIR } });
    restored.clock.set(Date.now());
    const client = createClient(restored.url, parent.token);
    const path = `/bookings/${booking.id}`;
    assert.deepEqual(await client.ok.get(path), await parent.ok.get(path));
    const photo = await fetch(
      new URL((await client.ok.get(`/media/${key}/link`)).url, restored.url),
    );
    const original = await readFile(join(world.ctx.config.mediaDir, `${key}.jpg`));
    assert.deepEqual(Buffer.from(await photo.arrayBuffer()), original);
  });

  test('a backup made amid bookings holds every one that was answered before it', async (t) => {
    const { world, center, parent } = await backedUp(t);
    const folder = await scratchFolder(t);
    const first = await parent.book(center, { date: inDays(6) });
    let isDone = false;
    const backingUp = world.ok('backup', folder).finally(() => (isDone = true));
    while (!isDone) {
      const { body } = await parent.hold(center, { date: inDays(7) });
      await parent.ok.post(`/bookings/${body.id}/cancel`);
    }
    await backingUp;
    const { stdout } = await runCommand({ DATA_DIR: folder }, ['payments', 'export', '--json']);
    assert.equal(JSON.parse(stdout)[1].booking_id, first.id);
  });

  test('restoring under a running server asks first, then leaves nothing of later data', async (t) => {
    const { world, center, parent, booking, key, folder } = await backedUp(t);
    const later = await world.addFamily(center);
    await upload(later, { child_id: later.child.id });
    await parent.ok.post(`/bookings/${booking.id}/cancel`);

    assertFailed(await world.run('restore', folder), /This replaces the 1 center, 2 accounts/);
    await later.ok.get('/me');
    await world.ok('restore', folder, '--yes');
    assert.equal((await later.get('/me')).status, 401);
    assert.equal((await parent.ok.get(`/bookings/${booking.id}`)).status, 'confirmed');
    assert.deepEqual(await readdir(world.ctx.config.mediaDir), [`${key}.jpg`]);
    await parent.book(center, { date: inDays(6) });
  });

  test('a damaged database is set aside by a restore, and a damaged backup is refused', async (t) => {
    const { world, parent, folder } = await backedUp(t);
    const DATA_DIR = await scratchFolder(t);
    await writeFile(join(DATA_DIR, 'dropcare.sqlite'), 'not a database '.repeat(100));
    assertFailed(await world.run('restore', DATA_DIR, '--yes'), /is damaged. Nothing was changed/);
    await parent.ok.get('/me');

    const { stdout } = await runCommand({ DATA_DIR }, ['restore', folder, '--yes']);
    assert.match(stdout, /^Restored 1 center/);
    assert.ok((await readdir(DATA_DIR)).some((name) => name.includes('.damaged-')));
  });

  test('a backup overwrites nothing, and a wrong folder is named', async (t) => {
    const { world, folder } = await backedUp(t);
    const empty = await scratchFolder(t);
    assertFailed(await world.run('backup', folder), /is not empty/);
    assertFailed(await world.run('restore', empty), /holds no finished backup/);
    assertFailed(await world.run('restore', world.settings.DATA_DIR), /is DATA_DIR itself/);
    assertFailed(await runCommand({ DATA_DIR: empty }, ['backup', empty]), /There is no database/);
  });
});

test(
  'on PostgreSQL, backup and restore point to its own tools',
  { skip: !onPostgres },
  async (t) => {
    const world = await operatorWorld(t);
    const folder = await scratchFolder(t);
    assertFailed(await world.run('backup', folder), /pg_dump/);
    assertFailed(await world.run('restore', folder), /pg_restore/);
  },
);
