import { Server } from 'socket.io';

const NUDGE_DELAY_MS = 150;
const MAX_PACKET_BYTES = 4096;

/** Starts Socket.IO on an HTTP server. `realtime` is the part that services use. */
export async function openSockets(httpServer, ctx) {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });

  // An app whose transport closes comes back by itself, and then fetches what it shows afresh.
  function makeAppsRefetch() {
    for (const client of Object.values(io.engine.clients)) client.close(true);
  }

  // Loaded only for PostgreSQL, since it brings the driver with it.
  const relay =
    ctx.config.databaseUrl && (await (await import('./relay.js')).openRelay(ctx, makeAppsRefetch));
  if (relay) io.adapter(relay.adapter);
  const nudges = new Map();

  function sendNudges(event) {
    const { rooms, timer } = nudges.get(event);
    clearTimeout(timer);
    nudges.delete(event);
    io.to([...rooms]).emit(event);
  }

  const realtime = {
    emit(rooms, event, payload) {
      // Socket.IO reads an empty list of rooms as everyone.
      if (rooms.length > 0) io.to(rooms).emit(event, payload);
    },

    /** An event with no payload that means "ask again". A burst of them is sent as one. */
    nudge(room, event) {
      if (!nudges.has(event)) {
        nudges.set(event, {
          rooms: new Set(),
          timer: setTimeout(sendNudges, NUDGE_DELAY_MS, event),
        });
      }
      nudges.get(event).rooms.add(room);
    },

    disconnect(room) {
      io.in(room).disconnectSockets(true);
    },

    /** The sockets of this process alone. */
    localSockets: () => [...io.of('/').sockets.values()],
  };

  return {
    io,
    realtime,
    /** Closes the transports and admits no more. Apps reconnect, perhaps to another process. */
    dropClients() {
      io.engine.close();
    },
    async close() {
      for (const event of nudges.keys()) sendNudges(event);
      await io.of('/').adapter.close();
      if (relay) await relay.close();
    },
  };
}
