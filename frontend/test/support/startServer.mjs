// The app's tests talk to the real server. Jest cannot load it, so it runs here, with a second
// small server through which a test adds its centers and people.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startWorld } from '../../../backend/test/support/world.js';

export default async function startServer() {
  const world = await startWorld({ live: true });
  const seeder = createServer(async (request, response) => {
    const made = await world[request.url.slice(1)](...(await json(request)));
    response.end(JSON.stringify(made));
  }).listen(0, '127.0.0.1');
  await once(seeder, 'listening');

  process.env.TEST_API_URL = world.url;
  process.env.TEST_SEEDER_URL = `http://127.0.0.1:${seeder.address().port}`;
  globalThis.stopServer = async () => {
    seeder.close();
    await world.stop();
  };
}
