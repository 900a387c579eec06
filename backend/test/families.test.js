import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits';
import { HOLD_MS } from '#rules/statuses';
import { assertRefused } from './support/client.js';
import { CONTACT, ENROLLMENT } from './support/fixtures.js';
import { assertHas, assertInvalid, cancel, held, reread, setRow } from './support/probes.js';
import { sharedWorld } from './support/world.js';

// A zone in which a date that is read as midnight in UTC becomes the day before.
process.env.TZ = 'America/Los_Angeles';

const world = await sharedWorld();
const center = await world.addCenter({ rooms: [{ capacity: 50 }, { age_group: 'preschool' }] });

const CHILD = { name: 'Sample Child', birth_date: '2025-01-15', emergency_contacts: [CONTACT] };
const childPath = ({ child }) => `/children/${child.id}`;
const enrollmentPath = (parent, { id } = center) => `${childPath(parent)}/enrollments/${id}`;

test('a child is kept as typed, with the contacts in order and their phones whole', async () => {
  const phones = ['+44 20 7946 0958', '(202) 555-0100 x12'];
  const typed = {
    ...CHILD,
    birth_date: '2026-03-01',
    allergies: 'Peanuts <b>severe</b>\nEggs',
    medications: "'); DROP TABLE children; -- ?",
    emergency_contacts: phones.map((phone) => ({ ...CONTACT, phone })),
  };
  const parent = await world.addFamily([], typed);
  assertHas(await parent.ok.get(childPath(parent)), { ...typed, conditions: '', photo_key: null });
  assert.deepEqual(await parent.ok.get('/children'), { items: [parent.child], next_cursor: null });
});

test('a birth date in the future, or with a time, is refused', async () => {
  const parent = await world.addParent();
  for (const birth_date of ['2027-03-09', '2025-02-30', '2025-01-15T00:00:00Z']) {
    assertInvalid(await parent.post('/children', { ...CHILD, birth_date }), 'birth_date');
  }
});

test('an edit changes the given fields only, and cannot remove the last contact', async () => {
  const parent = await world.addFamily([], { allergies: 'Peanuts' });
  const edited = await parent.ok.patch(childPath(parent), { doctor: 'Sample Doctor' });
  assert.deepEqual(edited, { ...parent.child, doctor: 'Sample Doctor' });
  for (const emergency_contacts of [[], Array(5).fill(CONTACT)]) {
    const answer = await parent.patch(childPath(parent), { emergency_contacts, allergies: '' });
    assertInvalid(answer, 'emergency_contacts');
  }
  assert.deepEqual(await parent.ok.get(childPath(parent)), edited);
});

test('an edit cannot hand a child to another family, or name a photo', async () => {
  const [parent, other] = [await world.addFamily(), await world.addParent()];
  const changes = { parent_id: other.profile.id, id: other.profile.id, photo_key: 'stolen' };
  assert.deepEqual(await parent.ok.patch(childPath(parent), changes), parent.child);
});

test('a birth date that would put a booked child in the wrong room is refused', async () => {
  const parent = await world.addFamily(center);
  const booking = await parent.book(center);
  const bornOn = (birth_date) => parent.patch(childPath(parent), { birth_date });

  assert.equal((await bornOn('2024-03-11')).status, 200);
  assertRefused(await bornOn('2024-03-10'), 'booked_in_another_room');
  await cancel(parent, booking);
  assert.equal((await bornOn('2024-03-10')).status, 200);
});

test('a child cannot be deleted while a hold or a booking is live', async () => {
  const parent = await world.addFamily(center);
  await held(parent, center);
  assertRefused(await parent.delete(childPath(parent)), 'child_has_bookings');
  world.clock.advance(HOLD_MS);
  const booking = await parent.book(center);
  assertRefused(await parent.delete(childPath(parent)), 'child_has_bookings');

  await cancel(parent, booking);
  await parent.ok.delete(childPath(parent));
  assertRefused(await parent.get(childPath(parent)), 'not_found', 404);
  assertHas(await reread(parent, booking), { child_name: null, price_cents: 4500 });
});

test('an account has a limit on its children', async () => {
  const parent = await world.addParent();
  const answers = await Promise.all(
    Array.from({ length: LIMITS.children + 1 }, () => parent.post('/children', CHILD)),
  );
  const refusals = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refusals.map(({ body }) => body.error.code),
    ['too_many_children'],
  );
});

test('a draft enrollment keeps what was typed, and submitting needs it whole', async () => {
  const parent = await world.addFamily();
  assertRefused(await parent.get(enrollmentPath(parent)), 'not_found', 404);
  const draft = {
    pickup_persons: [{ name: 'Sample', relation: '', phone: '202 5' }],
    consents: { emergency_treatment: true, photos: null, outings: false },
    signed_name: '',
    status: 'draft',
  };
  await parent.ok.put(enrollmentPath(parent), draft);

  const { body } = await parent.put(enrollmentPath(parent), { ...draft, status: 'submitted' });
  assert.deepEqual(Object.keys(body.error.fields).sort(), [
    'consents.photos',
    'pickup_persons[0].phone',
    'pickup_persons[0].relation',
    'signed_name',
  ]);
  assertHas(await parent.ok.get(enrollmentPath(parent)), draft);
});

test('a parent cannot accept an enrollment, and a change has staff read it again', async () => {
  const parent = await world.addFamily();
  const accepted = { ...ENROLLMENT, status: 'accepted' };
  assertInvalid(await parent.put(enrollmentPath(parent), accepted), 'status');

  const first = await parent.enroll(center);
  await setRow(world, 'enrollments', first, { status: 'accepted' });
  const changed = await parent.enroll(center, { pickup_persons: [] });
  assert.deepEqual(changed, { ...first, pickup_persons: [] });
});

test('an enrollment that a paid booking relies on cannot go back to a draft', async () => {
  const parent = await world.addFamily(center);
  await parent.book(center);
  assertRefused(await parent.put(enrollmentPath(parent), { status: 'draft' }), 'enrollment_in_use');
  assertHas(await parent.ok.get(enrollmentPath(parent)), ENROLLMENT);
});

test('a sibling is offered the family’s pickup persons, and nobody else’s', async () => {
  const [parent, stranger] = [await world.addFamily(center), await world.addFamily()];
  const sibling = await parent.addChild();
  const usual = async (asker, child) =>
    (await asker.ok.get(`/children/${child.id}/usual-pickup-persons`)).items;
  assert.deepEqual(await usual(parent, sibling), ENROLLMENT.pickup_persons);
  assert.deepEqual(await usual(stranger, stranger.child), []);
});
