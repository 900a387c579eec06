import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/calendar';
import { LIMITS } from '#rules/limits';
import { HOLD_MS } from '#rules/statuses';
import { TEST_TOKENS, testTokenFor } from '#rules/testCards';
import { openContext } from '../src/platform/context.js';
import { table } from '../src/platform/database/index.js';
import { assertRefused } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import {
  assertHas,
  assertInvalid,
  cancel,
  CHARGED,
  dumpDatabase,
  held,
  hours,
  moneyOf,
  reread,
  rowsOf,
  setRow,
} from './support/probes.js';
import { sharedWorld, startWorld, worldFor } from './support/world.js';

const world = await sharedWorld();
const CARD = { brand: 'Mastercard', last4: '4444' };

async function setUp() {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  return { center, parent, hold: await held(parent, center) };
}

const savedCards = async (parent) => (await parent.ok.get('/me/payment-methods')).items;

test('an approved card confirms the booking, with a receipt and a 32-byte QR token', async () => {
  const { parent, hold } = await setUp();
  assertHas(hold, { status: 'pending_payment', qr_token: null, payment_ref: null, refund: null });

  const { status, body } = await parent.pay(hold, TEST_TOKENS.approve, { card: CARD });
  assert.deepEqual([status, body.status, body.reason], [200, 'paid', null]);
  assertHas(body.booking, {
    status: 'confirmed',
    hold_expires_at: null,
    payment: { status: 'approved', reason: null, ...CARD },
  });
  assert.equal(Buffer.from(body.booking.qr_token, 'base64url').length, 32);
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
});

test('a decline gives its reason and keeps the hold, for another card', async () => {
  const { parent, hold } = await setUp();
  const { body } = await parent.pay(hold, TEST_TOKENS.decline);
  assertHas(body, { status: 'declined', reason: 'Your bank declined this card.' });
  assertHas(body.booking, { status: 'pending_payment', qr_token: null });
  assert.equal((await parent.pay(hold, 'tok_unknown')).body.status, 'declined');

  assertHas((await parent.pay(hold)).body, { status: 'paid', reason: null });
  const declined = 'charge declined 4500';
  assert.deepEqual(await moneyOf(world, hold), [declined, declined, ...CHARGED]);
});

test('paying needs an enrollment, and a draft does not count', async () => {
  const center = await world.addCenter();
  const parent = await world.addFamily(await world.addCenter());
  const hold = await held(parent, center);
  assert.equal(hold.enrolled, false);
  assertRefused(await parent.pay(hold), 'enrollment_required');
  await parent.enroll(center, { status: 'draft' });
  assertRefused(await parent.pay(hold), 'enrollment_required');

  await setRow(world, 'enrollments', await parent.enroll(center), { status: 'accepted' });
  assert.equal((await parent.pay(hold)).body.status, 'paid');
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
});

const changeCenter = (changes) => (scene) => setRow(world, 'centers', scene.center, changes);

for (const [what, code, change, status] of [
  [
    'the enrollment is a draft again',
    'enrollment_required',
    ({ parent, center }) => parent.enroll(center, { status: 'draft' }),
  ],
  [
    'the contacts are gone',
    'enrollment_required',
    ({ hold: { child_id } }) =>
      world.ctx.db.run(table('emergency_contacts').where({ child_id }).delete()),
  ],
  ['the center is unverified', 'not_found', changeCenter({ verified: false }), 404],
  ['the date is closed', 'center_closed', changeCenter({ closed_dates: `["${CARE_DATE}"]` })],
  ['the center closes earlier', 'outside_hours', changeCenter({ close_time: '11:30' })],
  [
    'the room takes other ages',
    'no_room_for_age',
    ({ center }) => setRow(world, 'rooms', center.rooms[0], { max_months: 24 }),
  ],
  ['the hold is released', 'hold_expired', ({ parent, hold }) => cancel(parent, hold)],
]) {
  test(`nothing is charged if, since the hold, ${what}`, async () => {
    const scene = await setUp();
    await change(scene);
    assertRefused(await scene.parent.pay(scene.hold), code, status);
    assert.deepEqual(await moneyOf(world, scene.hold), []);
  });
}

test('a hold from 10:00:00 is payable at 10:09:59, and uncharged at 10:10:00', async () => {
  world.clock.set('2027-03-08T10:00:00-05:00');
  const { center, parent, hold } = await setUp();
  const second = await held(parent, center, hours('13:00', '16:00'));

  world.clock.set('2027-03-08T10:09:59.999-05:00');
  assert.equal((await parent.pay(hold)).body.status, 'paid');
  world.clock.advance(1);
  assertRefused(await parent.pay(second), 'hold_expired');
  assert.equal((await reread(parent, second)).status, 'cancelled');
  assert.deepEqual(await moneyOf(world, second), []);
});

test('neither a decline nor a pending payment extends a hold', async () => {
  const { parent, hold } = await setUp();
  world.clock.advance(HOLD_MS - 1000);
  for (const token of [TEST_TOKENS.decline, TEST_TOKENS.pending]) {
    const { booking } = (await parent.pay(hold, token)).body;
    assert.equal(booking.hold_expires_at, hold.hold_expires_at);
  }
  world.clock.advance(1000);
  assert.equal((await reread(parent, hold)).status, 'cancelled');
});

test('the payment reference is committed before the gateway is called', async (t) => {
  const { parent, hold } = await setUp();
  const { charge } = world.ctx.gateway;
  let stored;
  t.mock.method(world.ctx.gateway, 'charge', async (request) => {
    stored = await rowsOf(world, 'bookings', { payment_ref: request.ref });
    return charge(request);
  });
  await parent.pay(hold);
  assert.deepEqual(
    stored.map(({ id }) => id),
    [hold.id],
  );
});

test('ten taps at once charge once, and paying a paid booking answers paid', async () => {
  const { parent, hold } = await setUp();
  const answers = await Promise.all(Array.from({ length: 10 }, () => parent.pay(hold)));
  for (const { body } of answers) assert.match(body.status, /^(paid|pending)$/);

  const booking = await reread(parent, hold);
  world.clock.advance(HOLD_MS);
  assertHas((await parent.pay(hold, TEST_TOKENS.decline)).body, { status: 'paid', booking });
  assert.deepEqual(await moneyOf(world, hold), CHARGED);
});

test('a total other than the one that the parent saw is not charged', async () => {
  const { parent, hold } = await setUp();
  const answer = await parent.pay(hold, TEST_TOKENS.approve, { expected_price_cents: 4000 });
  assertRefused(answer, 'price_changed');
  assert.deepEqual(await moneyOf(world, hold), []);
});

test('a card number that is sent by mistake is refused or ignored, and never stored', async () => {
  const { parent, hold } = await setUp();
  const number = '5555555555554444';
  const pay = (extra) => parent.pay(hold, TEST_TOKENS.approve, { save: true, ...extra });
  assertInvalid(await pay({ payment_token: number }), 'payment_token');
  assertInvalid(await pay({ card: { ...CARD, last4: number } }), 'card.last4');
  assertInvalid(await pay({ card: { ...CARD, brand: number } }), 'card.brand');
  assert.equal((await pay({ number, card: { ...CARD, number, cvc: '737' } })).body.status, 'paid');
  assert.doesNotMatch(await dumpDatabase(world), /5555555555554444|cvc/);
});

test('a card is saved only if asked for and approved, and then pays again', async () => {
  const { center, parent, hold } = await setUp();
  await parent.book(center, hours('07:00', '09:00'));
  await parent.pay(hold, TEST_TOKENS.decline, { card: CARD, save: true });
  assert.deepEqual(await savedCards(parent), []);

  await parent.pay(hold, TEST_TOKENS.approve, { card: CARD, save: true });
  const [{ id, ...shown }] = await savedCards(parent);
  assert.deepEqual(shown, CARD);

  const next = await held(parent, center, hours('13:00', '16:00'));
  const paySaved = () => parent.ok.post(`/bookings/${next.id}/pay`, { payment_method_id: id });
  assertHas((await paySaved()).booking.payment, { status: 'approved', ...CARD });
  await parent.ok.delete(`/me/payment-methods/${id}`);
  assert.deepEqual(await savedCards(parent), []);
  assert.equal((await paySaved()).status, 'paid');
  assert.deepEqual(await moneyOf(world, next), CHARGED);
});

test('a token that is saved alone gets its brand and four digits from the gateway', async () => {
  const { parent, hold } = await setUp();
  await parent.pay(hold, TEST_TOKENS.approve, { save: true });
  assertHas((await savedCards(parent))[0], { brand: 'Visa', last4: '4242' });
});

test('a payment names one card, and never another family’s', async () => {
  const [owner, { parent, hold }] = [await setUp(), await setUp()];
  await owner.parent.pay(owner.hold, TEST_TOKENS.approve, { save: true });
  const [{ id: payment_method_id }] = await savedCards(owner.parent);
  const path = `/bookings/${hold.id}/pay`;

  assertRefused(await parent.post(path, { payment_method_id }), 'not_found', 404);
  assertInvalid(await parent.post(path, {}), 'payment_token');
  assertInvalid(
    await parent.pay(hold, TEST_TOKENS.approve, { payment_method_id }),
    'payment_token',
  );
  assert.deepEqual(await moneyOf(world, hold), []);
});

test('saved cards have a limit, and saving one of them again is no new card', async () => {
  const { center, parent } = await setUp();
  let days = 0;
  const saving = async (digits) =>
    parent.pay(await held(parent, center, { date: addDays(CARE_DATE, ++days) }), undefined, {
      card: { ...CARD, last4: String(1000 + digits) },
      save: true,
    });
  for (let digits = 0; digits < LIMITS.savedCards; digits++) await saving(digits);
  assertRefused(await saving(LIMITS.savedCards), 'too_many_cards');
  assert.equal((await saving(0)).body.status, 'paid');
  assert.equal((await savedCards(parent)).length, LIMITS.savedCards);
});

test('each test card number has its token', () => {
  const numbers = ['4242424242424242', '4000000000000002', '4000000000003220', '4000000000000119'];
  assert.deepEqual(
    numbers.map(testTokenFor),
    ['approve', 'decline', 'pending', 'lost'].map((result) => `tok_test_${result}`),
  );
});

test('the test gateway’s record is there for another process', async () => {
  const { parent, hold } = await setUp();
  await parent.pay(hold);
  const ctx = await openContext(world.ctx.config, { clock: world.clock });
  const money = await moneyOf({ ctx }, hold).finally(() => ctx.db.close());
  assert.deepEqual(money, CHARGED);
});

test('in production the test gateway must be asked for, and the app is told of it', async (t) => {
  const env = { NODE_ENV: 'production' };
  await assert.rejects(startWorld({ env }), /PAYMENT_GATEWAY=test/);
  const chosen = await worldFor(t, { env: { ...env, PAYMENT_GATEWAY: 'test' } });
  assert.equal((await chosen.nobody.ok.get('/config')).test_payments, true);
});
