import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { addDays, DAY_MS } from '#rules/calendar';
import { prepareDemo } from '../src/operator/demo/index.js';
import { createClient, queryOf } from './support/client.js';
import { assertFailed, operatorWorld, startCommand } from './support/command.js';
import { WORLD_BEGINS, worldFor } from './support/world.js';

const TODAY = WORLD_BEGINS.slice(0, 10);
const CITIES = [
  { lat: 38.92, lng: -77.02 },
  { lat: 34.06, lng: -118.32 },
];

/** Signs in with what the demo printed. */
async function signInAs(role, url, printed) {
  const [, email, password] = RegExp(`${role} +(\\S+) +(\\S+)`).exec(printed);
  const { token } = await createClient(url).ok.post('/auth/sign-in', { email, password });
  return createClient(url, token);
}

async function startDemo(world) {
  const printed = (await prepareDemo(world.ctx)).join('\n');
  const parent = await signInAs('Parent', world.url, printed);
  const list = async (path) => (await parent.ok.get(path)).items;
  return { parent, printed, list, children: await list('/children') };
}

async function assertMorningPartlyFull({ list, children }, date) {
  const slot = { date, child_id: children[0].id, start_time: '09:00', end_time: '12:00' };
  for (const city of CITIES) {
    const centers = await list(`/centers?${queryOf({ ...city, ...slot })}`);
    assert.equal(centers.filter(({ refusal }) => refusal === 'slot_full').length, 2);
    assert.ok(centers.filter(({ offer }) => offer).length >= 8);
  }
}

test('serve --demo prints working sign-ins, keeps off the real data, and stops on SIGTERM', async (t) => {
  const real = await operatorWorld(t);
  const server = startCommand({ ...real.settings, NODE_ENV: 'production' }, ['serve', '--demo']);
  t.after(() => server.kill('SIGKILL'));
  const printed = String(await once(server.stdout, 'data'));
  const [url] = /http:\S+/.exec(printed);

  await (await signInAs('Parent', url, printed)).ok.get('/bookings');
  await (await signInAs('Staff', url, printed)).ok.get('/staff/today');
  assert.deepEqual(await real.json('centers', 'list'), []);
  const centers = await real.json('--demo', 'centers', 'list');
  assert.equal(centers.length, 36);
  assert.ok(centers.every(({ name }) => name.endsWith('(demo)')));
  assert.equal(centers.filter(({ verified }) => !verified).length, 1);

  server.kill('SIGTERM');
  assert.deepEqual(await once(server, 'close'), [0, null]);
});

test('serve names a port that is taken', async (t) => {
  const world = await operatorWorld(t);
  world.settings.PORT = new URL(world.url).port;
  assertFailed(await world.run('serve'), /Port \d+ is in use/);
});

test('the demo has a history, a booking to check in today, and full rooms tomorrow', async (t) => {
  const world = await worldFor(t);
  const demo = await startDemo(world);
  const { list, children, printed } = demo;
  assert.equal(children.length, 2);
  assert.equal((await list('/me/payment-methods')).length, 1);

  const past = await list('/bookings?when=past');
  assert.deepEqual(
    past.map(({ status }) => status),
    ['completed', 'completed'],
  );
  assert.equal((await list(`/bookings/${past[0].id}/updates`)).length, 4);
  const upcoming = await list('/bookings?when=upcoming');
  assert.deepEqual(
    upcoming.map(({ date }) => date),
    [0, 4, 8].map((days) => addDays(TODAY, days)),
  );
  await assertMorningPartlyFull(demo, addDays(TODAY, 1));

  const staff = await signInAs('Staff', world.url, printed);
  const { qr_token, id } = upcoming[0];
  assert.equal(
    (await staff.ok.post(`/bookings/${id}/check-in`, { qr_token })).status,
    'checked_in',
  );
});

test('starting again adds nothing that day, and days later moves on and keeps a visitor’s data', async (t) => {
  const world = await worldFor(t);
  const { parent, list, children } = await startDemo(world);
  const [{ center_id }] = await list('/bookings');
  const request = { center_id, child_id: children[0].id, date: addDays(TODAY, 30), full_day: true };
  const own = await parent.ok.post('/bookings', request);
  await parent.ok.post(`/bookings/${own.id}/pay`, { payment_token: 'tok_test_approve' });
  await parent.ok.patch(`/children/${children[0].id}`, { name: 'Renamed' });
  const before = await list('/bookings');
  await startDemo(world);
  assert.deepEqual(await list('/bookings'), before);

  world.clock.advance(10 * DAY_MS);
  const later = await startDemo(world);
  assert.deepEqual(
    later.children.map(({ name }) => name),
    ['Renamed', 'Leo Demo'],
  );
  const upcoming = await list('/bookings?when=upcoming');
  assert.deepEqual([upcoming[0].date, upcoming.at(-1).id], [addDays(TODAY, 10), own.id]);
  assert.ok((await list('/bookings?when=past')).every(({ status }) => status === 'completed'));
  await assertMorningPartlyFull(later, addDays(TODAY, 11));
});

test('late in the evening the demo starts with no booking for today', async (t) => {
  const world = await worldFor(t);
  world.clock.set(`${TODAY}T23:45:00-05:00`);
  const { list } = await startDemo(world);
  assert.equal((await list('/bookings?when=upcoming'))[0].date, addDays(TODAY, 4));
});

test('a demo account that a visitor deleted is there again at the next start', async (t) => {
  const world = await worldFor(t);
  await (await startDemo(world)).parent.ok.post('/me/deletion');
  const { children, list } = await startDemo(world);
  assert.deepEqual([children.length, (await list('/bookings')).length], [2, 5]);
});
