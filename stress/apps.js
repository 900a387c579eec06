// Sockets as the app keeps them: WebSocket only, and reconnecting by themselves.
import { io } from 'socket.io-client';
import { eventually } from '../backend/test/support/eventually.js';
import { SLOTS } from './rig.js';
import { holding, pay } from './steps.js';

// No jitter, so that sockets that drop together come back together.
const RETRY = { reconnectionDelay: 200, reconnectionDelayMax: 200, randomizationFactor: 0 };

export function connectApp(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, ...RETRY });
  Object.assign(socket, { connections: 0, confirmed: new Set() });
  socket.on('connect', () => (socket.connections += 1));
  socket.on(
    'booking:status',
    ({ id, status }) => status === 'confirmed' && socket.confirmed.add(id),
  );
  return socket;
}

// From the far end of the calendar, where the traffic does not book.
const quietSlots = SLOTS.toReversed();

/** Holds a spot that nobody else wants, and gives the checkout. */
export async function holdQuietly(rig, family) {
  const hold = holding(rig, family, rig.centers[0], [family.children[0]], quietSlots.shift());
  const isHeld = async () => {
    const { kind, body } = await hold();
    return kind === 'ok' && body;
  };
  return eventually(isHeld, 'a spot is held');
}

/**
 * Pays for a booking, and resolves once each socket has heard of it. One that has reconnected in
 * the meantime may have missed it and would refetch, so then the test is made again.
 */
export async function expectLiveEvents(rig, family, sockets) {
  await eventually(() => sockets.every((socket) => socket.connected), 'the sockets connect');
  const connections = () => sockets.reduce((sum, socket) => sum + socket.connections, 0);
  const before = connections();
  const checkout = await holdQuietly(rig, family);
  await eventually(
    async () => (await pay(rig, family, checkout)).body?.status === 'paid',
    'it is paid',
  );
  const allHeard = () => sockets.every((socket) => socket.confirmed.has(checkout.bookings[0].id));
  await eventually(() => allHeard() || connections() > before, 'every socket hears of it');
  if (!allHeard()) await expectLiveEvents(rig, family, sockets);
}
