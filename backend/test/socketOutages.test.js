import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { io } from 'socket.io-client';
import { audiences } from '../src/platform/realtime/audiences.js';
import { eventually } from './support/eventually.js';
import { twinWorldsFor } from './support/twins.js';
import { worldFor } from './support/world.js';

/** A socket that comes back by itself, as the app's does. */
function connectApp(t, { url }, { token }) {
  const options = { transports: ['websocket'], forceNew: true, reconnectionDelay: 20 };
  const socket = io(url, { auth: { token }, ...options });
  t.after(() => socket.close());
  Object.assign(socket, { connections: 0, heard: [] });
  socket.on('connect', () => (socket.connections += 1));
  return socket.on('said', (words) => socket.heard.push(words));
}

const say = ({ ctx }, { profile }, words) =>
  ctx.realtime.emit([audiences.profile(profile.id)], 'said', words);

test('a socket whose session ends during its handshake is closed', async (t) => {
  const world = await worldFor(t);
  const parent = await world.addParent();
  const { db } = world.ctx;
  const { get } = db;
  async function signOutAfterReading(...args) {
    const caller = await get(...args);
    await parent.ok.post('/auth/sign-out');
    return caller;
  }
  const reading = t.mock.method(db, 'get', (...args) => {
    reading.mock.restore();
    return signOutAfterReading(...args);
  });

  const socket = await world.connect(parent);
  await eventually(() => socket.disconnected);
});

test('a socket whose session ended unannounced is closed by a job, and no other', async (t) => {
  const world = await worldFor(t);
  const [gone, staying] = [await world.addParent(), await world.addParent()];
  const sockets = [await world.connect(gone), await world.connect(staying)];
  await sockets[0].emitWithAck('spots:watch', {});
  await world.ctx.db.run('DELETE FROM sessions WHERE profile_id = :id', gone.profile);

  await world.runJobs();
  await eventually(() => sockets[0].disconnected);
  assert.deepEqual(
    world.ctx.realtime.localSockets().map(({ id }) => id),
    [sockets[1].id],
  );
});

test('an app that connects while the database is down gets in once it is back', async (t) => {
  const world = await worldFor(t);
  const parent = await world.addParent();
  const down = t.mock.method(world.ctx.db, 'get', () => Promise.reject(new Error('Down.')));
  const socket = connectApp(t, world, parent);
  await eventually(() => down.mock.callCount() > 1);
  assert.equal(socket.connections, 0);
  down.mock.restore();
  await eventually(() => socket.connected);
});

describe('the relay', { skip: !process.env.TEST_POSTGRES_URL && 'it needs PostgreSQL' }, () => {
  async function listeningTwins(t) {
    const worlds = await twinWorldsFor(t);
    const parent = await worlds[0].addParent();
    const sockets = worlds.map((world) => connectApp(t, world, parent));
    await eventually(() => sockets.every((socket) => socket.connected));
    return { worlds, parent, sockets };
  }

  test('carries a burst of events in order', async (t) => {
    const { worlds, parent, sockets } = await listeningTwins(t);
    const numbers = [...Array(300).keys()];
    for (const number of numbers) say(worlds[0], parent, number);
    await eventually(() => sockets.every(({ heard }) => heard.length === numbers.length));
    for (const { heard } of sockets) assert.deepEqual(heard, numbers);
  });

  test('carries events of every size around the limit of a notification', async (t) => {
    const { worlds, parent, sockets } = await listeningTwins(t);
    const sizes = Array.from({ length: 400 }, (_, step) => 7650 + step);
    for (const size of sizes) say(worlds[0], parent, 'x'.repeat(size));
    await eventually(() => sockets[1].heard.length === sizes.length);
    assert.deepEqual(sockets[1].heard.map(({ length }) => length).sort(), sizes);
  });

  test('makes the apps on every server refetch after each outage, and then works', async (t) => {
    const { worlds, parent, sockets } = await listeningTwins(t);
    const { link } = worlds[1];
    for (let outage = 1; outage <= 5; outage += 1) {
      const before = sockets.map((socket) => socket.connections);
      link.cut();
      link.restore();
      await eventually(() => sockets.every((s, i) => s.connected && s.connections > before[i]));
      say(worlds[0], parent, outage);
      await eventually(() => sockets[1].heard.includes(outage));
    }
    assert.deepEqual(sockets[1].heard, [1, 2, 3, 4, 5]);
  });

  test('still serves a server’s own apps while it is down, and lets the server stop', async (t) => {
    const { worlds, parent, sockets } = await listeningTwins(t);
    const [, cutOff] = worlds;
    cutOff.link.cut();
    say(cutOff, parent, 'hello');
    await eventually(() => sockets[1].heard.includes('hello'));
  });
});
