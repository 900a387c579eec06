import { fileURLToPath } from 'node:url';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';
import { queryMethods } from './statements.js';

export { insertSql, table } from './statements.js';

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

function transactionMethods(engine, execute, committed) {
  let isOpen = true;
  const methods = queryMethods((statement) => {
    // A straggler must not run on a connection that now serves someone else.
    if (!isOpen) throw new Error('This transaction has ended.');
    return execute(statement);
  });
  const db = {
    ...methods,
    afterCommit: (action) => committed.push(action),

    /**
     * Locks rows until the transaction ends, and gives them. Always lock the parent's profile
     * before any center, and count in a later statement: one that locks sees stale rows.
     */
    lock: (tableName, ids) =>
      methods.all(
        `SELECT * FROM ${tableName} WHERE id = ANY(:ids) ORDER BY id ${engine.lockClause}`,
        { ids },
      ),
  };
  return { db, end: () => (isOpen = false) };
}

/** Opens PostgreSQL if a URL is set, or else SQLite, and brings the schema up to date. */
export async function openDatabase({ databaseUrl, sqliteFile }, log) {
  const engine = databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(sqliteFile);
  await engine.migrate(runMigrations);

  return {
    ...queryMethods(engine.execute),
    engine,
    close: engine.close,
    afterCommit: (action) => action(),
    lock() {
      throw new Error('A lock needs a transaction.');
    },

    /** `work` must wait for nothing but its own queries: SQLite runs one transaction at a time. */
    async transaction(work) {
      let committed;
      const result = await engine.transaction((execute) => {
        committed = [];
        const { db, end } = transactionMethods(engine, execute, committed);
        return work(db).finally(end);
      });
      for (const action of committed) await action();
      return result;
    },
  };
}
