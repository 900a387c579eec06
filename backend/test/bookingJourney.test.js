import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IN_MEMORY } from '../src/platform/database/sqlite.js';
import { queryOf } from './support/client.js';
import { CARE_DATE } from './support/fixtures.js';
import { worldFor } from './support/world.js';

async function findBookAndCancel(world) {
  const center = await world.addCenter();
  const parent = await world.addFamily(center);
  const choice = {
    child_id: parent.child.id,
    date: CARE_DATE,
    start_time: '09:00',
    end_time: '12:00',
  };

  const [place] = (await parent.ok.get('/places?q=20020')).items;
  assert.equal(place.label, 'Washington, DC 20020');
  const { items } = await parent.ok.get(
    `/centers?${queryOf({ lat: place.lat, lng: place.lng, ...choice })}`,
  );
  assert.deepEqual(items[0].offer, { room_id: center.rooms[0].id, spots: 5, price_cents: 4500 });

  const booking = await parent.book(center);
  assert.equal(booking.start, '2027-03-10T14:00:00.000Z');
  const upcoming = await parent.ok.get('/bookings?when=upcoming');
  assert.deepEqual(upcoming.items, [booking]);

  const cancelled = await parent.ok.post(`/bookings/${booking.id}/cancel`);
  assert.deepEqual(cancelled.refund, { amount_cents: 4500, status: 'succeeded' });
  const past = await parent.ok.get('/bookings?when=past');
  assert.deepEqual(past.items, [cancelled]);
}

test('a parent finds a center, books three hours and cancels with a refund', async (t) => {
  await findBookAndCancel(await worldFor(t));
});

test('the same server does it all on an in-memory database', async (t) => {
  await findBookAndCancel(
    await worldFor(t, { config: { databaseUrl: null, sqliteFile: IN_MEMORY } }),
  );
});

test('a POST with no body is taken whatever type it names, and a body must be JSON', async (t) => {
  const world = await worldFor(t);
  const post = async (type, body) => {
    const { token } = await world.addParent();
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    return (await fetch(`${world.url}/auth/sign-out`, { method: 'POST', headers, body })).status;
  };
  assert.equal(await post('application/json'), 204);
  assert.equal(await post('application/x-www-form-urlencoded'), 204);
  assert.equal(await post('application/x-www-form-urlencoded', 'a=1'), 415);
});
