import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar';
import { table } from '../src/platform/database/index.js';
import { assertFailed, operatorWorld, runCommand } from './support/command.js';
import { PASSWORD } from './support/fixtures.js';

const signIn = (world, { email }, password) =>
  world.nobody.post('/auth/sign-in', { email, password });

test('an invite code stands alone on standard output, and makes one staff account', async (t) => {
  const world = await operatorWorld(t);
  const center = await world.addCenter({ licence_no: 'L-1' });
  const printed = await world.ok('invite', 'L-1');
  assert.match(printed, /^[\w-]+\n$/);

  const { profile } = await world.addParent({ invite_code: printed.trim(), full_name: 'Zoë' });
  assert.deepEqual([profile.role, profile.center_id], ['staff', center.id]);
  assert.deepEqual(await world.json('staff', 'list', 'L-1'), [
    { email: profile.email, full_name: 'Zoë', licence_no: 'L-1' },
  ]);
  assertFailed(await world.run('invite', 'L-404'), /No center has the licence number L-404/);
});

test('a removed staff member loses their session, their socket and their sign-in', async (t) => {
  const world = await operatorWorld(t);
  const center = await world.addCenter();
  const [staff, colleague] = [await world.addStaff(center), await world.addStaff(center)];
  const closed = once(await world.connect(staff), 'disconnect');

  await world.ok('staff', 'remove', staff.profile.email.toUpperCase());
  assert.equal((await closed)[0], 'io server disconnect');
  assert.equal((await staff.get('/staff/today')).status, 401);
  assert.equal((await signIn(world, staff.profile, PASSWORD)).status, 401);
  await colleague.ok.get('/staff/today');
  assert.equal((await world.json('staff', 'list')).length, 1);
});

test('a parent cannot be removed as staff', async (t) => {
  const world = await operatorWorld(t);
  const parent = await world.addParent();
  assertFailed(await world.run('staff', 'remove', parent.profile.email), /a parent’s account/);
  await parent.ok.get('/me');
});

test('after a reset only the printed password works, and every session has ended', async (t) => {
  const world = await operatorWorld(t);
  const parent = await world.addParent();
  const password = (await world.ok('accounts', 'reset-password', parent.profile.email)).trim();

  assert.equal((await parent.get('/me')).status, 401);
  assert.equal((await signIn(world, parent.profile, PASSWORD)).status, 401);
  assert.equal((await signIn(world, parent.profile, password)).status, 200);
  assertFailed(await world.run('accounts', 'reset-password', 'no@example.com'), /No account has/);
});

test('a closed account is listed until it is erased, and no reset reopens it', async (t) => {
  const world = await operatorWorld(t);
  const { id, email } = (await world.addParent()).profile;
  await world.addParent();
  const resume = await world.pause();
  const deletion_requested_at = Date.now();
  await world.ctx.db.run(table('profiles').where({ id }).update({ deletion_requested_at }));

  const pending = await world.json('accounts', 'deletions');
  const reset = await world.run('accounts', 'reset-password', email);
  await resume();
  assert.deepEqual(
    pending.map((row) => [row.email, Date.parse(row.erased_by)]),
    [[email, deletion_requested_at + 30 * DAY_MS]],
  );
  assertFailed(reset, /is being deleted/);
  await world.runJobs();
  assert.deepEqual(await world.json('accounts', 'deletions'), []);
});

test('a setting that cannot be right stops any command, and is named', async () => {
  const wrong = {
    PORT: 'http',
    DATABASE_URL: 'mysql://db',
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assertFailed(await runCommand({ [name]: value }, ['centers', 'list']), RegExp(`^${name} must`));
  }
});
