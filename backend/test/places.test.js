import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits';
import { assertRefused, queryOf } from './support/client.js';
import { assertInvalid } from './support/probes.js';
import { sharedWorld } from './support/world.js';

const world = await sharedWorld();

for (const [name, address, city, state, postcode, lat, lng, verified = true] of [
  ['Acorn House', '2801 STANTON RD, SE', 'Washington', 'DC', '20020', 38, -77],
  ['Birch Corner', '1400 Good Hope Road Southeast', 'Washington', 'DC', '20020', 39, -76],
  ['St. Mary’s', '15 Q St NW', 'Washington', 'DC', '20001', 40, -78],
  ['Niños Felices', '9 Calle Peña', 'San José', 'CA', '95112', 37, -122],
  ['Harbor Tots', '3 Dock Lane', 'Portland', 'ME', '04101', 43, -70],
  ['Rose Tots', '4 River Drive', 'Portland', 'OR', '97201', 45, -123],
  ['Apple', '100 K St', 'Salem', 'MA', '01970', 42, -60],
  ['Pear', '900 K St', 'Salem', 'MA', '01970', 42, -60],
  ['Kiddie', '800 F St', 'Salem', 'MA', '01970', 42, -60],
  ['Hidden', '5 Secret Way', 'Nowhere', 'KS', '66002', 39, -95, false],
]) {
  await world.addCenter({ name, address, city, state, postcode, lat, lng, verified });
}

const parent = await world.addParent();
const placesFor = async (q) => (await parent.ok.get(`/places?${queryOf({ q })}`)).items;

async function assertFirst(label, ...typed) {
  for (const q of typed) assert.equal((await placesFor(q))[0]?.label, label, q);
}

test('a postcode is placed among its centers, which are listed after it', async () => {
  assert.deepEqual(await placesFor('20020'), [
    { label: 'Washington, DC 20020', lat: 38.5, lng: -76.5 },
    {
      label: 'Acorn House, 2801 STANTON RD, SE, Washington',
      name: 'Acorn House',
      address: '2801 STANTON RD, SE, Washington',
      lat: 38,
      lng: -77,
    },
    {
      label: 'Birch Corner, 1400 Good Hope Road Southeast, Washington',
      name: 'Birch Corner',
      address: '1400 Good Hope Road Southeast, Washington',
      lat: 39,
      lng: -76,
    },
  ]);
  await assertFirst('Washington, DC 20020', ' 20020 ', '20020-1234', 'DC 20020');
  await assertFirst('Portland, ME 04101', '04101');
});

test('a city is found while it is being typed, in any case', async () => {
  await assertFirst(
    'Washington, DC',
    'wash',
    'WASHINGTON',
    'Washington, D.C.',
    'Washington DC, USA',
  );
  await assertFirst('Portland, OR', 'portland or');
});

test('accents, apostrophes and short forms do not matter', async () => {
  await assertFirst('San José, CA', 'san jose', 'SAN JOSÉ', 'San Jose\u0301');
  await assertFirst('Niños Felices, 9 Calle Peña, San José', 'ninos', 'calle pena');
  await assertFirst('St. Mary’s, 15 Q St NW, Washington', "saint mary's", 'Q Street Northwest');
});

test('a home address is placed on its street, or else in its postcode or its town', async () => {
  await assertFirst(
    'Birch Corner, 1400 Good Hope Road Southeast, Washington',
    '1720 Good Hope Rd SE',
    '1720B Good Hope Rd. SE, Apt #4, Washington, DC 20020',
  );
  await assertFirst('Washington, DC 20001', '20020 Elm Street, Washington, DC 20001-4410');
  await assertFirst(
    'Washington, DC',
    '12 Elm Street, Washington, DC 20599',
    '12 Elm Street, Apt 4, Washington, District of Columbia',
    '1600 Pennsylvania Ave NW Washington DC',
  );
  await assertFirst('Portland, OR', '8 Washington Street, Portland, OR');
});

test('on a street with several centers, the nearest house number comes first', async () => {
  await assertFirst('Pear, 900 K St, Salem', '800 K Street', '800 K St, Salem, MA 01999');
});

test('text that names no verified center’s place finds nothing', async () => {
  const typed = [
    'Hidden',
    '66002',
    'Nowhere, KS',
    '8 Washington Street, Boston, MA',
    '20020 Elm St',
  ];
  for (const q of [...typed, '%', '_', ' ', "' OR 1=1 --", '?', '\\']) {
    assert.deepEqual(await placesFor(q), [], q);
  }
  assertInvalid(await parent.get(`/places?q=${'a'.repeat(LIMITS.searchLength + 1)}`), 'q');
});

test('a visitor far from any center is given the nearest cities that have some', async () => {
  const { items } = await parent.ok.get('/places/cities?lat=41&lng=-104');
  assert.deepEqual(
    items.map(({ label, centers }) => `${label} ${centers}`),
    ['Portland, OR 1', 'San José, CA 1', 'Washington, DC 3', 'Portland, ME 1', 'Salem, MA 3'],
  );
});

test('a saved place is moved by saving its label again, and is its parent’s alone', async () => {
  const [owner, other] = [await world.addParent(), await world.addParent()];
  const saved = async (user) => (await user.ok.get('/me/places')).items;
  const work = await owner.ok.post('/me/places', { label: 'Work', lat: 1, lng: 2 });
  const home = await owner.ok.post('/me/places', { label: 'Home', lat: 0, lng: 0 });
  await owner.ok.post('/me/places', { label: ' Work ', lat: 38.123456, lng: -77.654321 });
  assert.deepEqual(await saved(owner), [home, { ...work, lat: 38.123456, lng: -77.654321 }]);

  assert.deepEqual(await saved(other), []);
  assertRefused(await other.delete(`/me/places/${work.id}`), 'not_found', 404);
  await owner.ok.delete(`/me/places/${work.id}`);
  assert.deepEqual(await saved(owner), [home]);
});

test('saved places have a limit, at which one can still be moved', async () => {
  const save = (label) => parent.post('/me/places', { label: `Place ${label}`, lat: 1, lng: 1 });
  for (let label = 0; label < LIMITS.savedPlaces; label++) await save(label);
  assertRefused(await save(LIMITS.savedPlaces), 'too_many_places');
  assert.equal((await save(0)).status, 201);
});
