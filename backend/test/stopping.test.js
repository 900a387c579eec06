import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, test } from 'node:test';
import { createClient } from './support/client.js';
import { eventually } from './support/eventually.js';
import { held, rowsOf } from './support/probes.js';
import { startServerProcess } from './support/serverProcess.js';
import { NEXT_WEEK, TODDLER_TODAY } from './support/today.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
world.clock.set(Date.now());
after(() => world.stop());

async function serverFor(t) {
  const server = await startServerProcess(world.settings);
  t.after(() => server.stop());
  return server;
}

/** A bare connection that never closes its own side. `heard` is all that it has been sent. */
async function openLine(t, { url }, firstWords = '') {
  const line = connect({ host: '127.0.0.1', port: new URL(url).port, allowHalfOpen: true });
  t.after(() => line.destroy());
  line.heard = '';
  line.on('data', (bytes) => (line.heard += bytes)).on('error', () => {});
  await once(line, 'connect');
  line.write(firstWords);
  return line;
}

const head = (...lines) => [...lines, 'Host: 127.0.0.1', '', ''].join('\r\n');

const refusesRequests = ({ url }) =>
  fetch(`${url}/health`).then(
    () => false,
    () => true,
  );

test('SIGTERM lets a payment in flight finish, and the process exits with 0', async (t) => {
  const server = await serverFor(t);
  const center = await world.addCenter();
  const parent = await world.addFamily(center, TODDLER_TODAY);
  const booking = await held(parent, center, NEXT_WEEK);

  await server.inject({ gateway: 'hangs' });
  const paying = createClient(server.url, parent.token).ok.post(`/bookings/${booking.id}/pay`, {
    payment_token: 'tok_test_approve',
  });
  await eventually(async () => (await rowsOf(world, 'payments')).length > 0);
  server.stop('SIGTERM');
  await eventually(() => refusesRequests(server));
  await server.inject({ gateway: 'works' });

  assert.equal((await paying).status, 'paid');
  assert.equal(await server.exited, 0);
});

test('SIGTERM waits for a body that is still arriving, but for no idle connection', async (t) => {
  const server = await serverFor(t);
  const body = JSON.stringify({ email: 'nobody@example.com', password: 'not the password' });
  const slow = await openLine(
    t,
    server,
    head(
      'POST /auth/sign-in HTTP/1.1',
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      'Expect: 100-continue',
    ),
  );
  const unused = await openLine(t, server);
  const outOfSignal = await openLine(
    t,
    server,
    head(
      'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
      'Connection: Upgrade',
      'Upgrade: websocket',
      'Sec-WebSocket-Version: 13',
      `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
    ),
  );
  await eventually(() => slow.heard.includes(' 100 ') && outOfSignal.heard.includes(' 101 '));

  server.stop('SIGTERM');
  await eventually(() => unused.readableEnded && outOfSignal.readableEnded);
  slow.write(body);
  await eventually(() => slow.readableEnded);
  assert.match(slow.heard, /HTTP\/1.1 401 /);
  assert.equal(await server.exited, 0);
});

test('an unhandled rejection is logged without its data, and the server carries on', async (t) => {
  const server = await serverFor(t);
  await server.inject({ bug: 'rejection' });
  await eventually(() => /A planted mistake.*"unhandled rejection"/.test(server.readLog()));
  assert.doesNotMatch(server.readLog(), /allergy/);
  assert.equal(await refusesRequests(server), false);
});

test('an uncaught exception is logged without its data, and ends the process with 1', async (t) => {
  const server = await serverFor(t);
  server.inject({ bug: 'exception' }).catch(() => {});
  assert.equal(await server.exited, 1);
  assert.match(server.readLog(), /A planted mistake.*"crashed"/);
  assert.doesNotMatch(server.readLog(), /allergy/);
});
