import { audiences } from '../../platform/realtime/audiences.js';
import { authenticate } from './sessions.js';

const hasEnded = (error) => error.status === 401;

/** Admits a socket by its session, and puts it in its rooms. */
export function guardSockets(io, ctx) {
  const callerOf = (socket) => authenticate(ctx, socket.handshake.auth.token);

  io.use(async (socket, next) => {
    try {
      socket.data.caller = await callerOf(socket);
      next();
    } catch (error) {
      // An app stays away once it is refused, but tries again when its transport closes.
      if (!hasEnded(error)) socket.conn.close();
      next(new Error(hasEnded(error) ? 'unauthorized' : 'unavailable'));
    }
  });

  io.on('connection', (socket) => {
    const { id, token_hash, center_id } = socket.data.caller;
    socket.join([audiences.profile(id), audiences.session(token_hash)]);
    if (center_id) socket.join(audiences.staff(center_id));

    // A session that ended during the handshake found no socket in its room to close.
    // If the database cannot say, the job below asks again.
    callerOf(socket).catch((error) => hasEnded(error) && socket.disconnect(true));
  });
}

/** Catches the socket whose session was ended by a process that died before it could say so. */
export async function closeSocketsWithoutSession({ db, realtime }) {
  const sockets = realtime.localSockets();
  if (sockets.length === 0) return;
  const hashOf = (socket) => socket.data.caller.token_hash;
  const sessions = await db.all('SELECT token_hash FROM sessions WHERE token_hash = ANY(:hashes)', {
    hashes: sockets.map(hashOf),
  });
  const standing = new Set(sessions.map((session) => session.token_hash));
  for (const socket of sockets) if (!standing.has(hashOf(socket))) socket.disconnect(true);
}
