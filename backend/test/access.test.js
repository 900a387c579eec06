import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { audiences } from '../src/platform/realtime/audiences.js';
import { FINAL_ROUTES, newBooking, newHold, ROUTES } from './support/accessTable.js';
import { dayInCare, FAMILY_WORDS } from './support/dayInCare.js';
import { startWorld } from './support/world.js';

// Fastify's own account of the routes, which has those that the OpenAPI document hides too.
const served = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) served.add(`${verb.replace('HEAD', 'GET')} ${url}`);
  }),
);

const webDir = await mkdtemp(join(tmpdir(), 'dropcare-web-'));
await writeFile(join(webDir, 'index.html'), '<title>App</title>');
const world = await startWorld({ env: { WEB_DIR: webDir } });
after(() => Promise.all([world.stop(), rm(webDir, { recursive: true })]));

async function createScene() {
  const day = await dayInCare(world);
  const callers = {
    owner: day.parent,
    otherParent: await world.addFamily(day.center),
    staff: day.staff,
    otherStaff: await world.addStaff(await world.addCenter()),
    nobody: world.nobody,
  };
  return { ...day, hold: await newHold(day), callers };
}

const shared = await createScene();
const onAir = await createScene();

/** What no answer to a caller may hold, whatever its status. */
function secretsFrom(who, { child, booking, hold, parent }) {
  if (who === 'owner') return [];
  const fromStaff = [
    booking.qr_token,
    booking.payment_ref,
    hold.id,
    parent.profile.email,
    '"4242"',
  ];
  return who === 'staff' ? fromStaff : [...fromStaff, ...FAMILY_WORDS, child.id, booking.id];
}

function assertNoSecrets(who, scene, text) {
  const leaked = secretsFrom(who, scene).filter((secret) => text.includes(secret));
  assert.deepEqual(leaked, [], `told to ${who}`);
}

function call({ token }, route, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (match, name = match) => params[name]);
  const isJson = body && !(body instanceof FormData);
  return fetch(`${world.url}${path}?${new URLSearchParams(query)}`, {
    method,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
  });
}

async function checkRoute(scene, [route, expected, request = () => ({})]) {
  const answered = {};
  const sent = await request(scene);
  // Those who are refused go first, while the record is still there to be had.
  for (const who of Object.keys(expected).sort((a, b) => expected[b] - expected[a])) {
    const response = await call(scene.callers[who], route, sent);
    answered[who] = response.status;
    assertNoSecrets(who, scene, await response.text());
  }
  assert.deepEqual(answered, expected);
}

test('the table lists every route that the server has, and no other', () => {
  const listed = new Set([...ROUTES, ...FINAL_ROUTES].map(([route]) => route));
  // The CORS preflight, which reads nothing.
  listed.add('OPTIONS *');
  assert.deepEqual(served, listed);
});

for (const row of ROUTES) {
  test(`${row[0]} answers each caller as listed`, () => checkRoute(shared, row));
}
for (const row of FINAL_ROUTES) {
  test(`${row[0]} answers each caller as listed`, async () => checkRoute(await createScene(), row));
}

const SIGNED_IN = ['owner', 'otherParent', 'staff', 'otherStaff'];

const postUpdate = ({ staff, booking }) =>
  staff.ok.post(`/bookings/${booking.id}/updates`, { type: 'nap_start' });
const write = ({ parent, center }) =>
  parent.ok.post('/messages', { center_id: center.id, body: 'Hello' });

const releaseHold = async (scene) =>
  scene.parent.ok.post(`/bookings/${(await newHold(scene)).id}/cancel`);
const staffRead = async (scene) => scene.staff.ok.post(`/messages/${(await write(scene)).id}/read`);
const setPreferences = ({ parent }) => parent.ok.patch('/me/notif-prefs', {});

async function watchAndHold(scene, sockets) {
  const center_id = scene.center.id;
  await Promise.all(sockets.map((socket) => socket.emitWithAck('spots:watch', { center_id })));
  await Promise.all([...sockets.map((socket) => once(socket, 'spots:changed')), newHold(scene)]);
}

async function askForOthersRooms(scene, sockets) {
  const rooms = [audiences.staff(scene.center.id), audiences.profile(scene.parent.profile.id)];
  for (const socket of sockets) {
    for (const center_id of [...rooms, rooms])
      await socket.emitWithAck('spots:watch', { center_id });
  }
  await postUpdate(scene);
}

// The event, who hears it, what causes it, and what is heard if that is another event.
const EVENTS = [
  ['booking:status', ['owner'], releaseHold],
  ['booking:status', ['owner', 'staff'], newBooking],
  ['care:update', ['owner', 'staff'], postUpdate],
  ['message:new', ['owner', 'staff'], write],
  ['message:read', ['staff'], staffRead],
  ['notification:new', ['owner'], postUpdate],
  ['notification:new', ['staff'], write],
  ['prefs:changed', ['owner'], setPreferences],
  ['spots:changed', SIGNED_IN, watchAndHold],
  ['spots:watch', ['owner', 'staff'], askForOthersRooms, 'care:update'],
];

test('the table lists every socket event that the server names, and no other', async () => {
  const folder = fileURLToPath(new URL('../src', import.meta.url));
  const named = new Set();
  for (const file of (await readdir(folder, { recursive: true })).filter((f) =>
    f.endsWith('.js'),
  )) {
    const source = await readFile(join(folder, file), 'utf8');
    for (const [, event] of source.matchAll(/'((?!node:)[a-z]+:[a-z_]+)'/g)) named.add(event);
  }
  assert.deepEqual(named, new Set(EVENTS.map(([event]) => event)));
});

test('a socket with no session, or a made-up one, is not let in', async () => {
  for (const token of [undefined, 'made-up']) {
    await assert.rejects(world.connect({ token }), { message: 'unauthorized' });
  }
});

for (const [event, hearers, cause, heard = event] of EVENTS) {
  test(`${event} on ${cause.name} reaches only: ${hearers.join(', ')}`, async () => {
    const sockets = await Promise.all(SIGNED_IN.map((who) => world.connect(onAir.callers[who])));
    await cause(onAir, sockets);
    // Events arrive in order, so whatever was sent has arrived once this one has.
    const ended = sockets.map((socket) => once(socket, 'end'));
    const rooms = SIGNED_IN.map((who) => audiences.profile(onAir.callers[who].profile.id));
    world.ctx.realtime.emit(rooms, 'end');
    await Promise.all(ended);

    const received = Object.fromEntries(SIGNED_IN.map((who, at) => [who, sockets[at].received]));
    const reached = SIGNED_IN.filter((who) => received[who].some((got) => got.event === heard));
    assert.deepEqual(reached, hearers);
    for (const who of SIGNED_IN) assertNoSecrets(who, onAir, JSON.stringify(received[who]));
    for (const socket of sockets) socket.close();
  });
}
