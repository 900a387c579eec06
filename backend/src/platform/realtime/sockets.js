import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database/postgres.js';

const NUDGE_DELAY_MS = 150;
const MAX_PACKET_BYTES = 4096;

function shareAcrossProcesses(io, { config, log }) {
  const pool = createPool(config.databaseUrl, log, { max: 4 });
  io.adapter(
    createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'event not relayed') }),
  );
  return pool;
}

/** Starts Socket.IO on an HTTP server. `realtime` is the part that services use. */
export function openSockets(httpServer, ctx) {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const relayPool = ctx.config.databaseUrl && shareAcrossProcesses(io, ctx);
  const nudges = new Map();

  function sendNudges(event) {
    io.to([...nudges.get(event).rooms]).emit(event);
    nudges.delete(event);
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
  };

  return {
    io,
    realtime,
    /** Closes the transports, which apps answer by reconnecting, perhaps to another process. */
    dropClients() {
      io.engine.close();
    },
    async close() {
      for (const { timer } of nudges.values()) clearTimeout(timer);
      await io.of('/').adapter.close();
      if (relayPool) await relayPool.end();
    },
  };
}
