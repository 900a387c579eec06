import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createLog } from '../src/platform/log.js';
import { assertRefused } from './support/client.js';
import { eventually } from './support/eventually.js';
import { rowsOf } from './support/probes.js';
import { worldFor } from './support/world.js';

const { TEST_POSTGRES_URL } = process.env;
const onPostgres = { skip: !TEST_POSTGRES_URL && 'it needs PostgreSQL' };
const onSqlite = { skip: Boolean(TEST_POSTGRES_URL) && 'it needs SQLite' };

const quietWorld = (t) => worldFor(t, { log: createLog('silent') });

test('a PostgreSQL that refuses connections means 503 until it relents', onPostgres, async (t) => {
  const world = await quietWorld(t);
  const parent = await world.addParent();
  const name = new URL(world.settings.DATABASE_URL).pathname.slice(1);
  const admin = new pg.Client(TEST_POSTGRES_URL);
  await admin.connect();
  t.after(() => admin.end());

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  const endAll = 'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1';
  await admin.query(endAll, [name]);
  for (const path of ['/me', '/children', '/health']) {
    const answer = await parent.get(path);
    assertRefused(answer, 'unavailable', 503);
    assert.ok(answer.headers.has('retry-after'));
  }

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await eventually(async () => (await parent.get('/me')).status === 200);
});

test('a SQLite transaction that fills the disk keeps none of its writes', onSqlite, async (t) => {
  const world = await quietWorld(t);
  const { db } = world.ctx;
  const insert = (tx, method) =>
    tx.run("INSERT INTO outbox (method, args, created_at) VALUES (:method, '[]', 0)", { method });
  const { page_count } = await db.get('PRAGMA page_count');
  await db.get(`PRAGMA max_page_count = ${page_count}`);

  const texts = ['fits', 'too large'.repeat(100_000), 'fits too'];
  await assert.rejects(
    db.transaction((tx) => Promise.all(texts.map((text) => insert(tx, text)))),
    db.engine.isOutage,
  );
  assert.deepEqual(await rowsOf(world, 'outbox'), []);
});
