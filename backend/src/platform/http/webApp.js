import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';

// The export puts a hash of its content in the name of each such file.
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app under /app/. Without a build the API runs alone. */
export async function serveWebApp(app, { webDir }) {
  const hidden = { config: { access: 'public' }, schema: { hide: true } };
  app.get('/', hidden, (request, reply) => reply.redirect('/app/'));
  if (!existsSync(join(webDir, 'index.html'))) return;

  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });
  app.get('/app', hidden, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', hidden, (request, reply) => {
    const file = request.params['*'] || 'index.html';
    const lifetime = HASHED_FILE.test(file) ? 'max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', lifetime).sendFile(file, { cacheControl: false });
  });
}
