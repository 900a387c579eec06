import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryOf } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import { assertHas, assertInvalid, held, hours } from './support/probes.js';
import { sharedWorld, worldFor } from './support/world.js';

const world = await sharedWorld();
const HERE = { lat: 38.86, lng: -76.98 };
const METRES_A_DEGREE = 111_195;
const kmNorth = (km) => ({ ...HERE, lat: HERE.lat + (km * 1000) / METRES_A_DEGREE });
const toddlers = (price_hour_cents, capacity = 5) => ({ price_hour_cents, capacity });
const PRESCHOOL = { age_group: 'preschool', price_hour_cents: 1000 };

const centers = {};
for (const [name, km, fields] of [
  ['Far', 30, {}],
  ['Cheap', 20, { rooms: [toddlers(800)] }],
  [
    'Mixed',
    2,
    { rooms: [{ age_group: 'school' }, PRESCHOOL, toddlers(1200), { age_group: 'infant' }] },
  ],
  ['Dear', 1, { rooms: [toddlers(2000, 1)] }],
  ['Full', 3, { rooms: [toddlers(500, 0)] }],
  ['Closed', 4, { closed_weekdays: ['wed'] }],
  ['Babies', 5, { rooms: [{ age_group: 'infant', price_hour_cents: 1900 }] }],
  ['Unverified', 0, { verified: false }],
]) {
  centers[name] = await world.addCenter({ name, ...kmNorth(km), ...fields });
}

const parent = await world.addFamily(Object.values(centers).filter(({ verified }) => verified));
const choice = { child_id: parent.child.id, date: CARE_DATE, ...hours('09:00', '12:00') };

const list = async (path, query) => (await parent.ok.get(`${path}?${queryOf(query)}`)).items;
const search = (query) => list('/centers', { ...HERE, ...query });
const namesOf = (items) => items.map(({ name }) => name).join(' ');
const offersOf = (items) =>
  Object.fromEntries(
    items.map(({ name, offer, refusal }) => [name, offer?.price_cents ?? refusal]),
  );

async function pagedNames(query) {
  const page = await parent.ok.get(`/centers?${queryOf({ ...HERE, limit: 2, ...query })}`);
  assert.ok(page.items.length === 1 || page.items.length === 2);
  const rest = page.next_cursor && (await pagedNames({ ...query, cursor: page.next_cursor }));
  return `${namesOf(page.items)} ${rest ?? ''}`.trim();
}

test('verified centers within 25 km come nearest first, with their distances', async () => {
  const items = await search();
  assert.equal(namesOf(items), 'Dear Mixed Full Closed Babies Cheap');
  assert.deepEqual(
    items.map(({ distance_m }) => distance_m),
    [1000, 2000, 3000, 4000, 5000, 20_000],
  );
  assert.equal(namesOf(await search({ radius_km: 2.5 })), 'Dear Mixed');
  assert.equal((await search({ radius_km: 31 })).at(-1).name, 'Far');
});

test('a date leaves out the centers that are closed on it', async () => {
  assert.equal(await pagedNames({ date: CARE_DATE }), 'Dear Mixed Full Babies Cheap');
  assert.equal(await pagedNames({ date: '2027-03-11' }), 'Dear Mixed Full Closed Babies Cheap');
});

test('with a child and a slot each center has an offer, or null and the reason', async () => {
  const items = await search(choice);
  assert.deepEqual(offersOf(items), {
    Dear: 6000,
    Mixed: 3600,
    Full: 'slot_full',
    Closed: 'center_closed',
    Babies: 'no_room_for_age',
    Cheap: 2400,
  });
  assert.deepEqual(items[0].offer, {
    room_id: centers.Dear.rooms[0].id,
    spots: 1,
    price_cents: 6000,
  });
  assert.equal(items[2].offer, null);
});

test('a full day is offered at the day price', async () => {
  const [nearest] = await search({ child_id: parent.child.id, date: CARE_DATE, full_day: true });
  assert.equal(nearest.offer.price_cents, 9000);
});

test('sorting by price is over all matches, page after page, with no offer last', async () => {
  assert.equal(await pagedNames(choice), 'Dear Mixed Full Closed Babies Cheap');
  assert.equal(
    await pagedNames({ ...choice, sort: 'price' }),
    'Cheap Mixed Dear Full Closed Babies',
  );
  assert.equal(await pagedNames({ sort: 'price' }), 'Full Cheap Mixed Closed Babies Dear');
});

test('an offer shows a spot gone as soon as it is held', async () => {
  const thursday = { ...choice, date: '2027-03-11' };
  assert.equal(offersOf(await search(thursday)).Dear, 6000);
  await held(await world.addFamily(), centers.Dear, { date: thursday.date });
  assert.equal(offersOf(await search(thursday)).Dear, 'slot_full');
});

test('siblings are offered their total, where all of them fit', async () => {
  const offersWith = async (child) => {
    const child_id = [parent.child.id, (await parent.addChild(child)).id];
    return offersOf(await search({ ...choice, child_id }));
  };
  assertHas(await offersWith({ birth_date: '2023-06-01' }), {
    Mixed: 6600,
    Cheap: 'no_room_for_age',
  });
  assertHas(await offersWith({}), { Dear: 'slot_full', Cheap: 4800 });
});

test('a search that cannot be read names the field', async () => {
  const faults = { lat: 'Infinity', lng: 181, radius_km: 0, limit: 201, cursor: 'x', sort: 'name' };
  for (const [field, value] of Object.entries(faults)) {
    assertInvalid(await parent.get(`/centers?${queryOf({ ...HERE, [field]: value })}`), field);
  }
  assertInvalid(await parent.get(`/centers?${queryOf({ ...HERE, full_day: true })}`), 'date');
});

test('a center lists its rooms from youngest, with both prices', async () => {
  const { rooms, ...center } = await parent.ok.get(`/centers/${centers.Mixed.id}`);
  assertHas(center, { licence_no: centers.Mixed.licence_no, verified: true, cancel_hours: 24 });
  assert.equal(namesOf(rooms), 'Infant Toddler Preschool School age');
  assert.deepEqual(rooms[1], centers.Mixed.rooms[2]);
});

test('centers that the parent has paid at come back latest first', async () => {
  const date = '2027-03-16';
  await held(parent, centers.Dear, { date, ...hours('07:00', '09:00') });
  await parent.book(centers.Cheap, { date });
  world.clock.advance(1);
  await parent.book(centers.Mixed, { date, ...hours('13:00', '15:00') });
  assert.equal(namesOf(await list('/me/centers', {})), 'Mixed Cheap');
});

const view = (fromKm, toKm) => ({
  south: kmNorth(fromKm).lat,
  north: kmNorth(toKm).lat,
  west: HERE.lng - 0.05,
  east: HERE.lng + 0.05,
});

test('pins that have room to stand apart carry the same offers as the list', async () => {
  const pins = await list('/centers/pins', { ...view(-1, 6), ...choice });
  assert.deepEqual(
    pins.map(({ count }) => count),
    [1, 1, 1, 1, 1],
  );
  assert.deepEqual(offersOf(pins), offersOf(await search({ ...choice, radius_km: 6 })));
});

test('pins that crowd become a cluster, whose bounds open it', async () => {
  const pins = await list('/centers/pins', view(-20, 36));
  assert.deepEqual(pins.map(({ count }) => count).sort(), [1, 1, 5]);
  const opened = await list('/centers/pins', pins.find(({ count }) => count === 5).bounds);
  assert.deepEqual(opened.map(({ name }) => name).sort(), [
    'Babies',
    'Closed',
    'Dear',
    'Full',
    'Mixed',
  ]);

  const onWednesday = await list('/centers/pins', { ...view(-20, 36), date: CARE_DATE });
  assert.deepEqual(onWednesday.map(({ count }) => count).sort(), [1, 1, 4]);
});

test('a search and a map view reach across the 180th meridian', async () => {
  await world.addCenter({ name: 'East', lat: -16.8, lng: -179.95 });
  await world.addCenter({ name: 'West', lat: -16.8, lng: 179.9 });
  assert.equal(namesOf(await search({ lat: -16.8, lng: 179.99 })), 'East West');
  const pins = await list('/centers/pins', { south: -17, north: -16, west: 179.8, east: -179.8 });
  assert.deepEqual(pins.map(({ name }) => name).sort(), ['East', 'West']);
});

test('a small cluster carries the offer of its cheapest center that has room', async (t) => {
  const world = await worldFor(t);
  for (const [price_hour_cents, capacity] of [
    [1500, 5],
    [1200, 2],
    [900, 0],
  ]) {
    await world.addCenter({ rooms: [{ price_hour_cents, capacity }] });
  }
  const parent = await world.addFamily();
  const view = { south: 38, north: 39, west: -77.5, east: -76.5 };
  const choice = {
    child_id: parent.child.id,
    date: CARE_DATE,
    start_time: '09:00',
    end_time: '12:00',
  };
  const { items } = await parent.ok.get(`/centers/pins?${queryOf({ ...view, ...choice })}`);
  assert.deepEqual(
    items.map(({ count, offer }) => [count, offer.price_cents, offer.spots]),
    [[3, 3600, 2]],
  );
});

test('a listing has only its own fields, and a center’s text comes back as it was stored', async (t) => {
  const own = await worldFor(t);
  const name = 'The "Tots", {Inc.} \\ Café 🧸';
  const { id } = await own.addCenter({ name, ...HERE, rooms: [toddlers(800)] });
  const visitor = await own.addFamily();
  const [listing] = (await visitor.ok.get(`/centers?${queryOf(HERE)}`)).items;
  assertHas(listing, { id, name, ...HERE, distance_m: 0, from_hour_cents: 800, offer: null });
  assert.equal(
    Object.keys(listing).sort().join(' '),
    'address city close_time currency distance_m from_hour_cents id lat lng name offer open_time refusal today',
  );
});
