import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { test } from 'node:test';
import knex from 'knex';
import { openDatabase } from '../src/platform/database/index.js';
import { worldFor } from './support/world.js';

const directory = fileURLToPath(new URL('../migrations', import.meta.url));

async function undoMigration({ databaseUrl, sqliteFile }, name) {
  const migrator = databaseUrl
    ? knex({ client: 'pg', connection: databaseUrl })
    : knex({
        client: 'better-sqlite3',
        useNullAsDefault: true,
        connection: { filename: sqliteFile },
      });
  await migrator.migrate.down({ directory, name }).finally(() => migrator.destroy());
}

test('centers stored before there was an atlas are found in it', async (t) => {
  const world = await worldFor(t);
  const { config, log } = world.ctx;
  await undoMigration(config, '008_atlas.js');
  await world.addCenter({ name: 'Quince House' });

  await (await openDatabase(config, log)).close();
  const parent = await world.addParent();
  const { items } = await parent.ok.get('/places?q=quince');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Quince House'],
  );
});

test('a database from a later release is refused, with the migration that is unknown', async (t) => {
  const { config, log, db } = (await worldFor(t)).ctx;
  await db.run("INSERT INTO knex_migrations (name, batch) VALUES ('999_later.js', 2)");
  await assert.rejects(openDatabase(config, log), /999_later\.js/);
});
