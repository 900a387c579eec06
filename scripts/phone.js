// Serves the demo's API and Expo's development server to a phone on the same network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const FRONTEND = join(ROOT, 'frontend');
const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|tailscale)/i;
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** Only a private address, since the demo's passwords are no secret. */
function addressOnNetwork() {
  return Object.entries(networkInterfaces())
    .flatMap(([adapter, addresses]) => (VIRTUAL_ADAPTER.test(adapter) ? [] : addresses))
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;
}

const host = process.env.HOST || addressOnNetwork();
if (!host || ['0.0.0.0', '::'].includes(host)) {
  console.error('Set HOST to the address at which the phone can reach this computer.');
  process.exit(1);
}

const children = [];
function stopAll() {
  for (const child of children) child.kill();
}
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function start(args, settings, options) {
  const child = spawn(process.execPath, args, { ...options, env: { ...process.env, ...settings } });
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ||= code;
    stopAll();
  });
}

const api = start(
  [join(ROOT, 'backend/bin/dropcare.js'), 'serve', '--demo'],
  { HOST: host },
  { stdio: ['ignore', 'pipe', 'inherit'] },
);
api.stdout.pipe(process.stdout);
const greeting = await Promise.race([once(api.stdout, 'data'), once(api, 'exit')]);
const apiUrl = /http:\S+/.exec(greeting[0])?.[0];

if (apiUrl) {
  const expo = createRequire(join(FRONTEND, 'package.json')).resolve('expo/bin/cli');
  const settings = {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
  };
  start([expo, 'start', '--go', ...process.argv.slice(2)], settings, {
    cwd: FRONTEND,
    stdio: 'inherit',
  });
}
