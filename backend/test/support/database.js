import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(sql) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty PostgreSQL database if the run has a server, or else no URL, which means SQLite. */
export async function scratchDatabase() {
  if (!process.env.TEST_POSTGRES_URL) return { url: '', drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(process.env.TEST_POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
