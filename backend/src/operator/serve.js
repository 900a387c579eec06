import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runServer } from '../runServer.js';
import { tell } from './terminal.js';

export async function serve(config, { demo }) {
  let signIns = [];

  async function prepare(ctx) {
    if (demo) signIns = await (await import('./demo/index.js')).prepareDemo(ctx);
  }

  function onListening(url) {
    console.log([`Dropcare is running at ${url}`, ...signIns].join('\n'));
    if (!existsSync(join(config.webDir, 'index.html'))) {
      tell('There is no web app to serve, only the API. "npm run build:web" builds it.');
    }
  }

  await runServer(config, { prepare, onListening }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Set PORT to another.`);
  });
}
