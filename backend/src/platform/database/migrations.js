import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { toStatement } from './statements.js';

const MIGRATIONS = fileURLToPath(new URL('../../../migrations', import.meta.url));

async function runMigrations(migrator, lockSql) {
  try {
    await migrator.transaction(async (transaction) => {
      await transaction.raw(lockSql);
      await transaction.migrate.latest({ directory: MIGRATIONS });
    });
  } finally {
    await migrator.destroy();
  }
}

async function appliedNames(engine) {
  try {
    const { rows } = await engine.execute(toStatement('SELECT name FROM knex_migrations'));
    return rows.map(({ name }) => name);
  } catch (error) {
    if (engine.isOutage(error)) throw error;
    // A new database has no such table. Any other fault is the migrator's to name.
    return [];
  }
}

/** A database that is up to date is only read, so a start waits for no lock. */
export async function bringUpToDate(engine) {
  const [applied, written] = [await appliedNames(engine), readdirSync(MIGRATIONS)];
  if (applied.sort().join() !== written.sort().join()) await engine.migrate(runMigrations);
}
