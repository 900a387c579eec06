import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import { inBatches } from './batches.js';
import { knex } from './knex.js';

export const IN_MEMORY = ':memory:';

const BUSY_WAIT_MS = 12_000;
const BUSY_RETRY_MS = 10;
const TRANSACTIONS_PER_COMMIT = 32;

const DECODERS = { boolean: Boolean, json: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function prepare(connection, text) {
  const statement = connection.prepare(
    text
      .replaceAll('= ANY(?)', 'IN (SELECT value FROM json_each(?))')
      // With a bare parameter as its limit, SQLite compiles a statement anew on every run.
      .replace(/\bLIMIT \?/gi, 'LIMIT +?'),
  );
  if (!statement.reader) return (values) => ({ rows: [], changes: statement.run(values).changes });

  const decoded = statement
    .columns()
    .map(({ name, type }) => [name, DECODERS[type?.toLowerCase()]])
    .filter(([, decode]) => decode);
  return (values) => {
    const rows = statement.all(values);
    for (const [name, decode] of decoded) {
      for (const row of rows) if (row[name] !== null) row[name] = decode(row[name]);
    }
    return { rows, changes: rows.length };
  };
}

// SQLite's own wait would block the event loop while the operator's command is writing.
async function retryWhileBusy(waitMs, attempt) {
  const deadline = performance.now() + waitMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.code?.startsWith?.('SQLITE_BUSY') || performance.now() >= deadline) throw error;
      await sleep(BUSY_RETRY_MS);
    }
  }
}

/** One connection, used by one transaction or lone read at a time. */
export async function openSqlite(file, waitMs = BUSY_WAIT_MS) {
  const whenNotBusy = (attempt) => retryWhileBusy(waitMs, attempt);
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(file, { timeout: BUSY_WAIT_MS });
  await whenNotBusy(() => connection.pragma('journal_mode = WAL'));
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  connection.pragma('busy_timeout = 0');

  const turns = new Mutex();
  const inTurn = (work) => whenNotBusy(() => turns.runExclusive(work));
  const prepared = new Map();

  function execute({ text, values, reusable }) {
    const run = prepared.get(text) ?? prepare(connection, text);
    if (reusable) prepared.set(text, run);
    return run(values.map(encode));
  }

  const command = (text) => execute({ text, values: [], reusable: true });

  // A full disk ends a transaction by itself, and what came after would commit piece by piece.
  function executeInTransaction(statement) {
    if (!connection.inTransaction) throw new Error('The transaction was rolled back.');
    return execute(statement);
  }

  async function inSavepoint(work) {
    command('SAVEPOINT work');
    let outcome;
    try {
      const { result, lastWrites } = await work(executeInTransaction);
      lastWrites.forEach(executeInTransaction);
      outcome = { status: 'fulfilled', value: result };
    } catch (reason) {
      if (!connection.inTransaction) throw reason;
      command('ROLLBACK TO work');
      outcome = { status: 'rejected', reason };
    }
    command('RELEASE work');
    return outcome;
  }

  // Transactions run one after another and share a sync to disk. None is answered before it.
  const transaction = inBatches(TRANSACTIONS_PER_COMMIT, (works) =>
    inTurn(async () => {
      command('BEGIN IMMEDIATE');
      try {
        const outcomes = [];
        for (const work of works) outcomes.push(await inSavepoint(work));
        command('COMMIT');
        return outcomes;
      } finally {
        if (connection.inTransaction) command('ROLLBACK');
      }
    }),
  );

  const write = (statement) => transaction(() => ({ result: execute(statement), lastWrites: [] }));
  const read = (statement) =>
    whenNotBusy(() =>
      turns.isLocked() ? turns.runExclusive(() => execute(statement)) : execute(statement),
    );

  return {
    name: 'sqlite',
    // BEGIN IMMEDIATE already shuts out every other writer.
    lockClause: '',
    execute: (statement) => (statement.writes ? write(statement) : read(statement)),
    transaction,

    async migrate(runMigrations) {
      const migrator = knex({
        client: 'better-sqlite3',
        useNullAsDefault: true,
        connection: { filename: file },
      });
      // An in-memory database exists only on its own connection.
      migrator.client.acquireRawConnection = async () => connection;
      migrator.client.destroyRawConnection = async () => {};
      // A first statement that writes takes the write lock, so a second process waits.
      connection.pragma(`busy_timeout = ${BUSY_WAIT_MS}`);
      await runMigrations(migrator, 'PRAGMA user_version = 1');
      connection.pragma('busy_timeout = 0');
    },

    isOutage: ({ code }) => /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN)/.test(code),
    /** Empties the write-ahead log, where deleted text would otherwise linger. */
    forgetDeleted: () => inTurn(() => connection.pragma('wal_checkpoint(TRUNCATE)')),
    close: () => turns.runExclusive(() => connection.close()),
  };
}
