import { bringUpToDate } from './migrations.js';
import { queryMethods, toStatement } from './statements.js';

export { insertSql, table } from './statements.js';

/** Only the driver that is used is loaded. */
async function openEngine({ databaseUrl, sqliteFile, queryTimeoutMs }, log) {
  if (!databaseUrl) return (await import('./sqlite.js')).openSqlite(sqliteFile, queryTimeoutMs);
  // Node 20 has no navigator, and without one pg loads all of `fetch` to learn where it runs.
  globalThis.navigator ??= { userAgent: 'Node.js' };
  return (await import('./postgres.js')).openPostgres(databaseUrl, queryTimeoutMs, log);
}

/** Runs `work` with a transaction's `db`, and gives its result with what it left for the end. */
async function runTransaction(work, execute, { lockClause }) {
  const lastWrites = [];
  const committed = [];
  let isOpen = true;
  const whileOpen = (take) => (statement) => {
    // A straggler must not run on a connection that now serves someone else.
    if (!isOpen) throw new Error('This transaction has ended.');
    return take(statement);
  };
  const { all, get, run } = queryMethods(whileOpen(execute));
  const keepForLast = whileOpen((statement) => void lastWrites.push(statement));

  const db = {
    all,
    get,
    run,
    afterCommit: (action) => committed.push(action),

    /** A write that nothing in the transaction reads. It saves a round trip by going with COMMIT. */
    runLast: (query, params) => keepForLast(toStatement(query, params)),

    /**
     * Locks rows until the transaction ends, and gives them. Always lock the parent's profile
     * before any center, and count in a later statement: one that locks sees stale rows.
     */
    lock(tableName, ids) {
      // PostgreSQL plans a query on a list anew each time.
      const matching = ids.length === 1 ? 'id = :id' : 'id = ANY(:ids) ORDER BY id';
      return all(`SELECT * FROM ${tableName} WHERE ${matching} ${lockClause}`, { id: ids[0], ids });
    },
  };

  try {
    return { result: { value: await work(db), committed }, lastWrites };
  } finally {
    isOpen = false;
  }
}

/** Opens PostgreSQL if a URL is set, or else SQLite, and brings the schema up to date. */
export async function openDatabase(config, log) {
  const engine = await openEngine(config, log);
  await bringUpToDate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });

  const methods = queryMethods(engine.execute);
  return {
    ...methods,
    runLast: methods.run,
    engine,
    close: engine.close,
    afterCommit: (action) => action(),
    lock() {
      throw new Error('A lock needs a transaction.');
    },

    /** `work` must wait for nothing but its own queries: SQLite runs one transaction at a time. */
    async transaction(work) {
      const { value, committed } = await engine.transaction((execute) =>
        runTransaction(work, execute, engine),
      );
      for (const action of committed) await action();
      return value;
    },
  };
}
