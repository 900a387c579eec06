import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import knex from 'knex';

export const IN_MEMORY = ':memory:';

const BUSY_WAIT_MS = 12_000;
const BUSY_RETRY_MS = 10;

const DECODERS = { boolean: Boolean, json: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function prepare(connection, text) {
  const statement = connection.prepare(
    text.replaceAll('= ANY(?)', 'IN (SELECT value FROM json_each(?))'),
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

/** One connection, used by one transaction or lone statement at a time. */
export function openSqlite(file) {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(file, { timeout: BUSY_WAIT_MS });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const turns = new Mutex();
  const prepared = new Map();

  function execute({ text, values, reusable }) {
    const run = prepared.get(text) ?? prepare(connection, text);
    if (reusable) prepared.set(text, run);
    return run(values.map(encode));
  }

  // SQLite's own wait would block the event loop while the operator's command is writing.
  async function inTurn(work) {
    for (let waited = 0; ; waited += BUSY_RETRY_MS) {
      try {
        return await turns.runExclusive(work);
      } catch (error) {
        if (!error.code?.startsWith?.('SQLITE_BUSY') || waited >= BUSY_WAIT_MS) throw error;
        await sleep(BUSY_RETRY_MS);
      }
    }
  }

  return {
    name: 'sqlite',
    // BEGIN IMMEDIATE already shuts out every other writer.
    lockClause: '',
    execute: (statement) => inTurn(() => execute(statement)),

    transaction: (work) =>
      inTurn(async () => {
        connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(execute);
          connection.exec('COMMIT');
          return result;
        } finally {
          if (connection.inTransaction) connection.exec('ROLLBACK');
        }
      }),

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
      await runMigrations(migrator, 'PRAGMA user_version = 1');
      connection.pragma('busy_timeout = 0');
    },

    isOutage: ({ code }) => /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN)/.test(code),
    backup: (destination) => connection.backup(destination),
    close: () => turns.runExclusive(() => connection.close()),
  };
}
