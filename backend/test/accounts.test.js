import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar';
import { createInvite } from '../src/features/accounts/invites.js';
import { assertRefused, createClient } from './support/client.js';
import { eventually } from './support/eventually.js';
import { PASSWORD } from './support/fixtures.js';
import { assertHas, assertInvalid, dumpDatabase, rowsOf } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();
const newEmail = () => `${randomUUID()}@example.com`;

const signUp = (fields) =>
  world.nobody.post('/auth/sign-up', {
    full_name: 'Sample Parent',
    email: newEmail(),
    password: PASSWORD,
    ...fields,
  });
const signIn = (email, password = PASSWORD) =>
  world.nobody.post('/auth/sign-in', { email, password });
const secondPhoneOf = async ({ profile }) =>
  createClient(world.url, (await signIn(profile.email)).body.token);
const newInvite = async () => createInvite(world.ctx, (await world.addCenter()).id);

test('sign-up without a name is refused, and makes no account', async () => {
  const email = newEmail();
  for (const full_name of [undefined, null, '', '   ']) {
    assertInvalid(await signUp({ email, full_name }), 'full_name');
  }
  assert.deepEqual(await rowsOf(world, 'profiles', { email }), []);
});

test('a name in any script is kept as it was typed', async () => {
  for (const full_name of ['李', 'Sukarno', 'Zoë O’Neill']) {
    const parent = await world.addParent({ full_name });
    assert.equal((await parent.ok.get('/me')).full_name, full_name);
  }
});

test('a name can be corrected but never emptied', async () => {
  const parent = await world.addParent();
  await parent.ok.patch('/me', { full_name: ' Sukarno ', role: 'staff' });
  assertInvalid(await parent.patch('/me', { full_name: '  ' }), 'full_name');
  assert.deepEqual(await parent.ok.get('/me'), { ...parent.profile, full_name: 'Sukarno' });
});

test('an e-mail address ignores case and outer spaces', async () => {
  const { status, body } = await signUp({ email: ' Zoe@Example.COM ' });
  assert.deepEqual([status, body.profile.email], [201, 'zoe@example.com']);
  assertRefused(await signUp({ email: 'ZOE@example.com' }), 'email_taken');
  assert.deepEqual((await signIn('  zOE@example.com')).body.profile, body.profile);
});

test('sign-ups at once with one address make one account', async () => {
  const email = newEmail();
  const answers = await Promise.all([1, 2, 3].map(() => signUp({ email })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('a password has 8 to 128 characters, all of which count', async () => {
  for (const length of [7, 129]) {
    assertInvalid(await signUp({ password: 'x'.repeat(length) }), 'password');
  }
  assert.equal((await signUp({ password: 'x'.repeat(8) })).status, 201);
  const { profile } = await world.addParent({ password: 'x'.repeat(128) });
  assert.equal((await signIn(profile.email, 'x'.repeat(128))).status, 200);
  assert.equal((await signIn(profile.email, `${'x'.repeat(127)}y`)).status, 401);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { profile } = await world.addParent();
  const wrongPassword = await signIn(profile.email, 'not the password');
  assertRefused(wrongPassword, 'unauthorized', 401);
  assert.deepEqual((await signIn(newEmail())).body, wrongPassword.body);
});

test('a session lasts 60 days', async () => {
  const parent = await world.addParent();
  world.clock.advance(60 * DAY_MS - 1);
  assert.equal((await parent.get('/me')).status, 200);
  world.clock.advance(1);
  assertRefused(await parent.get('/me'), 'unauthorized', 401);
});

test('the database holds no session token, password or invite code', async () => {
  const { token, profile } = await world.addParent();
  const code = await newInvite();
  const dump = await dumpDatabase(world);
  assert.ok(dump.includes(profile.email));
  for (const secret of [token, PASSWORD, code, code.replaceAll('-', '')]) {
    assert.ok(!dump.includes(secret), secret);
  }
});

test('signing out ends that session and closes its sockets, and leaves the others', async () => {
  const parent = await world.addParent();
  const otherPhone = await secondPhoneOf(parent);
  const [socket, otherSocket] = [await world.connect(parent), await world.connect(otherPhone)];

  await parent.ok.post('/auth/sign-out');
  await eventually(() => socket.disconnected);
  assert.equal((await parent.get('/me')).status, 401);
  await assert.rejects(world.connect(parent), /unauthorized/);
  await otherPhone.ok.get('/me');
  assert.ok(otherSocket.connected);
});

test('a new password needs the current one, and ends the other sessions', async () => {
  const parent = await world.addParent();
  const otherPhone = await secondPhoneOf(parent);
  const change = (current_password) =>
    parent.post('/me/password', { current_password, new_password: 'a new password' });

  assertInvalid(await change('a wrong password'), 'current_password');
  assert.equal((await change(PASSWORD)).status, 204);
  assert.equal((await parent.get('/me')).status, 200);
  assert.equal((await otherPhone.get('/me')).status, 401);
  assert.equal((await signIn(parent.profile.email)).status, 401);
  assert.equal((await signIn(parent.profile.email, 'a new password')).status, 200);
});

test('the role comes only from an invite code', async () => {
  const center = await world.addCenter();
  const claimed = await signUp({ role: 'staff', center_id: center.id });
  assertHas(claimed.body.profile, { role: 'parent', center_id: null });

  const typed = ` ${(await createInvite(world.ctx, center.id)).toLowerCase()} `;
  const invited = await signUp({ invite_code: typed });
  assertHas(invited.body.profile, { role: 'staff', center_id: center.id });
});

test('a bad invite code is an error, not a parent account', async () => {
  const email = newEmail();
  assertInvalid(await signUp({ email, invite_code: 'AAAA-BBBB-CCCC-DDDD' }), 'invite_code');
  assert.deepEqual(await rowsOf(world, 'profiles', { email }), []);
});

test('an invite code works once, also when it is sent twice at once', async () => {
  const invite_code = await newInvite();
  const answers = await Promise.all([signUp({ invite_code }), signUp({ invite_code })]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400]);
});

test('an invite code is valid for 7 days', async () => {
  const codes = [await newInvite(), await newInvite()];
  world.clock.advance(7 * DAY_MS - 1);
  assert.equal((await signUp({ invite_code: codes[0] })).status, 201);
  world.clock.advance(1);
  assertInvalid(await signUp({ invite_code: codes[1] }), 'invite_code');
});

test('a sign-up that is refused does not use its invite code up', async () => {
  const { profile } = await world.addParent();
  const invite_code = await newInvite();
  assertRefused(await signUp({ invite_code, email: profile.email }), 'email_taken');
  assert.equal((await signUp({ invite_code })).status, 201);
});
