import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const BUILT_WEB_APP = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));
const LOG_LEVELS = ['info', 'trace', 'debug', 'warn', 'error', 'fatal', 'silent'];

function readPort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

function readUrl(env, name) {
  if (env[name] && !URL.canParse(env[name])) throw new Error(`${name} is not a valid URL.`);
  return env[name] || null;
}

function readDatabaseUrl(text) {
  // The URL can hold a password, so it is not repeated.
  if (text && !/^postgres(ql)?:\/\//.test(text)) {
    throw new Error('DATABASE_URL must start with postgres://. Leave it unset for SQLite.');
  }
  return text || null;
}

function readChoice(env, name, choices) {
  if (env[name] && !choices.includes(env[name])) {
    throw new Error(`${name} must be one of ${choices.join(', ')}, not "${env[name]}".`);
  }
  return env[name] || choices[0];
}

const isProxy = (entry) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) || isIP(entry.replace(/\/\d+$/, ''));

// Trusting everyone, or a number of hops, would let a caller choose the address that is limited.
function readProxies(text) {
  if (text && !text.split(',').every((entry) => isProxy(entry.trim()))) {
    throw new Error(
      `TRUST_PROXY must list the proxies, as addresses, ranges or "loopback", not "${text}".`,
    );
  }
  return text || false;
}

/** Every setting, read once from the environment. docs/operating.md describes them. */
export function readConfig(env = process.env) {
  const dataDir = resolve(env.DATA_DIR || 'data');
  return {
    port: readPort(env.PORT || '3000'),
    host: env.HOST || '127.0.0.1',
    dataDir,
    sqliteFile: resolve(dataDir, 'dropcare.sqlite'),
    mediaDir: resolve(dataDir, 'media'),
    incomingDir: resolve(dataDir, 'incoming'),
    databaseUrl: readDatabaseUrl(env.DATABASE_URL),
    webDir: resolve(env.WEB_DIR || BUILT_WEB_APP),
    isProduction: env.NODE_ENV === 'production',
    paymentGateway: env.PAYMENT_GATEWAY || null,
    sentryDsn: readUrl(env, 'SENTRY_DSN'),
    mapTileUrl: readUrl(env, 'MAP_TILE_URL'),
    rateLimit: env.RATE_LIMIT !== 'off',
    trustProxy: readProxies(env.TRUST_PROXY),
    logLevel: readChoice(env, 'LOG_LEVEL', LOG_LEVELS),
  };
}

/** The demo keeps to a folder of its own and to the test gateway, whatever else is set. */
export const readDemoConfig = (env = process.env) =>
  readConfig({
    ...env,
    DATA_DIR: resolve(env.DATA_DIR || 'data', 'demo'),
    DATABASE_URL: '',
    PAYMENT_GATEWAY: 'test',
    // A line for each request would scroll the sign-ins away.
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
  });
