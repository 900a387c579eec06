import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const BUILT_WEB_APP = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));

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

/** Every setting, read once from the environment. docs/operating.md describes them. */
export function readConfig(env = process.env) {
  const dataDir = resolve(env.DATA_DIR || 'data');
  return {
    port: readPort(env.PORT || '3000'),
    host: env.HOST || '127.0.0.1',
    dataDir,
    sqliteFile: resolve(dataDir, 'dropcare.sqlite'),
    mediaDir: resolve(dataDir, 'media'),
    databaseUrl: env.DATABASE_URL || null,
    webDir: resolve(env.WEB_DIR || BUILT_WEB_APP),
    isProduction: env.NODE_ENV === 'production',
    paymentGateway: env.PAYMENT_GATEWAY || null,
    sentryDsn: readUrl(env, 'SENTRY_DSN'),
    mapTileUrl: readUrl(env, 'MAP_TILE_URL'),
    rateLimit: env.RATE_LIMIT !== 'off',
    trustProxy: env.TRUST_PROXY || false,
    logLevel: env.LOG_LEVEL || 'info',
  };
}
