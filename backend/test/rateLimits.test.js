import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, MINUTE_MS } from '#rules/calendar';
import { TEST_TOKENS } from '#rules/testCards';
import { createInvite } from '../src/features/accounts/invites.js';
import { assertRefused } from './support/client.js';
import { CARE_DATE, PASSWORD } from './support/fixtures.js';
import { held, moneyOf, rowsOf } from './support/probes.js';
import { sharedWorld, worldFor } from './support/world.js';

// With nothing set, the limits are on. The tests play the proxy.
const DEFAULTS = { RATE_LIMIT: undefined };
const world = await sharedWorld({ env: { ...DEFAULTS, TRUST_PROXY: 'loopback' } });

let addresses = 0;
const newAddress = () => `203.0.113.${++addresses}`;
const newEmail = () => `${randomUUID()}@example.com`;
const from = (address) => ({ 'x-forwarded-for': address });

const signIn = (address, email, password = PASSWORD, { nobody } = world) =>
  nobody.post('/auth/sign-in', { email, password }, from(address));
const guess = (address, email, server) => signIn(address, email, 'a wrong guess', server);
const signUp = (address, fields) =>
  world.nobody.post(
    '/auth/sign-up',
    { full_name: 'Sample Parent', email: newEmail(), password: PASSWORD, ...fields },
    from(address),
  );
const accountFrom = async (address) => (await signUp(address)).body.profile.email;

/** Sends requests one after another, each of which must get the status. */
async function repeat(times, status, send) {
  for (let count = 0; count < times; count++) assert.equal((await send(count)).status, status);
}

const assertLimited = (answer) => assertRefused(answer, 'too_many_attempts', 429);

test('ten wrong passwords stop that account there for five minutes, and nobody else', async () => {
  const desk = newAddress();
  const [forgetful, colleague] = [await accountFrom(desk), await accountFrom(desk)];
  await repeat(10, 401, (count) => guess(desk, count % 2 ? forgetful.toUpperCase() : forgetful));

  const answer = await signIn(desk, forgetful);
  assertLimited(answer);
  assert.equal(answer.body.error.message, 'Too many attempts. Try again in 5 minutes.');
  assert.equal(answer.headers.get('retry-after'), '300');
  assert.equal((await signIn(desk, colleague)).status, 200);
  world.clock.advance(5 * MINUTE_MS);
  assert.equal((await signIn(desk, forgetful)).status, 200);
});

test('successful sign-ins never count', async () => {
  const desk = newAddress();
  const email = await accountFrom(desk);
  await repeat(9, 401, () => guess(desk, email));
  const answers = await Promise.all(Array.from({ length: 15 }, () => signIn(desk, email)));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200]));
});

test('guesses that are sent all at once are limited too', async () => {
  const [address, email] = [newAddress(), await accountFrom(newAddress())];
  const answers = await Promise.all(Array.from({ length: 60 }, () => guess(address, email)));
  const answered = answers.filter(({ status }) => status !== 429);
  // The few that are being checked as the tenth fails still get their answer.
  assert.ok(answered.length >= 10 && answered.length < 30, `${answered.length} answered`);
});

test('guesses at one account from many addresses stop, but not where it is used', async () => {
  const home = newAddress();
  const email = await accountFrom(home);
  await repeat(30, 401, () => guess(newAddress(), email));
  assertLimited(await signIn(newAddress(), email));
  assert.equal((await signIn(home, email)).status, 200);
});

test('guesses at many accounts from one network stop, whatever it claims to be', async () => {
  const regular = await accountFrom('2001:db8::1');
  await repeat(60, 401, (count) => guess(`198.51.100.${count}, 2001:db8::${count}:1`, newEmail()));
  assertLimited(await guess('2001:db8::ffff', newEmail()));
  assert.equal((await signIn('2001:db8::2', regular)).status, 200);
  assert.equal((await guess('2001:db8:1::1', newEmail())).status, 401);
});

test('with no proxy set, a forwarded address is not believed', async (t) => {
  const direct = await worldFor(t, { env: DEFAULTS });
  const email = newEmail();
  await repeat(10, 401, () => guess(newAddress(), email, direct));
  assertLimited(await guess(newAddress(), email, direct));
});

test('ten wrong invite codes stop invites from that address, but not parents', async () => {
  const address = newAddress();
  const invite_code = await createInvite(world.ctx, (await world.addCenter()).id);
  await repeat(10, 400, (count) => signUp(address, { invite_code: `GUESS-${count}` }));
  assertLimited(await signUp(address, { invite_code }));
  assert.equal((await signUp(address)).status, 201);
  assert.equal((await signUp(newAddress(), { invite_code })).status, 201);
});

test('sign-ups from one address have a limit', async () => {
  const address = newAddress();
  await repeat(60, 400, () => signUp(address, { full_name: '' }));
  assertLimited(await signUp(address));
  assert.equal((await signUp(newAddress())).status, 201);
});

test('guesses at the current password have a limit', async () => {
  const parent = await world.addParent();
  const change = () =>
    parent.post('/me/password', { current_password: 'a guess', new_password: PASSWORD });
  await repeat(10, 400, change);
  assertLimited(await change());
});

async function payerFrom(address) {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const hold = await held(parent, center);
  const pay = (payment_token) =>
    parent.post(`/bookings/${hold.id}/pay`, { payment_token }, from(address));
  return { center, parent, hold, pay };
}

test('ten declined cards stop a parent’s payments before the gateway is asked', async () => {
  const { hold, pay } = await payerFrom(newAddress());
  await repeat(10, 200, () => pay(TEST_TOKENS.decline));
  assertLimited(await pay(TEST_TOKENS.approve));
  assert.deepEqual(await moneyOf(world, hold), Array(10).fill('charge declined 4500'));
});

test('fifty declined cards stop an address, across its accounts', async () => {
  const address = newAddress();
  for (let accounts = 0; accounts < 5; accounts++) {
    const { pay } = await payerFrom(address);
    await repeat(10, 200, () => pay(TEST_TOKENS.decline));
  }
  assertLimited(await (await payerFrom(address)).pay(TEST_TOKENS.approve));
  assert.equal((await (await payerFrom(newAddress())).pay(TEST_TOKENS.approve)).status, 200);
});

test('a parent can pay for a month of care in one sitting, but not without end', async () => {
  const { center, parent, pay } = await payerFrom(newAddress());
  for (let days = 1; days <= 31; days++)
    await parent.book(center, { date: addDays(CARE_DATE, days) });
  await repeat(60 - 31, 200, () => pay(TEST_TOKENS.approve));
  assertLimited(await pay(TEST_TOKENS.approve));
});

test('what the limits remember is gone within 30 days', async () => {
  await guess(newAddress(), await accountFrom(newAddress()));
  world.clock.advance(29 * 24 * 60 * MINUTE_MS);
  await world.runJobs();
  for (const name of ['failures', 'familiar_sign_ins'])
    assert.deepEqual(await rowsOf(world, name), []);
});
