// npm runs this before it packs, and when it installs from a git URL: both must carry the web app.
// It also runs it after any install in a clone, where `npm ci`, or an install of the server's
// packages alone, has no need of the build.
import { existsSync } from 'node:fs';

if (process.env.npm_command !== 'ci' && existsSync('node_modules/expo')) {
  await import('./buildWeb.js');
}
