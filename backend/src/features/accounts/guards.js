import { forbidden } from '../../platform/errors.js';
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
