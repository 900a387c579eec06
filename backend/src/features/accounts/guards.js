import { forbidden } from '../../platform/errors.js';
import { audiences } from '../../platform/realtime/audiences.js';
import { authenticate } from './sessions.js';

const WRONG_ROLE = {
  parent: 'Only a parent’s account can do this.',
  staff: 'Only a center’s staff can do this.',
};

/**
 * Every route names its `config.access`: public, any, parent or staff. One that forgets stops
 * the server from starting. A guarded route finds who is calling in `request.caller`.
 */
export function guardRoutes(app, ctx) {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!['public', 'any', 'parent', 'staff'].includes(access)) {
      throw new Error(`${route.method} ${route.url} does not say who may call it.`);
    }
    if (access === 'public') {
      route.schema = { ...route.schema, security: [] };
      return;
    }
    route.onRequest = async (request) => {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
      request.caller = await authenticate(ctx, token);
      if (access !== 'any' && request.caller.role !== access) throw forbidden(WRONG_ROLE[access]);
    };
  });
}

/** Admits a socket by its session, and puts it in its rooms. */
export function guardSockets(io, ctx) {
  io.use(async (socket, next) => {
    try {
      socket.data.caller = await authenticate(ctx, socket.handshake.auth.token);
      next();
    } catch (error) {
      next(new Error(error.status === 401 ? 'unauthorized' : 'unavailable'));
    }
  });

  io.on('connection', (socket) => {
    const { id, token_hash, center_id } = socket.data.caller;
    socket.join([audiences.profile(id), audiences.session(token_hash)]);
    if (center_id) socket.join(audiences.staff(center_id));
  });
}
